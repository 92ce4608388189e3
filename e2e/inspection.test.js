import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectText, openHome, pressControl } from './support/phone.js';
import { openWeld, weldCoupon } from './support/welding.js';

const QUICK_T_JOINT = { joint: 't_joint', thicknessIn: 0.125 };
const GRADES_BEST_FIRST = ['A', 'B', 'C', 'D', 'F'];

/** Returns the page coordinates of the point at `fraction` of a slider's width, once it has stopped moving. */
async function getSliderPoint(page, name, fraction) {
  const slider = page.getByRole('slider', { name });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  return [x + fraction * width, y + height / 3];
}

async function readSizeIn(page, label) {
  const text = await page.getByLabel(new RegExp(`^${label}: .* in$`)).getAttribute('aria-label');
  return parseFloat(text.split(': ')[1]);
}

test('check 6: a cut dragged to the bead end shows legs, throat and penetration', async (testContext) => {
  const { page } = await openHome(testContext);
  await openWeld(page, QUICK_T_JOINT);
  await weldCoupon(page);
  await pressControl(page, 'Cut');

  const end = await getSliderPoint(page, 'Cut position', 1.03);
  await page.mouse.down();
  await page.mouse.move(...end, { steps: 8 });
  await page.mouse.up();
  await expectText(page, /^Cut at (5\.[6-9]|6\.0)\sin$/);

  const [leg1In, leg2In, throatIn, penetrationIn] = await Promise.all(
    ['Leg 1', 'Leg 2', 'Throat', 'Penetration'].map((label) => readSizeIn(page, label)),
  );
  assert.ok(
    Math.min(leg1In, leg2In, penetrationIn) > 0,
    `legs ${leg1In}, ${leg2In}; penetration ${penetrationIn}`,
  );
  assert.ok(Math.abs(throatIn - 0.707 * Math.min(leg1In, leg2In)) < 0.001, `throat ${throatIn}`);
});

test('check 7: the same bead grades no worse under the shop judge than under aws', async (testContext) => {
  const { page } = await openHome(testContext);
  const coupons = {};
  for (const judge of ['aws', 'shop']) {
    await openWeld(page, { ...QUICK_T_JOINT, judge });
    const { coupon } = await weldCoupon(page, { technique: { speedRatio: 1.2, fillsCrater: false } });
    await page.getByRole('radio', { name: `grade ${coupon.grade},`, checked: true }).waitFor();
    await pressControl(page, 'Back');
    coupons[judge] = coupon;
  }

  const { aws, shop } = coupons;
  assert.deepEqual([aws.judge, aws.passed, shop.judge], ['aws', false, 'shop']);
  assert.ok(
    GRADES_BEST_FIRST.indexOf(shop.grade) <= GRADES_BEST_FIRST.indexOf(aws.grade),
    `aws ${aws.grade}, shop ${shop.grade}`,
  );
});

test('a tap on a graph, then a tap on the bead, moves the cut there', async (testContext) => {
  const { page } = await openHome(testContext);
  await openWeld(page, QUICK_T_JOINT);
  await weldCoupon(page, { welder: 'too_fast' });
  await pressControl(page, 'Run log');

  await page.mouse.click(...(await getSliderPoint(page, 'Speed graph', 0.25)));
  await pressControl(page, 'Cut here');
  await expectText(page, 'Cut at 1.5 in');

  await page.mouse.click(...(await getSliderPoint(page, 'Cut position', 0.75)));
  await expectText(page, 'Cut at 4.5 in');
});
