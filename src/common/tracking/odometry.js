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

// Detection and search each cost more than following a frame, so they are rate-limited.
const RECOVERY_INTERVAL_S = 0.11;
const WEAK_KEYFRAME_RETRY_INTERVAL_S = 0.5;
/** A well-textured keyframe that stops matching is probably hidden, so it is kept for about 1.5 s. */
const HIDDEN_KEYFRAME_SEARCH_COUNT = 11;

export function createOdometry({ poseFilter, scaleEstimator, travelHistory, handlingDetector }) {
  const { pose } = poseFilter;
  const { match, followKeyframe, searchKeyframe } = createKeyframeLocator();
  const previousDisplacement = new Vector3();
  let keyframe = null;
  let hasFix = false;
  /** The last time that a frame was matched or became the keyframe. */
  let anchorTimeS = -Infinity;
  let detectionTimeS = -Infinity;
  let failedSearchCount = 0;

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
    hasFix = false;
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
    if (hasFix) {
      const stepMm = pose.displacement.clone().sub(previousDisplacement);
      travelHistory.addStep(pose.timeS, pose.timeS - anchorTimeS, stepMm);
    }
    hasFix = true;
    scaleEstimator.addHeight(frame.timeS, visualHeightMm);
    anchorToFrame(frame, shouldReplaceKeyframe() ? detectKeyframe(frame) : null);
  }

  function relocateCamera(frame) {
    if (!keyframe || !searchKeyframe(frame.pixels, keyframe, pose)) return false;
    if (!pose.isCoasting) {
      pose.velocity
        .subVectors(pose.displacement, previousDisplacement)
        .divideScalar(pose.timeS - anchorTimeS);
    }
    poseFilter.resetMotion();
    return true;
  }

  function shouldKeepSearching() {
    if (!keyframe?.isWellTextured || handlingDetector.wasHandledSince(anchorTimeS)) return false;
    return failedSearchCount < HIDDEN_KEYFRAME_SEARCH_COUNT;
  }

  function restartFromFrame(frame, candidate) {
    const isHeightUnknown = pose.isCoasting && handlingDetector.wasHandledSince(anchorTimeS);
    if (isHeightUnknown) scaleEstimator.invalidateScale();
    if (isHeightUnknown || !keyframe) poseFilter.resetEstimate(frame.focalLengthPx);
    if (pose.isCoasting) poseFilter.resetMotion();
    anchorToFrame(frame, candidate);
  }

  function recoverTracking(frame) {
    const candidate = detectKeyframe(frame);
    if (!candidate) return;
    if (relocateCamera(frame)) acceptMatch(frame);
    else if (shouldKeepSearching()) failedSearchCount++;
    else restartFromFrame(frame, candidate);
  }

  function advancePose(timeS) {
    const isFastMove = pose.velocity.length() > FAST_MOVE_MM_PER_S;
    const timeoutS = isFastMove ? FAST_MOVE_INERTIAL_TIMEOUT_S : INERTIAL_TIMEOUT_S;
    if (timeS - pose.timeS > MAX_COASTING_STEP_S) poseFilter.startCoasting(new Vector3());
    if (!pose.isCoasting && timeS - anchorTimeS > timeoutS)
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
    advancePose(exposureTimeS);
    const isPredictable = keyframe && !pose.isCoasting;
    if (isPredictable && followKeyframe(frame.pixels, keyframe, pose, poseFilter.getTolerancePx())) {
      acceptMatch(frame);
      return;
    }
    hasFix = false;
    if (pose.timeS - detectionTimeS >= RECOVERY_INTERVAL_S) recoverTracking(frame);
  }

  function advanceWithoutFrame(timeS) {
    hasFix = false;
    advancePose(timeS);
  }

  return { match, addFrame, advanceWithoutFrame, discardKeyframe, hasFix: () => hasFix };
}
