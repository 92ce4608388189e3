// One pass's rows of the section table (sectionTable.js).

import { clampValue, computeRamp } from '../../../common/math/scalar.js';
import { SECTION_COUNT, SECTION_SPACING_MM } from '../../../common/welding/beadGeometry.js';

/**
 * outline: weight, centre, squared half width, weave amplitude.
 * toes: undercut depth at the min and max toe, then the unfused width at each.
 * ripples: count since the coupon's start, pointedness from 0 to 1, weave offset, shielding loss.
 * crater: weight, then the distance, depth and bead half width at the deepest point of this section's crater.
 */
export const LAYER_ROWS = { outline: 0, toes: 1, ripples: 2, crater: 3 };
export const LAYER_ROW_COUNT = Object.keys(LAYER_ROWS).length;

/** A puddle freezes in pulses, and a larger one pulses more slowly. Scaled to be visible on a phone. */
const RIPPLE_PERIOD_S_PER_HALF_WIDTH_MM = 0.085;
const RIPPLE_SPACING_RANGE_MM = { min: 1.1, max: 2.6 };

/** The tail's length grows with arc power, so power over width says how pointed it is. */
const POINTED_TAIL_RAMP_W_PER_MM = { start: 950, end: 1400 };

function getHalfWidthMm(sections, index) {
  return (sections.toeMaxMm[index] - sections.toeMinMm[index]) / 2;
}

function writeSection(rows, sections, index) {
  const halfWidthMm = getHalfWidthMm(sections, index);
  if (halfWidthMm <= 0) return;
  const { weaveOffsetMm } = sections;
  const weaveAmplitudeMm = Math.hypot(weaveOffsetMm[index], weaveOffsetMm[index - 1] ?? 0);
  const powerW = sections.heatInputJPerMm[index] * sections.travelSpeedMmPerS[index];
  const { start, end } = POINTED_TAIL_RAMP_W_PER_MM;
  const pointedness = computeRamp(powerW / halfWidthMm, start, end);
  const unfusedMinMm = Math.max(sections.overlapMinMm[index], sections.coldLapMinMm[index]);
  const unfusedMaxMm = Math.max(sections.overlapMaxMm[index], sections.coldLapMaxMm[index]);

  const offset = 4 * index;
  const centerMm = sections.toeMinMm[index] + halfWidthMm;
  rows[LAYER_ROWS.outline].set([1, centerMm, halfWidthMm ** 2, weaveAmplitudeMm], offset);
  rows[LAYER_ROWS.toes].set(
    [sections.undercutMinMm[index], sections.undercutMaxMm[index], unfusedMinMm, unfusedMaxMm],
    offset,
  );
  rows[LAYER_ROWS.ripples].set(
    [pointedness, weaveOffsetMm[index], sections.shieldingLoss[index]],
    offset + 1,
  );
}

function countRipples(row, sections, firstIndex) {
  const { min, max } = RIPPLE_SPACING_RANGE_MM;
  for (let index = firstIndex; index < SECTION_COUNT; index++) {
    const periodS = RIPPLE_PERIOD_S_PER_HALF_WIDTH_MM * getHalfWidthMm(sections, index);
    const spacingMm = clampValue(sections.travelSpeedMmPerS[index] * periodS, min, max);
    row[4 * index] = (row[4 * (index - 1)] ?? 0) + SECTION_SPACING_MM / spacingMm;
  }
}

function locateCraters(row, sections) {
  const depthsMm = sections.craterDepthMm;
  row.fill(0);
  for (let index = 0; index < SECTION_COUNT; index++) {
    if (depthsMm[index] === 0) continue;
    let deepestIndex = index;
    for (let nextIndex = index; depthsMm[nextIndex] > 0; nextIndex++) {
      if (depthsMm[nextIndex] > depthsMm[deepestIndex]) deepestIndex = nextIndex;
    }
    const crater = [
      1,
      deepestIndex * SECTION_SPACING_MM,
      depthsMm[deepestIndex],
      getHalfWidthMm(sections, deepestIndex),
    ];
    for (; depthsMm[index] > 0; index++) row.set(crater, 4 * index);
  }
}

/** Updates `rows`, in the order of LAYER_ROWS, after a range of the layer's `sections` changed. */
export function writeLayerRows(rows, sections, { firstIndex, lastIndex }) {
  for (let index = firstIndex; index <= lastIndex; index++) writeSection(rows, sections, index);
  countRipples(rows[LAYER_ROWS.ripples], sections, firstIndex);
  locateCraters(rows[LAYER_ROWS.crater], sections);
}
