import { createCovariance } from './covariance.js';

const POSITION = 0;
const VELOCITY = 1;

/** Returns the covariance [[17, 8], [8, 4]]. */
function createPropagatedCovariance() {
  const covariance = createCovariance(2);
  covariance.resetState(POSITION, 1);
  covariance.resetState(VELOCITY, 2);
  covariance.addScaledState(POSITION, VELOCITY, 2);
  return covariance;
}

test('two transitions equal one with the summed factor', () => {
  const covariance = createPropagatedCovariance();
  covariance.addScaledState(POSITION, VELOCITY, 1);

  expect(covariance.getVariance(POSITION)).toBe(1 + 3 ** 2 * 4);
});

test('a measurement corrects a correlated state by the Kalman gain', () => {
  const correction = [0, 0];
  createPropagatedCovariance().applyMeasurement([1], 9, correction);

  expect(correction).toEqual([(17 / 18) * 9, (8 / 18) * 9]);
});

test('a measurement reduces the variance of a correlated state', () => {
  const covariance = createPropagatedCovariance();
  covariance.applyMeasurement([1], 0, [0, 0]);

  expect(covariance.getVariance(VELOCITY)).toBeCloseTo(4 - 8 ** 2 / 18, 10);
});
