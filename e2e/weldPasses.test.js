import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectText, openHome, pressControl, restartApp, setSwitches } from './support/phone.js';
import {
  finishWeld,
  getWeldState,
  openWeld,
  resumePass,
  setPhoneSwitches,
  weldPass,
} from './support/welding.js';

test('a multipass weld survives a restart between passes', async (testContext) => {
  const phone = await openHome(testContext);
  const { page } = phone;
  await openWeld(page, { thicknessIn: 0.375, passCount: 3 });
  await weldPass(page);
  await pressControl(page, 'Inspect');
  await pressControl(page, 'Next pass');
  await expectText(page, 'T-joint · Pass 2 of 3');
  await weldPass(page);
  await pressControl(page, 'Next pass');

  await restartApp(phone);
  await pressControl(page, 'Resume weld');
  await expectText(page, 'T-joint · Pass 3 of 3');
  await weldPass(page);

  const { coupon, passes } = await finishWeld(page);
  assert.deepEqual(
    passes.map(({ index }) => index),
    [0, 1, 2],
  );
  assert.equal(coupon.isDraft, false);
  assert.equal(coupon.passed, true);
});

test('a pass that a call interrupts continues to its full length', async (testContext) => {
  const { page } = await openHome(testContext);
  await openWeld(page);
  await weldPass(page, { pauseAtIn: 2.5 });
  await setSwitches(page, 'appState', { isActive: false });
  await expectText(page, 'Weld interrupted');
  await setSwitches(page, 'appState', { isActive: true });
  await pressControl(page, 'Continue pass');
  await resumePass(page);

  const { passes } = await finishWeld(page);
  assert.ok(passes[0].lengthIn > 5, `The pass is ${passes[0].lengthIn} in long`);
});

test('the trigger holds through a slide and a second finger', async (testContext) => {
  const { page } = await openHome(testContext);
  await openWeld(page);
  await pressControl(page, 'Skip');
  await setPhoneSwitches(page, { isClockHeld: true });
  const { x, y } = await page.getByTestId('weld-trigger').boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const slidThumb = { id: 0, x: x + 100, y: y - 200 };
  const secondFinger = { id: 1, x: x + 10, y: y - 300 };

  await dispatchTouch('touchStart', secondFinger);
  await dispatchTouch('touchStart', secondFinger, { id: 0, x: x + 150, y: y + 50 });
  await dispatchTouch('touchMove', secondFinger, slidThumb);
  await dispatchTouch('touchEnd', secondFinger);
  assert.equal((await getWeldState(page)).phase, 'arc_on');

  await dispatchTouch('touchEnd');
  assert.equal((await getWeldState(page)).phase, 'arc_paused');
});
