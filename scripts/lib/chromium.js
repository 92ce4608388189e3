import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const LAUNCH_ARGUMENTS = [
  // Software WebGL, so that the 3D scenes render on machines without a GPU.
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  // Compositing the page through SwiftShader too would be several times slower.
  '--disable-gpu-compositing',
  '--autoplay-policy=no-user-gesture-required',
  '--disable-quic',
];

function findExecutablePath() {
  const candidatePaths = process.env.PATH.split(delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({ executablePath: findExecutablePath(), args: LAUNCH_ARGUMENTS });
}
