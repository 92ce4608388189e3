// How the pool of liquid follows one arc, from its strike until it goes out. Arc pressure holds the liquid
// behind the wire, so a start is full and rounded, and a sudden stop leaves a crater.

import { clampValue, computeRamp } from '../math/scalar.js';
import { computePlateWidthMm } from './beadSize.js';

export const STEP_S = 1 / 60;

/** The steady-state equations diverge at rest, so slower travel is sized as this speed. */
export const MIN_SIZING_SPEED_RATIO = 0.05;
const HALF_LENGTH_PER_WIDTH = 0.6;
/** The lower bound keeps five sections in the pool. */
const HALF_LENGTH_RANGE_MM = { min: 2.5, max: 25 };
/** Distance from the pool's centre to the arc, in pool half-lengths: at the target speed, and at most. */
const TARGET_LAG = 0.45;
const MAX_LAG = 0.75;
/** Time constants: of the pool's size, and of its sideways motion, which ignores hand tremor. */
const SIZE_RESPONSE_S = 2;
const LATERAL_RESPONSE_S = 0.07;

/** Advancing slower than this fraction of the target speed counts as a pause. */
const PAUSE_SPEED_RATIO = 0.6;
/** A strike or a crater fill may take this long without overheating or flooding the joint. */
const GRACE_PERIOD_S = 0.7;
const MAX_SHEET_THICKNESS_MM = 2;
/** A little under the 0.5 s and 0.2 s that welders are taught, since a hand takes time to stop. */
const PLATE_CRATER_FILL_S = 0.35;
const SHEET_CRATER_FILL_S = 0.13;

function computeHalfLengthMm(conditions, speedMmPerS) {
  const sizingSpeedMmPerS = Math.max(speedMmPerS, MIN_SIZING_SPEED_RATIO * conditions.targetSpeedMmPerS);
  const halfLengthMm = HALF_LENGTH_PER_WIDTH * computePlateWidthMm(conditions, sizingSpeedMmPerS);
  return clampValue(halfLengthMm, HALF_LENGTH_RANGE_MM.min, HALF_LENGTH_RANGE_MM.max);
}

/** Returns the pool of an arc that has just been struck at `arc`. */
export function createPool(conditions, arc) {
  const halfLengthMm = computeHalfLengthMm(conditions, conditions.targetSpeedMmPerS);
  return {
    lagTimeS: (TARGET_LAG * halfLengthMm) / conditions.targetSpeedMmPerS,
    ageS: 0,
    centerMm: arc.distanceMm,
    halfLengthMm,
    speedMmPerS: 0,
    sizingSpeedMmPerS: conditions.targetSpeedMmPerS,
    aimOffsetMm: arc.aimOffsetMm,
    lateralSpeedMmPerS: 0,
    furthestArcMm: arc.distanceMm,
    pauseS: 0,
    craterFill: 0,
    isInGracePeriod: true,
  };
}

function followArc(pool, arc) {
  const maxLagMm = MAX_LAG * pool.halfLengthMm;
  const lagMm = (arc.distanceMm - pool.centerMm) * Math.exp(-STEP_S / pool.lagTimeS);
  const centerMm = arc.distanceMm - clampValue(lagMm, -maxLagMm, maxLagMm);
  pool.speedMmPerS = (centerMm - pool.centerMm) / STEP_S;
  pool.centerMm = centerMm;
  pool.lateralSpeedMmPerS = (arc.aimOffsetMm - pool.aimOffsetMm) / LATERAL_RESPONSE_S;
  pool.aimOffsetMm += pool.lateralSpeedMmPerS * STEP_S;
}

function resizePool(pool, conditions) {
  pool.sizingSpeedMmPerS += ((pool.speedMmPerS - pool.sizingSpeedMmPerS) * STEP_S) / SIZE_RESPONSE_S;
  pool.halfLengthMm = computeHalfLengthMm(conditions, Math.abs(pool.sizingSpeedMmPerS));
}

/** Pausing or stepping back fills the crater. Advancing by half a pool length opens it again. */
function trackPause(pool, conditions, arc) {
  const advanceMm = Math.max(0, arc.distanceMm - pool.furthestArcMm);
  const isPausing = advanceMm < PAUSE_SPEED_RATIO * conditions.targetSpeedMmPerS * STEP_S;
  const pauseChangeS = isPausing ? STEP_S : (-GRACE_PERIOD_S * advanceMm) / pool.halfLengthMm;
  pool.furthestArcMm = Math.min(pool.furthestArcMm + advanceMm, arc.distanceMm + pool.halfLengthMm);
  pool.pauseS = clampValue(pool.pauseS + pauseChangeS, 0, GRACE_PERIOD_S);

  const isStarting = pool.ageS < Math.max(GRACE_PERIOD_S, pool.lagTimeS);
  pool.isInGracePeriod = isStarting || (isPausing && pool.pauseS < GRACE_PERIOD_S);

  const fillTimeS =
    conditions.thicknessMm <= MAX_SHEET_THICKNESS_MM ? SHEET_CRATER_FILL_S : PLATE_CRATER_FILL_S;
  // Without the camera a pause cannot be seen, so the crater is assumed to be filled.
  pool.craterFill = arc.isTravelMeasured ? computeRamp(pool.pauseS, 0, fillTimeS) : 1;
}

/** Advances `pool` by STEP_S. */
export function advancePool(pool, conditions, arc) {
  pool.ageS += STEP_S;
  followArc(pool, arc);
  resizePool(pool, conditions);
  trackPause(pool, conditions, arc);
}
