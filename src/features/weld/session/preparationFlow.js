import { updateSettings } from '../../../common/store/settingsSlice.js';
import { weldActions } from '../../../common/store/weldSlice.js';

export const TOUCH_OFF_TIMEOUT_S = 10;

/** The touch-off: starts it, and ends it when the tracker has measured the scale or after the timeout. */
export function createPreparationFlow({ store, tracker, haptics }) {
  let startTimeS = null;

  function startTouchOff() {
    startTimeS = null;
    tracker.restartTouchOff();
    store.dispatch(weldActions.startTouchOff());
  }

  /** Without a measured scale, the tracker keeps the height of the last touch-off. */
  function finishPreparation() {
    tracker.finishTouchOff();
    const { isScaleMeasured, workingHeightMm } = tracker.state;
    if (isScaleMeasured) store.dispatch(updateSettings({ cameraHeightMm: workingHeightMm }));
    store.dispatch(weldActions.finishPreparation());
  }

  function addTrackerState({ timeS, isScaleMeasured }) {
    const { weld, settings } = store.getState();
    if (weld.phase !== 'touch_off') return;
    startTimeS ??= timeS;
    if (isScaleMeasured) {
      finishPreparation();
      if (settings.hapticsOn) haptics.playCue('success');
    } else if (timeS - startTimeS > TOUCH_OFF_TIMEOUT_S) {
      store.dispatch(weldActions.failTouchOff());
    }
  }

  return { addTrackerState, commands: { startTouchOff, finishPreparation } };
}
