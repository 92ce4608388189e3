// One pass's rows of the section table (sectionTable.js).

import { clampValue, computeRamp } from '../../../common/math/scalar.js';
import { SECTION_COUNT, SECTION_SPACING_MM } from '../../../common/welding/beadGeometry.js';

/**
 * outline: weight, centre, squared half width, weave amplitude.
 * toes: undercut depth at the min and max toe, then the unfused width at each.
 * ripples: count since the coupon's start, pointedness from 0 to 1, weave offset, shielding loss.
 * crater: weight, then the deepest point's distance and depth, and the half width, of this section's crater.
 */
export const LAYER_ROWS = { outline: 0, toes: 1, ripples: 2, crater: 3 };
export const LAYER_ROW_COUNT = Object.keys(LAYER_ROWS).length;

/** A puddle freezes in pulses, and a larger one pulses more slowly. Scaled to be visible on a phone. */
const RIPPLE_PERIOD_S_PER_HALF_WIDTH_MM = 0.085;
const RIPPLE_SPACING_RANGE_MM = { min: 1.1, max: 2.6 };

/** A faster puddle has a longer tail. Travel alone gives at most `share` of a fully pointed ripple. */
const SPEED_POINTEDNESS = { startMmPerS: 2.5, endMmPerS: 14, share: 0.3 };

/** The rest appears when the puddle outruns its toes, which shows as undercut on both at this speed or more. */
const OUTRUN_SPEED_MM_PER_S = 4;
const OUTRUN_UNDERCUT_PER_HALF_WIDTH = 0.1;

/** At a bead's ends, a trace of metal can wet far across a shallow valley. That film is not drawn as bead. */
const MAX_HALF_WIDTH_PER_ROOT_AREA = 3.5;

/** A long wire keeps the curve of its spool, so its tip sways. Two wavelengths keep the sway from repeating. */
const WANDER_WAVELENGTHS_MM = { long: 23, short: 13.5 };
const WANDER_PER_HALF_WIDTH = 0.2;

function getHalfWidthMm({ toeMinMm, toeMaxMm, depositedAreaMm2 }, index) {
  const maxHalfWidthMm = MAX_HALF_WIDTH_PER_ROOT_AREA * Math.sqrt(depositedAreaMm2[index]);
  return Math.min((toeMaxMm[index] - toeMinMm[index]) / 2, maxHalfWidthMm);
}

function estimatePointedness(sections, index, halfWidthMm) {
  const { startMmPerS, endMmPerS, share } = SPEED_POINTEDNESS;
  const speedMmPerS = sections.travelSpeedMmPerS[index];
  const undercutMm = Math.min(sections.undercutMinMm[index], sections.undercutMaxMm[index]);
  const outrun =
    computeRamp(undercutMm / halfWidthMm, 0, OUTRUN_UNDERCUT_PER_HALF_WIDTH) *
    computeRamp(speedMmPerS, startMmPerS, OUTRUN_SPEED_MM_PER_S);
  return share * computeRamp(speedMmPerS, startMmPerS, endMmPerS) + (1 - share) * outrun;
}

/** Returns the sideways shift of the drawn outline. The measured toes do not move. */
function computeWanderOffsetMm({ wireWander }, index, halfWidthMm) {
  const sampleWave = (wavelengthMm) => Math.sin((2 * Math.PI * index * SECTION_SPACING_MM) / wavelengthMm);
  const sway = sampleWave(WANDER_WAVELENGTHS_MM.long) + sampleWave(WANDER_WAVELENGTHS_MM.short);
  return WANDER_PER_HALF_WIDTH * halfWidthMm * Math.sqrt(wireWander[index]) * sway;
}

function writeSection(rows, sections, index) {
  const halfWidthMm = getHalfWidthMm(sections, index);
  if (halfWidthMm <= 0) return;
  const { weaveOffsetMm } = sections;
  const weaveAmplitudeMm = Math.hypot(weaveOffsetMm[index], weaveOffsetMm[index - 1] ?? 0);
  const pointedness = estimatePointedness(sections, index, halfWidthMm);
  const unfusedMinMm = Math.max(sections.overlapMinMm[index], sections.coldLapMinMm[index]);
  const unfusedMaxMm = Math.max(sections.overlapMaxMm[index], sections.coldLapMaxMm[index]);

  const offset = 4 * index;
  const centerMm =
    (sections.toeMinMm[index] + sections.toeMaxMm[index]) / 2 +
    computeWanderOffsetMm(sections, index, halfWidthMm);
  rows[LAYER_ROWS.outline].set([1, centerMm, halfWidthMm ** 2, weaveAmplitudeMm], offset);
  rows[LAYER_ROWS.toes].set(
    [sections.undercutMinMm[index], sections.undercutMaxMm[index], unfusedMinMm, unfusedMaxMm],
    offset,
  );
  rows[LAYER_ROWS.ripples].set(
    [pointedness, weaveOffsetMm[index], getSootFraction(sections, index)],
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
    let halfWidthMm = 0;
    for (let nextIndex = index; depthsMm[nextIndex] > 0; nextIndex++) {
      if (depthsMm[nextIndex] > depthsMm[deepestIndex]) deepestIndex = nextIndex;
      halfWidthMm = Math.max(halfWidthMm, getHalfWidthMm(sections, nextIndex));
    }
    const crater = [1, deepestIndex * SECTION_SPACING_MM, depthsMm[deepestIndex], halfWidthMm];
    for (; depthsMm[index] > 0; index++) row.set(crater, 4 * index);
  }
}

/** A long stickout thins the gas cover but leaves it flowing, so it stains far less than a lack of gas. */
export function getSootFraction({ shieldingLoss, wireWander }, index) {
  return Math.max(0, shieldingLoss[index] - wireWander[index] / 2);
}

/** Updates `rows`, in the order of LAYER_ROWS, after a range of the layer's `sections` changed. */
export function writeLayerRows(rows, sections, { firstIndex, lastIndex }) {
  for (let index = firstIndex; index <= lastIndex; index++) writeSection(rows, sections, index);
  countRipples(rows[LAYER_ROWS.ripples], sections, firstIndex);
  locateCraters(rows[LAYER_ROWS.crater], sections);
}
