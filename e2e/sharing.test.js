import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDatabase, startTestServer } from '../dev/testing/shareServerFixtures.js';
import {
  dragFromCenter,
  expectText,
  getSwitches,
  openHome,
  pressControl,
  pressControls,
  setSwitches,
} from './support/phone.js';
import { openWeld, weldCoupon } from './support/welding.js';

const DRAG_DISTANCE_PX = 90;

async function shareNewWeld(page) {
  await openWeld(page, { joint: 'lap', thicknessIn: 0.125 });
  await weldCoupon(page);
  await pressControls(page, ['Save', 'Close ad', /^Last coupon/, 'Share']);
}

async function startServer(testContext) {
  const database = await createTestDatabase();
  const server = await startTestServer({ DATABASE_URL: database.url });
  testContext.after(async () => {
    await server.close();
    await database.dropSchema();
  });
  return server.url;
}

test('check 11: sharing in airplane mode shows an error and keeps the coupon', async (testContext) => {
  const { page } = await openHome(testContext);
  await setSwitches(page, 'networkStatus', { isAirplaneMode: true });
  await shareNewWeld(page);
  await expectText(page, "Can't send offline");
  await page.evaluate(() => window.hoodtime.openScreen('Coupons'));
  await page.getByRole('button', { name: /^Lap joint, flat/ }).waitFor();
});

test('check 12: a link opens on a second phone as a Received coupon that rotates and cuts', async (testContext) => {
  const query = { server: await startServer(testContext) };
  const sender = await openHome(testContext, query);
  await shareNewWeld(sender.page);
  await expectText(sender.page, 'Your link is ready');
  const [url] = (await getSwitches(sender.page, 'shareSheet')).message.match(/http\S+/);
  await sender.close();

  const { page } = await openHome(testContext, query);
  await setSwitches(page, 'linking', { url });
  await pressControl(page, 'Open coupon');
  await page.getByRole('button', { name: 'Turn over' }).waitFor();
  await expectText(page, /^Received$/);

  const canvas = page.locator('canvas').last();
  const pictureBeforeDrag = await canvas.screenshot();
  await dragFromCenter(page.getByTestId('coupon-viewer'), { rightPx: DRAG_DISTANCE_PX });
  assert.ok(!pictureBeforeDrag.equals(await canvas.screenshot()), 'Dragging did not change the picture');

  await pressControl(page, 'Cut');
  await page.getByLabel(/^Throat: 0\.\d{3} in/).waitFor();
});
