// Where the arc went out during a pass. The run log shows that only as a longer interval between samples.

import { computeMedian } from '../../math/statistics.js';

/** Relative to the usual interval, because the log of a long pass is thinned. */
const MAX_INTERVAL_RATIO = 2.5;

/** Returns the longest interval between two of a pass's RunSamples that is not a break in the arc. */
export function computeMaxIntervalMs(samples) {
  const intervalsMs = samples.slice(1).map(({ tMs }, index) => tMs - samples[index].tMs);
  return intervalsMs.length > 0 ? MAX_INTERVAL_RATIO * computeMedian(intervalsMs) : 0;
}

/** Returns the position of each stop of the arc, the last one included. */
export function findStopsIn(samples) {
  const maxIntervalMs = computeMaxIntervalMs(samples);
  const isStop = ({ tMs }, index) => (samples[index + 1]?.tMs ?? Infinity) - tMs > maxIntervalMs;
  return samples.filter(isStop).map(({ distIn }) => distIn);
}
