import { createChartSetup } from '../scripted-welder/scriptedWeld.js';
import { createScreenScenario, createStoredWeldScenario } from './screenScenario.js';

const VERTICAL_WEAVE = { position: 'vertical_up' };
const MULTIPASS = { thicknessIn: 0.375, passCount: 3 };

/** `setup` holds options of createChartSetup, and `switches` those of the simulated phone. */
function createScenario({ setup, settings, switches = {} }, runActions) {
  const prepareRoute = () => ({ setup: createChartSetup(setup) });
  return createScreenScenario('Weld', { settings, switches: { phone: switches }, prepareRoute, runActions });
}

/** Resumes a three-pass fillet after its root pass. */
function createMultipassScenario(runActions) {
  return createStoredWeldScenario('Weld', { ...MULTIPASS, completedPassCount: 1 }, { runActions });
}

const waitForText = (text) => (preview) => preview.findText(text);
const weldPass = (options) => (preview) => preview.phone.weldPass(options);
const prepareWeld = (preview) => preview.phone.prepareWeld();

export const WELD_SCENARIOS = {
  'weld-grip': createScenario({}, waitForText('Good')),
  'weld-grip-vertical': createScenario({ setup: VERTICAL_WEAVE }, waitForText('Good')),
  'weld-grip-plain-surface': createScenario(
    {
      setup: { joint: 'v_groove', hand: 'left' },
      settings: { units: 'mm' },
      switches: { isSurfacePlain: true },
    },
    waitForText('Gyro'),
  ),
  'weld-grip-gyro-only': createScenario(
    { setup: { joint: 'bead_on_plate' }, switches: { isCameraDenied: true } },
    waitForText('Gyro only'),
  ),
  'weld-touch-off': createScenario({}, async (preview) => {
    await preview.findText('Good');
    preview.phone.switches.setValues({ isClockHeld: true });
    await preview.pressControl('Start touch-off');
    await preview.phone.advanceClock(2.5);
  }),
  'weld-touch-off-retry': createScenario(
    { setup: VERTICAL_WEAVE, switches: { isTouchOffSuppressed: true } },
    prepareWeld,
  ),
  'weld-ready': createScenario({}, prepareWeld),
  'weld-ready-left-hand': createScenario({ setup: { joint: 'lap', hand: 'left' } }, prepareWeld),
  'weld-arc-on': createScenario({}, weldPass({ technique: { speedRatio: 1.25 }, pauseAtIn: 3.3 })),
  'weld-arc-left-hand': createScenario(
    { setup: { hand: 'left' } },
    weldPass({ technique: { travelDeg: -8 }, pauseAtIn: 2 }),
  ),
  'weld-arc-mm': createScenario(
    { setup: { joint: 'bead_on_plate' }, settings: { units: 'mm' } },
    weldPass({ technique: { workOffsetDeg: 12, aimOffsetIn: 0.06 }, pauseAtIn: 2 }),
  ),
  'weld-arc-vertical-weave': createScenario({ setup: VERTICAL_WEAVE }, weldPass({ pauseAtIn: 1.8 })),
  'weld-arc-crater': createScenario({ setup: { thicknessIn: 0.1875 } }, weldPass({ pauseAtIn: 5.68 })),
  'weld-coaching-off': createScenario({ settings: { coachingOn: false } }, weldPass({ pauseAtIn: 2 })),
  'weld-tip-out-of-view': createScenario({}, weldPass({ technique: { aimOffsetIn: 3 }, pauseAtIn: 1 })),
  'weld-low-detail': createScenario({}, async ({ phone }) => {
    await phone.weldPass({ pauseAtIn: 1.5 });
    phone.switches.setValues({ isCameraCovered: true });
    await phone.resumePass({ pauseAtIn: 2 });
  }),
  'weld-camera-error': createScenario({ settings: { units: 'mm' } }, async (preview) => {
    await preview.phone.weldPass({ pauseAtIn: 1.5 });
    preview.phone.switches.setValues({ hasCameraError: true });
    await preview.phone.advanceClock(2);
  }),
  'weld-set-down': createScenario({ setup: { joint: 'bead_on_plate' } }, async ({ phone }) => {
    await phone.weldPass({ pauseAtIn: 1.5 });
    phone.switches.setValues({ isSetDown: true });
    await phone.advanceClock(2);
  }),
  'weld-gyro-only': createScenario({ switches: { isCameraDenied: true } }, weldPass({ pauseAtIn: 2 })),
  'weld-too-short': createScenario({}, weldPass({ technique: { lengthRatio: 0.1 } })),
  'weld-interrupted': createScenario({}, async ({ phone, services, findText, waitUntil }) => {
    await phone.weldPass({ pauseAtIn: 2 });
    services.appState.switches.setValues({ isActive: false });
    await findText('Weld interrupted');
    services.appState.switches.setValues({ isActive: true });
    await waitUntil(() => services.camera.switches.getValues().isRunning);
    await phone.advanceClock(4);
  }),
  'weld-leave-confirmation': createScenario({}, async (preview) => {
    await preview.phone.weldPass({ pauseAtIn: 1.5 });
    await preview.pressControl('Close');
  }),
  'weld-pass-complete': createScenario({}, weldPass()),
  'weld-multipass-ready': createMultipassScenario(prepareWeld),
  'weld-multipass-machine': createMultipassScenario(async (preview) => {
    await prepareWeld(preview);
    await preview.pressControl(/^Machine settings/);
  }),
  'weld-multipass-complete': createMultipassScenario(weldPass()),
  'weld-multipass-save-failed': createMultipassScenario(async (preview) => {
    preview.services.fileStore.switches.setValues({ isWriteFailing: true });
    await preview.phone.weldPass();
    await preview.findText(/^Not saved/);
  }),
};
