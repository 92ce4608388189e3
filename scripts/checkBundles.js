// Exports the production entry for iOS and Android, and fails if either bundle holds a file from dev/.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_DIRECTORY, runExpo } from './lib/expoCli.js';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build/bundles');

/** Returns the bundle's source paths, which start with "/" at the project directory. */
function readSourcePaths(platform) {
  const bundleDirectory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources);
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpo([
  'export',
  ...platformArguments,
  ...bytecodeArguments,
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

for (const platform of PLATFORMS) {
  const sourcePaths = readSourcePaths(platform);
  if (!sourcePaths.includes('/src/App.js')) {
    throw new Error(`The ${platform} source map does not list /src/App.js, so its paths cannot be checked`);
  }
  const devPaths = sourcePaths.filter((path) => path.startsWith('/dev/'));
  if (devPaths.length > 0) throw new Error(`The ${platform} bundle contains ${devPaths.join(', ')}`);
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
}
