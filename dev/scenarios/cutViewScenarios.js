import { REPORT_WELDS } from './reportWelds.js';
import { createStoredWeldScenario } from './screenScenario.js';

function createScenario(weldSource, { distanceIn = 3.9, ...steps } = {}) {
  return createStoredWeldScenario('CutView', weldSource, { ...steps, params: { distanceIn } });
}

export const CUT_VIEW_SCENARIOS = {
  'cut-t-joint': createScenario(REPORT_WELDS.clean),
  'cut-plate': createScenario(REPORT_WELDS.plate),
  'cut-lap': createScenario(REPORT_WELDS.lap),
  'cut-groove-8-passes': createScenario(REPORT_WELDS.eightPassGroove),
  'cut-groove-between-passes': createScenario(REPORT_WELDS.grooveDraft),
  'cut-fillet-3-passes-mm': createScenario(REPORT_WELDS.threePassFillet, { settings: { units: 'mm' } }),
  'cut-sheet': createScenario(REPORT_WELDS.sheetLap),
  'cut-defect-undercut': createScenario(REPORT_WELDS.failed),
  'cut-defect-overlap': createScenario(REPORT_WELDS.slowPlate),
  'cut-defect-cold-lap': createScenario(REPORT_WELDS.coldLap),
  'cut-defect-crater': createScenario(REPORT_WELDS.failed, { distanceIn: 5.55 }),
  'cut-defect-unfused-root': createScenario(REPORT_WELDS.missedRoot),
  'cut-defect-burn-through': createScenario(REPORT_WELDS.burnThrough),
  'cut-gyro-stretch': createScenario(REPORT_WELDS.gyroStretch, { distanceIn: 2.6 }),
  'cut-off-the-bead': createScenario(REPORT_WELDS.shortBead, { distanceIn: 5 }),
};
