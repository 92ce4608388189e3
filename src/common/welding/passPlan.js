// Plans each pass on the beads that are really there: its speed, aim line, work angle and weave.

import { invertFunction } from '../math/bisection.js';
import { clampValue, roundToStep } from '../math/scalar.js';
import { computeMean } from '../math/statistics.js';
import { MM_PER_INCH } from '../units/conversions.js';
import {
  COLUMN_COUNT,
  COUPON_LENGTH_MM,
  createBeadGeometry,
  getColumnAcrossMm,
  getSectionSurfaceMm,
} from './beadGeometry.js';
import { computePlateBeadSize, computeWeaveWidthMm } from './beadSize.js';
import { computeContactAngleRad, findWettedChord } from './beadWetting.js';
import { interpolateRow } from './columnLookup.js';
import { getDoorChartRow } from './doorChart.js';
import {
  computeBeadAreaMm2,
  computeTargetSpeedIpm,
  getDepositedAreaMm2,
  STEADY_SECTIONS,
} from './jointFill.js';
import { getGrooveOpeningMm, GROOVE_BEVEL_TANGENT } from './jointProfile.js';
import { JOINTS } from './options.js';
import { createSubstrate, getPathMm } from './substrate.js';

/** Leaves room for the rounded ends of the widest bead. */
const END_MARGIN_MM = (5 / 16) * MM_PER_INCH;
/** The centres of the bands: 5 to 15° of push on the flat, and 0 to 10° going up. */
export const TARGET_TRAVEL_DEG = { flat: 10, vertical_up: 5 };
/** Work angles for a layer's first bead (at positive `acrossMm`), a central bead and its last bead. */
const FILLET_WORK_DEG = { first: 60, center: 45, last: 35 };
const GROOVE_FILL_WORK_DEG = { first: 100, center: 90, last: 80 };
const SQUARE_WORK_DEG = { first: 90, center: 90, last: 90 };
/** Beads in each layer, root first, for 1 to 8 passes. The chart's own sequence takes precedence. */
const BEADS_PER_LAYER = [[1], [1, 1], [1, 2], [1, 1, 2], [1, 2, 2], [1, 2, 3], [1, 1, 2, 3], [1, 2, 2, 3]];
/** A groove's cap ties in this far beyond each edge. */
const CAP_OVERHANG_MM = 2;

/** A layer's middle bead laps the first bead up to this fraction of the layer's half-width. */
const MIDDLE_BEAD_REACH = { t_joint: 0.5, v_groove: 0.75 };

/** Leaves about 0.4 s for the pause at each toe. */
const WEAVE_FREQUENCY_HZ = 0.6;
const WEAVE_HALF_WIDTH_RANGE_MM = { min: 2, max: 7, step: 0.1 };
/** The pool wets this far beyond the wire at each side of a weave. */
const WEAVE_TOE_REACH_MM = 2.5;
/** Standard deviation over half-width of a weave that pauses at its toes. */
const WEAVE_SPREAD_RATIO = 0.85;
/** The mean cross section is taken over sections this many apart. */
const SECTION_STRIDE = 8;
const AIM_BISECTION_COUNT = 8;

/** Returns the unwelded joint of `setup`. */
export function createSetupGeometry(setup) {
  const { joint, thicknessIn } = setup;
  const chartRow = getDoorChartRow(setup);
  if (!chartRow) throw new RangeError(`joint "${joint}" cannot be prepared at thicknessIn ${thicknessIn}`);
  return createBeadGeometry({ joint, thicknessIn, rootOpeningMm: chartRow.rootOpeningIn * MM_PER_INCH });
}

function createMeanSubstrate(geometry) {
  const rows = [];
  for (let index = STEADY_SECTIONS.firstIndex; index <= STEADY_SECTIONS.lastIndex; index += SECTION_STRIDE) {
    rows.push(getSectionSurfaceMm(geometry, index));
  }
  const heightsMm = Float32Array.from({ length: COLUMN_COUNT }, (_, column) =>
    computeMean(rows.map((row) => row[column])),
  );
  return createSubstrate(heightsMm, geometry.columnSpacingMm);
}

/** Returns which bead of which layer the pass is. A pass beyond the planned count is one more cap bead. */
function locateBead(setup, passIndex) {
  const { passCount, beadsPerLayer } = getDoorChartRow(setup);
  const beadCounts = passCount === setup.passCount ? beadsPerLayer : BEADS_PER_LAYER[setup.passCount - 1];
  let beadIndex = passIndex;
  for (const [layerIndex, beadCount] of beadCounts.entries()) {
    if (beadIndex < beadCount) return { beadIndex, beadCount, isCap: layerIndex === beadCounts.length - 1 };
    beadIndex -= beadCount;
  }
  return { beadIndex: 0, beadCount: 1, isCap: true };
}

/** Returns half the width of the face once the joint is filled level with `filledAreaMm2`. */
function computeLayerHalfWidthMm(geometry, filledAreaMm2) {
  const { joint, rootOpeningMm } = geometry;
  if (joint !== 'v_groove') return Math.sqrt(filledAreaMm2);
  const edgeMm = getGrooveOpeningMm(geometry) / 2;
  const halfWidthMm = Math.sqrt((rootOpeningMm / 2) ** 2 + filledAreaMm2 * GROOVE_BEVEL_TANGENT);
  return halfWidthMm < edgeMm ? halfWidthMm : Math.max(halfWidthMm, edgeMm + CAP_OVERHANG_MM);
}

/** Besides the chart's weaves, one bead that must cover a whole fillet is woven. */
function isWeavePass(setup, passIndex, { beadCount }) {
  return getDoorChartRow(setup).isWeave || (setup.joint === 't_joint' && passIndex > 0 && beadCount === 1);
}

function computeWeaveHalfWidthMm(beadHalfWidthMm) {
  const { min, max, step } = WEAVE_HALF_WIDTH_RANGE_MM;
  return roundToStep(clampValue(beadHalfWidthMm - WEAVE_TOE_REACH_MM, min, max), step);
}

/**
 * Returns where the bead's outer toe belongs, as a fraction of the layer's half-width. A layer is laid
 * from positive `acrossMm` to negative, which on a flat fillet is from the bottom up.
 */
function getToeReach(joint, { beadIndex, beadCount }) {
  if (beadIndex === 0) return 1;
  return beadIndex === beadCount - 1 ? -1 : MIDDLE_BEAD_REACH[joint];
}

/** Returns the aim line from which `liquid` spreads out to `targetToeMm`. */
function findAimAcrossMm(substrate, liquid, targetToeMm) {
  function computeToeMm(aimAcrossMm) {
    const chord = findWettedChord(substrate, { ...liquid, centerPathMm: getPathMm(substrate, aimAcrossMm) });
    return getColumnAcrossMm(substrate, targetToeMm < 0 ? chord.minColumn : chord.maxColumn);
  }
  return invertFunction(computeToeMm, targetToeMm, {
    min: Math.min(0, targetToeMm),
    max: Math.max(0, targetToeMm),
    iterationCount: AIM_BISECTION_COUNT,
  });
}

function getWorkDeg(joint, { beadIndex, beadCount, isCap }) {
  const squareJointAngles = isCap ? SQUARE_WORK_DEG : GROOVE_FILL_WORK_DEG;
  const angles = JOINTS[joint].isFillet ? FILLET_WORK_DEG : squareJointAngles;
  if (beadCount === 1) return angles.center;
  if (beadIndex === 0) return angles.first;
  return beadIndex === beadCount - 1 ? angles.last : angles.center;
}

function predictLiquid({ volts, wireSpeedIpm }, { speedIpm, travelDeg, weaveHalfWidthMm }) {
  const areaMm2 = computeBeadAreaMm2(wireSpeedIpm, speedIpm);
  const stringer = computePlateBeadSize({ volts, wireSpeedIpm, speedIpm, travelDeg });
  const widthMm = computeWeaveWidthMm(stringer.widthMm, WEAVE_SPREAD_RATIO * weaveHalfWidthMm);
  return { areaMm2, contactAngleRad: computeContactAngleRad(areaMm2, widthMm) };
}

/** Returns the PassTargets (docs/architecture.md) of the next pass on `geometry`. */
export function planPass({ setup, machine, geometry }) {
  const { wireSpeedIpm } = machine;
  const passIndex = geometry.layers.length;
  const depositedAreaMm2 = getDepositedAreaMm2(geometry);
  const speedIpm = computeTargetSpeedIpm({ setup, wireSpeedIpm, passIndex, depositedAreaMm2 });

  const bead = locateBead(setup, passIndex);
  const remainingLayerAreaMm2 =
    computeBeadAreaMm2(wireSpeedIpm, speedIpm) * (bead.beadCount - bead.beadIndex);
  const layerHalfWidthMm = computeLayerHalfWidthMm(geometry, depositedAreaMm2 + remainingLayerAreaMm2);
  const isWeave = isWeavePass(setup, passIndex, bead);
  const motion = {
    speedIpm,
    travelDeg: TARGET_TRAVEL_DEG[setup.position],
    workDeg: getWorkDeg(setup.joint, bead),
    weaveHalfWidthMm: isWeave ? computeWeaveHalfWidthMm(layerHalfWidthMm / bead.beadCount) : 0,
    weaveFrequencyHz: isWeave ? WEAVE_FREQUENCY_HZ : 0,
    startDistanceMm: END_MARGIN_MM,
    endDistanceMm: COUPON_LENGTH_MM - END_MARGIN_MM,
  };

  const substrate = createMeanSubstrate(geometry);
  const targetToeMm = getToeReach(setup.joint, bead) * layerHalfWidthMm;
  const aimAcrossMm =
    bead.beadCount === 1 ? 0 : findAimAcrossMm(substrate, predictLiquid(machine, motion), targetToeMm);
  return { ...motion, aimAcrossMm, aimHeightMm: interpolateRow(substrate, substrate.heightsMm, aimAcrossMm) };
}
