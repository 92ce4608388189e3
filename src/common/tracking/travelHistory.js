import { Vector3 } from 'three';

/** Long enough for a weave to average out. */
const WINDOW_S = 3;
/** Earlier windows average out the hand's slow wander, for as far back as the pace was about the same. */
const EARLIER_WINDOW_AGES_S = [1.5, 3, 4.5];
const MAX_PACE_CHANGE_RATIO = 0.35;
const HISTORY_S = Math.max(...EARLIER_WINDOW_AGES_S) + WINDOW_S;

/** Above any welding or weaving speed: the hand is repositioning. */
export const FAST_MOVE_MM_PER_S = 50;
/** The hand is still decelerating for this long after a fast move. */
const BRAKING_TIME_S = 0.3;

/** The camera's recent frame-to-frame steps. */
export function createTravelHistory() {
  const steps = [];
  const sum = new Vector3();
  /** Counts only the time with a camera fix, so that a covered lens leaves no hole in a window. */
  let timeS = 0;
  let lastFastMoveTimeS = -Infinity;
  let meanVelocity = null;

  /** `stepMm` is a Vector3, and is kept. */
  function addStep(durationS, stepMm) {
    timeS += durationS;
    if (stepMm.length() > FAST_MOVE_MM_PER_S * durationS) lastFastMoveTimeS = timeS;
    steps.push({ timeS, durationS, stepMm });
    while (timeS - steps[0].timeS >= HISTORY_S) steps.shift();
    meanVelocity = null;
  }

  const getAgeS = (step) => timeS - step.timeS + step.durationS / 2;

  /** Hann-weighted mean of the window that ended `ageS` ago. Time before the last fast move is stationary. */
  function computeWindowVelocity(ageS) {
    const velocity = new Vector3();
    for (const step of steps) {
      const phase = (getAgeS(step) - ageS) / WINDOW_S;
      if (phase < 0 || phase > 1 || step.timeS < lastFastMoveTimeS + BRAKING_TIME_S) continue;
      velocity.addScaledVector(step.stepMm, (2 * Math.sin(Math.PI * phase) ** 2) / WINDOW_S);
    }
    return velocity;
  }

  function computeMeanVelocity() {
    const mean = computeWindowVelocity(0);
    let windowCount = 1;
    for (const ageS of EARLIER_WINDOW_AGES_S) {
      const velocity = computeWindowVelocity(ageS);
      if (velocity.distanceTo(mean) > MAX_PACE_CHANGE_RATIO * mean.length()) break;
      windowCount++;
      mean.lerp(velocity, 1 / windowCount);
    }
    return mean;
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
