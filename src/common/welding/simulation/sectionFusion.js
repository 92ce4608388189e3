// Draws a bead's fusion line into one row of the grid: a bowl that hangs from the toes and reaches the
// bead's penetration below the substrate. `position` runs from -1 at one toe to 1 at the other.

import { clampValue, computeRamp, evaluateRamp, interpolateLinear } from '../../math/scalar.js';
import { getConfinement, PARABOLA_FILL_FACTOR } from '../beadWetting.js';
import { getColumnAtAcross, interpolateColumns } from '../columnLookup.js';

/** The bowl is 1 - |position| ** exponent: a parabola on plate, and steeper-sided in a groove. */
const BOWL_EXPONENT_RANGE = { min: 1.7, max: 5 };
/** Share of the penetration that is a parabola whatever the bowl's shape, which rounds its bottom. */
const ROUNDED_DEPTH_RATIO = 0.6;
/** Mean of position² (1 - position²) between the toes. */
const PARABOLA_LEAN_MOMENT = 2 / 15;
/** Least melted depth under the middle of the liquid, as a fraction of the penetration. */
const MIN_WETTING_DEPTH_RATIO = 0.35;
/** Fraction of the thickness that can melt while the plate still carries the pool. */
const MAX_SOUND_MELT_FRACTION = 0.8;
/** Over this range of the burn-through ratio, fusion reaches the underside. */
const MELT_THROUGH_RAMP = { start: 0.8, end: 1 };

/** Approaches `limit` smoothly, and is within 2% of `value` up to half of it. */
function applySoftLimit(value, limit) {
  return limit > 0 ? value / (1 + (value / limit) ** 4) ** 0.25 : 0;
}

/** Returns the valley's greatest depth, and the lean that gives a parabola the valley's first moment. */
function measureValley({ heightsMm }, { minColumn, maxColumn, minHeightMm, riseMm }) {
  let maxDepthMm = 0;
  let momentMm = 0;
  for (let column = Math.floor(minColumn) + 1; column < maxColumn; column++) {
    const fraction = (column - minColumn) / (maxColumn - minColumn);
    const depthMm = minHeightMm + riseMm * fraction - heightsMm[column];
    if (depthMm > 0) momentMm += depthMm * (2 * fraction - 1);
    if (depthMm > maxDepthMm) maxDepthMm = depthMm;
  }
  return { maxDepthMm, leanMm: momentMm / (maxColumn - minColumn) / PARABOLA_LEAN_MOMENT };
}

function createBowl({ substrate, undersideMm }, { chord, penetrationMm }, meltThrough, meltFraction) {
  const centerColumn = (chord.minColumn + chord.maxColumn) / 2;
  const centerHeightMm = interpolateColumns(substrate.heightsMm, centerColumn);
  const metalMm = centerHeightMm - interpolateColumns(undersideMm, centerColumn);
  const soundDepthMm = applySoftLimit(penetrationMm, meltFraction * metalMm);
  const centerDepthMm = interpolateLinear(soundDepthMm, metalMm, meltThrough);
  const roundedDepthMm = ROUNDED_DEPTH_RATIO * centerDepthMm;
  const valley = measureValley(substrate, chord);
  // The bowl's lean covers the rest of a valley whose deepest point is off centre.
  const centerValleyDepthMm = Math.max(0, chord.minHeightMm + chord.riseMm / 2 - centerHeightMm);
  const depthMm = (centerValleyDepthMm + valley.maxDepthMm) / 2 + centerDepthMm - roundedDepthMm;

  // The bowl holds the valley and the melted metal. A corner's walls offer more surface than its chord.
  const meltedAreaMm2 =
    PARABOLA_FILL_FACTOR * chord.spanMm * (centerDepthMm * (1 + getConfinement(chord)) - roundedDepthMm);
  const areaMm2 = Math.max(0, chord.valleyAreaMm2) + meltedAreaMm2;
  const emptyAreaMm2 = depthMm * chord.spanMm - areaMm2;
  const exponent = emptyAreaMm2 > 0 ? areaMm2 / emptyAreaMm2 : Infinity;
  return {
    depthMm,
    roundedDepthMm,
    leanMm: valley.leanMm,
    wettingDepthMm: MIN_WETTING_DEPTH_RATIO * soundDepthMm,
    exponent: clampValue(exponent, BOWL_EXPONENT_RANGE.min, BOWL_EXPONENT_RANGE.max),
  };
}

function drawBowl(section, bead) {
  const { substrate, surfaceMm, undersideMm, fusionDepthMm } = section;
  const { minColumn, maxColumn, minHeightMm, riseMm } = bead.chord;
  const meltThrough = evaluateRamp(bead.faults.burnThroughRatio, MELT_THROUGH_RAMP);
  const meltFraction = interpolateLinear(MAX_SOUND_MELT_FRACTION, 1, meltThrough);
  const bowl = createBowl(section, bead, meltThrough, meltFraction);
  for (let column = Math.floor(minColumn) + 1; column < maxColumn; column++) {
    const fraction = (column - minColumn) / (maxColumn - minColumn);
    const position = 2 * fraction - 1;
    const profile = 1 - Math.abs(position) ** bowl.exponent;
    const solidMm = substrate.heightsMm[column];
    const fusionLineMm = Math.min(
      minHeightMm +
        riseMm * fraction -
        bowl.depthMm * profile -
        (bowl.roundedDepthMm + bowl.leanMm * position) * (1 - position * position),
      Math.min(solidMm, surfaceMm[column]) - bowl.wettingDepthMm * profile,
    );
    fusionDepthMm[column] = Math.min(solidMm - fusionLineMm, meltFraction * (solidMm - undersideMm[column]));
  }
}

/** Scales fusion by 1 - `loss` at `unfusedColumn` and beyond, easing to no change at `fusedColumn`. */
function fadeFusion({ fusionDepthMm }, chord, { fusedColumn, unfusedColumn, loss }) {
  if (loss === 0 || fusedColumn === unfusedColumn) return;
  for (let column = Math.floor(chord.minColumn) + 1; column < chord.maxColumn; column++) {
    fusionDepthMm[column] *= 1 - loss * computeRamp(column, fusedColumn, unfusedColumn) ** 2;
  }
}

/** `inwardMm` is the unfused strip's width, signed in the direction from the toe into the bead. */
function drawColdLap(section, chord, toeColumn, inwardMm) {
  const stripColumns = (inwardMm / Math.sqrt(chord.squaredLengthMm2)) * (chord.maxColumn - chord.minColumn);
  const unfusedColumn = toeColumn + stripColumns;
  fadeFusion(section, chord, { fusedColumn: unfusedColumn + stripColumns, unfusedColumn, loss: 1 });
}

/** Metal flows over the aim line of a badly aimed arc, but does not melt into it. */
function drawMissedRoot(section, { chord, rootMiss }) {
  const { conditions, exposure, substrate } = section;
  fadeFusion(section, chord, {
    fusedColumn: getColumnAtAcross(substrate, conditions.aimAcrossMm + exposure.aimOffsetMm),
    unfusedColumn: getColumnAtAcross(substrate, conditions.aimAcrossMm),
    loss: rootMiss,
  });
}

/** Solid that is no longer there, such as a lap's top corner or a hole, must have melted. */
function includeRemovedMetal({ substrate, surfaceMm, fusionDepthMm }, chord) {
  for (let column = Math.floor(chord.minColumn) + 1; column < chord.maxColumn; column++) {
    const removedMm = substrate.heightsMm[column] - surfaceMm[column];
    if (removedMm > fusionDepthMm[column]) fusionDepthMm[column] = removedMm;
  }
}

/** Rewrites `section.fusionDepthMm`. The surface must be drawn first. */
export function drawFusion(section, bead) {
  const { chord, faults } = bead;
  section.fusionDepthMm.fill(0);
  drawBowl(section, bead);
  drawColdLap(section, chord, chord.minColumn, faults.coldLapMinMm);
  drawColdLap(section, chord, chord.maxColumn, -faults.coldLapMaxMm);
  drawMissedRoot(section, bead);
  includeRemovedMetal(section, chord);
}
