import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI without network access, and exits this process if it fails. */
export function runExpo(commandArguments, workingDirectory = PROJECT_DIRECTORY) {
  const { status } = spawnSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: workingDirectory,
    env: { ...OFFLINE_ENVIRONMENT, ...process.env },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
