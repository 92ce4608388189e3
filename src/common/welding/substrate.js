// The solid cross section that a pass is laid on. A point on it is addressed by `pathMm`, the length along
// the surface from the first column, because liquid spreads along a wall as it does along a floor.

import { clampValue } from '../math/scalar.js';
import { COLUMN_COUNT, ROOT_COLUMN_INDEX } from './beadGeometry.js';

const LAST_COLUMN_INDEX = COLUMN_COUNT - 1;

/** @param {Float32Array} heightsMm One height per column. */
export function createSubstrate(heightsMm, columnSpacingMm) {
  const pathsMm = new Float64Array(COLUMN_COUNT);
  const cumulativeAreasMm2 = new Float64Array(COLUMN_COUNT);
  for (let column = 1; column < COLUMN_COUNT; column++) {
    const riseMm = heightsMm[column] - heightsMm[column - 1];
    const meanHeightMm = heightsMm[column] - riseMm / 2;
    pathsMm[column] = pathsMm[column - 1] + Math.sqrt(columnSpacingMm * columnSpacingMm + riseMm * riseMm);
    cumulativeAreasMm2[column] = cumulativeAreasMm2[column - 1] + meanHeightMm * columnSpacingMm;
  }
  return { heightsMm, columnSpacingMm, pathsMm, cumulativeAreasMm2 };
}

/** Interpolates one of the substrate's arrays at a fractional `column` inside the grid. */
export function interpolateColumns(values, column) {
  const lowerColumn = column >= LAST_COLUMN_INDEX ? LAST_COLUMN_INDEX - 1 : column | 0;
  return values[lowerColumn] + (values[lowerColumn + 1] - values[lowerColumn]) * (column - lowerColumn);
}

/** Returns the fractional column at `acrossMm`, clamped to the grid. */
export function getColumnAtAcross(substrate, acrossMm) {
  return clampValue(ROOT_COLUMN_INDEX + acrossMm / substrate.columnSpacingMm, 0, LAST_COLUMN_INDEX);
}

/** Returns the fractional column at `pathMm`, clamped to the grid. */
export function getColumnAtPath({ pathsMm }, pathMm) {
  if (pathMm <= 0) return 0;
  if (pathMm >= pathsMm[LAST_COLUMN_INDEX]) return LAST_COLUMN_INDEX;
  let low = 0;
  let high = LAST_COLUMN_INDEX;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (pathsMm[middle] <= pathMm) low = middle;
    else high = middle;
  }
  return low + (pathMm - pathsMm[low]) / (pathsMm[high] - pathsMm[low]);
}

export function getPathMm(substrate, acrossMm) {
  return interpolateColumns(substrate.pathsMm, getColumnAtAcross(substrate, acrossMm));
}

export function getSubstrateHeightMm(substrate, acrossMm) {
  return interpolateColumns(substrate.heightsMm, getColumnAtAcross(substrate, acrossMm));
}
