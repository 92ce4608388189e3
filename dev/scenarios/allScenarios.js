import { APP_SCENARIOS } from './appScenarios.js';
import { COUPONS_SCENARIOS } from './couponsScenarios.js';
import { COUPON_DETAIL_SCENARIOS } from './couponDetailScenarios.js';
import { CUT_VIEW_SCENARIOS } from './cutViewScenarios.js';
import { FIRST_LAUNCH_SCENARIOS } from './firstLaunchScenarios.js';
import { HOME_SCENARIOS } from './homeScenarios.js';
import { INSPECTION_SCENARIOS } from './inspectionScenarios.js';
import { RECORDS_SCENARIOS } from './recordsScenarios.js';
import { RUN_LOG_SCENARIOS } from './runLogScenarios.js';
import { SCENE_SCENARIOS } from './sceneScenarios.js';
import { SENSOR_CHECK_SCENARIOS } from './sensorCheckScenarios.js';
import { SETTINGS_SCENARIOS } from './settingsScenarios.js';
import { SETUP_SCENARIOS } from './setupScenarios.js';
import { SHARING_SCENARIOS } from './sharingScenarios.js';
import { WELD_SCENARIOS } from './weldScenarios.js';

/**
 * @typedef {object} Scenario Takes the app from a new install to one state of one screen.
 * @property {boolean} [isFirstLaunch] Without it, the scenario starts on Home.
 * @property {string} [expectedConsolePattern] Matches console errors that belong to the state.
 * @property {(preview: object) => void | Promise<void>} run Resolves once the state is on screen.
 *   `preview` is described in preview/createPreview.js.
 *
 * @type {Record<string, Scenario>}
 */
export const SCENARIOS = {
  ...FIRST_LAUNCH_SCENARIOS,
  ...HOME_SCENARIOS,
  ...SETUP_SCENARIOS,
  ...WELD_SCENARIOS,
  ...SCENE_SCENARIOS,
  ...INSPECTION_SCENARIOS,
  ...CUT_VIEW_SCENARIOS,
  ...RUN_LOG_SCENARIOS,
  ...COUPONS_SCENARIOS,
  ...COUPON_DETAIL_SCENARIOS,
  ...SHARING_SCENARIOS,
  ...RECORDS_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...SENSOR_CHECK_SCENARIOS,
  ...APP_SCENARIOS,
};
