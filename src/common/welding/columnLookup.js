// From `acrossMm` to the columns of the bead geometry. `grid` is anything with a `columnSpacingMm`.

import { clampValue } from '../math/scalar.js';
import { COLUMN_COUNT, ROOT_COLUMN_INDEX } from './beadGeometry.js';

export const LAST_COLUMN_INDEX = COLUMN_COUNT - 1;

/** Returns the fractional column at `acrossMm`, clamped to the grid. */
export function getColumnAtAcross(grid, acrossMm) {
  return clampValue(ROOT_COLUMN_INDEX + acrossMm / grid.columnSpacingMm, 0, LAST_COLUMN_INDEX);
}

export function getNearestColumnIndex(grid, acrossMm) {
  return Math.round(getColumnAtAcross(grid, acrossMm));
}

/** Returns the first and last column between two `acrossMm` values. */
export function getColumnRange({ columnSpacingMm }, minMm, maxMm) {
  return [
    Math.max(0, Math.ceil(minMm / columnSpacingMm) + ROOT_COLUMN_INDEX),
    Math.min(LAST_COLUMN_INDEX, Math.floor(maxMm / columnSpacingMm) + ROOT_COLUMN_INDEX),
  ];
}

/** Interpolates an array of one value per column at a fractional `column` inside the grid. */
export function interpolateColumns(values, column) {
  const lowerColumn = column >= LAST_COLUMN_INDEX ? LAST_COLUMN_INDEX - 1 : column | 0;
  return values[lowerColumn] + (values[lowerColumn + 1] - values[lowerColumn]) * (column - lowerColumn);
}

/** Interpolates an array of one value per column at `acrossMm`. */
export function interpolateRow(grid, values, acrossMm) {
  return interpolateColumns(values, getColumnAtAcross(grid, acrossMm));
}
