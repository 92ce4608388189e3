// Decides what to do with each frame: follow the keyframe, replace it, or search for it after a loss.

import { Vector3 } from 'three';
import { FAST_MOVE_MM_PER_S } from './travelHistory.js';
import { createKeyframe } from './vision/keyframe.js';
import { createKeyframeLocator } from './vision/keyframeLocator.js';
import { isKeyframeLeavingView, isKeyframeSearchable, isKeyframeWeak } from './vision/keyframePolicy.js';

// How long acceleration is integrated without a camera fix. In a fast move it beats coasting for longer.
const INERTIAL_TIMEOUT_S = 0.4;
const FAST_MOVE_INERTIAL_TIMEOUT_S = 1.5;
/** After a longer pause in all input, the app was suspended and the old velocity means nothing. */
const MAX_COASTING_STEP_S = 2;

const RUNAWAY_SPEED_MM_PER_S = 200;
const RUNAWAY_TIME_S = 1.5;

/** After a loss, the filter needs this many frames to settle on a position and a velocity. */
const ACQUISITION_MATCH_COUNT = 4;

// Detection and search each cost more than following a frame, so they are rate-limited.
const RECOVERY_INTERVAL_S = 0.11;
const WEAK_KEYFRAME_RETRY_INTERVAL_S = 0.5;
/** A well-textured keyframe that stops matching is probably hidden, so it is kept for about 1.5 s. */
const HIDDEN_KEYFRAME_SEARCH_COUNT = 11;

export function createOdometry({ poseFilter, scaleEstimator, travelHistory, handlingDetector }) {
  const { pose } = poseFilter;
  const { match, followKeyframe, searchKeyframe } = createKeyframeLocator();
  const previousDisplacement = new Vector3();
  const lastFix = { timeS: -Infinity, heightMm: pose.heightMm };
  let keyframe = null;
  let isMatched = false;
  /** Matches still needed before position and velocity can be trusted again. */
  let remainingMatchCount = 0;
  /** The last time that a frame was matched or became the keyframe. */
  let anchorTimeS = -Infinity;
  let detectionTimeS = -Infinity;
  let failedSearchCount = 0;

  const hasFix = () => isMatched && remainingMatchCount === 0;

  function getInertialTimeoutS() {
    return pose.velocity.length() > FAST_MOVE_MM_PER_S ? FAST_MOVE_INERTIAL_TIMEOUT_S : INERTIAL_TIMEOUT_S;
  }

  function detectKeyframe(frame) {
    detectionTimeS = pose.timeS;
    return createKeyframe(frame.pixels, pose);
  }

  function anchorToFrame(frame, newKeyframe) {
    if (newKeyframe) {
      keyframe = newKeyframe;
      poseFilter.startKeyframe(frame.focalLengthPx);
    }
    anchorTimeS = pose.timeS;
    previousDisplacement.copy(pose.displacement);
    failedSearchCount = 0;
  }

  function discardKeyframe() {
    keyframe = null;
    isMatched = false;
    detectionTimeS = -Infinity;
  }

  function shouldReplaceKeyframe() {
    if (isKeyframeLeavingView(keyframe, match, pose)) return true;
    return (
      pose.timeS - detectionTimeS > WEAK_KEYFRAME_RETRY_INTERVAL_S && isKeyframeWeak(keyframe, match, pose)
    );
  }

  function acceptMatch(frame) {
    const visualHeightMm =
      pose.keyframeHeightMm + match.translation.clone().add(pose.displacement).dot(pose.surfaceNormal);
    poseFilter.applyConstraints(match.constraints);
    if (hasFix()) {
      const stepMm = pose.displacement.clone().sub(previousDisplacement);
      travelHistory.addStep(pose.timeS, pose.timeS - anchorTimeS, stepMm);
    }
    isMatched = true;
    remainingMatchCount = Math.max(0, remainingMatchCount - 1);
    scaleEstimator.addHeight(frame.timeS, visualHeightMm);
    lastFix.timeS = pose.timeS;
    lastFix.heightMm = pose.heightMm;
    anchorToFrame(frame, shouldReplaceKeyframe() ? detectKeyframe(frame) : null);
  }

  function relocateCamera(frame) {
    // While the IMU knows where the camera is, a search could only find a lookalike, such as the next tile.
    if (!keyframe || poseFilter.isPositionKnown()) return false;
    if (!searchKeyframe(frame.pixels, keyframe, pose)) return false;
    const wasHandled = handlingDetector.wasHandledSince(lastFix.timeS);
    if (wasHandled && !pose.isCoasting) {
      pose.velocity
        .subVectors(pose.displacement, previousDisplacement)
        .divideScalar(pose.timeS - anchorTimeS);
    }
    poseFilter.resetMotion(wasHandled);
    remainingMatchCount = ACQUISITION_MATCH_COUNT;
    return true;
  }

  function shouldKeepSearching() {
    const wasReliable = keyframe?.isWellTextured && lastFix.timeS === anchorTimeS;
    if (!wasReliable || handlingDetector.wasHandledSince(lastFix.timeS)) return false;
    return failedSearchCount < HIDDEN_KEYFRAME_SEARCH_COUNT;
  }

  function restartFromFrame(frame, candidate) {
    const isMotionUnknown = pose.isCoasting || pose.timeS - lastFix.timeS > getInertialTimeoutS();
    const isHeightUnknown = isMotionUnknown && handlingDetector.wasHandledSince(lastFix.timeS);
    if (isMotionUnknown) poseFilter.assumeMotion(lastFix.heightMm, travelHistory.getMeanVelocity());
    if (isHeightUnknown) scaleEstimator.invalidateScale();
    if (isHeightUnknown || !keyframe) poseFilter.resetEstimate(frame.focalLengthPx);
    if (isMotionUnknown || !keyframe) remainingMatchCount = ACQUISITION_MATCH_COUNT;
    anchorToFrame(frame, candidate);
  }

  function recoverTracking(frame) {
    const candidate = detectKeyframe(frame);
    if (!candidate) return;
    if (relocateCamera(frame)) acceptMatch(frame);
    else if (shouldKeepSearching()) failedSearchCount++;
    else restartFromFrame(frame, candidate);
  }

  /** A fast move always starts with an acceleration. Without one, the filter has locked onto noise. */
  function isRunningAway() {
    return (
      pose.velocity.length() > RUNAWAY_SPEED_MM_PER_S &&
      !handlingDetector.wasHandledSince(pose.timeS - RUNAWAY_TIME_S)
    );
  }

  function advancePose(timeS) {
    if (timeS - pose.timeS > MAX_COASTING_STEP_S || isRunningAway()) poseFilter.startCoasting(new Vector3());
    if (!pose.isCoasting && timeS - anchorTimeS > getInertialTimeoutS())
      poseFilter.startCoasting(travelHistory.getMeanVelocity());
    poseFilter.advanceTo(timeS);
    if (keyframe && (poseFilter.hasDiverged() || (pose.isCoasting && !isKeyframeSearchable(pose))))
      discardKeyframe();
    if (!keyframe) poseFilter.followAttitude();
  }

  /** Ignores a frame that was exposed before the pose's time. */
  function addFrame(frame) {
    const exposureTimeS = frame.timeS + pose.timeOffsetS;
    if (!(exposureTimeS > pose.timeS)) return;
    const isFirstAfterAnchor = pose.timeS === anchorTimeS;
    advancePose(exposureTimeS);
    const isPredictable = keyframe && !pose.isCoasting;
    const isFollowed =
      isPredictable && followKeyframe(frame.pixels, keyframe, pose, poseFilter.getTolerancePx());
    if (isFollowed || (isFirstAfterAnchor && relocateCamera(frame))) {
      acceptMatch(frame);
      return;
    }
    isMatched = false;
    if (pose.timeS - detectionTimeS >= RECOVERY_INTERVAL_S) recoverTracking(frame);
  }

  function advanceWithoutFrame(timeS) {
    isMatched = false;
    advancePose(timeS);
  }

  return {
    match,
    addFrame,
    advanceWithoutFrame,
    discardKeyframe,
    hasFix,
    isAcquiring: () => remainingMatchCount > 0 && !pose.isCoasting,
  };
}
