import { interpolateLinear, RADIANS_PER_DEGREE } from '../../math/scalar.js';

/** Long enough to hide hand tremor and the jolt of a tap, short enough for the bubble to feel live. */
const TIME_CONSTANT_S = 0.25;

/** A spirit level on the low-passed accelerometer. It needs no gyroscope bias, so it works before calibration. */
export function createLevelFilter() {
  let upVector = [0, 0, 1];
  let previousTimeS = -Infinity;

  /** Returns `{ tiltDeg }`: the right-handed rotation from face up, about the device's `[x, y]` axes. */
  function addSample({ timeS, acceleration }) {
    const weight = 1 - Math.exp((previousTimeS - timeS) / TIME_CONSTANT_S);
    upVector = upVector.map((value, axis) => interpolateLinear(value, acceleration[axis], weight));
    previousTimeS = timeS;
    const [x, y, z] = upVector;
    const tiltRad = [Math.atan2(y, z), Math.atan2(-x, Math.hypot(y, z))];
    return { tiltDeg: tiltRad.map((angleRad) => angleRad / RADIANS_PER_DEGREE) };
  }

  return { addSample };
}
