import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertIpmToMmPerS } from '../src/common/units/conversions.js';
import { openHome } from './support/phone.js';
import {
  advanceClock,
  finishWeld,
  getWeldState,
  openWeld,
  setPhoneSwitches,
  weldCoupon,
} from './support/welding.js';

const PLATE = { joint: 'bead_on_plate' };

test('holding Space and the left arrow lays a bead that passes', async (testContext) => {
  const { page } = await openHome(testContext);
  await openWeld(page, PLATE);
  await page.evaluate(() => window.hoodtime.phone.prepareWeld());
  await setPhoneSwitches(page, { isClockHeld: true });
  await page.getByTestId('weld-trigger').waitFor();
  await advanceClock(page, 1);
  const { targets } = await getWeldState(page);

  await page.keyboard.down('Space');
  await page.keyboard.down('ArrowLeft');
  await advanceClock(
    page,
    (targets.endDistanceMm - targets.startDistanceMm) / convertIpmToMmPerS(targets.speedIpm),
  );
  await page.keyboard.up('ArrowLeft');
  await advanceClock(page, 0.8);
  await page.keyboard.up('Space');
  await advanceClock(page, 2.5);

  assert.equal((await finishWeld(page)).coupon.passed, true);
});

test('a scripted weld does not depend on how long the screen waited for it', async (testContext) => {
  async function weldAfterDelay(delayMs) {
    const { page, close } = await openHome(testContext);
    await openWeld(page, PLATE);
    await page.waitForTimeout(delayMs);
    const { passes } = await weldCoupon(page, { technique: { lengthRatio: 0.3 } });
    await close();
    return passes;
  }

  assert.deepEqual(await weldAfterDelay(0), await weldAfterDelay(2000));
});
