import { after } from 'node:test';
import { launchPreviewBrowser } from '../../scripts/lib/previewBrowser.js';

/** Longer than the interval at which the preview's database is written to IndexedDB. */
const AUTOSAVE_WAIT_MS = 1500;

const browser = await launchPreviewBrowser();
after(() => browser.close());

/** Installs and starts the app on a new phone, which closes when the test ends. `query` is the page query. */
export async function installApp(testContext, query) {
  const phone = await browser.openPhone();
  testContext.after(() => phone.close());
  await phone.startApp(query);
  return phone;
}

/** Like `installApp`, with first launch already completed. */
export async function openHome(testContext, query) {
  const phone = await installApp(testContext, query);
  await phone.page.evaluate(() => window.hoodtime.skipFirstLaunch());
  return phone;
}

/** Restarts the app once the preview's database has been written. */
export async function restartApp({ page, startApp }) {
  await page.waitForTimeout(AUTOSAVE_WAIT_MS);
  await startApp();
}

/** A sheet is last in the page, so its controls win over those that it covers. */
export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export async function pressControls(page, names) {
  for (const name of names) await pressControl(page, name);
}

/** Drags from the centre of `locator`, once it has stopped moving. */
export async function dragFromCenter(locator, { rightPx, downPx = 0 }) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + rightPx, y + height / 2 + downPx, { steps: 10 });
  await mouse.up();
}

/** Rejects unless `text` becomes visible. */
export function expectText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Sets the switches of the stand-in service named `serviceName`. */
export function setSwitches(page, serviceName, values) {
  return page.evaluate(
    ([name, changes]) => window.hoodtime.services[name].switches.setValues(changes),
    [serviceName, values],
  );
}

export function getSwitches(page, serviceName) {
  return page.evaluate((name) => window.hoodtime.services[name].switches.getValues(), serviceName);
}
