// Where the virtual joint lies in the room, and the gun's angles and displacement relative to it.

import { Euler, Quaternion, Vector3 } from 'three';
import { clampValue, RADIANS_PER_DEGREE } from '../../math/scalar.js';
import { computeLeverArmMm, getGripPitchDeg, getJointAxes, getSquareWorkDeg, getSurface } from './grip.js';

const X_AXIS = new Vector3(1, 0, 0);
const Y_AXIS = new Vector3(0, 1, 0);
const Z_AXIS = new Vector3(0, 0, 1);

/** Sine of the pitch (72°) above which the top edge no longer gives a usable heading. */
const MAX_TOP_EDGE_RISE = 0.95;
/** Cosine of 60°. Bounds the wire's reach when it lies almost parallel to the work. */
const MIN_WIRE_DESCENT = 0.5;

/** Returns the rotation about the vertical, in radians, that takes world +y to `direction`. */
function computeAzimuth(direction) {
  return Math.atan2(-direction.x, direction.y);
}

/** Returns the direction that the welder faces, from the phone axis that a push angle does not move. */
function computeHeading(orientation, surface) {
  const topEdge = Y_AXIS.clone().applyQuaternion(orientation);
  if (surface === 'bench' && Math.abs(topEdge.z) < MAX_TOP_EDGE_RISE) return computeAzimuth(topEdge);
  return computeAzimuth(X_AXIS.clone().applyQuaternion(orientation)) + Math.PI / 2;
}

/** Every method takes the tracker's `state`. Call `alignHeading` and `setOrigin` before measuring. */
export function createJointFrame({ setup, targets, gripOffsetDeg }) {
  const surface = getSurface(setup);
  const axes = getJointAxes(setup);
  const squareWorkDeg = getSquareWorkDeg(setup);
  const leverArmMm = computeLeverArmMm(setup.torch);
  const gripPitch = new Quaternion().setFromAxisAngle(X_AXIS, getGripPitchDeg(setup) * RADIANS_PER_DEGREE);
  const [offsetXRad, offsetYRad] = gripOffsetDeg.map((angleDeg) => angleDeg * RADIANS_PER_DEGREE);
  const gripCorrection = new Quaternion().setFromEuler(new Euler(offsetXRad, offsetYRad, 0)).invert();

  const squareOrientation = new Quaternion();
  const originMm = new Vector3();

  function getGunOrientation({ orientation }) {
    return orientation.clone().multiply(gripCorrection);
  }

  function getWireEnd(state) {
    return leverArmMm.clone().applyQuaternion(getGunOrientation(state)).add(state.position);
  }

  /** The joint lies on the measured surface, so a bench that is not level does not change the stickout. */
  function getWorldToJoint({ surfaceNormal }) {
    const nominalNormal = surface === 'bench' ? Z_AXIS : surfaceNormal.clone().setZ(0).normalize();
    return new Quaternion()
      .setFromUnitVectors(nominalNormal, surfaceNormal)
      .multiply(squareOrientation)
      .invert();
  }

  /** Returns the unit vector from the work toward the gun, in the axes of a square phone. */
  function getGunAxis(state) {
    return Z_AXIS.clone().applyQuaternion(getGunOrientation(state)).applyQuaternion(getWorldToJoint(state));
  }

  /**
   * Turns the joint about the vertical until it is square to the phone. On a wall that rotation is the
   * work angle, which gravity cannot measure, so the current heading becomes the pass's target angle.
   */
  function alignHeading(state) {
    const targetTurnRad = axes.across.x * (targets.workDeg - squareWorkDeg) * RADIANS_PER_DEGREE;
    const headingRad = computeHeading(getGunOrientation(state), surface) + targetTurnRad;
    squareOrientation.setFromAxisAngle(Z_AXIS, headingRad).multiply(gripPitch);
  }

  function setOrigin(state) {
    originMm.copy(getWireEnd(state));
  }

  function measureAngles(state) {
    const gunAxis = getGunAxis(state);
    return {
      travelDeg: Math.asin(clampValue(-gunAxis.dot(axes.travel), -1, 1)) / RADIANS_PER_DEGREE,
      workDeg: squareWorkDeg + Math.atan2(-gunAxis.dot(axes.across), gunAxis.z) / RADIANS_PER_DEGREE,
    };
  }

  /** Returns how far the wire's contact point has moved from the origin, and how much longer the wire is. */
  function measureDisplacement(state) {
    const gunAxis = getGunAxis(state);
    const offsetMm = getWireEnd(state).sub(originMm).applyQuaternion(getWorldToJoint(state));
    const extensionMm = offsetMm.z / Math.max(gunAxis.z, MIN_WIRE_DESCENT);
    offsetMm.addScaledVector(gunAxis, -extensionMm);
    return { distanceMm: offsetMm.dot(axes.travel), acrossMm: offsetMm.dot(axes.across), extensionMm };
  }

  return { alignHeading, setOrigin, measureAngles, measureDisplacement };
}
