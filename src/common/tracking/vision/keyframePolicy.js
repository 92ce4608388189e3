import { RADIANS_PER_DEGREE } from '../../math/scalar.js';
import { MIN_KEYFRAME_FEATURE_COUNT } from './keyframe.js';

const MIN_VISIBLE_FRACTION = 0.7;
const MAX_HEIGHT_RATIO = 1.4;
const MIN_INLIER_FRACTION = 0.4;
/** Above this image speed, blur and rolling shutter spoil the templates. */
const SHARP_IMAGE_SPEED_PX_PER_S = 40;
const MAX_SEARCHABLE_ANGLE_RAD = 45 * RADIANS_PER_DEGREE;

/** True when the view has changed so much that the keyframe is about to be lost. */
export function isKeyframeLeavingView(keyframe, match, pose) {
  const heightRatio = pose.heightMm / pose.keyframeHeightMm;
  return (
    match.visibleCount < MIN_VISIBLE_FRACTION * keyframe.features.length ||
    Math.max(heightRatio, 1 / heightRatio) > MAX_HEIGHT_RATIO
  );
}

/** True when the current frame would probably make a better keyframe. */
export function isKeyframeWeak(keyframe, match, pose) {
  const minInlierCount = Math.max(MIN_INLIER_FRACTION * keyframe.features.length, MIN_KEYFRAME_FEATURE_COUNT);
  const isBlurred =
    pose.keyframeImageSpeedPxPerS > Math.max(SHARP_IMAGE_SPEED_PX_PER_S, 3 * pose.imageSpeedPxPerS);
  return match.inlierCount < minInlierCount || isBlurred;
}

export function isKeyframeSearchable(pose) {
  return pose.orientation.angleTo(pose.keyframeOrientation) < MAX_SEARCHABLE_ANGLE_RAD;
}
