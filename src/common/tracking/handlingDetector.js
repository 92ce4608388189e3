import { Vector3 } from 'three';

/** Acceleration is integrated with this leak, so that a thumb's jolt stays small. */
const LEAK_TIME_CONSTANT_S = 0.5;
/** Shorter than the attitude filter's, whose lag behind a drifting gyro would look like acceleration. */
const GRAVITY_TIME_CONSTANT_S = 0.7;
/** Several times the fastest welding speed. */
const MIN_HANDLING_SPEED_M_PER_S = 0.06;
/** In a longer gap between samples, the phone may have gone anywhere. */
const MAX_GAP_S = 2;

/** Tells from the IMU alone when the phone is moved much faster than in welding, as when it is picked up. */
export function createHandlingDetector() {
  const gravity = new Vector3();
  const velocity = new Vector3();
  let previousTimeS = -Infinity;
  let handlingTimeS = -Infinity;

  /** `specificForce` is in the gyro frame, in m/s². */
  function addSample(timeS, specificForce) {
    const intervalS = timeS - previousTimeS;
    previousTimeS = timeS;
    gravity.lerp(specificForce, Math.min(1, intervalS / GRAVITY_TIME_CONSTANT_S));
    const stepS = Math.min(intervalS, LEAK_TIME_CONSTANT_S);
    velocity.addScaledVector(specificForce, stepS).addScaledVector(gravity, -stepS);
    velocity.multiplyScalar(1 - stepS / LEAK_TIME_CONSTANT_S);
    if (intervalS > MAX_GAP_S || velocity.length() > MIN_HANDLING_SPEED_M_PER_S) handlingTimeS = timeS;
  }

  return { addSample, wasHandledSince: (timeS) => handlingTimeS > timeS };
}
