import { Vector2, Vector3 } from 'three';
import { getCombinedImageSpeedPxPerS } from '../fusion/poseEstimate.js';
import { createConstraint, setConstraintDerivatives } from './constraint.js';
import { MAX_FEATURE_COUNT } from './cornerDetector.js';
import { alignPatch, isPatchInFrame } from './patchAlignment.js';
import { createPlaneProjector } from './planeProjector.js';
import { fitTranslation } from './translationFit.js';

/** Well above the translation's three unknowns, so that a chance agreement is unlikely. */
export const MIN_INLIER_COUNT = 8;

/** Interpolation, aliasing and surface relief, which do not shrink with contrast. */
const MODEL_ERROR_PX = 0.12;
/** Blur and timestamp jitter displace a patch by the image motion during about this time. */
const TIMING_ERROR_S = 0.0015;
/** Parallel lines leave one direction unmeasured, however many patches match. */
const MAX_TRANSLATION_DEVIATION_PX = 1.5;

/** Finds a keyframe's features in a frame. `matchFrame` returns `match`, which is mutated in place. */
export function createFrameMatcher() {
  const projector = createPlaneProjector();
  const constraintPool = Array.from({ length: 2 * MAX_FEATURE_COUNT }, createConstraint);
  const patches = Array.from({ length: MAX_FEATURE_COUNT }, () => ({
    pixel: new Vector2(),
    isCorner: false,
    isInlier: false,
  }));
  const shift = new Vector2();
  let patchCount = 0;

  const match = {
    constraints: [],
    /** Features that the pose places inside the frame. */
    visibleCount: 0,
    visibleCornerCount: 0,
    inlierCount: 0,
    inlierCornerCount: 0,
    inlierPointsPx: new Float32Array(2 * MAX_FEATURE_COUNT),
    /** From the predicted camera position to the one that this frame alone gives, in world mm. */
    translation: new Vector3(),
    isUsable: false,
  };

  function matchFeature(pixels, { pixel, template }, pose, frameVariancePx2) {
    const { warp } = projector;
    if (!projector.projectPixel(pixel)) return;
    projector.computeWarpSteps();
    if (!isPatchInFrame(warp, warp.center.x, warp.center.y)) return;
    match.visibleCount++;
    if (template.isCorner) match.visibleCornerCount++;
    if (!alignPatch(pixels, template, warp, shift)) return;

    for (const axis of template.axes) {
      const constraint = constraintPool[match.constraints.length];
      constraint.patchIndex = patchCount;
      constraint.residualPx = shift.dot(axis);
      constraint.variancePx2 = axis.variancePx2 + frameVariancePx2;
      setConstraintDerivatives(constraint, axis, projector, pose);
      match.constraints.push(constraint);
    }
    const patch = patches[patchCount++];
    patch.pixel.addVectors(warp.center, shift);
    patch.isCorner = template.isCorner;
    patch.isInlier = true;
  }

  function collectInliers() {
    for (const { weight, patchIndex } of match.constraints) {
      if (weight === 0) patches[patchIndex].isInlier = false;
    }
    match.inlierCount = 0;
    match.inlierCornerCount = 0;
    for (const { pixel, isCorner, isInlier } of patches.slice(0, patchCount)) {
      if (!isInlier) continue;
      pixel.toArray(match.inlierPointsPx, 2 * match.inlierCount);
      match.inlierCount++;
      if (isCorner) match.inlierCornerCount++;
    }
  }

  function matchFrame(pixels, keyframe, pose, tolerancePx) {
    patchCount = 0;
    match.visibleCount = 0;
    match.visibleCornerCount = 0;
    match.constraints.length = 0;
    projector.setPose(pose);
    const motionErrorPx = TIMING_ERROR_S * getCombinedImageSpeedPxPerS(pose);
    const frameVariancePx2 = MODEL_ERROR_PX ** 2 + motionErrorPx ** 2;
    for (const feature of keyframe.features) matchFeature(pixels, feature, pose, frameVariancePx2);

    const deviationMm = fitTranslation(match.constraints, tolerancePx, match.translation);
    const deviationPx = (deviationMm * pose.lens.focalLengthPx) / pose.keyframeHeightMm;
    collectInliers();
    match.isUsable =
      match.inlierCount >= MIN_INLIER_COUNT && deviationPx < MAX_TRANSLATION_DEVIATION_PX + motionErrorPx;
    return match;
  }

  return { match, matchFrame };
}
