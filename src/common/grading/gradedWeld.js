// Turns finished passes into a Weld: detects the defects, judges them and fills in the coupon.

import { quantizeGeometry, quantizePass } from '../coupon-file/quantization.js';
import { roundToStep } from '../math/scalar.js';
import { computeSum } from '../math/statistics.js';
import { isReadingEstimated } from '../welding/run/bands.js';
import { DURATION_STEP_S } from '../welding/run/passRun.js';
import { setupSchema } from '../welding/setupSchema.js';
import { detectDefects } from './detection/defectDetection.js';
import { judgeWeld } from './judgement.js';
import { createFocusTip } from './report/focusTip.js';
import { computeTimeInBand } from './timeInBand.js';

/** A briefer loss of the camera shows in the run log, but does not mark the whole coupon. */
const MAX_ESTIMATED_FRACTION = 0.05;
const TIME_IN_BAND_STEP = 0.001;

function isSpeedEstimated(passes) {
  const samples = passes.flatMap((pass) => pass.samples);
  const estimatedSamples = samples.filter((sample) => isReadingEstimated(sample, 'speed'));
  return estimatedSamples.length > MAX_ESTIMATED_FRACTION * samples.length;
}

/**
 * `setup` is a WeldSetup or a Coupon.
 * A draft is judged as between passes: its last bead, without size and fill.
 */
export function createGradedWeld({ id, createdAt, setup, seed, isDraft = false, ...run }) {
  // Judging the values as they will be stored keeps every verdict the same after saving or sharing.
  const geometry = quantizeGeometry(run.geometry);
  const passes = run.passes.map(quantizePass);
  if (passes.length === 0 || passes.length !== geometry.layers.length) {
    throw new Error(
      `Expected one or more passes, each with a layer, but got ${passes.length} passes and ${geometry.layers.length} layers`,
    );
  }
  const coupon = {
    ...setupSchema.parse(setup),
    id,
    createdAt,
    seed,
    isDraft,
    completedPassCount: passes.length,
    arcTimeS: roundToStep(computeSum(passes.map(({ durationS }) => durationS)), DURATION_STEP_S),
    timeInBand: roundToStep(computeTimeInBand(passes).overall, TIME_IN_BAND_STEP),
    isSpeedEstimated: isSpeedEstimated(passes),
    received: false,
    geometryPath: null,
    thumbnailPath: null,
    shareUrl: null,
  };
  const weld = { coupon, passes, geometry, defects: detectDefects({ coupon, passes, geometry }) };
  const { grade, passed, findings } = judgeWeld(weld, coupon.judge);
  const focusTip = createFocusTip(weld, findings, 'in').title;
  return { ...weld, coupon: { ...coupon, grade, passed, focusTip } };
}
