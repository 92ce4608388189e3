import { computeEasing, computeTravelMm, createTrackerRig } from '../../../dev/testing/trackerRig.js';
import { RADIANS_PER_DEGREE } from '../math/scalar.js';
import { createTracker } from './tracker.js';

const getRelativeError = (actual, expected) => Math.abs(actual / expected - 1);
const getTravelMotion = (timeS) => ({ xMm: computeTravelMm(timeS, 0.5, 5) });

describe('travel', () => {
  test.each([
    { surface: 'bench', pitchDeg: 0, direction: 'xMm', worldAxis: 'x' },
    { surface: 'bench', pitchDeg: 45, direction: 'xMm', worldAxis: 'x' },
    { surface: 'wall', pitchDeg: 5, direction: 'yMm', worldAxis: 'z' },
  ])('is within 3% on a $surface at $pitchDeg° of pitch', ({ surface, pitchDeg, direction, worldAxis }) => {
    const rig = createTrackerRig({
      surface,
      getMotion: (timeS) => ({ pitchDeg, [direction]: computeTravelMm(timeS, 0.5, 8) }),
    });
    rig.advanceTo(1);

    expect(getRelativeError(rig.advanceTo(4).displacement[worldAxis], 24)).toBeLessThan(0.03);
  });

  test('does not lag when frames arrive 100 ms after the IMU samples', () => {
    const getMotion = (timeS) => ({ xMm: 30 * computeEasing(timeS, 2, 3) });
    const rig = createTrackerRig({ getMotion, latencyS: 0.1 });
    rig.advanceTo(2);

    expect(rig.advanceTo(2.5).displacement.x).toBeCloseTo(15, 0);
  });

  test('excludes a turn of the wrist', () => {
    const rig = createTrackerRig({ getMotion: (timeS) => ({ yawDeg: 10 * computeEasing(timeS, 1, 2) }) });
    rig.advanceTo(1);

    expect(rig.advanceTo(2.5).displacement.length()).toBeLessThan(0.5);
  });
});

describe('source', () => {
  test.each(['isCovered', 'isPlain'])('stays gyro while the view %s', (condition) => {
    const rig = createTrackerRig({
      getMotion: getTravelMotion,
      getConditions: () => ({ [condition]: true }),
    });

    expect(rig.advanceTo(2).sources).toEqual(['gyro']);
  });

  test('becomes gyro when frames stop', () => {
    const rig = createTrackerRig({
      getMotion: getTravelMotion,
      mapFrame: (frame) => (frame.timeS < 1 ? frame : null),
    });
    rig.advanceTo(1);

    expect(rig.advanceTo(1.5).sources).toEqual(['camera', 'gyro']);
  });
});

describe('without a camera', () => {
  function tiltPhone() {
    const getMotion = (timeS) => ({ pitchDeg: 30 * computeEasing(timeS, 1, 2) });
    const rig = createTrackerRig({
      getMotion,
      mapFrame: () => null,
      getConditions: () => ({ isCovered: true }),
    });
    rig.advanceTo(1);
    return rig.advanceTo(2.5);
  }

  test('angles are measured', () => {
    const { start, end } = tiltPhone();

    expect(start.orientation.angleTo(end.orientation) / RADIANS_PER_DEGREE).toBeCloseTo(30, 0);
  });

  test('the position stays at the origin', () => {
    expect(tiltPhone().end.position.length()).toBe(0);
  });
});

describe('bad input', () => {
  test('a frame of another size is refused', () => {
    const tracker = createTracker({ surface: 'bench', gyroBias: [0, 0, 0], assumedHeightMm: null });

    expect(() => tracker.addFrame({ pixels: new Uint8Array(100), timeS: 0, focalLengthPx: null })).toThrow(
      'frame.pixels.length is 100. Expected 120 x 160',
    );
  });

  const isCorrupted = ({ timeS }) => timeS > 1.2 && timeS < 1.25;
  test.each([
    [
      'a sample that is not finite',
      { mapSample: (sample) => (isCorrupted(sample) ? { ...sample, gyro: [NaN, 0, 0] } : sample) },
    ],
    [
      'a sample out of order',
      { mapSample: (sample) => (isCorrupted(sample) ? { ...sample, timeS: 0 } : sample) },
    ],
    [
      'a frame on another clock',
      { mapFrame: (frame) => (isCorrupted(frame) ? { ...frame, timeS: 9000 } : frame) },
    ],
  ])('%s is ignored', (_, corruption) => {
    const rig = createTrackerRig({ getMotion: getTravelMotion, ...corruption });
    rig.advanceTo(1);

    expect(rig.advanceTo(2).displacement.x).toBeCloseTo(5, 0);
  });
});
