// The one bead geometry that the live scene, the 3D coupon, the cut and the inspection all read.
// It is a height field in the face frame: a grid of sections (along the joint) by columns (across it).

import { clampValue } from '../math/scalar.js';
import { MM_PER_INCH } from '../units/conversions.js';
import { getBaseHeightMm } from './jointProfile.js';

export const COUPON_LENGTH_IN = 6;
export const COUPON_LENGTH_MM = COUPON_LENGTH_IN * MM_PER_INCH;
export const SECTION_COUNT = 161;
export const SECTION_SPACING_MM = COUPON_LENGTH_MM / (SECTION_COUNT - 1);
export const SECTION_SPACING_IN = SECTION_SPACING_MM / MM_PER_INCH;
export const COLUMN_COUNT = 97;
export const ROOT_COLUMN_INDEX = (COLUMN_COUNT - 1) / 2;
/** Thin material gets narrow beads, so its columns are closer together. */
const COLUMN_SPACING_MM = { base: 0.2, perThicknessIn: 1, min: 0.25, max: 0.5 };

/**
 * What one pass left in each section. Every channel is 0 where the pass did not reach.
 * "Min" is the toe at the smaller `acrossMm` (a fillet's upper toe) and "max" is the other toe.
 */
export const SECTION_CHANNELS = [
  'depositedAreaMm2',
  'toeMinMm',
  'toeMaxMm',
  'undercutMinMm', // Depth of the groove beside the toe. The groove is also cut into `surfaceMm`.
  'undercutMaxMm',
  'coldLapMinMm', // Width of the unfused strip under the toe.
  'coldLapMaxMm',
  'overlapMinMm', // Width by which the metal rolled over the toe.
  'overlapMaxMm',
  'craterDepthMm',
  'holeWidthMm', // Width of a burn-through hole, centred between the toes.
  'travelSpeedMmPerS', // Speed of the arc as it passed; sets the ripples' spacing and shape.
  'weaveOffsetMm', // Offset of the arc from its weave's centre line as it passed.
  'heatInputJPerMm', // Sets the heat-affected zone and the heat tint.
  'shieldingLoss', // 0 with full gas cover, 1 with none; sets the soot.
  'wireWander', // 0 at a normal stickout, 1 when the wire's tip swings freely; makes the bead snake.
];

/** Each toe's channel names. `inwardSign` is the direction of `acrossMm` from the toe into the bead. */
export const TOE_CHANNELS = [
  {
    toe: 'toeMinMm',
    undercut: 'undercutMinMm',
    coldLap: 'coldLapMinMm',
    overlap: 'overlapMinMm',
    inwardSign: 1,
  },
  {
    toe: 'toeMaxMm',
    undercut: 'undercutMaxMm',
    coldLap: 'coldLapMaxMm',
    overlap: 'overlapMaxMm',
    inwardSign: -1,
  },
];

/**
 * @typedef {object} BeadLayer What one pass did. Grids are indexed `sectionIndex * COLUMN_COUNT + columnIndex`.
 * @property {Float32Array} surfaceMm Surface height after this pass.
 * @property {Float32Array} fusionDepthMm Melted depth below the surface that this pass started on.
 * @property {Record<string, Float32Array>} sections One array per name in SECTION_CHANNELS.
 * @property {{ distanceMm: number, acrossMm: number, depthMm: number, diameterMm: number }[]} pores
 *   `depthMm` is that of the pore's centre below `surfaceMm`.
 * @property {{ distanceMm: number, acrossMm: number, diameterMm: number }[]} spatter
 *
 * @typedef {import('./jointProfile.js').JointShape & { columnSpacingMm: number, layers: BeadLayer[] }} BeadGeometry
 */

function getColumnSpacingMm(thicknessIn) {
  const { base, perThicknessIn, min, max } = COLUMN_SPACING_MM;
  return clampValue(base + perThicknessIn * thicknessIn, min, max);
}

/** @returns {BeadGeometry} An unwelded joint. */
export function createBeadGeometry({ joint, thicknessIn, rootOpeningMm }) {
  return { joint, thicknessIn, rootOpeningMm, columnSpacingMm: getColumnSpacingMm(thicknessIn), layers: [] };
}

export function getColumnAcrossMm(geometry, columnIndex) {
  return (columnIndex - ROOT_COLUMN_INDEX) * geometry.columnSpacingMm;
}

/** Returns the index of the section nearest to `distanceMm`, clamped to the coupon. */
export function getSectionIndex(distanceMm) {
  return clampValue(Math.round(distanceMm / SECTION_SPACING_MM), 0, SECTION_COUNT - 1);
}

/** Returns one section of a layer's grid as a view, not a copy. */
export function getSectionRow(grid, sectionIndex) {
  return grid.subarray(sectionIndex * COLUMN_COUNT, (sectionIndex + 1) * COLUMN_COUNT);
}

/** Returns a section's surface heights after `layerCount` passes; 0 gives the unwelded joint. */
export function getSectionSurfaceMm(geometry, sectionIndex, layerCount = geometry.layers.length) {
  if (layerCount > 0) return getSectionRow(geometry.layers[layerCount - 1].surfaceMm, sectionIndex);
  return Float32Array.from({ length: COLUMN_COUNT }, (_, columnIndex) =>
    getBaseHeightMm(geometry, getColumnAcrossMm(geometry, columnIndex)),
  );
}
