// Turns what a section has received into the bead that rests there: its toes, lean, penetration and crater.
// The constants are estimates, set so that a run inside the target bands leaves a sound bead.

import { clampValue, evaluateRamp, interpolateLinear, RADIANS_PER_DEGREE } from '../../math/scalar.js';
import { COLUMN_COUNT } from '../beadGeometry.js';
import { computePlatePenetrationMm, computePlateWidthMm, computeWeaveWidthMm } from '../beadSize.js';
import { computeContactAngleRad, findWettedChord, getConfinement } from '../beadWetting.js';
import { getPathMm } from '../substrate.js';
import { MIN_SIZING_SPEED_RATIO } from './poolMotion.js';
import { getAimErrorMm, getWeaveSpreadMm } from './sectionExposure.js';
import { estimateFaults } from './sectionFaults.js';

/** Contact angle that each fault adds at its worst. The width fit already covers stubbing on plate. */
const FLOODING_CONTACT_DEG = { plate: 14, fillet: 70 };
const STUBBING_CONTACT_DEG = { plate: 0, fillet: 55 };
const OVERHEATING_CONTACT_DEG = { plate: 30, fillet: 90 };

/** A joint holds the pool on its aim line until the arc is this far off, and has lost it at the end. */
const POOL_ESCAPE_RAMP_MM = { start: 2.6, end: 6.35 };
/** The arc stops melting the aim line over this range of aim offsets. */
const ROOT_MISS_RAMP_MM = { start: 3, end: 3.9 };
// Sideways shifts of the pool, as fractions of the bead's size: the square root of its area.
const HELD_SHIFT_PER_AIM_MM = 0.005;
const SHIFT_PER_WORK_DEG = 0.0015;
const WORK_ANGLE_SHIFT = { start: 6, end: 45, shift: 0.8 };
const FILLET_SAG_SHIFT = 0.2;
const EDGE_MARGIN_PER_SIZE = 2;
/** Only deep liquid climbs beyond the melted width; the film at a bead's tip stays inside it. */
const MAX_SPREAD_PER_SIZE = 2.2;
// Lean of the crown toward positive `acrossMm`; 1 would flatten the opposite toe completely.
const LEAN_PER_WORK_DEG = 0.015;
const FILLET_SAG_LEAN = 0.8;

/** Below this fraction of the target speed the pool cushions the arc, and penetration stops rising. */
const CUSHIONED_SPEED_RATIO = 0.7;
/** Fraction of the plate penetration that is lost in a corner, where the arc lands on the walls. */
const CORNER_PENETRATION_LOSS = 0.35;
/** Heat builds up in thin metal: penetration gains `gain` as the thickness falls over this range in mm. */
const HEAT_BUILDUP = { start: 6, end: 3, gain: 0.3 };
const CRATER_DEPTH_PER_SIZE = 0.55;
const MAX_CRATER_DEPTH_PER_THICKNESS = 0.8;
/** A hole opens at a burn-through ratio of 1, and grows to `spanFraction` of the bead's width. */
const HOLE_GROWTH = { start: 1, end: 1.6, spanFraction: 0.75 };

/**
 * Returns the steady travel speed that would give this section's width. That is 1 / dwell, except at the
 * ends of a bead, where the dwell is short only because the whole pool has not passed.
 */
function computeSizingSpeedMmPerS({ targetSpeedMmPerS }, exposure) {
  const passingSpeedMmPerS = Math.max(Math.abs(exposure.speedMmPerS), targetSpeedMmPerS);
  const dwellSpeedMmPerS = exposure.footprint ** 2 / exposure.dwellSPerMm;
  return clampValue(dwellSpeedMmPerS, MIN_SIZING_SPEED_RATIO * targetSpeedMmPerS, passingSpeedMmPerS);
}

function computeFaultContactRad(conditions, faults) {
  const surface = conditions.isFillet ? 'fillet' : 'plate';
  const contactDeg =
    FLOODING_CONTACT_DEG[surface] * faults.flooding +
    STUBBING_CONTACT_DEG[surface] * faults.stubbing +
    OVERHEATING_CONTACT_DEG[surface] * faults.overheating;
  return contactDeg * RADIANS_PER_DEGREE;
}

/** An arc beyond the grid's edge leaves its bead just inside it. */
function clampPathToGrid({ pathsMm }, pathMm, sizeMm) {
  const totalPathMm = pathsMm[COLUMN_COUNT - 1];
  const marginMm = Math.min(EDGE_MARGIN_PER_SIZE * sizeMm, totalPathMm / 2);
  return clampValue(pathMm, marginMm, totalPathMm - marginMm);
}

function computeCenterPathMm({ conditions, exposure, substrate }, faults, sizeMm) {
  const { aimOffsetMm, workErrorDeg } = exposure;
  const escape = conditions.isPlate
    ? 1
    : evaluateRamp(Math.abs(getAimErrorMm(exposure)), POOL_ESCAPE_RAMP_MM);
  const aimedPathMm = interpolateLinear(
    getPathMm(substrate, conditions.aimAcrossMm) + HELD_SHIFT_PER_AIM_MM * aimOffsetMm * sizeMm,
    getPathMm(substrate, conditions.aimAcrossMm + aimOffsetMm),
    escape * escape,
  );
  const shift =
    SHIFT_PER_WORK_DEG * workErrorDeg +
    WORK_ANGLE_SHIFT.shift *
      Math.sign(workErrorDeg) *
      evaluateRamp(Math.abs(workErrorDeg), WORK_ANGLE_SHIFT) +
    FILLET_SAG_SHIFT * faults.filletSag;
  return clampPathToGrid(substrate, aimedPathMm + shift * sizeMm, sizeMm);
}

function computePenetrationMm(conditions, heatSource, speedMmPerS, chord) {
  const cushionedSpeedMmPerS = Math.max(speedMmPerS, CUSHIONED_SPEED_RATIO * conditions.targetSpeedMmPerS);
  const thickPlateMm = computePlatePenetrationMm(heatSource, cushionedSpeedMmPerS);
  const heatBuildup = HEAT_BUILDUP.gain * evaluateRamp(conditions.thicknessMm, HEAT_BUILDUP);
  return thickPlateMm * (1 + heatBuildup) * (1 - CORNER_PENETRATION_LOSS * getConfinement(chord));
}

function computeCraterDepthMm({ thicknessMm }, areaMm2) {
  return Math.min(CRATER_DEPTH_PER_SIZE * Math.sqrt(areaMm2), MAX_CRATER_DEPTH_PER_THICKNESS * thicknessMm);
}

function computeHoleWidthMm(chord, { burnThroughRatio }) {
  return chord.spanMm * HOLE_GROWTH.spanFraction * Math.sqrt(evaluateRamp(burnThroughRatio, HOLE_GROWTH));
}

/**
 * Returns the bead that sectionSurface.js and sectionFusion.js draw.
 *
 * @param {import('./passLayer.js').Section} section Its dwell must be positive.
 * @param {number} hollowFraction See craters.js.
 */
export function solveSectionBead(section, hollowFraction) {
  const { conditions, exposure, substrate } = section;
  const { volts, depositionMm3PerS, initialTemperatureC } = conditions;
  const { amps, travelDeg, footprint } = exposure;
  const heatSource = { volts, amps, depositionMm3PerS, initialTemperatureC, travelDeg };
  const faults = estimateFaults(conditions, exposure);
  const areaMm2 = depositionMm3PerS * exposure.dwellSPerMm;

  const speedMmPerS = computeSizingSpeedMmPerS(conditions, exposure);
  const stringerWidthMm = computePlateWidthMm(heatSource, speedMmPerS);
  const widthMm = computeWeaveWidthMm(stringerWidthMm, getWeaveSpreadMm(exposure));
  const contactAngleRad =
    computeContactAngleRad(areaMm2, widthMm * footprint) +
    computeFaultContactRad(conditions, faults) * footprint ** 2;
  const centerPathMm = computeCenterPathMm(section, faults, Math.sqrt(areaMm2));
  const maxHalfPathMm = Math.max((widthMm * footprint) / 2, MAX_SPREAD_PER_SIZE * Math.sqrt(areaMm2));
  const chord = findWettedChord(substrate, { centerPathMm, areaMm2, contactAngleRad, maxHalfPathMm });

  // A weave spreads the same heat over more width, and the pool is shallow at its ends.
  const heatConcentration = Math.sqrt(stringerWidthMm / widthMm) * footprint ** 2;
  return {
    chord,
    faults,
    depositedAreaMm2: areaMm2,
    speedMmPerS,
    lean: LEAN_PER_WORK_DEG * exposure.workErrorDeg + FILLET_SAG_LEAN * faults.filletSag,
    penetrationMm: computePenetrationMm(conditions, heatSource, speedMmPerS, chord) * heatConcentration,
    rootMiss: conditions.isPlate ? 0 : evaluateRamp(Math.abs(getAimErrorMm(exposure)), ROOT_MISS_RAMP_MM),
    hollowFraction,
    craterDepthMm: hollowFraction * computeCraterDepthMm(conditions, areaMm2),
    holeWidthMm: computeHoleWidthMm(chord, faults),
  };
}
