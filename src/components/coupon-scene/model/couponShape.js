// The drawn coupon's dimensions. Model space is the face frame in millimetres:
// x is `distanceMm`, y is `acrossMm` and z is `heightMm`.

import { clampValue } from '../../../common/math/scalar.js';
import {
  COLUMN_COUNT,
  getColumnAcrossMm,
  getSectionSurfaceMm,
  ROOT_COLUMN_INDEX,
  SECTION_COUNT,
} from '../../../common/welding/beadGeometry.js';
import { convertFaceToPlateFrame, getPlateOutlines } from '../../../common/welding/jointPlates.js';

const PLATE_MARGIN_MM = 1;

/** Returns `[acrossMm, heightMm]`. Swapping the axes on both sides of a rotation inverts it. */
export function convertPlateToFaceFrame(joint, [xMm, yMm]) {
  return convertFaceToPlateFrame(joint, yMm, xMm).reverse();
}

/** The height field covers `acrossMm` from minus to plus this value. */
export function getFaceHalfWidthMm(geometry) {
  return getColumnAcrossMm(geometry, COLUMN_COUNT - 1);
}

/**
 * Trims a plate-frame outline to just beyond the height field. Thin material has a narrower height field,
 * so its small bead is not lost on a wide plate.
 */
export function trimPlateOutline(geometry, outline) {
  const extentMm = Math.SQRT2 * getFaceHalfWidthMm(geometry) + PLATE_MARGIN_MM;
  return outline.map((point) => point.map((valueMm) => clampValue(valueMm, -extentMm, extentMm)));
}

/** Returns each plate as a convex, counter-clockwise list of `[acrossMm, heightMm]`. */
export function getDrawnPlateOutlines(geometry) {
  return getPlateOutlines(geometry).map((outline) =>
    trimPlateOutline(geometry, outline).map((point) => convertPlateToFaceFrame(geometry.joint, point)),
  );
}

/** Returns the height of the surface over the root, halfway along the coupon. */
export function getBeadFaceHeightMm(geometry) {
  return getSectionSurfaceMm(geometry, (SECTION_COUNT - 1) / 2)[ROOT_COLUMN_INDEX];
}
