import { Vector3 } from 'three';
import { createConstantSamples } from '../../../dev/testing/imuSamples.js';
import { RADIANS_PER_DEGREE } from '../math/scalar.js';
import { createAttitudeFilter, WORLD_UP } from './attitudeFilter.js';

const UPRIGHT_ACCELERATION = [0, 9.81, 0];

function getOrientationAfter(samples, gyroBias = [0, 0, 0]) {
  const filter = createAttitudeFilter({ gyroBias });
  samples.forEach(filter.addSample);
  return filter.orientation;
}

function getAngleFromUpDeg(deviceAxis, orientation) {
  return new Vector3(...deviceAxis).applyQuaternion(orientation).angleTo(WORLD_UP) / RADIANS_PER_DEGREE;
}

test.each([[UPRIGHT_ACCELERATION], [[0, 0, -9.81]], [[3, -4, 8]]])(
  'the first sample turns %j upward',
  (acceleration) => {
    const orientation = getOrientationAfter(createConstantSamples({ durationS: 0.01, acceleration }));

    expect(getAngleFromUpDeg(acceleration, orientation)).toBeCloseTo(0);
  },
);

test('heading is the integral of the gyro less its bias', () => {
  const samples = createConstantSamples({ durationS: 1.01, gyro: [0, 0, 0.6] });
  const xAxis = new Vector3(1, 0, 0).applyQuaternion(getOrientationAfter(samples, [0, 0, 0.1]));

  expect(Math.atan2(xAxis.y, xAxis.x)).toBeCloseTo(0.5, 6);
});

test('shaking sideways at 2 m/s² tilts the estimate by less than 0.3°', () => {
  const samples = createConstantSamples({ durationS: 10 }).map((sample) => ({
    ...sample,
    acceleration: [2 * Math.cos(2 * Math.PI * sample.timeS), 0, 9.81],
  }));

  expect(getAngleFromUpDeg([0, 0, 1], getOrientationAfter(samples))).toBeLessThan(0.3);
});

test('a minute of uncorrected bias at 0.1°/s tilts the estimate by less than 0.5°', () => {
  const samples = createConstantSamples({ durationS: 60, gyro: [0.1 * RADIANS_PER_DEGREE, 0, 0] });

  expect(getAngleFromUpDeg([0, 0, 1], getOrientationAfter(samples))).toBeLessThan(0.5);
});

test('after a gap in samples, tilt starts again from the accelerometer', () => {
  const orientation = getOrientationAfter([
    ...createConstantSamples({ durationS: 5 }),
    ...createConstantSamples({ startS: 8, durationS: 0.1, acceleration: UPRIGHT_ACCELERATION }),
  ]);

  expect(getAngleFromUpDeg(UPRIGHT_ACCELERATION, orientation)).toBeCloseTo(0);
});
