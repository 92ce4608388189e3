import { computeMedian } from '../../src/common/math/statistics.js';

export function measureDurationMs(operation) {
  const startMs = performance.now();
  operation();
  return performance.now() - startMs;
}

/** Awaits `operation` `runCount` times and returns the median duration. */
export async function measureMedianMs(operation, runCount = 5) {
  const durationsMs = [];
  for (let runIndex = 0; runIndex < runCount; runIndex++) {
    const startMs = performance.now();
    await operation(runIndex);
    durationsMs.push(performance.now() - startMs);
  }
  return computeMedian(durationsMs);
}
