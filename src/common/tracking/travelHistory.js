import { Vector3 } from 'three';
import { clampValue } from '../math/scalar.js';

/** Long enough for a weave to average out. */
const SHORT_WINDOW_S = 3;
/** Also averages out the hand's slow wander. Used unless the pace has changed by more than the ratio below. */
const LONG_WINDOW_S = 8;
const MAX_STEADY_PACE_CHANGE_RATIO = 0.4;

/** Above any welding or weaving speed: the hand is repositioning. */
export const FAST_MOVE_MM_PER_S = 50;
const BRAKING_TIME_S = 0.3;

/** The camera's recent frame-to-frame steps. */
export function createTravelHistory() {
  const steps = [];
  const sum = new Vector3();
  let lastFastMoveTimeS = -Infinity;
  let meanVelocity = null;

  /** `stepMm` is a Vector3, and is kept. */
  function addStep(timeS, durationS, stepMm) {
    if (stepMm.length() > FAST_MOVE_MM_PER_S * durationS) lastFastMoveTimeS = timeS;
    steps.push({ timeS, durationS, stepMm });
    while (timeS - steps[0].timeS >= LONG_WINDOW_S) steps.shift();
    meanVelocity = null;
  }

  const getAgeS = (step) => steps[steps.length - 1].timeS - step.timeS + step.durationS / 2;

  /** Hann-weighted mean. Time up to the last fast move counts as stationary. */
  function computeWindowVelocity(windowS) {
    const velocity = new Vector3();
    let weightedDurationS = 0;
    for (const step of steps.filter((candidate) => getAgeS(candidate) < windowS)) {
      const weight = Math.sin((Math.PI * getAgeS(step)) / windowS) ** 2;
      if (step.timeS > lastFastMoveTimeS + BRAKING_TIME_S) velocity.addScaledVector(step.stepMm, weight);
      weightedDurationS += weight * step.durationS;
    }
    // A full window weighs windowS / 2. With under half of that, the mean is mostly tremor, so it shrinks.
    return velocity.divideScalar(Math.max(weightedDurationS, windowS / 4));
  }

  function computeMeanVelocity() {
    if (steps.length === 0) return new Vector3();
    const shortVelocity = computeWindowVelocity(SHORT_WINDOW_S);
    const slowDurationS = steps[steps.length - 1].timeS - lastFastMoveTimeS;
    const longVelocity = computeWindowVelocity(clampValue(slowDurationS, SHORT_WINDOW_S, LONG_WINDOW_S));
    const isSteady =
      longVelocity.distanceTo(shortVelocity) < MAX_STEADY_PACE_CHANGE_RATIO * longVelocity.length();
    return isSteady ? longVelocity : shortVelocity;
  }

  /** Returns the travel velocity in mm/s, without weave and tremor. Do not mutate it. */
  function getMeanVelocity() {
    meanVelocity ??= computeMeanVelocity();
    return meanVelocity;
  }

  /** Returns the furthest that the camera was from its last position during the last `durationS`. */
  function getExcursionMm(durationS) {
    let excursionMm = 0;
    sum.set(0, 0, 0);
    for (let index = steps.length - 1; index >= 0 && getAgeS(steps[index]) < durationS; index--) {
      excursionMm = Math.max(excursionMm, sum.add(steps[index].stepMm).length());
    }
    return excursionMm;
  }

  return { addStep, getMeanVelocity, getExcursionMm };
}
