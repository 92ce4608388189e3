import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs a command on a temporary file that holds `inputText`. Returns `{ status, stdout, stderr }`. */
export function runScript(scriptPath, inputText) {
  const directory = mkdtempSync(join(tmpdir(), 'hoodtime-'));
  try {
    const inputPath = join(directory, 'input');
    writeFileSync(inputPath, inputText);
    return spawnSync(process.execPath, [scriptPath, inputPath], { encoding: 'utf8' });
  } finally {
    rmSync(directory, { recursive: true });
  }
}
