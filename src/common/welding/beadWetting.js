// Where liquid metal comes to rest in one cross section. Surface tension makes it meet the solid at the same
// contact angle whatever the solid's shape, so one rule gives a crowned bead on plate, a nearly flat fillet
// and a level or concave groove pass.

import { invertFunction } from '../math/bisection.js';
import { clampValue, RADIANS_PER_DEGREE } from '../math/scalar.js';
import { COLUMN_COUNT } from './beadGeometry.js';
import { interpolateColumns } from './columnLookup.js';
import { getColumnAtPath } from './substrate.js';

/**
 * @typedef {object} Chord The straight line between a bead's toes.
 * @property {number} minColumn Fractional column of the toe at the smaller `acrossMm`.
 * @property {number} maxColumn
 * @property {number} minHeightMm Height of the toe at `minColumn`.
 * @property {number} riseMm Height of the other toe above it.
 * @property {number} spanMm Distance between the toes along `acrossMm`.
 * @property {number} squaredLengthMm2
 * @property {number} valleyAreaMm2 Area between the chord and the substrate; negative over a ridge.
 * @property {number} valleyRad Base angle of the isosceles triangle with that area: 45° in a T-joint.
 */

/** Area under a parabola, over its width times its height. */
export const PARABOLA_FILL_FACTOR = 2 / 3;
// The most concave and the most convex face, as its angle to the chord at a toe.
const MIN_FACE_RAD = -45 * RADIANS_PER_DEGREE;
const MAX_FACE_RAD = 120 * RADIANS_PER_DEGREE;
const SQUARE_CORNER_VALLEY_RAD = Math.PI / 4;
/** A corner's hot walls draw the liquid out, which removes this fraction of the face's curvature. */
const CORNER_FLATTENING = 0.6;
/** The pool freezes from its walls inward, which leaves a corner's face convex by this angle. */
const CORNER_CROWN_RAD = 4 * RADIANS_PER_DEGREE;
/** Longer than the surface from the middle of any grid to its edge. */
const MAX_HALF_PATH_MM = 64;
const BISECTION_COUNT = 8;

/** Height of a parabolic bead on flat plate. */
export function computeBeadHeightMm(areaMm2, widthMm) {
  return areaMm2 / (PARABOLA_FILL_FACTOR * widthMm);
}

/** Contact angle of a bead of `areaMm2` that is `widthMm` wide on flat plate. */
export function computeContactAngleRad(areaMm2, widthMm) {
  return 2 * Math.atan((2 * computeBeadHeightMm(areaMm2, widthMm)) / widthMm);
}

/** Returns 0 on flat plate, and 1 in a square corner or anything narrower. */
export function getConfinement(chord) {
  return clampValue(chord.valleyRad / SQUARE_CORNER_VALLEY_RAD, 0, 1);
}

function createChord({ heightsMm, cumulativeAreasMm2, columnSpacingMm }, minColumn, maxColumn) {
  const minHeightMm = interpolateColumns(heightsMm, minColumn);
  const riseMm = interpolateColumns(heightsMm, maxColumn) - minHeightMm;
  const spanMm = (maxColumn - minColumn) * columnSpacingMm;
  const squaredLengthMm2 = spanMm * spanMm + riseMm * riseMm;
  const solidAreaMm2 =
    interpolateColumns(cumulativeAreasMm2, maxColumn) - interpolateColumns(cumulativeAreasMm2, minColumn);
  const valleyAreaMm2 = (minHeightMm + riseMm / 2) * spanMm - solidAreaMm2;
  const valleyRad = Math.atan2(4 * valleyAreaMm2, squaredLengthMm2);
  return { minColumn, maxColumn, minHeightMm, riseMm, spanMm, squaredLengthMm2, valleyAreaMm2, valleyRad };
}

function computeHeldAreaMm2(chord, contactAngleRad) {
  // The thin liquid at a bead's ends has a small contact angle, and clings to the walls instead.
  const cornerEffect = getConfinement(chord) * Math.min(1, contactAngleRad / SQUARE_CORNER_VALLEY_RAD) ** 2;
  const freeFaceRad =
    (contactAngleRad - chord.valleyRad) * (1 - CORNER_FLATTENING * cornerEffect) +
    CORNER_CROWN_RAD * cornerEffect;
  const crownPerLength = Math.tan(clampValue(freeFaceRad, MIN_FACE_RAD, MAX_FACE_RAD) / 2) / 2;
  return chord.valleyAreaMm2 + PARABOLA_FILL_FACTOR * crownPerLength * chord.squaredLengthMm2;
}

/**
 * Spreads `areaMm2` of liquid equally both ways from `centerPathMm` until it meets `contactAngleRad`,
 * or has run `maxHalfPathMm` along the surface.
 *
 * @returns {Chord}
 */
export function findWettedChord(
  substrate,
  { centerPathMm, areaMm2, contactAngleRad, maxHalfPathMm = MAX_HALF_PATH_MM },
) {
  const centerColumn = clampValue(getColumnAtPath(substrate, centerPathMm), 1, COLUMN_COUNT - 2);
  // Even on a steep wall the toes stay a column from the centre, so that the grid can hold the metal.
  const spreadLiquid = (halfPathMm) =>
    createChord(
      substrate,
      Math.min(centerColumn - 1, getColumnAtPath(substrate, centerPathMm - halfPathMm)),
      Math.max(centerColumn + 1, getColumnAtPath(substrate, centerPathMm + halfPathMm)),
    );
  const computeAreaMm2 = (halfPathMm) => computeHeldAreaMm2(spreadLiquid(halfPathMm), contactAngleRad);
  const search = { min: 0, max: maxHalfPathMm, iterationCount: BISECTION_COUNT };
  return spreadLiquid(invertFunction(computeAreaMm2, areaMm2, search));
}
