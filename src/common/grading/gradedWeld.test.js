import * as fc from 'fast-check';
import { createScriptedWeld } from '../../../dev/scripted-welder/scriptedWeld.js';
import { JUDGES } from '../welding/options.js';
import { judgeWeld } from './judgement.js';

// One row for each size rule, and each joint in both positions. `npm run sweep` covers the whole chart.
const CHART_ROWS = [
  { joint: 'bead_on_plate', position: 'flat', thicknessIn: 0.0239 },
  { joint: 'bead_on_plate', position: 'vertical_up', thicknessIn: 0.125 },
  { joint: 'lap', position: 'flat', thicknessIn: 0.0598 },
  { joint: 'lap', position: 'vertical_up', thicknessIn: 0.1875 },
  { joint: 't_joint', position: 'flat', thicknessIn: 0.375 },
  { joint: 't_joint', position: 'vertical_up', thicknessIn: 0.125 },
  { joint: 'v_groove', position: 'flat', thicknessIn: 0.1875 },
  { joint: 'v_groove', position: 'vertical_up', thicknessIn: 0.125 },
];
const SMALL_FILLET = { joint: 't_joint', position: 'flat', thicknessIn: 0.125 };

const getPassedByJudge = (weld) => Object.keys(JUDGES).map((judge) => judgeWeld(weld, judge).passed);

describe.each(CHART_ROWS)('$joint, $position, $thicknessIn in', (row) => {
  test('ideal technique earns A under aws and passes every judge', () => {
    const weld = createScriptedWeld(row);
    expect(weld.coupon).toMatchObject({ grade: 'A', passed: true, timeInBand: 1 });
    expect(getPassedByJudge(weld)).toEqual([true, true, true]);
  });

  test('twice the target speed fails every judge, with estimated undercut', () => {
    const weld = createScriptedWeld({ ...row, technique: { speedRatio: 2 } });
    expect(weld.defects).toContainEqual(expect.objectContaining({ type: 'undercut', estimated: true }));
    expect(getPassedByJudge(weld)).toEqual([false, false, false]);
  });
});

test('any corner of the ideal bands passes aws with ordinary tremor', () => {
  const corner = fc.record({
    speedRatio: fc.constantFrom(0.85, 1.15),
    travelDeg: fc.constantFrom(5, 15),
    workOffsetDeg: fc.constantFrom(-5, 5),
    stickoutIn: fc.constantFrom(3 / 8, 1 / 2),
    aimOffsetIn: fc.constantFrom(-3 / 32, 3 / 32),
    tremorGain: fc.constant(1),
  });
  const property = fc.property(
    fc.constantFrom('bead_on_plate', 'lap', 't_joint'),
    corner,
    fc.nat(),
    (joint, technique, seed) => {
      expect(createScriptedWeld({ ...SMALL_FILLET, joint, technique, seed }).coupon.passed).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 8, endOnFailure: true });
});

test('shop never grades a run below aws', () => {
  const createRangeArbitrary = (min, max) => fc.nat(100).map((step) => min + ((max - min) * step) / 100);
  const run = fc.record({
    joint: fc.constantFrom('bead_on_plate', 'lap', 't_joint'),
    thicknessIn: fc.constantFrom(0.0239, 0.0598, 0.125),
    seed: fc.nat(),
    machine: fc.record({ gasCfh: fc.integer({ min: 13, max: 25 }) }),
    technique: fc.record({
      speedRatio: createRangeArbitrary(0.7, 1.7),
      workOffsetDeg: createRangeArbitrary(-18, 18),
      aimOffsetIn: createRangeArbitrary(-0.13, 0.13),
      fillsCrater: fc.boolean(),
      tremorGain: createRangeArbitrary(0, 1.5),
    }),
  });
  const property = fc.property(fc.noBias(run), (options) => {
    const weld = createScriptedWeld(options);
    return judgeWeld(weld, 'shop').grade <= judgeWeld(weld, 'aws').grade;
  });
  fc.assert(property, { seed: 1, numRuns: 20, endOnFailure: true });
});

test.each([
  ['speedRatio', [1.2, 1.4, 1.55, 1.7, 3]],
  ['stickoutIn', [0.7, 0.8, 0.95, 1.5]],
  ['aimOffsetIn', [0.1, 0.17, 0.3, 1.4]],
])('a worse %s never passes where a milder one fails', (name, values) => {
  const results = values.map(
    (value) => createScriptedWeld({ ...SMALL_FILLET, technique: { [name]: value } }).coupon.passed,
  );
  expect(results.lastIndexOf(true) + 1).toBe(results.indexOf(false));
});

test('a left hand earns the same defects and grade', () => {
  const options = { ...SMALL_FILLET, technique: { workOffsetDeg: 15, speedRatio: 1.35, tremorGain: 1 } };
  const [right, left] = ['right', 'left'].map((hand) => createScriptedWeld({ ...options, hand }));
  expect(left.defects).toEqual(right.defects);
  expect(left.coupon).toEqual({ ...right.coupon, hand: 'left' });
});

test.each([
  [0.1, false],
  [1.5, true],
])('losing the camera for %f in sets isSpeedEstimated to %s', (lengthIn, expected) => {
  const technique = { excursion: { startIn: 2, endIn: 2 + lengthIn, trackingSource: 'gyro' } };
  expect(createScriptedWeld({ ...SMALL_FILLET, technique }).coupon.isSpeedEstimated).toBe(expected);
});
