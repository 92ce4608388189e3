import { z } from 'zod';
import { DEFECT_TYPES } from '../grading/defectTypes.js';
import { PASSING_GRADES } from '../grading/judgement.js';
import { COUPON_LENGTH_IN } from '../welding/beadGeometry.js';
import { getDoorChartRow } from '../welding/doorChart.js';
import { JOINTS } from '../welding/options.js';
import { createRangeSchema, setupSchema } from '../welding/setupSchema.js';
import { createListSchema } from './fixedPoint.js';
import { MAX_PASS_COUNT, packedGeometrySchema } from './packedGeometry.js';
import { MAX_PASS_DURATION_S, packedPassSchema } from './packedPass.js';

const MAX_DEFECT_COUNT = 3000;
const MAX_FOCUS_TIP_LENGTH = 120;

/** A Coupon without its id, paths, link and Received mark. Parsing strips them. */
const sharedCouponSchema = setupSchema.extend({
  createdAt: z.iso.datetime().max(30),
  seed: z.int(),
  isDraft: z.literal(false),
  completedPassCount: setupSchema.shape.passCount,
  arcTimeS: createRangeSchema({ min: 0, max: MAX_PASS_COUNT * MAX_PASS_DURATION_S }),
  grade: z.enum([...PASSING_GRADES, 'D', 'F']),
  passed: z.boolean(),
  focusTip: z.string().max(MAX_FOCUS_TIP_LENGTH),
  timeInBand: createRangeSchema({ min: 0, max: 1 }),
  isSpeedEstimated: z.boolean(),
});

/** A defect at the coupon's edge can reach slightly beyond it. */
const defectDistanceSchema = createRangeSchema({ min: -0.25, max: COUPON_LENGTH_IN + 0.25 });

const defectSchema = z
  .object({
    type: z.enum(Object.keys(DEFECT_TYPES)),
    passIndex: z.int().min(0),
    startIn: defectDistanceSchema,
    endIn: defectDistanceSchema,
    worstAtIn: defectDistanceSchema,
    severity: createRangeSchema({ min: 0, max: 100 }),
    estimated: z.boolean(),
  })
  .refine((defect) => defect.startIn <= defect.endIn, 'startIn exceeds endIn');

function isWeldableSetup({ coupon }) {
  return getDoorChartRow(coupon) !== null && coupon.passCount <= JOINTS[coupon.joint].maxPassCount;
}

function hasMatchingVerdict({ coupon }) {
  return coupon.passed === PASSING_GRADES.includes(coupon.grade);
}

function hasMatchingPasses({ coupon, passes }) {
  const hasValidCount = passes.length === coupon.completedPassCount && passes.length <= coupon.passCount;
  return hasValidCount && passes.every((pass, index) => pass.index === index);
}

function hasMatchingGeometry({ coupon, passes, geometry }) {
  const hasSameShape = geometry.joint === coupon.joint && geometry.thicknessIn === coupon.thicknessIn;
  return hasSameShape && geometry.layers.length === passes.length;
}

function hasMatchingDefects({ passes, defects }) {
  return defects.every((defect) => defect.passIndex < passes.length);
}

/** The content of a version 1 coupon file. The app and the share server both validate with it. */
export const couponFileSchema = z
  .object({
    coupon: sharedCouponSchema,
    passes: createListSchema(packedPassSchema, 1, MAX_PASS_COUNT),
    defects: createListSchema(defectSchema, 0, MAX_DEFECT_COUNT),
    geometry: packedGeometrySchema,
  })
  .refine(isWeldableSetup, 'coupon.joint does not allow this thicknessIn or passCount')
  .refine(hasMatchingVerdict, 'coupon.passed contradicts coupon.grade')
  .refine(hasMatchingPasses, 'passes do not match coupon.completedPassCount')
  .refine(hasMatchingGeometry, 'geometry does not match the joint or the passes')
  .refine(hasMatchingDefects, 'a defect has the passIndex of no pass');
