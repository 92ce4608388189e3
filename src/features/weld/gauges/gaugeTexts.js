import { getAimSideName } from '../../../common/aimLabels.js';
import {
  formatAngle,
  formatShopLength,
  formatTravelAngle,
  formatTravelSpeed,
} from '../../../common/units/format.js';
import { getBandSide, isReadingEstimated, RUN_VARIABLES } from '../../../common/welding/run/bands.js';

const GAUGE_DENOMINATOR = 16;
/** A smaller offset rounds to zero sixteenths. */
const ON_LINE_TOLERANCE_IN = 1 / 32;
const ON_LINE_TEXT = 'On line';

function formatAim(aimOffsetIn, units, setup) {
  if (Math.abs(aimOffsetIn) < ON_LINE_TOLERANCE_IN) return { value: ON_LINE_TEXT, unit: '' };
  const { value, unit } = formatShopLength(Math.abs(aimOffsetIn), units, GAUGE_DENOMINATOR);
  return { value, unit: `${unit} ${getAimSideName(aimOffsetIn, setup)}` };
}

/** Beyond an inch, sixteenths would not fit the gauge. */
function formatStickout(stickoutIn, units) {
  return formatShopLength(stickoutIn, units, stickoutIn < 1 ? GAUGE_DENOMINATOR : GAUGE_DENOMINATOR / 2);
}

const FORMATTERS = {
  speed: formatTravelSpeed,
  travel_angle: formatTravelAngle,
  work_angle: formatAngle,
  stickout: formatStickout,
  aim: formatAim,
};

function getGaugeTone(side, isEstimated) {
  if (side) return 'warning';
  return isEstimated ? 'info' : 'text';
}

/** Returns what one gauge shows. With the arc off, a still hand is not too slow. */
export function describeGauge(variable, { readings, bands, setup, units, isArcOn }) {
  const { label, field } = RUN_VARIABLES[variable];
  const { value, unit } = FORMATTERS[variable](readings[field], units, setup);
  const side = variable === 'speed' && !isArcOn ? null : getBandSide(readings, variable, bands);
  const isEstimated = isReadingEstimated(readings, variable);
  const spokenParts = [
    `${label}: ${value} ${unit}`.trim(),
    side && 'out of band',
    isEstimated && 'estimated',
  ];
  return {
    value: isEstimated && value !== ON_LINE_TEXT ? `~${value}` : value,
    unit,
    tone: getGaugeTone(side, isEstimated),
    accessibilityLabel: spokenParts.filter(Boolean).join(', '),
  };
}
