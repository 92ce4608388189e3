// Error-state Kalman filter: the IMU predicts the pose at each frame, and the frame's constraints correct it.

import { RADIANS_PER_DEGREE } from '../../math/scalar.js';
import { correctInclination, WORLD_UP } from '../attitudeFilter.js';
import { createCovariance } from './covariance.js';
import { STATE_COUNT, STATE_INDEX } from './errorState.js';
import { computeCorrection } from './frameUpdate.js';
import {
  applyCorrection,
  createPoseEstimate,
  getAssumedNormal,
  moveKeyframeToCamera,
  multiplyScale,
  refreshDerivedFields,
  resetCalibration,
} from './poseEstimate.js';
import { createPropagator } from './propagator.js';
import {
  computePositionDeviationPx,
  computeTolerancePx,
  moveUncertaintyToKeyframe,
  PRIOR,
  resetGyroBiasUncertainty,
  resetMotionUncertainty,
  resetUncertainty,
} from './uncertainty.js';

/** With a larger standard deviation, the prediction may be beyond patch alignment's range. */
const MAX_KNOWN_POSITION_DEVIATION_PX = 2.5;
/** No accelerometer bias explains a larger difference from the attitude filter. */
const MAX_TILT_DIFFERENCE_RAD = 5 * RADIANS_PER_DEGREE;

export function createPoseFilter({ surface, heightMm, attitude, imuHistory }) {
  const pose = createPoseEstimate(heightMm);
  const covariance = createCovariance(STATE_COUNT);
  const { predictPose, advanceTo } = createPropagator({ pose, covariance, attitude, imuHistory });
  let isFocalLengthAssumed = false;
  getAssumedNormal(surface, pose.orientation, pose.surfaceNormal);

  /** With a fitted scale, the accelerometer tells translation from rotation, which reveals the focal length. */
  function startEstimatingFocalLength() {
    if (isFocalLengthAssumed) covariance.resetState(STATE_INDEX.focalLength, PRIOR.assumedFocalLengthRatio);
  }

  function followAttitude() {
    correctInclination(pose.gyroToWorld, attitude.gravity, 1);
    refreshDerivedFields(pose, imuHistory);
    getAssumedNormal(surface, pose.orientation, pose.surfaceNormal);
  }

  /** Discards every calibration but the time offset, and starts again from the attitude filter. */
  function resetEstimate(focalLengthPx) {
    moveKeyframeToCamera(pose);
    resetCalibration(pose, focalLengthPx);
    followAttitude();
    resetUncertainty(covariance, surface);
    isFocalLengthAssumed = !focalLengthPx;
    if (pose.isScaleFitted) startEstimatingFocalLength();
  }

  /** Call when the attitude filter has taken over a newly measured bias. */
  function clearGyroBias() {
    pose.gyroBias.set(0, 0, 0);
    resetGyroBiasUncertainty(covariance);
  }

  function applyConstraints(constraints) {
    applyCorrection(pose, computeCorrection(covariance, constraints, pose));
    refreshDerivedFields(pose, imuHistory);
  }

  function applyTouchOff({ scaleFactor, timeOffsetS }) {
    multiplyScale(pose, scaleFactor);
    if (pose.isScaleFitted) return;
    pose.isScaleFitted = true;
    pose.timeOffsetS = timeOffsetS;
    covariance.resetState(STATE_INDEX.timeOffset, PRIOR.measuredTimeOffsetS);
    startEstimatingFocalLength();
  }

  /** Makes the current pose the keyframe's. */
  function startKeyframe(focalLengthPx) {
    if (focalLengthPx) pose.lens.focalLengthPx = focalLengthPx;
    moveKeyframeToCamera(pose);
    moveUncertaintyToKeyframe(covariance, pose);
  }

  /** Stops integrating acceleration, which soon diverges, and holds `velocity` along the surface. */
  function startCoasting(velocity) {
    pose.isCoasting = true;
    pose.velocity.copy(velocity).projectOnPlane(pose.surfaceNormal);
  }

  /** Ends coasting, with position and velocity uncertain enough for the next frames to set them. */
  function resetMotion(wasHandled) {
    pose.isCoasting = false;
    resetMotionUncertainty(covariance, wasHandled);
  }

  function hasDiverged() {
    return (
      attitude.gravity.clone().applyQuaternion(pose.gyroToWorld).angleTo(WORLD_UP) > MAX_TILT_DIFFERENCE_RAD
    );
  }

  function isPositionKnown() {
    return !pose.isCoasting && computePositionDeviationPx(covariance, pose) < MAX_KNOWN_POSITION_DEVIATION_PX;
  }

  return {
    pose,
    predictPose,
    advanceTo,
    followAttitude,
    resetEstimate,
    clearGyroBias,
    applyConstraints,
    applyTouchOff,
    startKeyframe,
    startCoasting,
    resetMotion,
    hasDiverged,
    isPositionKnown,
    getTolerancePx: () => computeTolerancePx(covariance, pose),
  };
}
