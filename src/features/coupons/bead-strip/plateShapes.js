import { MM_PER_INCH } from '../../../common/units/conversions.js';
import { COUPON_LENGTH_MM } from '../../../common/welding/beadGeometry.js';
import { GROOVE_BEVEL_TANGENT } from '../../../common/welding/jointProfile.js';
import { createFilledShape, END_MARGIN_MM, formatBand, HALF_HEIGHT_MM } from './stripLayout.js';

const MILL_SCALE_COLOR = '#414852';
const SHADED_MILL_SCALE_COLOR = '#30363E';
const CUT_FACE_COLOR = '#818A94';
const SHADED_CUT_FACE_COLOR = '#59616A';
const ROOT_COLOR = '#15181C';
const ROOT_LINE_HALF_WIDTH_MM = 0.2;

const STRIP_ENDS = [{ distanceMm: -END_MARGIN_MM }, { distanceMm: COUPON_LENGTH_MM + END_MARGIN_MM }];

function createFace(minAcrossMm, maxAcrossMm, color) {
  return createFilledShape([formatBand(STRIP_ENDS, () => [minAcrossMm, maxAcrossMm])], color);
}

/** Returns the unwelded joint's faces, back to front. */
export function createPlateShapes({ joint, thicknessIn, rootOpeningMm }) {
  const thicknessMm = thicknessIn * MM_PER_INCH;
  const grooveEdgeMm = rootOpeningMm / 2 + thicknessMm * GROOVE_BEVEL_TANGENT;
  const rootLine = createFace(-ROOT_LINE_HALF_WIDTH_MM, ROOT_LINE_HALF_WIDTH_MM, ROOT_COLOR);
  const facesByJoint = {
    bead_on_plate: [],
    t_joint: [createFace(-HALF_HEIGHT_MM, 0, SHADED_MILL_SCALE_COLOR), rootLine],
    lap: [createFace(-thicknessMm * Math.SQRT1_2, 0, SHADED_CUT_FACE_COLOR), rootLine],
    v_groove: [
      createFace(-grooveEdgeMm, 0, SHADED_CUT_FACE_COLOR),
      createFace(0, grooveEdgeMm, CUT_FACE_COLOR),
      createFace(-rootOpeningMm / 2, rootOpeningMm / 2, ROOT_COLOR),
    ],
  };
  return [createFace(-HALF_HEIGHT_MM, HALF_HEIGHT_MM, MILL_SCALE_COLOR), ...facesByJoint[joint]];
}
