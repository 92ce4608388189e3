// Decides what to do with each frame: follow the keyframe, replace it, or search for it after a loss.

import { Vector3 } from 'three';
import { createDeadReckoning } from './deadReckoning.js';
import { setHeight } from './fusion/poseEstimate.js';
import { createKeyframe } from './vision/keyframe.js';
import { createKeyframeLocator } from './vision/keyframeLocator.js';
import { isKeyframeSearchable, shouldReplaceKeyframe } from './vision/keyframePolicy.js';

/** After a loss, the filter needs this many frames to settle on a position and a velocity. */
const ACQUISITION_MATCH_COUNT = 4;

// Detection and search each cost more than following a frame, so they are rate-limited.
const RECOVERY_INTERVAL_S = 0.11;
// A well-textured keyframe that stops matching is hidden by something, and is searched for about 5 s.
// After blank frames the lens was covered, so the detail that returns is the surface, found or not.
const OCCLUDED_SEARCH_COUNT = 38;
const UNCOVERED_SEARCH_COUNT = 5;

export function createOdometry({ poseFilter, scaleEstimator, travelHistory, handlingDetector }) {
  const { pose } = poseFilter;
  const { match, followKeyframe, searchKeyframe } = createKeyframeLocator();
  const deadReckoning = createDeadReckoning({ poseFilter, travelHistory, handlingDetector });
  const lastMatch = { timeS: -Infinity, heightMm: pose.heightMm };
  let keyframe = null;
  let isMatched = false;
  /** Matches still needed before position and velocity can be trusted again. */
  let remainingMatchCount = 0;
  // The anchor is the last frame that was matched or became the keyframe.
  const anchorDisplacement = new Vector3();
  let anchorTimeS = -Infinity;
  let detectionTimeS = -Infinity;
  let remainingSearchCount = 0;

  const hasFix = () => isMatched && remainingMatchCount === 0;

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
    anchorDisplacement.copy(pose.displacement);
  }

  function discardKeyframe() {
    keyframe = null;
    isMatched = false;
    detectionTimeS = -Infinity;
  }

  function acceptMatch(frame) {
    const visualHeightMm =
      pose.keyframeHeightMm + match.translation.clone().add(pose.displacement).dot(pose.surfaceNormal);
    poseFilter.applyConstraints(match.constraints);
    if (hasFix()) {
      const stepMm = pose.displacement.clone().sub(anchorDisplacement);
      travelHistory.addStep(pose.timeS - anchorTimeS, stepMm);
    }
    isMatched = true;
    remainingMatchCount = Math.max(0, remainingMatchCount - 1);
    scaleEstimator.addHeight(frame.timeS, visualHeightMm);
    lastMatch.timeS = pose.timeS;
    lastMatch.heightMm = pose.heightMm;
    const isReplacementDue = shouldReplaceKeyframe(keyframe, match, pose, pose.timeS - detectionTimeS);
    anchorToFrame(frame, isReplacementDue ? detectKeyframe(frame) : null);
    remainingSearchCount = hasFix() && keyframe.isWellTextured ? OCCLUDED_SEARCH_COUNT : 0;
  }

  function relocateCamera(frame) {
    // While the IMU knows where the camera is, a search could only find a false match, such as the next tile.
    if (!keyframe || poseFilter.isPositionKnown()) return false;
    if (!searchKeyframe(frame.pixels, keyframe, pose)) return false;
    const wasHandled = handlingDetector.wasHandledSince(lastMatch.timeS);
    if (wasHandled && !pose.isCoasting) {
      pose.velocity.subVectors(pose.displacement, anchorDisplacement).divideScalar(pose.timeS - anchorTimeS);
    }
    poseFilter.resetMotion(wasHandled);
    remainingMatchCount = ACQUISITION_MATCH_COUNT;
    return true;
  }

  /** Replaces a keyframe that was not found. If dead reckoning has expired too, height and velocity are assumed. */
  function restartFromFrame(frame, candidate) {
    const isMotionKnown = deadReckoning.isMotionKnownSince(lastMatch.timeS);
    const isScaleLost = !isMotionKnown && handlingDetector.wasHandledSince(lastMatch.timeS);
    if (!isMotionKnown) {
      setHeight(pose, lastMatch.heightMm);
      pose.velocity.copy(travelHistory.getMeanVelocity());
      poseFilter.resetMotion(isScaleLost);
    }
    if (isScaleLost) scaleEstimator.invalidateScale();
    if (isScaleLost || !keyframe) poseFilter.resetEstimate(frame.focalLengthPx);
    if (!isMotionKnown || !keyframe) remainingMatchCount = ACQUISITION_MATCH_COUNT;
    anchorToFrame(frame, candidate);
  }

  function recoverTracking(frame) {
    const candidate = detectKeyframe(frame);
    if (!keyframe || handlingDetector.wasHandledSince(lastMatch.timeS)) remainingSearchCount = 0;
    if (!candidate) remainingSearchCount = Math.min(remainingSearchCount, UNCOVERED_SEARCH_COUNT);
    else if (relocateCamera(frame)) acceptMatch(frame);
    else if (remainingSearchCount > 0) remainingSearchCount--;
    else restartFromFrame(frame, candidate);
  }

  function advancePose(timeS, currentTimeS = timeS) {
    deadReckoning.advanceTo(timeS, currentTimeS - anchorTimeS);
    const isOutOfView = pose.isCoasting && !isKeyframeSearchable(pose);
    if (keyframe && (isOutOfView || poseFilter.hasDiverged())) discardKeyframe();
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

  /** `timeS` lags `currentTimeS`, so that a late frame can still be used. */
  function advanceWithoutFrame(timeS, currentTimeS) {
    isMatched = false;
    advancePose(timeS, currentTimeS);
  }

  return {
    match,
    addFrame,
    advanceWithoutFrame,
    discardKeyframe,
    hasFix,
    getFeatureCount: () => (isMatched ? match.inlierCount : 0),
    isAcquiring: () => remainingMatchCount > 0 && !pose.isCoasting,
  };
}
