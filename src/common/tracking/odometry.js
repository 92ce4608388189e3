// Decides what to do with each frame: follow the keyframe, replace it, or look for it after a loss.

import { Vector3 } from 'three';
import { FAST_MOVE_MM_PER_S } from './travelHistory.js';
import { MIN_INLIER_COUNT } from './vision/frameMatcher.js';
import { createKeyframe } from './vision/keyframe.js';
import { createKeyframeLocator } from './vision/keyframeLocator.js';

/** How long acceleration is integrated without a frame, when welding and in a fast move. */
const INERTIAL_TIMEOUT_S = 0.4;
const FAST_MOVE_INERTIAL_TIMEOUT_S = 1.5;
/** Recovery costs several ordinary frames, so it does not run on each one. */
const RECOVERY_INTERVAL_S = 0.11;
const SEARCH_COUNT_BEFORE_REPLACEMENT = 3;
const MIN_KEYFRAME_FEATURE_COUNT = MIN_INLIER_COUNT + 2;

const MIN_VISIBLE_FRACTION = 0.65;
const MIN_INLIER_FRACTION = 0.5;
const MAX_HEIGHT_RATIO = 1.4;
const KEYFRAME_RETRY_INTERVAL_S = 0.5;

/**
 * @param {(cause: 'measured' | 'inertial' | 'assumed') => void} options.onKeyframeLost
 */
export function createOdometry({ poseFilter, scaleEstimator, travelHistory }) {
  const { pose } = poseFilter;
  const { match, matchAtPrediction, matchBySearch } = createKeyframeLocator();
  const previousDisplacement = new Vector3();
  let keyframe = null;
  let lastFixTimeS = -Infinity;
  let lastAttemptTimeS = -Infinity;
  let failedSearchCount = 0;
  /** 'tracking', 'lost', or 'unconfirmed' until the frame after a fresh keyframe matches it. */
  let status = 'lost';

  function detectKeyframe(frame) {
    lastAttemptTimeS = pose.timeS;
    const candidate = createKeyframe(frame.pixels, pose);
    return candidate.features.length >= MIN_KEYFRAME_FEATURE_COUNT ? candidate : null;
  }

  function adoptKeyframe(candidate) {
    keyframe = candidate;
    poseFilter.startKeyframe();
  }

  function shouldReplaceKeyframe() {
    const featureCount = keyframe.features.length;
    const heightRatio = pose.heightMm / pose.keyframeHeightMm;
    const hasMovedAway =
      match.visibleCount < MIN_VISIBLE_FRACTION * featureCount ||
      Math.max(heightRatio, 1 / heightRatio) > MAX_HEIGHT_RATIO;
    const isWeak =
      match.inlierCount < Math.max(MIN_INLIER_FRACTION * featureCount, MIN_KEYFRAME_FEATURE_COUNT);
    return hasMovedAway || (isWeak && pose.timeS - lastAttemptTimeS > KEYFRAME_RETRY_INTERVAL_S);
  }

  function acceptMatch(frame) {
    const visualHeightMm = pose.heightMm + match.translation.dot(pose.surfaceNormal);
    poseFilter.applyConstraints(match.constraints);
    if (status === 'tracking') {
      const stepMm = pose.displacement.clone().sub(previousDisplacement);
      travelHistory.addStep(pose.timeS, pose.timeS - lastFixTimeS, stepMm);
    }
    status = 'tracking';
    lastFixTimeS = pose.timeS;
    failedSearchCount = 0;
    scaleEstimator.addHeight(frame.timeS, visualHeightMm);
    const candidate = shouldReplaceKeyframe() && detectKeyframe(frame);
    if (candidate) adoptKeyframe(candidate);
  }

  function followKeyframe(frame, intervalS) {
    if (matchAtPrediction(frame.pixels, keyframe, pose)) {
      if (pose.isCoasting) poseFilter.resetMotion();
      acceptMatch(frame);
    } else if (matchBySearch(frame.pixels, keyframe, pose)) {
      pose.velocity.subVectors(pose.displacement, previousDisplacement).divideScalar(intervalS);
      poseFilter.resetMotion();
      acceptMatch(frame);
    } else {
      status = 'lost';
    }
  }

  function recoverTracking(frame) {
    if (!keyframe) poseFilter.resetEstimate(frame.focalLengthPx);
    const candidate = detectKeyframe(frame);
    if (!candidate) return;
    if (
      keyframe &&
      (matchBySearch(frame.pixels, keyframe, pose) || matchAtPrediction(frame.pixels, keyframe, pose))
    ) {
      poseFilter.resetMotion();
      acceptMatch(frame);
      return;
    }
    // The old keyframe is the only record of the height once the accelerometer has stopped tracking it.
    if (keyframe && pose.isCoasting && ++failedSearchCount < SEARCH_COUNT_BEFORE_REPLACEMENT) return;
    if (keyframe) scaleEstimator.handleKeyframeLoss(frame);
    adoptKeyframe(candidate);
    status = 'unconfirmed';
  }

  function coastIfTimedOut() {
    const isFastMove = pose.velocity.length() > FAST_MOVE_MM_PER_S;
    const timeoutS = isFastMove ? FAST_MOVE_INERTIAL_TIMEOUT_S : INERTIAL_TIMEOUT_S;
    if (pose.isCoasting || pose.timeS - lastFixTimeS < timeoutS) return;
    poseFilter.startCoasting(travelHistory.getMeanVelocity().projectOnPlane(pose.surfaceNormal));
  }

  function addFrame(frame) {
    const intervalS = frame.timeS + pose.timeOffsetS - pose.timeS;
    if (!(intervalS > 0)) return;
    previousDisplacement.copy(pose.displacement);
    poseFilter.advanceTo(frame.timeS + pose.timeOffsetS);
    if (status !== 'lost') followKeyframe(frame, intervalS);
    else if (pose.timeS - lastAttemptTimeS >= RECOVERY_INTERVAL_S) recoverTracking(frame);
    coastIfTimedOut();
  }

  function advanceWithoutFrame(timeS) {
    status = 'lost';
    poseFilter.advanceTo(timeS);
    if (!keyframe) poseFilter.followAttitude();
    coastIfTimedOut();
  }

  return { match, addFrame, advanceWithoutFrame, hasFix: () => status === 'tracking' };
}
