// The pose filter's prediction step: carries the estimate and its covariance forward with the IMU.

import { Vector3 } from 'three';
import { MM_PER_M } from '../../units/conversions.js';
import { correctInclination } from '../attitudeFilter.js';
import { applyWorldRotation } from '../rotation.js';
import { refreshDerivedFields } from './poseEstimate.js';
import {
  GRAVITY_MM_PER_S2,
  propagateMotionUncertainty,
  propagateRotationUncertainty,
} from './uncertainty.js';

/** While coasting, tilt returns to the attitude filter's gravity with this time constant. */
const INCLINATION_TIME_CONSTANT_S = 3;

export function createPropagator({ pose, covariance, attitude, imuHistory }) {
  const startValue = new Vector3();
  const endValue = new Vector3();
  const staticForce = new Vector3();
  const worldBias = new Vector3();

  /** Gravity and accelerometer bias: the part of the specific force that is not motion. */
  function getStaticForce() {
    staticForce.copy(pose.accelerometerBias).applyQuaternion(pose.orientation);
    staticForce.z += GRAVITY_MM_PER_S2;
    return staticForce;
  }

  function predictDisplacement(timeS, target) {
    const intervalS = timeS - pose.timeS;
    target.copy(pose.displacement).addScaledVector(pose.velocity, intervalS);
    if (pose.isCoasting) return target;
    const integratedForce = imuHistory
      .getPosition(timeS, endValue)
      .sub(imuHistory.getPosition(pose.timeS, startValue))
      .addScaledVector(imuHistory.getVelocity(pose.timeS, startValue), -intervalS)
      .applyQuaternion(pose.gyroToWorld);
    return target.add(integratedForce).addScaledVector(getStaticForce(), (-intervalS * intervalS) / 2);
  }

  function integrateVelocity(timeS, step) {
    const rateChangeRadPerS = imuHistory
      .getAngularRate(timeS, endValue)
      .distanceTo(imuHistory.getAngularRate(pose.timeS, startValue));
    const velocityChange = imuHistory
      .getVelocity(timeS, endValue)
      .sub(imuHistory.getVelocity(pose.timeS, startValue))
      .applyQuaternion(pose.gyroToWorld)
      .addScaledVector(getStaticForce(), -step.intervalS);
    pose.velocity.add(velocityChange);
    const accelerationMmPerS2 = velocityChange.length() / step.intervalS;
    propagateMotionUncertainty(covariance, pose, { ...step, accelerationMmPerS2, rateChangeRadPerS });
  }

  function approachGravity(intervalS) {
    const gravity = pose.accelerometerBias
      .clone()
      .applyQuaternion(attitude.deviceToGyro)
      .divideScalar(-MM_PER_M)
      .add(attitude.gravity);
    correctInclination(pose.gyroToWorld, gravity, Math.min(1, intervalS / INCLINATION_TIME_CONSTANT_S));
  }

  /** Sets `target.position` and `target.orientation` to the pose at `timeS`, and leaves the estimate as it is. */
  function predictPose(timeS, target) {
    predictDisplacement(timeS, target.position).add(pose.keyframePosition);
    imuHistory.getOrientation(timeS, target.orientation).premultiply(pose.gyroToWorld);
  }

  function advanceTo(timeS) {
    const intervalS = timeS - pose.timeS;
    if (intervalS <= 0) return;
    const step = {
      intervalS,
      hasSamples: imuHistory.hasSampleNear(pose.timeS) && imuHistory.hasSampleNear(timeS),
    };
    predictDisplacement(timeS, pose.displacement);
    if (pose.isCoasting) approachGravity(intervalS);
    else integrateVelocity(timeS, step);
    // The gyro is not integrated across a gap, so its bias adds no rotation there.
    if (step.hasSamples) {
      worldBias.copy(pose.gyroBias).applyQuaternion(pose.orientation);
      applyWorldRotation(pose.gyroToWorld, worldBias, -intervalS);
    }
    propagateRotationUncertainty(covariance, pose, step);
    pose.timeS = timeS;
    refreshDerivedFields(pose, imuHistory);
  }

  return { predictPose, advanceTo };
}
