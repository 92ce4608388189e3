import { createScriptedWeld } from '../../../dev/scripted-welder/scriptedWeld.js';
import { getSectionSurfaceMm } from '../welding/beadGeometry.js';
import { quantizeGeometry, quantizePass } from './quantization.js';

const { geometry, passes } = createScriptedWeld({ thicknessIn: 0.125, technique: { lengthRatio: 0.3 } });
const [layer] = geometry.layers;

function quantizeLayer(changes) {
  return quantizeGeometry({ ...geometry, layers: [{ ...layer, ...changes }] }).layers[0];
}

test('moves the surface by at most 0.0025 mm', () => {
  const surfaceMm = layer.surfaceMm.map((heightMm, index) => heightMm + index / 7919);
  const errorsMm = quantizeLayer({ surfaceMm }).surfaceMm.map((heightMm, index) =>
    Math.abs(heightMm - surfaceMm[index]),
  );
  expect(Math.max(...errorsMm)).toBeCloseTo(0.0025, 4);
});

test('leaves unwelded plate exactly as it was', () => {
  const unweldedSectionIndex = 150;
  expect(getSectionSurfaceMm(quantizeGeometry(geometry), unweldedSectionIndex)).toEqual(
    getSectionSurfaceMm(geometry, unweldedSectionIndex, 0),
  );
});

test('downsamples spatter beyond the stored maximum along the whole bead', () => {
  const spatter = Array.from({ length: 3001 }, (_, index) => ({
    distanceMm: index / 20,
    acrossMm: 9,
    diameterMm: 1,
  }));
  const distancesMm = quantizeLayer({ spatter }).spatter.map((drop) => drop.distanceMm);
  expect([distancesMm.length, distancesMm[0], distancesMm.at(-1)]).toEqual([1000, 0, 150]);
});

test.each([
  [Infinity, 1000],
  [NaN, 0],
])('turns a stickout of %d into %d, which a file can hold', (stickoutIn, expectedIn) => {
  const samples = [{ ...passes[0].samples[0], stickoutIn }];
  expect(quantizePass({ ...passes[0], samples }).samples[0].stickoutIn).toBe(expectedIn);
});
