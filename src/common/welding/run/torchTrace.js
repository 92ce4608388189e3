// The torch's recent path, averaged into points about 0.1 s apart whatever the sample rate.

import { createWeaveDetector } from './weaveDetector.js';

export const POINT_INTERVAL_S = 0.1;
/** Keeps a sample that lies exactly on an interval's boundary out of the earlier interval. */
const TIME_EPSILON_S = 1e-6;
const AVERAGED_FIELDS = ['timeS', 'distanceMm', 'aimOffsetMm', 'stickoutMm', 'travelDeg', 'workDeg'];

/**
 * A point has a TorchSample's fields and `weaveCycleS` (null when not weaving).
 * Only the newest `maxPointCount` points are kept.
 */
export function createTorchTrace(maxPointCount = Infinity) {
  const points = [];
  const weaveDetector = createWeaveDetector();
  let pointEndS = -Infinity;
  let sampleCount = 0;

  function startPoint(sample) {
    const isContiguous = sample.timeS < pointEndS + POINT_INTERVAL_S;
    pointEndS = (isContiguous ? pointEndS : sample.timeS - TIME_EPSILON_S) + POINT_INTERVAL_S;
    sampleCount = 0;
    points.push({ ...sample, weaveCycleS: null });
    if (points.length > maxPointCount) points.shift();
  }

  function addSample(sample) {
    if (sample.timeS >= pointEndS) startPoint(sample);
    const point = points[points.length - 1];
    sampleCount++;
    for (const field of AVERAGED_FIELDS) point[field] += (sample[field] - point[field]) / sampleCount;
    point.weaveCycleS = weaveDetector.addOffset(sample.timeS, sample.aimOffsetMm);
  }

  return { points, addSample };
}

/** Binary search for the first point at or after `timeS`. */
function findPointIndex(points, timeS) {
  let lowIndex = 0;
  let highIndex = points.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (points[middleIndex].timeS < timeS) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/**
 * Returns the points of a window of `durationS` centred on `centerS`. At either end of `points`,
 * which must not be empty, the window is shifted and keeps its duration.
 */
export function getWindowPoints(points, centerS, durationS) {
  const halfIntervalS = POINT_INTERVAL_S / 2;
  const earliestStartS = points[0].timeS - halfIntervalS;
  const latestStartS = points[points.length - 1].timeS + halfIntervalS - durationS;
  const startS = Math.max(earliestStartS, Math.min(centerS - durationS / 2, latestStartS));
  return points.slice(findPointIndex(points, startS), findPointIndex(points, startS + durationS));
}

export function computeFieldMean(points, field) {
  let sum = 0;
  for (let index = 0; index < points.length; index++) sum += points[index][field];
  return sum / points.length;
}

/**
 * Least-squares slope of distance against time, or 0 for a single point. Unlike the difference
 * between the end points, it cancels a back-and-forth motion of any rate.
 */
export function fitSpeedMmPerS(points) {
  const meanTimeS = computeFieldMean(points, 'timeS');
  let covariance = 0;
  let variance = 0;
  for (let index = 0; index < points.length; index++) {
    const offsetS = points[index].timeS - meanTimeS;
    covariance += offsetS * (points[index].distanceMm - points[0].distanceMm);
    variance += offsetS * offsetS;
  }
  return variance > 0 ? covariance / variance : 0;
}
