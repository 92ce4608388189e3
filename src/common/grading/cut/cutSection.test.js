import { createScriptedWeld } from '../../../../dev/scripted-welder/scriptedWeld.js';
import { computeSum } from '../../math/statistics.js';
import { MM_PER_INCH } from '../../units/conversions.js';
import { getPlateOutlines } from '../../welding/jointPlates.js';
import { JOINTS } from '../../welding/options.js';
import { measureSection } from '../sectionMeasurements.js';
import { createCutSection } from './cutSection.js';

const MIDDLE_MM = 76;
const THIN_T_JOINT = { joint: 't_joint', thicknessIn: 0.125 };

function computeAreaMm2(outlines) {
  const crossProducts = outlines.flatMap((outline) =>
    outline.map(([xMm, yMm], index) => outline.at(index - 1)[0] * yMm - xMm * outline.at(index - 1)[1]),
  );
  return computeSum(crossProducts) / 2;
}

/** Welds with `options`, and cuts at the worst point of the first defect of `type`. */
function cutAtDefect(type, options) {
  const { geometry, defects } = createScriptedWeld(options);
  const defect = defects.find((candidate) => candidate.type === type);
  return { geometry, section: createCutSection(geometry, defect.worstAtIn * MM_PER_INCH) };
}

describe.each(Object.keys(JOINTS))('an ideal %s', (joint) => {
  const { geometry } = createScriptedWeld({ joint, thicknessIn: 0.125 });
  const section = createCutSection(geometry, MIDDLE_MM);

  test('has one piece of weld metal for each pass', () => {
    expect(section.passes.map(({ outlines }) => outlines.length)).toEqual(geometry.layers.map(() => 1));
  });

  test('has more weld metal than wire, since the plates melt into it', () => {
    const areaMm2 = computeAreaMm2(section.passes.flatMap(({ outlines }) => outlines));
    expect(areaMm2).toBeGreaterThan(measureSection(geometry, MIDDLE_MM).depositedAreaMm2);
  });

  test('has a heat-affected zone in every plate', () => {
    expect(section.heatAffectedZones).toHaveLength(getPlateOutlines(geometry).length);
  });

  test('shows no flaw or pore', () => {
    expect([...section.flaws, ...section.pores]).toEqual([]);
  });
});

test('the fusion line of a fillet ends at the measured legs', () => {
  const { geometry } = createScriptedWeld(THIN_T_JOINT);
  const { leg1Mm, leg2Mm } = measureSection(geometry, MIDDLE_MM);
  const [fusionLine] = createCutSection(geometry, MIDDLE_MM).passes[0].fusionLines;
  expect(fusionLine[0][1]).toBeCloseTo(leg2Mm, 1);
  expect(fusionLine.at(-1)[0]).toBeCloseTo(leg1Mm, 1);
});

test('the fusion line of a bead on plate reaches the measured penetration', () => {
  const { geometry } = createScriptedWeld({ joint: 'bead_on_plate', thicknessIn: 0.125 });
  const [fusionLine] = createCutSection(geometry, MIDDLE_MM).passes[0].fusionLines;
  const depthMm = -Math.min(...fusionLine.map(([, yMm]) => yMm));
  expect(depthMm).toBeCloseTo(measureSection(geometry, MIDDLE_MM).penetrationMm, 2);
});

test('the heat-affected zone of a sheet stops at its underside', () => {
  const { geometry } = createScriptedWeld({ joint: 'bead_on_plate', thicknessIn: 0.0239 });
  const [zone] = createCutSection(geometry, MIDDLE_MM).heatAffectedZones;
  expect(Math.min(...zone.map(([, yMm]) => yMm))).toBeCloseTo(-0.0239 * MM_PER_INCH, 5);
});

test('a cut beyond the bead shows the bare plates', () => {
  const { geometry } = createScriptedWeld({ ...THIN_T_JOINT, technique: { lengthRatio: 0.3 } });
  expect(createCutSection(geometry, 130)).toMatchObject({
    plates: getPlateOutlines(geometry),
    heatAffectedZones: [],
    passes: [],
    jointLine: null,
  });
});

test('undercut takes metal out of the plates', () => {
  const { geometry, section } = cutAtDefect('undercut', { ...THIN_T_JOINT, technique: { speedRatio: 2 } });
  expect(computeAreaMm2(section.plates)).toBeLessThan(computeAreaMm2(getPlateOutlines(geometry)) - 0.5);
});

test('a burn-through hole splits the plate in two', () => {
  const options = { joint: 'bead_on_plate', thicknessIn: 0.0598, technique: { speedRatio: 0.4 } };
  expect(cutAtDefect('burn_through', options).section.plates).toHaveLength(2);
});

test.each([
  ['undercut', { technique: { speedRatio: 2 } }],
  ['cold_lap', { machine: { volts: 17 } }],
  ['overlap', { technique: { speedRatio: 0.4, lengthRatio: 0.3 } }],
  ['incomplete_pen', { technique: { aimOffsetIn: 0.22, lengthRatio: 0.3 } }],
])('the cut at a reported %s shows it', (type, options) => {
  expect(cutAtDefect(type, options).section.flaws).toContainEqual(expect.objectContaining({ type }));
});

test('every pore shows at its full size in the nearest section', () => {
  const { geometry } = createScriptedWeld({ ...THIN_T_JOINT, machine: { gasCfh: 10 } });
  const { pores } = geometry.layers[0];
  expect(pores.length).toBeGreaterThan(0);
  for (const { distanceMm, diameterMm } of pores) {
    const radiiMm = createCutSection(geometry, distanceMm).pores.map(({ radiusMm }) => radiusMm);
    expect(radiiMm).toContainEqual(expect.closeTo(diameterMm / 2, 5));
  }
});
