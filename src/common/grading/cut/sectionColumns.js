// One section of the bead geometry, as heights per column in the face frame.

import {
  COLUMN_COUNT,
  getColumnAcrossMm,
  getSectionRow,
  getSectionSurfaceMm,
} from '../../welding/beadGeometry.js';
import { interpolateRow } from '../../welding/columnLookup.js';
import { convertFaceToPlateFrame } from '../../welding/jointPlates.js';

/** Thinner weld metal is rounding error from the coupon file. */
export const MIN_METAL_MM = 0.02;

/**
 * @typedef {object} PassColumns
 * @property {number} passIndex
 * @property {number} toeMinMm `acrossMm` of one toe; `toeMaxMm` is the other.
 * @property {Float32Array} toeSurfaceMm What the toes lie on: the start surface, less any undercut.
 * @property {Float32Array} startSurfaceMm The surface that the pass was laid on.
 * @property {Float32Array} floorMm The pass's fusion line.
 * @property {Float32Array} ceilingMm The pass's face, lowered where a later pass gouged it.
 * @property {Float32Array} remeltFloorMm Above this height, later passes melted the metal again.
 * @property {{ firstIndex: number, lastIndex: number }[]} spans Columns from toe to toe of each piece of metal.
 */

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

function getFloorHeightsMm(startSurfaceMm, fusionDepthMm, ceilingMm) {
  const floorMm = ceilingMm.slice();
  for (let index = 0; index < COLUMN_COUNT; index++) {
    const heightMm = startSurfaceMm[index] - fusionDepthMm[index];
    if (heightMm < floorMm[index]) floorMm[index] = heightMm;
  }
  return floorMm;
}

/**
 * @returns {{ acrossMm: Float32Array, baseMm: Float32Array, surfaceMm: Float32Array, passes: PassColumns[] }}
 *   `passes` holds only those that left metal in the section.
 */
export function readSectionColumns(geometry, sectionIndex) {
  const acrossMm = new Float32Array(COLUMN_COUNT).map((_, index) => getColumnAcrossMm(geometry, index));
  const surfaceMm = getSectionSurfaceMm(geometry, sectionIndex);
  const baseMm = getSectionSurfaceMm(geometry, sectionIndex, 0);
  const passes = [];
  let remeltFloorMm = new Float32Array(COLUMN_COUNT).fill(Infinity);
  for (let passIndex = geometry.layers.length - 1; passIndex >= 0; passIndex--) {
    const layer = geometry.layers[passIndex];
    const startSurfaceMm = passIndex === 0 ? baseMm : getSectionSurfaceMm(geometry, sectionIndex, passIndex);
    const ceilingMm = getLowerHeightsMm(getSectionRow(layer.surfaceMm, sectionIndex), surfaceMm);
    const fusionDepthMm = getSectionRow(layer.fusionDepthMm, sectionIndex);
    const floorMm = getFloorHeightsMm(startSurfaceMm, fusionDepthMm, ceilingMm);
    const spans = findMetalSpans(floorMm, ceilingMm);
    if (spans.length === 0) continue;
    passes.unshift({
      passIndex,
      toeMinMm: layer.sections.toeMinMm[sectionIndex],
      toeMaxMm: layer.sections.toeMaxMm[sectionIndex],
      toeSurfaceMm: getLowerHeightsMm(startSurfaceMm, ceilingMm),
      startSurfaceMm,
      floorMm,
      ceilingMm,
      remeltFloorMm,
      spans,
    });
    remeltFloorMm = getLowerHeightsMm(remeltFloorMm, floorMm);
  }
  return { acrossMm, baseMm, surfaceMm, passes };
}

/** Returns the plate-frame point of `heightsMm` at `acrossMm`. */
export function getSurfacePoint(geometry, heightsMm, acrossMm) {
  const heightMm = interpolateRow(geometry, heightsMm, acrossMm);
  return convertFaceToPlateFrame(geometry.joint, acrossMm, heightMm);
}
