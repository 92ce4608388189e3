// How the pool of liquid follows one arc, from its strike until it goes out. Arc pressure holds the liquid
// behind the wire, so a start is full and rounded, and a sudden stop leaves a crater.

import { clampValue } from '../../math/scalar.js';
import { computePlateWidthMm } from '../beadSize.js';
import { computeOverheating } from './arcState.js';
import { computeCraterFill } from './craters.js';

export const STEP_S = 1 / 60;

/** The steady-state equations diverge at rest, so slower travel is sized as this speed. */
export const MIN_SIZING_SPEED_RATIO = 0.05;
const HALF_LENGTH_PER_WIDTH = 0.6;
/** A new pool starts at this fraction of its travelling length, which rounds the start of the bead. */
const STRIKE_LENGTH_RATIO = 0.75;
/** The lower bound keeps five sections in the pool. */
const HALF_LENGTH_RANGE_MM = { min: 2.5, max: 25 };
/** Distance from the pool's centre to the arc, in pool half-lengths: at the strike, at the target speed and at most. */
const STRIKE_LAG = 0.12;
const TARGET_LAG = 0.35;
const MAX_LAG = 0.75;
/** An overheated vertical pool swells and slumps back by up to this distance, once in each interval. */
const SLUMP_MM = 2.4;
const SLUMP_INTERVAL_MM = 16;
/** Time constants: of the pool's size, of its sideways motion, and of the estimate of the hand's tremor. */
const SIZE_RESPONSE_S = 2;
const LATERAL_RESPONSE_S = 0.07;
const TREMOR_RESPONSE_S = 4;
/** A joint holds the pool through a brief sway; it takes about this long to draw it out. */
const AIM_RESPONSE_S = 1;

/** Advancing slower than this fraction of the recent speed counts as a pause, so steady slow travel does not. */
const PAUSE_SPEED_RATIO = 0.75;
/** A strike or a crater fill may take this long without overheating or flooding the joint. */
const GRACE_PERIOD_S = 0.7;
/** Time constant of the hand's speed, as a fraction of the pause that fills a crater. */
const HAND_RESPONSE_RATIO = 0.75;
/** A filled crater takes this long to open again, so a twitch on releasing the trigger does no harm. */
const CRATER_REOPENING_S = 0.2;

function applyLowPass(value, input, timeConstantS) {
  return value + ((input - value) * STEP_S) / timeConstantS;
}

function getTravelSpeedMmPerS(pool, conditions) {
  return Math.max(Math.abs(pool.meanSpeedMmPerS), MIN_SIZING_SPEED_RATIO * conditions.targetSpeedMmPerS);
}

function computeHalfLengthMm(conditions, speedMmPerS) {
  const halfLengthMm = HALF_LENGTH_PER_WIDTH * computePlateWidthMm(conditions, speedMmPerS);
  return clampValue(halfLengthMm, HALF_LENGTH_RANGE_MM.min, HALF_LENGTH_RANGE_MM.max);
}

/** Returns the pool of an arc that has just been struck at `arc`. */
export function createPool(conditions, arc) {
  const halfLengthMm = computeHalfLengthMm(conditions, conditions.targetSpeedMmPerS);
  return {
    lagTimeS: (TARGET_LAG * halfLengthMm) / conditions.targetSpeedMmPerS,
    ageS: 0,
    centerMm: Math.max(0, arc.distanceMm - STRIKE_LAG * halfLengthMm),
    halfLengthMm,
    speedMmPerS: 0,
    meanSpeedMmPerS: conditions.targetSpeedMmPerS,
    aimOffsetMm: arc.aimOffsetMm,
    sustainedAimOffsetMm: arc.aimOffsetMm,
    lateralSpeedMmPerS: 0,
    arcMm: arc.distanceMm,
    handSpeedMmPerS: conditions.targetSpeedMmPerS,
    tremorMmPerS: 0,
    furthestArcMm: arc.distanceMm,
    pauseS: 0,
    craterFill: 0,
    filledAtAgeS: -Infinity,
    isInGracePeriod: true,
  };
}

function followArc(pool, conditions, arc) {
  const slumpMm =
    SLUMP_MM * computeOverheating(conditions) * Math.sin((Math.PI * arc.distanceMm) / SLUMP_INTERVAL_MM) ** 2;
  const lagMm = slumpMm + (arc.distanceMm - pool.centerMm - slumpMm) * Math.exp(-STEP_S / pool.lagTimeS);
  const maxLagMm = MAX_LAG * pool.halfLengthMm;
  const centerMm = arc.distanceMm - clampValue(lagMm, -maxLagMm, maxLagMm);
  pool.speedMmPerS = (centerMm - pool.centerMm) / STEP_S;
  pool.centerMm = centerMm;
  pool.lateralSpeedMmPerS = (arc.aimOffsetMm - pool.aimOffsetMm) / LATERAL_RESPONSE_S;
  pool.aimOffsetMm += pool.lateralSpeedMmPerS * STEP_S;
  pool.sustainedAimOffsetMm = applyLowPass(pool.sustainedAimOffsetMm, arc.aimOffsetMm, AIM_RESPONSE_S);
}

function resizePool(pool, conditions) {
  pool.meanSpeedMmPerS = applyLowPass(pool.meanSpeedMmPerS, pool.speedMmPerS, SIZE_RESPONSE_S);
  const growth = 1 - (1 - STRIKE_LENGTH_RATIO) * Math.exp(-pool.ageS / pool.lagTimeS);
  const halfLengthMm = growth * computeHalfLengthMm(conditions, getTravelSpeedMmPerS(pool, conditions));
  pool.halfLengthMm = Math.max(halfLengthMm, HALF_LENGTH_RANGE_MM.min);
}

/** A pause uses up the grace period, and advancing by half a pool length restores it. */
function trackGracePeriod(pool, conditions, arc) {
  const advanceMm = Math.max(0, arc.distanceMm - pool.furthestArcMm);
  const isPausing = advanceMm < PAUSE_SPEED_RATIO * getTravelSpeedMmPerS(pool, conditions) * STEP_S;
  const pauseChangeS = isPausing ? STEP_S : (-GRACE_PERIOD_S * advanceMm) / pool.halfLengthMm;
  pool.furthestArcMm = Math.min(pool.furthestArcMm + advanceMm, arc.distanceMm + pool.halfLengthMm);
  pool.pauseS = clampValue(pool.pauseS + pauseChangeS, 0, GRACE_PERIOD_S);

  const isStarting = pool.ageS < Math.max(GRACE_PERIOD_S, pool.lagTimeS);
  pool.isInGracePeriod = isStarting || (isPausing && pool.pauseS < GRACE_PERIOD_S);
}

function trackCraterFill(pool, conditions, arc) {
  const stepSpeedMmPerS = (arc.distanceMm - pool.arcMm) / STEP_S;
  pool.arcMm = arc.distanceMm;
  pool.handSpeedMmPerS = applyLowPass(
    pool.handSpeedMmPerS,
    stepSpeedMmPerS,
    HAND_RESPONSE_RATIO * conditions.craterPauseS,
  );
  pool.tremorMmPerS = applyLowPass(
    pool.tremorMmPerS,
    Math.abs(pool.handSpeedMmPerS - pool.meanSpeedMmPerS),
    TREMOR_RESPONSE_S,
  );

  // Without the camera a pause cannot be seen, so the crater is assumed to be filled.
  const craterFill = arc.isTravelMeasured
    ? computeCraterFill(pool, getTravelSpeedMmPerS(pool, conditions))
    : 1;
  if (craterFill === 1) pool.filledAtAgeS = pool.ageS;
  pool.craterFill = pool.ageS - pool.filledAtAgeS < CRATER_REOPENING_S ? 1 : craterFill;
}

/** Advances `pool` by STEP_S. */
export function advancePool(pool, conditions, arc) {
  pool.ageS += STEP_S;
  followArc(pool, conditions, arc);
  resizePool(pool, conditions);
  trackGracePeriod(pool, conditions, arc);
  trackCraterFill(pool, conditions, arc);
}
