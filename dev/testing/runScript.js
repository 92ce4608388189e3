import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * Writes `contentsByName` into a temporary directory, and runs a command on that directory or on its
 * file `inputName`. Returns `{ status, stdout, stderr }`.
 */
export function runScriptOnFiles(scriptPath, contentsByName, inputName = '.') {
  const directory = mkdtempSync(join(tmpdir(), 'hoodtime-'));
  try {
    for (const [name, contents] of Object.entries(contentsByName)) {
      writeFileSync(join(directory, name), contents);
    }
    return spawnSync(process.execPath, [scriptPath, join(directory, inputName)], { encoding: 'utf8' });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Runs a command on one temporary file that holds `inputText`. */
export function runScript(scriptPath, inputText) {
  return runScriptOnFiles(scriptPath, { input: inputText }, 'input');
}
