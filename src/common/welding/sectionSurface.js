// Draws a bead's surface into one row of the height field. `position` runs from -1 at one toe to 1 at the other.

import { clampValue } from '../math/scalar.js';
import { COLUMN_COUNT } from './beadGeometry.js';
import { PARABOLA_FILL_FACTOR } from './beadWetting.js';

/** A raised cosine over a whole number of columns has the same area wherever it falls on the grid. */
const UNDERCUT_COLUMN_COUNT = 4;
/** Half-width of the crater's hollow, as a fraction of the bead's. */
const CRATER_HALF_WIDTH = 0.8;
const MAX_LEAN = 0.9;
/** How much a flooded pool bulges at its toes; 1 is close to a semicircle. */
const FLOODED_BULGE = 0.9;

/** A fillet's plates slope at 45° in the face frame, so a depth square to them is longer along `heightMm`. */
function getDepthScale(conditions) {
  return conditions.isFillet ? Math.SQRT2 : 1;
}

/** Area that the arc washes out of both toes and into the bead. */
export function computeUndercutAreaMm2({ conditions, substrate }, faults) {
  const depthMm = (faults.undercutMinMm + faults.undercutMaxMm) * getDepthScale(conditions);
  return (depthMm * UNDERCUT_COLUMN_COUNT * substrate.columnSpacingMm) / 2;
}

/** Cuts a groove from `startColumn` toward larger columns, and returns the sum of the depths removed. */
function cutUndercut({ conditions, surfaceMm, undersideMm }, startColumn, depthMm) {
  if (depthMm === 0) return 0;
  const lastColumn = Math.min(COLUMN_COUNT - 1, Math.floor(startColumn + UNDERCUT_COLUMN_COUNT));
  let removedMm = 0;
  for (let column = Math.max(0, Math.ceil(startColumn)); column <= lastColumn; column++) {
    const profile = Math.sin((Math.PI * (column - startColumn)) / UNDERCUT_COLUMN_COUNT) ** 2;
    const cutMm = Math.min(
      depthMm * getDepthScale(conditions) * profile,
      surfaceMm[column] - undersideMm[column],
    );
    surfaceMm[column] -= cutMm;
    removedMm += cutMm;
  }
  return removedMm;
}

/** A crown stands square to its chord, so in a height field it leans toward a sloping chord's lower toe. */
function computeTotalLean({ chord, depositedAreaMm2, lean }) {
  const crownAreaMm2 = depositedAreaMm2 - chord.valleyAreaMm2;
  const toeSlope = (4 * crownAreaMm2) / (PARABOLA_FILL_FACTOR * chord.squaredLengthMm2);
  return clampValue(lean - (toeSlope * chord.riseMm) / chord.spanMm, -MAX_LEAN, MAX_LEAN);
}

const crownProfile = new Float64Array(COLUMN_COUNT);

/** Lays the chord and the crater's hollow, then adds the crown that makes the heights gain `addedMm` in sum. */
function drawFace({ surfaceMm }, bead, addedMm) {
  const { minColumn, maxColumn, minHeightMm, riseMm } = bead.chord;
  const firstColumn = Math.floor(minColumn) + 1;
  const lean = computeTotalLean(bead);
  const bulge = FLOODED_BULGE * bead.faults.flooding;
  let remainingMm = addedMm;
  let profileSum = 0;
  for (let column = firstColumn; column < maxColumn; column++) {
    const fraction = (column - minColumn) / (maxColumn - minColumn);
    const position = 2 * fraction - 1;
    const squaredPosition = position * position;
    const hollow = 1 - squaredPosition / (CRATER_HALF_WIDTH * CRATER_HALF_WIDTH);
    const heightMm =
      minHeightMm + riseMm * fraction - (hollow > 0 ? bead.craterDepthMm * hollow * hollow : 0);
    remainingMm -= heightMm - surfaceMm[column];
    surfaceMm[column] = heightMm;
    crownProfile[column] = (1 - squaredPosition) * (1 + lean * position) * (1 + bulge * squaredPosition);
    profileSum += crownProfile[column];
  }
  for (let column = firstColumn; column < maxColumn; column++) {
    surfaceMm[column] += (remainingMm * crownProfile[column]) / profileSum;
  }
}

/** Drops the metal inside a burn-through hole to the underside, and keeps the rest above it. */
function cutHole({ surfaceMm, undersideMm, substrate }, { chord, holeWidthMm }) {
  const centerColumn = (chord.minColumn + chord.maxColumn) / 2;
  const radiusColumns = holeWidthMm / 2 / substrate.columnSpacingMm;
  for (let column = Math.floor(chord.minColumn) + 1; column < chord.maxColumn; column++) {
    if (surfaceMm[column] < undersideMm[column]) surfaceMm[column] = undersideMm[column];
    if (holeWidthMm === 0) continue;
    // The wall slopes over one column, so that it moves smoothly from section to section.
    const lostFraction = clampValue(radiusColumns + 1 - Math.abs(column - centerColumn), 0, 1);
    surfaceMm[column] -= lostFraction * (surfaceMm[column] - undersideMm[column]);
  }
}

/** Rewrites `section.surfaceMm`. Short of a hole, it gains exactly the bead's deposited area. */
export function drawSurface(section, bead) {
  const { chord, faults } = bead;
  section.surfaceMm.set(section.substrate.heightsMm);
  const washedInMm =
    cutUndercut(section, chord.minColumn - UNDERCUT_COLUMN_COUNT, faults.undercutMinMm) +
    cutUndercut(section, chord.maxColumn, faults.undercutMaxMm);
  drawFace(section, bead, bead.depositedAreaMm2 / section.substrate.columnSpacingMm + washedInMm);
  cutHole(section, bead);
}
