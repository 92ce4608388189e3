import { createEmitter } from '../../../common/emitter.js';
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
  const emitter = createEmitter();
  const draft = createWeldDraft({ setup, storedWeld, services });
  const preparationFlow = createPreparationFlow({ store, tracker, haptics: services.haptics });
  const passFlow = createPassFlow({ store, tracker, setup, draft, onArcChange: emitFrame });
  const displaySampler = createDisplaySampler(passFlow.getAttempt().frame);

  function emitFrame() {
    emitter.notifyListeners(passFlow.getAttempt().frame);
  }

  function addTrackerState(trackerState) {
    preparationFlow.addTrackerState(trackerState);
    passFlow.addTrackerState(trackerState);
    displaySampler.addFrame(trackerState, passFlow.getAttempt().frame);
    emitFrame();
  }

  function handleAppStateChange(isActive) {
    if (isActive) return;
    store.dispatch(weldActions.cancelTouchOff());
    passFlow.commands.interruptPass();
  }

  /** Reads the repository, because Inspection can retry the draft's save too. */
  function updateSaveStatus() {
    const hasSaveFailed = services.repository.getUnsavedWelds().some(({ coupon }) => coupon.id === draft.id);
    store.dispatch(weldActions.setSaveFailed({ couponId: draft.id, hasSaveFailed }));
  }

  /** Returns a function that closes the session. */
  function openSession() {
    store.dispatch(weldActions.openWeld({ couponId: draft.id, setup, passPlan: passFlow.getPassPlan() }));
    const subscriptions = [
      services.appState.subscribe(handleAppStateChange),
      services.repository.subscribe(updateSaveStatus),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      store.dispatch(weldActions.closeWeld(draft.id));
    };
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
    /** Calls `listener(WeldFrame)` after each tracker state, and when the arc starts or stops. */
    subscribe: emitter.subscribe,
  };
}
