const CAMERA_REQUEST_CONTROLS = ['I understand', 'Continue'];

/** Sets the simulated phone's `switches`, presses each of `controls`, then awaits `runActions`. */
function createFirstLaunchScenario({ switches = {}, controls = CAMERA_REQUEST_CONTROLS, runActions }) {
  async function run(preview) {
    preview.phone.switches.setValues(switches);
    for (const control of controls) await preview.pressControl(control);
    await runActions?.(preview);
  }
  return { isFirstLaunch: true, run };
}

async function startMeasuring(preview) {
  await preview.findText('Set it down');
  while (!preview.hasText('Measuring')) await preview.phone.advanceClock(0.2);
  await preview.phone.advanceClock(0.8);
}

export const FIRST_LAUNCH_SCENARIOS = {
  'first-launch-notice': createFirstLaunchScenario({ controls: [] }),
  'first-launch-camera': createFirstLaunchScenario({ controls: ['I understand'] }),
  'first-launch-camera-denied': createFirstLaunchScenario({
    switches: { isCameraDenied: true },
    runActions: (preview) => preview.findText('Use gyro only'),
  }),
  'first-launch-lay-flat': createFirstLaunchScenario({
    switches: { isClockHeld: true },
    runActions: startMeasuring,
  }),
  'first-launch-moved-too-soon': createFirstLaunchScenario({
    switches: { isClockHeld: true },
    async runActions(preview) {
      await startMeasuring(preview);
      preview.phone.switches.setValues({ isShaking: true });
      await preview.phone.advanceClock(0.6);
      await preview.findText('The phone moved');
    },
  }),
  'first-launch-torch-position': createFirstLaunchScenario({
    runActions: (preview) => preview.findText('That is square'),
  }),
  'first-launch-no-gyroscope': createFirstLaunchScenario({
    switches: { hasGyroscope: false },
    runActions: (preview) => preview.findText('This phone has no gyroscope'),
  }),
};
