// The rows of the section table (sectionTable.js) that describe all passes together.

import { computeRamp } from '../../../common/math/scalar.js';
import { COLUMN_COUNT, getColumnAcrossMm, SECTION_SPACING_MM } from '../../../common/welding/beadGeometry.js';
import { getNearestColumnIndex } from '../../../common/welding/columnLookup.js';
import { getUndersideHeightMm } from '../../../common/welding/jointPlates.js';
import { getBaseHeightMm } from '../../../common/welding/jointProfile.js';
import { getSootFraction } from './layerRows.js';

/**
 * heat: weight, centre, half width and heat input, spread along the joint.
 * stain: shielding loss and melt-through, spread likewise.
 * hole: squared half width of a burn-through, and that times its centre.
 */
export const WELD_ROWS = { heat: 0, stain: 1, hole: 2 };
export const WELD_ROW_COUNT = Object.keys(WELD_ROWS).length;

/** Heat and soot fall to 1/e this far beyond the bead's ends. */
export const HEAT_SPREAD_MM = 3;
const SPREAD_DECAY = Math.exp(-SECTION_SPACING_MM / HEAT_SPREAD_MM);
const SPREAD_GAIN = (1 - SPREAD_DECAY) / (1 + SPREAD_DECAY);

/** The back starts to sag when fusion reaches this fraction of the metal's depth. */
const MELT_THROUGH_START_FRACTION = 0.65;

/** Returns what all passes together left in one section, or null if none reached it. */
function combineLayers(layers, index) {
  let toeMinMm = Infinity;
  let toeMaxMm = -Infinity;
  let heatInputJPerMm = 0;
  let topSections = null;
  for (let layerIndex = 0; layerIndex < layers.length; layerIndex++) {
    const { sections } = layers[layerIndex];
    if (sections.toeMaxMm[index] <= sections.toeMinMm[index]) continue;
    topSections = sections;
    if (sections.toeMinMm[index] < toeMinMm) toeMinMm = sections.toeMinMm[index];
    if (sections.toeMaxMm[index] > toeMaxMm) toeMaxMm = sections.toeMaxMm[index];
    if (sections.heatInputJPerMm[index] > heatInputJPerMm) heatInputJPerMm = sections.heatInputJPerMm[index];
  }
  return topSections && { toeMinMm, toeMaxMm, heatInputJPerMm, topSections };
}

/** Returns 0 while the back of the plate is unmarked, and 1 when the root pass has melted through to it. */
function measureMeltThrough(geometry, index) {
  const { sections, fusionDepthMm } = geometry.layers[0];
  const centerMm = (sections.toeMinMm[index] + sections.toeMaxMm[index]) / 2;
  const columnIndex = getNearestColumnIndex(geometry, centerMm);
  const depthMm = fusionDepthMm[index * COLUMN_COUNT + columnIndex];
  if (!depthMm) return 0;
  const acrossMm = getColumnAcrossMm(geometry, columnIndex);
  const metalMm = getBaseHeightMm(geometry, acrossMm) - getUndersideHeightMm(geometry, acrossMm);
  return computeRamp(depthMm / metalMm, MELT_THROUGH_START_FRACTION, 1);
}

/** Blurs the first `channelCount` channels along the joint, with a two-sided exponential kernel. */
function spreadRow(source, target, channelCount) {
  const { length } = source;
  for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
    let sum = 0;
    for (let offset = channelIndex; offset < length; offset += 4) {
      sum = sum * SPREAD_DECAY + source[offset];
      target[offset] = sum;
    }
    sum = 0;
    for (let offset = length - 4 + channelIndex; offset >= 0; offset -= 4) {
      target[offset] = (target[offset] + sum) * SPREAD_GAIN;
      sum = (sum + source[offset]) * SPREAD_DECAY;
    }
  }
}

/** Returns a function that updates `rows`, in the order of WELD_ROWS, after a range of sections changed. */
export function createWeldRowWriter(rows, geometry) {
  const unspreadHeat = rows[WELD_ROWS.heat].slice();
  const unspreadStain = rows[WELD_ROWS.stain].slice();

  function writeSection(index) {
    const combined = combineLayers(geometry.layers, index);
    if (!combined) return;
    const { toeMinMm, toeMaxMm, heatInputJPerMm, topSections } = combined;
    const holeWeight = (topSections.holeWidthMm[index] / 2) ** 2;
    const holeAcrossMm = (topSections.toeMinMm[index] + topSections.toeMaxMm[index]) / 2;
    unspreadHeat.set([1, (toeMinMm + toeMaxMm) / 2, (toeMaxMm - toeMinMm) / 2, heatInputJPerMm], 4 * index);
    unspreadStain.set([getSootFraction(topSections, index), measureMeltThrough(geometry, index)], 4 * index);
    rows[WELD_ROWS.hole].set([holeWeight, holeWeight * holeAcrossMm], 4 * index);
  }

  return function writeWeldRows({ firstIndex, lastIndex }) {
    for (let index = firstIndex; index <= lastIndex; index++) writeSection(index);
    spreadRow(unspreadHeat, rows[WELD_ROWS.heat], 4);
    spreadRow(unspreadStain, rows[WELD_ROWS.stain], 2);
  };
}
