// Error-state Kalman filter: the IMU predicts the pose at each frame, and the frame's constraints correct it.

import { Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../../math/scalar.js';
import { correctInclination, WORLD_UP } from '../attitudeFilter.js';
import { MM_PER_M } from '../imuHistory.js';
import { applyWorldRotation } from '../rotation.js';
import { createCovariance } from './covariance.js';
import { FOCAL_LENGTH, STATE_COUNT, TIME_OFFSET } from './errorState.js';
import { computeCorrection } from './frameUpdate.js';
import {
  applyCorrection,
  createPoseEstimate,
  getAssumedNormal,
  moveKeyframeToCamera,
  refreshDerivedFields,
  resetCalibration,
} from './poseEstimate.js';
import {
  computePositionDeviationPx,
  computeTolerancePx,
  GRAVITY_MM_PER_S2,
  moveUncertaintyToKeyframe,
  PRIOR,
  propagateMotionUncertainty,
  propagateRotationUncertainty,
  resetGyroBiasUncertainty,
  resetMotionUncertainty,
  resetUncertainty,
} from './uncertainty.js';

const MAX_KNOWN_POSITION_DEVIATION_PX = 2.5;
const ASSUMED_SCALE_ERROR = 0.3;
const MEASURED_SCALE_ERROR = 0.02;
/** While coasting, tilt returns to the attitude filter's gravity at this rate. */
const INCLINATION_TIME_CONSTANT_S = 3;
/** No accelerometer bias explains a larger difference from the attitude filter. */
const MAX_TILT_DIFFERENCE_RAD = 5 * RADIANS_PER_DEGREE;

export function createPoseFilter({ surface, heightMm, attitude, imuHistory }) {
  const pose = createPoseEstimate(heightMm);
  const covariance = createCovariance(STATE_COUNT);
  const [start, startVelocity, offsetAcceleration, velocityChange, gyroBias] = [0, 1, 2, 3, 4].map(
    () => new Vector3(),
  );

  const gravity = new Vector3();
  let isFocalLengthAssumed = false;

  /** With a fitted scale, the accelerometer tells translation from rotation, which reveals the focal length. */
  function releaseFocalLength() {
    if (isFocalLengthAssumed) covariance.resetState(FOCAL_LENGTH, PRIOR.assumedFocalLengthRatio);
  }

  function followAttitude() {
    correctInclination(pose.gyroToWorld, attitude.gravity, 1);
    refreshDerivedFields(pose, imuHistory);
    getAssumedNormal(surface, pose.orientation, pose.surfaceNormal);
  }

  /** Forgets what the camera has taught the filter, and starts again from the attitude filter. */
  function resetEstimate(focalLengthPx) {
    moveKeyframeToCamera(pose);
    resetCalibration(pose, focalLengthPx);
    followAttitude();
    resetUncertainty(covariance, surface);
    isFocalLengthAssumed = !focalLengthPx;
    if (pose.isScaleFitted) releaseFocalLength();
  }

  /** Gravity and accelerometer bias: the part of the specific force that is not motion. */
  function getOffsetAcceleration() {
    offsetAcceleration.copy(pose.accelerometerBias).applyQuaternion(pose.orientation);
    offsetAcceleration.z += GRAVITY_MM_PER_S2;
    return offsetAcceleration;
  }

  /** Sets `target` to the displacement from the keyframe at `timeS`, without changing the estimate. */
  function predictDisplacement(timeS, target) {
    const intervalS = timeS - pose.timeS;
    if (pose.isCoasting) return target.copy(pose.displacement).addScaledVector(pose.velocity, intervalS);
    return imuHistory
      .getPosition(timeS, target)
      .sub(imuHistory.getPosition(pose.timeS, start))
      .addScaledVector(imuHistory.getVelocity(pose.timeS, startVelocity), -intervalS)
      .applyQuaternion(pose.gyroToWorld)
      .addScaledVector(getOffsetAcceleration(), (-intervalS * intervalS) / 2)
      .addScaledVector(pose.velocity, intervalS)
      .add(pose.displacement);
  }

  /** Sets `target.position` and `target.orientation` to the camera's world pose at `timeS`. */
  function predictPose(timeS, target) {
    predictDisplacement(timeS, target.position).add(pose.keyframePosition);
    imuHistory.getOrientation(timeS, target.orientation).premultiply(pose.gyroToWorld);
  }

  /** Call when the attitude filter has taken over a newly measured bias. */
  function clearGyroBias() {
    pose.gyroBias.set(0, 0, 0);
    resetGyroBiasUncertainty(covariance);
  }

  function integrateAcceleration(timeS, step) {
    imuHistory
      .getVelocity(timeS, velocityChange)
      .sub(imuHistory.getVelocity(pose.timeS, startVelocity))
      .applyQuaternion(pose.gyroToWorld)
      .addScaledVector(getOffsetAcceleration(), -step.intervalS);
    pose.velocity.add(velocityChange);
    const scaleError = pose.isScaleFitted ? MEASURED_SCALE_ERROR : ASSUMED_SCALE_ERROR;
    const accelerationErrorMmPerS2 = (scaleError * velocityChange.length()) / step.intervalS;
    const rateChangeRadPerS = imuHistory
      .getAngularRate(timeS, velocityChange)
      .distanceTo(imuHistory.getAngularRate(pose.timeS, start));
    propagateMotionUncertainty(covariance, pose, { ...step, accelerationErrorMmPerS2, rateChangeRadPerS });
  }

  function advanceTo(timeS) {
    const intervalS = timeS - pose.timeS;
    if (intervalS <= 0) return;
    const hasSamples = imuHistory.hasSampleNear(pose.timeS) && imuHistory.hasSampleNear(timeS);
    const step = { intervalS, hasSamples };
    pose.displacement.copy(predictDisplacement(timeS, velocityChange));
    if (pose.isCoasting) {
      gravity
        .copy(pose.accelerometerBias)
        .applyQuaternion(attitude.deviceToGyro)
        .divideScalar(-MM_PER_M)
        .add(attitude.gravity);
      correctInclination(pose.gyroToWorld, gravity, Math.min(1, intervalS / INCLINATION_TIME_CONSTANT_S));
    } else {
      integrateAcceleration(timeS, step);
    }
    gyroBias.copy(pose.gyroBias).applyQuaternion(pose.orientation);
    applyWorldRotation(pose.gyroToWorld, gyroBias, -intervalS);
    propagateRotationUncertainty(covariance, pose, step);
    pose.timeS = timeS;
    refreshDerivedFields(pose, imuHistory);
  }

  function applyConstraints(constraints) {
    applyCorrection(pose, computeCorrection(covariance, constraints, pose));
    refreshDerivedFields(pose, imuHistory);
  }

  /** Makes the current pose the keyframe's. */
  function startKeyframe(focalLengthPx) {
    if (focalLengthPx) pose.lens.focalLengthPx = focalLengthPx;
    moveKeyframeToCamera(pose);
    moveUncertaintyToKeyframe(covariance, pose);
  }

  /** Stops integrating acceleration, which diverges within a second or two, and holds `velocity`. */
  function startCoasting(velocity) {
    pose.isCoasting = true;
    pose.velocity.copy(velocity).projectOnPlane(pose.surfaceNormal);
  }

  /** Declares position and velocity unknown, so that the next frames set them. */
  function resetMotion(wasHandled) {
    pose.isCoasting = false;
    resetMotionUncertainty(covariance, wasHandled);
  }

  /** Call only when the keyframe is about to be replaced. */
  function assumeMotion(heightMm, velocity) {
    pose.heightMm = heightMm;
    pose.velocity.copy(velocity);
    resetMotion(false);
  }

  function multiplyScale(factor) {
    pose.keyframeHeightMm *= factor;
    pose.keyframePosition.addScaledVector(pose.displacement, 1 - factor);
    pose.displacement.multiplyScalar(factor);
    pose.velocity.multiplyScalar(factor);
    refreshDerivedFields(pose, imuHistory);
  }

  /** Call only when the keyframe is about to be replaced. */
  function assumeHeight(heightMm) {
    pose.heightMm = heightMm;
    pose.isScaleFitted = false;
    moveKeyframeToCamera(pose);
  }

  function hasDiverged() {
    return (
      gravity.copy(attitude.gravity).applyQuaternion(pose.gyroToWorld).angleTo(WORLD_UP) >
      MAX_TILT_DIFFERENCE_RAD
    );
  }

  function applyTouchOff({ scaleFactor, timeOffsetS }) {
    multiplyScale(scaleFactor);
    if (pose.isScaleFitted) return;
    pose.isScaleFitted = true;
    pose.timeOffsetS = timeOffsetS;
    covariance.resetState(TIME_OFFSET, PRIOR.measuredTimeOffsetS);
    releaseFocalLength();
  }

  return {
    pose,
    followAttitude,
    resetEstimate,
    predictPose,
    clearGyroBias,
    advanceTo,
    applyConstraints,
    startKeyframe,
    startCoasting,
    resetMotion,
    multiplyScale,
    assumeHeight,
    assumeMotion,
    hasDiverged,
    isPositionKnown: () =>
      !pose.isCoasting && computePositionDeviationPx(covariance, pose) < MAX_KNOWN_POSITION_DEVIATION_PX,
    getTolerancePx: () => computeTolerancePx(covariance, pose),
    applyTouchOff,
  };
}
