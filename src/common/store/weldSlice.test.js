import { hasUnfinishedBead, weldActions, weldSlice } from './weldSlice.js';

const PASS_PLAN = { passIndex: 0, machine: { volts: 21 }, targets: { speedIpm: 15 } };

const ACTION_NAMES_BY_PHASE = {
  grip: [],
  touch_off: ['startTouchOff'],
  touch_off_failed: ['startTouchOff', 'failTouchOff'],
  ready: ['finishPreparation'],
  arc_on: ['finishPreparation', 'strikeArc'],
  arc_paused: ['finishPreparation', 'strikeArc', 'stopArc'],
  interrupted: ['finishPreparation', 'strikeArc', 'interruptPass'],
  too_short: ['finishPreparation', 'strikeArc', 'stopArc', 'rejectShortBead'],
  pass_complete: ['finishPreparation', 'strikeArc', 'stopArc', 'completePass'],
};

function reduceFromPhase(phase, ...actionNames) {
  const openState = weldSlice.reducer(
    undefined,
    weldActions.openWeld({ couponId: 'current', setup: {}, passPlan: PASS_PLAN }),
  );
  return [...ACTION_NAMES_BY_PHASE[phase], ...actionNames].reduce(
    (state, actionName) => weldSlice.reducer(state, weldActions[actionName]()),
    openState,
  );
}

test.each(Object.keys(ACTION_NAMES_BY_PHASE))('phase %s is reachable from an open weld', (phase) => {
  expect(reduceFromPhase(phase).phase).toBe(phase);
});

test.each([
  ['touch_off_failed', 'startTouchOff', 'touch_off'],
  ['touch_off_failed', 'finishPreparation', 'ready'],
  ['touch_off', 'cancelTouchOff', 'grip'],
  ['arc_paused', 'strikeArc', 'arc_on'],
  ['arc_paused', 'interruptPass', 'interrupted'],
  ['too_short', 'strikeArc', 'arc_on'],
  ['interrupted', 'continuePass', 'ready'],
  ['pass_complete', 'beginPass', 'ready'],
])('in %s, %s leads to %s', (phase, actionName, expectedPhase) => {
  expect(reduceFromPhase(phase, actionName).phase).toBe(expectedPhase);
});

test.each(['grip', 'touch_off', 'interrupted', 'pass_complete'])('the arc cannot strike in %s', (phase) => {
  expect(reduceFromPhase(phase, 'strikeArc')).toEqual(reduceFromPhase(phase));
});

test('a trigger release after an interruption leaves the pass interrupted', () => {
  expect(reduceFromPhase('interrupted', 'stopArc').phase).toBe('interrupted');
});

test('a continued pass keeps its unfinished bead', () => {
  expect(hasUnfinishedBead(reduceFromPhase('interrupted', 'continuePass'))).toBe(true);
});

test('a discarded pass has no unfinished bead', () => {
  expect(hasUnfinishedBead(reduceFromPhase('interrupted', 'beginPass'))).toBe(false);
});

test.each(['ready', 'too_short', 'pass_complete'])('phase %s has no unfinished bead', (phase) => {
  expect(hasUnfinishedBead(reduceFromPhase(phase))).toBe(false);
});

test.each([
  ['current', 'closed'],
  ['previous', 'ready'],
])('closing the %s weld leaves phase %s', (couponId, expectedPhase) => {
  const state = weldSlice.reducer(reduceFromPhase('ready'), weldActions.closeWeld(couponId));
  expect(state.phase).toBe(expectedPhase);
});

test("the previous weld's failed save is not reported on the current weld", () => {
  const action = weldActions.setSaveFailed({ couponId: 'previous', hasSaveFailed: true });
  expect(weldSlice.reducer(reduceFromPhase('ready'), action).hasSaveFailed).toBe(false);
});
