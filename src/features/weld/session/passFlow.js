import { PREPARATION_PHASES, weldActions } from '../../../common/store/weldSlice.js';
import { MIN_BEAD_LENGTH_IN } from '../../../common/welding/run/passRun.js';
import { createPassAttempt } from './passAttempt.js';

/** A strike within this time of the last arc continues the same pass. */
export const RESUME_WINDOW_S = 2;

/** Takes a weld through its passes. The store decides which transitions are allowed. */
export function createPassFlow({ store, tracker, setup, draft, onArcChange }) {
  const { dispatch } = store;
  const getPhase = () => store.getState().weld.phase;
  let passIndex = draft.getPasses().length;
  let attempt = createAttempt(draft.getPasses()[passIndex - 1]?.machine ?? setup.machine);
  let pauseStartS = null;

  function createAttempt(machine) {
    const geometry = draft.getGeometryBefore(passIndex);
    return createPassAttempt({
      setup,
      machine,
      geometry,
      seed: draft.seed,
      settings: store.getState().settings,
    });
  }

  function getPassPlan() {
    return { passIndex, machine: attempt.machine, targets: attempt.passRun.targets };
  }

  function replaceAttempt(machine) {
    draft.removePassesFrom(passIndex);
    attempt = createAttempt(machine);
    dispatch(weldActions.setPassPlan(getPassPlan()));
  }

  /** Dispatches `action`, then switches the arc to match the resulting phase. */
  function dispatchArcAction(action) {
    dispatch(action);
    const isArcOn = getPhase() === 'arc_on';
    if (isArcOn === attempt.frame.isArcOn) return;
    if (isArcOn) attempt.startArc();
    else attempt.stopArc();
    pauseStartS = null;
    onArcChange();
  }

  function pressTrigger() {
    // At a pass's first strike the phone is certainly in the grip, whatever happened to it before.
    if (!attempt.frame.hasStruck) tracker.assumeWorkingHeight();
    dispatchArcAction(weldActions.strikeArc());
  }

  function endPass() {
    if (attempt.passRun.getLengthIn() < MIN_BEAD_LENGTH_IN) {
      replaceAttempt(attempt.machine);
      dispatch(weldActions.rejectShortBead());
    } else {
      draft.storePass(attempt.passRun.getResult());
      dispatch(weldActions.completePass());
    }
  }

  function beginPass(index) {
    passIndex = index;
    replaceAttempt(attempt.machine);
    dispatch(weldActions.beginPass());
  }

  function continuePass() {
    attempt.setStart();
    dispatch(weldActions.continuePass());
  }

  function addTrackerState(trackerState) {
    if (PREPARATION_PHASES.includes(getPhase())) return;
    attempt.addTrackerState(trackerState);
    if (getPhase() !== 'arc_paused') return;
    pauseStartS ??= trackerState.timeS;
    if (trackerState.timeS - pauseStartS >= RESUME_WINDOW_S) endPass();
  }

  const commands = {
    pressTrigger,
    releaseTrigger: () => dispatchArcAction(weldActions.stopArc()),
    interruptPass: () => dispatchArcAction(weldActions.interruptPass()),
    setStart: () => attempt.setStart(),
    setMachine: replaceAttempt,
    continuePass,
    endPass,
    beginPass,
  };
  return { getAttempt: () => attempt, getPassPlan, addTrackerState, commands };
}
