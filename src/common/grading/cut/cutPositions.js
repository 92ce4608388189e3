// Positions along the bead: where it ends, and which defects lie at a cut.

import { computeMedian, computeSum } from '../../math/statistics.js';
import { SECTION_SPACING_IN } from '../../welding/beadGeometry.js';
import { DEFECT_TYPES } from '../defectTypes.js';
import { createSeries } from '../detection/sectionSeries.js';
import { judgeWeld } from '../judgement.js';

/** Porosity is located by its pores' centres, and a pore also shows in the next section. */
const POROSITY_MARGIN_IN = SECTION_SPACING_IN;
/** Covers the rounding of a defect's stored ends. */
const ROUNDING_MARGIN_IN = SECTION_SPACING_IN / 4;

/** Wider than the bare plate that a full-length bead leaves at each end of the coupon. */
const SNAP_DISTANCE_IN = 0.5;

/** Below this share of the median section's area, a section is only the tip of the bead's rounded end. */
const MIN_AREA_RATIO = 0.4;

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

/** Returns the distance of every section that holds enough weld to measure, in order. */
export function listWeldedDistancesIn(geometry) {
  const areasMm2 = createSeries((index) =>
    computeSum(geometry.layers.map(({ sections }) => sections.depositedAreaMm2[index])),
  );
  const minAreaMm2 = MIN_AREA_RATIO * computeMedian([0, ...areasMm2.filter(Boolean)]);
  return areasMm2.flatMap((areaMm2, index) => (areaMm2 > minAreaMm2 ? index * SECTION_SPACING_IN : []));
}

export function getBeadMiddleIn(weldedDistancesIn) {
  return weldedDistancesIn[Math.floor(weldedDistancesIn.length / 2)] ?? 0;
}

/** Moves a cut just past either end of the bead onto that end. A cut further out stays on bare plate. */
export function snapToBeadEnd(distanceIn, weldedDistancesIn) {
  const startIn = weldedDistancesIn[0];
  const endIn = weldedDistancesIn.at(-1);
  if (distanceIn < startIn && distanceIn >= startIn - SNAP_DISTANCE_IN) return startIn;
  if (distanceIn > endIn && distanceIn <= endIn + SNAP_DISTANCE_IN) return endIn;
  return distanceIn;
}
