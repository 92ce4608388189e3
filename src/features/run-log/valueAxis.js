import { getAimSideName } from '../../common/aimLabels.js';
import { formatShopLength, formatTravelAngle, formatTravelSpeed } from '../../common/units/format.js';
import { getValueYPx } from './runTrace.js';

export const TICK_HEIGHT_PX = 13;
const MIN_END_TICK_GAP_PX = 16;

function formatAngle(angleDeg) {
  return { value: `${Math.round(angleDeg)}°`, unit: '' };
}

const READING_FORMATTERS = {
  speed: formatTravelSpeed,
  travel_angle: formatTravelAngle,
  work_angle: formatAngle,
  stickout: formatShopLength,
  aim: (aimOffsetIn, units) => formatShopLength(Math.abs(aimOffsetIn), units),
};

/** Returns `{ value, unit }`. An aim off the line has its side in `unit`: "in high". */
export function formatReading(variable, reading, { units, setup }) {
  const { value, unit } = READING_FORMATTERS[variable](reading, units);
  const hasSide = variable === 'aim' && parseFloat(value) !== 0;
  return { value, unit: hasSide ? `${unit} ${getAimSideName(reading, setup)}` : unit };
}

/** Returns `{ text, yPx, isBandEdge }` for both band edges, and for each end of the axis that has room. */
export function createAxisTicks({ variable, band, range, heightPx, units }) {
  // An axis has no room for "drag", so it keeps the angle's sign.
  const formatValue = variable === 'travel_angle' ? formatAngle : READING_FORMATTERS[variable];
  const createTicks = (values, isBandEdge) =>
    values.map((value) => ({
      text: formatValue(value, units).value,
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
