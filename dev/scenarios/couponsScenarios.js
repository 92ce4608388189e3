export const COUPONS_SCENARIOS = {};
