// The fixtures were written by version 1 of the formats. Never regenerate them.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInspectionReport } from '../grading/inspectionReport.js';
import { getSectionRow, ROOT_COLUMN_INDEX } from '../welding/beadGeometry.js';
import { decodeCouponFile } from './couponFile.js';
import { decodeGeometryFile } from './geometryFile.js';

const MIDDLE_SECTION_INDEX = 80;

const readFixture = (fileName) => readFileSync(join(__dirname, 'fixtures', fileName));
const decodeWeld = () => decodeCouponFile(readFixture('coupon-v1.hoodtime'));

describe.each([
  ['coupon file', () => decodeWeld().geometry],
  ['geometry file', () => decodeGeometryFile(readFixture('geometry-v1.bin'))],
])('the last layer of a version 1 %s', (_format, decodeGeometry) => {
  test('has its surface, fusion depth and section values', () => {
    const { surfaceMm, fusionDepthMm, sections } = decodeGeometry().layers[1];
    const values = [
      getSectionRow(surfaceMm, MIDDLE_SECTION_INDEX)[ROOT_COLUMN_INDEX],
      getSectionRow(fusionDepthMm, MIDDLE_SECTION_INDEX)[ROOT_COLUMN_INDEX],
      sections.toeMinMm[MIDDLE_SECTION_INDEX],
      sections.heatInputJPerMm[MIDDLE_SECTION_INDEX],
    ];
    expect(values).toEqual([3.58, 1.08, -3.595, 393].map((value) => expect.closeTo(value, 4)));
  });

  test('has its pores', () => {
    expect(decodeGeometry().layers[1].pores[0]).toEqual({
      distanceMm: 80.01,
      acrossMm: -0.975,
      diameterMm: 1.68,
      depthMm: 0.035,
    });
  });
});

describe('a version 1 coupon file', () => {
  test('has its coupon', () => {
    expect(decodeWeld().coupon).toMatchObject({
      joint: 'v_groove',
      position: 'flat',
      thicknessIn: 0.125,
      machine: { volts: 19, wireSpeedIpm: 290, gasCfh: 25, shade: 11, fromDoorChart: true },
      createdAt: '2026-01-15T16:12:00.000Z',
      grade: 'D',
      timeInBand: 0.984,
    });
  });

  test('has its run samples', () => {
    expect(decodeWeld().passes[1].samples[151]).toEqual({
      tMs: 15485,
      distIn: 3.005,
      speedIpm: 14.17,
      travelDeg: 9.9,
      workDeg: 89.7,
      stickoutIn: 0.977,
      aimOffsetIn: 0.032,
      trackingSource: 'gyro',
      isSpeedEstimated: true,
    });
  });

  test('can be inspected', () => {
    expect(createInspectionReport(decodeWeld()).rows.map((row) => row.type)).toContain('porosity');
  });
});
