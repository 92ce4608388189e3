import { createFrameClock } from './frameClock.js';

const EXPOSURE_TIMES_S = Array.from({ length: 30 }, (_, index) => 7000 + index / 30);
const LATENCY_S = 0.07;

/** Returns the last frame's converted time minus its true time. */
function measureErrorS(platform, getTimestamp, getLatencyS = () => LATENCY_S) {
  const clock = createFrameClock(platform);
  const timesS = EXPOSURE_TIMES_S.map((timeS, index) =>
    clock.convertTimestamp(getTimestamp(timeS), timeS + getLatencyS(index)),
  );
  return timesS.at(-1) - EXPOSURE_TIMES_S.at(-1);
}

test('iOS timestamps are already seconds on the sensor clock', () => {
  expect(measureErrorS('ios', (timeS) => timeS)).toBe(0);
});

test('Android timestamps are nanoseconds', () => {
  expect(measureErrorS('android', (timeS) => timeS * 1e9)).toBeCloseTo(0, 6);
});

test('an Android camera clock that excludes an hour of sleep is aligned within 20 ms', () => {
  expect(Math.abs(measureErrorS('android', (timeS) => (timeS - 3600) * 1e9))).toBeLessThan(0.02);
});

test('a stall during the first frames is not mistaken for another clock', () => {
  const getLatencyS = (index) => (index < 2 ? 1.5 : LATENCY_S);
  expect(measureErrorS('ios', (timeS) => timeS, getLatencyS)).toBe(0);
});

test('frames have no time until the motion sensors run', () => {
  const clock = createFrameClock('ios');
  expect(EXPOSURE_TIMES_S.map((timeS) => clock.convertTimestamp(timeS, null)).at(-1)).toBeNull();
});
