// Runs the time-stepped model as a machine weld on plate, for comparison with measured beads.

import { MM_PER_INCH } from '../../units/conversions.js';
import { COLUMN_COUNT, COUPON_LENGTH_MM, createBeadGeometry } from '../beadGeometry.js';
import { computePlateWidthMm } from '../beadSize.js';
import { computeNetPowerW } from '../electrical.js';
import { TARGET_STICKOUT_IN } from '../run/bands.js';
import { getCraterPauseS } from './craters.js';
import { createBeadSimulation } from './passSimulation.js';

/** The model interpolates its own time steps, so a straight run needs few samples. */
const SAMPLE_INTERVAL_S = 0.25;
const SQUARE_TORCH = {
  aimOffsetMm: 0,
  stickoutMm: TARGET_STICKOUT_IN * MM_PER_INCH,
  travelDeg: 0,
  workDeg: 90,
  trackingSource: 'camera',
};
const AMPLE_GAS_CFH = 30;
/** The grid is scaled to the bead, which may be much wider or narrower than any in the app. */
const GRID_WIDTH_PER_BEAD_WIDTH = 2.5;

function createPlateConditions({ speedMmPerS, ...procedure }) {
  return {
    ...procedure,
    gasCfh: AMPLE_GAS_CFH,
    isPlate: true,
    isFillet: false,
    isVertical: false,
    targetSpeedMmPerS: speedMmPerS,
    travelDeg: SQUARE_TORCH.travelDeg,
    workDeg: SQUARE_TORCH.workDeg,
    aimAcrossMm: 0,
    craterPauseS: getCraterPauseS({ thicknessIn: procedure.thicknessMm / MM_PER_INCH }),
    procedurePowerW: computeNetPowerW(procedure.volts, procedure.amps),
    procedureSpeedMmPerS: speedMmPerS,
  };
}

/**
 * Returns the BeadGeometry of a straight, square bead along a flat plate. The procedure counts as sound.
 *
 * @param {{ volts: number, amps: number, depositionMm3PerS: number, speedMmPerS: number,
 *   thicknessMm: number, initialTemperatureC: number }} procedure
 */
export function simulatePlateBead(procedure) {
  const { speedMmPerS, thicknessMm } = procedure;
  const conditions = createPlateConditions(procedure);
  const geometry = {
    ...createBeadGeometry({
      joint: 'bead_on_plate',
      thicknessIn: thicknessMm / MM_PER_INCH,
      rootOpeningMm: 0,
    }),
    columnSpacingMm:
      (GRID_WIDTH_PER_BEAD_WIDTH * computePlateWidthMm(conditions, speedMmPerS)) / COLUMN_COUNT,
  };
  const simulation = createBeadSimulation({ conditions, geometry, seed: 1 });
  for (let timeS = 0; timeS * speedMmPerS <= COUPON_LENGTH_MM; timeS += SAMPLE_INTERVAL_S) {
    simulation.addSample({ ...SQUARE_TORCH, timeS, distanceMm: timeS * speedMmPerS }, true);
  }
  return simulation.geometry;
}
