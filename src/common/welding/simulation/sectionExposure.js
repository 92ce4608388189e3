// What each cross section has received from the arc. A time step is shared among the sections under the
// pool with weights that sum to 1, which is what conserves metal.

import { clampValue } from '../../math/scalar.js';
import { SECTION_COUNT, SECTION_SPACING_MM } from '../beadGeometry.js';
import { STEP_S } from './poolMotion.js';

/** Leaves out a section that lies on the pool's very edge, where its weight would be zero. */
const EDGE_MARGIN_MM = 0.01;

export function createExposure() {
  return {
    /** Arc time per length of joint. In steady travel it is 1 / speed. */
    dwellSPerMm: 0,
    /** The part of the dwell outside the grace periods for striking and crater filling. */
    sustainedDwellSPerMm: 0,
    /** Widest part of the elliptical pool that has covered the section, as a fraction of its full width. */
    footprint: 0,
    // The rest are means over the dwell.
    speedMmPerS: 0,
    amps: 0,
    travelDeg: 0,
    workErrorDeg: 0,
    shieldingLoss: 0,
    wireWander: 0,
    aimOffsetMm: 0,
    squaredAimOffsetMm2: 0,
    sustainedAimOffsetMm: 0,
    lateralSpeedMmPerS: 0,
    squaredLateralSpeedMm2PerS2: 0,
    /** The arc's aim offset when the pool's centre was nearest. */
    passingAimOffsetMm: 0,
  };
}

/** Standard deviation of the arc's position across the joint: near 0 for a stringer. */
export function getWeaveSpreadMm(exposure) {
  return Math.sqrt(Math.max(0, exposure.squaredAimOffsetMm2 - exposure.aimOffsetMm ** 2));
}

/** The part of the arc's offset from the aim line that has lasted longer than a sway of the hand. */
export function getAimErrorMm({ aimOffsetMm, sustainedAimOffsetMm }) {
  return clampValue(sustainedAimOffsetMm, Math.min(0, aimOffsetMm), Math.max(0, aimOffsetMm));
}

function addDwell(exposure, dwellSPerMm, pool, arc) {
  exposure.dwellSPerMm += dwellSPerMm;
  if (!pool.isInGracePeriod) exposure.sustainedDwellSPerMm += dwellSPerMm;

  const weight = dwellSPerMm / exposure.dwellSPerMm;
  const { aimOffsetMm } = arc;
  const lateralSpeedMmPerS = Math.abs(pool.lateralSpeedMmPerS);
  exposure.speedMmPerS += weight * (pool.speedMmPerS - exposure.speedMmPerS);
  exposure.amps += weight * (arc.amps - exposure.amps);
  exposure.travelDeg += weight * (arc.travelDeg - exposure.travelDeg);
  exposure.workErrorDeg += weight * (arc.workErrorDeg - exposure.workErrorDeg);
  exposure.shieldingLoss += weight * (arc.shieldingLoss - exposure.shieldingLoss);
  exposure.wireWander += weight * (arc.wireWander - exposure.wireWander);
  exposure.aimOffsetMm += weight * (aimOffsetMm - exposure.aimOffsetMm);
  exposure.squaredAimOffsetMm2 += weight * (aimOffsetMm * aimOffsetMm - exposure.squaredAimOffsetMm2);
  exposure.sustainedAimOffsetMm += weight * (pool.sustainedAimOffsetMm - exposure.sustainedAimOffsetMm);
  exposure.lateralSpeedMmPerS += weight * (lateralSpeedMmPerS - exposure.lateralSpeedMmPerS);
  exposure.squaredLateralSpeedMm2PerS2 +=
    weight * (lateralSpeedMmPerS * lateralSpeedMmPerS - exposure.squaredLateralSpeedMm2PerS2);
}

function recordFootprint(exposure, footprint, pool) {
  if (footprint <= exposure.footprint) return;
  exposure.footprint = footprint;
  exposure.passingAimOffsetMm = pool.aimOffsetMm;
}

/** Returns the range of sections under `pool`, whose centre must be on the coupon. */
export function getPoolSections(pool) {
  const reachMm = pool.halfLengthMm - EDGE_MARGIN_MM;
  return {
    firstIndex: Math.max(0, Math.ceil((pool.centerMm - reachMm) / SECTION_SPACING_MM)),
    lastIndex: Math.min(SECTION_COUNT - 1, Math.floor((pool.centerMm + reachMm) / SECTION_SPACING_MM)),
  };
}

const footprints = new Float64Array(SECTION_COUNT);

/** Shares one time step among the sections under `pool`, in proportion to an ellipsoid's cross sections. */
export function exposeSections(exposures, pool, arc) {
  const { firstIndex, lastIndex } = getPoolSections(pool);
  let weightSum = 0;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const poolOffset = (index * SECTION_SPACING_MM - pool.centerMm) / pool.halfLengthMm;
    footprints[index] = Math.sqrt(1 - poolOffset * poolOffset);
    weightSum += footprints[index] ** 2;
  }
  for (let index = firstIndex; index <= lastIndex; index++) {
    const timeS = (STEP_S * footprints[index] ** 2) / weightSum;
    addDwell(exposures[index], timeS / SECTION_SPACING_MM, pool, arc);
    recordFootprint(exposures[index], footprints[index], pool);
  }
}
