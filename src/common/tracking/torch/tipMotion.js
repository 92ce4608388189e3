// The tip's position on the joint during one stretch with a single tracking source. Each stretch starts
// where the last one ended, so the tip does not jump when the camera is lost or found.

import { clampValue } from '../../math/scalar.js';
import { convertIpmToMmPerS } from '../../units/conversions.js';
import { createWeaveCenter } from './weaveCenter.js';

/**
 * @typedef {object} TipPosition Before sensitivity and smoothing.
 * @property {number} distanceMm
 * @property {number} centerMm The weave's centre line, from the aim line.
 * @property {number} weaveMm The tip, from the weave's centre line.
 * @property {number} extensionMm The change in stickout since the start.
 */

/** Long enough to average out a hand's slow sway. */
const SPEED_TIME_CONSTANT_S = 3;
/** A shorter measurement is mostly tremor. */
const MIN_SPEED_MEASUREMENT_S = 1;
/** Clipping a sine at 1/√2 holds each toe for a quarter of the cycle. */
const WEAVE_OVERDRIVE = Math.SQRT2;

/** Remembers the recent measured travel speed. Until there is one, it gives the pass's target speed. */
export function createSpeedEstimator(targets) {
  let weightedDistanceMm = 0;
  let weightedTimeS = 0;
  return {
    addStep(stepMm, stepS) {
      const decay = Math.exp(-stepS / SPEED_TIME_CONSTANT_S);
      weightedDistanceMm = decay * weightedDistanceMm + stepMm;
      weightedTimeS = decay * weightedTimeS + stepS;
    },
    getSpeedMmPerS() {
      if (weightedTimeS < MIN_SPEED_MEASUREMENT_S) return convertIpmToMmPerS(targets.speedIpm);
      return Math.max(0, weightedDistanceMm / weightedTimeS);
    },
  };
}

/** The tip follows the phone. */
export function createMeasuredMotion({ startTip, startState, jointFrame, speedEstimator, targets }) {
  const weaveCenter = createWeaveCenter({
    startTimeS: startState.timeS,
    startMm: startTip.centerMm,
    expectedHalfWidthMm: targets.weaveHalfWidthMm,
  });
  let previousDistanceMm = startTip.distanceMm;
  jointFrame.setOrigin(startState);

  function advanceTip(state, stepS, isArcOn) {
    const displacement = jointFrame.measureDisplacement(state);
    const distanceMm = startTip.distanceMm + displacement.distanceMm;
    const acrossMm = startTip.centerMm + displacement.acrossMm;
    const centerMm = weaveCenter.updateCenter(state.timeS, acrossMm);
    if (isArcOn) speedEstimator.addStep(distanceMm - previousDistanceMm, stepS);
    previousDistanceMm = distanceMm;
    return {
      distanceMm,
      centerMm,
      weaveMm: acrossMm - centerMm,
      extensionMm: startTip.extensionMm + displacement.extensionMm,
    };
  }

  return { source: 'camera', advanceTip };
}

/**
 * While the arc is on, the tip travels at the estimated speed with the pass's target weave. It stops at
 * the end of the joint, so that holding the trigger there fills the crater.
 */
export function createEstimatedMotion({ startTip, speedEstimator, targets }) {
  const speedMmPerS = speedEstimator.getSpeedMmPerS();
  const endDistanceMm = Math.max(targets.endDistanceMm, startTip.distanceMm);
  let arcTimeS = 0;

  function advanceTip(_state, stepS, isArcOn) {
    if (isArcOn) arcTimeS += stepS;
    if (arcTimeS === 0) return startTip;
    const weavePhase = 2 * Math.PI * targets.weaveFrequencyHz * arcTimeS;
    return {
      ...startTip,
      distanceMm: Math.min(startTip.distanceMm + speedMmPerS * arcTimeS, endDistanceMm),
      weaveMm: targets.weaveHalfWidthMm * clampValue(WEAVE_OVERDRIVE * Math.sin(weavePhase), -1, 1),
    };
  }

  return { source: 'gyro', advanceTip };
}
