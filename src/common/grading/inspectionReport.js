// Everything that the Inspection screen says about a weld, under any judge and in either units.

import { getFillFraction } from '../welding/jointFill.js';
import { DEFECT_TYPES } from './defectTypes.js';
import { getCheckedDefectTypes } from './detection/defectDetection.js';
import { judgeWeld } from './judgement.js';
import { explainDefect } from './report/defectCauses.js';
import { formatLimitText, formatMeasuredText } from './report/findingText.js';
import { createFocusTip } from './report/focusTip.js';
import { getWeldRequirements } from './weldRequirements.js';

/** Stretches of different passes that overlap become one location. */
function mergeLocations(defects) {
  const locations = [];
  for (const { startIn, endIn } of [...defects].sort((first, second) => first.startIn - second.startIn)) {
    const lastLocation = locations[locations.length - 1];
    if (lastLocation && startIn <= lastLocation.endIn) {
      lastLocation.endIn = Math.max(lastLocation.endIn, endIn);
    } else {
      locations.push({ startIn, endIn });
    }
  }
  return locations;
}

function formatCauseText({ causeText, passIndex, isEstimated }, defect) {
  const passText = passIndex === defect.passIndex ? '' : `It began in pass ${passIndex + 1}. `;
  return `${passText}${causeText}${isEstimated ? ' That reading is an estimate.' : ''}`;
}

function createRow(weld, finding, units) {
  const { type, verdict, defects, worstDefect } = finding;
  const requirements = getWeldRequirements(weld.coupon);
  const cause = explainDefect(weld, worstDefect, units);
  return {
    type,
    label: DEFECT_TYPES[type].label,
    estimated: DEFECT_TYPES[type].estimated,
    verdict,
    locations: mergeLocations(defects),
    worstAtIn: worstDefect.worstAtIn,
    passIndex: worstDefect.passIndex,
    measuredText: formatMeasuredText(finding, requirements, units),
    limitText: formatLimitText(finding, requirements, units),
    causeText: formatCauseText(cause, worstDefect),
    correctionText: cause.correctionText,
  };
}

/** `rows` has one entry for each defect type present, the worst first. */
export function createInspectionReport(weld, { judge = weld.coupon.judge, units = 'in' } = {}) {
  const { grade, passed, findings } = judgeWeld(weld, judge);
  const clearTypes = getCheckedDefectTypes(weld.coupon).filter((type) =>
    findings.every((finding) => finding.type !== type),
  );
  return {
    grade,
    passed,
    rows: findings.map((finding) => createRow(weld, finding, units)),
    clearChecks: clearTypes.map((type) => DEFECT_TYPES[type].label),
    focus: createFocusTip(weld, findings, units),
    fillFraction: getFillFraction(weld.coupon, weld.geometry),
  };
}
