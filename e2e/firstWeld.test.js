import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  expectText,
  installApp,
  openHome,
  pressControl,
  pressControls,
  restartApp,
} from './support/phone.js';
import { setPhoneSwitches, weldCoupon } from './support/welding.js';

const EMPTY_MESSAGE = 'No welds yet — run your first bead.';

function getSliderText(page, name) {
  return page.getByRole('slider', { name }).getAttribute('aria-valuetext');
}

test('check 1: with the camera denied, gyro-only mode is offered and Home is empty', async (testContext) => {
  const { page } = await installApp(testContext);
  await setPhoneSwitches(page, { isCameraDenied: true });
  await pressControls(page, ['I understand', 'Continue']);
  await expectText(page, 'Speed will be estimated');
  await pressControls(page, ['Use gyro only', 'Set torch position']);
  await expectText(page, EMPTY_MESSAGE);
});

test('check 2: Door chart fills in the values for a 1/4 in T-joint and marks them', async (testContext) => {
  const { page } = await openHome(testContext);
  await pressControls(page, ['New weld', 'Decrease gas']);
  await pressControl(page, 'T-joint', 'radio');
  await pressControl(page, '1/4', 'radio');
  await expectText(page, 'Edited');
  await pressControl(page, 'Door chart');
  await expectText(page, 'From chart');
  const values = await Promise.all(['Volts', 'Wire speed', 'Gas'].map((name) => getSliderText(page, name)));
  assert.deepEqual(values, ['24.0 V', '500 in/min', '25 CFH']);
});

test('a new user welds a passing T-joint, and it is on Home after a restart', async (testContext) => {
  const phone = await installApp(testContext);
  const { page } = phone;
  await pressControls(page, ['I understand', 'Continue', 'Set torch position', 'New weld']);
  await pressControl(page, 'T-joint', 'radio');
  await pressControls(page, ['Door chart', 'Start welding']);
  await weldCoupon(page, { welder: 'ideal' });
  await expectText(page, /^Passed$/);
  await pressControls(page, ['Save', 'Close ad']);
  await restartApp(phone);
  await page.getByRole('button', { name: /^Last coupon: T-joint, flat/ }).waitFor();
});
