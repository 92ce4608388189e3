// Chooses how the pose moves between camera fixes: by integrated acceleration, or by coasting.

import { Vector3 } from 'three';
import { FAST_MOVE_MM_PER_S } from './travelHistory.js';

// How long acceleration is integrated without a camera fix. Coasting is least accurate in a fast move.
const INERTIAL_TIMEOUT_S = 0.4;
const FAST_MOVE_INERTIAL_TIMEOUT_S = 1.5;
/** After a longer pause in all input, the app was suspended and the old velocity is invalid. */
const MAX_COASTING_STEP_S = 2;
// An arm cannot hold this speed for this long without accelerating. If the pose does, it follows noise.
const IMPLAUSIBLE_SPEED_MM_PER_S = 200;
const IMPLAUSIBLE_DURATION_S = 1.5;

export function createDeadReckoning({ poseFilter, travelHistory, handlingDetector }) {
  const { pose } = poseFilter;

  function getInertialTimeoutS() {
    return pose.velocity.length() > FAST_MOVE_MM_PER_S ? FAST_MOVE_INERTIAL_TIMEOUT_S : INERTIAL_TIMEOUT_S;
  }

  function isVelocityImplausible() {
    const hasAccelerated = handlingDetector.wasHandledSince(pose.timeS - IMPLAUSIBLE_DURATION_S);
    return !hasAccelerated && pose.velocity.length() > IMPLAUSIBLE_SPEED_MM_PER_S;
  }

  /** `fixAgeS` is the time since a frame last fixed the position. */
  function advanceTo(timeS, fixAgeS) {
    if (timeS - pose.timeS > MAX_COASTING_STEP_S || isVelocityImplausible()) {
      poseFilter.startCoasting(new Vector3());
    } else if (!pose.isCoasting && fixAgeS > getInertialTimeoutS()) {
      poseFilter.startCoasting(travelHistory.getMeanVelocity());
    }
    poseFilter.advanceTo(timeS);
  }

  /** True while integrated acceleration still accounts for the motion since `timeS`. */
  const isMotionKnownSince = (timeS) => !pose.isCoasting && pose.timeS - timeS <= getInertialTimeoutS();

  return { advanceTo, isMotionKnownSince };
}
