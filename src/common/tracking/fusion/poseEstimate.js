import { Quaternion, Vector3 } from 'three';
import { MM_PER_INCH } from '../../units/conversions.js';
import { WORLD_UP } from '../attitudeFilter.js';
import { applyWorldRotation, setFromRotationVector } from '../rotation.js';
import { ASSUMED_FOCAL_LENGTH_PX } from '../vision/lens.js';
import { STATE_INDEX } from './errorState.js';

/**
 * A better estimate of gravity turns the keyframe and the camera together. That is not hand motion, so it
 * pivots about the torch tip, a middle neck length (4 in) ahead of the camera, and leaves the tip in place.
 */
const PIVOT_MM = new Vector3(0, 0, -4 * MM_PER_INCH);

/** Keeps the geometry valid when integrated acceleration has carried the camera through the surface. */
const MIN_HEIGHT_MM = 10;

const vector = new Vector3();
const rotation = new Quaternion();

/** The pose filter's estimate. Vectors are in world axes and millimetres unless noted. */
export function createPoseEstimate(heightMm) {
  return {
    /** On the IMU's clock. */
    timeS: -Infinity,
    /** Of the camera, from where it took the keyframe. */
    displacement: new Vector3(),
    velocity: new Vector3(),
    isCoasting: true,
    /** Whether lengths have been fitted to the accelerometer, at least provisionally. */
    isScaleFitted: false,
    gyroToWorld: new Quaternion(),
    keyframePosition: new Vector3(),
    keyframeOrientation: new Quaternion(),
    keyframeHeightMm: heightMm,
    keyframeVelocity: new Vector3(),
    keyframeAngularVelocity: new Vector3(),
    keyframeImageSpeedPxPerS: 0,
    /** Points toward the phone. */
    surfaceNormal: WORLD_UP.clone(),
    /** What the attitude filter's bias leaves over: device axes, rad/s. */
    gyroBias: new Vector3(),
    /** Device axes, mm/s². */
    accelerometerBias: new Vector3(),
    lens: { focalLengthPx: ASSUMED_FOCAL_LENGTH_PX, distortion: 0, readoutXS: 0, readoutYS: 0 },
    /** Added to a frame's timestamp to give its exposure time on the IMU's clock. */
    timeOffsetS: 0,

    // Set by refreshDerivedFields.
    orientation: new Quaternion(),
    angularVelocity: new Vector3(),
    heightMm,
    imageSpeedPxPerS: 0,
  };
}

export function refreshDerivedFields(pose, imuHistory) {
  imuHistory.getOrientation(pose.timeS, pose.orientation).premultiply(pose.gyroToWorld);
  imuHistory.getAngularRate(pose.timeS, pose.angularVelocity).applyQuaternion(pose.orientation);
  pose.heightMm = pose.keyframeHeightMm + pose.displacement.dot(pose.surfaceNormal);
  const viewRateRadPerS = pose.angularVelocity.length() + pose.velocity.length() / pose.keyframeHeightMm;
  pose.imageSpeedPxPerS = viewRateRadPerS * pose.lens.focalLengthPx;
}

/** A match suffers from the motion in its frame and in the keyframe. */
export function getCombinedImageSpeedPxPerS(pose) {
  return Math.hypot(pose.imageSpeedPxPerS, pose.keyframeImageSpeedPxPerS);
}

/** Sets `target` to the normal of a level bench, or of a plumb wall that the camera faces. */
export function getAssumedNormal(surface, orientation, target) {
  if (surface !== 'wall') return target.copy(WORLD_UP);
  target.set(0, 0, 1).applyQuaternion(orientation).setZ(0);
  return target.lengthSq() > 0 ? target.normalize() : target.set(0, -1, 0);
}

export function moveKeyframeToCamera(pose) {
  pose.keyframePosition.add(pose.displacement);
  pose.keyframeOrientation.copy(pose.orientation);
  pose.keyframeHeightMm = Math.max(MIN_HEIGHT_MM, pose.heightMm);
  pose.keyframeVelocity.copy(pose.velocity);
  pose.keyframeAngularVelocity.copy(pose.angularVelocity);
  pose.keyframeImageSpeedPxPerS = pose.imageSpeedPxPerS;
  pose.displacement.set(0, 0, 0);
}

/** Invalidates the keyframe, so call it only when that is about to be replaced. */
export function setHeight(pose, heightMm) {
  pose.heightMm = heightMm;
  moveKeyframeToCamera(pose);
}

/** Multiplies every length by `factor`, and leaves the camera's world position unchanged. */
export function multiplyScale(pose, factor) {
  pose.keyframePosition.addScaledVector(pose.displacement, 1 - factor);
  pose.keyframeHeightMm *= factor;
  pose.heightMm *= factor;
  for (const length of [pose.displacement, pose.velocity, pose.keyframeVelocity]) {
    length.multiplyScalar(factor);
  }
}

export function resetCalibration(pose, focalLengthPx) {
  pose.gyroBias.set(0, 0, 0);
  pose.accelerometerBias.set(0, 0, 0);
  pose.lens.focalLengthPx = focalLengthPx || ASSUMED_FOCAL_LENGTH_PX;
  pose.lens.distortion = 0;
  pose.lens.readoutXS = 0;
  pose.lens.readoutYS = 0;
}

/** Adds the error state `correction` to `pose`. */
export function applyCorrection(pose, correction) {
  const readVector = (firstIndex) => vector.fromArray(correction, firstIndex);
  pose.displacement.add(readVector(STATE_INDEX.displacement));
  pose.velocity.add(readVector(STATE_INDEX.velocity));
  applyWorldRotation(pose.gyroToWorld, readVector(STATE_INDEX.rotation));
  applyWorldRotation(pose.keyframeOrientation, readVector(STATE_INDEX.keyframeRotation));
  const pivot = PIVOT_MM.clone().applyQuaternion(pose.orientation);
  pose.keyframePosition.sub(readVector(STATE_INDEX.keyframeRotation).cross(pivot));
  pose.surfaceNormal.applyQuaternion(
    setFromRotationVector(rotation, readVector(STATE_INDEX.surfaceRotation)),
  );
  pose.gyroBias.add(readVector(STATE_INDEX.gyroBias));
  pose.accelerometerBias.add(readVector(STATE_INDEX.accelerometerBias));
  pose.lens.focalLengthPx *= 1 + correction[STATE_INDEX.focalLength];
  pose.lens.distortion += correction[STATE_INDEX.distortion];
  pose.lens.readoutXS += correction[STATE_INDEX.readoutX];
  pose.lens.readoutYS += correction[STATE_INDEX.readoutY];
  pose.timeOffsetS += correction[STATE_INDEX.timeOffset];
}
