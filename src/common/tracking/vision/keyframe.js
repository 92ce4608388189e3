import { Vector2, Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../../math/scalar.js';
import { detectCorners, estimatePixelNoise } from './cornerDetector.js';
import { unprojectPixel } from './lens.js';
import { createPatchTemplate, PATCH_RADIUS_PX } from './patchTemplate.js';

/** A ray further from the surface normal is strongly foreshortened, and often passes the bench's edge. */
const MIN_INCIDENCE_COSINE = Math.cos(60 * RADIANS_PER_DEGREE);

const ray = new Vector3();

export function isPixelOnSurface(pixel, lens, orientation, surfaceNormal) {
  unprojectPixel(lens, pixel, ray).applyQuaternion(orientation);
  return -ray.dot(surfaceNormal) > MIN_INCIDENCE_COSINE * ray.length();
}

/** Returns `{ pixels, features: [{ pixel, template }] }`: the frame that later frames are aligned against. */
export function createKeyframe(pixels, { lens, orientation, surfaceNormal }) {
  const pixelNoise = estimatePixelNoise(pixels);
  const features = [];
  for (const corner of detectCorners(pixels)) {
    const pixel = new Vector2(corner.leftPx, corner.topPx).addScalar(PATCH_RADIUS_PX);
    if (!isPixelOnSurface(pixel, lens, orientation, surfaceNormal)) continue;
    const template = createPatchTemplate(pixels, corner, pixelNoise);
    if (template) features.push({ pixel, template });
  }
  return { pixels: new Uint8Array(pixels), features };
}
