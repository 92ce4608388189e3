import { searchTranslation, selectProbes } from './coarseSearch.js';
import { createFrameMatcher } from './frameMatcher.js';

/** Of the features in view, where the IMU predicts the pose. */
const MIN_INLIER_FRACTION = 0.25;
// Without that, only corners count, because edges also match anywhere along themselves.
const MIN_CORNER_INLIER_FRACTION = 0.55;
const MIN_CORNER_INLIER_COUNT = 4;
/** About as far as patch alignment converges from. */
const MAX_TOLERANCE_PX = 3;

/** Both functions return whether they found `keyframe` in `pixels`, and leave the evidence in `match`. */
export function createKeyframeLocator() {
  const { match, matchFrame } = createFrameMatcher();

  /** `tolerancePx` is how far off the predicted `pose` can be. */
  function followKeyframe(pixels, keyframe, pose, tolerancePx) {
    matchFrame(pixels, keyframe, pose, Math.min(tolerancePx, MAX_TOLERANCE_PX));
    return match.isUsable && match.inlierCount >= MIN_INLIER_FRACTION * match.visibleCount;
  }

  /** Searches around `pose`. On success, moves `pose.displacement` to where the keyframe was found. */
  function searchKeyframe(pixels, keyframe, pose) {
    keyframe.probes ??= selectProbes(keyframe.pixels, pose);
    const translation = searchTranslation(pixels, keyframe.probes, pose);
    if (!translation) return false;
    const trialPose = { ...pose, displacement: translation.add(pose.displacement) };
    if (!matchFrame(pixels, keyframe, trialPose, MAX_TOLERANCE_PX).isUsable) return false;
    trialPose.displacement.add(match.translation);
    matchFrame(pixels, keyframe, trialPose, MAX_TOLERANCE_PX);

    const requiredCount = Math.max(
      MIN_CORNER_INLIER_COUNT,
      MIN_CORNER_INLIER_FRACTION * match.visibleCornerCount,
    );
    if (!match.isUsable || match.inlierCornerCount < requiredCount) return false;
    pose.displacement.copy(trialPose.displacement);
    return true;
  }

  return { match, followKeyframe, searchKeyframe };
}
