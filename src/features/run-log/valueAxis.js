import { getAimSideName } from '../../common/aimLabels.js';
import {
  formatAngle,
  formatShopLength,
  formatTravelAngle,
  formatTravelSpeed,
} from '../../common/units/format.js';
import { getValueYPx } from './runTrace.js';

export const TICK_HEIGHT_PX = 13;
const MIN_END_TICK_GAP_PX = 16;

const READING_FORMATTERS = {
  speed: formatTravelSpeed,
  travel_angle: formatTravelAngle,
  work_angle: formatAngle,
  stickout: formatShopLength,
  aim: (aimOffsetIn, units) => formatShopLength(Math.abs(aimOffsetIn), units),
};

/** Positive aim is drawn below the line, so it takes the minus sign. */
function formatAimTick(aimOffsetIn, units) {
  return { value: `${aimOffsetIn > 0 ? '−' : '+'}${READING_FORMATTERS.aim(aimOffsetIn, units).value}` };
}

/** An axis has no room for "drag" or "high", so it shows a sign. */
const TICK_FORMATTERS = { ...READING_FORMATTERS, travel_angle: formatAngle, aim: formatAimTick };

/** Returns `{ value, unit }`. An aim off the line has its side in `unit`: "in high". */
export function formatReading(variable, reading, { units, setup }) {
  const { value, unit } = READING_FORMATTERS[variable](reading, units);
  const hasSide = variable === 'aim' && parseFloat(value) !== 0;
  return { value, unit: hasSide ? `${unit} ${getAimSideName(reading, setup)}` : unit };
}

/** Returns `{ text, yPx, isBandEdge }` for both band edges, and for each end of the axis that has room. */
export function createAxisTicks({ variable, band, range, heightPx, units }) {
  const createTicks = (values, isBandEdge) =>
    values.map((value) => ({
      text: TICK_FORMATTERS[variable](value, units).value,
      yPx: getValueYPx(value, range, heightPx),
      isBandEdge,
    }));

  const edges = createTicks([band.min, band.max], true).sort((first, second) => first.yPx - second.yPx);
  const overlapPx = Math.max(0, TICK_HEIGHT_PX - (edges[1].yPx - edges[0].yPx));
  edges[0].yPx -= overlapPx / 2;
  edges[1].yPx += overlapPx / 2;

  const hasRoom = ({ yPx }) => edges.every((edge) => Math.abs(edge.yPx - yPx) > MIN_END_TICK_GAP_PX);
  return [...edges, ...createTicks([range.top, range.bottom], false).filter(hasRoom)];
}
