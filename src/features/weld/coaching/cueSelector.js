import { getBandSide, getTargetBands, RUN_VARIABLES } from '../../../common/welding/run/bands.js';
import { createDebouncer } from './debouncer.js';

/** A fault must last this long to be cued, and be gone this long to clear. */
const FAULT_DELAY_S = 0.4;
/** The time to read a cue and start to act on it. */
const MIN_CUE_DURATION_S = 1.2;
const WEAVE_REMINDER_S = 3;
/** The crater cue starts this far before the end, and survives a back-step up to the second distance. */
const CRATER_ENTRY_MM = 1.5;
const CRATER_EXIT_MM = 12;

/** The variables that spoil a bead soonest come first. */
const VARIABLE_PRIORITY = ['speed', 'aim', 'stickout', 'work_angle', 'travel_angle'];

function isOutOfBand({ readings }, variable, side, bands) {
  const isMeasured =
    readings.trackingSource === 'camera' || !RUN_VARIABLES[variable].isEstimatedWithoutCamera;
  return isMeasured && getBandSide(readings, variable, bands) === side;
}

function createFaultDetectors(targets) {
  const bands = getTargetBands(targets);
  const bandFaults = VARIABLE_PRIORITY.flatMap((variable) =>
    ['low', 'high'].map((side) => ({
      cueName: `${variable}_${side}`,
      isPresent: (frame) => isOutOfBand(frame, variable, side, bands),
    })),
  );
  return [{ cueName: 'burn_through', isPresent: ({ puddle }) => puddle.isBurningThrough }, ...bandFaults].map(
    (fault) => ({ ...fault, debouncer: createDebouncer(FAULT_DELAY_S) }),
  );
}

/** Chooses the one cue to show during one arc. Cue names are the keys of `getCueTexts`. */
export function createCueSelector({ targets, craterPauseS }) {
  const faultDetectors = createFaultDetectors(targets);
  let arcStartS = null;
  let craterStartS = null;
  let faultCue = { name: null, startS: -Infinity };

  function selectCraterCue({ timeS, distanceMm }) {
    const remainingMm = targets.endDistanceMm - distanceMm;
    if (remainingMm <= CRATER_ENTRY_MM) craterStartS ??= timeS;
    if (remainingMm > CRATER_EXIT_MM) craterStartS = null;
    if (craterStartS === null) return null;
    return timeS - craterStartS < craterPauseS ? 'fill_crater' : 'release_trigger';
  }

  function selectFaultCue(frame) {
    const { timeS } = frame.torch;
    const activeNames = faultDetectors
      .filter(({ debouncer, isPresent }) => debouncer.addValue(timeS, isPresent(frame)))
      .map(({ cueName }) => cueName);
    const name = activeNames[0] ?? null;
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
    return selectCraterCue(frame.torch) ?? selectFaultCue(frame) ?? selectWeaveCue(frame.torch);
  }

  return { selectCue };
}
