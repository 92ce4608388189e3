import { Vector2, Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../../math/scalar.js';
import { DENSE_SAMPLING, detectCorners, SPARSE_SAMPLING } from './cornerDetector.js';
import { MIN_INLIER_COUNT } from './frameMatcher.js';
import { unprojectPixel } from './lens.js';
import { createPatchTemplate, PATCH_RADIUS_PX } from './patchTemplate.js';
import { estimatePixelNoise } from './pixelNoise.js';

/** Leaves room for two outliers. */
export const MIN_KEYFRAME_FEATURE_COUNT = MIN_INLIER_COUNT + 2;

/** A ray further from the surface normal is strongly foreshortened, and often passes the bench's edge. */
const MIN_INCIDENCE_COSINE = Math.cos(60 * RADIANS_PER_DEGREE);

/** A frame with fewer features that sensor noise cannot explain counts as blank. */
const MIN_DISTINCT_FEATURE_COUNT = 3;
/** A surface with fewer corners gets a second, slower search. */
const WELL_TEXTURED_CORNER_COUNT = 14;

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
  const templates = features.map(({ template }) => template);
  if (templates.filter(({ isDistinct }) => isDistinct).length < MIN_DISTINCT_FEATURE_COUNT) return null;
  const isWellTextured =
    templates.filter(({ isCorner, isDistinct }) => isCorner && isDistinct).length >=
    WELL_TEXTURED_CORNER_COUNT;
  if (!isWellTextured) features = detectFeatures(pixels, pixelNoise, DENSE_SAMPLING, pose);
  if (features.length < MIN_KEYFRAME_FEATURE_COUNT) return null;
  return {
    pixels: new Uint8Array(pixels),
    features,
    isWellTextured,
    /** Selected by the first coarse search. */
    probes: null,
  };
}
