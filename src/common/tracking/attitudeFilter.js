// Gyro integration with the inclination correction of VQF (Laidig and Seel). See docs/tracking.md.

import { Quaternion, Vector3 } from 'three';
import { applyDeviceRotation } from './rotation.js';

/** A longer interval between IMU samples is a gap: the motion in it is unknown and is not integrated. */
export const MAX_SAMPLE_INTERVAL_S = 0.25;
export const WORLD_UP = Object.freeze(new Vector3(0, 0, 1));

/** Long enough for hand acceleration to average out, and short enough to follow the gyro's drift. */
const GRAVITY_TIME_CONSTANT_S = 3;
const CUTOFF_RAD_PER_S = Math.SQRT2 / GRAVITY_TIME_CONSTANT_S;

const measuredUp = new Vector3();
const fullCorrection = new Quaternion();
const partialCorrection = new Quaternion();

/** Tilts `gyroToWorld` by `fraction` of the rotation that makes `gravity` (gyro frame) point up. */
export function correctInclination(gyroToWorld, gravity, fraction) {
  if (gravity.lengthSq() === 0) return;
  measuredUp.copy(gravity).applyQuaternion(gyroToWorld).normalize();
  fullCorrection.setFromUnitVectors(measuredUp, WORLD_UP);
  gyroToWorld.premultiply(partialCorrection.identity().slerp(fullCorrection, fraction)).normalize();
}

/** Second-order Butterworth low-pass filter. It starts as a running mean, which settles sooner. */
function createGravityFilter() {
  const gravity = new Vector3();
  const slope = new Vector3();
  const difference = new Vector3();
  let sampleCount = 0;
  let elapsedS = 0;

  function addForce(specificForce, intervalS) {
    sampleCount++;
    elapsedS += intervalS;
    if (elapsedS < GRAVITY_TIME_CONSTANT_S) {
      gravity.lerp(specificForce, 1 / sampleCount);
      return;
    }
    difference.subVectors(specificForce, gravity);
    slope.multiplyScalar(1 - Math.SQRT2 * CUTOFF_RAD_PER_S * intervalS);
    slope.addScaledVector(difference, CUTOFF_RAD_PER_S ** 2 * intervalS);
    gravity.addScaledVector(slope, intervalS);
  }

  function restartMean() {
    sampleCount = 0;
    elapsedS = 0;
    slope.set(0, 0, 0);
  }

  return { gravity, addForce, restartMean };
}

/**
 * The gyro frame is the device's frame at the first sample, carried along by the integrated gyro. Hand
 * acceleration averages to zero in it, so low-passed specific force there is gravity.
 *
 * Every returned vector and quaternion is mutated in place. `orientation` rotates device to world.
 */
export function createAttitudeFilter({ gyroBias }) {
  const gravityFilter = createGravityFilter();
  let previousTimeS = -Infinity;

  const filter = {
    orientation: new Quaternion(),
    deviceToGyro: new Quaternion(),
    gyroToWorld: new Quaternion(),
    /** Device axes, rad/s. */
    gyroBias: new Vector3().fromArray(gyroBias ?? [0, 0, 0]),
    angularRate: new Vector3(),
    /** Gyro frame, m/s². */
    specificForce: new Vector3(),
    gravity: gravityFilter.gravity,
    addSample,
  };

  /** Ignores a sample whose `timeS` does not increase. */
  function addSample({ timeS, gyro, acceleration }) {
    if (!(timeS > previousTimeS)) return;
    const isAfterGap = timeS - previousTimeS > MAX_SAMPLE_INTERVAL_S;
    const intervalS = isAfterGap ? 0 : timeS - previousTimeS;
    previousTimeS = timeS;
    if (isAfterGap) gravityFilter.restartMean();

    filter.angularRate.fromArray(gyro).sub(filter.gyroBias);
    applyDeviceRotation(filter.deviceToGyro, filter.angularRate, intervalS);
    filter.specificForce.fromArray(acceleration).applyQuaternion(filter.deviceToGyro);
    gravityFilter.addForce(filter.specificForce, intervalS);
    correctInclination(filter.gyroToWorld, filter.gravity, 1);
    filter.orientation.multiplyQuaternions(filter.gyroToWorld, filter.deviceToGyro);
  }

  return filter;
}
