// Recognizes the touch-off's dips in the camera's height, and measures the metric scale from them.

import { Vector3 } from 'three';
import { computeMean } from '../math/statistics.js';
import { createSegment, fitScale, MAX_TIME_OFFSET_S, TIME_OFFSETS_S } from './scaleFit.js';

/** Half the span of the second difference. It passes dips of up to 2.5 Hz and suppresses tremor. */
const DIFFERENCE_STEP_S = 0.16;
/** About one stroke of a dip, and short enough for gravity and bias to be constant. */
const SEGMENT_DURATION_S = 0.45;
/** RMS. A dip of 10 mm from top to bottom at 0.7 Hz has 68 mm/s²; a hand held still has about 15. */
const MIN_DIP_ACCELERATION_MM_PER_S2 = 45;
// Agreeing segments: enough to apply a first scale, and enough to complete the touch-off.
const PROVISIONAL_SEGMENT_COUNT = 3;
const REQUIRED_SEGMENT_COUNT = 7;
/** Older segments are dropped, so that a bad start does not decide the median scale. */
const MAX_SEGMENT_COUNT = 16;

const secondDifference = new Vector3();

/** Returns the acceleration along the surface normal across three samples, by camera and by IMU. */
function computeAccelerations(first, middle, last, { gyroToWorld, surfaceNormal }) {
  const halfSpanS = (last.timeS - first.timeS) / 2;
  const firstWeight = 1 / ((middle.timeS - first.timeS) * halfSpanS);
  const lastWeight = 1 / ((last.timeS - middle.timeS) * halfSpanS);
  const middleWeight = -firstWeight - lastWeight;
  return {
    timeS: last.timeS,
    visual:
      firstWeight * first.unscaledHeightMm +
      middleWeight * middle.unscaledHeightMm +
      lastWeight * last.unscaledHeightMm,
    inertial: TIME_OFFSETS_S.map((_, index) =>
      secondDifference
        .copy(first.imuPositions[index])
        .multiplyScalar(firstWeight)
        .addScaledVector(middle.imuPositions[index], middleWeight)
        .addScaledVector(last.imuPositions[index], lastWeight)
        .applyQuaternion(gyroToWorld)
        .dot(surfaceNormal),
    ),
  };
}

export function createTouchOff(imuHistory) {
  /** Heights wait here until the IMU has covered every candidate time offset. */
  const pendingSamples = [];
  const samples = [];
  const accelerations = [];
  const segments = [];
  /** The product of the scale factors returned so far. Heights are stored without it. */
  let appliedScale = 1;
  let agreeingSegmentCount = 0;

  function discardPartialSegment() {
    samples.length = 0;
    accelerations.length = 0;
  }

  function differentiateSample({ timeS, unscaledHeightMm }, pose) {
    const isAfterGap = samples.length > 0 && timeS - samples[samples.length - 1].timeS > DIFFERENCE_STEP_S;
    if (isAfterGap || !imuHistory.hasSampleNear(timeS)) discardPartialSegment();
    const imuPositions = TIME_OFFSETS_S.map((offsetS) =>
      imuHistory.getPosition(timeS + offsetS, new Vector3()),
    );
    const sample = { timeS, unscaledHeightMm, imuPositions };
    samples.push(sample);
    if (timeS - samples[0].timeS < 2 * DIFFERENCE_STEP_S) return;
    while (timeS - samples[1].timeS >= 2 * DIFFERENCE_STEP_S) samples.shift();
    const middleSample = samples[Math.floor(samples.length / 2)];
    accelerations.push(computeAccelerations(samples[0], middleSample, sample, pose));
  }

  function getPartialSegmentFraction() {
    if (accelerations.length === 0) return 0;
    return (accelerations[accelerations.length - 1].timeS - accelerations[0].timeS) / SEGMENT_DURATION_S;
  }

  function isDipping() {
    const meanSquare = computeMean(accelerations.map(({ visual }) => visual * visual));
    return appliedScale * Math.sqrt(meanSquare) > MIN_DIP_ACCELERATION_MM_PER_S2;
  }

  function addSegment() {
    segments.push(createSegment(accelerations));
    if (segments.length > MAX_SEGMENT_COUNT) segments.shift();
    const fit = fitScale(segments);
    agreeingSegmentCount = fit?.segmentCount ?? 0;
    if (agreeingSegmentCount < PROVISIONAL_SEGMENT_COUNT) return null;
    const scaleFactor = fit.scale / appliedScale;
    appliedScale = fit.scale;
    return { scaleFactor, timeOffsetS: fit.timeOffsetS };
  }

  /**
   * Takes the height that one frame measured without the accelerometer. Returns null, or a new fit
   * `{ scaleFactor, timeOffsetS }`, after which the caller must multiply its heights by `scaleFactor`.
   */
  function addHeight(frameTimeS, heightMm, pose) {
    pendingSamples.push({ timeS: frameTimeS, unscaledHeightMm: heightMm / appliedScale });
    while (frameTimeS - pendingSamples[0].timeS > MAX_TIME_OFFSET_S) {
      differentiateSample(pendingSamples.shift(), pose);
    }
    if (getPartialSegmentFraction() < 1) return null;
    const fit = isDipping() ? addSegment() : null;
    accelerations.length = 0;
    return fit;
  }

  /** Call when the heights have been multiplied by `factor` for another reason than a fit. */
  function multiplyScale(factor) {
    appliedScale *= factor;
  }

  /** Returns 0 to 1. The segment being collected counts in part, so that a progress bar moves smoothly. */
  function getProgress() {
    const partialCount =
      agreeingSegmentCount > 0 && accelerations.length > 0 && isDipping() ? getPartialSegmentFraction() : 0;
    return Math.min(1, (agreeingSegmentCount + partialCount) / REQUIRED_SEGMENT_COUNT);
  }

  return { addHeight, multiplyScale, getProgress };
}
