import { Vector3 } from 'three';
import { createRestDetector, REST_WINDOW_S } from './restDetector.js';

/** Over REST_WINDOW_S this is 0.5 mm/s, under a third of the slowest target speed. */
const MAX_ENTRY_EXCURSION_MM = 0.25;
/** Larger than the entry limit, so that image noise does not end a rest. */
const MAX_RESTING_DISTANCE_MM = 0.5;
/** The bias is the gyro's mean over this many windows. */
const BIAS_WINDOW_COUNT = 3;
/** A larger change in gravity's direction (0.1°) during those windows is a slow rotation, not bias. */
const MAX_GRAVITY_CHANGE_M_PER_S2 = 0.017;

/** Applies the rest rule, and calls `onBiasMeasured(Vector3)` with the gyro's bias during a rest. */
export function createRestMonitor({ travelHistory, onBiasMeasured }) {
  const detector = createRestDetector();
  const restPosition = new Vector3();
  const windows = [];
  let isResting = false;

  function measureBias(timeS) {
    if (windows.length > 0 && timeS - windows[windows.length - 1].timeS < REST_WINDOW_S) return;
    const gravity = new Vector3().fromArray(detector.getMeanAcceleration());
    windows.push({ timeS, gravity, gyro: new Vector3().fromArray(detector.getMeanGyro()) });
    if (windows.length < BIAS_WINDOW_COUNT) return;
    if (gravity.distanceTo(windows[0].gravity) < MAX_GRAVITY_CHANGE_M_PER_S2) {
      const gyroSum = windows.reduce((sum, { gyro }) => sum.add(gyro), new Vector3());
      onBiasMeasured(gyroSum.divideScalar(windows.length));
    }
    windows.shift();
  }

  function isCameraStill(cameraPosition) {
    if (isResting) return cameraPosition.distanceTo(restPosition) < MAX_RESTING_DISTANCE_MM;
    return travelHistory.getExcursionMm(REST_WINDOW_S) < MAX_ENTRY_EXCURSION_MM;
  }

  /** `cameraPosition` is consulted only if `hasFix`. */
  function addSample(sample, hasFix, cameraPosition) {
    detector.addSample(sample);
    if (!isResting || !hasFix) restPosition.copy(cameraPosition);
    isResting = detector.isQuiet() && (!hasFix || isCameraStill(cameraPosition));
    if (isResting) measureBias(sample.timeS);
    else windows.length = 0;
  }

  return { addSample, isResting: () => isResting };
}
