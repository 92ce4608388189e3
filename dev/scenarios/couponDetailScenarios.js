import { DEMO_COUPONS, saveDamagedCoupon, saveDemoCoupon } from './demoCoupons.js';

const { passingTJoint, groove, verticalPlate } = DEMO_COUPONS;

/** Opens `demoCoupon`, then presses the control named `controlName`, if any. */
function createScenario(demoCoupon, controlName) {
  return {
    async run(preview) {
      const couponId = await saveDemoCoupon(preview.services.repository, demoCoupon);
      await preview.openScreen('CouponDetail', { couponId });
      if (controlName) await preview.pressControl(controlName);
    },
  };
}

export const COUPON_DETAIL_SCENARIOS = {
  'coupon-detail-whole': createScenario(passingTJoint),
  'coupon-detail-cut-open': createScenario(passingTJoint, 'Cut open'),
  'coupon-detail-turned-over': createScenario(groove, 'Turn over'),
  'coupon-detail-received': createScenario({ ...verticalPlate, isReceived: true }),
  'coupon-detail-settings': createScenario(groove, 'Weld settings'),
  'coupon-detail-delete-confirmation': createScenario(passingTJoint, 'Delete'),
  'coupon-detail-loading': {
    async run(preview) {
      preview.services.database.switches.setValues({ behavior: 'hang' });
      await preview.openScreen('CouponDetail', { couponId: 'any' });
    },
  },
  'coupon-detail-unreadable': {
    async run(preview) {
      const couponId = await saveDamagedCoupon(preview.services, DEMO_COUPONS.slowPlate);
      await preview.openScreen('CouponDetail', { couponId });
      await preview.findText("This coupon won't open");
    },
  },
};
