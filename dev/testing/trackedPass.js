// Welds one pass without a screen, through rendered frames, IMU samples, the tracker and the torch sampler.

import { createTorchSampler } from '../../src/common/tracking/torch/torchSampler.js';
import { getSurface } from '../../src/common/tracking/torch/grip.js';
import { createTrackerFeed } from '../../src/common/tracking/torch/trackerFeed.js';
import { createTracker } from '../../src/common/tracking/tracker.js';
import { createFirstPassRun } from '../scripted-welder/scriptedWeld.js';
import { computeGunPose } from '../simulated-phone/gunPose.js';
import { IMU_INTERVAL_S } from '../simulated-phone/imuSynthesizer.js';
import { createScriptedPass } from '../simulated-phone/scriptedPass.js';
import { createRenderedSensorStream } from '../simulated-phone/sensorStream.js';
import { createSimulatedHand } from '../simulated-phone/simulatedHand.js';
import { GYRO_BIAS } from '../simulated-phone/simulation.js';

const HOLD_S = 1;
const TOUCH_OFF_TIMEOUT_S = 10;

/**
 * `perturbPose(pose, timeS)` may modify each of the phone's poses.
 * Returns the pass run's `{ pass, geometry }`, and `steps`: the hand's Gun and the TorchSample at each update.
 */
export function weldTrackedPass({ setup, technique, seed = 1, sensitivity, perturbPose }) {
  const surface = getSurface(setup);
  const passRun = createFirstPassRun(setup, seed);
  const { targets } = passRun;
  const script = createScriptedPass({ setup, targets, technique, seed });
  const hand = createSimulatedHand();
  const tracker = createTracker({ surface, gyroBias: GYRO_BIAS, assumedHeightMm: null });
  const feed = createTrackerFeed(tracker);
  const sampler = createTorchSampler({ setup, targets, sensitivity });
  const steps = [];
  let phase = 'grip';
  let gun = null;

  function getPose(timeS) {
    gun = script.advanceGun(IMU_INTERVAL_S, { phase });
    const intent = { posture: script, pose: computeGunPose({ setup, targets }, gun) };
    const pose = hand.getPose(timeS, { ...intent, isHandHeld: true, isTouchingOff: phase === 'touch_off' });
    perturbPose?.(pose, timeS);
    return pose;
  }

  const stream = createRenderedSensorStream({
    surface,
    seed,
    gyroBias: GYRO_BIAS,
    getPose,
    onSample: feed.addImuSample,
    onFrame: feed.addFrame,
  });

  function runPhase(nextPhase, maxDurationS, isDone) {
    phase = nextPhase;
    const endTimeS = stream.getTimeS() + maxDurationS;
    while (stream.getTimeS() < endTimeS && !isDone?.()) stream.advanceOneSample();
  }

  runPhase('grip', HOLD_S);
  runPhase('touch_off', TOUCH_OFF_TIMEOUT_S, () => tracker.state.isScaleMeasured);
  tracker.finishTouchOff();
  runPhase('ready', HOLD_S);
  feed.subscribe((state) => {
    const sample = sampler.getSample(state, true);
    passRun.addSample(sample, true);
    steps.push({ gun, sample });
  });
  runPhase('arc_on', Infinity, script.isFinished);
  passRun.addSample(sampler.getSample(tracker.state, false), false);
  return { ...passRun.getResult(), steps };
}
