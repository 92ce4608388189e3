// Arc pressure keeps a hollow in the pool. It travels with the pool, freezes into a crater if the arc goes
// out before it is filled, and melts away when a later arc of the same pass covers it.

import { evaluateRamp } from '../../math/scalar.js';
import { isSheet } from '../jointProfile.js';

// Lengths are in pool half-lengths.
const HOLLOW_HALF_LENGTH = 0.7;
const HOLLOW_LAG = 0.1;
/** A pool covers a crater once their centres are this close. */
const COVERING_DISTANCE = 1.2;

/** Sheet would burn through in the pause that plate needs. */
const CRATER_PAUSE_S = { sheet: 0.2, plate: 0.5 };
/** The hollow fills as the hand slows over this range, in fractions of its travel speed. */
const FILLING_SPEED_RAMP = { start: 0.75, end: 0.35 };
/** Tremor peaks at about this multiple of its mean, and a hand that moves no faster has stopped. */
const TREMOR_PEAK_RATIO = 2.3;

/** Returns how long a welder should hold still to fill the crater. */
export function getCraterPauseS(setup) {
  return isSheet(setup) ? CRATER_PAUSE_S.sheet : CRATER_PAUSE_S.plate;
}

/** Returns 0 while the hand travels, and 1 once it has paused or stepped back. `travelSpeedMmPerS` must be positive. */
export function computeCraterFill({ handSpeedMmPerS, tremorMmPerS }, travelSpeedMmPerS) {
  const speedRatio = (handSpeedMmPerS - TREMOR_PEAK_RATIO * tremorMmPerS) / travelSpeedMmPerS;
  return evaluateRamp(speedRatio, FILLING_SPEED_RAMP);
}

/** Returns the depth at `distanceMm` of the deepest hollow in `pools`, as a fraction of a full crater's. */
export function getHollowFraction(pools, distanceMm) {
  let fraction = 0;
  for (const { centerMm, halfLengthMm, craterFill } of pools) {
    const hollowOffset = ((distanceMm - centerMm) / halfLengthMm + HOLLOW_LAG) / HOLLOW_HALF_LENGTH;
    fraction = Math.max(fraction, (1 - craterFill) * (1 - hollowOffset * hollowOffset));
  }
  return fraction;
}

export function isCraterCovered(frozenPool, pool) {
  return Math.abs(frozenPool.centerMm - pool.centerMm) < COVERING_DISTANCE * pool.halfLengthMm;
}
