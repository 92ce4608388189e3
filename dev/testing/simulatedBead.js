// Runs the scripted welder through the bead model alone, without the run log or the inspection.

import { measureSection } from '../../src/common/grading/sectionMeasurements.js';
import {
  COUPON_LENGTH_MM,
  getColumnAcrossMm,
  getSectionIndex,
  getSectionSurfaceMm,
  SECTION_CHANNELS,
  SECTION_COUNT,
  SECTION_SPACING_MM,
} from '../../src/common/welding/beadGeometry.js';
import { createSetupGeometry, planPass } from '../../src/common/welding/passPlan.js';
import { createPassSimulation } from '../../src/common/welding/simulation/passSimulation.js';
import { createChartSetup, runScriptedArc } from '../scripted-welder/scriptedWeld.js';

/** Enough to follow a weave, and a third of the app's rate, which keeps the tests quick. */
const SAMPLE_RATE_HZ = 10;

/** Returns the simulation of the next pass on `geometry`, with its `targets`. */
export function startPass(setup, geometry = createSetupGeometry(setup), seed = 1) {
  const { machine } = setup;
  const targets = planPass({ setup, machine, geometry });
  return { ...createPassSimulation({ setup, machine, targets, geometry, seed }), targets };
}

/** Returns a TorchSample that is on target, except for `changes`. */
export function createTorchSample({ startDistanceMm, travelDeg, workDeg }, changes) {
  const aim = { distanceMm: startDistanceMm, aimOffsetMm: 0, stickoutMm: 11 };
  return { timeS: 0, ...aim, travelDeg, workDeg, trackingSource: 'camera', ...changes };
}

/** Burns one arc in straight moves between `[timeS, distanceMm]` waypoints, then releases the trigger. */
export function weldWaypoints(pass, waypoints, changes = {}) {
  const addSample = (timeS, distanceMm, isArcOn) =>
    pass.addSample(createTorchSample(pass.targets, { timeS, distanceMm, ...changes }), isArcOn);
  waypoints.slice(1).forEach(([endS, endMm], index) => {
    const [startS, startMm] = waypoints[index];
    for (let timeS = startS; timeS < endS; timeS += 1 / SAMPLE_RATE_HZ) {
      addSample(timeS, startMm + ((endMm - startMm) * (timeS - startS)) / (endS - startS), true);
    }
  });
  addSample(...waypoints.at(-1), false);
}

/** Returns a section's measurements together with the last pass's channels there. */
export function readSection(geometry, distanceMm) {
  const { sections } = geometry.layers.at(-1);
  const channels = SECTION_CHANNELS.map((name) => [name, sections[name][getSectionIndex(distanceMm)]]);
  return { ...Object.fromEntries(channels), ...measureSection(geometry, distanceMm) };
}

/** Integrates the height that the last pass added between its toes. */
export function measureAddedVolumeMm3(geometry) {
  const { toeMinMm, toeMaxMm } = geometry.layers.at(-1).sections;
  let heightSumMm = 0;
  for (let index = 0; index < SECTION_COUNT; index++) {
    const previousMm = getSectionSurfaceMm(geometry, index, geometry.layers.length - 1);
    getSectionSurfaceMm(geometry, index).forEach((heightMm, column) => {
      const acrossMm = getColumnAcrossMm(geometry, column);
      if (acrossMm > toeMinMm[index] && acrossMm < toeMaxMm[index]) {
        heightSumMm += heightMm - previousMm[column];
      }
    });
  }
  return heightSumMm * geometry.columnSpacingMm * SECTION_SPACING_MM;
}

/**
 * Welds every pass of `createChartSetup(setupOptions)`. Returns the geometry, its middle section, and the
 * last pass's targets and its puddle as it passed the middle.
 */
export function simulateBead({ technique, seed = 1, ...setupOptions } = {}) {
  const setup = createChartSetup(setupOptions);
  const bead = { setup, geometry: createSetupGeometry(setup) };
  for (let passIndex = 0; passIndex < setup.passCount; passIndex++) {
    const pass = startPass(setup, bead.geometry, seed);
    const onSample = () => {
      if (pass.puddle.distanceMm <= COUPON_LENGTH_MM / 2) bead.puddle = { ...pass.puddle };
    };
    runScriptedArc(pass, {
      setup,
      technique: { sampleRateHz: SAMPLE_RATE_HZ, ...technique },
      seed,
      onSample,
    });
    bead.geometry = pass.geometry;
    bead.targets = pass.targets;
  }
  return {
    ...bead,
    layer: bead.geometry.layers.at(-1),
    section: readSection(bead.geometry, COUPON_LENGTH_MM / 2),
  };
}
