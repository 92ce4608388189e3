import { isInRange } from '../../math/scalar.js';
import { computeMedian } from '../../math/statistics.js';

/** These first frames are dropped. The camera is still setting its exposure during them. */
const MEASURED_FRAME_COUNT = 7;
/** A frame that is this much older than the newest IMU sample is on the sensors' clock. */
const SHARED_CLOCK_LAG_S = { min: -0.05, max: 0.3 };
/** An assumed delay from exposure to delivery. The tracker estimates the remaining offset. */
const TYPICAL_LATENCY_S = 0.06;

const TICKS_PER_SECOND = { ios: 1, android: 1e9 };

/**
 * Converts `frame.timestamp` to the motion sensors' clock. Some Android cameras use a clock that stops
 * while the phone sleeps, so create a new converter each time the camera starts.
 *
 * @param {'ios' | 'android'} platform
 */
export function createFrameClock(platform) {
  const lagsS = [];
  let offsetS = null;

  function measureOffset(lagS) {
    lagsS.push(lagS);
    if (lagsS.length < MEASURED_FRAME_COUNT) return;
    const medianLagS = computeMedian(lagsS);
    offsetS = isInRange(medianLagS, SHARED_CLOCK_LAG_S) ? 0 : medianLagS - TYPICAL_LATENCY_S;
  }

  /** `sensorTimeS` is the newest IMU sample's time, or null. Returns null until the offset is known. */
  function convertTimestamp(timestamp, sensorTimeS) {
    const frameTimeS = timestamp / TICKS_PER_SECOND[platform];
    if (offsetS === null && sensorTimeS !== null) measureOffset(sensorTimeS - frameTimeS);
    return offsetS === null ? null : frameTimeS + offsetS;
  }

  return { convertTimestamp };
}
