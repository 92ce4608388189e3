import * as fc from 'fast-check';
import { MM_PER_INCH } from '../units/conversions.js';
import { DEFECT_TYPES } from './defectTypes.js';
import { judgeWeld } from './judgement.js';

const DEEP_UNDERCUT = { type: 'undercut', severity: 0.05 };

/** A 5 in single-pass fillet with the given defects. */
function createWeld(defects, { poreCount = 0, thicknessIn = 0.25 } = {}) {
  return {
    coupon: { joint: 't_joint', position: 'flat', thicknessIn, isDraft: false },
    passes: [{ index: 0, lengthIn: 5 }],
    geometry: { layers: [{ pores: new Array(poreCount) }] },
    defects: defects.map(({ lengthIn = 0.3, ...defect }) => ({ startIn: 1, endIn: 1 + lengthIn, ...defect })),
  };
}

const getGrade = (judge, defects, options) => judgeWeld(createWeld(defects, options), judge).grade;

test('no defect earns A', () => {
  expect(judgeWeld(createWeld([]), 'aws')).toEqual({ grade: 'A', passed: true, findings: [] });
});

test.each([
  [0.74, 'B', true],
  [0.76, 'C', true],
  [1, 'C', true],
  [1.01, 'D', false],
])('undercut at %f of the aws limit of 1/32 in earns %s', (limitRatio, grade, passed) => {
  expect(judgeWeld(createWeld([{ type: 'undercut', severity: limitRatio / 32 }]), 'aws')).toMatchObject({
    grade,
    passed,
  });
});

test('one type out of limit in two locations earns D', () => {
  expect(getGrade('aws', [DEEP_UNDERCUT, DEEP_UNDERCUT])).toBe('D');
});

test('two types out of limit earn F', () => {
  expect(getGrade('aws', [DEEP_UNDERCUT, { type: 'cold_lap', severity: 0.004 }])).toBe('F');
});

test.each([
  ['aws', 1 / 16, 0.5],
  ['shop', 1 / 8, 1],
])(
  '%s allows undersize of %f in over %f in of a 5 in weld, and no more of either',
  (judge, severity, lengthIn) => {
    expect(getGrade(judge, [{ type: 'undersize', severity, lengthIn }])).toBe('C');
    expect(getGrade(judge, [{ type: 'undersize', severity: severity + 0.001, lengthIn }])).toBe('D');
    expect(getGrade(judge, [{ type: 'undersize', severity: 0.02, lengthIn: lengthIn + 0.01 }])).toBe('D');
  },
);

test.each([
  [0.125, 0.3175],
  [0.5, 0.5],
])('iso_c limits undercut in %f in plate to %f mm', (thicknessIn, limitMm) => {
  const getUndercutGrade = (depthMm) =>
    getGrade('iso_c', [{ type: 'undercut', severity: depthMm / MM_PER_INCH }], { thicknessIn });
  expect([limitMm - 0.01, limitMm + 0.01].map(getUndercutGrade)).toEqual(['C', 'D']);
});

test('iso_c allows 3 pores in 100 mm', () => {
  const getPoreGrade = (poreCount) => getGrade('iso_c', [{ type: 'porosity', severity: 0.1 }], { poreCount });
  expect([3, 4].map(getPoreGrade)).toEqual(['C', 'D']);
});

test('a defect that never fails gives B at worst', () => {
  expect(getGrade('aws', [{ type: 'oversize', severity: 1 }])).toBe('B');
});

test('failures come first, the longest leading', () => {
  const weld = createWeld([
    { type: 'oversize', severity: 0.1, lengthIn: 4 },
    { type: 'crater', severity: 0.1 },
    { type: 'undercut', severity: 0.04, lengthIn: 3 },
  ]);
  expect(judgeWeld(weld, 'aws').findings.map(({ type }) => type)).toEqual(['undercut', 'crater', 'oversize']);
});

test('shop never grades a set of defects below aws', () => {
  const defect = fc.record({
    type: fc.constantFrom(...Object.keys(DEFECT_TYPES)),
    severity: fc.integer({ min: 1, max: 200 }).map((thousandths) => thousandths / 1000),
    lengthIn: fc.integer({ min: 1, max: 15 }).map((tenths) => tenths / 10),
  });
  const property = fc.property(
    fc.array(defect, { maxLength: 3 }),
    (defects) => getGrade('shop', defects) <= getGrade('aws', defects),
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
