import { createBackStepWeld, REPORT_WELDS } from './reportWelds.js';
import { createStoredWeldScenario } from './screenScenario.js';

function createScenario(weldSource, { distanceIn = 3.9, ...steps } = {}) {
  return createStoredWeldScenario('RunLog', weldSource, { ...steps, params: { distanceIn } });
}

export const RUN_LOG_SCENARIOS = {
  'run-log-t-joint': createScenario(REPORT_WELDS.rushedStretch),
  'run-log-plate': createScenario(REPORT_WELDS.slowPlate),
  'run-log-lap-mm': createScenario(REPORT_WELDS.lap, { settings: { units: 'mm' } }),
  'run-log-groove-8-passes': createScenario(REPORT_WELDS.eightPassGroove),
  'run-log-gyro-stretch': createScenario(REPORT_WELDS.gyroStretch, { distanceIn: 2.6 }),
  'run-log-gyro-only': createScenario(REPORT_WELDS.gyroOnly),
  'run-log-long-weave': createScenario(REPORT_WELDS.verticalWeave),
  'run-log-back-step': createScenario(createBackStepWeld, { distanceIn: 2.3 }),
  'run-log-defects': createScenario(REPORT_WELDS.failed, { scrollText: 'Defects' }),
};
