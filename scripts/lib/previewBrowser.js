// Opens the browser preview in Chromium: the exported build, or the running dev server at PREVIEW_URL.

import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { launchChromium } from './chromium.js';
import { PROJECT_DIRECTORY } from './expoCli.js';

export const PREVIEW_DIRECTORY = join(PROJECT_DIRECTORY, 'dev/build');

export const PHONE_SIZES = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  medium: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
};

const ACTION_TIMEOUT_MS = 180_000;

async function startPreviewServer() {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: () => {} };
  const server = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

async function waitForApp(page, consoleProblems) {
  if (!(await page.evaluate(() => 'hoodtime' in window))) {
    throw new Error(`The preview bundle did not load: ${consoleProblems.join('\n')}`);
  }
  await page.evaluate(
    (timeoutMs) =>
      new Promise((resolve, reject) => {
        window.hoodtime.ready.then(resolve, reject);
        setTimeout(() => reject(new Error(`The preview was not ready after ${timeoutMs} ms`)), timeoutMs);
      }),
    ACTION_TIMEOUT_MS,
  );
}

/** Returns a page in a browser profile of its own, which stands for one phone. */
async function createPhonePage(browser, serverUrl, pixelRatio) {
  const context = await browser.newContext({ deviceScaleFactor: pixelRatio });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // A dev server would otherwise reload the page whenever a file changes.
  await context.routeWebSocket(/.*/, () => {});
  const page = await context.newPage();
  const devToolsSession = await context.newCDPSession(page);

  const consoleProblems = [];
  page.on('pageerror', (error) => consoleProblems.push(error.stack));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) consoleProblems.push(message.text());
  });

  async function setPhoneSize({ width, height, insets }) {
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
  }

  /** Starts or restarts the app. With `query.scenario`, resolves once that scenario has run. */
  async function startApp(query = {}) {
    await page.goto(`${serverUrl}/?${new URLSearchParams({ frame: 'off', ...query })}`);
    await waitForApp(page, consoleProblems);
  }

  await setPhoneSize(PHONE_SIZES.medium);
  return { page, consoleProblems, setPhoneSize, startApp, close: () => context.close() };
}

export async function launchPreviewBrowser() {
  const browser = await launchChromium();
  const server = await startPreviewServer();
  return {
    openPhone: ({ pixelRatio = 1 } = {}) => createPhonePage(browser, server.url, pixelRatio),
    async close() {
      await browser.close();
      server.close();
    },
  };
}
