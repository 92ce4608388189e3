import {
  COLUMN_COUNT,
  createBeadGeometry,
  getColumnAcrossMm,
  SECTION_COUNT,
} from '../welding/beadGeometry.js';
import { getBaseHeightMm } from '../welding/jointProfile.js';
import { measureSection } from './sectionMeasurements.js';

/** Measures one uniform pass whose face is `getFaceMm(acrossMm)` between the toes, fused 1 mm deep. */
function measureBead({
  joint,
  thicknessIn = 0.25,
  rootOpeningMm = 0,
  toesMm: [toeMinMm, toeMaxMm],
  getFaceMm,
}) {
  const geometry = createBeadGeometry({ joint, thicknessIn, rootOpeningMm });
  const createGrid = (getInside, getOutside) =>
    Float32Array.from({ length: SECTION_COUNT * COLUMN_COUNT }, (_, index) => {
      const acrossMm = getColumnAcrossMm(geometry, index % COLUMN_COUNT);
      return acrossMm > toeMinMm && acrossMm < toeMaxMm ? getInside(acrossMm) : getOutside(acrossMm);
    });
  const createChannel = (value) => new Float32Array(SECTION_COUNT).fill(value);
  const layer = {
    surfaceMm: createGrid(getFaceMm, (acrossMm) => getBaseHeightMm(geometry, acrossMm)),
    fusionDepthMm: createGrid(
      () => 1,
      () => 0,
    ),
    sections: {
      depositedAreaMm2: createChannel(20),
      toeMinMm: createChannel(toeMinMm),
      toeMaxMm: createChannel(toeMaxMm),
    },
  };
  return measureSection({ ...geometry, layers: [layer] }, 76);
}

test("a fillet's throat is 0.707 of its smaller leg", () => {
  const section = measureBead({
    joint: 't_joint',
    toesMm: [-4 / Math.SQRT2, 6 / Math.SQRT2],
    getFaceMm: () => 3,
  });
  expect(section).toMatchObject({
    leg1Mm: expect.closeTo(6),
    leg2Mm: expect.closeTo(4),
    throatMm: expect.closeTo(2.828),
    penetrationMm: 1,
    heightMm: null,
  });
});

test("a fillet's convexity is its height above the line between the toes", () => {
  const section = measureBead({
    joint: 't_joint',
    toesMm: [-4, 4],
    getFaceMm: (acrossMm) => 5.5 - 1.5 * (acrossMm / 4) ** 2,
  });
  expect(section.convexityMm).toBeCloseTo(1.5);
});

test('a bead that lies on one plate of a fillet has no throat', () => {
  const section = measureBead({ joint: 't_joint', toesMm: [2, 8], getFaceMm: (acrossMm) => acrossMm + 1 });
  expect(section).toMatchObject({ leg2Mm: 0, throatMm: 0, penetrationMm: 0 });
});

test("a lap's second leg is at most the plate's thickness", () => {
  const section = measureBead({ joint: 'lap', thicknessIn: 0.125, toesMm: [-4, 4], getFaceMm: () => 4 });
  expect(section.leg2Mm).toBeCloseTo(3.175);
});

test('a bead on plate has width and height in place of legs', () => {
  const section = measureBead({ joint: 'bead_on_plate', toesMm: [2, 10], getFaceMm: () => 2.5 });
  expect(section).toMatchObject({
    widthMm: 8,
    heightMm: 2.5,
    penetrationMm: 1,
    leg1Mm: null,
    throatMm: null,
  });
});

test("a groove's cap and underfill are measured from the plate surface", () => {
  const getFaceMm = (acrossMm) => (acrossMm > 0 ? 8.35 : 5.85);
  const section = measureBead({ joint: 'v_groove', rootOpeningMm: 6.35, toesMm: [-7, 7], getFaceMm });
  expect(section).toMatchObject({ heightMm: expect.closeTo(2), underfillMm: expect.closeTo(0.5) });
});

test('an unwelded section measures zero', () => {
  const section = measureSection(
    createBeadGeometry({ joint: 't_joint', thicknessIn: 0.25, rootOpeningMm: 0 }),
    0,
  );
  expect(section).toMatchObject({
    hasWeld: false,
    widthMm: 0,
    throatMm: 0,
    convexityMm: 0,
    penetrationMm: 0,
  });
});
