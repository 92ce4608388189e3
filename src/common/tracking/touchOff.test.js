import { computeEasing, createTrackerRig } from '../../../dev/testing/trackerRig.js';

const HEIGHT_MM = 160;
const getHeightError = (heightMm) => Math.abs(heightMm / HEIGHT_MM - 1);
const getDippingMotion = (timeS) => ({ heightMm: HEIGHT_MM, isTouchingOff: timeS > 0.5 });

test('4 s of dips measure the height within 2%', () => {
  const { end } = createTrackerRig({ getMotion: getDippingMotion }).advanceTo(4.5);

  expect(end.isScaleMeasured).toBe(true);
  expect(getHeightError(end.workingHeightMm)).toBeLessThan(0.02);
});

test('progress is about half after 2 s of dips', () => {
  const { end } = createTrackerRig({ getMotion: getDippingMotion }).advanceTo(2.5);

  expect(Math.abs(end.touchOffProgress - 0.5)).toBeLessThan(0.15);
});

test('small, irregular dips with rotation, after a move into the grip, measure the height within 3%', () => {
  function getMotion(timeS) {
    const approach = 1 - computeEasing(timeS, 0.4, 1.4);
    const envelope = computeEasing(timeS, 1.5, 2) - computeEasing(timeS, 6, 6.5);
    const dipMm = 8 * envelope * Math.sin(6 * timeS + Math.sin(1.7 * timeS));
    return {
      yMm: -100 * approach,
      heightMm: HEIGHT_MM + 80 * approach + dipMm,
      pitchDeg: -30 * approach + 2 * envelope * Math.sin(3 * timeS),
    };
  }
  const { end } = createTrackerRig({ surface: 'wall', getMotion }).advanceTo(6.5);

  expect(end.isScaleMeasured).toBe(true);
  expect(getHeightError(end.heightMm)).toBeLessThan(0.03);
});

test('frame timestamps that are 70 ms late still give the height within 2%', () => {
  const mapFrame = (frame) => ({ ...frame, timeS: frame.timeS + 0.07 });
  const { end } = createTrackerRig({ getMotion: getDippingMotion, mapFrame, latencyS: 0.08 }).advanceTo(4.5);

  expect(getHeightError(end.workingHeightMm)).toBeLessThan(0.02);
});

test('sideways swings make no progress', () => {
  const getMotion = (timeS) => ({ xMm: 15 * computeEasing(timeS, 0.5, 1) * Math.sin(8 * timeS) });

  expect(createTrackerRig({ getMotion }).advanceTo(3).end.touchOffProgress).toBe(0);
});

test('dips that the accelerometer does not confirm make no progress', () => {
  const mapSample = (sample) => ({
    ...sample,
    acceleration: [0, 0, 9.81 + 0.3 * Math.sin(29 * sample.timeS)],
  });

  expect(createTrackerRig({ getMotion: getDippingMotion, mapSample }).advanceTo(3).end.touchOffProgress).toBe(
    0,
  );
});

test('restartTouchOff clears the progress', () => {
  const { tracker, advanceTo } = createTrackerRig({ getMotion: getDippingMotion });
  advanceTo(2);
  tracker.restartTouchOff();

  expect(advanceTo(2.3).end.touchOffProgress).toBe(0);
});

test('after finishTouchOff, dips leave the assumed height unchanged', () => {
  const getMotion = (timeS) => ({ heightMm: HEIGHT_MM, isTouchingOff: timeS > 1 && timeS < 3 });
  const { tracker, advanceTo } = createTrackerRig({ getMotion, assumedHeightMm: 180 });
  advanceTo(1);
  tracker.finishTouchOff();

  expect(Math.abs(advanceTo(3.6).end.heightMm - 180)).toBeLessThan(2);
});

test('assumeWorkingHeight corrects a scale that was assumed at reading height', () => {
  const getMotion = (timeS) => ({ heightMm: 2 * HEIGHT_MM - HEIGHT_MM * computeEasing(timeS, 1, 2) });
  const { tracker, advanceTo } = createTrackerRig({ getMotion, assumedHeightMm: HEIGHT_MM });
  advanceTo(2.2);
  tracker.assumeWorkingHeight();

  expect(getHeightError(advanceTo(2.5).end.heightMm)).toBeLessThan(0.01);
});

test('assumeWorkingHeight behind a covered lens takes effect once the camera has a fix', () => {
  const { tracker, advanceTo } = createTrackerRig({
    getMotion: (timeS) => ({ heightMm: HEIGHT_MM + 250 * (1 - computeEasing(timeS, 1, 1.6)) }),
    getConditions: (timeS) => ({ isCovered: timeS > 0.9 && timeS < 1.7 }),
    assumedHeightMm: HEIGHT_MM,
  });
  advanceTo(1.4);
  tracker.assumeWorkingHeight();

  expect(getHeightError(advanceTo(3).end.heightMm)).toBeLessThan(0.01);
});
