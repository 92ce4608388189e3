import { z } from 'zod';
import {
  DIFFICULTIES,
  HANDS,
  JOINTS,
  JUDGES,
  MACHINE_RANGES,
  NECK_BENDS_DEG,
  NECK_LENGTHS_IN,
  POSITIONS,
  THICKNESSES_IN,
} from './options.js';

export function createRangeSchema({ min, max }) {
  return z.number().min(min).max(max);
}

export const machineSchema = z.object({
  volts: createRangeSchema(MACHINE_RANGES.volts),
  wireSpeedIpm: createRangeSchema(MACHINE_RANGES.wireSpeedIpm),
  gasCfh: createRangeSchema(MACHINE_RANGES.gasCfh),
  shade: createRangeSchema(MACHINE_RANGES.shade).int(),
  fromDoorChart: z.boolean(),
});

/** A WeldSetup: everything chosen before the first pass. A coupon has the same fields. */
export const setupSchema = z.object({
  joint: z.enum(Object.keys(JOINTS)),
  position: z.enum(Object.keys(POSITIONS)),
  thicknessIn: z.literal(THICKNESSES_IN),
  passCount: z.int().min(1).max(JOINTS.v_groove.maxPassCount),
  judge: z.enum(Object.keys(JUDGES)),
  difficulty: z.enum(Object.keys(DIFFICULTIES)),
  hand: z.enum(Object.keys(HANDS)),
  torch: z.object({ neckBendDeg: z.literal(NECK_BENDS_DEG), neckLengthIn: z.literal(NECK_LENGTHS_IN) }),
  machine: machineSchema,
});
