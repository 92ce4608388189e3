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

/** Returns a suite's result for a duration. Without `limitMs` it is only reported. */
export function createTimeResult(name, durationMs, limitMs) {
  return { name, value: durationMs, unit: 'ms', limit: limitMs };
}
