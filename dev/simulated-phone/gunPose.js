import { Euler, Quaternion, Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../../src/common/math/scalar.js';
import {
  computeLeverArmMm,
  getGripPitchDeg,
  getJointAxes,
  getSquareWorkDeg,
  getSurface,
  START_STICKOUT_MM,
} from '../../src/common/tracking/torch/grip.js';

/**
 * @typedef {{ distanceMm: number, aimOffsetMm: number, stickoutMm: number, travelDeg: number,
 *   workDeg: number }} Gun What the hand does, in joint coordinates.
 */

/** Where the camera is when the gun is square to the joint at distance 0: 7.5 in from the surface. */
const CAMERA_ORIGINS_MM = { bench: new Vector3(0, 0, 190), wall: new Vector3(0, -190, 0) };
const Z_AXIS = new Vector3(0, 0, 1);

/** Returns the rotation that leans the gun's body away from `direction`. */
function createLean(direction, angleDeg) {
  return new Quaternion().setFromAxisAngle(direction.clone().cross(Z_AXIS), angleDeg * RADIANS_PER_DEGREE);
}

/** Returns the phone's Pose for `gun`: the inverse of the torch sampler at sensitivity 1. */
export function computeGunPose({ setup, targets }, gun) {
  const surface = getSurface(setup);
  const { travel, across } = getJointAxes(setup);
  // On a wall, the app takes the heading at the start as the target work angle.
  const neutralWorkDeg = surface === 'wall' ? targets.workDeg : getSquareWorkDeg(setup);
  const lean = createLean(across, gun.workDeg - neutralWorkDeg).multiply(createLean(travel, gun.travelDeg));
  const leverArmMm = computeLeverArmMm(setup.torch);
  const gripPitch = new Quaternion().setFromEuler(
    new Euler(getGripPitchDeg(setup) * RADIANS_PER_DEGREE, 0, 0),
  );

  const position = new Vector3(0, 0, gun.stickoutMm - START_STICKOUT_MM)
    .sub(leverArmMm)
    .applyQuaternion(lean)
    .add(leverArmMm)
    .addScaledVector(travel, gun.distanceMm)
    .addScaledVector(across, gun.aimOffsetMm)
    .applyQuaternion(gripPitch)
    .add(CAMERA_ORIGINS_MM[surface]);
  return { position, orientation: gripPitch.multiply(lean) };
}
