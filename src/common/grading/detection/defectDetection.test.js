import {
  createChartSetup,
  createFirstPassRun,
  createScriptedWeld,
} from '../../../../dev/scripted-welder/scriptedWeld.js';
import { createScriptedWelder } from '../../../../dev/scripted-welder/scriptedWelder.js';
import { createGradedWeld } from '../gradedWeld.js';
import { createInspectionReport } from '../inspectionReport.js';

const TWO_PASS_GROOVE = { joint: 'v_groove', thicknessIn: 0.125 };

const getTypes = (weld) => [...new Set(weld.defects.map(({ type }) => type))];

/** Welds one pass of a 1/8 in T-joint as separate arcs, each `[startDistanceMm, endDistanceMm, technique]`. */
function weldArcs(...arcs) {
  const setup = createChartSetup({ thicknessIn: 0.125 });
  const passRun = createFirstPassRun(setup);
  arcs.forEach(([startDistanceMm, endDistanceMm, technique], arcIndex) => {
    const targets = { ...passRun.targets, startDistanceMm, endDistanceMm };
    const { durationS, getSample } = createScriptedWelder({ setup, targets, technique });
    for (let timeS = 0; timeS < durationS + 0.1; timeS += 1 / 30) {
      passRun.addSample({ ...getSample(timeS), timeS: 60 * arcIndex + timeS }, timeS < durationS);
    }
  });
  const { pass, geometry } = passRun.getResult();
  return createGradedWeld({ id: 'test', createdAt: '', setup, seed: 1, passes: [pass], geometry });
}

test('a restart in the crater clears it', () => {
  expect(weldArcs([8, 70, { fillsCrater: false }], [69, 144]).defects).toEqual([]);
});

test('a restart ahead of the crater leaves the crater and an unwelded gap', () => {
  expect(weldArcs([8, 70, { fillsCrater: false }], [82, 144]).defects).toEqual([
    expect.objectContaining({ type: 'crater', worstAtIn: expect.closeTo(2.7, 0) }),
    expect.objectContaining({ type: 'incomplete_length', worstAtIn: expect.closeTo(3, 0) }),
  ]);
});

test('a restart that only touches a filled crater fails', () => {
  expect(weldArcs([8, 70], [77, 144]).coupon).toMatchObject({
    passed: false,
    focusTip: 'Restart in the crater',
  });
});

test('a length welded twice counts once', () => {
  expect(weldArcs([10, 48.1], [22.7, 60.8]).passes[0].lengthIn).toBeCloseTo(2, 1);
});

test('a pass of taps too short to score is still graded', () => {
  const tap = { speedRatio: 3, fillsCrater: false };
  const weld = weldArcs(...[20, 40, 60].map((startMm) => [startMm, startMm + 5, tap]));
  expect(weld.passes[0].samples).toEqual([]);
  expect(createInspectionReport(weld).passed).toBe(false);
});

test('a pass beside the coupon leaves the whole joint unwelded', () => {
  expect(weldArcs([8, 144, { aimOffsetIn: 3 }]).defects).toEqual([
    expect.objectContaining({ type: 'incomplete_length', startIn: 0, endIn: 6 }),
  ]);
});

test('between passes, an unfilled groove is not a defect', () => {
  const weld = createScriptedWeld({ ...TWO_PASS_GROOVE, completedPassCount: 1 });
  expect(weld.coupon).toMatchObject({ isDraft: true, grade: 'A' });
});

test('between passes, only the bead just laid is judged', () => {
  const technique = (passIndex) => (passIndex === 0 ? { stickoutIn: 1 } : { speedRatio: 2 });
  const weld = createScriptedWeld({ thicknessIn: 0.375, completedPassCount: 2, technique });
  expect(getTypes(weld)).toEqual(['undercut']);
});

test("a later pass remelts the root's crater and leaves its pores", () => {
  const technique = (passIndex) => (passIndex === 0 ? { stickoutIn: 1, fillsCrater: false } : {});
  expect(getTypes(createScriptedWeld({ ...TWO_PASS_GROOVE, technique }))).toEqual(['porosity']);
});
