// Finds what caused a defect in this run, from the samples and machine settings at its position.

import { computeSum } from '../../math/statistics.js';
import { getDoorChartRow } from '../../welding/doorChart.js';
import { DEFECT_TYPES } from '../defectTypes.js';
import { getConditionsAt } from './conditions.js';
import { getDeviationAdvice } from './deviationAdvice.js';
import { getHabitAdvice } from './habitAdvice.js';

const TOO_LITTLE_METAL = { speed: [1], wireSpeedIpm: [-2], aim: [-1.3, 1.3], work_angle: [-2, 2] };
const TOO_MUCH_METAL = { speed: [-1], wireSpeedIpm: [2.5] };

/**
 * For each defect, the readings and settings that can cause it, each with the deviations at which it
 * starts to. A deviation is in half band widths, and negative is too low: speed 2 is 130% of target.
 */
const ONSET_DEVIATIONS = {
  undercut: {
    speed: [2],
    work_angle: [-2, 2],
    aim: [-1.3, 1.3],
    volts: [2],
    wireSpeedIpm: [-3, 3],
    travel_angle: [4],
  },
  cold_lap: {
    speed: [-2],
    volts: [-2],
    wireSpeedIpm: [-3, 3],
    stickout: [5],
    aim: [-2, 2],
    work_angle: [-4, 4],
  },
  overlap: { speed: [-2], volts: [-3], wireSpeedIpm: [3], work_angle: [-4, 4], aim: [-2, 2] },
  porosity: { gasCfh: [-1, 3], stickout: [4], travel_angle: [-6, 3] },
  undersize: { ...TOO_LITTLE_METAL, volts: [-3], stickout: [6], travel_angle: [-5] },
  oversize: { ...TOO_MUCH_METAL, volts: [2], travel_angle: [3] },
  convexity: { ...TOO_MUCH_METAL, volts: [-2, 3], travel_angle: [-3], stickout: [5], aim: [-2, 2] },
  incomplete_pen: {
    aim: [-1.3, 1.3],
    wireSpeedIpm: [-2],
    speed: [-3, 4],
    stickout: [5],
    work_angle: [-3, 3],
    travel_angle: [4],
    volts: [-4, 5],
  },
  burn_through: { speed: [-1], wireSpeedIpm: [2], volts: [2], stickout: [-3] },
  underfill: TOO_LITTLE_METAL,
  excess_reinforcement: {
    ...TOO_MUCH_METAL,
    volts: [-3],
    aim: [-1.5, 1.5],
    travel_angle: [-4],
    stickout: [6],
  },
  unequal_legs: { work_angle: [-1.5, 1.5], aim: [-1, 1], speed: [-2], wireSpeedIpm: [4] },
  missed_joint: { aim: [-1, 1], work_angle: [-5, 5] },
  crater: {},
  incomplete_length: {},
};

/** Returns the out-of-band condition that is furthest toward causing the defect, or null if all were in band. */
function findStrongestDeviation(weld, defect) {
  // Every pass adds to the finished size.
  const passes = DEFECT_TYPES[defect.type].isSizeCheck ? weld.passes : [weld.passes[defect.passIndex]];
  let strongest = null;
  for (const pass of passes) {
    const conditions = getConditionsAt(weld.coupon, pass, defect.worstAtIn);
    for (const [name, onsets] of Object.entries(ONSET_DEVIATIONS[defect.type])) {
      const condition = conditions[name];
      const strength = Math.max(...onsets.map((onset) => condition.deviation / onset));
      if (Math.abs(condition.deviation) > 1 && strength > (strongest?.strength ?? 0)) {
        strongest = { name, condition, pass, strength };
      }
    }
  }
  return strongest;
}

function findHabit({ coupon, passes }, { type, passIndex }) {
  const extraPassCount = coupon.passCount - computeSum(getDoorChartRow(coupon).beadsPerLayer);
  if (type === 'crater') return 'no_crater_pause';
  if (type === 'incomplete_length') return 'unwelded_stretch';
  if (type === 'undercut' && passes[passIndex].targets.weaveHalfWidthMm > 0) return 'no_toe_pause';
  if (!DEFECT_TYPES[type].isSizeCheck) return null;
  if (type === 'undersize' || type === 'underfill') return extraPassCount < 0 ? 'too_few_passes' : null;
  return extraPassCount > 0 ? 'too_many_passes' : null;
}

/**
 * Returns the defect's Advice, with the cause's `name` (a run variable, machine setting or habit)
 * and whether it rests on an estimated reading.
 */
export function explainDefect(weld, defect, units) {
  const { coupon } = weld;
  const deviation = findStrongestDeviation(weld, defect);
  const habit = findHabit(weld, defect);
  if (deviation && (deviation.strength >= 1 || !habit)) {
    const { name, condition, pass } = deviation;
    return {
      name,
      isEstimated: condition.isEstimated,
      ...getDeviationAdvice(name, condition, { coupon, pass, units }),
    };
  }
  const name = habit ?? 'uneven_hand';
  return { name, isEstimated: false, ...getHabitAdvice(name, { coupon, defect, units }) };
}
