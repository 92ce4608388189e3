import { computeMean } from '../../math/statistics.js';
import { createRestDetector } from '../restDetector.js';
import { createLevelFilter } from './levelFilter.js';

/** Long enough for the gyroscope's noise to average far below its bias. */
const MEASUREMENT_DURATION_S = 2;

/** Leaves room for a camera bump, a case and a bench that is out of level. */
export const FLAT_TOLERANCE_DEG = 8;

/**
 * Averages the gyroscope while the phone lies flat and still. Any movement restarts the measurement.
 *
 * `addSample` returns `{ status, progress, tiltDeg, gyroBias }`. `status` is `waiting`, `measuring`, `moved`
 * or `complete`, and `gyroBias` (rad/s) is null until it is `complete`.
 */
export function createBiasCalibration() {
  const restDetector = createRestDetector();
  const levelFilter = createLevelFilter();
  let restingSamples = [];
  let hasStarted = false;

  function addSample(sample) {
    restDetector.addSample(sample);
    const { tiltDeg } = levelFilter.addSample(sample);
    if (!restDetector.isQuiet() || Math.hypot(...tiltDeg) > FLAT_TOLERANCE_DEG) {
      restingSamples = [];
      return { status: hasStarted ? 'moved' : 'waiting', progress: 0, tiltDeg, gyroBias: null };
    }

    hasStarted = true;
    restingSamples.push(sample);
    const progress = (sample.timeS - restingSamples[0].timeS) / MEASUREMENT_DURATION_S;
    if (progress < 1) return { status: 'measuring', progress, tiltDeg, gyroBias: null };

    const gyroBias = [0, 1, 2].map((axis) => computeMean(restingSamples.map(({ gyro }) => gyro[axis])));
    return { status: 'complete', progress: 1, tiltDeg, gyroBias };
  }

  return { addSample };
}
