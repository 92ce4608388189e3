import { createChartSetup } from '../../../dev/scripted-welder/scriptedWeld.js';
import { simulateBead } from '../../../dev/testing/simulatedBead.js';
import { getFillFraction, predictFillFraction } from './jointFill.js';
import { createSetupGeometry } from './passPlan.js';

test('an unwelded joint has no fill', () => {
  const setup = createChartSetup();
  expect(getFillFraction(setup, createSetupGeometry(setup))).toBe(0);
});

test("the chart's fillet has 15% to spare", () => {
  expect(predictFillFraction(createChartSetup())).toBeCloseTo(1.15, 2);
});

test('two passes fill less than half of a 1/2 in groove', () => {
  expect(
    predictFillFraction(createChartSetup({ joint: 'v_groove', thicknessIn: 0.5, passCount: 2 })),
  ).toBeLessThan(0.5);
});

test('a weld at its targets reaches the predicted fill', () => {
  const { setup, geometry } = simulateBead({ thicknessIn: 0.375, passCount: 2 });
  expect(getFillFraction(setup, geometry)).toBeCloseTo(predictFillFraction(setup), 2);
});
