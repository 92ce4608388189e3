// Holds the phone as a person who watches the screen would, and works the trigger for scripted passes.

import { Quaternion } from 'three';
import { getSurface } from '../../src/common/tracking/torch/grip.js';
import { WELDER_PROFILES } from '../scripted-welder/welderProfiles.js';
import { computeGunPose } from './gunPose.js';
import { IMU_INTERVAL_S } from './imuSynthesizer.js';
import { createManualWelder } from './manualWelder.js';
import { createScriptedPass, STRIKE_PHASES } from './scriptedPass.js';
import { createSimulatedHand } from './simulatedHand.js';

/** Outside the Weld screen the phone is held over the bench, about a degree from level. */
const LEVEL_HOLD = {
  phase: 'closed',
  hasStruck: true,
  setup: {
    joint: 'bead_on_plate',
    position: 'flat',
    hand: 'right',
    torch: { neckBendDeg: 40, neckLengthIn: 4 },
  },
  targets: { speedIpm: 15, travelDeg: 0.8, workDeg: 89, weaveHalfWidthMm: 0 },
};

/**
 * @param {object} options
 * @param {() => object} options.getWeldState Returns the store's `weld` slice.
 * @param {() => boolean} options.isAskedToLayFlat
 * @param {{ press: () => void, release: () => void }} options.thumb
 */
export function createSimulatedUser({ switches, manualInput, thumb, getWeldState, isAskedToLayFlat }) {
  const hand = createSimulatedHand();
  let script = null;
  let manual = null;
  let handDistanceMm = 0;
  let craterDistanceMm = null;

  function getWeld() {
    const weld = getWeldState();
    return weld.phase === 'closed' ? LEVEL_HOLD : weld;
  }

  /** On a pass that already has a bead, the script runs from where the last script stopped. */
  function startScript(technique) {
    const { setup, targets, hasStruck, passIndex } = getWeld();
    const startDistanceMm = (hasStruck ? craterDistanceMm : null) ?? targets.startDistanceMm;
    const seed = passIndex + 1;
    script = createScriptedPass({
      setup,
      targets: { ...targets, startDistanceMm },
      technique,
      seed,
      handDistanceMm,
    });
    manual = null;
  }

  /** Call after each IMU sample. */
  function updateScript() {
    const { phase, hasStruck } = getWeld();
    if (!script) {
      const profile = WELDER_PROFILES[switches.getValues().welder];
      if (profile && STRIKE_PHASES.includes(phase) && !hasStruck) startScript(profile.technique);
      return;
    }
    craterDistanceMm = script.getJointDistanceMm();
    if (script.isReadyToStrike()) thumb.press();
    else if (script.isFinished() || phase !== 'arc_on') thumb.release();
    const isPassOver = script.hasStarted() && (!hasStruck || phase === 'pass_complete');
    if (isPassOver || (script.isFinished() && phase === 'ready')) script = null;
  }

  function getManualWelder({ setup, targets }) {
    if (manual?.targets !== targets) {
      manual = { targets, ...createManualWelder({ setup, targets, input: manualInput, handDistanceMm }) };
    }
    return manual;
  }

  /** Returns the phone's Pose. Call it once per IMU interval. */
  function getPose(timeS) {
    const weld = getWeld();
    const { isSetDown, isShaking, isDipping, isTouchOffSuppressed } = switches.getValues();
    const isOnTable = isSetDown || (weld.phase === 'closed' && isAskedToLayFlat());
    const welder = script ?? getManualWelder(weld);
    const gun = welder.advanceGun(isOnTable ? 0 : IMU_INTERVAL_S, weld);
    const pose = computeGunPose(weld, gun);
    handDistanceMm = gun.distanceMm;
    return hand.getPose(timeS, {
      posture: isOnTable ? 'lying' : welder,
      pose: isOnTable ? { position: pose.position.setZ(0), orientation: new Quaternion() } : pose,
      isHandHeld: !isOnTable,
      isTouchingOff: !isOnTable && (isDipping || (weld.phase === 'touch_off' && !isTouchOffSuppressed)),
      isShaking,
    });
  }

  return {
    getPose,
    startScript,
    updateScript,
    getScript: () => script,
    getSurface: () => getSurface(getWeld().setup),
    isLensOnTable: hand.isLowered,
  };
}
