import { openReadySession } from '../../../../dev/testing/weldSessionDriver.js';
import { SETTLING_S } from './tipAnchor.js';

const MOVING_HAND = { speedRatio: 3 };

function getDistanceFromStartMm({ getFrame, getWeld }) {
  return getFrame().torch.distanceMm - getWeld().targets.startDistanceMm;
}

function openSessionAndMoveHand(durationS = SETTLING_S + 1) {
  const driver = openReadySession();
  driver.advanceTime(durationS, MOVING_HAND);
  return driver;
}

test('the tip stays at the start while the hands settle', () => {
  expect(getDistanceFromStartMm(openSessionAndMoveHand(SETTLING_S))).toBeCloseTo(0);
});

test('the tip follows the hand and does not re-centre when the hand stops', () => {
  const driver = openSessionAndMoveHand();
  driver.advanceTime(5);
  expect(getDistanceFromStartMm(driver)).toBeGreaterThan(10);
});

test.each(['setStart', 'pressTrigger'])(
  '%s returns the tip to the start of an unwelded joint',
  (commandName) => {
    const driver = openSessionAndMoveHand();
    driver.session[commandName]();
    driver.advanceTime(0.1);
    expect(getDistanceFromStartMm(driver)).toBeCloseTo(0);
  },
);

test('a second strike does not move the tip', () => {
  const driver = openReadySession();
  driver.weldLength(0.5);
  driver.session.releaseTrigger();
  driver.advanceTime(1, MOVING_HAND);
  driver.session.pressTrigger();
  driver.advanceTime(0.1);
  expect(getDistanceFromStartMm(driver)).toBeGreaterThan(20);
});

test('a continued pass starts in the crater, wherever the hand has gone', () => {
  const { session, advanceTime, weldLength, getFrame } = openReadySession();
  weldLength(0.5);
  const craterDistanceMm = getFrame().torch.distanceMm;
  session.interruptPass();
  advanceTime(3, MOVING_HAND);
  session.continuePass();
  advanceTime(0.1);
  expect(getFrame().torch.distanceMm).toBeCloseTo(craterDistanceMm, 0);
});
