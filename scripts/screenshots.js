// Captures each scenario in dev/scenarios at each phone size, and prints its console and control problems.
// Usage: npm run screenshots -- [name_pattern] [--sizes small,medium,large] [--large-text] [--output directory]

import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { MAX_FONT_SCALE, sizes } from '../src/common/theme/theme.js';
import { findControlProblems } from './lib/controlAudit.js';
import { isLibraryWarning } from './lib/libraryWarnings.js';
import { launchPreviewBrowser, PHONE_SIZES } from './lib/previewBrowser.js';

const LAYOUT_SETTLE_MS = 600;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    sizes: { type: 'string', default: 'medium,small' },
    'large-text': { type: 'boolean', default: false },
    output: { type: 'string', default: 'build/screenshots' },
  },
});
const namePattern = new RegExp(positionals[0] ?? '');

/** Runs in the page. Browsers have no system text size, so each text element is scaled directly. */
function scaleText(fontScale) {
  const textElements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')].filter(
    (element) => !element.dataset.isScaled && getComputedStyle(element).fontFamily.includes('Barlow'),
  );
  const scaledStyles = textElements
    .map((element) => getComputedStyle(element))
    .map(({ fontSize, lineHeight }) => ({
      fontSize: `${parseFloat(fontSize) * fontScale}px`,
      lineHeight: `${parseFloat(lineHeight) * fontScale}px`,
    }));
  textElements.forEach((element, index) => {
    Object.assign(element.style, scaledStyles[index]);
    element.dataset.isScaled = 'true';
  });
}

/** Returns the problems of the controls on screen. */
async function captureScenario(phone, scenarioName) {
  const controlProblems = [];
  await phone.startApp({ scenario: scenarioName });
  for (const sizeName of options.sizes.split(',')) {
    await phone.setPhoneSize(PHONE_SIZES[sizeName]);
    if (options['large-text']) await phone.page.evaluate(scaleText, MAX_FONT_SCALE);
    await phone.page.waitForTimeout(LAYOUT_SETTLE_MS);
    await phone.page.screenshot({ path: join(options.output, `${scenarioName}.${sizeName}.png`) });
    controlProblems.push(...(await phone.page.evaluate(findControlProblems, sizes.touchTarget)));
  }
  return controlProblems;
}

async function listScenarios(browser) {
  const phone = await browser.openPhone();
  await phone.startApp();
  const scenarios = await phone.page.evaluate(() => window.hoodtime.scenarios);
  await phone.close();
  return Object.entries(scenarios).filter(([name]) => namePattern.test(name));
}

function isExpectedOutput(text, { expectedConsolePattern }) {
  return isLibraryWarning(text) || Boolean(expectedConsolePattern && text.match(expectedConsolePattern));
}

const browser = await launchPreviewBrowser();
try {
  const scenarios = await listScenarios(browser);
  if (scenarios.length === 0) throw new Error(`No scenario name matches ${namePattern}`);
  for (const [scenarioName, scenario] of scenarios) {
    const phone = await browser.openPhone({ pixelRatio: 2 });
    const captureProblems = await captureScenario(phone, scenarioName).catch((error) => [error.message]);
    const consoleProblems = phone.consoleProblems.filter((text) => !isExpectedOutput(text, scenario));
    const problems = new Set([...captureProblems, ...consoleProblems]);
    console.log([scenarioName, ...problems].join('\n  '));
    if (problems.size > 0) process.exitCode = 1;
    await phone.close();
  }
} finally {
  await browser.close();
}
