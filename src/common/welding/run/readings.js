// Turns a torch trace into the five readings. The gauges average over windows that end now.
// The run log centres the same windows, so that it shows each change where it happened.

import { clampValue, computeRamp, interpolateLinear, roundToStep } from '../../math/scalar.js';
import { convertIpmToMmPerS, convertMmPerSToIpm, MM_PER_INCH, MS_PER_S } from '../../units/conversions.js';
import { RUN_VARIABLES } from './bands.js';
import { computeFieldMean, fitSpeedMmPerS, getWindowPoints, POINT_INTERVAL_S } from './torchTrace.js';

/** A thumb press jolts the phone. */
export const UNSCORED_START_S = 0.3;
/** The longest pause or back-step before the arc stops that counts as filling the crater. */
const MAX_CRATER_FILL_S = 1.5;
/** Tremor can carry a paused torch this much further along the joint. */
const PAUSE_TOLERANCE_MM = 1;
/** Speed is averaged over the time that this length takes at the target speed. */
const SPEED_WINDOW_MM = MM_PER_INCH;
/** The live speed starts at the target, and is wholly measured once this share of its window has passed. */
const SPEED_SETTLING_FRACTION = 0.75;
/** Averages out tremor, and still shows a drift off the line promptly. */
const STRINGER_AIM_WINDOW_S = 1.2;
/** The weave detector needs up to a cycle and a half of a slow weave. */
const WEAVE_LOOKAHEAD_POINT_COUNT = Math.round(6 / POINT_INTERVAL_S);
/** Bounds the stored speed when the tip jumps. */
const MAX_SPEED_IPM = 999;
const DISTANCE_STEP_IN = 0.001;

function getSpeedWindowS(targets) {
  return SPEED_WINDOW_MM / convertIpmToMmPerS(targets.speedIpm);
}

function getAimWindowS(targets, weaveCycleS) {
  return weaveCycleS ?? (targets.weaveHalfWidthMm > 0 ? 1 / targets.weaveFrequencyHz : STRINGER_AIM_WINDOW_S);
}

/** Net backward travel reads as 0. */
export function measureSpeedIpm(points) {
  return clampValue(convertMmPerSToIpm(fitSpeedMmPerS(points)), 0, MAX_SPEED_IPM);
}

/** Writes the fields of a RunSample that need no averaging. */
export function copyTorchReadings(torchSample, runSample) {
  runSample.distIn = torchSample.distanceMm / MM_PER_INCH;
  runSample.travelDeg = torchSample.travelDeg;
  runSample.workDeg = torchSample.workDeg;
  runSample.stickoutIn = torchSample.stickoutMm / MM_PER_INCH;
  runSample.trackingSource = torchSample.trackingSource;
  runSample.isSpeedEstimated = torchSample.isSpeedEstimated;
}

/** Until the window fills, a short trace is mostly tremor, so it is blended with the target. */
export function computeLiveSpeedIpm(points, targets) {
  if (points.length === 0) return targets.speedIpm;
  const windowS = getSpeedWindowS(targets);
  const nowS = points[points.length - 1].timeS;
  const weight = computeRamp(nowS - points[0].timeS, 0, SPEED_SETTLING_FRACTION * windowS);
  return interpolateLinear(targets.speedIpm, measureSpeedIpm(getWindowPoints(points, nowS, windowS)), weight);
}

/** Until the window fills, the trace holds only one side of a weave, so it is blended with the aim line. */
export function computeLiveAimIn(points, targets) {
  if (points.length === 0) return 0;
  const { timeS, weaveCycleS } = points[points.length - 1];
  const windowS = getAimWindowS(targets, weaveCycleS);
  const weight = computeRamp(timeS - points[0].timeS, 0, windowS);
  return (weight * computeFieldMean(getWindowPoints(points, timeS, windowS), 'aimOffsetMm')) / MM_PER_INCH;
}

/** Drops the pause or back-step at the end of an arc. */
function removeCraterFill(points) {
  const lastTimeS = points[points.length - 1].timeS;
  const finalPoints = points.filter(({ timeS }) => timeS >= lastTimeS - MAX_CRATER_FILL_S);
  const stopMm = Math.max(...finalPoints.map(({ distanceMm }) => distanceMm)) - PAUSE_TOLERANCE_MM;
  const stopPoint = finalPoints.find(({ distanceMm }) => distanceMm >= stopMm);
  return points.filter(({ timeS }) => timeS <= stopPoint.timeS);
}

function findWeaveCycleS(points, index) {
  const nextPoints = points.slice(index, index + WEAVE_LOOKAHEAD_POINT_COUNT);
  return nextPoints.find(({ weaveCycleS }) => weaveCycleS !== null)?.weaveCycleS;
}

function roundRunSample(sample) {
  sample.distIn = roundToStep(sample.distIn, DISTANCE_STEP_IN);
  for (const { field, step } of Object.values(RUN_VARIABLES)) {
    sample[field] = roundToStep(sample[field], step);
  }
  return sample;
}

/** Returns the scored RunSamples of one unbroken arc. `tMs` counts from `passStartS`. */
export function createRunSamples(arcPoints, targets, passStartS) {
  if (arcPoints.length === 0) return [];
  const points = removeCraterFill(arcPoints);
  return points.map((point, index) => {
    const aimWindowS = getAimWindowS(targets, findWeaveCycleS(points, index));
    const aimPoints = getWindowPoints(points, point.timeS, aimWindowS);
    const sample = {
      tMs: Math.round(MS_PER_S * (point.timeS - passStartS)),
      speedIpm: measureSpeedIpm(getWindowPoints(points, point.timeS, getSpeedWindowS(targets))),
      aimOffsetIn: computeFieldMean(aimPoints, 'aimOffsetMm') / MM_PER_INCH,
    };
    copyTorchReadings(point, sample);
    return roundRunSample(sample);
  });
}
