import { searchTranslation, selectProbes } from './coarseSearch.js';
import { createFrameMatcher } from './frameMatcher.js';

// Of the features in view. A search can land on a lookalike, so its result needs more support.
const MIN_PREDICTED_INLIER_FRACTION = 0.3;
const MIN_SEARCHED_INLIER_FRACTION = 0.5;

/** Both functions return whether they found `keyframe` in `pixels`, and leave the evidence in `match`. */
export function createKeyframeLocator() {
  const { match, matchFrame } = createFrameMatcher();

  const hasSupport = (fraction) => match.isUsable && match.inlierCount >= fraction * match.visibleCount;

  function matchAtPrediction(pixels, keyframe, pose) {
    matchFrame(pixels, keyframe, pose);
    return hasSupport(MIN_PREDICTED_INLIER_FRACTION);
  }

  /** On success, moves `pose.displacement` to where the keyframe was found. */
  function matchBySearch(pixels, keyframe, pose) {
    keyframe.probes ??= selectProbes(keyframe.pixels, pose);
    const translation = searchTranslation(pixels, keyframe.probes, pose);
    if (!translation) return false;
    const trialPose = { ...pose, displacement: translation.add(pose.displacement) };
    if (!matchFrame(pixels, keyframe, trialPose).isUsable) return false;
    trialPose.displacement.add(match.translation);
    matchFrame(pixels, keyframe, trialPose);
    if (!hasSupport(MIN_SEARCHED_INLIER_FRACTION)) return false;
    pose.displacement.copy(trialPose.displacement);
    return true;
  }

  return { match, matchAtPrediction, matchBySearch };
}
