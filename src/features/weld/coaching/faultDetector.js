import { convertMmPerSToIpm } from '../../../common/units/conversions.js';
import { computeLongArc, computeStubbing } from '../../../common/welding/electrical.js';
import {
  getBandSide,
  getTargetBands,
  RUN_VARIABLES,
  SPEED_TOLERANCE_RATIO,
} from '../../../common/welding/run/bands.js';
import { createDebouncer } from './debouncer.js';

/** A fault must last this long to count, and be gone this long to clear. */
const FAULT_DELAY_S = 0.4;
const RECENT_SPEED_TIME_CONSTANT_S = 1;
/** A milder voltage fault, on its scale from 0 to 1, is audible and leaves a sound bead. */
const MIN_VOLTAGE_FAULT = 0.25;

function createBandFault(variable, side) {
  const needsCamera = RUN_VARIABLES[variable].isEstimatedWithoutCamera;
  return ({ readings, bands }) =>
    (readings.trackingSource === 'camera' || !needsCamera) && getBandSide(readings, variable, bands) === side;
}

/**
 * The speed reading averages a whole inch. A cue that waited for it would outlast the correction and
 * cause an overshoot, so the fault also requires the last second to be off target.
 */
function createSpeedFault(side, errorSign) {
  const isOutOfBand = createBandFault('speed', side);
  return (inputs) =>
    isOutOfBand(inputs) && errorSign * (inputs.recentSpeedRatio - 1) > SPEED_TOLERANCE_RATIO / 2;
}

/** In order of urgency. Machine faults are last, because they cannot be corrected with the arc on. */
const FAULT_PREDICATES = {
  burn_through: ({ puddle }) => puddle.isBurningThrough,
  speed_low: createSpeedFault('low', -1),
  speed_high: createSpeedFault('high', 1),
  aim_low: createBandFault('aim', 'low'),
  aim_high: createBandFault('aim', 'high'),
  stickout_low: createBandFault('stickout', 'low'),
  stickout_high: createBandFault('stickout', 'high'),
  work_angle_low: createBandFault('work_angle', 'low'),
  work_angle_high: createBandFault('work_angle', 'high'),
  travel_angle_low: createBandFault('travel_angle', 'low'),
  travel_angle_high: createBandFault('travel_angle', 'high'),
  shielding_loss: ({ puddle }) => puddle.shieldingLoss > 0,
  stubbing: ({ puddle }) => computeStubbing(puddle.voltageRatio, puddle.amps) > MIN_VOLTAGE_FAULT,
  long_arc: ({ puddle }) => computeLongArc(puddle.voltageRatio) > MIN_VOLTAGE_FAULT,
};

/** Follows the WeldFrames of one arc. */
export function createFaultDetector(targets) {
  const bands = getTargetBands(targets);
  const faults = Object.entries(FAULT_PREDICATES).map(([name, isPresent]) => ({
    name,
    isPresent,
    debouncer: createDebouncer(FAULT_DELAY_S),
  }));
  let recentSpeedRatio = 1;
  let previousTorch = null;

  function updateRecentSpeed(torch) {
    const stepS = previousTorch ? torch.timeS - previousTorch.timeS : 0;
    if (stepS > 0) {
      const speedIpm = convertMmPerSToIpm((torch.distanceMm - previousTorch.distanceMm) / stepS);
      const weight = 1 - Math.exp(-stepS / RECENT_SPEED_TIME_CONSTANT_S);
      recentSpeedRatio += weight * (speedIpm / targets.speedIpm - recentSpeedRatio);
    }
    previousTorch = torch;
  }

  /** Returns the name of the most urgent lasting fault, or null. */
  function detectFault({ torch, readings, puddle }) {
    updateRecentSpeed(torch);
    const inputs = { readings, puddle, bands, recentSpeedRatio };
    const lastingFaults = faults.filter(({ debouncer, isPresent }) =>
      debouncer.addValue(torch.timeS, isPresent(inputs)),
    );
    return lastingFaults[0]?.name ?? null;
  }

  return { detectFault };
}
