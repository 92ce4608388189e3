export const COUPON_DETAIL_SCENARIOS = {};
