import { after } from 'node:test';
import { launchPreviewBrowser } from '../../scripts/lib/previewBrowser.js';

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

/** A sheet is last in the page, so its controls win over those that it covers. */
export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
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
