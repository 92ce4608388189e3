// One pass, from torch samples to its bead and its run log. The Weld screen and every script use it.

import { roundToStep } from '../../math/scalar.js';
import { MM_PER_INCH } from '../../units/conversions.js';
import { getSectionIndex, SECTION_COUNT, SECTION_SPACING_MM } from '../beadGeometry.js';
import { planPass } from '../passPlan.js';
import { createPassSimulation, MAX_SAMPLE_GAP_S } from '../simulation/passSimulation.js';
import { createRunRecorder } from './runRecorder.js';

/** A shorter bead is discarded and not inspected. */
export const MIN_BEAD_LENGTH_IN = 1;
export const DURATION_STEP_S = 0.01;
const LENGTH_STEP_IN = 0.01;

/** Measures how much of the coupon's length the arc has crossed, counting each part once. */
function createCoverageMeter() {
  const isIntervalCovered = new Uint8Array(SECTION_COUNT - 1);
  let coveredCount = 0;

  function addTravel(fromMm, toMm) {
    const endIndex = getSectionIndex(Math.max(fromMm, toMm));
    for (let index = getSectionIndex(Math.min(fromMm, toMm)); index < endIndex; index++) {
      if (!isIntervalCovered[index]) coveredCount++;
      isIntervalCovered[index] = 1;
    }
  }

  const getLengthIn = () => roundToStep((coveredCount * SECTION_SPACING_MM) / MM_PER_INCH, LENGTH_STEP_IN);
  return { addTravel, getLengthIn };
}

/** `geometry` holds the earlier passes and is not mutated. `readings` is a RunSample, mutated in place. */
export function createPassRun({ setup, machine, geometry, seed }) {
  const index = geometry.layers.length;
  const targets = planPass({ setup, machine, geometry });
  const simulation = createPassSimulation({ setup, machine, targets, geometry, seed });
  const recorder = createRunRecorder(targets);
  const { addTravel, getLengthIn } = createCoverageMeter();
  const previous = { isArcOn: false, timeS: 0, distanceMm: 0 };
  let arcTimeS = 0;

  function addSample(sample, isArcOn) {
    simulation.addSample(sample, isArcOn);
    recorder.addSample(sample, isArcOn);
    const elapsedS = sample.timeS - previous.timeS;
    if (isArcOn && previous.isArcOn && elapsedS <= MAX_SAMPLE_GAP_S) {
      arcTimeS += Math.max(0, elapsedS);
      addTravel(previous.distanceMm, sample.distanceMm);
    }
    previous.isArcOn = isArcOn;
    previous.timeS = sample.timeS;
    previous.distanceMm = sample.distanceMm;
  }

  /** More samples may follow, for a restart in the crater. */
  function getResult() {
    const durationS = roundToStep(arcTimeS, DURATION_STEP_S);
    const samples = recorder.getSamples();
    return {
      pass: { index, lengthIn: getLengthIn(), durationS, machine, targets, samples },
      geometry: simulation.getFinishedGeometry(),
    };
  }

  return { targets, simulation, readings: recorder.readings, addSample, getLengthIn, getResult };
}
