// The whole sensing chain: rendered frames and IMU samples, the tracker, and the torch sampler.

import { Euler, Quaternion, Vector3 } from 'three';
import { createTremorAxis, TREMOR_DEG_PER_MM } from '../../../../dev/scripted-welder/handTremor.js';
import { createChartSetup } from '../../../../dev/scripted-welder/scriptedWeld.js';
import { weldTrackedPass } from '../../../../dev/testing/trackedPass.js';
import { createGradedWeld } from '../../grading/gradedWeld.js';
import { createRandom } from '../../math/random.js';
import { RADIANS_PER_DEGREE } from '../../math/scalar.js';
import { JOINTS, POSITIONS, HANDS } from '../../welding/options.js';

const THICKNESS_IN = 0.1875;
const CASES = Object.keys(JOINTS).flatMap((joint) =>
  Object.keys(POSITIONS).flatMap((position) => Object.keys(HANDS).map((hand) => ({ joint, position, hand }))),
);

/** Every reading is off its target. The work angle changes after the strike, as it must on a wall. */
const KNOWN_MOTION = {
  speedRatio: 2,
  lengthRatio: 0.25,
  travelDeg: 17,
  stickoutIn: 0.65,
  aimOffsetIn: 0.15,
  weaveHalfWidthIn: 0,
  fillsCrater: false,
  excursion: { startIn: 0.6, endIn: 6, workOffsetDeg: -9 },
};

test.each(CASES)('a known motion gives the right readings: $joint, $position, $hand hand', (choices) => {
  const setup = createChartSetup({ ...choices, thicknessIn: THICKNESS_IN });
  const { steps } = weldTrackedPass({ setup, technique: KNOWN_MOTION });
  const [first, last] = [steps[20], steps.at(-15)];
  const getError = (field) => Math.abs(last.sample[field] - last.gun[field]);
  const speedRatio =
    (last.sample.distanceMm - first.sample.distanceMm) / (last.gun.distanceMm - first.gun.distanceMm);

  expect(Math.abs(speedRatio - 1)).toBeLessThan(0.05);
  expect(getError('travelDeg')).toBeLessThan(2);
  expect(getError('workDeg')).toBeLessThan(2);
  expect(getError('stickoutMm')).toBeLessThan(1);
  expect(getError('aimOffsetMm')).toBeLessThan(1);
});

/** The tremor turns the phone about its camera, so the lever arm magnifies it at the tip. */
function createOrdinaryTremor(seed) {
  const random = createRandom(seed);
  const positionAxes = [0, 1, 2].map(() => createTremorAxis(random, 1));
  const rotationAxes = [0, 1, 2].map(() => createTremorAxis(random, TREMOR_DEG_PER_MM * RADIANS_PER_DEGREE));
  return ({ position, orientation }, timeS) => {
    position.add(new Vector3(...positionAxes.map((getOffset) => getOffset(timeS))));
    const rotation = new Euler(...rotationAxes.map((getAngle) => getAngle(timeS)));
    orientation.multiply(new Quaternion().setFromEuler(rotation));
  };
}

describe.each(Object.keys(POSITIONS))('a %s T-joint welded with ordinary hand tremor', (position) => {
  let coupon;

  beforeAll(() => {
    const setup = createChartSetup({ joint: 't_joint', position, thicknessIn: 0.125 });
    const { pass, geometry } = weldTrackedPass({
      setup,
      sensitivity: 0.85,
      perturbPose: createOrdinaryTremor(1),
    });
    ({ coupon } = createGradedWeld({ setup, seed: 1, passes: [pass], geometry, isDraft: false }));
  });

  test('keeps the gauges in band 80% of the time, with no correction by the welder', () => {
    expect(coupon.timeInBand).toBeGreaterThan(0.8);
  });

  test('passes', () => {
    expect(coupon.passed).toBe(true);
  });
});
