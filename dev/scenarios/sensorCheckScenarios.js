import { createScreenScenario } from './screenScenario.js';

async function waitForReadings(preview) {
  await preview.findLabel(/^Sample rate: \d/);
  await preview.phone.advanceClock(2);
}

async function completeTouchOff(preview) {
  await waitForReadings(preview);
  preview.phone.switches.setValues({ isDipping: true });
  await preview.phone.advanceClock(6);
  preview.phone.switches.setValues({ isDipping: false });
  await preview.phone.advanceClock(2);
  await preview.findText(/along a ruler/);
}

function createScenario({ phone = {}, ...steps }) {
  return createScreenScenario('SensorCheck', { switches: { phone }, runActions: waitForReadings, ...steps });
}

export const SENSOR_CHECK_SCENARIOS = {
  'sensor-check-before-touch-off': createScenario({}),
  'sensor-check-ready': createScenario({ runActions: completeTouchOff }),
  'sensor-check-mm': createScenario({ settings: { units: 'mm' }, runActions: completeTouchOff }),
  'sensor-check-low-detail': createScenario({ phone: { isSurfacePlain: true } }),
  'sensor-check-camera-denied': createScenario({ phone: { isCameraDenied: true } }),
  'sensor-check-camera-error': createScenario({ phone: { hasCameraError: true } }),
  'sensor-check-no-gyroscope': createScreenScenario('SensorCheck', {
    switches: { phone: { hasGyroscope: false } },
    expectedText: /no gyroscope/,
  }),
};
