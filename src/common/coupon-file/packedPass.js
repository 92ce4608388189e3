// A Pass with its run samples in fixed point, as the coupon file holds it.

import { z } from 'zod';
import { createRangeSchema, machineSchema } from '../welding/setupSchema.js';
import { createTableSchema, packTable, unpackTable } from './fixedPoint.js';

export const MAX_PASS_DURATION_S = 24 * 60 * 60;
const ANGLE_FORMAT = { min: -360, max: 360, stepsPerUnit: 20 };
const LENGTH_FORMAT = { min: -1000, max: 1000, stepsPerUnit: 1000 };
const TRACKING_SOURCES = ['camera', 'gyro'];
const FLAG_FORMAT = { min: 0, max: 1, stepsPerUnit: 1 };

const SAMPLES_FORMAT = {
  fields: {
    tMs: { min: 0, max: MAX_PASS_DURATION_S * 1000, stepsPerUnit: 1 },
    distIn: LENGTH_FORMAT,
    speedIpm: { min: -10_000, max: 10_000, stepsPerUnit: 100 },
    travelDeg: ANGLE_FORMAT,
    workDeg: ANGLE_FORMAT,
    stickoutIn: LENGTH_FORMAT,
    aimOffsetIn: LENGTH_FORMAT,
    trackingSource: FLAG_FORMAT, // An index into TRACKING_SOURCES.
    isSpeedEstimated: FLAG_FORMAT,
  },
  maxCount: 2000,
};

const coordinateSchema = createRangeSchema({ min: -500, max: 500 });

const targetsSchema = z.object({
  speedIpm: createRangeSchema({ min: 0.1, max: 200 }),
  travelDeg: createRangeSchema({ min: -90, max: 90 }),
  workDeg: createRangeSchema({ min: 0, max: 180 }),
  aimAcrossMm: coordinateSchema,
  aimHeightMm: coordinateSchema,
  weaveHalfWidthMm: createRangeSchema({ min: 0, max: 50 }),
  weaveFrequencyHz: createRangeSchema({ min: 0, max: 10 }),
  startDistanceMm: coordinateSchema,
  endDistanceMm: coordinateSchema,
});

export const packedPassSchema = z.object({
  index: z.int().min(0),
  lengthIn: createRangeSchema({ min: 0, max: LENGTH_FORMAT.max }),
  durationS: createRangeSchema({ min: 0, max: MAX_PASS_DURATION_S }),
  machine: machineSchema,
  targets: targetsSchema,
  samples: createTableSchema(SAMPLES_FORMAT),
});

export function packPass(pass) {
  const records = pass.samples.map((sample) => ({
    ...sample,
    trackingSource: TRACKING_SOURCES.indexOf(sample.trackingSource),
  }));
  return { ...pass, samples: packTable(records, SAMPLES_FORMAT) };
}

export function unpackPass(packedPass) {
  const samples = unpackTable(packedPass.samples, SAMPLES_FORMAT);
  for (const sample of samples) {
    sample.trackingSource = TRACKING_SOURCES[sample.trackingSource];
    sample.isSpeedEstimated = sample.isSpeedEstimated === 1;
  }
  return { ...packedPass, samples };
}
