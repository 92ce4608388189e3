import * as fc from 'fast-check';
import { createChartSetup } from '../../../../dev/scripted-welder/scriptedWeld.js';
import {
  createTorchSample,
  measureAddedVolumeMm3,
  startPass,
} from '../../../../dev/testing/simulatedBead.js';
import { computeSum } from '../../math/statistics.js';
import {
  COLUMN_COUNT,
  getColumnAcrossMm,
  getSectionRow,
  getSectionSurfaceMm,
  SECTION_COUNT,
  SECTION_SPACING_MM,
} from '../beadGeometry.js';
import { getDoorChartRow } from '../doorChart.js';
import { getUndersideHeightMm } from '../jointPlates.js';
import { JOINTS, MACHINE_RANGES, POSITIONS, THICKNESSES_IN } from '../options.js';

const SAMPLE_INTERVAL_S = 0.4;
const ROUNDING_MM = 0.001;

const setupArbitrary = fc
  .record({
    joint: fc.constantFrom(...Object.keys(JOINTS)),
    position: fc.constantFrom(...Object.keys(POSITIONS)),
    thicknessIn: fc.constantFrom(...THICKNESSES_IN),
    passCount: fc.integer({ min: 1, max: 8 }),
    machine: fc.record({
      volts: fc.integer(MACHINE_RANGES.volts),
      wireSpeedIpm: fc.integer(MACHINE_RANGES.wireSpeedIpm),
      gasCfh: fc.integer(MACHINE_RANGES.gasCfh),
    }),
  })
  .filter((work) => getDoorChartRow(work) !== null)
  .map((work) =>
    createChartSetup({ ...work, passCount: Math.min(work.passCount, JOINTS[work.joint].maxPassCount) }),
  );

/** A jump to a new pose, which may be off the plate or inside it, then a straight move from there. */
const moveArbitrary = fc.record({
  timeJumpS: fc.constantFrom(0, 0, 0, -0.6, -5, 3600),
  durationS: fc.oneof({ weight: 30, arbitrary: fc.integer({ min: 1, max: 4 }) }, fc.constant(60)),
  speedMmPerS: fc.constantFrom(0, 0, 1, 3, 6, 12, -5, 300),
  isArcOn: fc.constantFrom(true, true, true, false),
  pose: fc.record({
    distanceMm: fc.integer({ min: -20, max: 170 }),
    aimOffsetMm: fc.oneof(fc.integer({ min: -4, max: 4 }), fc.integer({ min: -50, max: 50 })),
    stickoutMm: fc.integer({ min: -20, max: 80 }),
    travelDeg: fc.integer({ min: -100, max: 100 }),
    workDeg: fc.integer({ min: -20, max: 200 }),
  }),
});

function weldMoves(pass, moves) {
  let timeS = 0;
  for (const { timeJumpS, durationS, speedMmPerS, isArcOn, pose } of moves) {
    timeS += timeJumpS;
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += SAMPLE_INTERVAL_S) {
      timeS += SAMPLE_INTERVAL_S;
      const distanceMm = pose.distanceMm + speedMmPerS * elapsedS;
      pass.addSample(createTorchSample(pass.targets, { ...pose, timeS, distanceMm }), isArcOn);
    }
  }
}

/** Checks `assertPass(pass)` after every pass of seeded random welds. */
function assertEveryPass(seed, assertPass) {
  const movesArbitrary = fc.array(moveArbitrary, { minLength: 2, maxLength: 5 });
  const passMovesArbitrary = fc.array(movesArbitrary, { minLength: 8, maxLength: 8 });
  const property = fc.property(setupArbitrary, passMovesArbitrary, (setup, passMoves) => {
    let geometry;
    for (const moves of passMoves.slice(0, setup.passCount)) {
      const pass = startPass(setup, geometry);
      weldMoves(pass, moves);
      assertPass(pass);
      geometry = pass.geometry;
    }
  });
  fc.assert(property, { seed, numRuns: 20 });
}

/** Counts the last pass's cells that are not in the order underside, fusion line, surface. */
function countCrossedCells(geometry) {
  const layer = geometry.layers.at(-1);
  let crossedCount = 0;
  for (let index = 0; index < SECTION_COUNT; index++) {
    if (layer.sections.depositedAreaMm2[index] === 0) continue;
    const previousMm = getSectionSurfaceMm(geometry, index, geometry.layers.length - 1);
    const surfaceMm = getSectionSurfaceMm(geometry, index);
    const depthsMm = getSectionRow(layer.fusionDepthMm, index);
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const undersideMm = getUndersideHeightMm(geometry, getColumnAcrossMm(geometry, column));
      const fusionLineMm = depthsMm[column] === 0 ? surfaceMm[column] : previousMm[column] - depthsMm[column];
      const isOrdered =
        undersideMm <= fusionLineMm + ROUNDING_MM && fusionLineMm <= surfaceMm[column] + ROUNDING_MM;
      if (!isOrdered || depthsMm[column] < 0) crossedCount++;
    }
  }
  return crossedCount;
}

test('every number stays finite', () => {
  assertEveryPass(1, ({ geometry, puddle, targets }) => {
    const { surfaceMm, fusionDepthMm, sections, pores, spatter } = geometry.layers.at(-1);
    const recordValues = [puddle, targets, ...pores, ...spatter].flatMap(Object.values).map(Number);
    const sums = [surfaceMm, fusionDepthMm, ...Object.values(sections), recordValues].map(computeSum);
    expect(sums.filter((sum) => !Number.isFinite(sum))).toEqual([]);
  });
});

test('no section crosses itself or leaves the plate', () => {
  assertEveryPass(2, ({ geometry }) => {
    expect(countCrossedCells(geometry)).toBe(0);
  });
});

test('short of burn-through, the surface holds the metal that was deposited', () => {
  assertEveryPass(3, ({ geometry }) => {
    if (geometry.layers.some(({ sections }) => computeSum(sections.holeWidthMm) > 0)) return;
    const depositedMm3 = computeSum(geometry.layers.at(-1).sections.depositedAreaMm2) * SECTION_SPACING_MM;
    expect(Math.abs(measureAddedVolumeMm3(geometry) - depositedMm3)).toBeLessThanOrEqual(depositedMm3 / 100);
  });
});
