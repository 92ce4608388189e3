// A weld's defects with their verdicts, as the screens mark them along the bead and at a cut.

import { SECTION_SPACING_IN } from '../../welding/beadGeometry.js';
import { DEFECT_TYPES } from '../defectTypes.js';
import { judgeWeld } from '../judgement.js';

/** Porosity is located by its pores' centres, and a pore also shows in the next section. */
const POROSITY_MARGIN_IN = SECTION_SPACING_IN;
/** Covers the rounding of a defect's stored ends. */
const ROUNDING_MARGIN_IN = SECTION_SPACING_IN / 4;

/** Returns the theme tone of a verdict. */
export function getVerdictTone(verdict) {
  return verdict === 'out_of_limit' ? 'error' : 'warning';
}

/** Returns the weld's Defects with their labels, and their `verdict` and `tone` under `judge`, worst first. */
export function listJudgedDefects(weld, judge) {
  return judgeWeld(weld, judge).findings.flatMap(({ type, defects, verdict }) =>
    defects.map((defect) => ({
      ...defect,
      label: DEFECT_TYPES[type].label,
      qualifiedLabel: `${DEFECT_TYPES[type].label}${defect.estimated ? ' (estimated)' : ''}`,
      verdict,
      tone: getVerdictTone(verdict),
    })),
  );
}

/** Returns the first defect of each type among `defects`. */
export function selectOnePerType(defects) {
  return defects.filter(({ type }, index) => defects.findIndex((other) => other.type === type) === index);
}

/** Returns one defect for each type that the cut at `distanceIn` passes through. */
export function findDefectsAt(defects, distanceIn) {
  return selectOnePerType(
    defects.filter(({ type, startIn, endIn }) => {
      const marginIn = type === 'porosity' ? POROSITY_MARGIN_IN : ROUNDING_MARGIN_IN;
      return distanceIn >= startIn - marginIn && distanceIn <= endIn + marginIn;
    }),
  );
}
