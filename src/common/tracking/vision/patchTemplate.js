import { FRAME_WIDTH } from '../frameFormat.js';

export const PATCH_SIZE_PX = 8;
export const PATCH_PIXEL_COUNT = PATCH_SIZE_PX * PATCH_SIZE_PX;
/** From a patch's centre to the centres of its outer pixels. */
export const PATCH_RADIUS_PX = (PATCH_SIZE_PX - 1) / 2;

// Gradient energies along an axis, as multiples of the mean energy of noise.
const MIN_USABLE_RATIO = 1.4;
/** Typical of the patches that the detector selects from a blank frame. */
const SELECTED_NOISE_RATIO = 1.15;
/** No such patch reaches this. */
const MIN_DISTINCT_RATIO = 3.2;

const createPatch = (getValue) => Array.from({ length: PATCH_PIXEL_COUNT }, (_, index) => getValue(index));
const RAMP_X = createPatch((index) => (index % PATCH_SIZE_PX) - PATCH_RADIUS_PX);
const RAMP_Y = createPatch((index) => Math.floor(index / PATCH_SIZE_PX) - PATCH_RADIUS_PX);
const RAMP_ENERGY = computeDotProduct(RAMP_X, RAMP_X);

const gradientX = new Float32Array(PATCH_PIXEL_COUNT);
const gradientY = new Float32Array(PATCH_PIXEL_COUNT);

function computeDotProduct(first, second) {
  let sum = 0;
  for (let index = 0; index < PATCH_PIXEL_COUNT; index++) sum += first[index] * second[index];
  return sum;
}

/** Subtracts the least-squares plane, so that a product with `patch` ignores brightness and soft shadows. */
function subtractPlane(patch) {
  let mean = 0;
  let slopeX = 0;
  let slopeY = 0;
  for (let index = 0; index < PATCH_PIXEL_COUNT; index++) {
    const value = patch[index];
    mean += value;
    slopeX += value * RAMP_X[index];
    slopeY += value * RAMP_Y[index];
  }
  mean /= PATCH_PIXEL_COUNT;
  slopeX /= RAMP_ENERGY;
  slopeY /= RAMP_ENERGY;
  for (let index = 0; index < PATCH_PIXEL_COUNT; index++) {
    patch[index] -= mean + slopeX * RAMP_X[index] + slopeY * RAMP_Y[index];
  }
}

/** Returns the patch's pixel values and their statistics, and fills `gradientX` and `gradientY`. */
function readPatch(pixels, leftPx, topPx) {
  const values = new Uint8Array(PATCH_PIXEL_COUNT);
  let sum = 0;
  let squareSum = 0;
  let index = 0;
  for (let row = 0; row < PATCH_SIZE_PX; row++) {
    const rowStart = (topPx + row) * FRAME_WIDTH + leftPx;
    for (let offset = rowStart; offset < rowStart + PATCH_SIZE_PX; offset++, index++) {
      const value = pixels[offset];
      values[index] = value;
      sum += value;
      squareSum += value * value;
      gradientX[index] = (pixels[offset + 1] - pixels[offset - 1]) / 2;
      gradientY[index] = (pixels[offset + FRAME_WIDTH] - pixels[offset - FRAME_WIDTH]) / 2;
    }
  }
  return { values, sum, variation: squareSum - (sum * sum) / PATCH_PIXEL_COUNT };
}

/** Returns the principal axes of the gradients that stand out from noise: 2 on a corner, 1 on an edge. */
function findUsableAxes(pixelNoise) {
  const xx = computeDotProduct(gradientX, gradientX);
  const xy = computeDotProduct(gradientX, gradientY);
  const yy = computeDotProduct(gradientY, gradientY);
  const angleRad = Math.atan2(2 * xy, xx - yy) / 2;
  const eigenvalueGap = Math.hypot(2 * xy, xx - yy);
  const noiseVariance = pixelNoise * pixelNoise;
  const noiseEnergy = (PATCH_PIXEL_COUNT * noiseVariance) / 2;
  return [
    { x: Math.cos(angleRad), y: Math.sin(angleRad), energy: (xx + yy + eigenvalueGap) / 2 },
    { x: -Math.sin(angleRad), y: Math.cos(angleRad), energy: (xx + yy - eigenvalueGap) / 2 },
  ]
    .filter(({ energy }) => energy > MIN_USABLE_RATIO * noiseEnergy)
    .map(({ x, y, energy }) => {
      const certainEnergy = energy - SELECTED_NOISE_RATIO * noiseEnergy;
      return {
        x,
        y,
        signalEnergy: energy - noiseEnergy,
        variancePx2: (2 * noiseVariance * energy) / certainEnergy ** 2,
        isDistinct: energy > MIN_DISTINCT_RATIO * noiseEnergy,
      };
    });
}

/** Returns what `alignPatch` needs to find the patch again, or null if it shows nothing but noise. */
export function createPatchTemplate(pixels, { leftPx, topPx }, pixelNoise) {
  const { values, sum, variation } = readPatch(pixels, leftPx, topPx);
  subtractPlane(gradientX);
  subtractPlane(gradientY);
  const axes = findUsableAxes(pixelNoise);
  if (axes.length === 0) return null;
  return {
    values,
    sum,
    variation,
    expectedCorrelation: 1 - (PATCH_PIXEL_COUNT * pixelNoise * pixelNoise) / variation,
    axes,
    isCorner: axes.length === 2,
    isDistinct: axes[0].isDistinct,
    gradientX: gradientX.slice(),
    gradientY: gradientY.slice(),
    gradientProductX: computeDotProduct(gradientX, values),
    gradientProductY: computeDotProduct(gradientY, values),
  };
}
