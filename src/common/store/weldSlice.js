// The Weld screen's state machine. Per-frame values never pass through it.

import { createSlice } from '@reduxjs/toolkit';

/** The phases before the first pass of a visit to the Weld screen. */
export const PREPARATION_PHASES = ['grip', 'touch_off', 'touch_off_failed'];

const CLOSED_STATE = {
  phase: 'closed',
  couponId: null,
  setup: null,
  passIndex: 0,
  machine: null,
  targets: null,
  // True once the current pass has metal on the joint.
  hasStruck: false,
  hasSaveFailed: false,
};

/** Returns a reducer that moves to `nextPhase`, and ignores the action in any phase but `sourcePhases`. */
function createTransition(sourcePhases, nextPhase, changes = {}) {
  return (weld) =>
    sourcePhases.includes(weld.phase) ? { ...weld, ...changes, phase: nextPhase } : undefined;
}

export const weldSlice = createSlice({
  name: 'weld',
  initialState: CLOSED_STATE,
  reducers: {
    openWeld: (_weld, { payload: { couponId, setup, passPlan } }) => ({
      ...CLOSED_STATE,
      ...passPlan,
      phase: 'grip',
      couponId,
      setup,
    }),
    /** A closing screen unmounts after its transition, by which time another weld can be open. */
    closeWeld: (weld, { payload: couponId }) => (weld.couponId === couponId ? CLOSED_STATE : undefined),

    startTouchOff: createTransition(['grip', 'touch_off_failed'], 'touch_off'),
    failTouchOff: createTransition(['touch_off'], 'touch_off_failed'),
    cancelTouchOff: createTransition(['touch_off', 'touch_off_failed'], 'grip'),
    finishPreparation: createTransition(PREPARATION_PHASES, 'ready'),

    strikeArc: createTransition(['ready', 'arc_paused', 'too_short'], 'arc_on', { hasStruck: true }),
    stopArc: createTransition(['arc_on'], 'arc_paused'),
    interruptPass: createTransition(['arc_on', 'arc_paused'], 'interrupted'),
    completePass: createTransition(['arc_paused', 'ready'], 'pass_complete'),
    rejectShortBead: createTransition(['arc_paused', 'ready'], 'too_short', { hasStruck: false }),
    /** Keeps the bead, so that the next strike extends it. */
    continuePass: createTransition(['interrupted', 'pass_complete'], 'ready'),
    /** Starts without a bead: after a discard, for a redo, or for the next pass. */
    beginPass: createTransition(['interrupted', 'pass_complete'], 'ready', { hasStruck: false }),

    /** `passPlan` is `{ passIndex, machine, targets }`. */
    setPassPlan(weld, { payload: passPlan }) {
      Object.assign(weld, passPlan);
    },
    /** A write can settle after its weld has closed. */
    setSaveFailed(weld, { payload: { couponId, hasSaveFailed } }) {
      if (weld.couponId === couponId) weld.hasSaveFailed = hasSaveFailed;
    },
  },
});

export const weldActions = weldSlice.actions;

export const selectWeld = (state) => state.weld;

/** True while the current pass has metal that the draft coupon does not hold. */
export function hasUnfinishedBead({ phase, hasStruck }) {
  return hasStruck && phase !== 'pass_complete';
}
