// The strip shows the joint square to its face, at true scale, with the start edge at the left.

import { formatPolyline } from '../../../common/math/svgPath.js';
import { COUPON_LENGTH_MM } from '../../../common/welding/beadGeometry.js';

/** @typedef {{ d: string, fill: string, stroke?: string, strokeWidth?: number }} StripShape The props of one Path. */

export const UNITS_PER_MM = 5;
export const HALF_HEIGHT_MM = 20;
/** Plate drawn beyond each end of the coupon, which keeps the bead's ends clear of the picture's edges. */
export const END_MARGIN_MM = 6;
const WIDTH_MM = COUPON_LENGTH_MM + 2 * END_MARGIN_MM;
export const STRIP_ASPECT_RATIO = WIDTH_MM / (2 * HALF_HEIGHT_MM);
export const STRIP_VIEW_BOX = `0 0 ${WIDTH_MM * UNITS_PER_MM} ${2 * HALF_HEIGHT_MM * UNITS_PER_MM}`;

export function getStripPoint(distanceMm, acrossMm) {
  return [(distanceMm + END_MARGIN_MM) * UNITS_PER_MM, (acrossMm + HALF_HEIGHT_MM) * UNITS_PER_MM];
}

export function createFilledShape(paths, fill, fillOpacity = 1) {
  return { d: paths.join(''), fill, fillOpacity };
}

export function createStrokedShape(paths, stroke, widthMm, strokeOpacity = 1) {
  return { d: paths.join(''), fill: 'none', stroke, strokeWidth: widthMm * UNITS_PER_MM, strokeOpacity };
}

/** Returns the outline of a band along `sections`. `getEdgesMm(section)` returns its two `acrossMm` edges. */
export function formatBand(sections, getEdgesMm) {
  const getEdgePoints = (edgeIndex) =>
    sections.map((section) => getStripPoint(section.distanceMm, getEdgesMm(section)[edgeIndex]));
  return `${formatPolyline([...getEdgePoints(0), ...getEdgePoints(1).reverse()])}Z`;
}
