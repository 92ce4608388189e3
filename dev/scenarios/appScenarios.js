import { createScriptedWeld } from '../scripted-welder/scriptedWeld.js';

export const APP_SCENARIOS = {
  'app-error-boundary': {
    // React logs the error that the boundary catches.
    expectedConsolePattern: "reading 'couponId'",
    async run(preview) {
      // Share throws while rendering when it has no route parameters.
      preview.navigation.navigate('Share');
      await preview.findText('Something went wrong');
    },
  },
  'app-hero-coupon': {
    async run(preview) {
      await preview.services.repository.saveWeld(createScriptedWeld({ joint: 't_joint', thicknessIn: 0.25 }));
      await preview.waitUntil(() => document.querySelector('canvas'));
    },
  },
  'app-test-ad': { run: (preview) => preview.services.adGate.switches.setValues({ isShowing: true }) },
};
