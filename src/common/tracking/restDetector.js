import { RADIANS_PER_DEGREE } from '../math/scalar.js';
import { MAX_SAMPLE_INTERVAL_S } from './attitudeFilter.js';

export const REST_WINDOW_S = 0.5;

// Both limits lie between the noise of a phone on a table and the tremor of a hand (docs/tracking.md).
const MAX_GYRO_DEVIATION_RAD_PER_S = 0.45 * RADIANS_PER_DEGREE;
const MAX_ACCELERATION_DEVIATION_M_PER_S2 = 0.06;

/** Running mean and standard deviation of a changing set of `[x, y, z]` values. */
function createVectorStatistics() {
  const sums = [0, 0, 0];
  let squareSum = 0;
  let count = 0;

  return {
    /** `weight` is 1 to add `vector` to the set, and -1 to remove it. */
    accumulateVector(vector, weight) {
      count += weight;
      for (let axis = 0; axis < 3; axis++) {
        sums[axis] += weight * vector[axis];
        squareSum += weight * vector[axis] * vector[axis];
      }
    },
    getMean: () => sums.map((sum) => sum / count),
    /** Root of the summed variances of the three axes. */
    getDeviation() {
      const squaredMean = (sums[0] * sums[0] + sums[1] * sums[1] + sums[2] * sums[2]) / (count * count);
      return Math.sqrt(Math.max(0, squareSum / count - squaredMean));
    },
  };
}

/** The IMU half of the rest rule. A braced hand can pass it, so the tracker also consults the camera. */
export function createRestDetector() {
  const samples = [];
  const gyroStatistics = createVectorStatistics();
  const accelerationStatistics = createVectorStatistics();

  function accumulateSample({ gyro, acceleration }, weight) {
    gyroStatistics.accumulateVector(gyro, weight);
    accelerationStatistics.accumulateVector(acceleration, weight);
  }

  const getNewestTimeS = () => samples[samples.length - 1].timeS;

  function addSample({ timeS, gyro, acceleration }) {
    if (samples.length > 0 && timeS - getNewestTimeS() > MAX_SAMPLE_INTERVAL_S) {
      samples.splice(0).forEach((sample) => accumulateSample(sample, -1));
    }
    const sample = { timeS, gyro: gyro.slice(), acceleration: acceleration.slice() };
    samples.push(sample);
    accumulateSample(sample, 1);
    while (samples.length > 1 && timeS - samples[1].timeS >= REST_WINDOW_S) {
      accumulateSample(samples.shift(), -1);
    }
  }

  /** True when a full window of samples shows no more than sensor noise. */
  function isQuiet() {
    return (
      samples.length > 0 &&
      getNewestTimeS() - samples[0].timeS >= REST_WINDOW_S &&
      gyroStatistics.getDeviation() < MAX_GYRO_DEVIATION_RAD_PER_S &&
      accelerationStatistics.getDeviation() < MAX_ACCELERATION_DEVIATION_M_PER_S2
    );
  }

  return {
    addSample,
    isQuiet,
    getMeanGyro: gyroStatistics.getMean,
    getMeanAcceleration: accelerationStatistics.getMean,
  };
}
