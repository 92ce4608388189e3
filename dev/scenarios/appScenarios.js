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
  'app-test-ad': { run: (preview) => preview.services.adGate.switches.setValues({ isShowing: true }) },
};
