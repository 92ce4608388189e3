import { Vector3 } from 'three';

/** Long enough for weave and tremor to average out. */
const WINDOW_S = 3;
/** Above any welding or weaving speed: the hand is repositioning. */
export const FAST_MOVE_MM_PER_S = 50;
const BRAKING_TIME_S = 0.3;

/** The camera's recent frame-to-frame steps. */
export function createTravelHistory() {
  const steps = [];
  const sum = new Vector3();
  let meanVelocity = null;
  let lastFastMoveTimeS = -Infinity;

  function addStep(timeS, durationS, stepMm) {
    if (stepMm.length() > FAST_MOVE_MM_PER_S * durationS) lastFastMoveTimeS = timeS;
    steps.push({ timeS, durationS, stepMm });
    meanVelocity = null;
    while (timeS - steps[0].timeS >= WINDOW_S) steps.shift();
  }

  const getAgeS = (step) => steps[steps.length - 1].timeS - step.timeS + step.durationS / 2;

  /** Returns the Hann-weighted mean velocity in mm/s. Time up to the last fast move counts as stationary. */
  function computeMeanVelocity() {
    const velocity = new Vector3();
    let weightedDurationS = 0;
    for (const step of steps) {
      const weight = Math.sin((Math.PI * getAgeS(step)) / WINDOW_S) ** 2;
      if (step.timeS > lastFastMoveTimeS + BRAKING_TIME_S) velocity.addScaledVector(step.stepMm, weight);
      weightedDurationS += weight * step.durationS;
    }
    // A full window weighs WINDOW_S / 2. With under half of that, the mean is mostly tremor, so it shrinks.
    return velocity.divideScalar(Math.max(weightedDurationS, WINDOW_S / 4));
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

  return { addStep, getMeanVelocity: () => (meanVelocity ??= computeMeanVelocity()), getExcursionMm };
}
