import { createConstantSamples } from '../../../dev/testing/imuSamples.js';
import { createRestDetector } from './restDetector.js';

function isQuietAfter(...sampleOptions) {
  const detector = createRestDetector();
  sampleOptions.flatMap(createConstantSamples).forEach(detector.addSample);
  return detector.isQuiet();
}

test('sensor noise on top of a large gyro bias is quiet', () => {
  expect(isQuietAfter({ durationS: 0.6, gyro: [0.1, 0, 0], jitter: 0.002 })).toBe(true);
});

test('less than half a second of samples is not quiet', () => {
  expect(isQuietAfter({ durationS: 0.4 })).toBe(false);
});

test('tremor is not quiet', () => {
  expect(isQuietAfter({ durationS: 1, jitter: 0.01 })).toBe(false);
});

test('tremor more than half a second ago is outside the window', () => {
  expect(isQuietAfter({ durationS: 1, jitter: 0.5 }, { startS: 1, durationS: 0.6 })).toBe(true);
});

test('a gap in samples starts the window again', () => {
  expect(isQuietAfter({ durationS: 1 }, { startS: 2, durationS: 0.1 })).toBe(false);
});
