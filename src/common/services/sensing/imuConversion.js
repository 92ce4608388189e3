import { STANDARD_GRAVITY_M_PER_S2 } from '../../units/conversions.js';

/** Face up, Core Motion reports z = -1 g and Android +1 g. An ImuSample has Android's sign. */
const ACCELERATION_SIGNS = { ios: -1, android: 1 };

/**
 * Joins expo-sensors' two event streams into ImuSamples: one per gyroscope event, with the newest
 * acceleration. Both platforms give device axes, rad/s and seconds since boot.
 *
 * iOS delivers events through a concurrent queue, so one whose timestamp does not increase is dropped.
 *
 * @param {'ios' | 'android'} platform
 */
export function createImuAssembler(platform, onSample) {
  const accelerationScale = ACCELERATION_SIGNS[platform] * STANDARD_GRAVITY_M_PER_S2;
  let acceleration = null;
  let accelerationTimeS = -Infinity;
  let gyroTimeS = -Infinity;

  function addAccelerometerEvent({ x, y, z, timestamp }) {
    if (timestamp <= accelerationTimeS) return;
    accelerationTimeS = timestamp;
    acceleration = [accelerationScale * x, accelerationScale * y, accelerationScale * z];
  }

  function addGyroscopeEvent({ x, y, z, timestamp }) {
    if (!acceleration || timestamp <= gyroTimeS) return;
    gyroTimeS = timestamp;
    onSample({ timeS: timestamp, gyro: [x, y, z], acceleration });
  }

  return { addAccelerometerEvent, addGyroscopeEvent };
}
