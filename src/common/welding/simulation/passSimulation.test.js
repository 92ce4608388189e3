import { createChartSetup } from '../../../../dev/scripted-welder/scriptedWeld.js';
import {
  createTorchSample,
  measureAddedVolumeMm3,
  readSection,
  simulateBead,
  startPass,
  weldWaypoints,
} from '../../../../dev/testing/simulatedBead.js';
import { getSectionIndex, getSectionRow, getSectionSurfaceMm, ROOT_COLUMN_INDEX } from '../beadGeometry.js';
import { getNearestColumnIndex } from '../columnLookup.js';
import { JOINTS } from '../options.js';

/** 500 in/min of 0.030 in wire, the chart's feed for flat 1/4 in plate, at 95% efficiency. */
const DEPOSITION_MM3_PER_S = 0.95 * (Math.PI / 4) * 0.762 ** 2 * ((500 * 25.4) / 60);

function startPlatePass() {
  return startPass(createChartSetup({ joint: 'bead_on_plate' }));
}

function getMaxCraterDepthMm({ geometry }) {
  return Math.max(...geometry.layers[0].sections.craterDepthMm);
}

describe('conservation of metal', () => {
  test.each(Object.keys(JOINTS))('a %s gains the wire fed, through a pause and a back-step', (joint) => {
    const pass = startPass(createChartSetup({ joint }));
    weldWaypoints(pass, [
      [0, 0],
      [4, 25],
      [5, 25],
      [6, 20],
      [10, 70],
    ]);
    expect(measureAddedVolumeMm3(pass.geometry) / (10 * DEPOSITION_MM3_PER_S)).toBeCloseTo(1, 2);
  });

  test('a later pass gains the wire fed on top of an uneven one', () => {
    const { setup, geometry } = simulateBead({
      joint: 'v_groove',
      passCount: 1,
      technique: { speedRatio: 1.7, tremorGain: 2 },
    });
    const pass = startPass({ ...setup, passCount: 3 }, geometry);
    weldWaypoints(pass, [
      [0, 10],
      [10, 50],
    ]);
    expect(measureAddedVolumeMm3(pass.geometry) / (10 * DEPOSITION_MM3_PER_S)).toBeCloseTo(1, 2);
  });

  test('no wire is deposited across a gap in the samples', () => {
    const pass = startPlatePass();
    pass.addSample(createTorchSample(pass.targets, { timeS: 0 }), true);
    pass.addSample(createTorchSample(pass.targets, { timeS: 1e9 }), true);
    expect(measureAddedVolumeMm3(pass.geometry)).toBe(0);
  });

  test('the arc goes out beyond the end of the coupon', () => {
    const pass = startPlatePass();
    weldWaypoints(pass, [
      [0, 142.4],
      [4, 162.4],
    ]);
    expect(measureAddedVolumeMm3(pass.geometry) / (2 * DEPOSITION_MM3_PER_S)).toBeCloseTo(1, 2);
  });
});

test.each([
  ['a stringer on sheet', { joint: 'bead_on_plate', thicknessIn: 0.0598 }],
  ['a woven fillet', { position: 'vertical_up', thicknessIn: 0.1875 }],
])('sampling %s at 20, 30 or 60 Hz changes its size by under 2%%', (_, work) => {
  const sections = [20, 30, 60].map((sampleRateHz) => {
    const technique = { sampleRateHz, tremorGain: 1, lengthRatio: 0.25 };
    return readSection(simulateBead({ ...work, technique }).geometry, 25);
  });
  for (const name of ['widthMm', 'penetrationMm', 'depositedAreaMm2']) {
    const sizes = sections.map((section) => section[name]);
    expect(Math.max(...sizes) / Math.min(...sizes)).toBeLessThan(1.02);
  }
});

describe('craters', () => {
  const RUN = [
    [0, 10],
    [5, 39],
  ];

  test('a sudden stop leaves a hollow below its rim', () => {
    const pass = startPlatePass();
    weldWaypoints(pass, RUN);
    const surfaceMm = getSectionSurfaceMm(pass.geometry, getSectionIndex(36));
    expect(Math.max(...surfaceMm) - surfaceMm[ROOT_COLUMN_INDEX]).toBeGreaterThan(0.5);
  });

  test.each([
    ['pausing for 0.5 s', [5.5, 39]],
    ['stepping back', [5.25, 37]],
  ])('%s fills the crater', (_, lastWaypoint) => {
    const pass = startPlatePass();
    weldWaypoints(pass, [...RUN, lastWaypoint]);
    expect(getMaxCraterDepthMm(pass)).toBe(0);
  });

  test('without the camera, which alone can see a pause, the crater counts as filled', () => {
    const pass = startPlatePass();
    weldWaypoints(pass, RUN, { trackingSource: 'gyro' });
    expect(getMaxCraterDepthMm(pass)).toBe(0);
  });

  function weldWithRestart(restartMm) {
    const pass = startPlatePass();
    weldWaypoints(pass, RUN);
    weldWaypoints(pass, [
      [9, restartMm],
      [14, restartMm + 29],
      [14.5, restartMm + 29],
    ]);
    return pass;
  }

  test('a restart in the crater clears it', () => {
    expect(getMaxCraterDepthMm(weldWithRestart(39))).toBe(0);
  });

  test('a restart ahead of the crater leaves it, with an unfused gap after it', () => {
    const pass = weldWithRestart(56);
    expect(getMaxCraterDepthMm(pass)).toBeGreaterThan(1);
    expect(readSection(pass.geometry, 46.5)).toMatchObject({ hasWeld: false, penetrationMm: 0 });
  });
});

test('a bead starts round: 2 mm from its tip it has over two thirds of its width', () => {
  const { layer, section } = simulateBead({ joint: 'bead_on_plate' });
  const { depositedAreaMm2, toeMinMm, toeMaxMm } = layer.sections;
  const index = depositedAreaMm2.findIndex((areaMm2) => areaMm2 > 0) + 2;
  const widthRatio = (toeMaxMm[index] - toeMinMm[index]) / section.widthMm;
  expect(widthRatio).toBeGreaterThan(2 / 3);
  expect(widthRatio).toBeLessThan(0.95);
});

test('a later pass melts into the earlier bead at its aim line', () => {
  const { geometry, layer, targets } = simulateBead({ thicknessIn: 0.5 });
  const column = getNearestColumnIndex(geometry, targets.aimAcrossMm);
  const [baseMm, earlierMm] = [0, 2].map(
    (layerCount) => getSectionSurfaceMm(geometry, 80, layerCount)[column],
  );
  expect(earlierMm - baseMm).toBeGreaterThan(1);
  expect(getSectionRow(layer.fusionDepthMm, 80)[column]).toBeGreaterThan(1);
});

describe('the live state', () => {
  const SHORT_RUN = [
    [0, 40],
    [2, 52],
  ];

  test('a pass leaves its input geometry unchanged', () => {
    const { setup, geometry } = simulateBead({ technique: { lengthRatio: 0.4 } });
    const volumeMm3 = measureAddedVolumeMm3(geometry);
    weldWaypoints(startPass({ ...setup, passCount: 2 }, geometry), SHORT_RUN);
    expect([geometry.layers.length, measureAddedVolumeMm3(geometry)]).toEqual([1, volumeMm3]);
  });

  test('later samples do not change a finished geometry', () => {
    const pass = startPlatePass();
    const finishedGeometry = pass.getFinishedGeometry();
    weldWaypoints(pass, SHORT_RUN);
    expect(measureAddedVolumeMm3(finishedGeometry)).toBe(0);
  });

  test('the changed sections include every welded one', () => {
    const pass = startPlatePass();
    weldWaypoints(pass, SHORT_RUN);
    const { firstIndex, lastIndex } = pass.takeChangedSections();
    const areasMm2 = pass.geometry.layers[0].sections.depositedAreaMm2;
    expect(Math.max(...areasMm2.filter((_, index) => index < firstIndex || index > lastIndex))).toBe(0);
  });

  test('changed sections are reported once', () => {
    const pass = startPlatePass();
    weldWaypoints(pass, SHORT_RUN);
    pass.takeChangedSections();
    expect(pass.takeChangedSections()).toBeNull();
  });

  test('sections freeze in the order that the puddle leaves them', () => {
    const pass = startPlatePass();
    weldWaypoints(pass, [
      [0, 10],
      [10, 68],
    ]);
    const [earlyS, laterS, moltenS, coldS] = [15, 35, 66, 100].map(
      (distanceMm) => pass.lastMoltenTimeS[getSectionIndex(distanceMm)],
    );
    expect(laterS - earlyS).toBeCloseTo(20 / 5.8, 0);
    expect([moltenS, coldS]).toEqual([expect.closeTo(10, 1), -Infinity]);
  });
});

describe('pores', () => {
  const simulatePores = (seed) =>
    simulateBead({ seed, machine: { gasCfh: 10 }, technique: { lengthRatio: 0.3 } }).layer.pores;

  test('are the same for the same seed', () => {
    expect(simulatePores(1)).toEqual(simulatePores(1));
  });

  test('differ for another seed', () => {
    expect(simulatePores(2)).not.toEqual(simulatePores(1));
  });
});
