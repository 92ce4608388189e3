// Serves dev/index.js to a phone's development build and to the browser.

import { runExpo } from './lib/expoCli.js';

runExpo(['start', 'dev', '--dev-client', '--scheme', 'hoodtime', ...process.argv.slice(2)]);
