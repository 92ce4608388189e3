import { clampValue } from '../../math/scalar.js';

/** The tip must come back this far from an extreme to count as a reversal. Tremor is smaller. */
const MIN_REVERSAL_MM = 2;
/** Half the period of the slowest weave. */
const MAX_STROKE_S = 2;
/** The centre moves at most this many times as far as the tip, so it never moves while the hand is still. */
const MAX_CENTER_STEP_RATIO = 2;

/**
 * Separates sideways motion into a weave and its centre line. The centre is a backlash operator: it does
 * not move while the tip is within half the last stroke of it, and follows the tip when there is no weave.
 */
export function createWeaveCenter({ startTimeS, startMm, expectedHalfWidthMm }) {
  let centerMm = startMm;
  let previousMm = startMm;
  let halfWidthMm = expectedHalfWidthMm;
  let direction = 0;
  let extremeMm = startMm;
  let reversal = { timeS: startTimeS, acrossMm: null };

  function updateHalfWidth(timeS, acrossMm) {
    const isStrokeRecent = timeS - reversal.timeS <= MAX_STROKE_S;
    if (!isStrokeRecent) halfWidthMm = 0;
    if (direction * (acrossMm - extremeMm) > 0) extremeMm = acrossMm;
    if (Math.abs(acrossMm - extremeMm) < MIN_REVERSAL_MM) return;

    if (isStrokeRecent && reversal.acrossMm !== null) {
      halfWidthMm = Math.abs(extremeMm - reversal.acrossMm) / 2;
    }
    // The first stroke starts at the centre line, not at a toe.
    reversal = { timeS, acrossMm: direction === 0 ? null : extremeMm };
    direction = Math.sign(acrossMm - extremeMm);
    extremeMm = acrossMm;
  }

  /** Returns the centre line's position. */
  function updateCenter(timeS, acrossMm) {
    updateHalfWidth(timeS, acrossMm);
    const maxStepMm = MAX_CENTER_STEP_RATIO * Math.abs(acrossMm - previousMm);
    const stepMm = clampValue(centerMm, acrossMm - halfWidthMm, acrossMm + halfWidthMm) - centerMm;
    centerMm += clampValue(stepMm, -maxStepMm, maxStepMm);
    previousMm = acrossMm;
    return centerMm;
  }

  return { updateCenter };
}
