import { createImuAssembler } from './imuConversion.js';

const STILL_GYRO = { x: 0, y: 0, z: 0 };
const FACE_UP_ON_ANDROID = { x: 0, y: 0, z: 1 };

function createRecorder(platform) {
  const samples = [];
  return { samples, ...createImuAssembler(platform, (sample) => samples.push(sample)) };
}

test.each([
  ['ios', 'face up', { x: 0, y: 0, z: -1 }, 2],
  ['android', 'face up', { x: 0, y: 0, z: 1 }, 2],
  ['ios', 'upright', { x: 0, y: -1, z: 0 }, 1],
  ['android', 'upright', { x: 0, y: 1, z: 0 }, 1],
  ['ios', 'on its left edge', { x: -1, y: 0, z: 0 }, 0],
  ['android', 'on its left edge', { x: 1, y: 0, z: 0 }, 0],
])('on %s, a phone %s reads +9.8 m/s² on the axis that points up', (platform, _posture, event, upAxis) => {
  const recorder = createRecorder(platform);
  recorder.addAccelerometerEvent({ ...event, timestamp: 1 });
  recorder.addGyroscopeEvent({ ...STILL_GYRO, timestamp: 1 });
  expect(recorder.samples[0].acceleration[upAxis]).toBeCloseTo(9.807, 3);
});

test.each(['ios', 'android'])('on %s, the gyroscope rates and timestamp are unchanged', (platform) => {
  const recorder = createRecorder(platform);
  recorder.addAccelerometerEvent({ ...FACE_UP_ON_ANDROID, timestamp: 5021.5 });
  recorder.addGyroscopeEvent({ x: 0.1, y: -0.2, z: 0.3, timestamp: 5021.504 });
  expect(recorder.samples).toMatchObject([{ timeS: 5021.504, gyro: [0.1, -0.2, 0.3] }]);
});

test('no sample is sent before the first acceleration', () => {
  const recorder = createRecorder('android');
  recorder.addGyroscopeEvent({ ...STILL_GYRO, timestamp: 1 });
  expect(recorder.samples).toEqual([]);
});

test('a gyroscope event that is repeated or out of order is dropped', () => {
  const recorder = createRecorder('ios');
  recorder.addAccelerometerEvent({ ...FACE_UP_ON_ANDROID, timestamp: 1 });
  [1, 1.02, 1.01, 1.02, 1.03].forEach((timestamp) =>
    recorder.addGyroscopeEvent({ ...STILL_GYRO, timestamp }),
  );
  expect(recorder.samples.map(({ timeS }) => timeS)).toEqual([1, 1.02, 1.03]);
});

test('a late accelerometer event does not replace a newer one', () => {
  const recorder = createRecorder('android');
  recorder.addAccelerometerEvent({ ...FACE_UP_ON_ANDROID, timestamp: 2 });
  recorder.addAccelerometerEvent({ x: 1, y: 0, z: 0, timestamp: 1 });
  recorder.addGyroscopeEvent({ ...STILL_GYRO, timestamp: 2 });
  expect(recorder.samples[0].acceleration[0]).toBe(0);
});
