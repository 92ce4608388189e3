import { RADIANS_PER_DEGREE } from '../../math/scalar.js';

/** A thumb press rocks the phone for about this long. */
const THUMB_PRESS_S = 0.3;
/** A hand turns the phone by more than this within a second. A vibration on a table does not. */
const MIN_PICK_UP_RAD = 0.5 * RADIANS_PER_DEGREE;

/** Holds the readings at their values from just before the thumb press. */
export function createThumbPressFilter(initialReadings) {
  let heldReadings = initialReadings;
  let arcTimeS = 0;

  function filterReadings(readings, stepS, isArcOn) {
    arcTimeS = isArcOn ? arcTimeS + stepS : 0;
    if (!isArcOn || arcTimeS > THUMB_PRESS_S) heldReadings = readings;
    return heldReadings;
  }

  return { filterReadings };
}

/**
 * A haptic pulse or the speaker shakes a phone on a table enough to end the tracker's rest, and without
 * the camera the tip would then travel. The latch extends the rest until the phone has turned.
 */
export function createRestLatch() {
  let restOrientation = null;

  /** Returns true while the phone is at rest. */
  function updateRest({ isResting, source, orientation }) {
    if (isResting) {
      restOrientation = orientation.clone();
    } else if (source === 'camera' || restOrientation?.angleTo(orientation) > MIN_PICK_UP_RAD) {
      restOrientation = null;
    }
    return restOrientation !== null;
  }

  return { updateRest };
}
