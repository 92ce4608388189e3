import { computeEasing, computeTravelMm, createTrackerRig } from '../../../dev/testing/trackerRig.js';
import { RADIANS_PER_DEGREE } from '../math/scalar.js';

const SPEED_MM_PER_S = 5;
/** Per IMU sample, where travel alone makes 0.05 mm. */
const MAX_SMOOTH_STEP_MM = 0.5;

const getTravelMotion = (timeS) => ({ xMm: computeTravelMm(timeS, 0.5, SPEED_MM_PER_S) });
const isBetween = (timeS, startS, endS) => timeS > startS && timeS < endS;
const dropInputsBetween = (startS, endS) => (input) => (isBetween(input.timeS, startS, endS) ? null : input);
const coverLensBetween = (startS, endS) => (timeS) => ({ isCovered: isBetween(timeS, startS, endS) });
const moveHand = (radiusPx) => (timeS) => ({
  hand: timeS > 3.5 ? { xPx: 180 * (timeS - 3.5) - radiusPx, yPx: 80, radiusPx } : null,
});

test.each([
  ['a covered lens', { getConditions: coverLensBetween(3.6, 4.8) }],
  ['dropped frames', { mapFrame: dropInputsBetween(3.6, 4.4) }],
  ['a gap in IMU samples', { mapSample: dropInputsBetween(3.6, 4.2) }],
  ['a hand moving through the view', { getConditions: moveHand(45) }],
  ['a hand that fills the view', { getConditions: moveHand(85) }],
])('travel continues through %s without a jump', (_, disturbance) => {
  const rig = createTrackerRig({ getMotion: getTravelMotion, ...disturbance });
  rig.advanceTo(3.5);
  const { displacement, maxStepMm, end } = rig.advanceTo(5.5);

  expect(end.source).toBe('camera');
  expect(maxStepMm).toBeLessThan(MAX_SMOOTH_STEP_MM);
  expect(displacement.distanceTo({ x: 2 * SPEED_MM_PER_S, y: 0, z: 0 })).toBeLessThan(1.5);
});

test('a change of height behind a covered lens is made up gradually', () => {
  const getMotion = (timeS) => ({ heightMm: 200 + 4 * computeEasing(timeS, 1.5, 2.5) });
  const rig = createTrackerRig({ getMotion, getConditions: coverLensBetween(1, 2.5) });
  rig.advanceTo(1);
  const { displacement, maxStepMm } = rig.advanceTo(4);

  expect(displacement.z).toBeCloseTo(4, 0);
  expect(maxStepMm).toBeLessThan(MAX_SMOOTH_STEP_MM);
});

test('a 150 mm return in half a second is measured within 3 mm', () => {
  const rig = createTrackerRig({ getMotion: (timeS) => ({ xMm: 150 * computeEasing(timeS, 1, 1.5) }) });
  rig.advanceTo(1);

  expect(rig.advanceTo(2).displacement.distanceTo({ x: 150, y: 0, z: 0 })).toBeLessThan(3);
});

describe('after the app was suspended while the phone moved', () => {
  let span;
  beforeAll(() => {
    const getMotion = (timeS) => ({
      xMm: 60 * computeEasing(timeS, 1.5, 3),
      pitchDeg: 30 * computeEasing(timeS, 1.5, 3),
    });
    const suspension = {
      mapFrame: dropInputsBetween(1, 4),
      mapSample: dropInputsBetween(1, 4),
      getConditions: coverLensBetween(1, 4),
    };
    const rig = createTrackerRig({ getMotion, ...suspension });
    rig.advanceTo(0.9);
    span = rig.advanceTo(5.5);
  });

  test('tracking resumes from the old position', () => {
    expect(span.end.source).toBe('camera');
    expect(span.displacement.length()).toBeLessThan(3);
  });

  test('tilt is the new one', () => {
    const angleDeg = span.start.orientation.angleTo(span.end.orientation) / RADIANS_PER_DEGREE;

    expect(Math.abs(angleDeg - 30)).toBeLessThan(1);
  });
});

describe.each([
  ['half a minute', 30],
  ['a month', 30 * 24 * 3600],
])('after the app was suspended for %s with the phone in the grip', (_, gapS) => {
  let suspension;
  let travel;
  beforeAll(() => {
    const insertGap = (input) => (input.timeS > 5.5 ? { ...input, timeS: input.timeS + gapS } : input);
    const rig = createTrackerRig({
      gyroBias: [0.002, -0.002, 0.002],
      getMotion: (timeS) => ({
        isTouchingOff: isBetween(timeS, 0.5, 4.5),
        xMm: computeTravelMm(timeS, 6.5, SPEED_MM_PER_S),
      }),
      mapSample: insertGap,
      mapFrame: insertGap,
    });
    rig.advanceTo(5.4);
    suspension = rig.advanceTo(7);
    travel = rig.advanceTo(8);
  });

  test('gyro bias has not turned the orientation', () => {
    const { start, end } = suspension;

    expect(start.orientation.angleTo(end.orientation) / RADIANS_PER_DEGREE).toBeLessThan(0.5);
  });

  test('the scale still counts as measured', () => {
    expect(travel.end.isScaleMeasured).toBe(true);
  });

  test('travel is smooth', () => {
    expect(travel.maxStepMm).toBeLessThan(MAX_SMOOTH_STEP_MM);
  });
});

describe('after the phone was carried elsewhere with its lens covered', () => {
  let state;
  beforeAll(() => {
    const getMotion = (timeS) => ({
      heightMm: 170,
      isTouchingOff: isBetween(timeS, 0.5, 4.5),
      xMm: 400 * computeEasing(timeS, 6, 7),
    });
    const rig = createTrackerRig({ getMotion, getConditions: coverLensBetween(5.2, 7.2) });
    rig.advanceTo(5);
    rig.tracker.finishTouchOff();
    const { start, end } = rig.advanceTo(8.5);
    state = { ...end, wasScaleMeasured: start.isScaleMeasured };
  });

  test('the scale no longer counts as measured', () => {
    expect(state).toMatchObject({ source: 'camera', wasScaleMeasured: true, isScaleMeasured: false });
  });

  test('the last working height is assumed', () => {
    expect(Math.abs(state.heightMm - 170)).toBeLessThan(4);
  });
});
