// Exports the browser preview for the end-to-end tests and the screenshots.

import { dirname } from 'node:path';
import { runExpo } from './lib/expoCli.js';
import { PREVIEW_DIRECTORY } from './lib/previewBrowser.js';

if (!process.env.PREVIEW_URL) {
  runExpo(
    ['export', '--platform', 'web', '--dev', '--no-minify', '--output-dir', PREVIEW_DIRECTORY],
    dirname(PREVIEW_DIRECTORY),
  );
}
