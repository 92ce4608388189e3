// Draws a bead's surface into one row of the height field. `position` runs from -1 at one toe to 1 at the other.

import { clampValue, computeRamp, interpolateLinear } from '../../math/scalar.js';
import { COLUMN_COUNT } from '../beadGeometry.js';
import { PARABOLA_FILL_FACTOR } from '../beadWetting.js';
import { interpolateColumns } from '../columnLookup.js';

/** Half-width of the crater's hollow, as a fraction of the bead's. */
const CRATER_HALF_WIDTH = 0.8;
const MAX_LEAN = 0.7;
// How much the crown's metal moves out toward the toes; 1 is close to a semicircle.
const FLOODED_BULGE = 0.9;
const CRATER_RIM_BULGE = 2;

const UNDERCUT_HALF_WIDTH_PER_DEPTH = 0.5;
/** A narrower flank would show the grid's columns. */
const MIN_FLANK_COLUMNS = 2;

/** A crown stands square to its chord, so in a height field it leans toward a sloping chord's lower toe. */
function computeTotalLean({ chord, depositedAreaMm2, lean }) {
  const crownAreaMm2 = depositedAreaMm2 - chord.valleyAreaMm2;
  const toeSlope = (4 * crownAreaMm2) / (PARABOLA_FILL_FACTOR * chord.squaredLengthMm2);
  return clampValue(lean - (toeSlope * chord.riseMm) / chord.spanMm, -MAX_LEAN, MAX_LEAN);
}

const crownProfile = new Float64Array(COLUMN_COUNT);

/** Lays the chord and the crater's hollow, then adds the crown that brings the gain to the deposited area. */
function drawFace({ surfaceMm, substrate }, bead) {
  const { minColumn, maxColumn, minHeightMm, riseMm } = bead.chord;
  const firstColumn = Math.floor(minColumn) + 1;
  const lean = computeTotalLean(bead);
  const bulge = FLOODED_BULGE * bead.faults.flooding + CRATER_RIM_BULGE * bead.hollowFraction ** 2;
  const squaredHollowHalfWidth = CRATER_HALF_WIDTH ** 2 * Math.sqrt(bead.hollowFraction);
  let remainingMm = bead.depositedAreaMm2 / substrate.columnSpacingMm;
  let profileSum = 0;
  for (let column = firstColumn; column < maxColumn; column++) {
    const fraction = (column - minColumn) / (maxColumn - minColumn);
    const position = 2 * fraction - 1;
    const squaredPosition = position * position;
    const hollow =
      squaredPosition < squaredHollowHalfWidth ? 1 - squaredPosition / squaredHollowHalfWidth : 0;
    const heightMm = minHeightMm + riseMm * fraction - bead.craterDepthMm * hollow * hollow;
    remainingMm -= heightMm - surfaceMm[column];
    surfaceMm[column] = heightMm;
    crownProfile[column] = (1 - squaredPosition) * (1 + lean * position) * (1 + bulge * squaredPosition);
    profileSum += crownProfile[column];
  }
  for (let column = firstColumn; column < maxColumn; column++) {
    surfaceMm[column] += (remainingMm * crownProfile[column]) / profileSum;
  }
}

/** Slope at which the substrate climbs away from a toe, limited to 45° either way. */
function getOutwardSlopeRad({ heightsMm, columnSpacingMm }, toeColumn, direction) {
  const outerColumn = clampValue(toeColumn + direction * 2 * MIN_FLANK_COLUMNS, 0, COLUMN_COUNT - 1);
  const riseMm = interpolateColumns(heightsMm, outerColumn) - interpolateColumns(heightsMm, toeColumn);
  return Math.atan(clampValue(riseMm / (2 * MIN_FLANK_COLUMNS * columnSpacingMm), -1, 1));
}

/** Cuts a groove outside a toe, `depthMm` deep square to the plate. `direction` is -1 or 1, away from the bead. */
function cutUndercut({ surfaceMm, substrate }, toeColumn, direction, depthMm) {
  if (depthMm === 0) return;
  const slopeRad = getOutwardSlopeRad(substrate, toeColumn, direction);
  const depthColumns = depthMm / substrate.columnSpacingMm;
  const halfWidthColumns = UNDERCUT_HALF_WIDTH_PER_DEPTH * depthColumns * Math.cos(slopeRad);
  const tiltColumns = depthColumns * Math.sin(slopeRad);
  const innerColumns = Math.max(MIN_FLANK_COLUMNS, halfWidthColumns + tiltColumns);
  const outerColumns = Math.max(MIN_FLANK_COLUMNS, halfWidthColumns - tiltColumns);
  const verticalDepthMm = depthMm / Math.cos(slopeRad);
  for (let column = Math.round(toeColumn); column >= 0 && column < COLUMN_COUNT; column += direction) {
    const offsetColumns = direction * (column - toeColumn) - innerColumns;
    const flankPosition = offsetColumns / (offsetColumns < 0 ? innerColumns : outerColumns);
    if (flankPosition >= 1) break;
    if (flankPosition > -1) surfaceMm[column] -= verticalDepthMm * (1 - flankPosition * flankPosition) ** 1.5;
  }
}

/** The pool drains through a burn-through hole, which leaves a low rim that rolls down to the underside. */
function cutHole({ surfaceMm, undersideMm, substrate }, { chord, holeWidthMm }) {
  if (holeWidthMm === 0) return;
  const holePosition = holeWidthMm / chord.spanMm;
  for (let column = Math.floor(chord.minColumn) + 1; column < chord.maxColumn; column++) {
    const position = (2 * (column - chord.minColumn)) / (chord.maxColumn - chord.minColumn) - 1;
    const rimMm = interpolateLinear(surfaceMm[column], substrate.heightsMm[column], holePosition);
    const keptFraction = Math.sqrt(1 - computeRamp(Math.abs(position), 1, holePosition) ** 2);
    surfaceMm[column] = interpolateLinear(undersideMm[column], rimMm, keptFraction);
  }
}

function keepAboveUnderside({ surfaceMm, undersideMm }) {
  for (let column = 0; column < COLUMN_COUNT; column++) {
    if (surfaceMm[column] < undersideMm[column]) surfaceMm[column] = undersideMm[column];
  }
}

/** Rewrites `section.surfaceMm`. Short of a hole, it gains exactly the deposited area between the toes. */
export function drawSurface(section, bead) {
  const { chord, faults } = bead;
  section.surfaceMm.set(section.substrate.heightsMm);
  drawFace(section, bead);
  cutUndercut(section, chord.minColumn, -1, faults.undercutMinMm);
  cutUndercut(section, chord.maxColumn, 1, faults.undercutMaxMm);
  cutHole(section, bead);
  keepAboveUnderside(section);
}
