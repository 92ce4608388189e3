import { weldActions } from '../../../common/store/weldSlice.js';
import { createDisplaySampler } from './displaySampler.js';
import { createPassFlow } from './passFlow.js';
import { createPreparationFlow } from './preparationFlow.js';
import { createWeldDraft } from './weldDraft.js';

/**
 * One visit to the Weld screen, without React: tracker states and button presses go in; phases, frames
 * and stored passes come out. Every command takes effect before it returns, and all timing is sample time.
 */
export function createWeldSession({ store, services, tracker, setup, storedWeld }) {
  const listeners = new Set();
  const draft = createWeldDraft({
    setup,
    storedWeld,
    services,
    onWriteSettled: (hasFailed) => store.dispatch(weldActions.setSaveFailed(hasFailed)),
  });
  const preparationFlow = createPreparationFlow({ store, tracker, haptics: services.haptics });
  const passFlow = createPassFlow({ store, tracker, setup, draft, onArcChange: notifyListeners });
  const displaySampler = createDisplaySampler(passFlow.getAttempt().frame);

  function notifyListeners() {
    listeners.forEach((listener) => listener(passFlow.getAttempt().frame));
  }

  function addTrackerState(trackerState) {
    preparationFlow.addTrackerState(trackerState);
    passFlow.addTrackerState(trackerState);
    displaySampler.addFrame(trackerState, passFlow.getAttempt().frame);
    notifyListeners();
  }

  function handleAppStateChange(isActive) {
    if (isActive) return;
    store.dispatch(weldActions.cancelTouchOff());
    passFlow.commands.interruptPass();
  }

  /** Returns a function that closes the session. */
  function openSession() {
    store.dispatch(weldActions.openWeld({ couponId: draft.id, setup, passPlan: passFlow.getPassPlan() }));
    const unsubscribe = services.appState.subscribe(handleAppStateChange);
    return () => {
      unsubscribe();
      store.dispatch(weldActions.closeWeld(draft.id));
    };
  }

  /** Calls `listener(WeldFrame)` after each tracker state, and when the arc starts or stops. */
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    ...preparationFlow.commands,
    ...passFlow.commands,
    setup,
    draft,
    getAttempt: passFlow.getAttempt,
    getDisplay: displaySampler.getDisplay,
    openSession,
    addTrackerState,
    subscribe,
  };
}
