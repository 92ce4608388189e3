import { formatShopLength, formatTravelAngle, formatTravelSpeed } from '../../common/units/format.js';
import { getValueYPx } from './runTrace.js';

export const TICK_HEIGHT_PX = 13;

function formatAngle(angleDeg) {
  const value = `${Math.round(angleDeg)}°`;
  return { value, unit: '', text: value };
}

const READING_FORMATTERS = {
  speed: formatTravelSpeed,
  travel_angle: formatTravelAngle,
  work_angle: formatAngle,
  stickout: formatShopLength,
  aim: formatShopLength,
};

/** @returns {import('../../common/units/format.js').Quantity} */
export function formatReading(variable, value, units) {
  return READING_FORMATTERS[variable](value, units);
}

/** Returns `{ text, yPx, isBandEdge }` for both band edges, and for each end of the axis that has room. */
export function createAxisTicks({ variable, band, range, heightPx, units }) {
  const createTick = (value, isBandEdge) => ({
    // An axis has no room for "drag", so it keeps the angle's sign.
    text: (variable === 'travel_angle' ? formatAngle(value) : formatReading(variable, value, units)).value,
    yPx: getValueYPx(value, range, heightPx),
    isBandEdge,
  });
  const [upperEdge, lowerEdge] = [createTick(band.max, true), createTick(band.min, true)];
  const overlapPx = Math.max(0, TICK_HEIGHT_PX - (lowerEdge.yPx - upperEdge.yPx));
  upperEdge.yPx -= overlapPx / 2;
  lowerEdge.yPx += overlapPx / 2;

  const isClear = ({ yPx }) =>
    [upperEdge, lowerEdge].every((edge) => Math.abs(edge.yPx - yPx) > 1.25 * TICK_HEIGHT_PX);
  const ends = [createTick(range.max, false), createTick(range.min, false)].filter(isClear);
  return [upperEdge, lowerEdge, ...ends];
}
