// Frames the cut. One view holds every section of a weld, so the zoom stays steady while the cut moves.

import { MM_PER_INCH } from '../../units/conversions.js';
import { COLUMN_COUNT, getColumnAcrossMm, SECTION_COUNT } from '../../welding/beadGeometry.js';
import { convertFaceToPlateFrame } from '../../welding/jointPlates.js';
import { getBaseHeightMm } from '../../welding/jointProfile.js';
import { JOINTS } from '../../welding/options.js';
import { MIN_METAL_MM } from './sectionColumns.js';

/**
 * @typedef {{ minXMm: number, maxXMm: number, minYMm: number, maxYMm: number }} Bounds
 * @typedef {{ widthPx: number, heightPx: number, pxPerMm: number, rootXPx: number, rootYPx: number }} SectionView
 */

/** Bounds the zoom on the smallest beads. */
const MIN_HALF_WIDTH_MM = 2;
/** How much of a groove's backing bar is in the picture. */
const BACKING_DEPTH_MM = 3.5;

/** A thick plate may run out of the picture, so that a small bead on it stays large. */
const MAX_PLATE_DEPTH_PER_WELD_SIZE = 0.9;

/** Returns the unwelded surface and its highest point, in each column that was ever filled or gouged. */
function findEnvelopePoints(geometry) {
  const { surfaceMm } = geometry.layers.at(-1);
  const points = [];
  for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex++) {
    const acrossMm = getColumnAcrossMm(geometry, columnIndex);
    const baseMm = getBaseHeightMm(geometry, acrossMm);
    let minHeightMm = baseMm;
    let maxHeightMm = baseMm;
    for (let index = columnIndex; index < SECTION_COUNT * COLUMN_COUNT; index += COLUMN_COUNT) {
      if (surfaceMm[index] < minHeightMm) minHeightMm = surfaceMm[index];
      if (surfaceMm[index] > maxHeightMm) maxHeightMm = surfaceMm[index];
    }
    if (maxHeightMm - minHeightMm < MIN_METAL_MM) continue;
    points.push(convertFaceToPlateFrame(geometry.joint, acrossMm, baseMm));
    points.push(convertFaceToPlateFrame(geometry.joint, acrossMm, maxHeightMm));
  }
  return points;
}

/** @returns {Bounds} Every section's weld metal, and enough plate to hold its penetration. */
export function measureWeldBounds(geometry) {
  const points = findEnvelopePoints(geometry);
  const thicknessMm = geometry.thicknessIn * MM_PER_INCH;
  const xsMm = points.map(([xMm]) => xMm);
  const maxXMm = Math.max(MIN_HALF_WIDTH_MM, ...xsMm.map(Math.abs));
  const plateTopMm = ['lap', 'v_groove'].includes(geometry.joint) ? thicknessMm : 0;
  const maxYMm = Math.max(plateTopMm, ...points.map(([, yMm]) => yMm));
  const depthMm = Math.min(thicknessMm, MAX_PLATE_DEPTH_PER_WELD_SIZE * Math.max(maxXMm, maxYMm));
  if (JOINTS[geometry.joint].isFillet) {
    return { minXMm: Math.min(-depthMm, ...xsMm), maxXMm, minYMm: -depthMm, maxYMm };
  }
  const minYMm = geometry.joint === 'v_groove' ? -BACKING_DEPTH_MM : -depthMm;
  return { minXMm: -maxXMm, maxXMm, minYMm, maxYMm };
}

/**
 * Centres `bounds` in the area that `paddingPx` leaves, at the largest scale that fits.
 *
 * @param {{ top: number, right: number, bottom: number, left: number }} paddingPx
 * @returns {SectionView}
 */
export function createSectionView(bounds, { widthPx, heightPx }, paddingPx) {
  const { minXMm, maxXMm, minYMm, maxYMm } = bounds;
  const innerWidthPx = Math.max(1, widthPx - paddingPx.left - paddingPx.right);
  const innerHeightPx = Math.max(1, heightPx - paddingPx.top - paddingPx.bottom);
  const pxPerMm = Math.min(innerWidthPx / (maxXMm - minXMm), innerHeightPx / (maxYMm - minYMm));
  return {
    widthPx,
    heightPx,
    pxPerMm,
    rootXPx: paddingPx.left + (innerWidthPx - (minXMm + maxXMm) * pxPerMm) / 2,
    rootYPx: paddingPx.top + (innerHeightPx + (minYMm + maxYMm) * pxPerMm) / 2,
  };
}

/** Converts a plate-frame point to `[xPx, yPx]`, with y down. */
export function projectPoint(view, point) {
  return [view.rootXPx + point[0] * view.pxPerMm, view.rootYPx - point[1] * view.pxPerMm];
}
