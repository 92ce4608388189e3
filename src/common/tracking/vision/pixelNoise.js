import { computeMean } from '../../math/statistics.js';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../frameFormat.js';

const SAMPLE_SPACING_PX = 5;
/** The largest responses come from texture. */
const KEPT_FRACTION = 0.8;
/** The 3 x 3 second-difference mask has gain 6, and the smallest 80% of a unit Gaussian's magnitudes average 0.559. */
const UNIT_NOISE_RESPONSE = 6 * 0.559;
/** Keeps the rounding steps of a clean image from counting as texture. */
const MIN_PIXEL_NOISE = 1;

/** Returns the standard deviation of the sensor noise, in grey levels. */
export function estimatePixelNoise(pixels) {
  const getCurvature = (index) => pixels[index - 1] - 2 * pixels[index] + pixels[index + 1];
  const responses = [];
  for (let y = 1; y < FRAME_HEIGHT - 1; y += SAMPLE_SPACING_PX) {
    for (let x = 1; x < FRAME_WIDTH - 1; x += SAMPLE_SPACING_PX) {
      const index = y * FRAME_WIDTH + x;
      const outerCurvature = getCurvature(index - FRAME_WIDTH) + getCurvature(index + FRAME_WIDTH);
      responses.push(Math.abs(outerCurvature - 2 * getCurvature(index)));
    }
  }
  const smallResponses = Uint16Array.from(responses)
    .sort()
    .subarray(0, Math.round(KEPT_FRACTION * responses.length));
  return Math.max(MIN_PIXEL_NOISE, computeMean(smallResponses) / UNIT_NOISE_RESPONSE);
}
