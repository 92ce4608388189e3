import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectText, getSwitches, openHome, pressControl, setSwitches } from './support/phone.js';
import { finishWeld, openWeld, weldCoupon, weldPass } from './support/welding.js';

const QUICK_WELD = { joint: 'lap', thicknessIn: 0.125 };

test('check 8: no ad is requested while welding, and one shows only after the grade', async (testContext) => {
  const { page } = await openHome(testContext);
  await openWeld(page, QUICK_WELD);
  await weldPass(page);
  assert.equal((await getSwitches(page, 'adGate')).loadCount, 0);

  await finishWeld(page);
  await expectText(page, /^Passed$/);
  assert.equal((await getSwitches(page, 'adGate')).isShowing, false);

  await pressControl(page, 'Save');
  await expectText(page, 'Test ad');
});

test('check 9: after a reinstall, Restore removes the ads again', async (testContext) => {
  const firstInstall = await openHome(testContext);
  await pressControl(firstInstall.page, 'Settings');
  await pressControl(firstInstall.page, 'Remove ads');
  await expectText(firstInstall.page, 'Ads are removed');
  const storeAccount = await getSwitches(firstInstall.page, 'billing');

  const { page } = await openHome(testContext);
  await setSwitches(page, 'billing', storeAccount);
  await pressControl(page, 'Settings');
  await pressControl(page, 'Restore purchase');
  await expectText(page, 'Purchase restored');
  await openWeld(page, QUICK_WELD);
  await weldCoupon(page);
  await pressControl(page, 'Save');
  assert.equal((await getSwitches(page, 'adGate')).loadCount, 0);
});
