// Finds what caused a defect in this run, from the samples and machine settings at its position.

import { RUN_VARIABLES } from '../../welding/run/bands.js';
import { DEFECT_TYPES } from '../defectTypes.js';
import { getConditionsAt } from './conditions.js';
import { getDeviationAdvice } from './deviationAdvice.js';
import { getHabitAdvice } from './habitAdvice.js';
import { findCertainHabit, findLikelyHabit } from './habits.js';

// Uphill, settings that are too hot make the bead sag to its middle and starve its edges.
const TOO_LITTLE_METAL = {
  speed: [1],
  wireSpeedIpm: [-2, 5],
  volts: [-3, 5],
  aim: [-1.3, 1.3],
  work_angle: [-2, 2],
};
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
  undersize: { ...TOO_LITTLE_METAL, stickout: [6], travel_angle: [-5] },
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
    volts: [-3, 3],
    aim: [-1.5, 1.5],
    travel_angle: [-4],
    stickout: [6],
  },
  unequal_legs: { work_angle: [-1.5, 1.5], aim: [-1, 1], speed: [-2], wireSpeedIpm: [4] },
  missed_joint: { aim: [-1, 1], work_angle: [-5, 5] },
};

/** What shows under the hood while a defect of the hand is forming. It follows the correction. */
const PUDDLE_CUES = {
  undercut: 'Watch the toe fill before you move on.',
  cold_lap: 'Watch the edges melt in, not just lie there.',
  overlap: 'Keep the wire on the front edge of the puddle.',
  porosity: 'A bubbling puddle has lost its gas.',
  undersize: 'Let the puddle spread to full width.',
  oversize: 'Move on as soon as the puddle is up to size.',
  convexity: 'Do not let the puddle hump up behind the wire.',
  incomplete_pen: 'The arc has to dig into the root itself.',
  burn_through: 'A puddle that starts to sink is about to drop out.',
  underfill: 'Let the cap wash over both edges of the groove.',
  excess_reinforcement: 'Leave the last fill pass just below flush.',
  unequal_legs: 'The puddle should climb both plates evenly.',
};

/** Returns the out-of-band condition that is furthest toward causing the defect, or null if there is none. */
function findStrongestDeviation(weld, defect) {
  // Every pass adds to the finished size.
  const passes = DEFECT_TYPES[defect.type].isSizeCheck ? weld.passes : [weld.passes[defect.passIndex]];
  let strongest = null;
  for (const pass of passes) {
    const conditions = getConditionsAt(weld.coupon, pass, defect.worstAtIn);
    for (const [name, onsets] of Object.entries(ONSET_DEVIATIONS[defect.type])) {
      const { deviation } = conditions[name];
      const strength = Math.max(...onsets.map((onset) => deviation / onset));
      if (Math.abs(deviation) >= 1 && strength >= (strongest?.strength ?? 0)) {
        strongest = { name, conditions, pass, strength };
      }
    }
  }
  return strongest;
}

function explainHabit(name, { coupon }, defect, units) {
  return {
    name,
    passIndex: defect.passIndex,
    isEstimated: false,
    ...getHabitAdvice(name, { coupon, defect, units }),
  };
}

function explainDeviation({ name, conditions, pass }, weld, defect, units) {
  const advice = getDeviationAdvice(name, { conditions, coupon: weld.coupon, pass, units });
  const cue = name in RUN_VARIABLES && PUDDLE_CUES[defect.type];
  const correctionText = cue ? `${advice.correctionText} ${cue}` : advice.correctionText;
  return {
    name,
    passIndex: pass.index,
    isEstimated: conditions[name].isEstimated,
    ...advice,
    correctionText,
  };
}

/**
 * Returns the defect's Advice, with the cause's `name` (a run variable, machine setting or habit),
 * its `passIndex`, and `isEstimated` if it rests on an estimated reading.
 */
export function explainDefect(weld, defect, units) {
  const certainHabit = findCertainHabit(weld, defect);
  if (certainHabit) return explainHabit(certainHabit, weld, defect, units);

  const deviation = findStrongestDeviation(weld, defect);
  const isPastOnset = deviation !== null && deviation.strength >= 1;
  const likelyHabit = isPastOnset ? null : findLikelyHabit(weld, defect);
  if (likelyHabit) return explainHabit(likelyHabit, weld, defect, units);
  if (deviation) return explainDeviation(deviation, weld, defect, units);
  return explainHabit('uneven_hand', weld, defect, units);
}
