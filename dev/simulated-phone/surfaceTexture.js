// A seeded, tileable texture that resembles a worn wooden bench. One texel is one millimetre.

import { MathUtils } from 'three';
import { createRandom } from '../../src/common/math/random.js';

/** A power of two, so that coordinates wrap with a bit mask. */
const TEXTURE_SIZE = 512;

/** Value-noise octaves for each level of detail, finest first. Long cells make the wood grain. */
const OCTAVES_BY_LEVEL = [
  [{ cellWidth: 8, cellHeight: 4, amplitude: 0.16 }],
  [
    { cellWidth: 8, cellHeight: 8, amplitude: 0.2 },
    { cellWidth: 128, cellHeight: 8, amplitude: 0.16 },
  ],
  [{ cellWidth: 16, cellHeight: 16, amplitude: 0.16 }],
  [{ cellWidth: 64, cellHeight: 32, amplitude: 0.16 }],
];

function addOctave(texels, { cellWidth, cellHeight, amplitude }, random) {
  const columnCount = TEXTURE_SIZE / cellWidth;
  const rowCount = TEXTURE_SIZE / cellHeight;
  const lattice = Float32Array.from(
    { length: columnCount * rowCount },
    () => amplitude * (2 * random.sampleUniform() - 1),
  );
  for (let y = 0; y < TEXTURE_SIZE; y++) {
    const row = (y / cellHeight) | 0;
    const top = row * columnCount;
    const bottom = ((row + 1) % rowCount) * columnCount;
    const yWeight = MathUtils.smoothstep(y / cellHeight - row, 0, 1);
    for (let x = 0; x < TEXTURE_SIZE; x++) {
      const left = (x / cellWidth) | 0;
      const right = (left + 1) % columnCount;
      const xWeight = MathUtils.smoothstep(x / cellWidth - left, 0, 1);
      const upper = lattice[top + left] + xWeight * (lattice[top + right] - lattice[top + left]);
      const lower = lattice[bottom + left] + xWeight * (lattice[bottom + right] - lattice[bottom + left]);
      texels[y * TEXTURE_SIZE + x] += upper + yWeight * (lower - upper);
    }
  }
}

/**
 * Returns one reflectance map (mean 1) per level of detail. Each level omits the finest octaves of the one
 * before it, and all have the same size.
 */
export function createSurfaceTexture(seed) {
  const random = createRandom(seed);
  const texels = new Float32Array(TEXTURE_SIZE * TEXTURE_SIZE).fill(1);
  const levels = [];
  for (const octaves of [...OCTAVES_BY_LEVEL].reverse()) {
    octaves.forEach((octave) => addOctave(texels, octave, random));
    levels.unshift(texels.slice());
  }
  return levels;
}

const COORDINATE_MASK = TEXTURE_SIZE - 1;
/** Makes coordinates positive, so that `| 0` rounds them down. */
const COORDINATE_OFFSET = 1024 * TEXTURE_SIZE;

export function sampleTexture(texels, xMm, yMm) {
  const x = xMm + COORDINATE_OFFSET;
  const y = yMm + COORDINATE_OFFSET;
  const column = x | 0;
  const row = y | 0;
  const left = column & COORDINATE_MASK;
  const right = (column + 1) & COORDINATE_MASK;
  const top = (row & COORDINATE_MASK) * TEXTURE_SIZE;
  const bottom = ((row + 1) & COORDINATE_MASK) * TEXTURE_SIZE;
  const upper = texels[top + left] + (x - column) * (texels[top + right] - texels[top + left]);
  const lower = texels[bottom + left] + (x - column) * (texels[bottom + right] - texels[bottom + left]);
  return upper + (y - row) * (lower - upper);
}

/** The finest level is used up to this pixel footprint; each further level doubles it. */
const FINEST_FOOTPRINT_MM = 2;

/** Blends adjacent levels, because a seam between them would be a feature that moves with the camera. */
export function sampleLevels(levels, xMm, yMm, footprintMm) {
  let index = 0;
  while (index < levels.length - 1 && footprintMm > FINEST_FOOTPRINT_MM << (index + 1)) index++;
  const fineValue = sampleTexture(levels[index], xMm, yMm);
  const coarseWeight = footprintMm / (FINEST_FOOTPRINT_MM << index) - 1;
  if (coarseWeight <= 0 || index === levels.length - 1) return fineValue;
  return fineValue + coarseWeight * (sampleTexture(levels[index + 1], xMm, yMm) - fineValue);
}
