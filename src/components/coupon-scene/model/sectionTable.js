// Packs a bead's per-section values into the rows of an RGBA float table, one texel per section.
// Values that must not shrink toward the bead's ends are stored with a weight of 1 where the bead is and
// 0 elsewhere; the shaders divide by the interpolated weight.

import { clampValue } from '../../../common/math/scalar.js';
import { SECTION_COUNT, SECTION_SPACING_MM } from '../../../common/welding/beadGeometry.js';

/**
 * heat: weight, centre, half width and heat input of all passes together, spread along the joint.
 * stain: shielding loss and melt-through, spread likewise.
 * hole: squared half width of a burn-through, and that times its centre.
 */
export const WELD_ROWS = { heat: 0, stain: 1, hole: 2 };
export const WELD_ROW_COUNT = Object.keys(WELD_ROWS).length;

/**
 * outline: weight, centre, squared half width, crater depth.
 * toes: undercut depth at the min and max toe, then the unfused width at each.
 * motion: ripple count since the coupon's start, travel speed, weave offset, shielding loss.
 */
export const LAYER_ROWS = { outline: 0, toes: 1, motion: 2 };
export const LAYER_ROW_COUNT = Object.keys(LAYER_ROWS).length;

/** Heat and soot fall to 1/e this far beyond the bead's ends. */
export const HEAT_SPREAD_MM = 3;

/** The puddle freezes in pulses, so ripple spacing grows with travel speed. Chosen to be visible on a phone. */
const RIPPLE_PERIOD_S = 0.26;
const RIPPLE_SPACING_RANGE_MM = { min: 0.9, max: 3 };

const ROW_LENGTH = SECTION_COUNT * 4;
const SPREAD_DECAY = Math.exp(-SECTION_SPACING_MM / HEAT_SPREAD_MM);
const SPREAD_GAIN = (1 - SPREAD_DECAY) / (1 + SPREAD_DECAY);

function writeTexel(texels, rowIndex, sectionIndex, values) {
  texels.set(values, rowIndex * ROW_LENGTH + sectionIndex * 4);
}

function writeLayerSection(texels, firstRowIndex, sections, index) {
  const halfWidthMm = (sections.toeMaxMm[index] - sections.toeMinMm[index]) / 2;
  writeTexel(texels, firstRowIndex + LAYER_ROWS.outline, index, [
    halfWidthMm > 0 ? 1 : 0,
    sections.toeMinMm[index] + halfWidthMm,
    halfWidthMm ** 2,
    sections.craterDepthMm[index],
  ]);
  writeTexel(texels, firstRowIndex + LAYER_ROWS.toes, index, [
    sections.undercutMinMm[index],
    sections.undercutMaxMm[index],
    Math.max(sections.overlapMinMm[index], sections.coldLapMinMm[index]),
    Math.max(sections.overlapMaxMm[index], sections.coldLapMaxMm[index]),
  ]);
}

/** The puddle reaches sections that the arc never passed over; they take the nearest speed. */
function writeMotionRow(texels, rowIndex, { travelSpeedMmPerS, weaveOffsetMm, shieldingLoss }) {
  const { min, max } = RIPPLE_SPACING_RANGE_MM;
  let speedMmPerS = travelSpeedMmPerS.find((speed) => speed > 0) ?? 0;
  let rippleCount = 0;
  for (let index = 0, offset = rowIndex * ROW_LENGTH; index < SECTION_COUNT; index++, offset += 4) {
    if (travelSpeedMmPerS[index] > 0) speedMmPerS = travelSpeedMmPerS[index];
    rippleCount += SECTION_SPACING_MM / clampValue(speedMmPerS * RIPPLE_PERIOD_S, min, max);
    texels[offset] = rippleCount;
    texels[offset + 1] = speedMmPerS;
    texels[offset + 2] = weaveOffsetMm[index];
    texels[offset + 3] = shieldingLoss[index];
  }
}

/** Returns what all passes together left in one section, or null if none reached it. */
function combineLayers(layers, index) {
  let combined = null;
  for (const { sections } of layers) {
    const toeMinMm = sections.toeMinMm[index];
    const toeMaxMm = sections.toeMaxMm[index];
    if (toeMaxMm <= toeMinMm) continue;
    combined ??= {
      toeMinMm,
      toeMaxMm,
      heatInputJPerMm: 0,
      shieldingLoss: 0,
      holeWidthMm: 0,
      holeAcrossMm: 0,
    };
    if (toeMinMm < combined.toeMinMm) combined.toeMinMm = toeMinMm;
    if (toeMaxMm > combined.toeMaxMm) combined.toeMaxMm = toeMaxMm;
    combined.heatInputJPerMm = Math.max(combined.heatInputJPerMm, sections.heatInputJPerMm[index]);
    combined.shieldingLoss = sections.shieldingLoss[index];
    combined.holeWidthMm = sections.holeWidthMm[index];
    combined.holeAcrossMm = (toeMinMm + toeMaxMm) / 2;
  }
  return combined;
}

/** Blurs one channel along the joint with a two-sided exponential kernel. */
function spreadChannel(source, target, firstOffset) {
  const endOffset = firstOffset + ROW_LENGTH;
  let sum = 0;
  for (let offset = firstOffset; offset < endOffset; offset += 4) {
    sum = sum * SPREAD_DECAY + source[offset];
    target[offset] = sum;
  }
  sum = 0;
  for (let offset = endOffset - 4; offset >= firstOffset; offset -= 4) {
    target[offset] = (target[offset] + sum) * SPREAD_GAIN;
    sum = (sum + source[offset]) * SPREAD_DECAY;
  }
}

/** @param {import('../../../common/welding/beadGeometry.js').BeadGeometry} geometry */
export function createSectionTable(geometry) {
  const { layers } = geometry;
  const rowCount = WELD_ROW_COUNT + layers.length * LAYER_ROW_COUNT;
  const texels = new Float32Array(rowCount * ROW_LENGTH);
  const unspreadTexels = new Float32Array(WELD_ROW_COUNT * ROW_LENGTH);

  function writeLayer(layerIndex, firstIndex, lastIndex) {
    const { sections } = layers[layerIndex];
    const firstRowIndex = WELD_ROW_COUNT + layerIndex * LAYER_ROW_COUNT;
    for (let index = firstIndex; index <= lastIndex; index++) {
      writeLayerSection(texels, firstRowIndex, sections, index);
    }
    writeMotionRow(texels, firstRowIndex + LAYER_ROWS.motion, sections);
  }

  function writeWeldSection(index) {
    const combined = combineLayers(layers, index);
    if (!combined) return;
    const halfWidthMm = (combined.toeMaxMm - combined.toeMinMm) / 2;
    const centerMm = combined.toeMinMm + halfWidthMm;
    const holeWeight = (combined.holeWidthMm / 2) ** 2;
    writeTexel(unspreadTexels, WELD_ROWS.heat, index, [1, centerMm, halfWidthMm, combined.heatInputJPerMm]);
    writeTexel(unspreadTexels, WELD_ROWS.stain, index, [combined.shieldingLoss]);
    writeTexel(texels, WELD_ROWS.hole, index, [holeWeight, holeWeight * combined.holeAcrossMm]);
  }

  function writeWeld(firstIndex, lastIndex) {
    for (let index = firstIndex; index <= lastIndex; index++) writeWeldSection(index);
    for (let channelIndex = 0; channelIndex < 4; channelIndex++) {
      spreadChannel(unspreadTexels, texels, WELD_ROWS.heat * ROW_LENGTH + channelIndex);
    }
    spreadChannel(unspreadTexels, texels, WELD_ROWS.stain * ROW_LENGTH);
  }

  layers.forEach((_, layerIndex) => writeLayer(layerIndex, 0, SECTION_COUNT - 1));
  writeWeld(0, SECTION_COUNT - 1);

  return {
    texels,
    rowCount,

    /** Reads a range of sections again after the last layer changed. */
    updateSections({ firstIndex, lastIndex }) {
      writeLayer(layers.length - 1, firstIndex, lastIndex);
      writeWeld(firstIndex, lastIndex);
    },
  };
}
