import { DOOR_CHART_COLUMNS, DOOR_CHART_TABLE } from './doorChartTable.js';
import { estimateAmps } from './electrical.js';

/** Returns the chart's rows for one joint and position, thinnest first. */
export function getDoorChartRows({ joint, position }) {
  return DOOR_CHART_TABLE[joint][position].map((cells) =>
    Object.fromEntries(DOOR_CHART_COLUMNS.map((name, index) => [name, cells[index]])),
  );
}

/** Returns null when the joint cannot be made in that thickness. */
export function getDoorChartRow(setup) {
  return getDoorChartRows(setup).find((row) => row.thicknessIn === setup.thicknessIn) ?? null;
}

function getSuggestedShade(amps) {
  if (amps < 100) return 10;
  return amps <= 160 ? 11 : 12;
}

export function getDoorChartMachine(setup) {
  const { volts, wireSpeedIpm, gasCfh } = getDoorChartRow(setup);
  const shade = getSuggestedShade(estimateAmps(wireSpeedIpm));
  return { volts, wireSpeedIpm, gasCfh, shade, fromDoorChart: true };
}

/** Returns the chart's `{ min, max }` for each machine setting. */
export function getDoorChartRanges(setup) {
  const { volts, wireSpeedIpm, gasCfh, shade } = getDoorChartMachine(setup);
  const createRange = (center, tolerance) => ({ min: center - tolerance, max: center + tolerance });
  return {
    volts: createRange(volts, 1),
    wireSpeedIpm: createRange(wireSpeedIpm, wireSpeedIpm / 10),
    gasCfh: createRange(gasCfh, 5),
    shade: createRange(shade, 0.5),
  };
}
