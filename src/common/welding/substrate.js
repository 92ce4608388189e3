// The solid cross section that a pass is laid on. A point on it is addressed by `pathMm`, the length along
// the surface from the first column, because liquid spreads along a wall as it does along a floor.

import { COLUMN_COUNT } from './beadGeometry.js';
import { interpolateRow, LAST_COLUMN_INDEX } from './columnLookup.js';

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
  return interpolateRow(substrate, substrate.pathsMm, acrossMm);
}
