import { MathUtils } from 'three';
import { START_STICKOUT_MM } from '../../src/common/tracking/torch/grip.js';
import { createScriptedWelder } from '../scripted-welder/scriptedWelder.js';

/** The Weld screen's phases in which the trigger strikes the arc. */
export const STRIKE_PHASES = ['ready', 'too_short', 'arc_paused'];

/** Time for the hand to take up the technique's angles before it strikes. */
const STRIKE_DELAY_S = 1.5;
/** The app anchors the tip at the strike, so a wrong aim or stickout has to develop afterwards. */
const FAULT_ONSET_S = 1;

/**
 * Plays a scripted welder from `handDistanceMm`, wherever along the bench the hand happens to be.
 * The script's time passes only while the arc is on, so an interrupted pass continues where it stopped.
 */
export function createScriptedPass({ setup, targets, technique, seed, handDistanceMm = 0 }) {
  const welder = createScriptedWelder({ setup, targets, technique, seed });
  const first = welder.getSample(0);
  let current = first;
  let waitingS = 0;

  /** Returns the Gun after `stepS` in the Weld screen's `phase`. */
  function advanceGun(stepS, { phase }) {
    waitingS = STRIKE_PHASES.includes(phase) ? waitingS + stepS : 0;
    if (phase === 'arc_on') current = welder.getSample(current.timeS + stepS);
    const startWeight = 1 - MathUtils.smootherstep(current.timeS, 0, FAULT_ONSET_S);
    return {
      ...current,
      distanceMm: handDistanceMm + current.distanceMm - first.distanceMm,
      aimOffsetMm: current.aimOffsetMm - startWeight * first.aimOffsetMm,
      stickoutMm: current.stickoutMm - startWeight * (first.stickoutMm - START_STICKOUT_MM),
    };
  }

  const isFinished = () => current.timeS >= welder.durationS;

  return {
    advanceGun,
    isFinished,
    hasStarted: () => current.timeS > 0,
    isReadyToStrike: () => waitingS >= STRIKE_DELAY_S && !isFinished(),
    getJointDistanceMm: () => current.distanceMm,
  };
}
