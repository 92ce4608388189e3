// Writes the arc's sound loops to assets/audio. The output is the same on every run.

import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ARC_LOOP_SETTINGS, SAMPLE_RATE_HZ, synthesizeArcLoop } from './audio/arcLoops.js';
import { encodeWaveFile } from './audio/waveFile.js';
import { PROJECT_DIRECTORY } from './lib/expoCli.js';

const outputDirectory = join(PROJECT_DIRECTORY, 'assets/audio');
mkdirSync(outputDirectory, { recursive: true });

for (const [loopName, settings] of Object.entries(ARC_LOOP_SETTINGS)) {
  const outputPath = join(outputDirectory, `${loopName}.wav`);
  writeFileSync(outputPath, encodeWaveFile(synthesizeArcLoop(settings), SAMPLE_RATE_HZ));
  console.log(outputPath);
}
