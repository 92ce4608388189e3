import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  dragFromCenter,
  expectText,
  openHome,
  pressControl,
  restartApp,
  setSwitches,
} from './support/phone.js';
import { openWeld, weldCoupon } from './support/welding.js';

const SWIPE_DISTANCE_PX = 180;

async function weldAndSave(page, welder) {
  await openWeld(page, { joint: 't_joint', thicknessIn: 0.125 });
  const { coupon } = await weldCoupon(page, { welder });
  await pressControl(page, 'Save');
  await page.evaluate(() => window.hoodtime.waitForRoute('Home'));
  return coupon;
}

async function openHomeWithoutAds(testContext) {
  const phone = await openHome(testContext);
  await setSwitches(phone.page, 'adGate', { behavior: 'fail' });
  return phone;
}

async function deleteBySwipe(page, { grade }) {
  const row = page
    .getByTestId('coupon-row')
    .filter({ has: page.getByLabel(`Grade ${grade}`, { exact: true }) });
  await dragFromCenter(row, { rightPx: -SWIPE_DISTANCE_PX });
  await row.getByText('Delete').click();
  await pressControl(page, 'Delete coupon');
  await row.waitFor({ state: 'detached' });
}

async function expectTJointRecord(page, expectedText) {
  await pressControl(page, 'Records');
  await page.getByLabel(`T-joint, flat: ${expectedText}`).waitFor();
  await pressControl(page, 'Back');
}

test('check 10: deleting the only passing T-joint updates its best grade, and deleting the last clears it', async (testContext) => {
  const { page } = await openHomeWithoutAds(testContext);
  const passingCoupon = await weldAndSave(page, 'ideal');
  const failingCoupon = await weldAndSave(page, 'too_fast');
  await expectTJointRecord(page, `best grade ${passingCoupon.grade}, 2 tries, 50% passed`);

  for (const [coupon, expectedText] of [
    [passingCoupon, `best grade ${failingCoupon.grade}, 1 try, 0% passed`],
    [failingCoupon, 'not tried yet'],
  ]) {
    await pressControl(page, 'Coupons');
    await deleteBySwipe(page, coupon);
    await pressControl(page, 'Back');
    await expectTJointRecord(page, expectedText);
  }
});

test('a coupon and its thumbnail survive a restart', async (testContext) => {
  const phone = await openHomeWithoutAds(testContext);
  const { page } = phone;
  const { id } = await weldAndSave(page, 'too_fast');
  await pressControl(page, 'Coupons');
  await page.waitForFunction(
    (couponId) => window.hoodtime.services.repository.getCachedWeld(couponId).coupon.thumbnailPath,
    id,
  );

  await restartApp(phone);
  await pressControl(page, 'Coupons');
  const thumbnail = page.getByTestId('coupon-thumbnail');
  const widthPx = await thumbnail
    .locator('img')
    .evaluate((image) => image.decode().then(() => image.naturalWidth));
  assert.equal(widthPx, (await thumbnail.boundingBox()).width);
  await thumbnail.click();
  await expectText(page, 'Drag to cut');
});
