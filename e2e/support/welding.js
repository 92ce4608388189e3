// Welds through the real Weld screen with the simulated phone. `options` is `{ welder, technique,
// pauseAtIn }`, as in dev/simulated-phone/weldCommands.js; the default is the ideal welder.

import { selectWeldSetup, updateSetup, updateWorkpiece } from '../../src/common/store/setupSlice.js';
import { pressControl } from './phone.js';

function runPhoneCommand(page, commandName, argument) {
  return page.evaluate(([name, value]) => window.hoodtime.phone[name](value), [commandName, argument]);
}

function getAppState(page) {
  return page.evaluate(() => window.hoodtime.store.getState());
}

export async function getWeldState(page) {
  return (await getAppState(page)).weld;
}

/** Opens the Weld screen without going through Setup. `changes` can set the pass count, judge, torch or machine. */
export async function openWeld(
  page,
  { joint = 't_joint', position = 'flat', thicknessIn = 0.1875, ...changes } = {},
) {
  const actions = [updateWorkpiece({ joint, position, thicknessIn }), updateSetup(changes)];
  await page.evaluate((list) => list.forEach((action) => window.hoodtime.store.dispatch(action)), actions);
  const setup = selectWeldSetup(await getAppState(page));
  await page.evaluate((params) => window.hoodtime.openScreen('Weld', params), { setup });
}

/** Welds one pass, after the grip guide and the touch-off if they are showing. */
export function weldPass(page, options) {
  return runPhoneCommand(page, 'weldPass', options);
}

/** Continues a pass that was paused with `pauseAtIn`, or interrupted and then continued. */
export function resumePass(page, options) {
  return runPhoneCommand(page, 'resumePass', options);
}

export function advanceClock(page, durationS) {
  return runPhoneCommand(page, 'advanceClock', durationS);
}

export function setPhoneSwitches(page, values) {
  return page.evaluate((changes) => window.hoodtime.phone.switches.setValues(changes), values);
}

/** Presses "Done" after the last pass, waits for Inspection and returns the Weld, without its geometry. */
export async function finishWeld(page) {
  await pressControl(page, 'Done');
  return page.evaluate(async () => {
    const { navigation, services, waitForRoute } = window.hoodtime;
    await waitForRoute('Inspection');
    const weld = await services.repository.getWeld(navigation.getCurrentRoute().params.couponId);
    return { coupon: weld.coupon, passes: weld.passes, defects: weld.defects };
  });
}

/** Welds every remaining pass on the open Weld screen, then does what `finishWeld` does. */
export async function weldCoupon(page, options) {
  await weldPass(page, options);
  const { passIndex, setup } = await getWeldState(page);
  for (let index = passIndex + 1; index < setup.passCount; index++) {
    await pressControl(page, 'Next pass');
    await weldPass(page, options);
  }
  return finishWeld(page);
}
