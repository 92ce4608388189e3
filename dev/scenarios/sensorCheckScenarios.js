async function openSensorCheck(preview, switchValues = {}) {
  preview.phone.switches.setValues(switchValues);
  await preview.openScreen('SensorCheck');
  await preview.findLabel(/^Sample rate: \d/);
  await preview.phone.advanceClock(2);
}

async function completeTouchOff(preview) {
  await openSensorCheck(preview);
  preview.phone.switches.setValues({ isDipping: true });
  await preview.phone.advanceClock(6);
  preview.phone.switches.setValues({ isDipping: false });
  await preview.phone.advanceClock(2);
  await preview.findText(/along a ruler/);
}

export const SENSOR_CHECK_SCENARIOS = {
  'sensor-check-before-touch-off': { run: (preview) => openSensorCheck(preview) },
  'sensor-check-ready': { run: completeTouchOff },
  'sensor-check-mm': {
    run(preview) {
      preview.updateSettings({ units: 'mm' });
      return completeTouchOff(preview);
    },
  },
  'sensor-check-low-detail': { run: (preview) => openSensorCheck(preview, { isSurfacePlain: true }) },
  'sensor-check-camera-denied': { run: (preview) => openSensorCheck(preview, { isCameraDenied: true }) },
  'sensor-check-camera-error': { run: (preview) => openSensorCheck(preview, { hasCameraError: true }) },
  'sensor-check-no-gyroscope': {
    async run(preview) {
      preview.phone.switches.setValues({ hasGyroscope: false });
      await preview.openScreen('SensorCheck');
      await preview.findText(/no gyroscope/);
    },
  },
};
