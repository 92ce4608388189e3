import { IMU_INTERVAL_S } from './imuSynthesizer.js';

const TICK_INTERVAL_MS = 33;
/** A machine that cannot keep up slows the simulation down instead of building a backlog. */
const MAX_TICK_S = 0.25;
/** Each yield lets the browser draw the 3D scene, which without a GPU costs more than the simulation. */
const STEPS_PER_YIELD = 2000;

function yieldToBrowser() {
  return new Promise((resolve) => setTimeout(resolve));
}

/**
 * Calls `advanceStep` once per IMU interval of simulated time. The steps are the same at any pace, so the
 * machine's speed never changes a weld.
 *
 * @param {object} options
 * @param {() => boolean} options.isIdle Real time does not advance the clock while this returns true.
 * @param {() => *} options.getScreenState When its result changes, fast-forwarding lets the app render.
 */
export function createVirtualClock({ advanceStep, isIdle, getScreenState }) {
  let timer = null;
  let previousTickMs = 0;
  let pendingS = 0;
  let isFastForwarding = false;

  function handleTick() {
    const nowMs = performance.now();
    pendingS = Math.min(pendingS + (nowMs - previousTickMs) / 1000, MAX_TICK_S);
    previousTickMs = nowMs;
    for (; pendingS >= IMU_INTERVAL_S; pendingS -= IMU_INTERVAL_S) {
      if (!isFastForwarding && !isIdle()) advanceStep();
    }
  }

  function setRealTime(isEnabled) {
    clearInterval(timer);
    previousTickMs = performance.now();
    timer = isEnabled ? setInterval(handleTick, TICK_INTERVAL_MS) : null;
  }

  function advanceOneBatch(isDone) {
    const screenState = getScreenState();
    for (let stepCount = 0; stepCount < STEPS_PER_YIELD; stepCount++) {
      if (isDone() || getScreenState() !== screenState) return;
      advanceStep();
    }
  }

  /** Advances as fast as the machine allows, until `isDone()`. */
  async function fastForwardUntil(isDone) {
    isFastForwarding = true;
    try {
      while (!isDone()) {
        advanceOneBatch(isDone);
        await yieldToBrowser();
      }
    } finally {
      isFastForwarding = false;
    }
  }

  return { setRealTime, fastForwardUntil };
}
