import { LITRES_PER_MINUTE_PER_CFH, MM_PER_INCH } from './conversions.js';

/**
 * @typedef {'in' | 'mm'} Units
 * @typedef {{ value: string, unit: string, text: string }} Quantity `text` is the value with its unit.
 */

export const UNITS = ['in', 'mm'];

const SHEET_GAUGES_BY_THICKNESS_IN = { 0.0239: '24', 0.0598: '16' };

function createQuantity(value, unit) {
  return { value, unit, text: `${value} ${unit}` };
}

/** Unlike `toFixed` alone, rounds 6.35 up to "6.4" and never returns "-0.0". */
function formatDecimal(value, digitCount) {
  const scale = 10 ** digitCount;
  return (Math.round(value * scale) / scale).toFixed(digitCount);
}

function formatMillimetres(lengthIn, digitCount) {
  return createQuantity(formatDecimal(lengthIn * MM_PER_INCH, digitCount), 'mm');
}

/** Rounds to the nearest 1/`maxDenominator` (a power of two) and reduces: 0.44 gives "7/16". */
function formatFraction(value, maxDenominator) {
  const stepCount = Math.round(Math.abs(value) * maxDenominator);
  const sign = value < 0 && stepCount > 0 ? '-' : '';
  const wholePart = Math.floor(stepCount / maxDenominator);
  let numerator = stepCount % maxDenominator;
  let denominator = maxDenominator;
  if (numerator === 0) return `${sign}${wholePart}`;
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  return `${sign}${wholePart > 0 ? `${wholePart} ` : ''}${numerator}/${denominator}`;
}

/** A measured weld size: "0.270 in" or "6.86 mm". */
export function formatMeasurement(lengthIn, units) {
  return units === 'mm' ? formatMillimetres(lengthIn, 2) : createQuantity(formatDecimal(lengthIn, 3), 'in');
}

/** A position along the bead: "3.9 in" or "99 mm". */
export function formatDistance(distanceIn, units) {
  return units === 'mm'
    ? formatMillimetres(distanceIn, 0)
    : createQuantity(formatDecimal(distanceIn, 1), 'in');
}

/** Stickout, aim or a nominal size, as a shop fraction: "7/16 in" or "11.1 mm". */
export function formatShopLength(lengthIn, units, maxDenominator = 32) {
  return units === 'mm'
    ? formatMillimetres(lengthIn, 1)
    : createQuantity(formatFraction(lengthIn, maxDenominator), 'in');
}

/** Material thickness: "24 ga", "1/4 in" or "6.4 mm". */
export function formatThickness(thicknessIn, units) {
  const gauge = SHEET_GAUGES_BY_THICKNESS_IN[thicknessIn];
  return units === 'in' && gauge ? createQuantity(gauge, 'ga') : formatShopLength(thicknessIn, units);
}

export function formatTravelSpeed(speedIpm, units) {
  return units === 'mm'
    ? createQuantity(formatDecimal(speedIpm * MM_PER_INCH, 0), 'mm/min')
    : createQuantity(formatDecimal(speedIpm, 1), 'in/min');
}

export function formatWireSpeed(wireSpeedIpm, units) {
  return units === 'mm'
    ? createQuantity(formatDecimal((wireSpeedIpm * MM_PER_INCH) / 1000, 1), 'm/min')
    : createQuantity(formatDecimal(wireSpeedIpm, 0), 'in/min');
}

export function formatGasFlow(gasCfh, units) {
  return units === 'mm'
    ? createQuantity(formatDecimal(gasCfh * LITRES_PER_MINUTE_PER_CFH, 1), 'L/min')
    : createQuantity(formatDecimal(gasCfh, 0), 'CFH');
}

export function formatHeatInput(heatInputKjPerIn, units) {
  return units === 'mm'
    ? createQuantity(formatDecimal(heatInputKjPerIn / MM_PER_INCH, 2), 'kJ/mm')
    : createQuantity(formatDecimal(heatInputKjPerIn, 1), 'kJ/in');
}

export function formatVolts(volts) {
  return createQuantity(formatDecimal(volts, 1), 'V');
}

export function formatAngle(angleDeg) {
  const value = `${Math.round(angleDeg)}°`;
  return { value, unit: '', text: value };
}

/** Positive `travelDeg` is push: "11° push" or "4° drag". */
export function formatTravelAngle(travelDeg) {
  const roundedDeg = Math.round(travelDeg);
  return createQuantity(`${Math.abs(roundedDeg)}°`, roundedDeg < 0 ? 'drag' : 'push');
}

export function formatPercent(fraction) {
  return `${Math.round(fraction * 100)}%`;
}

/** "1 weld", "3 welds". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatPassCount(passCount) {
  return formatCount(passCount, 'pass', 'passes');
}
