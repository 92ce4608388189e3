// The pose that the app sees. It follows the estimate's motion, but never jumps and holds still at rest.

import { Quaternion, Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../math/scalar.js';

/** About a welding speed, so that a correction looks like ordinary hand motion. */
const CORRECTION_RATE_MM_PER_S = 4;
/** Making up a larger error would look like drift. The user's "Set start" deals with it. */
const MAX_CORRECTION_MM = 10;
/** Time constant with which the orientation rejoins the estimate after a rest or a jump. */
const ORIENTATION_CORRECTION_TIME_S = 0.15;
/** A very slow rotation passes the rest rule, so a frozen orientation follows at this distance. */
const MAX_FROZEN_ANGLE_RAD = 1 * RADIANS_PER_DEGREE;
const IDENTITY = new Quaternion();

export function createReportedPose() {
  const position = new Vector3();
  const orientation = new Quaternion();
  const previousEstimate = new Vector3();
  const pendingCorrection = new Vector3();
  /** What the estimate has moved while the pose was held. */
  const heldMotion = new Vector3();
  const orientationOffset = new Quaternion();
  const step = new Vector3();

  const isCorrectionLarge = () => pendingCorrection.length() > MAX_CORRECTION_MM;

  function applyPendingCorrection(intervalS) {
    if (isCorrectionLarge()) return;
    step.copy(pendingCorrection).clampLength(0, CORRECTION_RATE_MM_PER_S * intervalS);
    position.add(step);
    pendingCorrection.sub(step);
  }

  function followEstimate(estimate, intervalS) {
    position.add(estimate.position).sub(previousEstimate);
    previousEstimate.copy(estimate.position);
    applyPendingCorrection(intervalS);
    heldMotion.set(0, 0, 0);
    orientationOffset.slerp(IDENTITY, Math.min(1, intervalS / ORIENTATION_CORRECTION_TIME_S));
    orientation.multiplyQuaternions(orientationOffset, estimate.orientation);
  }

  function holdPose(estimate) {
    heldMotion.add(estimate.position).sub(previousEstimate);
    previousEstimate.copy(estimate.position);
    pendingCorrection.set(0, 0, 0);
    const excessRad = orientation.angleTo(estimate.orientation) - MAX_FROZEN_ANGLE_RAD;
    if (excessRad > 0) orientation.rotateTowards(estimate.orientation, excessRad);
    orientationOffset.copy(estimate.orientation).invert().premultiply(orientation);
  }

  /**
   * Leaves the estimate's latest change in height and aim to be made up gradually. The change along
   * `travelVelocity` is dropped, because making it up would read as a change of speed.
   */
  function deferMotion(estimate, travelVelocity) {
    pendingCorrection.add(
      step.subVectors(estimate.position, previousEstimate).projectOnPlane(travelVelocity),
    );
    previousEstimate.copy(estimate.position);
  }

  /** Moves on at `travelVelocity` while the estimate's position is still settling. */
  function continueTravel(estimate, travelVelocity, intervalS) {
    deferMotion(estimate, travelVelocity);
    position.addScaledVector(travelVelocity, intervalS);
    followEstimate(estimate, intervalS);
  }

  function dropLargeCorrection() {
    if (isCorrectionLarge()) pendingCorrection.set(0, 0, 0);
  }

  /** Call when the estimate has changed without any motion of the phone. */
  function absorbJump(estimate, travelVelocity) {
    deferMotion(estimate, travelVelocity);
    orientationOffset.copy(estimate.orientation).invert().premultiply(orientation);
  }

  /** Returns the pose that would be reported for `estimate`, without reporting it. */
  function convertEstimate(estimate) {
    return {
      position: estimate.position.clone().sub(previousEstimate).add(position),
      orientation: orientationOffset.clone().multiply(estimate.orientation),
    };
  }

  return {
    position,
    orientation,
    heldMotion,
    convertEstimate,
    followEstimate,
    holdPose,
    continueTravel,
    dropLargeCorrection,
    absorbJump,
  };
}
