// The coupon's plates, in the plate frame: `xMm` runs along the bottom plate and `yMm` is square to it,
// from the joint root. The plate frame equals the face frame, except that fillets turn it by 45°.

import { MM_PER_INCH } from '../units/conversions.js';
import { GROOVE_BEVEL_TANGENT } from './jointProfile.js';
import { JOINTS } from './options.js';

/** How far each plate extends from the joint root. */
export const PLATE_EXTENT_MM = 1.5 * MM_PER_INCH;
const FILLET_REAR_EXTENT_MM = MM_PER_INCH;
const BACKING_HALF_WIDTH_MM = MM_PER_INCH / 2;
const BACKING_THICKNESS_MM = MM_PER_INCH / 4;

/** Returns `[xMm, yMm]`. */
export function convertFaceToPlateFrame(joint, acrossMm, heightMm) {
  if (!JOINTS[joint].isFillet) return [acrossMm, heightMm];
  return [Math.SQRT1_2 * (heightMm + acrossMm), Math.SQRT1_2 * (heightMm - acrossMm)];
}

function createRectangle(minXMm, minYMm, maxXMm, maxYMm) {
  return [
    [minXMm, minYMm],
    [maxXMm, minYMm],
    [maxXMm, maxYMm],
    [minXMm, maxYMm],
  ];
}

function getGroovePlateOutlines(thicknessMm, rootOpeningMm) {
  const bevelledPlate = [
    [rootOpeningMm / 2, 0],
    [PLATE_EXTENT_MM, 0],
    [PLATE_EXTENT_MM, thicknessMm],
    [rootOpeningMm / 2 + thicknessMm * GROOVE_BEVEL_TANGENT, thicknessMm],
  ];
  const mirroredPlate = bevelledPlate.map(([xMm, yMm]) => [-xMm, yMm]).reverse();
  const backingBar = createRectangle(-BACKING_HALF_WIDTH_MM, -BACKING_THICKNESS_MM, BACKING_HALF_WIDTH_MM, 0);
  return [bevelledPlate, mirroredPlate, backingBar];
}

/**
 * Returns each plate's cross section as a counter-clockwise list of `[xMm, yMm]` corners.
 *
 * @param {import('./jointProfile.js').JointShape} shape
 */
export function getPlateOutlines({ joint, thicknessIn, rootOpeningMm }) {
  const thicknessMm = thicknessIn * MM_PER_INCH;
  const filletBottomPlate = createRectangle(-FILLET_REAR_EXTENT_MM, -thicknessMm, PLATE_EXTENT_MM, 0);
  switch (joint) {
    case 'bead_on_plate':
      return [createRectangle(-PLATE_EXTENT_MM, -thicknessMm, PLATE_EXTENT_MM, 0)];
    case 't_joint':
      return [filletBottomPlate, createRectangle(-thicknessMm, 0, 0, PLATE_EXTENT_MM)];
    case 'lap':
      return [filletBottomPlate, createRectangle(-PLATE_EXTENT_MM, 0, 0, thicknessMm)];
    case 'v_groove':
      return getGroovePlateOutlines(thicknessMm, rootOpeningMm);
    default:
      throw new Error(`Unknown joint "${joint}"`);
  }
}

/**
 * Returns the face-frame height at which a line going down from the surface at `acrossMm` leaves the metal.
 *
 * @param {import('./jointProfile.js').JointShape} shape
 */
export function getUndersideHeightMm({ joint, thicknessIn }, acrossMm) {
  const thicknessMm = thicknessIn * MM_PER_INCH;
  switch (joint) {
    case 'bead_on_plate':
      return -thicknessMm;
    case 't_joint':
      return Math.abs(acrossMm) - Math.SQRT2 * thicknessMm;
    case 'lap':
      return acrossMm - Math.SQRT2 * thicknessMm;
    case 'v_groove':
      return Math.abs(acrossMm) < BACKING_HALF_WIDTH_MM ? -BACKING_THICKNESS_MM : 0;
    default:
      throw new Error(`Unknown joint "${joint}"`);
  }
}
