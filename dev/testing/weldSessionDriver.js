// Drives a weld session without a screen, with the states of a tracker that makes no errors.

import { Vector3 } from 'three';
import { createAppStore } from '../../src/common/store/appStore.js';
import { START_STICKOUT_MM } from '../../src/common/tracking/torch/grip.js';
import { convertIpmToMmPerS, MM_PER_INCH } from '../../src/common/units/conversions.js';
import { RESUME_WINDOW_S } from '../../src/features/weld/session/passFlow.js';
import { createWeldSession } from '../../src/features/weld/session/weldSession.js';
import { createChartSetup } from '../scripted-welder/scriptedWeld.js';
import { computeGunPose } from '../simulated-phone/gunPose.js';
import { createStandInServices } from '../stand-ins/standInServices.js';

const STEP_S = 1 / 30;

function createTrackerStandIn({ position }) {
  const state = {
    timeS: 0,
    source: 'camera',
    isResting: false,
    isScaleMeasured: false,
    workingHeightMm: 190,
    surfaceNormal: position === 'flat' ? new Vector3(0, 0, 1) : new Vector3(0, -1, 0),
  };
  return { state, restartTouchOff: () => {}, finishTouchOff: () => {}, assumeWorkingHeight: () => {} };
}

/** Opens a session at the grip guide. The other options are those of createChartSetup. */
export function openWeldSession({ storedWeld, ...setupOptions } = {}) {
  const setup = createChartSetup({ thicknessIn: 0.1875, ...setupOptions });
  const services = createStandInServices();
  const { store } = createAppStore(services.settingsStorage);
  const tracker = createTrackerStandIn(setup);
  const session = createWeldSession({ store, services, tracker, setup, storedWeld });
  const getWeld = () => store.getState().weld;
  const getTargetSpeedMmPerS = () => convertIpmToMmPerS(getWeld().targets.speedIpm);
  let distanceMm = 0;

  /** Moves the hand at `speedRatio` times the target speed. Other options override fields of its Gun. */
  function advanceTime(durationS, { speedRatio = 0, ...gunOverrides } = {}) {
    for (let stepIndex = 0; stepIndex < Math.round(durationS / STEP_S); stepIndex++) {
      const { travelDeg, workDeg } = getWeld().targets;
      distanceMm += speedRatio * getTargetSpeedMmPerS() * STEP_S;
      const gun = {
        distanceMm,
        aimOffsetMm: 0,
        stickoutMm: START_STICKOUT_MM,
        travelDeg,
        workDeg,
        ...gunOverrides,
      };
      Object.assign(tracker.state, computeGunPose(getWeld(), gun), { timeS: tracker.state.timeS + STEP_S });
      session.addTrackerState(tracker.state);
    }
  }

  /** Leaves the arc on. */
  function weldLength(lengthIn) {
    session.pressTrigger();
    advanceTime((lengthIn * MM_PER_INCH) / getTargetSpeedMmPerS(), { speedRatio: 1 });
  }

  /** Welds, releases the trigger and waits until the pass ends. */
  function weldPass(lengthIn = 1.2) {
    weldLength(lengthIn);
    session.releaseTrigger();
    advanceTime(RESUME_WINDOW_S + 0.1);
  }

  session.openSession();
  const getFrame = () => session.getAttempt().frame;
  return { session, store, services, tracker, getWeld, getFrame, advanceTime, weldLength, weldPass };
}

/** Like `openWeldSession`, with the first pass ready to strike. */
export function openReadySession(options) {
  const driver = openWeldSession(options);
  driver.tracker.state.isScaleMeasured = true;
  driver.session.finishPreparation();
  return driver;
}
