// Fits the camera's acceleration along the surface normal to the accelerometer's.
// A segment is half a second of both, reduced to sums: `visualEnergy`, and for each of TIME_OFFSETS_S
// `inertialEnergies` and `products`. The segment's means are removed, and gravity and bias with them.

import { interpolatePeak } from '../math/peak.js';
import { computeMean, computeMedian, computeSum } from '../math/statistics.js';

/** The largest difference between a frame's timestamp and its exposure that is searched for. */
export const MAX_TIME_OFFSET_S = 0.12;
const TIME_OFFSET_STEP_S = 0.015;
export const TIME_OFFSETS_S = Array.from(
  { length: Math.round((2 * MAX_TIME_OFFSET_S) / TIME_OFFSET_STEP_S) + 1 },
  (_, index) => index * TIME_OFFSET_STEP_S - MAX_TIME_OFFSET_S,
);

/** Below this, the camera and the accelerometer did not measure the same motion. */
const MIN_CORRELATION = 0.9;
/** A segment further from the median scale saw another surface, such as the floor on the way to the grip. */
const MAX_SCALE_DEVIATION = 0.15;

/** @param {{ visual: number, inertial: number[] }[]} accelerations `inertial` has a value per time offset. */
export function createSegment(accelerations) {
  const visualMean = computeMean(accelerations.map(({ visual }) => visual));
  const visualValues = accelerations.map(({ visual }) => visual - visualMean);
  const segment = {
    visualEnergy: computeSum(visualValues.map((value) => value * value)),
    inertialEnergies: [],
    products: [],
  };
  TIME_OFFSETS_S.forEach((_, offsetIndex) => {
    const values = accelerations.map(({ inertial }) => inertial[offsetIndex]);
    const mean = computeMean(values);
    segment.inertialEnergies.push(computeSum(values.map((value) => (value - mean) ** 2)));
    segment.products.push(computeSum(values.map((value, index) => value * visualValues[index])));
  });
  return segment;
}

function computeCorrelation({ visualEnergy, inertialEnergies, products }, offsetIndex) {
  const norm = Math.sqrt(visualEnergy * inertialEnergies[offsetIndex]);
  return norm > 0 ? products[offsetIndex] / norm : 0;
}

/** Least-squares ratio of the inertial acceleration to the visual one. */
function computeScale(segments, offsetIndex) {
  const productSum = computeSum(segments.map(({ products }) => products[offsetIndex]));
  return productSum / computeSum(segments.map(({ visualEnergy }) => visualEnergy));
}

/** Returns `{ segmentCount, scale, timeOffsetS }` from the segments that agree, or null if none does. */
export function fitScale(segments) {
  const scores = TIME_OFFSETS_S.map((_, index) =>
    computeSum(segments.map((segment) => Math.max(MIN_CORRELATION, computeCorrelation(segment, index)))),
  );
  const bestIndex = scores.indexOf(Math.max(...scores));
  const correlated = segments.filter((segment) => computeCorrelation(segment, bestIndex) > MIN_CORRELATION);
  if (correlated.length === 0) return null;

  const scales = correlated.map((segment) => computeScale([segment], bestIndex));
  const medianScale = computeMedian(scales);
  const inliers = correlated.filter(
    (_, index) => Math.abs(scales[index] / medianScale - 1) < MAX_SCALE_DEVIATION,
  );
  const peakOffset = interpolatePeak(scores[bestIndex - 1], scores[bestIndex], scores[bestIndex + 1]);
  return {
    segmentCount: inliers.length,
    scale: computeScale(inliers, bestIndex),
    timeOffsetS: TIME_OFFSETS_S[bestIndex] + peakOffset * TIME_OFFSET_STEP_S,
  };
}
