import { Quaternion, Vector3 } from 'three';
import { MM_PER_M } from '../units/conversions.js';
import { MAX_SAMPLE_INTERVAL_S } from './attitudeFilter.js';
import { applyDeviceRotation } from './rotation.js';

/** No platform reports this. A rear camera is near a top corner, and the IMU is on the board below it. */
const NOMINAL_IMU_TO_CAMERA_MM = new Vector3(10, 30, 0);
/** 1 s at 500 Hz, which is more than any frame is late by. */
const CAPACITY = 512;
/** How long a sample's angular rate and force stay valid when no sample follows. */
const SAMPLE_VALIDITY_S = 0.04;
/**
 * A longer gap clears the history. Gravity's second integral grows with the square of the gap, and
 * would leave no floating-point precision for the motion.
 */
const MAX_INTEGRATED_GAP_S = 10;

const createEntry = () => ({
  timeS: 0,
  deviceToGyro: new Quaternion(),
  velocity: new Vector3(),
  position: new Vector3(),
  // The remaining fields describe the interval that starts at `timeS`.
  validityS: 0,
  angularRate: new Vector3(),
  force: new Vector3(),
  gravity: new Vector3(),
});

/**
 * The recent IMU motion in the gyro frame, for look-up at a frame's time. `velocity` (mm/s) and `position`
 * (mm) are the running integrals of specific force, gravity included, so only differences have meaning.
 * Every getter needs at least one sample.
 */
export function createImuHistory() {
  const entries = Array.from({ length: CAPACITY }, createEntry);
  const leverArm = new Vector3();
  const orientation = new Quaternion();
  let sampleCount = 0;
  let newestTimeS = -Infinity;

  /** Returns the last entry at or before `timeS`, or the oldest. */
  function findEntry(timeS) {
    const oldestIndex = Math.max(0, sampleCount - CAPACITY + 1);
    let index = sampleCount - 1;
    while (index > oldestIndex && entries[index % CAPACITY].timeS > timeS) index--;
    return entries[index % CAPACITY];
  }

  function getOrientation(timeS, target) {
    const entry = findEntry(timeS);
    const validS = Math.min(timeS - entry.timeS, entry.validityS);
    return applyDeviceRotation(target.copy(entry.deviceToGyro), entry.angularRate, validS);
  }

  // Beyond an entry's validity the force is gravity alone: the phone keeps its velocity.
  function getVelocity(timeS, target) {
    const entry = findEntry(timeS);
    const elapsedS = timeS - entry.timeS;
    const validS = Math.min(elapsedS, entry.validityS);
    return target
      .copy(entry.velocity)
      .addScaledVector(entry.force, validS)
      .addScaledVector(entry.gravity, elapsedS - validS);
  }

  function getImuPosition(timeS, target) {
    const entry = findEntry(timeS);
    const elapsedS = timeS - entry.timeS;
    const invalidS = Math.max(0, elapsedS - entry.validityS);
    return target
      .copy(entry.position)
      .addScaledVector(entry.velocity, elapsedS)
      .addScaledVector(entry.force, (elapsedS * elapsedS - invalidS * invalidS) / 2)
      .addScaledVector(entry.gravity, (invalidS * invalidS) / 2);
  }

  function getPosition(timeS, target) {
    leverArm.copy(NOMINAL_IMU_TO_CAMERA_MM).applyQuaternion(getOrientation(timeS, orientation));
    return getImuPosition(timeS, target).add(leverArm);
  }

  function clearHistory() {
    sampleCount = 0;
    entries[0] = createEntry();
  }

  /** Records the attitude filter's state after its sample at `timeS`. */
  function addSample(timeS, attitude) {
    if (timeS - newestTimeS > MAX_INTEGRATED_GAP_S) clearHistory();
    newestTimeS = timeS;
    const entry = entries[sampleCount % CAPACITY];
    entry.force.copy(attitude.specificForce).multiplyScalar(MM_PER_M);
    if (sampleCount > 0) {
      const previous = findEntry(timeS);
      const intervalS = timeS - previous.timeS;
      previous.validityS = intervalS > MAX_SAMPLE_INTERVAL_S ? 0 : intervalS;
      previous.angularRate.copy(attitude.angularRate);
      previous.force.lerp(entry.force, 0.5);
      getVelocity(timeS, entry.velocity);
      getImuPosition(timeS, entry.position);
    }
    entry.timeS = timeS;
    entry.validityS = SAMPLE_VALIDITY_S;
    entry.deviceToGyro.copy(attitude.deviceToGyro);
    entry.angularRate.copy(attitude.angularRate);
    entry.gravity.copy(attitude.gravity).multiplyScalar(MM_PER_M);
    sampleCount++;
  }

  return {
    addSample,
    getOrientation,
    getVelocity,
    getPosition,
    getAngularRate: (timeS, target) => target.copy(findEntry(timeS).angularRate),
    hasSampleNear: (timeS) => Math.abs(timeS - findEntry(timeS).timeS) <= SAMPLE_VALIDITY_S,
  };
}
