import { clampValue } from '../../../common/math/scalar.js';
import { COUPON_LENGTH_MM } from '../../../common/welding/beadGeometry.js';
import { createCouponModel } from '../model/couponModel.js';
import { getBeadFaceHeightMm } from '../model/couponShape.js';
import { STUDIO_LIGHTING } from '../shaders/studioLighting.js';
import { createStage } from './stage.js';

/** The share of the view's width that the coupon's length takes. */
export const COUPON_WIDTH_FRACTION = 0.92;

const CAMERA_DISTANCE_MM = 420;

/** Material thinner than this is magnified across the joint, or its bead would be a hairline. */
const TRUE_SCALE_THICKNESS_IN = 0.25;
const MAX_ACROSS_MAGNIFICATION = 2;

/** The view square to the bead, with its start at the left. */
export function createBeadStage(geometry) {
  const stage = createStage({
    cameraDistanceMm: CAMERA_DISTANCE_MM,
    depthMm: 80,
    onDraw({ width, height }) {
      stage.setFraming(COUPON_LENGTH_MM / (COUPON_WIDTH_FRACTION * width), width / 2, height / 2);
    },
  });
  const { object } = createCouponModel(geometry, STUDIO_LIGHTING);
  const magnification = Math.sqrt(TRUE_SCALE_THICKNESS_IN / geometry.thicknessIn);
  object.scale.y = -clampValue(magnification, 1, MAX_ACROSS_MAGNIFICATION);
  object.position.set(-COUPON_LENGTH_MM / 2, 0, -getBeadFaceHeightMm(geometry));
  stage.scene.add(object);
  return stage;
}
