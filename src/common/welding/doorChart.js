import { createRange } from '../math/scalar.js';
import { computeSum } from '../math/statistics.js';
import { DOOR_CHART_COLUMNS, DOOR_CHART_TABLE } from './doorChartTable.js';
import { estimateAmps } from './electrical.js';

/** A setting this close to the chart's value is inside the chart's range. */
const TOLERANCES = { volts: 1, wireSpeedPercent: 10, gasCfh: 5, shade: 0.5 };
/** The chart suggests shade 11 for these currents, one lighter below them and one darker above. */
const SHADE_11_RANGE_AMPS = { min: 100, max: 160 };

function createRow(cells) {
  const row = Object.fromEntries(DOOR_CHART_COLUMNS.map((name, index) => [name, cells[index]]));
  return { ...row, passCount: computeSum(row.beadsPerLayer) };
}

/** Returns one joint and position's rows, thinnest first. A row has DOOR_CHART_COLUMNS and `passCount`. */
export function getDoorChartRows({ joint, position }) {
  return DOOR_CHART_TABLE[joint][position].map(createRow);
}

/** Returns null when the joint cannot be made in that thickness. */
export function getDoorChartRow(setup) {
  return getDoorChartRows(setup).find((row) => row.thicknessIn === setup.thicknessIn) ?? null;
}

function getSuggestedShade(amps) {
  if (amps < SHADE_11_RANGE_AMPS.min) return 10;
  return amps <= SHADE_11_RANGE_AMPS.max ? 11 : 12;
}

export function getDoorChartMachine(setup) {
  const { volts, wireSpeedIpm, gasCfh } = getDoorChartRow(setup);
  const shade = getSuggestedShade(estimateAmps(wireSpeedIpm));
  return { volts, wireSpeedIpm, gasCfh, shade, fromDoorChart: true };
}

/** Returns the chart's `{ min, max }` for each machine setting. */
export function getDoorChartRanges(setup) {
  const { volts, wireSpeedIpm, gasCfh, shade } = getDoorChartMachine(setup);
  return {
    volts: createRange(volts, TOLERANCES.volts),
    wireSpeedIpm: createRange(wireSpeedIpm, (wireSpeedIpm * TOLERANCES.wireSpeedPercent) / 100),
    gasCfh: createRange(gasCfh, TOLERANCES.gasCfh),
    shade: createRange(shade, TOLERANCES.shade),
  };
}
