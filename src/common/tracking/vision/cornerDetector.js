import { computeQuantile } from '../../math/statistics.js';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../frameFormat.js';
import { PATCH_SIZE_PX } from './patchTemplate.js';

const CELL_COLUMN_COUNT = 6;
const CELL_ROW_COUNT = 8;
export const MAX_FEATURE_COUNT = CELL_COLUMN_COUNT * CELL_ROW_COUNT;

// A candidate patch is 2 x 2 blocks, so neighbouring candidates share their gradient sums.
const BLOCK_SIZE_PX = PATCH_SIZE_PX / 2;
const MARGIN_PX = 4;
const BLOCK_COLUMN_COUNT = (FRAME_WIDTH - 2 * MARGIN_PX) / BLOCK_SIZE_PX;
const BLOCK_ROW_COUNT = (FRAME_HEIGHT - 2 * MARGIN_PX) / BLOCK_SIZE_PX;
/** One pixel in each row and each column of a block: a quarter of the work, and no thin line is missed. */
const BLOCK_SAMPLE_OFFSETS = [1, FRAME_WIDTH + 3, 2 * FRAME_WIDTH, 3 * FRAME_WIDTH + 2];
/** Lets an edge win a cell that has no corner. */
const EDGE_SCORE_WEIGHT = 0.02;

const NOISE_SAMPLE_SPACING_PX = 9;
/** Median absolute response of the 3 x 3 second-difference mask to Gaussian noise of deviation 1. */
const UNIT_NOISE_RESPONSE = 6 * 0.6745;
const MIN_PIXEL_NOISE = 1;

const [sumsXX, sumsXY, sumsYY] = [0, 1, 2].map(() => new Int32Array(BLOCK_COLUMN_COUNT * BLOCK_ROW_COUNT));

/** Returns the standard deviation of the sensor noise, in grey levels. */
export function estimatePixelNoise(pixels) {
  const getCurvature = (index) => pixels[index - 1] - 2 * pixels[index] + pixels[index + 1];
  const responses = [];
  for (let y = MARGIN_PX; y < FRAME_HEIGHT - 1; y += NOISE_SAMPLE_SPACING_PX) {
    for (let x = MARGIN_PX; x < FRAME_WIDTH - 1; x += NOISE_SAMPLE_SPACING_PX) {
      const index = y * FRAME_WIDTH + x;
      const outerCurvature = getCurvature(index - FRAME_WIDTH) + getCurvature(index + FRAME_WIDTH);
      responses.push(Math.abs(outerCurvature - 2 * getCurvature(index)));
    }
  }
  return Math.max(MIN_PIXEL_NOISE, computeQuantile(responses, 0.5) / UNIT_NOISE_RESPONSE);
}

const getBlockStartPx = (blockCoordinate) => MARGIN_PX + blockCoordinate * BLOCK_SIZE_PX;

function sumBlockGradients(pixels, column, row) {
  const startIndex = getBlockStartPx(row) * FRAME_WIDTH + getBlockStartPx(column);
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let sampleIndex = 0; sampleIndex < BLOCK_SAMPLE_OFFSETS.length; sampleIndex++) {
    const index = startIndex + BLOCK_SAMPLE_OFFSETS[sampleIndex];
    const gradientX = pixels[index + 1] - pixels[index - 1];
    const gradientY = pixels[index + FRAME_WIDTH] - pixels[index - FRAME_WIDTH];
    sumXX += gradientX * gradientX;
    sumXY += gradientX * gradientY;
    sumYY += gradientY * gradientY;
  }
  const blockIndex = row * BLOCK_COLUMN_COUNT + column;
  sumsXX[blockIndex] = sumXX;
  sumsXY[blockIndex] = sumXY;
  sumsYY[blockIndex] = sumYY;
}

/** Shi-Tomasi score of the patch whose top left block is `top`: mostly the smaller gradient eigenvalue. */
function scorePatch(top) {
  const bottom = top + BLOCK_COLUMN_COUNT;
  const xx = sumsXX[top] + sumsXX[top + 1] + sumsXX[bottom] + sumsXX[bottom + 1];
  const xy = sumsXY[top] + sumsXY[top + 1] + sumsXY[bottom] + sumsXY[bottom + 1];
  const yy = sumsYY[top] + sumsYY[top + 1] + sumsYY[bottom] + sumsYY[bottom + 1];
  const eigenvalueGap = Math.sqrt((xx - yy) * (xx - yy) + 4 * xy * xy);
  return (xx + yy - eigenvalueGap) / 2 + EDGE_SCORE_WEIGHT * eigenvalueGap;
}

/** Returns the top left pixel, `{ leftPx, topPx }`, of the best patch in each grid cell. */
export function detectCorners(pixels) {
  for (let row = 0; row < BLOCK_ROW_COUNT; row++) {
    for (let column = 0; column < BLOCK_COLUMN_COUNT; column++) sumBlockGradients(pixels, column, row);
  }
  const corners = Array.from({ length: MAX_FEATURE_COUNT }, () => ({ score: -1, leftPx: 0, topPx: 0 }));
  for (let row = 0; row < BLOCK_ROW_COUNT - 1; row++) {
    const cellRow = ((row * CELL_ROW_COUNT) / (BLOCK_ROW_COUNT - 1)) | 0;
    for (let column = 0; column < BLOCK_COLUMN_COUNT - 1; column++) {
      const cellColumn = ((column * CELL_COLUMN_COUNT) / (BLOCK_COLUMN_COUNT - 1)) | 0;
      const corner = corners[cellRow * CELL_COLUMN_COUNT + cellColumn];
      const score = scorePatch(row * BLOCK_COLUMN_COUNT + column);
      if (score <= corner.score) continue;
      corner.score = score;
      corner.leftPx = getBlockStartPx(column);
      corner.topPx = getBlockStartPx(row);
    }
  }
  return corners;
}
