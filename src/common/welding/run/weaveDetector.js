// Measures the duration of the welder's own weave cycle from the reversals of the aim offset.

/** A smaller side-to-side swing is tremor, and cannot carry the aim out of its band. */
const MIN_SWING_MM = 2.5;
/** A slower swing is drift, and is scored as aim. */
const MAX_CYCLE_S = 4;
/** Three reversals span one whole cycle. */
const KEPT_REVERSAL_COUNT = 3;

export function createWeaveDetector() {
  const reversalTimesS = [];
  let direction = 0;
  let minOffsetMm = Infinity;
  let maxOffsetMm = -Infinity;

  function recordReversal(timeS, offsetMm, newDirection) {
    // The first swing starts on the centre line, so it is not part of a whole cycle.
    if (direction !== 0) reversalTimesS.push(timeS);
    if (reversalTimesS.length > KEPT_REVERSAL_COUNT) reversalTimesS.shift();
    direction = newDirection;
    minOffsetMm = offsetMm;
    maxOffsetMm = offsetMm;
  }

  /** Returns the current cycle's duration in seconds, or null when the torch is not weaving. */
  function addOffset(timeS, offsetMm) {
    minOffsetMm = Math.min(minOffsetMm, offsetMm);
    maxOffsetMm = Math.max(maxOffsetMm, offsetMm);
    if (direction <= 0 && offsetMm - minOffsetMm > MIN_SWING_MM) recordReversal(timeS, offsetMm, 1);
    else if (direction >= 0 && maxOffsetMm - offsetMm > MIN_SWING_MM) recordReversal(timeS, offsetMm, -1);

    const swingCount = reversalTimesS.length - 1;
    if (swingCount < 1) return null;
    const lastReversalS = reversalTimesS[swingCount];
    const cycleS = (2 * (lastReversalS - reversalTimesS[0])) / swingCount;
    return cycleS <= MAX_CYCLE_S && timeS - lastReversalS < cycleS ? cycleS : null;
  }

  return { addOffset };
}
