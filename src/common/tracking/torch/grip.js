// How the phone stands for the gun. Device axes: x right, y toward the top edge, z out of the screen. The
// wire points along -z, as the camera does.

import { Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../../math/scalar.js';
import { MM_PER_INCH } from '../../units/conversions.js';
import { JOINTS } from '../../welding/options.js';
import { TARGET_STICKOUT_IN } from '../../welding/run/bands.js';

export const START_STICKOUT_MM = TARGET_STICKOUT_IN * MM_PER_INCH;

/** The hand holds the middle of the phone, which is about this far below a typical rear camera. */
const CAMERA_TO_HAND_MM = 50;

/** A larger stored offset would cancel a correct push angle. */
const MAX_GRIP_OFFSET_DEG = 3;

/** @returns {'bench' | 'wall'} What the camera faces. */
export function getSurface({ position }) {
  return position === 'vertical_up' ? 'wall' : 'bench';
}

/** Returns how far the top edge is raised from level when the gun is square to the joint. */
export function getGripPitchDeg(setup) {
  if (getSurface(setup) === 'wall') return 90;
  return JOINTS[setup.joint].isFillet ? 45 : 0;
}

/** Returns the work angle of a gun that is square to the joint. */
export function getSquareWorkDeg({ joint }) {
  return JOINTS[joint].isFillet ? 45 : 90;
}

/** Returns the directions of increasing `distanceMm` and `acrossMm`, in the axes of a square phone. */
export function getJointAxes(setup) {
  const handSign = setup.hand === 'left' ? -1 : 1;
  return getSurface(setup) === 'wall'
    ? { travel: new Vector3(0, 1, 0), across: new Vector3(handSign, 0, 0) }
    : { travel: new Vector3(-handSign, 0, 0), across: new Vector3(0, -1, 0) };
}

/**
 * Returns the vector from the camera to the end of the wire, in device axes. The neck is bent at its
 * middle: the front half lies along the wire, and the rear half leans back toward the bottom edge.
 */
export function computeLeverArmMm({ neckBendDeg, neckLengthIn }) {
  const halfNeckMm = (neckLengthIn * MM_PER_INCH) / 2;
  const bendRad = neckBendDeg * RADIANS_PER_DEGREE;
  return new Vector3(
    0,
    halfNeckMm * Math.sin(bendRad) - CAMERA_TO_HAND_MM,
    -(halfNeckMm * Math.cos(bendRad) + halfNeckMm + START_STICKOUT_MM),
  );
}

/** Shortens `tiltDeg` to at most MAX_GRIP_OFFSET_DEG, keeping its direction. */
export function limitGripOffset(tiltDeg) {
  const scale = Math.min(1, MAX_GRIP_OFFSET_DEG / Math.hypot(...tiltDeg));
  return tiltDeg.map((angleDeg) => angleDeg * scale);
}
