import { openReadySession } from '../../../../dev/testing/weldSessionDriver.js';

const MULTIPASS = { thicknessIn: 0.375, passCount: 3 };

function getPassLengthsIn(session) {
  return session.draft.getPasses().map(({ lengthIn }) => lengthIn);
}

function interruptWeld(lengthIn) {
  const driver = openReadySession();
  driver.weldLength(lengthIn);
  driver.services.appState.switches.setValues({ isActive: false });
  return driver;
}

test('the trigger switches the arc on before it returns', () => {
  const { session, getFrame } = openReadySession();
  session.pressTrigger();
  expect(getFrame().isArcOn).toBe(true);
});

test('only the first strike of a pass tells the tracker that the phone is in the grip', () => {
  const { session, tracker } = openReadySession();
  const assumeWorkingHeight = jest.spyOn(tracker, 'assumeWorkingHeight');
  session.pressTrigger();
  session.releaseTrigger();
  session.pressTrigger();
  expect(assumeWorkingHeight).toHaveBeenCalledTimes(1);
});

test('a strike within 2 s continues the same pass', () => {
  const { session, advanceTime, weldLength, weldPass } = openReadySession();
  weldLength(0.8);
  session.releaseTrigger();
  advanceTime(1.9);
  weldPass(0.8);
  expect(getPassLengthsIn(session)).toEqual([expect.closeTo(1.6, 0.7)]);
});

test('the pass is complete 2 s after the arc stops', () => {
  const { weldPass, getWeld } = openReadySession();
  weldPass();
  expect(getWeld().phase).toBe('pass_complete');
});

test.each([0, 0.9])('a bead of %d in is too short', (lengthIn) => {
  const { weldPass, getWeld } = openReadySession();
  weldPass(lengthIn);
  expect(getWeld().phase).toBe('too_short');
});

test('a too-short bead is removed from the joint', () => {
  const { session, weldPass } = openReadySession();
  weldPass(0.5);
  expect(session.getAttempt().passRun.getLengthIn()).toBe(0);
});

test('backgrounding ends the arc', () => {
  expect(interruptWeld(0.5).getFrame().isArcOn).toBe(false);
});

test('an interrupted pass has no time limit', () => {
  const { advanceTime, getWeld } = interruptWeld(0.5);
  advanceTime(5);
  expect(getWeld().phase).toBe('interrupted');
});

test('a continued pass includes the bead from before the interruption', () => {
  const { session, weldPass } = interruptWeld(0.8);
  session.continuePass();
  weldPass(0.8);
  expect(getPassLengthsIn(session)).toEqual([expect.closeTo(1.6, 0.5)]);
});

test('a continued pass can end without another strike', () => {
  const { session, getWeld } = interruptWeld(1.2);
  session.continuePass();
  session.endPass();
  expect(getWeld().phase).toBe('pass_complete');
});

test('a restart in the crater extends the finished pass', () => {
  const { session, weldPass } = openReadySession();
  weldPass(1.2);
  session.continuePass();
  weldPass(0.8);
  expect(getPassLengthsIn(session)).toEqual([expect.closeTo(2, 0.5)]);
});

test('the next pass has its own aim line and work angle', () => {
  const { session, weldPass, getWeld } = openReadySession(MULTIPASS);
  const rootTargets = getWeld().targets;
  weldPass(5.3);
  session.beginPass(1);
  expect(getWeld().targets.aimAcrossMm).toBeGreaterThan(rootTargets.aimAcrossMm);
  expect(getWeld().targets.workDeg).toBeGreaterThan(rootTargets.workDeg);
});

test('each pass records its own machine settings', () => {
  const { session, weldPass, getWeld } = openReadySession({ ...MULTIPASS, machine: { volts: 25 } });
  weldPass();
  session.beginPass(1);
  session.setMachine({ ...getWeld().machine, volts: 23 });
  weldPass();
  expect(session.draft.getPasses().map(({ machine }) => machine.volts)).toEqual([25, 23]);
});
