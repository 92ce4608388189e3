import { openWeldSession } from '../../../../dev/testing/weldSessionDriver.js';
import { updateSettings } from '../../../common/store/settingsSlice.js';
import { TOUCH_OFF_TIMEOUT_S } from './preparationFlow.js';

function startTouchOff() {
  const driver = openWeldSession();
  driver.session.startTouchOff();
  return driver;
}

function measureScale({ tracker, advanceTime }) {
  tracker.state.isScaleMeasured = true;
  advanceTime(0.1);
}

test('a measured scale ends the touch-off', () => {
  const driver = startTouchOff();
  measureScale(driver);
  expect(driver.getWeld().phase).toBe('ready');
});

test('the measured height is stored for a later skip', () => {
  const driver = startTouchOff();
  measureScale(driver);
  expect(driver.store.getState().settings.cameraHeightMm).toBe(driver.tracker.state.workingHeightMm);
});

test('a skip keeps the stored height', () => {
  const { session, store } = startTouchOff();
  store.dispatch(updateSettings({ cameraHeightMm: 240 }));
  session.finishPreparation();
  expect(store.getState().settings.cameraHeightMm).toBe(240);
});

test('after a skip the speed is estimated', () => {
  const { session, advanceTime, getFrame } = startTouchOff();
  session.finishPreparation();
  advanceTime(0.1);
  expect(getFrame().readings.isSpeedEstimated).toBe(true);
});

test('the touch-off fails after its timeout', () => {
  const { advanceTime, getWeld } = startTouchOff();
  advanceTime(TOUCH_OFF_TIMEOUT_S + 0.2);
  expect(getWeld().phase).toBe('touch_off_failed');
});

test('a retry gets the whole timeout again', () => {
  const { session, advanceTime, getWeld } = startTouchOff();
  advanceTime(TOUCH_OFF_TIMEOUT_S + 0.2);
  session.startTouchOff();
  advanceTime(TOUCH_OFF_TIMEOUT_S - 0.2);
  expect(getWeld().phase).toBe('touch_off');
});

test('backgrounding cancels the touch-off', () => {
  const { services, getWeld } = startTouchOff();
  services.appState.switches.setValues({ isActive: false });
  expect(getWeld().phase).toBe('grip');
});
