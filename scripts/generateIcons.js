// Draws the app icon, Android's adaptive icons and the splash picture into assets/.

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { colors } from '../src/common/theme/theme.js';
import { launchChromium } from './lib/chromium.js';
import { PROJECT_DIRECTORY } from './lib/expoCli.js';

const SIZE_PX = 1024;
const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf',
);

// A welding hood from the front, with the arc in its lens, centred on the origin.
const SHELL =
  'M0-360C190-360 272-296 272-150V170Q272 224 236 264L176 330Q148 360 104 360H-104Q-148 360-176 330L-236 264Q-272 224-272 170V-150C-272-296-190-360 0-360Z';
const LENS = 'M-160-152H160Q200-152 200-112V32Q200 72 160 72H-160Q-200 72-200 32V-112Q-200-152-160-152Z';
const KNOBS = 'M-280-176h-10q-22 0-22 22v60q0 22 22 22h10zM280-176h10q22 0 22 22v60q0 22-22 22h-10z';
const SIDE_FACET =
  'M118-350C228-326 272-262 272-150V170Q272 224 236 264L176 330Q148 360 104 360L186 72V-152Z';
const ARC = 'M0-132Q12-52 132-40Q12-28 0 52Q-12-28-132-40Q-12-52 0-132Z';

const COLOR_HOOD = `
  <linearGradient id="shell" x2="0.35" y2="1"><stop stop-color="#FFAB55"/><stop offset="0.45" stop-color="${colors.accent}"/><stop offset="1" stop-color="#E0620C"/></linearGradient>
  <radialGradient id="lens" r="0.6"><stop stop-color="#B8FFD9"/><stop offset="0.3" stop-color="#1F9A5E"/><stop offset="1" stop-color="#04130C"/></radialGradient>
  <path d="${KNOBS}" fill="${colors.steel}"/>
  <path d="${SHELL}" fill="url(#shell)"/>
  <path d="${SIDE_FACET}" fill="${colors.onAccent}" opacity="0.22"/>
  <path d="${SIDE_FACET}" fill="${colors.onAccent}" opacity="0.1" transform="scale(-1 1)"/>
  <path d="${LENS}" fill="url(#lens)" stroke="${colors.background}" stroke-width="26"/>
  <path d="${ARC}" fill="white"/>`;
const MONOCHROME_HOOD = `<path d="${SHELL}${LENS}${KNOBS}${ARC}" fill="white" fill-rule="evenodd"/>`;

const BACKGROUND = `
  <radialGradient id="steel" r="0.7"><stop stop-color="${colors.outline}"/><stop offset="1" stop-color="${colors.background}"/></radialGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#steel)"/>`;
const WORDMARK = `<text y="320" text-anchor="middle" font-family="Title" font-size="160" fill="${colors.text}">HOOD<tspan fill="${colors.accent}">TIME</tspan></text>`;

// Android crops an adaptive icon to its central 61%, and the splash picture to a circle.
const IMAGES = {
  'icon.png': `${BACKGROUND}${COLOR_HOOD}`,
  'adaptive-icon.png': `<g transform="scale(0.7)">${COLOR_HOOD}</g>`,
  'monochrome-icon.png': `<g transform="scale(0.7)">${MONOCHROME_HOOD}</g>`,
  'splash.png': `<g transform="translate(0 -130) scale(0.72)">${COLOR_HOOD}</g>${WORDMARK}`,
};

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
for (const [fileName, shapes] of Object.entries(IMAGES)) {
  await page.setContent(`
    <style>@font-face { font-family: Title; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}); }</style>
    <svg style="position: fixed; inset: 0" viewBox="-512 -512 1024 1024">${shapes}</svg>`);
  await page.screenshot({ path: join(PROJECT_DIRECTORY, 'assets', fileName), omitBackground: true });
}
await browser.close();
