import { RADIANS_PER_DEGREE } from '../../math/scalar.js';
import { getCombinedImageSpeedPxPerS } from '../fusion/poseEstimate.js';
import { MIN_KEYFRAME_FEATURE_COUNT } from './keyframe.js';

// A keyframe is replaced when less of it is in view, or when the zoom has changed by more than this.
const MIN_VISIBLE_FRACTION = 0.7;
const MAX_HEIGHT_RATIO = 1.4;
// A keyframe with fewer matching features is weak. Detection is slow, so its replacement is rate-limited.
const MIN_INLIER_FRACTION = 0.4;
const WEAK_KEYFRAME_RETRY_INTERVAL_S = 0.5;
/** Above this image speed, blur spoils the templates. */
const SHARP_IMAGE_SPEED_PX_PER_S = 40;

// A keyframe with a hand in it would track the hand, so an occluded keyframe is kept for longer.
const MAX_OCCLUDED_INLIER_FRACTION = 0.75;
const MIN_OCCLUDED_VISIBLE_FRACTION = 0.4;

const MAX_SEARCHABLE_ANGLE_RAD = 45 * RADIANS_PER_DEGREE;

const getVisibleFraction = (keyframe, match) => match.visibleCount / keyframe.features.length;

function isOccluded(keyframe, match, pose) {
  return (
    keyframe.isWellTextured &&
    getCombinedImageSpeedPxPerS(pose) < SHARP_IMAGE_SPEED_PX_PER_S &&
    match.inlierCount < MAX_OCCLUDED_INLIER_FRACTION * match.visibleCount
  );
}

function isWeak(keyframe, match, pose) {
  const minInlierCount = Math.max(MIN_INLIER_FRACTION * keyframe.features.length, MIN_KEYFRAME_FEATURE_COUNT);
  const isBlurred = pose.keyframeImageSpeedPxPerS > SHARP_IMAGE_SPEED_PX_PER_S;
  const hasSlowedDown = pose.imageSpeedPxPerS < SHARP_IMAGE_SPEED_PX_PER_S / 2;
  return match.inlierCount < minInlierCount || (isBlurred && hasSlowedDown);
}

/** `detectionAgeS` is the time since features were last detected, successfully or not. */
export function shouldReplaceKeyframe(keyframe, match, pose, detectionAgeS) {
  const heightRatio = pose.heightMm / pose.keyframeHeightMm;
  if (Math.max(heightRatio, 1 / heightRatio) > MAX_HEIGHT_RATIO) return true;
  if (isOccluded(keyframe, match, pose)) {
    return getVisibleFraction(keyframe, match) < MIN_OCCLUDED_VISIBLE_FRACTION;
  }
  if (getVisibleFraction(keyframe, match) < MIN_VISIBLE_FRACTION) return true;
  return detectionAgeS > WEAK_KEYFRAME_RETRY_INTERVAL_S && isWeak(keyframe, match, pose);
}

export function isKeyframeSearchable(pose) {
  return pose.orientation.angleTo(pose.keyframeOrientation) < MAX_SEARCHABLE_ANGLE_RAD;
}
