// The time-stepped model of one pass. docs/weld-model.md follows the same steps in the same order.

import { getSectionIndex, SECTION_COUNT } from '../beadGeometry.js';
import { computeArcState, isOnCoupon } from './arcState.js';
import { isCraterCovered } from './craters.js';
import { createPassConditions } from './passConditions.js';
import { copyLayer, createPassLayer } from './passLayer.js';
import { advancePool, createPool, STEP_S } from './poolMotion.js';
import { createPoreAndSpatterSource } from './poresAndSpatter.js';
import { createPuddle, extinguishPuddle, measurePuddle, movePuddle } from './puddleState.js';
import { exposeSections, getPoolSections } from './sectionExposure.js';

/** The torch's path is unknown across a longer gap between samples, so the arc counts as out. */
export const MAX_SAMPLE_GAP_S = 1;
/** Gives each pass of a weld its own random sequence. Any large odd number serves. */
const PASS_SEED_STRIDE = 7919;

function mergeRanges(range, addedRange) {
  if (!range) return addedRange;
  return {
    firstIndex: Math.min(range.firstIndex, addedRange.firstIndex),
    lastIndex: Math.max(range.lastIndex, addedRange.lastIndex),
  };
}

/** The simulation in physical units: see createPassSimulation. */
export function createBeadSimulation({ conditions, geometry, seed }) {
  const passLayer = createPassLayer(conditions, geometry);
  const passSeed = seed + PASS_SEED_STRIDE * geometry.layers.length;
  const poresAndSpatter = createPoreAndSpatterSource(conditions, passLayer, passSeed);
  const puddle = createPuddle(conditions);
  const lastMoltenTimeS = new Float64Array(SECTION_COUNT).fill(-Infinity);
  let pool = null;
  /** The pools of earlier arcs whose craters have not been covered. */
  let frozenPools = [];
  /** A copy of the latest sample while the trigger is held, or null. */
  let previousSample = null;
  /** The middle of the next time step. */
  let stepTimeS = 0;
  let exposedSections = null;
  let changedSections = null;

  function extinguishArc() {
    if (pool) frozenPools.push(pool);
    pool = null;
    extinguishPuddle(puddle);
  }

  function markPoolSections(exposedPool) {
    exposedSections = mergeRanges(exposedSections, getPoolSections(exposedPool));
  }

  function remeltCoveredCrater() {
    const coveredPool = frozenPools.find((frozenPool) => isCraterCovered(frozenPool, pool));
    if (!coveredPool) return;
    frozenPools = frozenPools.filter((frozenPool) => frozenPool !== coveredPool);
    markPoolSections(coveredPool);
  }

  function runStep(arc) {
    pool ??= createPool(conditions, arc);
    // The sections that the pool leaves are redrawn too, without its hollow.
    markPoolSections(pool);
    advancePool(pool, conditions, arc);
    markPoolSections(pool);
    exposeSections(passLayer.exposures, pool, arc);
    remeltCoveredCrater();
    poresAndSpatter.addStep(pool, arc);
    movePuddle(puddle, conditions, pool, arc);
  }

  function runStepsUntil(sample) {
    for (; stepTimeS < sample.timeS; stepTimeS += STEP_S) {
      const fraction = (stepTimeS - previousSample.timeS) / (sample.timeS - previousSample.timeS);
      const arc = computeArcState(conditions, previousSample, sample, fraction);
      if (isOnCoupon(arc)) runStep(arc);
      else extinguishArc();
    }
  }

  /** A section's shape depends only on its exposure, so it is solved once a sample, not once a step. */
  function redrawExposedSections(timeS) {
    const { firstIndex, lastIndex } = exposedSections;
    passLayer.redrawSections(exposedSections, pool ? [...frozenPools, pool] : frozenPools);
    poresAndSpatter.placeEvents();
    const tailIndex = getSectionIndex(puddle.distanceMm - puddle.tailLengthMm) + 1;
    lastMoltenTimeS.fill(timeS, Math.min(firstIndex, tailIndex), lastIndex + 1);
    if (pool) measurePuddle(puddle, conditions, pool, passLayer);
    changedSections = mergeRanges(changedSections, exposedSections);
    exposedSections = null;
  }

  function addSample(sample, isArcOn) {
    const elapsedS = previousSample ? sample.timeS - previousSample.timeS : Infinity;
    if (Math.abs(elapsedS) <= MAX_SAMPLE_GAP_S) {
      runStepsUntil(sample);
    } else {
      extinguishArc();
      stepTimeS = sample.timeS + STEP_S / 2;
    }
    if (exposedSections) redrawExposedSections(sample.timeS);
    if (!isArcOn) extinguishArc();
    previousSample = isArcOn ? { ...sample } : null;
    puddle.timeS = sample.timeS;
  }

  function takeChangedSections() {
    const range = changedSections;
    changedSections = null;
    return range;
  }

  const appendLayer = (layer) => ({ ...geometry, layers: [...geometry.layers, layer] });
  return {
    addSample,
    geometry: appendLayer(passLayer.layer),
    getFinishedGeometry: () => appendLayer(copyLayer(passLayer.layer)),
    puddle,
    lastMoltenTimeS,
    takeChangedSections,
  };
}

/**
 * Simulates the next pass on `geometry`, which is never mutated. The result has:
 * - `addSample(TorchSample, isArcOn)`: the trigger keeps that state until the next sample.
 * - `geometry`: the input's layers and this pass's, updated in place.
 * - `getFinishedGeometry()`: a copy that later samples do not change.
 * - `puddle`: see puddleState.js.
 * - `lastMoltenTimeS`: per section, -Infinity if it has never melted.
 * - `takeChangedSections()`: `{ firstIndex, lastIndex }` of the sections changed since the last call, or null.
 */
export function createPassSimulation({ setup, machine, targets, geometry, seed }) {
  return createBeadSimulation({
    conditions: createPassConditions({ setup, machine, targets }),
    geometry,
    seed,
  });
}
