import { Vector3 } from 'three';
import { createRandom } from '../../src/common/math/random.js';
import { RADIANS_PER_DEGREE } from '../../src/common/math/scalar.js';
import { STANDARD_GRAVITY_M_PER_S2 } from '../../src/common/units/conversions.js';

export const IMU_INTERVAL_S = 0.01;

const MM_PER_METRE = 1000;
/** In device axes. The IMU is on the main board, below and beside the camera. */
const CAMERA_TO_IMU_MM = new Vector3(-15, -35, 3);

// Standard deviations that are typical of a phone's sensors at 100 Hz.
const GYRO_NOISE_RAD_PER_S = 0.1 * RADIANS_PER_DEGREE;
const ACCELEROMETER_NOISE_M_PER_S2 = 0.015;
const ACCELEROMETER_BIAS_M_PER_S2 = 0.03;

function getImuPosition({ position, orientation }) {
  return CAMERA_TO_IMU_MM.clone().applyQuaternion(orientation).add(position);
}

/** Returns the mean rate between two poses, in device axes. Uses the small-angle approximation. */
function computeAngularRate(previous, current) {
  const { x, y, z, w } = previous.orientation.clone().invert().multiply(current.orientation);
  return new Vector3(x, y, z).multiplyScalar((w < 0 ? -2 : 2) / IMU_INTERVAL_S);
}

function computeSpecificForce(previous, current, next) {
  const force = getImuPosition(previous)
    .addScaledVector(getImuPosition(current), -2)
    .add(getImuPosition(next))
    .divideScalar(MM_PER_METRE * IMU_INTERVAL_S ** 2);
  force.z += STANDARD_GRAVITY_M_PER_S2;
  return force.applyQuaternion(current.orientation.clone().invert());
}

/** `gyroBias` is in rad/s. `noiseGain` scales the noise and the accelerometer's bias; 0 is a perfect IMU. */
export function createImuSynthesizer({ seed = 1, gyroBias = [0, 0, 0], noiseGain = 1 } = {}) {
  const random = createRandom(seed);
  const sampleError = (deviation) => noiseGain * deviation * random.sampleGaussian();
  const accelerometerBias = [0, 1, 2].map(() => sampleError(ACCELEROMETER_BIAS_M_PER_S2));

  function addErrors(vector, bias, noise) {
    return vector.toArray().map((value, axis) => value + bias[axis] + sampleError(noise));
  }

  /** Returns the ImuSample at the pose `current`. The three poses are IMU_INTERVAL_S apart. */
  function createSample(timeS, previous, current, next) {
    const specificForce = computeSpecificForce(previous, current, next);
    return {
      timeS,
      gyro: addErrors(computeAngularRate(previous, current), gyroBias, GYRO_NOISE_RAD_PER_S),
      acceleration: addErrors(specificForce, accelerometerBias, ACCELEROMETER_NOISE_M_PER_S2),
    };
  }

  return { createSample };
}
