// How much metal a joint needs, how much it has, and the travel speed that deposits the rest.

import { clampValue, roundToStep } from '../math/scalar.js';
import { computeMean, computeSum } from '../math/statistics.js';
import { convertIpmToMmPerS, convertMmPerSToIpm, MM_PER_INCH } from '../units/conversions.js';
import { COUPON_LENGTH_MM, getSectionIndex } from './beadGeometry.js';
import { getDoorChartRow } from './doorChart.js';
import { computeDepositionMm3PerS } from './electrical.js';
import { GROOVE_BEVEL_TANGENT } from './jointProfile.js';

/** The chart's beads are this much larger than required, so that the top of the speed band reaches size. */
const CHART_AREA_MARGIN = 1.15;
/** A target stays this close to the chart's speed, so that later passes cannot hide a rushed root. */
const MAX_SPEED_DEVIATION = 0.25;
const SPEED_STEP_IPM = 0.1;
const END_LENGTH_MM = 0.75 * MM_PER_INCH;

/** The sections that a full-length bead fills evenly, clear of its start and its crater. */
export const STEADY_SECTIONS = {
  firstIndex: getSectionIndex(END_LENGTH_MM),
  lastIndex: getSectionIndex(COUPON_LENGTH_MM - END_LENGTH_MM),
};

export function computeBeadAreaMm2(wireSpeedIpm, travelSpeedIpm) {
  return computeDepositionMm3PerS(wireSpeedIpm) / convertIpmToMmPerS(travelSpeedIpm);
}

function getChartAreaMm2({ wireSpeedIpm, travelSpeedIpm, passCount }) {
  return computeBeadAreaMm2(wireSpeedIpm, travelSpeedIpm) * passCount;
}

function getRequiredAreaMm2(setup) {
  const chartRow = getDoorChartRow(setup);
  if (setup.joint !== 'v_groove') return getChartAreaMm2(chartRow) / CHART_AREA_MARGIN;
  const thicknessMm = setup.thicknessIn * MM_PER_INCH;
  return thicknessMm * (chartRow.rootOpeningIn * MM_PER_INCH + thicknessMm * GROOVE_BEVEL_TANGENT);
}

/** Returns the mean cross-section area of all passes so far. */
export function getDepositedAreaMm2(geometry) {
  const { firstIndex, lastIndex } = STEADY_SECTIONS;
  return computeSum(
    geometry.layers.map((layer) =>
      computeMean(layer.sections.depositedAreaMm2.subarray(firstIndex, lastIndex + 1)),
    ),
  );
}

/** Returns the speed that shares the area left to fill equally among the passes left. */
export function computeTargetSpeedIpm({ setup, wireSpeedIpm, passIndex, depositedAreaMm2 }) {
  const chartRow = getDoorChartRow(setup);
  const remainingAreaMm2 = Math.max(0, getChartAreaMm2(chartRow) - depositedAreaMm2);
  const passAreaMm2 = remainingAreaMm2 / Math.max(1, setup.passCount - passIndex);
  const speedIpm = clampValue(
    convertMmPerSToIpm(computeDepositionMm3PerS(wireSpeedIpm) / passAreaMm2),
    chartRow.travelSpeedIpm * (1 - MAX_SPEED_DEVIATION),
    chartRow.travelSpeedIpm * (1 + MAX_SPEED_DEVIATION),
  );
  return roundToStep(speedIpm, SPEED_STEP_IPM);
}

/** Returns the deposited area over the required area: 1 is a flush groove, or a bead of the least size. */
export function getFillFraction(setup, geometry) {
  return getDepositedAreaMm2(geometry) / getRequiredAreaMm2(setup);
}

/** Returns the fill fraction that the setup's pass count and wire speed give at their target speeds. */
export function predictFillFraction(setup) {
  const { wireSpeedIpm } = setup.machine;
  let depositedAreaMm2 = 0;
  for (let passIndex = 0; passIndex < setup.passCount; passIndex++) {
    const speedIpm = computeTargetSpeedIpm({ setup, wireSpeedIpm, passIndex, depositedAreaMm2 });
    depositedAreaMm2 += computeBeadAreaMm2(wireSpeedIpm, speedIpm);
  }
  return depositedAreaMm2 / getRequiredAreaMm2(setup);
}
