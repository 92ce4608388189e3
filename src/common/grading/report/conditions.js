// What the hand and the machine were doing over part of a pass, and how far each was from its band.

import { getRangeCenter } from '../../math/scalar.js';
import { computeMean } from '../../math/statistics.js';
import { MS_PER_S, SECONDS_PER_MINUTE } from '../../units/conversions.js';
import { getDoorChartRanges } from '../../welding/doorChart.js';
import { computeMaxIntervalMs } from '../../welding/run/arcBreaks.js';
import { getTargetBands, isReadingEstimated, RUN_VARIABLES } from '../../welding/run/bands.js';

/** About the puddle's reach: the arc shapes a section from this far away. */
const NEARBY_DISTANCE_IN = 0.2;
const MS_PER_MINUTE = MS_PER_S * SECONDS_PER_MINUTE;
const MACHINE_SETTINGS = ['volts', 'wireSpeedIpm', 'gasCfh'];

/**
 * @typedef {object} Condition
 * @property {number} value
 * @property {{ min: number, max: number }} band
 * @property {number} target The band's centre.
 * @property {number} deviation From the target, in half band widths: -1 to 1 is in band.
 * @property {boolean} isEstimated
 */

function createCondition(value, band, isEstimated = false) {
  const target = getRangeCenter(band);
  return { value, band, target, deviation: (value - target) / (band.max - target), isEstimated };
}

/**
 * @returns {Record<string, Condition>} By run variable and machine setting.
 * With no `samples`, the hand is on target.
 */
export function summarizeConditions(coupon, pass, samples) {
  const conditions = {};
  const ranges = getDoorChartRanges(coupon);
  for (const name of MACHINE_SETTINGS) conditions[name] = createCondition(pass.machine[name], ranges[name]);
  for (const [variable, band] of Object.entries(getTargetBands(pass.targets))) {
    const values = samples.map((sample) => sample[RUN_VARIABLES[variable].field]);
    const value = values.length > 0 ? computeMean(values) : getRangeCenter(band);
    const isEstimated = samples.some((sample) => isReadingEstimated(sample, variable));
    conditions[variable] = createCondition(value, band, isEstimated);
  }
  return conditions;
}

function findNearbySamples(samples, distanceIn) {
  const getGapIn = ({ distIn }) => Math.abs(distIn - distanceIn);
  const maxGapIn = Math.min(...samples.map(getGapIn)) + NEARBY_DISTANCE_IN;
  return samples.filter((sample) => getGapIn(sample) <= maxGapIn);
}

/** Returns the speed from one sample's position to the next, or null if no two are consecutive. */
function measureLocalSpeedIpm(samples, maxIntervalMs) {
  let travelIn = 0;
  let durationMs = 0;
  for (let index = 1; index < samples.length; index++) {
    const intervalMs = samples[index].tMs - samples[index - 1].tMs;
    if (intervalMs > maxIntervalMs) continue;
    travelIn += samples[index].distIn - samples[index - 1].distIn;
    durationMs += intervalMs;
  }
  return durationMs > 0 ? Math.max(0, (travelIn * MS_PER_MINUTE) / durationMs) : null;
}

/** The logged speed is a long average that hides a brief change, so speed is measured locally here. */
export function getConditionsAt(coupon, pass, distanceIn) {
  const samples = findNearbySamples(pass.samples, distanceIn);
  const conditions = summarizeConditions(coupon, pass, samples);
  const { value, band, isEstimated } = conditions.speed;
  const localSpeedIpm = measureLocalSpeedIpm(samples, computeMaxIntervalMs(pass.samples));
  return { ...conditions, speed: createCondition(localSpeedIpm ?? value, band, isEstimated) };
}
