const UPDATE_RATE_HZ = 30;

/** A camera that is switched on and sends no frame for this long has failed without reporting it. */
const FRAME_TIMEOUT_S = 5;

/**
 * Passes sensor data to `tracker`, and notifies listeners 30 times per second of sample time. The IMU
 * sets that pace, so updates continue when frames stop.
 */
export function createTrackerFeed(tracker) {
  const listeners = new Set();
  const counts = { sampleCount: 0, frameCount: 0 };
  let updateIndex = null;
  let updatesSinceFrame = 0;

  function addImuSample(sample) {
    tracker.addImuSample(sample);
    counts.sampleCount++;
    const sampleUpdateIndex = Math.floor(sample.timeS * UPDATE_RATE_HZ);
    if (sampleUpdateIndex === updateIndex) return;
    updateIndex = sampleUpdateIndex;
    updatesSinceFrame++;
    listeners.forEach((listener) => listener(tracker.state));
  }

  function resetFrameTimeout() {
    updatesSinceFrame = 0;
  }

  function addFrame(frame) {
    tracker.addFrame(frame);
    counts.frameCount++;
    resetFrameTimeout();
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  const hasFrameTimedOut = () => updatesSinceFrame > FRAME_TIMEOUT_S * UPDATE_RATE_HZ;

  return { addImuSample, addFrame, subscribe, counts, hasFrameTimedOut, resetFrameTimeout };
}
