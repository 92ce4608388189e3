import { Vector2, Vector3 } from 'three';
import { createConstraint, setConstraintDerivatives } from './constraint.js';
import { MAX_FEATURE_COUNT } from './cornerDetector.js';
import { alignPatch, isPatchInFrame } from './patchAlignment.js';
import { createPlaneProjector } from './planeProjector.js';
import { fitTranslation } from './translationFit.js';

export const MIN_INLIER_COUNT = 8;

/** Interpolation, aliasing and surface relief, which do not shrink with contrast. */
const MODEL_ERROR_PX = 0.12;
/** A patch is exposed about this long before or after the frame's centre (rolling shutter). */
const EXPOSURE_SPREAD_S = 0.006;
/** Parallel lines leave one direction unmeasured, however many patches match. */
const MAX_TRANSLATION_DEVIATION_PX = 0.6;

/** Finds a keyframe's features in a frame. `matchFrame` returns one object, mutated in place. */
export function createFrameMatcher() {
  const projector = createPlaneProjector();
  const constraintPool = Array.from({ length: 2 * MAX_FEATURE_COUNT }, createConstraint);
  const matchedPixels = Array.from({ length: MAX_FEATURE_COUNT }, () => new Vector2());
  const isOutlier = new Uint8Array(MAX_FEATURE_COUNT);
  const shift = new Vector2();
  let matchCount = 0;

  const match = {
    constraints: [],
    /** Features that the pose places inside the frame. */
    visibleCount: 0,
    inlierCount: 0,
    inlierPointsPx: new Float32Array(2 * MAX_FEATURE_COUNT),
    /** The camera's position according to this frame alone, from the predicted one, in world mm. */
    translation: new Vector3(),
    isUsable: false,
  };

  function matchFeature(pixels, { pixel, template }, pose, frameVariancePx2) {
    const { warp } = projector;
    if (!projector.projectPixel(pixel)) return;
    projector.computeWarpSteps();
    if (!isPatchInFrame(warp, warp.center.x, warp.center.y)) return;
    match.visibleCount++;
    if (!alignPatch(pixels, template, warp, shift)) return;

    for (const axis of template.axes) {
      const constraint = constraintPool[match.constraints.length];
      constraint.matchIndex = matchCount;
      constraint.residualPx = shift.dot(axis);
      constraint.variancePx2 = axis.variancePx2 + frameVariancePx2;
      setConstraintDerivatives(constraint, axis, projector, pose);
      match.constraints.push(constraint);
    }
    matchedPixels[matchCount++].addVectors(warp.center, shift);
  }

  function collectInliers() {
    isOutlier.fill(0);
    for (const { weight, matchIndex } of match.constraints) {
      if (weight === 0) isOutlier[matchIndex] = 1;
    }
    match.inlierCount = 0;
    for (let index = 0; index < matchCount; index++) {
      if (!isOutlier[index]) matchedPixels[index].toArray(match.inlierPointsPx, 2 * match.inlierCount++);
    }
  }

  function matchFrame(pixels, keyframe, pose) {
    matchCount = 0;
    match.visibleCount = 0;
    match.constraints.length = 0;
    projector.setPose(pose);
    const frameVariancePx2 = MODEL_ERROR_PX ** 2 + (EXPOSURE_SPREAD_S * pose.imageSpeedPxPerS) ** 2;
    for (const feature of keyframe.features) matchFeature(pixels, feature, pose, frameVariancePx2);

    const deviationMm = fitTranslation(match.constraints, match.translation);
    const deviationPx = (deviationMm * pose.lens.focalLengthPx) / pose.keyframeHeightMm;
    collectInliers();
    match.isUsable =
      match.inlierCount >= MIN_INLIER_COUNT &&
      deviationPx ** 2 < MAX_TRANSLATION_DEVIATION_PX ** 2 + frameVariancePx2;
    return match;
  }

  return { match, matchFrame };
}
