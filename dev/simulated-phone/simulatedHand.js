// Adds what a hand does on top of the intended pose. The IMU differentiates the result twice, so every
// change of posture is eased.

import { Euler, MathUtils, Quaternion, Vector3 } from 'three';
import { clampValue, RADIANS_PER_DEGREE } from '../../src/common/math/scalar.js';
import { IMU_INTERVAL_S } from './imuSynthesizer.js';
import { interpolatePose } from './sensorStream.js';

const TRANSITION_S = 0.4;

// Sine waves along and about the device's x, y and z axes.
const OSCILLATIONS = {
  // Above the rest thresholds, so that a covered camera does not mistake the hand for a table.
  isHandHeld: { frequenciesHz: [8.1, 9.3, 7.4], amplitudesMm: [0.02, 0.02, 0.02], amplitudeDeg: 0.015 },
  isTouchingOff: { frequenciesHz: [0, 0, 1.3], amplitudesMm: [0, 0, 20], amplitudeDeg: 0 },
  isShaking: { frequenciesHz: [2.3, 3.1, 1.7], amplitudesMm: [6, 6, 0], amplitudeDeg: 4 },
};

function applyOscillation(pose, { frequenciesHz, amplitudesMm, amplitudeDeg }, weight, timeS) {
  const waves = new Vector3(
    ...frequenciesHz.map((rateHz) => weight * Math.sin(2 * Math.PI * rateHz * timeS)),
  );
  pose.position.add(new Vector3(...amplitudesMm).multiply(waves).applyQuaternion(pose.orientation));
  const rotation = new Euler().setFromVector3(waves.multiplyScalar(amplitudeDeg * RADIANS_PER_DEGREE));
  pose.orientation.multiply(new Quaternion().setFromEuler(rotation));
}

export function createSimulatedHand() {
  const oscillationRamps = { isHandHeld: 1, isTouchingOff: 0, isShaking: 0 };
  let previous = null;
  let transition = null;

  function easePosture(timeS, posture, pose) {
    if (posture !== previous?.posture) transition = { startTimeS: timeS, startPose: previous?.pose ?? pose };
    const fraction = MathUtils.smootherstep(timeS - transition.startTimeS, 0, TRANSITION_S);
    previous = { posture, pose: interpolatePose(transition.startPose, pose, fraction) };
    return previous.pose;
  }

  /**
   * Returns the phone's Pose. Call it once per IMU interval.
   *
   * @param {object} intent
   * @param {Pose} intent.pose Continuous in time while `posture`, any value, stays identical.
   */
  function getPose(timeS, { posture, pose: intendedPose, ...activeOscillations }) {
    const { position, orientation } = easePosture(timeS, posture, intendedPose);
    const pose = { position: position.clone(), orientation: orientation.clone() };
    for (const [name, oscillation] of Object.entries(OSCILLATIONS)) {
      const rampStep = ((activeOscillations[name] ? 1 : -1) * IMU_INTERVAL_S) / TRANSITION_S;
      oscillationRamps[name] = clampValue(oscillationRamps[name] + rampStep, 0, 1);
      const weight = MathUtils.smootherstep(oscillationRamps[name], 0, 1);
      if (weight > 0) applyOscillation(pose, oscillation, weight, timeS);
    }
    return pose;
  }

  /** True from the start of setting the phone down until it is fully picked up again. */
  const isLowered = () => oscillationRamps.isHandHeld < 1;

  return { getPose, isLowered };
}
