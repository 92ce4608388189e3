import { getDoorChartRanges } from './doorChart.js';

/** A setting warns once it is this fraction beyond the chart's range. */
const WARNING_MARGIN = 0.2;

/** OSHA's minimum filter shade for gas metal arc welding at 60 A or more. */
const MIN_SAFE_SHADE = 10;

function getDeviation(value, { min, max }) {
  if (value < min * (1 - WARNING_MARGIN)) return 'low';
  return value > max * (1 + WARNING_MARGIN) ? 'high' : null;
}

/** @returns {{ setting: string, deviation: 'low' | 'high' }[]} */
export function getMachineWarnings(setup, machine) {
  return Object.entries(getDoorChartRanges(setup)).flatMap(([setting, chartRange]) => {
    const isUnsafeShade = setting === 'shade' && machine.shade < MIN_SAFE_SHADE;
    const deviation = isUnsafeShade ? 'low' : getDeviation(machine[setting], chartRange);
    return deviation ? [{ setting, deviation }] : [];
  });
}
