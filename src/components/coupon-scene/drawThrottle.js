/** A wait up to this long is the round trip to an idle GL thread. */
const MAX_IDLE_WAIT_MS = 8;
const MAX_DRAW_INTERVAL_MS = 100;
/** Each draw that did not wait shortens the interval by this factor, so a stall is forgotten in about 2 s. */
const INTERVAL_DECAY = 0.96;

/**
 * Limits draws to the rate that the GPU sustains. expo-gl queues frames for its GL thread without limit,
 * so on a slow GPU the picture would fall ever further behind the hand.
 *
 * @param {object} options
 * @param {() => void} options.waitForGlThread Blocks until the GL thread has run every queued call.
 * @param {() => number} options.getTimeMs
 */
export function createDrawThrottle({ waitForGlThread, getTimeMs }) {
  let drawTimeMs = -Infinity;
  let minIntervalMs = 0;

  /** Call it before each draw. A long wait postpones later draws, which frees the JavaScript thread. */
  function waitForPreviousDraw() {
    const waitStartMs = getTimeMs();
    waitForGlThread();
    const waitEndMs = getTimeMs();
    const isGpuBehind = waitEndMs - waitStartMs > MAX_IDLE_WAIT_MS;
    minIntervalMs = isGpuBehind
      ? Math.min(waitEndMs - drawTimeMs, MAX_DRAW_INTERVAL_MS)
      : minIntervalMs * INTERVAL_DECAY;
    drawTimeMs = waitEndMs;
  }

  return { waitForPreviousDraw, isDrawAllowed: () => getTimeMs() - drawTimeMs >= minIntervalMs };
}
