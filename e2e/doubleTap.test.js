import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSwitches, installApp, openHome, pressControls } from './support/phone.js';
import { openWeld, weldPass } from './support/welding.js';

/**
 * Taps the button, then whatever has replaced it. No timer runs between the taps, however slow the machine.
 * Resolves to whether the second tap reached a button.
 */
async function doubleTap(page, name) {
  const button = page.getByRole('button', { name, exact: true });
  await button.hover();
  return button.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    element.click();
    // React renders the first tap's result in a microtask.
    await Promise.resolve();
    const target = document.elementFromPoint(x + 0.75 * width, y + height / 2);
    target.click();
    return target.closest('button') !== null;
  });
}

function getRouteName(page) {
  return page.evaluate(() => window.hoodtime.navigation.getCurrentRoute().name);
}

test('a double tap on "I understand" does not ask for the camera', async (context) => {
  const { page } = await installApp(context);
  await doubleTap(page, 'I understand');
  assert.equal((await getSwitches(page, 'camera')).permissionStatus, 'undetermined');
});

test('a double tap on "New weld" stops at Setup', async (context) => {
  const { page } = await openHome(context);
  await doubleTap(page, 'New weld');
  assert.equal(await getRouteName(page), 'Setup');
});

test('a double tap on "Done" stops at the grade', async (context) => {
  const { page } = await openHome(context);
  await openWeld(page, { thicknessIn: 0.125 });
  await weldPass(page, { welder: 'too_fast' });
  await doubleTap(page, 'Done');
  assert.equal(await getRouteName(page), 'Inspection');
});

test('a double tap that closes a sheet presses only one button', async (context) => {
  const { page } = await openHome(context);
  await pressControls(page, ['New weld', /^Torch/]);
  assert.equal(await doubleTap(page, 'Done'), false);
});
