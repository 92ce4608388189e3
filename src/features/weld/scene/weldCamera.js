import { MathUtils } from 'three';
import { computeRamp, interpolateLinear } from '../../../common/math/scalar.js';
import { COUPON_LENGTH_MM } from '../../../common/welding/beadGeometry.js';

// What the view's width spans: before the first strike, and after it from thin sheet to thick plate.
const AIMING_SPAN_MM = 105;
const WELDING_SPAN_RANGE_MM = { min: 36, max: 62 };
const WIDEST_SPAN_THICKNESS_IN = 0.375;

/** Along the joint, once the pass is complete. */
const REVIEW_SPAN_MM = 1.2 * COUPON_LENGTH_MM;

const ZOOM_DURATION_S = 0.45;

function moveToward(value, goal, maxStep) {
  return Math.abs(goal - value) <= maxStep ? goal : value + Math.sign(goal - value) * maxStep;
}

/** Zooms in at the first strike, and out to the whole bead for review. */
export function createWeldCamera({ thicknessIn, position }) {
  const { min, max } = WELDING_SPAN_RANGE_MM;
  const weldingSpanMm = interpolateLinear(min, max, computeRamp(thicknessIn, 0, WIDEST_SPAN_THICKNESS_IN));
  let weldingFraction = 0;
  let reviewFraction = 0;

  return {
    /** Returns whether the framing changed. With reduced motion the view starts close, and never glides. */
    advanceZoom({ hasStruck, isReviewing, isMotionReduced }, elapsedS) {
      const weldingGoal = hasStruck || isMotionReduced ? 1 : 0;
      const reviewGoal = isReviewing ? 1 : 0;
      if (weldingFraction === weldingGoal && reviewFraction === reviewGoal) return false;
      const maxStep = isMotionReduced ? 1 : elapsedS / ZOOM_DURATION_S;
      weldingFraction = moveToward(weldingFraction, weldingGoal, maxStep);
      reviewFraction = moveToward(reviewFraction, reviewGoal, maxStep);
      return true;
    },

    /** Returns the scale, and the distance along the joint that lies at the view's centre. */
    getFraming({ widthPx, heightPx }, followedDistanceMm) {
      const spanMm = interpolateLinear(
        AIMING_SPAN_MM,
        weldingSpanMm,
        MathUtils.smoothstep(weldingFraction, 0, 1),
      );
      const reviewMmPerPx = REVIEW_SPAN_MM / (position === 'vertical_up' ? heightPx : widthPx);
      const fraction = MathUtils.smoothstep(reviewFraction, 0, 1);
      return {
        mmPerPx: interpolateLinear(spanMm / widthPx, reviewMmPerPx, fraction),
        centerDistanceMm: interpolateLinear(followedDistanceMm, COUPON_LENGTH_MM / 2, fraction),
      };
    },
  };
}
