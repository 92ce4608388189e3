import { DEMO_COUPONS, saveDemoCoupon, saveDemoCoupons } from './demoCoupons.js';

export const HOME_SCENARIOS = {
  'home-empty': { run: (preview) => preview.findText(/No welds yet/) },
  'home-last-coupon': {
    async run(preview) {
      await saveDemoCoupons(preview.services.repository);
      await preview.findLabel(/Last coupon: T-joint, flat/);
    },
  },
  'home-unfinished-weld': {
    async run(preview) {
      const draft = { joint: 'v_groove', thicknessIn: 0.375, completedPassCount: 2 };
      await saveDemoCoupons(preview.services.repository, [DEMO_COUPONS.passingTJoint, draft]);
      await preview.findText('Unfinished weld');
    },
  },
  'home-two-unfinished-welds': {
    async run(preview) {
      await saveDemoCoupons(preview.services.repository, [
        { joint: 'v_groove', position: 'vertical_up', thicknessIn: 0.375, completedPassCount: 1 },
        { joint: 'v_groove', position: 'vertical_up', thicknessIn: 0.25, completedPassCount: 1 },
      ]);
      await preview.findLabel(/^Resume Backed V-groove/);
    },
  },
  'home-save-failed': {
    async run(preview) {
      const { repository, fileStore } = preview.services;
      await saveDemoCoupon(repository, DEMO_COUPONS.verticalPlate);
      fileStore.switches.setValues({ isWriteFailing: true });
      await Promise.allSettled([saveDemoCoupon(repository, DEMO_COUPONS.passingTJoint)]);
      await preview.findText('1 weld not saved');
    },
  },
  'home-database-failed': {
    async run(preview) {
      preview.services.database.switches.setValues({ behavior: 'fail' });
      await preview.openScreen('Records');
      await preview.pressControl('Back');
      await preview.waitUntil(() => !document.body.textContent.includes('No welds yet'));
    },
  },
};
