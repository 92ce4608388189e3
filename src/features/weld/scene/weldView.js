// Where the welder's eye and the gun are, in model space (coupon-scene/model/couponShape.js).

import { Matrix4, Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../../../common/math/scalar.js';
import { getJointAxes, getSquareWorkDeg } from '../../../common/tracking/torch/grip.js';

/** As in the booth, the eye is ahead of the gun and to one side, and looks in under the nozzle. */
const EYE_AHEAD_DEG = 20;
const EYE_ASIDE_DEG = 17;

/** The gun is drawn leaning this much further from the eye than it is, to keep the puddle's tail in view. */
const GUN_LEAN_DEG = 30;

/** Returns the sign of `acrossMm` toward which the gun appears: up the screen, or toward the hand. */
function getGunSide({ position }) {
  return position === 'vertical_up' ? 1 : -1;
}

function setDirection(target, aheadDeg, asideDeg) {
  const aheadRad = aheadDeg * RADIANS_PER_DEGREE;
  const asideRad = asideDeg * RADIANS_PER_DEGREE;
  return target.set(
    Math.sin(aheadRad),
    Math.cos(aheadRad) * Math.sin(asideRad),
    Math.cos(aheadRad) * Math.cos(asideRad),
  );
}

/** Returns the rotation, mirrored for one hand, from model space to view space. */
export function createViewMatrix(setup) {
  const toEye = setDirection(new Vector3(), EYE_AHEAD_DEG, -getGunSide(setup) * EYE_ASIDE_DEG);
  const alongJoint = new Vector3(1, 0, 0).projectOnPlane(toEye).normalize();
  const eyeBasis = new Matrix4().makeBasis(alongJoint, toEye.clone().cross(alongJoint), toEye);
  const { travel, across } = getJointAxes(setup);
  return new Matrix4().makeBasis(travel, across, new Vector3(0, 0, 1)).multiply(eyeBasis.transpose());
}

/** Sets `target` to the unit vector from the wire's end toward the gun. Pushing leans the gun back. */
export function computeGunDirection(setup, { travelDeg, workDeg }, target) {
  return setDirection(
    target,
    -travelDeg,
    getSquareWorkDeg(setup) - workDeg + getGunSide(setup) * GUN_LEAN_DEG,
  );
}
