import { createConstantSamples } from '../../../../dev/testing/imuSamples.js';
import { createBiasCalibration } from './biasCalibration.js';

const GYRO_BIAS = [0.1, -0.02, 0.03];
const INTERRUPTED_SAMPLES = [
  ...createConstantSamples({ durationS: 1.5 }),
  ...createConstantSamples({ startS: 1.5, durationS: 0.5, gyro: [1, 1, 1], jitter: 0.5 }),
];

function getLastReading(samples) {
  return samples.map(createBiasCalibration().addSample).at(-1);
}

test('a resting phone gives its gyroscope reading as the bias', () => {
  const { gyroBias } = getLastReading(createConstantSamples({ durationS: 3, gyro: GYRO_BIAS }));
  expect(gyroBias).toEqual(GYRO_BIAS.map((value) => expect.closeTo(value, 6)));
});

test('a hand-held phone is never measured', () => {
  expect(getLastReading(createConstantSamples({ durationS: 5, jitter: 0.1 })).status).toBe('waiting');
});

test('a phone that rests upright is never measured', () => {
  const samples = createConstantSamples({ durationS: 5, acceleration: [0, 9.81, 0] });
  expect(getLastReading(samples).status).toBe('waiting');
});

test('movement during the measurement resets it', () => {
  expect(getLastReading(INTERRUPTED_SAMPLES)).toMatchObject({ status: 'moved', progress: 0 });
});

test('the retry uses only samples from after the movement', () => {
  const retrySamples = createConstantSamples({ startS: 2, durationS: 3, gyro: GYRO_BIAS });
  const { gyroBias } = getLastReading([...INTERRUPTED_SAMPLES, ...retrySamples]);
  expect(gyroBias).toEqual(GYRO_BIAS.map((value) => expect.closeTo(value, 6)));
});
