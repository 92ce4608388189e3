// Where along the coupon a cut finds weld to measure.

import { computeMedian, computeSum } from '../../math/statistics.js';
import { SECTION_SPACING_IN } from '../../welding/beadGeometry.js';
import { createSeries } from '../detection/sectionSeries.js';

/** Wider than the bare plate that a full-length bead leaves at each end of the coupon. */
const SNAP_DISTANCE_IN = 0.5;

/** Below this share of the median section's area, a section is only the tip of the bead's rounded end. */
const MIN_AREA_RATIO = 0.4;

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
