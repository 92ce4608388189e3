import * as fc from 'fast-check';
import { createChartSetup, createScriptedWeld } from '../../../dev/scripted-welder/scriptedWeld.js';
import { WELDER_PROFILES } from '../../../dev/scripted-welder/welderProfiles.js';
import { getWeldContent, hashTypedArrays } from '../../../dev/testing/weldComparison.js';
import { createGradedWeld } from '../grading/gradedWeld.js';
import { createInspectionReport } from '../grading/inspectionReport.js';
import { interpolateLinear } from '../math/scalar.js';
import { getDoorChartRow } from '../welding/doorChart.js';
import { JOINTS, MACHINE_RANGES, POSITIONS, THICKNESSES_IN } from '../welding/options.js';
import { createSetupGeometry } from '../welding/passPlan.js';
import { createPassRun } from '../welding/run/passRun.js';
import { decodeCouponFile, encodeCouponFile } from './couponFile.js';
import { mapValues } from './fixedPoint.js';

const SAMPLE_RATE_HZ = 10;

const weld = createScriptedWeld({ thicknessIn: 0.125, technique: WELDER_PROFILES.novice.technique });
const sendWeld = (sentWeld) => decodeCouponFile(encodeCouponFile(sentWeld));

const workpieceArbitrary = fc
  .record({
    joint: fc.constantFrom(...Object.keys(JOINTS)),
    position: fc.constantFrom(...Object.keys(POSITIONS)),
    thicknessIn: fc.constantFrom(...THICKNESSES_IN),
    machine: fc.record(mapValues(MACHINE_RANGES, ({ min, max }) => fc.integer({ min, max }))),
  })
  .filter((workpiece) => getDoorChartRow(workpiece) !== null);

const poseArbitrary = fc.record({
  distanceMm: fc.integer({ min: -60, max: 220 }),
  aimOffsetMm: fc.oneof(fc.integer({ min: -8, max: 8 }), fc.integer({ min: -80, max: 80 })),
  stickoutMm: fc.integer({ min: -10, max: 50 }),
  travelDeg: fc.integer({ min: -90, max: 90 }),
  workDeg: fc.integer({ min: -90, max: 270 }),
});

/** Moves the torch through `poses`, one a second, with the arc on. */
function weldThroughPoses(passRun, poses) {
  for (let index = 0; index < (poses.length - 1) * SAMPLE_RATE_HZ; index++) {
    const timeS = index / SAMPLE_RATE_HZ;
    const [start, end] = poses.slice(Math.floor(timeS));
    const pose = mapValues(start, (value, field) => interpolateLinear(value, end[field], timeS % 1));
    passRun.addSample({ ...pose, timeS, trackingSource: 'camera', isSpeedEstimated: false }, true);
  }
  return passRun.getResult();
}

function createErraticWeld(workpiece, poses) {
  const setup = createChartSetup({
    ...workpiece,
    passCount: Math.min(2, JOINTS[workpiece.joint].maxPassCount),
  });
  const passes = [];
  let geometry = createSetupGeometry(setup);
  while (passes.length < setup.passCount) {
    const result = weldThroughPoses(
      createPassRun({ setup, machine: setup.machine, geometry, seed: 1 }),
      poses,
    );
    passes.push(result.pass);
    geometry = result.geometry;
  }
  return createGradedWeld({ ...weld.coupon, setup, passes, geometry });
}

test('a received weld equals the one that was sent', () => {
  expect(getWeldContent(sendWeld(weld))).toEqual(getWeldContent(weld));
});

test('a received weld has the same inspection report', () => {
  expect(createInspectionReport(sendWeld(weld))).toEqual(createInspectionReport(weld));
});

test('judging a received weld afresh gives the same defects and grade', () => {
  const { coupon, passes, geometry } = sendWeld(weld);
  const regradedWeld = createGradedWeld({ ...coupon, setup: coupon, passes, geometry });
  expect(getWeldContent(regradedWeld)).toEqual(getWeldContent(weld));
});

test('any motion with any settings gives a weld that survives the round trip', () => {
  const posesArbitrary = fc.array(poseArbitrary, { minLength: 2, maxLength: 6 });
  const property = fc.property(workpieceArbitrary, posesArbitrary, (workpiece, poses) => {
    const erraticWeld = createErraticWeld(workpiece, poses);
    expect(getWeldContent(sendWeld(erraticWeld))).toEqual(getWeldContent(erraticWeld));
  });
  fc.assert(property, { seed: 1, numRuns: 20, endOnFailure: true });
});

test('the id, paths and link of a coupon do not affect its file', () => {
  const localFields = { id: 'other', geometryPath: 'a', thumbnailPath: 'b', shareUrl: 'c', received: true };
  const localWeld = { ...weld, coupon: { ...weld.coupon, ...localFields } };
  expect(hashTypedArrays(encodeCouponFile(localWeld))).toBe(hashTypedArrays(encodeCouponFile(weld)));
});

test('a forwarded coupon has the same bytes as the original', () => {
  expect(hashTypedArrays(encodeCouponFile(sendWeld(weld)))).toBe(hashTypedArrays(encodeCouponFile(weld)));
});

test('decodes a file that is a view into a larger buffer', () => {
  const paddedBytes = Buffer.concat([Buffer.alloc(3), encodeCouponFile(weld), Buffer.alloc(3)]);
  expect(decodeCouponFile(paddedBytes.subarray(3, -3)).coupon.grade).toBe(weld.coupon.grade);
});

test('refuses to encode a draft', () => {
  expect(() => encodeCouponFile({ ...weld, coupon: { ...weld.coupon, isDraft: true } })).toThrow(
    'coupon.isDraft',
  );
});
