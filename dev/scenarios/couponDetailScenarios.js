import { DEMO_COUPONS, saveDamagedCoupon, saveDemoCoupon } from './demoCoupons.js';
import { createScreenScenario } from './screenScenario.js';

const { passingTJoint, groove, verticalPlate, slowPlate } = DEMO_COUPONS;

function createScenario(demoCoupon, control) {
  return createScreenScenario('CouponDetail', {
    prepareRoute: async ({ services }) => ({
      couponId: await saveDemoCoupon(services.repository, demoCoupon),
    }),
    control,
  });
}

export const COUPON_DETAIL_SCENARIOS = {
  'coupon-detail-whole': createScenario(passingTJoint),
  'coupon-detail-cut-open': createScenario(passingTJoint, 'Cut open'),
  'coupon-detail-turned-over': createScenario(groove, 'Turn over'),
  'coupon-detail-received': createScenario({ ...verticalPlate, isReceived: true }),
  'coupon-detail-settings': createScenario(groove, 'Weld settings'),
  'coupon-detail-delete-confirmation': createScenario(passingTJoint, 'Delete'),
  'coupon-detail-loading': createScreenScenario('CouponDetail', {
    switches: { database: { behavior: 'hang' } },
    prepareRoute: () => ({ couponId: 'any' }),
  }),
  'coupon-detail-unreadable': createScreenScenario('CouponDetail', {
    prepareRoute: async ({ services }) => ({ couponId: await saveDamagedCoupon(services, slowPlate) }),
    expectedText: "This coupon won't open",
  }),
};
