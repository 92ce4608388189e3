// Where along the coupon a pass left weld, and which parts it left unwelded.

import { computeMedian, computeSum } from '../../math/statistics.js';
import { MM_PER_INCH } from '../../units/conversions.js';
import { SECTION_COUNT, SECTION_SPACING_MM } from '../../welding/beadGeometry.js';
import { hasDeposit } from '../sectionMeasurements.js';
import { countSections, createExtent, createSeries, findRanges } from './sectionSeries.js';

export const MIN_WELD_LENGTH_IN = 5;
/** Size is not judged this close to a bead's rounded ends, where the puddle is still settling. */
const UNJUDGED_END_IN = 1 / 4;

function getRangeLengthMm({ firstIndex, lastIndex }) {
  return (lastIndex - firstIndex + 1) * SECTION_SPACING_MM;
}

export function findWeldedRanges(layer) {
  return findRanges(createSeries((index) => hasDeposit(layer, index)));
}

/** A bead rounds off over about its own width at each end. */
function trimEnds({ sections }, { firstIndex, lastIndex }) {
  const widthsMm = sections.toeMaxMm.map((toeMaxMm, index) => toeMaxMm - sections.toeMinMm[index]);
  const medianWidthMm = computeMedian(widthsMm.subarray(firstIndex, lastIndex + 1));
  const endCount = countSections(UNJUDGED_END_IN + medianWidthMm / MM_PER_INCH);
  return { firstIndex: firstIndex + endCount, lastIndex: lastIndex - endCount };
}

/** Returns, for each section, whether it lies in the body of the bead, clear of every start and stop. */
export function createBodyMask(layer) {
  const ranges = findWeldedRanges(layer).map((range) => trimEnds(layer, range));
  return createSeries((index) =>
    ranges.some(({ firstIndex, lastIndex }) => index >= firstIndex && index <= lastIndex),
  );
}

/**
 * Returns every gap inside the bead and, if the bead is too short, the unwelded ends.
 * The size is their length.
 */
export function findUnweldedExtents(layer) {
  const weldedMm = computeSum(findWeldedRanges(layer).map(getRangeLengthMm));
  const isTooShort = weldedMm < MIN_WELD_LENGTH_IN * MM_PER_INCH;
  const isDefect = (range) =>
    (range.firstIndex > 0 && range.lastIndex < SECTION_COUNT - 1) ||
    (isTooShort && getRangeLengthMm(range) > UNJUDGED_END_IN * MM_PER_INCH);
  return findRanges(createSeries((index) => !hasDeposit(layer, index)))
    .filter(isDefect)
    .map((range) => createExtent(range, (range.firstIndex + range.lastIndex) / 2, getRangeLengthMm(range)));
}
