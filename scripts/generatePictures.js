// Renders the first-launch coupon picture and the README's screens from the app itself.

import { join } from 'node:path';
import { colors } from '../src/common/theme/theme.js';
import { PROJECT_DIRECTORY } from './lib/expoCli.js';
import { launchPreviewBrowser, PHONE_SIZES } from './lib/previewBrowser.js';

const RENDER_SETTLE_MS = 1500;
const CANVAS_ONLY_STYLE =
  '* { visibility: hidden; background: none !important; color-scheme: normal !important } canvas { visibility: visible }';
const README_SCENARIOS = ['home-last-coupon', 'weld-arc-on', 'inspection-failed', 'cut-fillet-3-passes-mm'];

async function openScenario(phone, scenario) {
  await phone.startApp({ scenario });
  await phone.page.waitForTimeout(RENDER_SETTLE_MS);
}

async function renderHeroCoupon(browser) {
  const phone = await browser.openPhone({ pixelRatio: 3 });
  await openScenario(phone, 'app-hero-coupon');
  await phone.page.locator('canvas').screenshot({
    path: join(PROJECT_DIRECTORY, 'assets/hero-coupon.png'),
    style: CANVAS_ONLY_STYLE,
    omitBackground: true,
  });
}

async function renderReadmeScreens(browser) {
  const phone = await browser.openPhone({ pixelRatio: 1.5 });
  const imageTags = [];
  for (const scenario of README_SCENARIOS) {
    await openScenario(phone, scenario);
    imageTags.push(`<img src="data:image/png;base64,${(await phone.page.screenshot()).toString('base64')}">`);
  }
  await phone.page.goto('about:blank');
  await phone.page.setContent(`
    <style>
      main { display: inline-flex; gap: 20px; padding: 20px; background: black }
      img { width: ${PHONE_SIZES.medium.width}px; border: 1px solid ${colors.outline}; border-radius: 40px }
    </style>
    <main>${imageTags.join('')}</main>`);
  await phone.page
    .locator('main')
    .screenshot({ path: join(PROJECT_DIRECTORY, 'docs/screens.jpg'), quality: 88 });
}

const browser = await launchPreviewBrowser();
try {
  await renderHeroCoupon(browser);
  await renderReadmeScreens(browser);
} finally {
  await browser.close();
}
