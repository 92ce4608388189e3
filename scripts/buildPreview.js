// Exports the browser preview for the end-to-end tests and the screenshots.

import { runExpo } from './lib/expoCli.js';
import { PREVIEW_DIRECTORY } from './lib/previewBrowser.js';

if (!process.env.PREVIEW_URL) {
  runExpo(['export', 'dev', '--platform', 'web', '--dev', '--output-dir', PREVIEW_DIRECTORY]);
}
