import { createDrawThrottle } from './drawThrottle.js';

const DISPLAY_FRAME_MS = 1000 / 60;

/** A scene that requests a draw on every display frame, and a GPU that runs its draws in order. */
function createSimulatedGpu() {
  let timeMs = 0;
  let gpuIdleTimeMs = 0;
  const throttle = createDrawThrottle({
    getTimeMs: () => timeMs,
    waitForGlThread: () => (timeMs = Math.max(timeMs, gpuIdleTimeMs)),
  });

  function runScene({ durationS, drawCostMs }) {
    const endTimeMs = timeMs + 1000 * durationS;
    let drawCount = 0;
    let blockedMs = 0;
    for (; timeMs < endTimeMs; timeMs += DISPLAY_FRAME_MS) {
      if (!throttle.isDrawAllowed()) continue;
      blockedMs += Math.max(0, gpuIdleTimeMs - timeMs);
      throttle.waitForPreviousDraw();
      gpuIdleTimeMs = Math.max(timeMs, gpuIdleTimeMs) + drawCostMs;
      drawCount++;
    }
    return {
      drawRateHz: drawCount / durationS,
      blockedFraction: blockedMs / (1000 * durationS),
      queuedMs: gpuIdleTimeMs - timeMs,
    };
  }

  return { runScene };
}

test('a fast GPU draws every display frame', () => {
  expect(createSimulatedGpu().runScene({ durationS: 10, drawCostMs: 10 }).drawRateHz).toBeCloseTo(60, 0);
});

describe.each([40, 60, 90])('a GPU that takes %i ms per draw', (drawCostMs) => {
  const result = createSimulatedGpu().runScene({ durationS: 60, drawCostMs });

  test('has at most one draw queued after a minute', () => {
    expect(result.queuedMs).toBeLessThanOrEqual(drawCostMs);
  });

  test('blocks the JavaScript thread for under 15% of the time', () => {
    expect(result.blockedFraction).toBeLessThan(0.15);
  });

  test('draws at over 80% of its highest rate', () => {
    expect(result.drawRateHz).toBeGreaterThan((0.8 * 1000) / drawCostMs);
  });
});

test('the full rate returns after a stall', () => {
  const gpu = createSimulatedGpu();
  gpu.runScene({ durationS: 1, drawCostMs: 500 });
  gpu.runScene({ durationS: 4, drawCostMs: 10 });
  expect(gpu.runScene({ durationS: 10, drawCostMs: 10 }).drawRateHz).toBeCloseTo(60, 0);
});
