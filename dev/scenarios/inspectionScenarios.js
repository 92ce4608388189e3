import { openScriptedWeld, REPORT_WELDS } from './reportWelds.js';

function createScenario(weldOptions, { isWriteFailing = false, units = 'in', interact } = {}) {
  return {
    async run(preview) {
      preview.updateSettings({ units });
      preview.services.fileStore.switches.setValues({ isWriteFailing });
      const isNewWeld = weldOptions.completedPassCount === undefined;
      await openScriptedWeld(preview, 'Inspection', weldOptions, { isNewWeld });
      await interact?.(preview);
    },
  };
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
    units: 'mm',
    interact: (preview) => preview.scrollToText('Undercut'),
  }),
  'inspection-judges': createScenario(REPORT_WELDS.rushedStretch, { interact: switchJudge }),
  'inspection-between-passes': createScenario(REPORT_WELDS.grooveDraft),
  'inspection-speed-estimated': createScenario(REPORT_WELDS.gyroOnly),
  'inspection-save-failed': createScenario(REPORT_WELDS.slowPlate, { isWriteFailing: true }),
  'inspection-save-failed-leaving': createScenario(REPORT_WELDS.clean, {
    isWriteFailing: true,
    interact: (preview) => preview.pressControl('Run it again'),
  }),
};
