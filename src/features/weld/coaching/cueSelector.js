import { createFaultDetector } from './faultDetector.js';

/** The time to read a cue and start to act on it. */
const MIN_CUE_DURATION_S = 1.2;
const WEAVE_REMINDER_S = 3;
/** The crater cue starts this far before the end, and survives a back-step up to the second distance. */
const CRATER_ENTRY_MM = 1.5;
const CRATER_EXIT_MM = 12;

/** Chooses the one cue to show during one arc. Cue names are the keys of `getCueTexts`. */
export function createCueSelector({ targets, craterPauseS }) {
  const faultDetector = createFaultDetector(targets);
  let arcStartS = null;
  let crater = null;
  let faultCue = { name: null, startS: -Infinity };

  function selectCraterCue({ torch, puddle }) {
    const remainingMm = targets.endDistanceMm - torch.distanceMm;
    if (remainingMm <= CRATER_ENTRY_MM) crater ??= { startS: torch.timeS, isFinished: false };
    if (remainingMm > CRATER_EXIT_MM) crater = null;
    if (!crater) return null;
    // Without the camera a crater always counts as filled, but the pause is still worth practising.
    if (torch.timeS - crater.startS < craterPauseS) return 'fill_crater';
    // Once the wire has run off the coupon, the arc is out and a pause fills nothing.
    crater.isFinished ||= puddle.isCraterFilled || !puddle.isArcOn;
    return crater.isFinished ? 'release_trigger' : 'fill_crater';
  }

  function selectFaultCue(frame) {
    const { timeS } = frame.torch;
    const name = faultDetector.detectFault(frame);
    const canChange = faultCue.name === null || timeS - faultCue.startS >= MIN_CUE_DURATION_S;
    if (name !== faultCue.name && canChange) faultCue = { name, startS: timeS };
    return faultCue.name;
  }

  function selectWeaveCue({ timeS }) {
    return targets.weaveHalfWidthMm > 0 && timeS - arcStartS < WEAVE_REMINDER_S ? 'weave' : null;
  }

  /** Call it once per WeldFrame. Returns null when there is nothing to correct. */
  function selectCue(frame) {
    arcStartS ??= frame.torch.timeS;
    return selectCraterCue(frame) ?? selectFaultCue(frame) ?? selectWeaveCue(frame.torch);
  }

  return { selectCue };
}
