// One section of the bead geometry, as heights per column in the face frame.

import { clampValue, interpolateLinear } from '../../math/scalar.js';
import { MM_PER_INCH } from '../../units/conversions.js';
import {
  COLUMN_COUNT,
  getColumnAcrossMm,
  getSectionRow,
  getSectionSurfaceMm,
  ROOT_COLUMN_INDEX,
} from '../../welding/beadGeometry.js';
import { getPlateOutlines } from '../../welding/jointPlates.js';

/** Thinner weld metal is rounding error from the coupon file. */
export const MIN_METAL_MM = 0.02;

/**
 * @typedef {object} PassColumns
 * @property {number} passIndex
 * @property {Float32Array} startSurfaceMm The surface that the pass was laid on.
 * @property {Float32Array} floorMm The pass's fusion line.
 * @property {Float32Array} ceilingMm The pass's face, lowered where a later pass gouged it.
 * @property {Float32Array} remeltFloorMm Above this height, later passes melted the metal again.
 * @property {{ firstIndex: number, lastIndex: number }[]} spans Columns from toe to toe of each piece of metal.
 */

/** Returns, per column, the height at which a line into the metal leaves the back of the joint. */
function getBackHeightsMm(geometry, acrossMm) {
  const thicknessMm = geometry.thicknessIn * MM_PER_INCH;
  if (geometry.joint === 'bead_on_plate') return acrossMm.map(() => -thicknessMm);
  if (geometry.joint === 'v_groove') {
    const [backingMinXMm, backingMinYMm] = getPlateOutlines(geometry).at(-1)[0];
    return acrossMm.map((across) => (Math.abs(across) < -backingMinXMm ? backingMinYMm : 0));
  }
  const diagonalMm = Math.SQRT2 * thicknessMm;
  const isBehindUpright = (across) => geometry.joint === 't_joint' && across < -diagonalMm / 2;
  return acrossMm.map((across) => (isBehindUpright(across) ? -across : across) - diagonalMm);
}

function findMetalSpans(floorMm, ceilingMm) {
  const spans = [];
  for (let index = 1; index < COLUMN_COUNT - 1; index++) {
    if (ceilingMm[index] - floorMm[index] < MIN_METAL_MM) continue;
    const lastSpan = spans[spans.length - 1];
    if (lastSpan?.lastIndex === index) lastSpan.lastIndex = index + 1;
    else spans.push({ firstIndex: index - 1, lastIndex: index + 1 });
  }
  return spans;
}

function getLowerHeightsMm(firstMm, secondMm) {
  const lowerMm = firstMm.slice();
  for (let index = 0; index < COLUMN_COUNT; index++) {
    if (secondMm[index] < lowerMm[index]) lowerMm[index] = secondMm[index];
  }
  return lowerMm;
}

function getFloorHeightsMm(startSurfaceMm, fusionDepthMm, backMm) {
  const floorMm = backMm.slice();
  for (let index = 0; index < COLUMN_COUNT; index++) {
    const heightMm = startSurfaceMm[index] - fusionDepthMm[index];
    if (heightMm > floorMm[index]) floorMm[index] = heightMm;
  }
  return floorMm;
}

/**
 * @returns {{ acrossMm: Float32Array, surfaceMm: Float32Array, passes: PassColumns[] }}
 *   `passes` holds only those that left metal in the section.
 */
export function readSectionColumns(geometry, sectionIndex) {
  const acrossMm = new Float32Array(COLUMN_COUNT).map((_, index) => getColumnAcrossMm(geometry, index));
  const backMm = getBackHeightsMm(geometry, acrossMm);
  const surfaceMm = getSectionSurfaceMm(geometry, sectionIndex);
  const passes = [];
  let remeltFloorMm = new Float32Array(COLUMN_COUNT).fill(Infinity);
  for (let passIndex = geometry.layers.length - 1; passIndex >= 0; passIndex--) {
    const layer = geometry.layers[passIndex];
    const startSurfaceMm = getSectionSurfaceMm(geometry, sectionIndex, passIndex);
    const ceilingMm = getLowerHeightsMm(getSectionRow(layer.surfaceMm, sectionIndex), surfaceMm);
    const fusionDepthMm = getSectionRow(layer.fusionDepthMm, sectionIndex);
    const floorMm = getLowerHeightsMm(getFloorHeightsMm(startSurfaceMm, fusionDepthMm, backMm), ceilingMm);
    const spans = findMetalSpans(floorMm, ceilingMm);
    if (spans.length === 0) continue;
    passes.unshift({ passIndex, startSurfaceMm, floorMm, ceilingMm, remeltFloorMm, spans });
    remeltFloorMm = getLowerHeightsMm(remeltFloorMm, floorMm);
  }
  return { acrossMm, surfaceMm, passes };
}

/** Returns the index of the column nearest to `acrossMm`, clamped to the grid. */
export function getNearestColumnIndex(geometry, acrossMm) {
  return clampValue(Math.round(acrossMm / geometry.columnSpacingMm) + ROOT_COLUMN_INDEX, 0, COLUMN_COUNT - 1);
}

/** Interpolates `heightsMm` between the two columns on either side of `acrossMm`. */
export function interpolateHeightMm(geometry, heightsMm, acrossMm) {
  const position = clampValue(acrossMm / geometry.columnSpacingMm + ROOT_COLUMN_INDEX, 0, COLUMN_COUNT - 1);
  const index = Math.min(Math.floor(position), COLUMN_COUNT - 2);
  return interpolateLinear(heightsMm[index], heightsMm[index + 1], position - index);
}
