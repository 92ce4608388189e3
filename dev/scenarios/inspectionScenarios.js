import { REPORT_WELDS } from './reportWelds.js';
import { createStoredWeldScenario } from './screenScenario.js';

const FULL_STORAGE = { fileStore: { isWriteFailing: true } };

function createScenario(weldOptions, steps) {
  const isNewWeld = weldOptions.completedPassCount === undefined;
  return createStoredWeldScenario('Inspection', weldOptions, { ...steps, params: { isNewWeld } });
}

async function switchJudge(preview) {
  await preview.pressControl(/^Shop rules/, 'radio');
  await preview.pressControl(/checks are clear/);
  await preview.scrollToText(/^Records keep/);
}

export const INSPECTION_SCENARIOS = {
  'inspection-clean': createScenario(REPORT_WELDS.clean),
  'inspection-passed': createScenario(REPORT_WELDS.minorDefects),
  'inspection-failed': createScenario(REPORT_WELDS.failed),
  'inspection-failed-defects-mm': createScenario(REPORT_WELDS.failed, {
    settings: { units: 'mm' },
    scrollText: 'Undercut',
  }),
  'inspection-judges': createScenario(REPORT_WELDS.rushedStretch, { runActions: switchJudge }),
  'inspection-between-passes': createScenario(REPORT_WELDS.grooveDraft),
  'inspection-speed-estimated': createScenario(REPORT_WELDS.gyroOnly),
  'inspection-save-failed': createScenario(REPORT_WELDS.slowPlate, { switches: FULL_STORAGE }),
  'inspection-save-failed-leaving': createScenario(REPORT_WELDS.clean, {
    switches: FULL_STORAGE,
    control: 'Run it again',
  }),
};
