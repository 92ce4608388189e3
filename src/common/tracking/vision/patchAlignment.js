// Inverse compositional Lucas-Kanade alignment of one template under a known affine warp.
// A warp is three Vector2s in frame pixels: the patch's `center`, and the steps `stepX` and `stepY`
// that one template pixel makes.

import { FRAME_HEIGHT, FRAME_WIDTH } from '../frameFormat.js';
import { PATCH_PIXEL_COUNT, PATCH_RADIUS_PX, PATCH_SIZE_PX } from './patchTemplate.js';

const MAX_ITERATION_COUNT = 4;
/** A smaller step is within the range where one linear step is accurate. */
const CONVERGED_STEP_PX = 0.35;
/** Half a patch. An alignment that moves further has diverged. */
const MAX_SHIFT_PX = 4;
/** Of the correlation that the template's noise allows. */
const MIN_CORRELATION_RATIO = 0.6;

const comparison = { correlation: 0, errorX: 0, errorY: 0 };

export function isPatchInFrame({ stepX, stepY }, centerX, centerY) {
  const extentX = PATCH_RADIUS_PX * (Math.abs(stepX.x) + Math.abs(stepY.x));
  const extentY = PATCH_RADIUS_PX * (Math.abs(stepX.y) + Math.abs(stepY.y));
  return (
    centerX > extentX &&
    centerY > extentY &&
    centerX + extentX < FRAME_WIDTH - 1 &&
    centerY + extentY < FRAME_HEIGHT - 1
  );
}

/** Samples the warped patch bilinearly and fills `comparison`. This loop is most of the tracker's time. */
function comparePatch(pixels, template, { stepX, stepY }, centerX, centerY) {
  const { values, gradientX, gradientY } = template;
  const { x: columnStepX, y: columnStepY } = stepX;
  const stride = FRAME_WIDTH;
  let sum = 0;
  let squareSum = 0;
  let valueProduct = 0;
  let gradientProductX = 0;
  let gradientProductY = 0;
  for (let row = 0, index = 0; row < PATCH_SIZE_PX; row++) {
    let x = centerX - PATCH_RADIUS_PX * columnStepX + (row - PATCH_RADIUS_PX) * stepY.x;
    let y = centerY - PATCH_RADIUS_PX * columnStepY + (row - PATCH_RADIUS_PX) * stepY.y;
    for (const rowEnd = index + PATCH_SIZE_PX; index < rowEnd; index++) {
      const left = x | 0;
      const top = y | 0;
      const fractionX = x - left;
      const offset = top * stride + left;
      const topLeft = pixels[offset];
      const bottomLeft = pixels[offset + stride];
      const upper = topLeft + (pixels[offset + 1] - topLeft) * fractionX;
      const lower = bottomLeft + (pixels[offset + stride + 1] - bottomLeft) * fractionX;
      const value = upper + (lower - upper) * (y - top);
      sum += value;
      squareSum += value * value;
      valueProduct += value * values[index];
      gradientProductX += value * gradientX[index];
      gradientProductY += value * gradientY[index];
      x += columnStepX;
      y += columnStepY;
    }
  }
  const variation = squareSum - (sum * sum) / PATCH_PIXEL_COUNT;
  const covariation = valueProduct - (sum * template.sum) / PATCH_PIXEL_COUNT;
  const gain = sum / template.sum;
  comparison.correlation = covariation / Math.sqrt(variation * template.variation);
  comparison.errorX = template.gradientProductX - gradientProductX / gain;
  comparison.errorY = template.gradientProductY - gradientProductY / gain;
}

/**
 * Sets the Vector2 `shift` to the patch's offset from `warp.center`, in template pixels. An edge moves only
 * across itself. Returns false when the frame does not show the patch there.
 */
export function alignPatch(pixels, template, warp, shift) {
  const { center, stepX, stepY } = warp;
  shift.set(0, 0);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const centerX = center.x + shift.x * stepX.x + shift.y * stepY.x;
    const centerY = center.y + shift.x * stepX.y + shift.y * stepY.y;
    if (!isPatchInFrame(warp, centerX, centerY)) return false;
    comparePatch(pixels, template, warp, centerX, centerY);
    if (!(comparison.correlation > 0)) return false;

    let isConverged = true;
    for (const axis of template.axes) {
      const stepPx = (axis.x * comparison.errorX + axis.y * comparison.errorY) / axis.signalEnergy;
      shift.addScaledVector(axis, stepPx);
      if (stepPx * stepPx > CONVERGED_STEP_PX ** 2 + axis.variancePx2) isConverged = false;
    }
    if (shift.lengthSq() > MAX_SHIFT_PX ** 2) return false;
    if (isConverged) return comparison.correlation > MIN_CORRELATION_RATIO * template.expectedCorrelation;
  }
  return false;
}
