// Measures one cross section of the bead geometry, as an inspector would with gauges and an etched cut.

import { clampValue } from '../math/scalar.js';
import { computeSum } from '../math/statistics.js';
import { MM_PER_INCH } from '../units/conversions.js';
import {
  COLUMN_COUNT,
  getColumnAcrossMm,
  getSectionIndex,
  getSectionSurfaceMm,
  ROOT_COLUMN_INDEX,
} from '../welding/beadGeometry.js';
import { getColumnRange } from '../welding/columnLookup.js';
import { getBaseHeightMm, getGrooveOpeningMm } from '../welding/jointProfile.js';
import { JOINTS } from '../welding/options.js';

/** Theoretical throat of a fillet, as a share of its smaller leg. */
export const THROAT_PER_LEG = 0.707;

/**
 * @typedef {object} SectionMeasurements A field is null where it does not apply to the joint.
 * @property {boolean} hasWeld False where no pass reached; sizes are then 0.
 * @property {number} toeMinMm `acrossMm` of the outermost toes, with `toeMaxMm`.
 * @property {number} widthMm Toe to toe.
 * @property {?number} heightMm Above the plate surface. Negative in a groove that is not yet full.
 * @property {?number} leg1Mm On the bottom plate; `leg2Mm` is on the other.
 * @property {?number} throatMm
 * @property {?number} convexityMm Of a fillet's face, above the line between its toes.
 * @property {?number} underfillMm Of a groove's lowest point, below the plate surface.
 * @property {number} penetrationMm Below the joint root; for a bead on plate, at its deepest.
 * @property {number} penetrationAcrossMm Where `penetrationMm` was measured.
 * @property {number} depositedAreaMm2
 */

export function hasDeposit(layer, sectionIndex) {
  return layer.sections.depositedAreaMm2[sectionIndex] > 0;
}

/** Returns the largest positive `getValue(columnIndex)` between the toes, and its column; else 0 at the root. */
function findMaxBetweenToes(geometry, { toeMinMm, toeMaxMm }, getValue) {
  const [firstIndex, lastIndex] = getColumnRange(geometry, toeMinMm, toeMaxMm);
  const max = { value: 0, columnIndex: ROOT_COLUMN_INDEX };
  for (let columnIndex = firstIndex; columnIndex <= lastIndex; columnIndex++) {
    const value = getValue(columnIndex);
    if (value <= max.value) continue;
    max.value = value;
    max.columnIndex = columnIndex;
  }
  return max;
}

/** Returns how far below the unwelded surface any pass melted in one column. */
function measureFusionDepthMm(geometry, sectionIndex, columnIndex) {
  const cellIndex = sectionIndex * COLUMN_COUNT + columnIndex;
  const baseMm = getBaseHeightMm(geometry, getColumnAcrossMm(geometry, columnIndex));
  let surfaceMm = baseMm;
  let depthMm = 0;
  for (const layer of geometry.layers) {
    const meltedMm = layer.fusionDepthMm[cellIndex];
    if (meltedMm > 0) depthMm = Math.max(depthMm, baseMm - surfaceMm + meltedMm);
    surfaceMm = layer.surfaceMm[cellIndex];
  }
  return depthMm;
}

function measureFillet(geometry, sectionIndex, toes) {
  const surfaceMm = getSectionSurfaceMm(geometry, sectionIndex);
  const maxLeg2Mm = geometry.joint === 'lap' ? geometry.thicknessIn * MM_PER_INCH : Infinity;
  const leg1Mm = Math.max(0, Math.SQRT2 * toes.toeMaxMm);
  const leg2Mm = clampValue(-Math.SQRT2 * toes.toeMinMm, 0, maxLeg2Mm);
  const startHeightMm = getBaseHeightMm(geometry, toes.toeMinMm);
  const runMm = toes.toeMaxMm - toes.toeMinMm;
  const riseMm = getBaseHeightMm(geometry, toes.toeMaxMm) - startHeightMm;
  const widthMm = Math.hypot(runMm, riseMm);
  const getHeightAboveChordMm = (columnIndex) =>
    ((surfaceMm[columnIndex] - startHeightMm) * runMm -
      (getColumnAcrossMm(geometry, columnIndex) - toes.toeMinMm) * riseMm) /
    widthMm;
  return {
    widthMm,
    leg1Mm,
    leg2Mm,
    throatMm: THROAT_PER_LEG * Math.min(leg1Mm, leg2Mm),
    convexityMm: widthMm > 0 ? findMaxBetweenToes(geometry, toes, getHeightAboveChordMm).value : 0,
  };
}

function measurePlateBead(geometry, sectionIndex, toes) {
  const surfaceMm = getSectionSurfaceMm(geometry, sectionIndex);
  const deepest = findMaxBetweenToes(geometry, toes, (columnIndex) =>
    measureFusionDepthMm(geometry, sectionIndex, columnIndex),
  );
  return {
    heightMm: findMaxBetweenToes(geometry, toes, (columnIndex) => surfaceMm[columnIndex]).value,
    penetrationMm: Math.min(deepest.value, geometry.thicknessIn * MM_PER_INCH),
    penetrationAcrossMm: getColumnAcrossMm(geometry, deepest.columnIndex),
  };
}

function measureGroove(geometry, sectionIndex, toes) {
  const surfaceMm = getSectionSurfaceMm(geometry, sectionIndex);
  const thicknessMm = geometry.thicknessIn * MM_PER_INCH;
  const halfOpeningMm = getGrooveOpeningMm(geometry) / 2;
  const [firstIndex, lastIndex] = getColumnRange(geometry, -halfOpeningMm, halfOpeningMm);
  return {
    heightMm: findMaxBetweenToes(geometry, toes, (columnIndex) => surfaceMm[columnIndex]).value - thicknessMm,
    underfillMm: Math.max(0, thicknessMm - Math.min(...surfaceMm.subarray(firstIndex, lastIndex + 1))),
  };
}

function measureShape(geometry, sectionIndex, toes) {
  if (JOINTS[geometry.joint].isFillet) return measureFillet(geometry, sectionIndex, toes);
  return (geometry.joint === 'v_groove' ? measureGroove : measurePlateBead)(geometry, sectionIndex, toes);
}

/** @returns {SectionMeasurements} Of the section nearest to `distanceMm`. */
export function measureSection(geometry, distanceMm) {
  const sectionIndex = getSectionIndex(distanceMm);
  const layers = geometry.layers.filter((layer) => hasDeposit(layer, sectionIndex));
  const readChannel = (name) => layers.map(({ sections }) => sections[name][sectionIndex]);
  const hasWeld = layers.length > 0;
  const toes = {
    toeMinMm: hasWeld ? Math.min(...readChannel('toeMinMm')) : 0,
    toeMaxMm: hasWeld ? Math.max(...readChannel('toeMaxMm')) : 0,
  };
  return {
    hasWeld,
    ...toes,
    widthMm: toes.toeMaxMm - toes.toeMinMm,
    heightMm: null,
    leg1Mm: null,
    leg2Mm: null,
    throatMm: null,
    convexityMm: null,
    underfillMm: null,
    penetrationMm: measureFusionDepthMm(geometry, sectionIndex, ROOT_COLUMN_INDEX),
    penetrationAcrossMm: 0,
    depositedAreaMm2: computeSum(readChannel('depositedAreaMm2')),
    ...measureShape(geometry, sectionIndex, toes),
  };
}
