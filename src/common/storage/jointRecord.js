import { computeSum } from '../math/statistics.js';

export function getJointRecordKey({ joint, position }) {
  return `${joint}+${position}`;
}

/** Best first: measured speed before estimated speed, then by grade, time in band and age. */
function compareCoupons(first, second) {
  return (
    first.isSpeedEstimated - second.isSpeedEstimated ||
    first.grade.charCodeAt(0) - second.grade.charCodeAt(0) ||
    second.timeInBand - first.timeInBand ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** Returns the JointRecord of the coupons of one joint and position, or null if none of them counts. */
export function computeJointRecord(coupons) {
  const attempts = coupons.filter((coupon) => !coupon.isDraft && !coupon.received);
  if (attempts.length === 0) return null;
  const bestCoupon = attempts.reduce((best, coupon) => (compareCoupons(coupon, best) < 0 ? coupon : best));
  return {
    key: getJointRecordKey(bestCoupon),
    attempts: attempts.length,
    passes: attempts.filter((coupon) => coupon.passed).length,
    bestGrade: bestCoupon.grade,
    bestCouponId: bestCoupon.id,
    isBestEstimated: bestCoupon.isSpeedEstimated,
    arcTimeS: computeSum(attempts.map((coupon) => coupon.arcTimeS)),
  };
}
