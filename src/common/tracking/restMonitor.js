import { Vector3 } from 'three';
import { createRestDetector, REST_WINDOW_S } from './restDetector.js';

/** Over REST_WINDOW_S this is 0.5 mm/s, under a third of the slowest target speed. */
const MAX_ENTRY_EXCURSION_MM = 0.25;
/** Larger than the entry limit, so that image noise does not end a rest. */
const MAX_RESTING_DISTANCE_MM = 0.5;
/** Once the camera alone has ended a rest, the hand is creeping, and must be still for longer. */
const CREEPING_ENTRY_WINDOW_S = 2.5;
/** The bias is the gyro's mean over this many windows. */
const BIAS_WINDOW_COUNT = 3;
/** A larger change in gravity's direction (0.1°) during those windows is a slow rotation, not bias. */
const MAX_GRAVITY_CHANGE_M_PER_S2 = 0.017;

/** Applies the rest rule, and calls `onBiasMeasured(Vector3)` with the gyro's bias during a rest. */
export function createRestMonitor({ travelHistory, onBiasMeasured }) {
  const detector = createRestDetector();
  const windows = [];
  let isResting = false;
  let entryWindowS = REST_WINDOW_S;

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

  function isCameraStill(heldDistanceMm) {
    if (isResting) return heldDistanceMm < MAX_RESTING_DISTANCE_MM;
    return travelHistory.getExcursionMm(entryWindowS) < MAX_ENTRY_EXCURSION_MM;
  }

  /** `heldDistanceMm` is how far the camera has moved during this rest. */
  function addSample(sample, hasFix, heldDistanceMm) {
    detector.addSample(sample);
    const isQuiet = detector.isQuiet();
    const isCameraMoving = isQuiet && hasFix && !isCameraStill(heldDistanceMm);
    if (!isQuiet) entryWindowS = REST_WINDOW_S;
    if (isResting && isCameraMoving) entryWindowS = CREEPING_ENTRY_WINDOW_S;
    isResting = isQuiet && !isCameraMoving;
    if (isResting) measureBias(sample.timeS);
    else windows.length = 0;
  }

  return { addSample, isResting: () => isResting };
}
