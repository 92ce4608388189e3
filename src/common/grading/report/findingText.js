// The words for a finding's measured size and for its limit.

import { MM_PER_INCH } from '../../units/conversions.js';
import {
  formatCount,
  formatDistance,
  formatMeasurement,
  formatPercent,
  formatShopLength,
} from '../../units/format.js';
import { MIN_WELD_LENGTH_IN } from '../detection/beadExtent.js';

/** What follows a defect's size: "0.015 in deep". */
const SIZE_SUFFIXES = {
  undercut: 'deep',
  cold_lap: 'unfused',
  overlap: 'past the toe',
  undersize: 'short on the leg',
  oversize: 'over on the leg',
  convexity: 'of crown',
  crater: 'deep',
  burn_through: 'wide',
  underfill: 'below flush',
  excess_reinforcement: 'high',
  unequal_legs: 'difference',
  missed_joint: 'off the line',
};
const CHART_BEAD_SIZE_SUFFIXES = {
  ...SIZE_SUFFIXES,
  undersize: 'too narrow',
  oversize: 'too wide',
  convexity: 'too high',
};
const FRACTION_DENOMINATOR = 64;
const ROUNDING_TOLERANCE = 1e-6;
/** A gap this small needs more decimals than a position does. */
const MAX_SMALL_GAP_MM = MM_PER_INCH / 4;

function formatSize(sizeMm, units) {
  return formatMeasurement(sizeMm / MM_PER_INCH, units).text;
}

/** A limit that is a shop fraction reads as one: "1/32 in". */
function formatLimitSize(sizeMm, units) {
  const sizeIn = sizeMm / MM_PER_INCH;
  const stepCount = sizeIn * FRACTION_DENOMINATOR;
  const isFraction = units === 'in' && Math.abs(stepCount - Math.round(stepCount)) < ROUNDING_TOLERANCE;
  return isFraction ? formatShopLength(sizeIn, units, FRACTION_DENOMINATOR).text : formatSize(sizeMm, units);
}

/** "0.015 in deep" */
export function formatMeasuredText({ type, totals, limit }, requirements, units) {
  const { sizeMm, sizeSumMm, count, lengthMm, weldLengthMm } = totals;
  if (type === 'porosity') {
    return `${formatCount(count, 'pore')}, ${formatSize(sizeSumMm, units)} ${count === 1 ? 'across' : 'total'}`;
  }
  if (type === 'incomplete_length') {
    const formatLength = sizeMm < MAX_SMALL_GAP_MM ? formatMeasurement : formatDistance;
    return `${formatLength(sizeMm / MM_PER_INCH, units).text} unwelded`;
  }
  if (type === 'incomplete_pen') {
    return `${formatSize(Math.max(0, requirements.minPenetrationMm - sizeMm), units)} of penetration`;
  }
  const suffixes = requirements.sizeRule === 'chart_bead' ? CHART_BEAD_SIZE_SUFFIXES : SIZE_SUFFIXES;
  const sizeText = `${formatSize(sizeMm, units)} ${suffixes[type]}`;
  if (!limit.maxLengthRatio) return sizeText;
  return `${sizeText}, on ${formatPercent(Math.min(1, lengthMm / weldLengthMm))} of the weld`;
}

/** Reads after the word "Limit": "1/32 in", "None allowed". */
export function formatLimitText({ type, totals, limit }, requirements, units) {
  const { maxSizeMm, maxLengthRatio, maxDiameterSumRatio, maxCountPer100Mm } = limit;
  if (type === 'incomplete_pen') return `At least ${formatSize(requirements.minPenetrationMm, units)}`;
  if (type === 'incomplete_length') {
    return `At least ${formatDistance(MIN_WELD_LENGTH_IN, units).text} of weld, with no gap`;
  }
  if (maxDiameterSumRatio) return `${formatSize(maxDiameterSumRatio * totals.weldLengthMm, units)} total`;
  if (maxCountPer100Mm) {
    return `${formatCount(Math.floor((maxCountPer100Mm * totals.weldLengthMm) / 100), 'pore')} in this length`;
  }
  if (maxSizeMm === undefined) return 'Noted only, never fails';
  if (maxSizeMm === 0) return 'None allowed';
  const sizeText = formatLimitSize(maxSizeMm, units);
  return maxLengthRatio ? `${sizeText}, on at most ${formatPercent(maxLengthRatio)} of the weld` : sizeText;
}
