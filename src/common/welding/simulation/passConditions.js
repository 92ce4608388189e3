import { convertIpmToMmPerS, MM_PER_INCH } from '../../units/conversions.js';
import { createMachineHeatSource } from '../beadSize.js';
import { getDoorChartRow } from '../doorChart.js';
import { computeNetPowerW, estimateAmps } from '../electrical.js';
import { JOINTS } from '../options.js';
import { getCraterPauseS } from './craters.js';

/**
 * @typedef {object} PassConditions Everything that stays constant during a pass, in physical units.
 *   It is also the HeatSource (beadSize.js) of a torch that is held on target.
 * @property {number} volts
 * @property {number} amps At a normal stickout.
 * @property {number} depositionMm3PerS
 * @property {number} gasCfh
 * @property {number} initialTemperatureC
 * @property {number} thicknessMm
 * @property {boolean} isPlate True for a bead on plate, which has no joint to guide the puddle.
 * @property {boolean} isFillet
 * @property {boolean} isVertical
 * @property {number} targetSpeedMmPerS
 * @property {number} travelDeg Target.
 * @property {number} workDeg Target.
 * @property {number} aimAcrossMm
 * @property {number} craterPauseS
 * @property {number} procedurePowerW Net arc power of a sound procedure for this work.
 * @property {number} procedureSpeedMmPerS Travel speed of that procedure.
 */

/** @returns {PassConditions} */
export function createPassConditions({ setup, machine, targets }) {
  const chartRow = getDoorChartRow(setup);
  return {
    ...createMachineHeatSource(machine),
    gasCfh: machine.gasCfh,
    thicknessMm: setup.thicknessIn * MM_PER_INCH,
    isPlate: setup.joint === 'bead_on_plate',
    isFillet: JOINTS[setup.joint].isFillet,
    isVertical: setup.position === 'vertical_up',
    targetSpeedMmPerS: convertIpmToMmPerS(targets.speedIpm),
    travelDeg: targets.travelDeg,
    workDeg: targets.workDeg,
    aimAcrossMm: targets.aimAcrossMm,
    craterPauseS: getCraterPauseS(setup),
    procedurePowerW: computeNetPowerW(chartRow.volts, estimateAmps(chartRow.wireSpeedIpm)),
    procedureSpeedMmPerS: convertIpmToMmPerS(chartRow.travelSpeedIpm),
  };
}
