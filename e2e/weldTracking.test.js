import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COUPON_LENGTH_MM, getSectionIndex } from '../src/common/welding/beadGeometry.js';
import { expectText, installApp, openHome, pressControl } from './support/phone.js';
import {
  advanceClock,
  finishWeld,
  getWeldState,
  openWeld,
  resumePass,
  setPhoneSwitches,
  weldPass,
} from './support/welding.js';

/** Covers lowering the phone and the rest detector's 0.5 s window. */
const SET_DOWN_DURATION_S = 1.5;

/** Measures the middle of the finished pass, in the geometry that the scene draws. */
function getBeadWidthMm(page) {
  return page.evaluate(
    async (sectionIndex) => {
      const { services, store } = window.hoodtime;
      const { geometry } = await services.repository.getWeld(store.getState().weld.couponId);
      const { toeMinMm, toeMaxMm } = geometry.layers[0].sections;
      return toeMaxMm[sectionIndex] - toeMinMm[sectionIndex];
    },
    getSectionIndex(COUPON_LENGTH_MM / 2),
  );
}

/** The view follows the tip, so the marker's position on screen is read with its distance along the joint. */
async function getTipPosition(page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) await new Promise(requestAnimationFrame);
  });
  const { x, y } = await page.getByTestId('tip-marker').boundingBox();
  const distanceLabel = await page.getByLabel(/^Along the joint/).getAttribute('aria-label');
  return { x, y, distanceLabel };
}

test('the trigger is ready within 6 s of starting the touch-off', async (testContext) => {
  const { page } = await openHome(testContext);
  await openWeld(page);
  await expectText(page, 'Plenty to track here');
  await setPhoneSwitches(page, { isClockHeld: true });
  await pressControl(page, 'Start touch-off');

  await advanceClock(page, 6);

  assert.equal((await getWeldState(page)).phase, 'ready');
});

test('check 3: twice the target speed gives a thin bead and estimated undercut', async (testContext) => {
  const { page } = await openHome(testContext);
  await openWeld(page);
  await weldPass(page);
  const idealWidthMm = await getBeadWidthMm(page);
  await pressControl(page, 'Redo pass');

  await weldPass(page, { technique: { speedRatio: 2 } });
  const fastWidthMm = await getBeadWidthMm(page);
  const { coupon } = await finishWeld(page);

  assert.equal(coupon.difficulty, 'normal');
  assert.ok(fastWidthMm < 0.8 * idealWidthMm, `${fastWidthMm} mm is not thin beside ${idealWidthMm} mm`);
  await page.getByRole('button', { name: /^Undercut, estimated/ }).waitFor();
});

test('check 4: the tip marker stays still while the phone lies on a table', async (testContext) => {
  const { page, startApp } = await installApp(testContext);
  // Reduced motion turns off the zoom after the strike, which runs in real time and moves the marker.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await startApp();
  await page.evaluate(() => window.hoodtime.skipFirstLaunch());
  await openWeld(page, { joint: 'bead_on_plate' });
  await weldPass(page, { pauseAtIn: 2 });
  await setPhoneSwitches(page, { isSetDown: true });
  await advanceClock(page, SET_DOWN_DURATION_S);
  const initialTip = await getTipPosition(page);

  await advanceClock(page, 5);

  const finalTip = await getTipPosition(page);
  const movementPx = Math.hypot(finalTip.x - initialTip.x, finalTip.y - initialTip.y);
  assert.ok(movementPx < 0.5, `The marker moved by ${movementPx} px`);
  assert.equal(finalTip.distanceLabel, initialTip.distanceLabel);
  await expectText(page, 'Arc on');
});

test('check 5: welding continues with the camera covered, and the run log shows gyro', async (testContext) => {
  const { page } = await openHome(testContext);
  await openWeld(page);
  await weldPass(page, { pauseAtIn: 2 });
  await setPhoneSwitches(page, { isCameraCovered: true });
  await resumePass(page, { pauseAtIn: 3.5 });
  await expectText(page, 'Low detail');
  await expectText(page, 'Arc on');
  await setPhoneSwitches(page, { isCameraCovered: false });
  await resumePass(page);

  const [{ samples }] = (await finishWeld(page)).passes;
  const getSources = (startIn, endIn) => [
    ...new Set(
      samples
        .filter(({ distIn }) => distIn > startIn && distIn < endIn)
        .map((sample) => sample.trackingSource),
    ),
  ];
  assert.deepEqual(getSources(0, 1.8), ['camera']);
  assert.deepEqual(getSources(2.2, 3.3), ['gyro']);
  assert.deepEqual(getSources(3.8, 6), ['camera']);
  await pressControl(page, 'Run log');
  await expectText(page, /Gyro only, /);
});
