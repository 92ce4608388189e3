// How much of a run each variable spent inside its band. Estimated readings are left out.

import { computeSum } from '../math/statistics.js';
import { getBandSide, getTargetBands, isReadingEstimated, RUN_VARIABLES } from '../welding/run/bands.js';

/** Returns the seconds that `variable` was `measured`, `low` and `high` in one pass. */
export function measureBandTimesS(pass, variable) {
  const bands = getTargetBands(pass.targets);
  const counts = { measured: 0, low: 0, high: 0 };
  for (const sample of pass.samples) {
    if (isReadingEstimated(sample, variable)) continue;
    counts.measured++;
    const side = getBandSide(sample, variable, bands);
    if (side) counts[side]++;
  }
  // A pass's samples are evenly spaced in arc time.
  const intervalS = pass.durationS / Math.max(1, pass.samples.length);
  return {
    measured: counts.measured * intervalS,
    low: counts.low * intervalS,
    high: counts.high * intervalS,
  };
}

function computeInBandFraction(bandTimes) {
  const measuredS = computeSum(bandTimes.map(({ measured }) => measured));
  const outOfBandS = computeSum(bandTimes.map(({ low, high }) => low + high));
  return measuredS > 0 ? Math.max(0, 1 - outOfBandS / measuredS) : null;
}

/**
 * Returns fractions from 0 to 1: one for each variable (null if it was never measured),
 * and `overall` across all measured readings (0 if there were none).
 */
export function computeTimeInBand(passes) {
  const fractions = {};
  const allBandTimes = [];
  for (const variable of Object.keys(RUN_VARIABLES)) {
    const bandTimes = passes.map((pass) => measureBandTimesS(pass, variable));
    fractions[variable] = computeInBandFraction(bandTimes);
    allBandTimes.push(...bandTimes);
  }
  return { overall: computeInBandFraction(allBandTimes) ?? 0, ...fractions };
}
