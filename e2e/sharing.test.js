import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDatabase, startTestServer } from '../dev/testing/shareServerFixtures.js';
import { expectText, getSwitches, openHome, pressControl, setSwitches } from './support/phone.js';
import { openWeld, weldCoupon } from './support/welding.js';

const DRAG_DISTANCE_PX = 90;

async function shareNewWeld(page) {
  await openWeld(page, { joint: 'lap', thicknessIn: 0.125 });
  await weldCoupon(page);
  for (const name of ['Save', 'Close ad', /^Last coupon/, 'Share']) await pressControl(page, name);
}

async function startServer(context) {
  const database = await createTestDatabase();
  const server = await startTestServer({ DATABASE_URL: database.url });
  context.after(async () => {
    await server.close();
    await database.dropSchema();
  });
  return server.url;
}

async function dragAcross(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + DRAG_DISTANCE_PX, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

test('check 11: sharing in airplane mode shows an error and keeps the coupon', async (context) => {
  const { page } = await openHome(context);
  await setSwitches(page, 'networkStatus', { isAirplaneMode: true });
  await shareNewWeld(page);
  await expectText(page, "Can't send offline");
  await page.evaluate(() => window.hoodtime.openScreen('Coupons'));
  await page.getByRole('button', { name: /^Lap joint, flat/ }).waitFor();
});

test('check 12: a link opens on a second phone as a Received coupon that rotates and cuts', async (context) => {
  const query = { server: await startServer(context) };
  const sender = await openHome(context, query);
  await shareNewWeld(sender.page);
  await expectText(sender.page, 'Your link is ready');
  const [url] = (await getSwitches(sender.page, 'shareSheet')).message.match(/http\S+/);
  await sender.close();

  const { page } = await openHome(context, query);
  await setSwitches(page, 'linking', { url });
  await pressControl(page, 'Open coupon');
  await page.getByRole('button', { name: 'Turn over' }).waitFor();
  await expectText(page, /^Received$/);

  const canvas = page.locator('canvas').last();
  const pictureBeforeDrag = await canvas.screenshot();
  await dragAcross(page, canvas);
  assert.ok(!pictureBeforeDrag.equals(await canvas.screenshot()), 'Dragging did not change the picture');

  await pressControl(page, 'Cut');
  await page.getByLabel(/^Throat: 0\.\d{3} in/).waitFor();
});
