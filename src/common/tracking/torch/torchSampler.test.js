import * as fc from 'fast-check';
import { Euler, Quaternion } from 'three';
import { createTorchRig, LEVEL_GRIP, measureRange, turnDirection } from '../../../../dev/testing/torchRig.js';
import { clampValue } from '../../math/scalar.js';
import { START_STICKOUT_MM } from './grip.js';

const TARGET_SPEED_MM_PER_S = 5.08;
const GYRO_ARC = { source: 'gyro', isArcOn: true };

const computeSine = (frequencyHz, timeS) => Math.sin(2 * Math.PI * frequencyHz * timeS);
const createRolledGrip = (angleDeg) => ({ ...LEVEL_GRIP, camera: turnDirection('down', angleDeg, 'left') });

describe('sensitivity', () => {
  test.each([0.5, 0.85, 2])('%d scales the aim and the change in stickout', (sensitivity) => {
    const sample = createTorchRig({ sensitivity }).holdPose({ offsetMm: { back: 4, up: 6 } });
    expect(sample.aimOffsetMm).toBeCloseTo(4 * sensitivity);
    expect(sample.stickoutMm).toBeCloseTo(START_STICKOUT_MM + 6 * sensitivity);
  });

  test('does not change the distance or the angles', () => {
    const changes = { offsetMm: { left: 40 }, grip: createRolledGrip(10) };
    const { distanceMm, travelDeg, workDeg } = createTorchRig({ sensitivity: 1 }).holdPose(changes);
    expect(createTorchRig({ sensitivity: 0.5 }).holdPose(changes)).toMatchObject({
      distanceMm,
      travelDeg,
      workDeg,
    });
  });

  test.each([
    ['easy', 0.5],
    ['easy', 0.7],
    ['normal', 0.85],
    ['hard', 2],
  ])('on %s at %d, an 8 mm weave stays 8 mm wide', (difficulty, sensitivity) => {
    const rig = createTorchRig({ setup: { difficulty }, sensitivity });
    const samples = rig.playMotion(8, (timeS) => ({
      offsetMm: { back: 4 * computeSine(0.6, timeS) },
      isArcOn: true,
    }));
    expect(Math.abs(measureRange(samples.slice(-120), 'aimOffsetMm') - 8)).toBeLessThan(0.2);
  });

  test('the tip does not creep after a weave stops on a toe', () => {
    const rig = createTorchRig({ sensitivity: 0.7 });
    rig.playMotion(6.5, (timeS) => ({ offsetMm: { back: 4 * computeSine(0.5, timeS) } }));
    expect(rig.holdPose().aimOffsetMm).toBeCloseTo(rig.holdPose({}, 10).aimOffsetMm, 3);
  });
});

test('each easier level leaves less tremor', () => {
  const [easyMm, normalMm, hardMm] = ['easy', 'normal', 'hard'].map((difficulty) => {
    const rig = createTorchRig({ setup: { difficulty } });
    const samples = rig.playMotion(3, (timeS) => ({ offsetMm: { up: computeSine(4, timeS) } }));
    return measureRange(samples.slice(-30), 'stickoutMm');
  });
  expect(easyMm).toBeLessThan(0.7 * normalMm);
  expect(normalMm).toBeLessThan(0.7 * hardMm);
});

test("Easy keeps a weave's pauses at the toes as long as Hard does", () => {
  const [easyCount, hardCount] = ['easy', 'hard'].map((difficulty) => {
    const rig = createTorchRig({ setup: { difficulty } });
    const samples = rig.playMotion(10, (timeS) => ({
      offsetMm: { back: clampValue(5 * computeSine(0.6, timeS), -3, 3) },
    }));
    return samples.slice(-150).filter(({ aimOffsetMm }) => Math.abs(Math.abs(aimOffsetMm) - 3) < 0.2).length;
  });
  expect(easyCount).toBe(hardCount);
});

describe('gyro only', () => {
  test('samples record the source and an estimated speed', () => {
    expect(createTorchRig().holdPose(GYRO_ARC)).toMatchObject({
      trackingSource: 'gyro',
      isSpeedEstimated: true,
    });
  });

  test('angles are still measured', () => {
    expect(createTorchRig().holdPose({ ...GYRO_ARC, grip: createRolledGrip(14) }).travelDeg).toBeCloseTo(14);
  });

  test('with no speed measured yet, the tip travels at the target speed', () => {
    const rig = createTorchRig();
    const startMm = rig.holdPose(GYRO_ARC).distanceMm;
    expect(rig.holdPose(GYRO_ARC, 1).distanceMm - startMm).toBeCloseTo(TARGET_SPEED_MM_PER_S);
  });

  test('after the camera is covered, the tip travels at the last measured speed', () => {
    const rig = createTorchRig();
    rig.playMotion(4, (timeS) => ({ offsetMm: { left: 8 * timeS }, isArcOn: true }));
    const startMm = rig.holdPose(GYRO_ARC).distanceMm;
    expect(rig.holdPose(GYRO_ARC, 1).distanceMm - startMm).toBeCloseTo(8);
  });

  test('aim and stickout keep their last measured values', () => {
    const rig = createTorchRig();
    rig.holdPose({ offsetMm: { back: 1, up: 3 } });
    const sample = rig.holdPose({ ...GYRO_ARC, offsetMm: { back: 30, up: 30 } });
    expect(sample.aimOffsetMm).toBeCloseTo(1);
    expect(sample.stickoutMm).toBeCloseTo(START_STICKOUT_MM + 3);
  });

  test('the tip does not travel while the arc is off', () => {
    expect(createTorchRig().holdPose({ source: 'gyro' }).distanceMm).toBe(0);
  });

  test('the tip stops at the end of the joint', () => {
    expect(createTorchRig().holdPose(GYRO_ARC, 40).distanceMm).toBeCloseTo(140);
  });

  test('a weave pass is estimated with its target weave', () => {
    const rig = createTorchRig({ targets: { weaveHalfWidthMm: 3, weaveFrequencyHz: 0.6 } });
    expect(
      measureRange(
        rig.playMotion(4, () => GYRO_ARC),
        'aimOffsetMm',
      ),
    ).toBeCloseTo(6, 0);
  });

  test('the tip does not jump when the camera returns somewhere else', () => {
    const rig = createTorchRig();
    rig.holdPose(GYRO_ARC, 2);
    const sample = rig.holdPose({ source: 'camera', offsetMm: { left: 90, back: 40 } });
    expect(sample.distanceMm).toBeCloseTo(2 * TARGET_SPEED_MM_PER_S);
    expect(sample.aimOffsetMm).toBeCloseTo(0);
  });

  test('the tip does not travel across a gap in the samples', () => {
    const rig = createTorchRig();
    rig.playMotion(1 / 30, () => ({ ...GYRO_ARC, timeS: 20 }));
    expect(rig.holdPose().distanceMm).toBeLessThan(2);
  });
});

test.each([
  [true, false],
  [false, true],
])('with the camera and isScaleMeasured %s, isSpeedEstimated is %s', (isScaleMeasured, isSpeedEstimated) => {
  expect(createTorchRig().holdPose({ isScaleMeasured })).toMatchObject({
    trackingSource: 'camera',
    isSpeedEstimated,
  });
});

describe('a phone that is set down with the arc on', () => {
  function setDownPhone() {
    const rig = createTorchRig();
    rig.holdPose(GYRO_ARC);
    return { rig, restingMm: rig.holdPose({ ...GYRO_ARC, isResting: true }, 0.1).distanceMm };
  }

  test('freezes the tip', () => {
    const { rig, restingMm } = setDownPhone();
    expect(rig.holdPose(GYRO_ARC, 5).distanceMm).toBe(restingMm);
  });

  test('stays frozen when a haptic pulse ends the rest', () => {
    const { rig, restingMm } = setDownPhone();
    expect(rig.holdPose({ ...GYRO_ARC, isResting: false, grip: createRolledGrip(0.1) }).distanceMm).toBe(
      restingMm,
    );
  });

  test('travels again once it is picked up', () => {
    const { rig, restingMm } = setDownPhone();
    const sample = rig.holdPose({ ...GYRO_ARC, isResting: false, grip: createRolledGrip(3) }, 1);
    expect(sample.distanceMm - restingMm).toBeCloseTo(TARGET_SPEED_MM_PER_S);
  });
});

describe('jolts', () => {
  test('a thumb press that dips and rocks the phone changes no reading', () => {
    const samples = createTorchRig().playMotion(1, (timeS) => {
      const jolt = timeS < 0.25 ? computeSine(2, timeS) : 0;
      return { isArcOn: true, offsetMm: { down: 3 * jolt }, grip: createRolledGrip(2 * jolt) };
    });
    const fields = ['distanceMm', 'aimOffsetMm', 'stickoutMm', 'travelDeg', 'workDeg'];
    expect(Math.max(...fields.map((field) => measureRange(samples, field)))).toBeLessThan(0.01);
  });

  test('a haptic pulse moves the tip by a fifth of what it shakes it', () => {
    const samples = createTorchRig().playMotion(2, (timeS) => ({
      isArcOn: true,
      offsetMm: { back: timeS > 1 && timeS < 1.25 ? 0.5 * computeSine(12, timeS) : 0 },
    }));
    expect(measureRange(samples, 'aimOffsetMm')).toBeLessThan(0.2);
  });
});

test('any sequence of poses gives finite readings and a positive stickout', () => {
  const createTriple = (max) =>
    fc.array(fc.double({ min: -max, max, noNaN: true }), { minLength: 3, maxLength: 3 });
  const poses = fc.array(fc.tuple(createTriple(Math.PI), createTriple(500)), { minLength: 1, maxLength: 4 });
  const property = fc.property(fc.constantFrom('flat', 'vertical_up'), poses, (position, poseList) => {
    const rig = createTorchRig({ setup: { position } });
    const samples = poseList.flatMap(([angles, [right, forward, up]]) => {
      const orientation = new Quaternion().setFromEuler(new Euler(...angles));
      return rig.playMotion(0.4, () => ({ orientation, offsetMm: { right, forward, up } }));
    });
    return samples.every(
      ({ distanceMm, aimOffsetMm, stickoutMm, travelDeg, workDeg }) =>
        Number.isFinite(distanceMm + aimOffsetMm + travelDeg + workDeg) && stickoutMm > 0,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});
