// Faults that are estimated from technique. None has been fitted to measurements: each is right in
// direction, and starts outside the target bands. docs/weld-model.md lists them.

import { evaluateRamp } from '../../math/scalar.js';
import { MM_PER_INCH } from '../../units/conversions.js';
import { computeLongArc, computeNetPowerW, computeStubbing, computeVoltageRatio } from '../electrical.js';
import { computeOverheating } from './arcState.js';
import { getAimErrorMm, getWeaveSpreadMm } from './sectionExposure.js';

// Undercut is counted in units of the usual code limit: 1/32 in, and at most a quarter of the thickness.
const UNDERCUT_UNIT_MM = MM_PER_INCH / 32;
const UNDERCUT_UNIT_PER_THICKNESS = 0.25;
const MAX_UNDERCUT_UNITS = 2.1;
const FAST_TRAVEL_UNDERCUT = { start: 1.3, end: 1.93, units: 2.1 }; // Of the target speed; 1 unit at 1.6.
const WORK_ANGLE_UNDERCUT = { start: 10, end: 35, units: 2 }; // Degrees off target.
const AIM_UNDERCUT = { start: 3.2, end: 7, units: 1.2 }; // Millimetres off the aim line.
const UNPAUSED_WEAVE_UNDERCUT = { start: 0.75, end: 0.9, units: 1.5 }; // See computeWeaveUndercutUnits.
const LONG_ARC_UNDERCUT_UNITS = 2;
const VERTICAL_SAG_UNDERCUT_UNITS = 1.6;
/** A cause that acts on both toes cuts the better-fed toe to this fraction of the depth. */
const FED_TOE_UNDERCUT_RATIO = 0.4;

// Sideways motion counts as a weave once it is both this wide and this quick.
const WEAVE_SPREAD_RAMP_MM = { start: 0.8, end: 1.2 };
const WEAVE_SPEED_RAMP_MM_PER_S = { start: 2.5, end: 4 };

// Dwell as a multiple of the target's. The pool runs ahead of the arc below 70% of the target speed.
const FLOODING_RAMP = { start: 1 / 0.7, end: 1 / 0.45 };
const OVERLAP_RAMP = { start: 1 / 0.68, end: 1 / 0.35 };
const FLOODED_COLD_LAP_RAMP = { start: 1 / 0.55, end: 1 / 0.3 };
/** Widest overlap or cold lap, over the square root of the bead's area. */
const TOE_FAULT_WIDTH_RATIO = 0.35;

/** A 5/16 in fillet is about the largest that one flat pass holds against gravity. */
const FILLET_SAG_RAMP_MM2 = { start: 33, end: 70 };

/** Heat input over thickness. Published sheet procedures run at 100 to 127 J/mm². */
const MIN_BURN_THROUGH_J_PER_MM2 = 160;
const BURN_THROUGH_PROCEDURE_MARGIN = 1.5;
/** A fillet or a backed groove conducts heat away in three directions, and a plate in two. */
const JOINT_HEAT_SINK_RATIO = 1.5;
/** Above this thickness heat also spreads downward, so the limit rises with the thickness squared. */
const MAX_THIN_PLATE_MM = MM_PER_INCH / 8;
// In burn-through ratios: fusion nears the underside over the first, and the pool drains over the second.
const DEEP_FUSION_RAMP = { start: 0.8, end: 0.9 };
const DRAINING_RAMP = { start: 1, end: 1.15 };

/**
 * The squared mean of the sideways speed over its mean square is the fraction of time spent crossing:
 * 1 for a zigzag, 0.81 for a sine and about 0.45 with proper pauses at the toes.
 */
function computeWeaveUndercutUnits(exposure) {
  const weaving =
    evaluateRamp(getWeaveSpreadMm(exposure), WEAVE_SPREAD_RAMP_MM) *
    evaluateRamp(exposure.lateralSpeedMmPerS, WEAVE_SPEED_RAMP_MM_PER_S);
  if (weaving === 0) return 0;
  const crossingFraction = exposure.lateralSpeedMmPerS ** 2 / exposure.squaredLateralSpeedMm2PerS2;
  return weaving * computeUndercutUnits(crossingFraction, UNPAUSED_WEAVE_UNDERCUT);
}

function computeUndercutUnits(value, cause) {
  return cause.units * evaluateRamp(value, cause);
}

/** Gravity starves a flat fillet's upper toe. Elsewhere it is the toe that the wire points away from. */
function computeOneSidedUndercutUnits(conditions, exposure) {
  const { workErrorDeg } = exposure;
  const aimErrorMm = getAimErrorMm(exposure);
  const workUnits = computeUndercutUnits(Math.abs(workErrorDeg), WORK_ANGLE_UNDERCUT);
  const aimUnits = conditions.isPlate ? 0 : computeUndercutUnits(Math.abs(aimErrorMm), AIM_UNDERCUT);
  if (isFlatFillet(conditions)) return workUnits + aimUnits;
  return Math.sign(workErrorDeg) * workUnits + Math.sign(aimErrorMm) * aimUnits;
}

function estimateUndercut(conditions, exposure, voltageRatio, overheating) {
  const speedRatio = Math.abs(exposure.speedMmPerS) / conditions.targetSpeedMmPerS;
  const bothToesUnits =
    computeUndercutUnits(speedRatio, FAST_TRAVEL_UNDERCUT) +
    LONG_ARC_UNDERCUT_UNITS * computeLongArc(voltageRatio) +
    VERTICAL_SAG_UNDERCUT_UNITS * overheating +
    computeWeaveUndercutUnits(exposure);
  const minToeUnits = computeOneSidedUndercutUnits(conditions, exposure);
  const unitMm = Math.min(UNDERCUT_UNIT_MM, UNDERCUT_UNIT_PER_THICKNESS * conditions.thicknessMm);
  // Undercut fades out where the toes curve in at the bead's ends.
  const convertToMm = (units) => Math.min(units, MAX_UNDERCUT_UNITS) * unitMm * exposure.footprint ** 4;
  return {
    undercutMinMm: convertToMm(bothToesUnits + Math.max(0, minToeUnits)),
    undercutMaxMm: convertToMm(bothToesUnits * FED_TOE_UNDERCUT_RATIO + Math.max(0, -minToeUnits)),
  };
}

/** Returns the heat input over the least that burns through. */
function computeBurnThroughRatio(conditions, exposure) {
  const { thicknessMm } = conditions;
  const heatInputJPerMm = computeNetPowerW(conditions.volts, exposure.amps) * exposure.sustainedDwellSPerMm;
  const heatSinkRatio = conditions.isPlate ? 1 : JOINT_HEAT_SINK_RATIO;
  const thinPlateLimitJPerMm = Math.max(
    MIN_BURN_THROUGH_J_PER_MM2 * heatSinkRatio * thicknessMm,
    (BURN_THROUGH_PROCEDURE_MARGIN * conditions.procedurePowerW) / conditions.procedureSpeedMmPerS,
  );
  return heatInputJPerMm / (thinPlateLimitJPerMm * Math.max(1, thicknessMm / MAX_THIN_PLATE_MM) ** 2);
}

function isFlatFillet(conditions) {
  return conditions.isFillet && !conditions.isVertical;
}

function estimateToeFaults(conditions, { areaMm2, dwellRatio, stubbing, burnThroughRatio }) {
  // A pool that drains through a hole does not flood its toes.
  const widthMm =
    TOE_FAULT_WIDTH_RATIO * Math.sqrt(areaMm2) * (1 - evaluateRamp(burnThroughRatio, DRAINING_RAMP));
  const overlap = evaluateRamp(dwellRatio, OVERLAP_RAMP);
  // Metal that is hot enough to melt through is not left unfused at its toes.
  const floodedColdLap =
    evaluateRamp(dwellRatio, FLOODED_COLD_LAP_RAMP) * (1 - evaluateRamp(burnThroughRatio, DEEP_FUSION_RAMP));
  const minToeFlooding = isFlatFillet(conditions) ? 0 : 1;
  return {
    overlapMinMm: widthMm * overlap * minToeFlooding,
    overlapMaxMm: widthMm * overlap,
    coldLapMinMm: widthMm * Math.max(stubbing, floodedColdLap * minToeFlooding),
    coldLapMaxMm: widthMm * Math.max(stubbing, floodedColdLap),
  };
}

/** Returns one section's faults. Fields without a unit run from 0 to 1, except `burnThroughRatio`. */
export function estimateFaults(conditions, exposure) {
  const areaMm2 = conditions.depositionMm3PerS * exposure.dwellSPerMm;
  const dwellRatio = exposure.sustainedDwellSPerMm * conditions.targetSpeedMmPerS;
  const burnThroughRatio = computeBurnThroughRatio(conditions, exposure);
  // Voltage faults follow the machine's settings alone, so that a moderate stickout error causes no defect.
  const voltageRatio = computeVoltageRatio(conditions.volts, conditions.amps);
  const stubbing = computeStubbing(voltageRatio, conditions.amps);
  const overheating = computeOverheating(conditions);
  return {
    stubbing,
    overheating,
    burnThroughRatio,
    flooding: evaluateRamp(dwellRatio, FLOODING_RAMP),
    filletSag: isFlatFillet(conditions) ? evaluateRamp(areaMm2, FILLET_SAG_RAMP_MM2) : 0,
    ...estimateUndercut(conditions, exposure, voltageRatio, overheating),
    ...estimateToeFaults(conditions, { areaMm2, dwellRatio, stubbing, burnThroughRatio }),
  };
}
