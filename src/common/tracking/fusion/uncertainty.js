// How uncertain the pose filter's states are at the start, and how that grows between frames.
// All figures are standard deviations. A noise density is the deviation reached after one second.

import { Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../../math/scalar.js';
import { computeSum } from '../../math/statistics.js';
import {
  ACCELEROMETER_BIAS,
  AXES,
  DISPLACEMENT,
  DISTORTION,
  FOCAL_LENGTH,
  GYRO_BIAS,
  KEYFRAME_ROTATION,
  READOUT_X,
  READOUT_Y,
  ROTATION,
  SURFACE_ROTATION,
  TIME_OFFSET,
  VELOCITY,
} from './errorState.js';

export const GRAVITY_MM_PER_S2 = 9806.65;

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

const column = new Vector3();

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

const setAxisVector = (axis, length) => column.set(0, 0, 0).setComponent(axis, length);

export function computePositionDeviationPx(covariance, pose) {
  const varianceMm2 = computeSum(AXES.map((axis) => covariance.getVariance(DISPLACEMENT + axis)));
  return (Math.sqrt(varianceMm2) * pose.lens.focalLengthPx) / pose.keyframeHeightMm;
}

/** Returns how far from its predicted pixel a point on the surface can plausibly be: three deviations. */
export function computeTolerancePx(covariance, pose) {
  const timingDeviationPx = Math.sqrt(covariance.getVariance(TIME_OFFSET)) * pose.imageSpeedPxPerS;
  return 3 * Math.hypot(computePositionDeviationPx(covariance, pose), timingDeviationPx);
}

export function resetMotionUncertainty(covariance, wasHandled) {
  const { displacementMm, velocityMmPerS } = wasHandled ? PRIOR.handlingMotion : PRIOR.weldingMotion;
  resetVector(covariance, DISPLACEMENT, displacementMm);
  resetVector(covariance, VELOCITY, velocityMmPerS);
}

export function resetGyroBiasUncertainty(covariance) {
  resetVector(covariance, GYRO_BIAS, PRIOR.measuredGyroBiasRadPerS);
}

export function resetUncertainty(covariance, surface) {
  resetMotionUncertainty(covariance, true);
  resetVector(covariance, ROTATION, PRIOR.tiltRad);

  resetVector(covariance, SURFACE_ROTATION, PRIOR.surfaceTiltRad);
  if (surface === 'wall') covariance.resetState(SURFACE_ROTATION + 2, PRIOR.wallHeadingRad);
  resetVector(covariance, KEYFRAME_ROTATION, 0);
  resetVector(covariance, GYRO_BIAS, PRIOR.gyroBiasRadPerS);
  resetVector(covariance, ACCELEROMETER_BIAS, PRIOR.accelerometerBiasMmPerS2);
  covariance.resetState(FOCAL_LENGTH, 0);
  covariance.resetState(DISTORTION, PRIOR.distortion);
  covariance.resetState(READOUT_X, PRIOR.readoutS);
  covariance.resetState(READOUT_Y, PRIOR.readoutS);
  covariance.resetState(TIME_OFFSET, PRIOR.timeOffsetS);
}

/** The new keyframe has the current rotation error, and the motion during the time offset's error. */
export function moveUncertaintyToKeyframe(covariance, { velocity, angularVelocity }) {
  // Nothing measures absolute heading. Declaring it exact here keeps later frames from revising it.
  covariance.addScaledState(SURFACE_ROTATION + 2, ROTATION + 2, -1);
  covariance.resetState(ROTATION + 2, 0);
  resetVector(covariance, DISPLACEMENT, 0);
  resetVector(covariance, KEYFRAME_ROTATION, 0);
  for (const axis of AXES) covariance.addScaledState(KEYFRAME_ROTATION + axis, ROTATION + axis, 1);
  addToVector(covariance, KEYFRAME_ROTATION, TIME_OFFSET, angularVelocity);
  addToVector(covariance, DISPLACEMENT, TIME_OFFSET, column.copy(velocity).negate());
}

export function propagateRotationUncertainty(covariance, pose, { intervalS, hasSamples }) {
  for (const axis of AXES) {
    setAxisVector(axis, -intervalS).applyQuaternion(pose.orientation);
    addToVector(covariance, ROTATION, GYRO_BIAS + axis, column);
  }
  const density = hasSamples
    ? Math.hypot(NOISE_DENSITY.rotationRad, RELATIVE_ROTATION_NOISE * pose.angularVelocity.length())
    : NOISE_DENSITY.unmeasuredRotationRad;
  addVectorVariance(covariance, ROTATION, density ** 2 * intervalS);
  addVectorVariance(covariance, GYRO_BIAS, NOISE_DENSITY.gyroBiasRadPerS ** 2 * intervalS);
  covariance.addVariance(TIME_OFFSET, NOISE_DENSITY.timeOffsetS ** 2 * intervalS);
}

function integrateVelocityError(covariance, intervalS) {
  for (const axis of AXES) covariance.addScaledState(DISPLACEMENT + axis, VELOCITY + axis, intervalS);
}

export function propagateMotionUncertainty(covariance, pose, step) {
  const { intervalS, hasSamples, accelerationMmPerS2, rateChangeRadPerS } = step;
  integrateVelocityError(covariance, intervalS / 2);
  // A tilt error lets gravity leak into horizontal acceleration.
  covariance.addScaledState(VELOCITY, ROTATION + 1, GRAVITY_MM_PER_S2 * intervalS);
  covariance.addScaledState(VELOCITY + 1, ROTATION, -GRAVITY_MM_PER_S2 * intervalS);
  for (const axis of AXES) {
    setAxisVector(axis, -intervalS).applyQuaternion(pose.orientation);
    addToVector(covariance, VELOCITY, ACCELEROMETER_BIAS + axis, column);
  }
  const scaleError = pose.isScaleFitted ? FITTED_SCALE_ERROR : ASSUMED_SCALE_ERROR;
  const density = hasSamples
    ? Math.hypot(NOISE_DENSITY.velocityMmPerS, scaleError * accelerationMmPerS2)
    : NOISE_DENSITY.unmeasuredVelocityMmPerS;
  addVectorVariance(
    covariance,
    VELOCITY,
    density ** 2 * intervalS + (LEVER_ARM_ERROR_MM * rateChangeRadPerS) ** 2,
  );
  addVectorVariance(covariance, ACCELEROMETER_BIAS, NOISE_DENSITY.accelerometerBiasMmPerS2 ** 2 * intervalS);
  integrateVelocityError(covariance, intervalS / 2);
}
