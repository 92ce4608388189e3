// The model's only random events. Each is a seeded Poisson process, so with the same seed a worse fault
// gives the same pores sooner, and then more.

import { createRandom } from '../../math/random.js';
import { interpolateLinear } from '../../math/scalar.js';
import { COUPON_LENGTH_MM, getColumnAcrossMm, getSectionIndex, SECTION_SPACING_MM } from '../beadGeometry.js';
import { STEP_S } from './poolMotion.js';

/** With no gas cover at all, at the target speed. */
const PORES_PER_MM = 0.45;
/** The range for a bead of PORE_REFERENCE_AREA_MM2 or more; a smaller bead holds smaller pores. */
const PORE_DIAMETER_RANGE_MM = { min: 0.6, max: 1.8 };
const PORE_REFERENCE_AREA_MM2 = 10;
const PORE_SIZE_EXPONENT = 0.25;
/** The other pores are buried, and show only in a cut. */
const SURFACE_PORE_FRACTION = 0.6;
/** Pores are trapped where the pool freezes: this far behind its centre, in pool half-lengths. */
const PORE_LAG = 0.7;
/** Pores lie within this fraction of the bead's width. */
const PORE_SPAN_FRACTION = 0.7;

/** At a spatter rate of 1. The count follows the rate squared, since a calm arc's fine spatter does not stick. */
const SPATTER_PER_S = 9;
const SPATTER_DIAMETER_RANGE_MM = { min: 0.4, max: 1.6 };
/** Standard deviation of a droplet's distance from the toe, and along the joint. */
/** A long, overheated wire melts off in globules: their added diameter ratio at a `wireWander` of 1. */
const GLOBULE_SIZE_GAIN = 1.5;
const SPATTER_SCATTER_MM = 7;

// Bound the size of a coupon, however long the arc burns.
const MAX_PORE_COUNT = 150;
const MAX_SPATTER_COUNT = 250;

const SEED_RANGE = 2 ** 31;

/** Returns a function that takes a step's expected event count, and tells whether an event occurs. */
function createPoissonProcess(random) {
  const sampleInterval = () => -Math.log(1 - random.sampleUniform());
  let remainingCount = sampleInterval();
  return (expectedCount) => {
    remainingCount -= expectedCount;
    if (remainingCount >= 0) return false;
    remainingCount += sampleInterval();
    return true;
  };
}

/** Small sizes are the most common. */
function sampleDiameterMm(random, range) {
  return interpolateLinear(range.min, range.max, random.sampleUniform() ** 2);
}

function samplePore(random, sectionIndex, { bead, substrate, surfaceMm, fusionDepthMm }) {
  const fraction = 0.5 + PORE_SPAN_FRACTION * (random.sampleUniform() - 0.5);
  const column = Math.round(interpolateLinear(bead.chord.minColumn, bead.chord.maxColumn, fraction));
  const sizeRatio = Math.min(1, bead.depositedAreaMm2 / PORE_REFERENCE_AREA_MM2) ** PORE_SIZE_EXPONENT;
  const diameterMm = sizeRatio * sampleDiameterMm(random, PORE_DIAMETER_RANGE_MM);
  const weldMetalDepthMm = surfaceMm[column] - substrate.heightsMm[column] + fusionDepthMm[column];
  const depthFraction = (random.sampleUniform() - SURFACE_PORE_FRACTION) / (1 - SURFACE_PORE_FRACTION);
  return {
    distanceMm: sectionIndex * SECTION_SPACING_MM,
    acrossMm: getColumnAcrossMm(substrate, column),
    depthMm: Math.max(0, depthFraction) * Math.max(0, weldMetalDepthMm - diameterMm),
    diameterMm,
  };
}

/** Returns null for a droplet that lands outside the grid. */
function sampleSpatter(random, sectionIndex, { bead, exposure, substrate }) {
  const offsetMm = SPATTER_SCATTER_MM * random.sampleGaussian();
  const toeColumn = offsetMm < 0 ? bead.chord.minColumn : bead.chord.maxColumn;
  const sizeRatio = 1 + GLOBULE_SIZE_GAIN * exposure.wireWander;
  const diameterMm = sizeRatio * sampleDiameterMm(random, SPATTER_DIAMETER_RANGE_MM);
  const acrossMm = getColumnAcrossMm(substrate, toeColumn) + offsetMm + Math.sign(offsetMm) * diameterMm;
  const distanceMm = sectionIndex * SECTION_SPACING_MM + SPATTER_SCATTER_MM * random.sampleGaussian();
  const isOnGrid =
    Math.abs(acrossMm) < -getColumnAcrossMm(substrate, 0) &&
    distanceMm >= 0 &&
    distanceMm <= COUPON_LENGTH_MM;
  return isOnGrid ? { distanceMm, acrossMm, diameterMm } : null;
}

/** Events are timed in `addStep`, and placed by `placeEvents` once their sections have been redrawn. */
export function createPoreAndSpatterSource(conditions, passLayer, seed) {
  const { pores, spatter } = passLayer.layer;
  // Each use has its own sequence, so that the sample rate cannot change the order of the draws.
  const seeds = createRandom(seed);
  const createSequence = () => createRandom(seeds.sampleUniform() * SEED_RANGE);
  const isPoreDue = createPoissonProcess(createSequence());
  const isSpatterDue = createPoissonProcess(createSequence());
  const poreRandom = createSequence();
  const spatterRandom = createSequence();
  const poreSectionIndices = [];
  const spatterSectionIndices = [];

  function addStep(pool, arc) {
    if (isPoreDue(PORES_PER_MM * arc.shieldingLoss * conditions.targetSpeedMmPerS * STEP_S)) {
      poreSectionIndices.push(getSectionIndex(pool.centerMm - PORE_LAG * pool.halfLengthMm));
    }
    if (isSpatterDue(SPATTER_PER_S * arc.spatterRate ** 2 * STEP_S)) {
      spatterSectionIndices.push(getSectionIndex(pool.centerMm));
    }
  }

  function placeEvents() {
    for (const index of poreSectionIndices.splice(0)) {
      if (pores.length < MAX_PORE_COUNT) {
        pores.push(samplePore(poreRandom, index, passLayer.getSection(index)));
      }
    }
    for (const index of spatterSectionIndices.splice(0)) {
      const droplet = sampleSpatter(spatterRandom, index, passLayer.getSection(index));
      if (droplet && spatter.length < MAX_SPATTER_COUNT) spatter.push(droplet);
    }
  }

  return { addStep, placeEvents };
}
