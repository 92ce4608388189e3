import { Vector2, Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../../math/scalar.js';
import { DENSE_SAMPLING, detectCorners, SPARSE_SAMPLING } from './cornerDetector.js';
import { MIN_INLIER_COUNT } from './frameMatcher.js';
import { unprojectPixel } from './lens.js';
import { createPatchTemplate, PATCH_RADIUS_PX } from './patchTemplate.js';
import { estimatePixelNoise } from './pixelNoise.js';

export const MIN_KEYFRAME_FEATURE_COUNT = MIN_INLIER_COUNT + 2;

/** A ray further from the surface normal is strongly foreshortened, and often passes the bench's edge. */
const MIN_INCIDENCE_COSINE = Math.cos(60 * RADIANS_PER_DEGREE);

// A nearly plain surface gets a second, slower search. A blank frame is not worth one.
const WELL_TEXTURED_CORNER_COUNT = 14;
const MIN_FEATURE_COUNT_FOR_DENSE_SEARCH = 3;

const ray = new Vector3();

export function isPixelOnSurface(pixel, lens, orientation, surfaceNormal) {
  unprojectPixel(lens, pixel, ray).applyQuaternion(orientation);
  return -ray.dot(surfaceNormal) > MIN_INCIDENCE_COSINE * ray.length();
}

function detectFeatures(pixels, pixelNoise, sampling, { lens, orientation, surfaceNormal }) {
  const features = [];
  for (const corner of detectCorners(pixels, pixelNoise, sampling)) {
    const pixel = new Vector2(corner.leftPx, corner.topPx).addScalar(PATCH_RADIUS_PX);
    if (!isPixelOnSurface(pixel, lens, orientation, surfaceNormal)) continue;
    const template = createPatchTemplate(pixels, corner, pixelNoise);
    if (template) features.push({ pixel, template });
  }
  return features;
}

/** Returns the frame that later frames are aligned against, or null if `pixels` shows too little detail. */
export function createKeyframe(pixels, pose) {
  const pixelNoise = estimatePixelNoise(pixels);
  let features = detectFeatures(pixels, pixelNoise, SPARSE_SAMPLING, pose);
  const isWellTextured =
    features.filter(({ template }) => template.isCorner).length >= WELL_TEXTURED_CORNER_COUNT;
  if (!isWellTextured && features.length >= MIN_FEATURE_COUNT_FOR_DENSE_SEARCH) {
    features = detectFeatures(pixels, pixelNoise, DENSE_SAMPLING, pose);
  }
  if (features.length < MIN_KEYFRAME_FEATURE_COUNT) return null;
  return {
    pixels: new Uint8Array(pixels),
    features,
    isWellTextured,
    imageSpeedPxPerS: pose.imageSpeedPxPerS,
    /** Selected by the first coarse search. */
    probes: null,
  };
}
