import { FRAME_HEIGHT, FRAME_WIDTH } from '../frameFormat.js';
import { PATCH_SIZE_PX } from './patchTemplate.js';

// A candidate patch is 2 x 2 blocks, so neighbouring candidates share their gradient sums.
const BLOCK_SIZE_PX = PATCH_SIZE_PX / 2;
/** Keeps each patch's gradients inside the frame, and leaves a whole number of blocks. */
const MARGIN_PX = 4;
const COLUMN_COUNT = (FRAME_WIDTH - 2 * MARGIN_PX) / BLOCK_SIZE_PX;
const ROW_COUNT = (FRAME_HEIGHT - 2 * MARGIN_PX) / BLOCK_SIZE_PX;
const BLOCK_COUNT = COLUMN_COUNT * ROW_COUNT;
const PATCH_BLOCK_OFFSETS = [0, 1, COLUMN_COUNT, COLUMN_COUNT + 1];

// One patch is taken from each cell of this grid, which spreads the features over the frame.
const CELL_COLUMN_COUNT = 5;
const CELL_ROW_COUNT = 8;
export const MAX_FEATURE_COUNT = CELL_COLUMN_COUNT * CELL_ROW_COUNT;
/** With no more patches than this from the grid, textured cells supply further ones. */
const SUFFICIENT_PATCH_COUNT = 30;

/** One pixel in each row and each column of a block: a quarter of the work, and no thin line is missed. */
export const SPARSE_SAMPLING = [1, FRAME_WIDTH + 3, 2 * FRAME_WIDTH, 3 * FRAME_WIDTH + 2];
export const DENSE_SAMPLING = Array.from(
  { length: BLOCK_SIZE_PX ** 2 },
  (_, index) => Math.floor(index / BLOCK_SIZE_PX) * FRAME_WIDTH + (index % BLOCK_SIZE_PX),
);

/** Lets an edge win where there is no corner. */
const EDGE_SCORE_WEIGHT = 0.05;
/** A first, permissive test against sensor noise. patchTemplate.js applies the exact one. */
const MIN_SCORE_TO_NOISE_RATIO = 1.3;

const [sumsX, sumsY, sumsXX, sumsXY, sumsYY] = Array.from({ length: 5 }, () => new Int32Array(BLOCK_COUNT));
/** Indexed by the patch's top left block. */
const scores = new Float32Array(BLOCK_COUNT);
const isBlockUsed = new Uint8Array(BLOCK_COUNT);

const getLeftPx = (blockIndex) => MARGIN_PX + (blockIndex % COLUMN_COUNT) * BLOCK_SIZE_PX;
const getTopPx = (blockIndex) => MARGIN_PX + Math.floor(blockIndex / COLUMN_COUNT) * BLOCK_SIZE_PX;
const BLOCK_PIXEL_OFFSETS = Int32Array.from(
  scores,
  (_, index) => getTopPx(index) * FRAME_WIDTH + getLeftPx(index),
);

/** Returns, for each grid cell, the top left blocks of its candidate patches. */
function groupPatchesByCell() {
  const cells = Array.from({ length: MAX_FEATURE_COUNT }, () => []);
  for (let row = 0; row < ROW_COUNT - 1; row++) {
    for (let column = 0; column < COLUMN_COUNT - 1; column++) {
      const cellRow = Math.floor((row * CELL_ROW_COUNT) / (ROW_COUNT - 1));
      const cellColumn = Math.floor((column * CELL_COLUMN_COUNT) / (COLUMN_COUNT - 1));
      cells[cellRow * CELL_COLUMN_COUNT + cellColumn].push(row * COLUMN_COUNT + column);
    }
  }
  return cells;
}

const PATCHES_BY_CELL = groupPatchesByCell();
const ALL_PATCHES = PATCHES_BY_CELL.flat();

function sumBlockGradients(pixels, sampling) {
  const stride = FRAME_WIDTH;
  for (let blockIndex = 0; blockIndex < BLOCK_COUNT; blockIndex++) {
    const blockOffset = BLOCK_PIXEL_OFFSETS[blockIndex];
    let sumX = 0;
    let sumY = 0;
    let sumXX = 0;
    let sumXY = 0;
    let sumYY = 0;
    for (let sampleIndex = sampling.length - 1; sampleIndex >= 0; sampleIndex--) {
      const offset = blockOffset + sampling[sampleIndex];
      const x = pixels[offset + 1] - pixels[offset - 1];
      const y = pixels[offset + stride] - pixels[offset - stride];
      sumX += x;
      sumY += y;
      sumXX += x * x;
      sumXY += x * y;
      sumYY += y * y;
    }
    sumsX[blockIndex] = sumX;
    sumsY[blockIndex] = sumY;
    sumsXX[blockIndex] = sumXX;
    sumsXY[blockIndex] = sumXY;
    sumsYY[blockIndex] = sumYY;
  }
}

const sumPatch = (sums, top, bottom) => sums[top] + sums[top + 1] + sums[bottom] + sums[bottom + 1];

/** Shi-Tomasi score from the gradients' covariance, so that the even slope of a shadow scores nothing. */
function scorePatch(top, sampleCount) {
  const bottom = top + COLUMN_COUNT;
  const meanX = sumPatch(sumsX, top, bottom) / sampleCount;
  const meanY = sumPatch(sumsY, top, bottom) / sampleCount;
  const xx = sumPatch(sumsXX, top, bottom) / sampleCount - meanX * meanX;
  const xy = sumPatch(sumsXY, top, bottom) / sampleCount - meanX * meanY;
  const yy = sumPatch(sumsYY, top, bottom) / sampleCount - meanY * meanY;
  const eigenvalueGap = Math.sqrt((xx - yy) * (xx - yy) + 4 * xy * xy);
  return (xx + yy - eigenvalueGap) / 2 + EDGE_SCORE_WEIGHT * eigenvalueGap;
}

/** Takes the best patch of each cell, and if many cells are blank, the best of the rest. */
function selectPatches(minScore) {
  const selected = [];
  isBlockUsed.fill(0);

  function selectFreePatch(patch) {
    if (selected.length === MAX_FEATURE_COUNT || scores[patch] < minScore) return;
    if (PATCH_BLOCK_OFFSETS.some((offset) => isBlockUsed[patch + offset])) return;
    for (const offset of PATCH_BLOCK_OFFSETS) isBlockUsed[patch + offset] = 1;
    selected.push(patch);
  }

  for (const patches of PATCHES_BY_CELL) {
    selectFreePatch(patches.reduce((best, patch) => (scores[patch] > scores[best] ? patch : best)));
  }
  if (selected.length > SUFFICIENT_PATCH_COUNT) return selected;
  ALL_PATCHES.filter((patch) => scores[patch] >= minScore)
    .sort((first, second) => scores[second] - scores[first])
    .forEach(selectFreePatch);
  return selected;
}

/** Returns the top left pixels, `{ leftPx, topPx }`, of up to MAX_FEATURE_COUNT separate patches. */
export function detectCorners(pixels, pixelNoise, sampling) {
  sumBlockGradients(pixels, sampling);
  const sampleCount = PATCH_BLOCK_OFFSETS.length * sampling.length;
  for (const patch of ALL_PATCHES) scores[patch] = scorePatch(patch, sampleCount);
  const noiseScore = 2 * pixelNoise * pixelNoise;
  return selectPatches(MIN_SCORE_TO_NOISE_RATIO * noiseScore).map((patch) => ({
    leftPx: getLeftPx(patch),
    topPx: getTopPx(patch),
  }));
}
