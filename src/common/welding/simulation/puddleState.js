// The puddle is what the scene, the arc sound and the haptics read of the pool. It is mutated in place.

import { getSectionIndex } from '../beadGeometry.js';
import { computeTailLengthMm } from '../beadSize.js';
import { interpolateRow } from '../columnLookup.js';
import { computeVoltageRatio } from '../electrical.js';

/** The bead has nearly its final shape this far behind the pool's centre, in pool half-lengths. */
const FORMED_BEAD_LAG = 0.6;
/** A smaller toe fault is not worth a warning. */
const MIN_NOTICEABLE_FAULT_MM = 0.05;

export function createPuddle(conditions) {
  return {
    timeS: 0,
    isArcOn: false,
    // Where the arc meets the metal.
    distanceMm: 0,
    acrossMm: conditions.aimAcrossMm,
    heightMm: 0,
    // Extent of the liquid ahead of the arc, behind it and between the toes.
    frontLengthMm: 0,
    tailLengthMm: 0,
    widthMm: 0,
    speedMmPerS: 0,
    // These three run from 0 to 1.
    sag: 0,
    shieldingLoss: 0,
    spatterRate: 0,
    amps: conditions.amps,
    volts: conditions.volts,
    voltageRatio: computeVoltageRatio(conditions.volts, conditions.amps),
    isBurningThrough: false,
    isFormingDefect: false,
    // Whether the arc could go out now without leaving a crater.
    isCraterFilled: false,
  };
}

/** Follows one time step. The tail covers only metal that this arc has melted. */
export function movePuddle(puddle, conditions, pool, arc) {
  const lagMm = arc.distanceMm - pool.centerMm;
  const meltedTailMm = puddle.isArcOn ? puddle.tailLengthMm + arc.distanceMm - puddle.distanceMm : 0;
  const steadyTailMm = lagMm + computeTailLengthMm(conditions) * (arc.amps / conditions.amps);
  puddle.isArcOn = true;
  puddle.distanceMm = arc.distanceMm;
  puddle.acrossMm = conditions.aimAcrossMm + arc.aimOffsetMm;
  puddle.frontLengthMm = Math.max(0, pool.halfLengthMm - lagMm);
  puddle.tailLengthMm = Math.max(pool.halfLengthMm + lagMm, Math.min(meltedTailMm, steadyTailMm));
  puddle.speedMmPerS = Math.abs(pool.speedMmPerS);
  puddle.shieldingLoss = arc.shieldingLoss;
  puddle.spatterRate = arc.spatterRate;
  puddle.amps = arc.amps;
  puddle.voltageRatio = arc.voltageRatio;
  puddle.isCraterFilled = pool.craterFill === 1;
}

/** Overlap and cold lap are never wider at the min toe than at the max toe. */
function hasToeFault({ undercutMinMm, undercutMaxMm, overlapMaxMm, coldLapMaxMm }) {
  return Math.max(undercutMinMm, undercutMaxMm, overlapMaxMm, coldLapMaxMm) > MIN_NOTICEABLE_FAULT_MM;
}

/** Reads the puddle's shape and faults back from the sections under `pool`. */
export function measurePuddle(puddle, conditions, pool, passLayer) {
  const { surfaceMm, substrate } = passLayer.getSection(getSectionIndex(puddle.distanceMm));
  puddle.heightMm = interpolateRow(substrate, surfaceMm, puddle.acrossMm);

  // A travelling pool is fullest behind its centre, and a resting one at its centre.
  const centerBead = passLayer.getSection(getSectionIndex(pool.centerMm)).bead;
  const rearBead = passLayer.getSection(
    getSectionIndex(pool.centerMm - FORMED_BEAD_LAG * pool.halfLengthMm),
  ).bead;
  const bead = rearBead.depositedAreaMm2 > centerBead.depositedAreaMm2 ? rearBead : centerBead;
  const { faults } = bead;
  puddle.widthMm = Math.sqrt(bead.chord.squaredLengthMm2);
  puddle.sag = conditions.isVertical ? Math.max(faults.overheating, faults.flooding) : faults.filletSag;
  puddle.isBurningThrough = bead.holeWidthMm > 0;
  puddle.isFormingDefect =
    puddle.isBurningThrough || puddle.shieldingLoss > 0 || bead.rootMiss > 0 || hasToeFault(faults);
}

/** Keeps the puddle's last position and size, so that it can be drawn cooling. */
export function extinguishPuddle(puddle) {
  puddle.isArcOn = false;
  puddle.speedMmPerS = 0;
  puddle.spatterRate = 0;
  puddle.isBurningThrough = false;
  puddle.isFormingDefect = false;
}
