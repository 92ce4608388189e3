// How uncertain the pose filter's states are at the start, and how that grows between frames.
// All figures are standard deviations. A noise density is the deviation reached after one second.

import { Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../../math/scalar.js';
import { computeSum } from '../../math/statistics.js';
import { MM_PER_M, STANDARD_GRAVITY_M_PER_S2 } from '../../units/conversions.js';
import { STATE_INDEX } from './errorState.js';

export const GRAVITY_MM_PER_S2 = STANDARD_GRAVITY_M_PER_S2 * MM_PER_M;

export const PRIOR = {
  weldingMotion: { displacementMm: 3, velocityMmPerS: 12 },
  handlingMotion: { displacementMm: 20, velocityMmPerS: 200 },
  tiltRad: 2 * RADIANS_PER_DEGREE,
  /** Benches are nearly level and walls nearly plumb. */
  surfaceTiltRad: 0.7 * RADIANS_PER_DEGREE,
  /** The phone faces the wall only roughly. */
  wallHeadingRad: 15 * RADIANS_PER_DEGREE,
  gyroBiasRadPerS: 0.15 * RADIANS_PER_DEGREE,
  measuredGyroBiasRadPerS: 0.03 * RADIANS_PER_DEGREE,
  accelerometerBiasMmPerS2: 80,
  distortion: 0.02,
  readoutS: 0.02,
  timeOffsetS: 0.02,
  measuredTimeOffsetS: 0.004,
  assumedFocalLengthRatio: 0.04,
};

const NOISE_DENSITY = {
  rotationRad: 0.02 * RADIANS_PER_DEGREE,
  velocityMmPerS: 3,
  gyroBiasRadPerS: 0.002 * RADIANS_PER_DEGREE,
  accelerometerBiasMmPerS2: 0.5,
  timeOffsetS: 0.0002,
  // Without IMU samples, the hand's own motion is the noise.
  unmeasuredRotationRad: 3 * RADIANS_PER_DEGREE,
  unmeasuredVelocityMmPerS: 100,
};
/** Scale and alignment error of the gyro, as a noise density per rad/s. */
const RELATIVE_ROTATION_NOISE = 0.005;

// The fraction of an acceleration that a wrong scale leaves unexplained.
const ASSUMED_SCALE_ERROR = 0.3;
const FITTED_SCALE_ERROR = 0.02;
/** How far the IMU may be from its nominal position. */
const LEVER_ARM_ERROR_MM = 20;

/** A prediction is taken to be wrong by at most this many standard deviations. */
const TOLERANCE_DEVIATIONS = 3;

const AXES = [0, 1, 2];
const [X, Y, Z] = AXES;

const transitionColumn = new Vector3();

function addVectorVariance(covariance, firstIndex, variance) {
  for (const axis of AXES) covariance.addVariance(firstIndex + axis, variance);
}

function resetVector(covariance, firstIndex, deviation) {
  for (const axis of AXES) covariance.resetState(firstIndex + axis, deviation);
}

/** Applies the transition `vector state at firstIndex += factors * state[sourceIndex]`. */
function addToVector(covariance, firstIndex, sourceIndex, factors) {
  for (const axis of AXES) {
    const factor = factors.getComponent(axis);
    if (factor !== 0) covariance.addScaledState(firstIndex + axis, sourceIndex, factor);
  }
}

const setAxisVector = (axis, length) => transitionColumn.set(0, 0, 0).setComponent(axis, length);

export function computePositionDeviationPx(covariance, pose) {
  const varianceMm2 = computeSum(AXES.map((axis) => covariance.getVariance(STATE_INDEX.displacement + axis)));
  return (Math.sqrt(varianceMm2) * pose.lens.focalLengthPx) / pose.keyframeHeightMm;
}

/** Returns how far from its predicted pixel a point on the surface can be. */
export function computeTolerancePx(covariance, pose) {
  const timingDeviationPx = Math.sqrt(covariance.getVariance(STATE_INDEX.timeOffset)) * pose.imageSpeedPxPerS;
  return TOLERANCE_DEVIATIONS * Math.hypot(computePositionDeviationPx(covariance, pose), timingDeviationPx);
}

export function resetMotionUncertainty(covariance, wasHandled) {
  const { displacementMm, velocityMmPerS } = wasHandled ? PRIOR.handlingMotion : PRIOR.weldingMotion;
  resetVector(covariance, STATE_INDEX.displacement, displacementMm);
  resetVector(covariance, STATE_INDEX.velocity, velocityMmPerS);
}

export function resetGyroBiasUncertainty(covariance) {
  resetVector(covariance, STATE_INDEX.gyroBias, PRIOR.measuredGyroBiasRadPerS);
}

export function resetUncertainty(covariance, surface) {
  resetMotionUncertainty(covariance, true);
  resetVector(covariance, STATE_INDEX.rotation, PRIOR.tiltRad);
  resetVector(covariance, STATE_INDEX.surfaceRotation, PRIOR.surfaceTiltRad);
  if (surface === 'wall') covariance.resetState(STATE_INDEX.surfaceRotation + Z, PRIOR.wallHeadingRad);
  resetVector(covariance, STATE_INDEX.keyframeRotation, 0);
  resetVector(covariance, STATE_INDEX.gyroBias, PRIOR.gyroBiasRadPerS);
  resetVector(covariance, STATE_INDEX.accelerometerBias, PRIOR.accelerometerBiasMmPerS2);
  covariance.resetState(STATE_INDEX.focalLength, 0);
  covariance.resetState(STATE_INDEX.distortion, PRIOR.distortion);
  covariance.resetState(STATE_INDEX.readoutX, PRIOR.readoutS);
  covariance.resetState(STATE_INDEX.readoutY, PRIOR.readoutS);
  covariance.resetState(STATE_INDEX.timeOffset, PRIOR.timeOffsetS);
}

/** The new keyframe has the current rotation error, and the motion during the time offset's error. */
export function moveUncertaintyToKeyframe(covariance, { velocity, angularVelocity }) {
  // Nothing measures absolute heading. Declaring it exact here keeps later frames from revising it.
  covariance.addScaledState(STATE_INDEX.surfaceRotation + Z, STATE_INDEX.rotation + Z, -1);
  covariance.resetState(STATE_INDEX.rotation + Z, 0);
  resetVector(covariance, STATE_INDEX.displacement, 0);
  resetVector(covariance, STATE_INDEX.keyframeRotation, 0);
  for (const axis of AXES) {
    covariance.addScaledState(STATE_INDEX.keyframeRotation + axis, STATE_INDEX.rotation + axis, 1);
  }
  addToVector(covariance, STATE_INDEX.keyframeRotation, STATE_INDEX.timeOffset, angularVelocity);
  addToVector(
    covariance,
    STATE_INDEX.displacement,
    STATE_INDEX.timeOffset,
    transitionColumn.copy(velocity).negate(),
  );
}

export function propagateRotationUncertainty(covariance, pose, { intervalS, hasSamples }) {
  const integratedS = hasSamples ? intervalS : 0;
  for (const axis of AXES) {
    setAxisVector(axis, -integratedS).applyQuaternion(pose.orientation);
    addToVector(covariance, STATE_INDEX.rotation, STATE_INDEX.gyroBias + axis, transitionColumn);
  }
  const density = hasSamples
    ? Math.hypot(NOISE_DENSITY.rotationRad, RELATIVE_ROTATION_NOISE * pose.angularVelocity.length())
    : NOISE_DENSITY.unmeasuredRotationRad;
  addVectorVariance(covariance, STATE_INDEX.rotation, density ** 2 * intervalS);
  addVectorVariance(covariance, STATE_INDEX.gyroBias, NOISE_DENSITY.gyroBiasRadPerS ** 2 * intervalS);
  covariance.addVariance(STATE_INDEX.timeOffset, NOISE_DENSITY.timeOffsetS ** 2 * intervalS);
}

function integrateVelocityError(covariance, intervalS) {
  for (const axis of AXES) {
    covariance.addScaledState(STATE_INDEX.displacement + axis, STATE_INDEX.velocity + axis, intervalS);
  }
}

export function propagateMotionUncertainty(covariance, pose, step) {
  const { intervalS, hasSamples, accelerationMmPerS2, rateChangeRadPerS } = step;
  integrateVelocityError(covariance, intervalS / 2);
  // A tilt error lets gravity leak into horizontal acceleration.
  covariance.addScaledState(
    STATE_INDEX.velocity + X,
    STATE_INDEX.rotation + Y,
    GRAVITY_MM_PER_S2 * intervalS,
  );
  covariance.addScaledState(
    STATE_INDEX.velocity + Y,
    STATE_INDEX.rotation + X,
    -GRAVITY_MM_PER_S2 * intervalS,
  );
  for (const axis of AXES) {
    setAxisVector(axis, -intervalS).applyQuaternion(pose.orientation);
    addToVector(covariance, STATE_INDEX.velocity, STATE_INDEX.accelerometerBias + axis, transitionColumn);
  }
  const scaleError = pose.isScaleFitted ? FITTED_SCALE_ERROR : ASSUMED_SCALE_ERROR;
  const density = hasSamples
    ? Math.hypot(NOISE_DENSITY.velocityMmPerS, scaleError * accelerationMmPerS2)
    : NOISE_DENSITY.unmeasuredVelocityMmPerS;
  addVectorVariance(
    covariance,
    STATE_INDEX.velocity,
    density ** 2 * intervalS + (LEVER_ARM_ERROR_MM * rateChangeRadPerS) ** 2,
  );
  addVectorVariance(
    covariance,
    STATE_INDEX.accelerometerBias,
    NOISE_DENSITY.accelerometerBiasMmPerS2 ** 2 * intervalS,
  );
  integrateVelocityError(covariance, intervalS / 2);
}
