import { createTorchSampler } from '../../../common/tracking/torch/torchSampler.js';
import { createPassRun } from '../../../common/welding/run/passRun.js';
import { getCraterPauseS } from '../../../common/welding/simulation/craters.js';
import { createCueSelector } from '../coaching/cueSelector.js';
import { advancePaceMarker } from '../coaching/paceMarker.js';
import { createTipAnchor } from './tipAnchor.js';

/**
 * @typedef {object} WeldFrame What the scene, gauges, sound and haptics read. It is mutated in place.
 * @property {object | null} torch The newest TorchSample.
 * @property {object} readings The pass run's live RunSample.
 * @property {object} puddle
 * @property {boolean} isArcOn
 * @property {boolean} hasStruck
 * @property {number | null} paceDistanceMm
 * @property {string | null} cueName
 */
function createFrame({ readings, simulation: { puddle } }) {
  return {
    torch: null,
    readings,
    puddle,
    isArcOn: false,
    hasStruck: false,
    paceDistanceMm: null,
    cueName: null,
  };
}

/** One try at one pass: takes tracker states and the trigger, and keeps its WeldFrame current. */
export function createPassAttempt({ setup, machine, geometry, seed, settings }) {
  const passRun = createPassRun({ setup, machine, geometry, seed });
  const { targets } = passRun;
  const { sensitivity, gripOffsetDeg } = settings;
  const sampler = createTorchSampler({ setup, targets, sensitivity, gripOffsetDeg });
  const tipAnchor = createTipAnchor(sampler);
  const frame = createFrame(passRun);
  let cueSelector = null;
  let lastArcSample = null;

  /** Puts the tip back at the start of the joint, or in the crater once there is a bead. */
  function setStart() {
    tipAnchor.holdTip(lastArcSample ? frame.puddle.distanceMm : targets.startDistanceMm);
  }

  function startArc() {
    tipAnchor.releaseTip({ isFirstStrike: !frame.hasStruck });
    cueSelector = createCueSelector({ targets, craterPauseS: getCraterPauseS(setup) });
    Object.assign(frame, { isArcOn: true, hasStruck: true });
  }

  function stopArc() {
    Object.assign(frame, { isArcOn: false, paceDistanceMm: null, cueName: null });
  }

  function updateCoaching({ timeS, distanceMm: tipDistanceMm }) {
    const { paceDistanceMm } = frame;
    frame.cueName = cueSelector.selectCue(frame);
    frame.paceDistanceMm =
      paceDistanceMm === null
        ? tipDistanceMm
        : advancePaceMarker({ paceDistanceMm, tipDistanceMm, stepS: timeS - lastArcSample.timeS, targets });
  }

  function addTrackerState(trackerState) {
    tipAnchor.addTrackerState(trackerState);
    frame.torch = sampler.getSample(trackerState, frame.isArcOn);
    passRun.addSample(frame.torch, frame.isArcOn);
    if (!frame.isArcOn) return;
    updateCoaching(frame.torch);
    lastArcSample = frame.torch;
  }

  setStart();
  return { passRun, machine, frame, setStart, startArc, stopArc, addTrackerState };
}
