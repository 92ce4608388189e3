// Helpers for series that hold one value for each section along the coupon.

import { roundToStep } from '../../math/scalar.js';
import { MM_PER_INCH } from '../../units/conversions.js';
import { COUPON_LENGTH_IN, SECTION_COUNT, SECTION_SPACING_IN } from '../../welding/beadGeometry.js';

// Stored resolution of a Defect's positions and of its size.
const POSITION_STEP_IN = 0.01;
const SIZE_STEP_IN = 0.0001;
/** A size above this fraction of the largest counts as equal to it. */
const NEAR_WORST_RATIO = 0.98;
/** Closer stretches of one defect are reported as one. */
const MERGE_DISTANCE_IN = 1 / 8;

export function createSeries(getValue) {
  return Array.from({ length: SECTION_COUNT }, (_, sectionIndex) => getValue(sectionIndex));
}

export function countSections(lengthIn) {
  return Math.round(lengthIn / SECTION_SPACING_IN);
}

/** Returns `{ firstIndex, lastIndex }` of each run of truthy values, joined across gaps up to `maxGapIn`. */
export function findRanges(series, maxGapIn = 0) {
  const maxGapCount = countSections(maxGapIn);
  const ranges = [];
  series.forEach((value, index) => {
    if (!value) return;
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && index - lastRange.lastIndex - 1 <= maxGapCount) lastRange.lastIndex = index;
    else ranges.push({ firstIndex: index, lastIndex: index });
  });
  return ranges;
}

/** Returns a Defect's position and size fields. Each section stands for the half spacing on either side. */
export function createExtent({ firstIndex, lastIndex }, worstIndex, sizeMm) {
  const getPositionIn = (index) => roundToStep(index * SECTION_SPACING_IN, POSITION_STEP_IN);
  return {
    startIn: Math.max(0, getPositionIn(firstIndex - 0.5)),
    endIn: Math.min(COUPON_LENGTH_IN, getPositionIn(lastIndex + 0.5)),
    worstAtIn: getPositionIn(worstIndex),
    severity: Math.max(SIZE_STEP_IN, roundToStep(sizeMm / MM_PER_INCH, SIZE_STEP_IN)),
  };
}

/** Returns the middle one of the sections near the largest size, which is the centre of an even defect. */
export function findWorstIndex(sizesMm, { firstIndex, lastIndex }) {
  const rangeSizesMm = sizesMm.slice(firstIndex, lastIndex + 1);
  const thresholdMm = NEAR_WORST_RATIO * Math.max(...rangeSizesMm);
  const offsets = rangeSizesMm.flatMap((sizeMm, offset) => (sizeMm >= thresholdMm ? [offset] : []));
  return firstIndex + offsets[Math.floor(offsets.length / 2)];
}

/** Returns the extent of each stretch at least `minLengthIn` long in which `sizesMm` is above 0. */
export function findExtents(sizesMm, minLengthIn = 0) {
  return findRanges(sizesMm, MERGE_DISTANCE_IN)
    .filter(({ firstIndex, lastIndex }) => lastIndex - firstIndex + 1 >= countSections(minLengthIn))
    .map((range) => {
      const maxSizeMm = Math.max(...sizesMm.slice(range.firstIndex, range.lastIndex + 1));
      return createExtent(range, findWorstIndex(sizesMm, range), maxSizeMm);
    });
}

/** Returns `value` if it is above `threshold`, and otherwise 0. */
export function applyThreshold(value, threshold) {
  return value > threshold ? value : 0;
}
