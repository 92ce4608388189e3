import { createChartSetup, planFirstPass } from '../../../dev/scripted-welder/scriptedWeld.js';
import { simulateBead } from '../../../dev/testing/simulatedBead.js';
import { getDoorChartRow } from './doorChart.js';
import { createSetupGeometry, planPass } from './passPlan.js';

const planRootPass = (options) => planFirstPass(createChartSetup(options));

/** Returns the targets that each pass of a simulated weld was given. */
function planEveryPass(options) {
  const { setup, geometry } = simulateBead(options);
  return geometry.layers.map((_, index) =>
    planPass({
      setup,
      machine: setup.machine,
      geometry: { ...geometry, layers: geometry.layers.slice(0, index) },
    }),
  );
}

test("the chart's settings give the chart's speed", () => {
  expect(planRootPass().speedIpm).toBe(getDoorChartRow(createChartSetup()).travelSpeedIpm);
});

test('the target speed follows the wire speed, up to 25% from the chart', () => {
  const speedsIpm = [100, 450, 550, 700].map(
    (wireSpeedIpm) => planRootPass({ machine: { wireSpeedIpm } }).speedIpm,
  );
  expect(speedsIpm.map((speedIpm) => speedIpm / 8.6)).toEqual(
    [0.75, 0.9, 1.1, 1.25].map((ratio) => expect.closeTo(ratio, 1)),
  );
});

test('a rushed root slows the passes after it', () => {
  const [root, second] = planEveryPass({ thicknessIn: 0.5, technique: { speedRatio: 1.5 } });
  expect(second.speedIpm).toBeLessThan(0.9 * root.speedIpm);
});

describe('a three-pass fillet', () => {
  const plan = planEveryPass({ thicknessIn: 0.5 });

  test('is aimed at the root, the lower toe and then the upper toe', () => {
    expect(plan.map(({ aimAcrossMm }) => Math.sign(aimAcrossMm))).toEqual([0, 1, -1]);
  });

  test('has its own work angle for each pass', () => {
    expect(plan.map(({ workDeg }) => workDeg)).toEqual([45, 60, 35]);
  });
});

test('a heavy vertical fillet is woven', () => {
  expect(planRootPass({ position: 'vertical_up' }).weaveHalfWidthMm).toBeGreaterThan(2);
});

test('a flat fillet is a stringer', () => {
  expect(planRootPass({ position: 'flat' }).weaveHalfWidthMm).toBe(0);
});

test.each([6, 8])('%i passes fill a 1/2 in groove to both edges, with a cap under 3/32 in', (passCount) => {
  const { section } = simulateBead({
    joint: 'v_groove',
    thicknessIn: 0.5,
    passCount,
    technique: { sampleRateHz: 2 },
  });
  expect(section.underfillMm).toBeLessThan(0.1);
  expect(section.heightMm).toBeLessThan(2.38);
});

test('a groove in sheet is refused', () => {
  expect(() => createSetupGeometry({ joint: 'v_groove', position: 'flat', thicknessIn: 0.0239 })).toThrow(
    'joint "v_groove" cannot be prepared at thicknessIn 0.0239',
  );
});
