// The cross section of the unwelded joint, in the face frame (docs/architecture.md): `acrossMm` runs
// across the joint and `heightMm` along its bisector, out of the metal. The origin is the joint root.

import { RADIANS_PER_DEGREE } from '../math/scalar.js';
import { MM_PER_INCH } from '../units/conversions.js';

/** @typedef {{ joint: string, thicknessIn: number, rootOpeningMm: number }} JointShape */

/** Half of the groove's 45° included angle. */
export const GROOVE_BEVEL_TANGENT = Math.tan(22.5 * RADIANS_PER_DEGREE);

/** Between 16 ga and 1/8 in. */
const MAX_SHEET_THICKNESS_IN = 0.1;

export function isSheet({ thicknessIn }) {
  return thicknessIn < MAX_SHEET_THICKNESS_IN;
}

/** Width of the groove at the plate surface. */
export function getGrooveOpeningMm({ thicknessIn, rootOpeningMm }) {
  return rootOpeningMm + 2 * GROOVE_BEVEL_TANGENT * thicknessIn * MM_PER_INCH;
}

/**
 * Returns the height of the unwelded surface at `acrossMm`.
 * On fillets, positive `acrossMm` is the bottom plate. On the groove, height 0 is the backing bar's top.
 *
 * @param {JointShape} shape
 */
export function getBaseHeightMm({ joint, thicknessIn, rootOpeningMm }, acrossMm) {
  const thicknessMm = thicknessIn * MM_PER_INCH;
  switch (joint) {
    case 'bead_on_plate':
      return 0;
    case 't_joint':
      return Math.abs(acrossMm);
    case 'lap':
      return Math.min(Math.abs(acrossMm), acrossMm + Math.SQRT2 * thicknessMm);
    case 'v_groove':
      return Math.min(
        thicknessMm,
        Math.max(0, Math.abs(acrossMm) - rootOpeningMm / 2) / GROOVE_BEVEL_TANGENT,
      );
    default:
      throw new Error(`Unknown joint "${joint}"`);
  }
}
