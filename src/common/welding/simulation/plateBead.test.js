import { measureSection } from '../../grading/sectionMeasurements.js';
import { computeMean } from '../../math/statistics.js';
import { COUPON_LENGTH_MM } from '../beadGeometry.js';
import { computePlatePenetrationMm, computePlateWidthMm } from '../beadSize.js';
import { simulatePlateBead } from './plateBead.js';

const PROCEDURE = {
  volts: 24,
  amps: 200,
  depositionMm3PerS: 90,
  speedMmPerS: 6,
  thicknessMm: 50,
  initialTemperatureC: 20,
};

function measureBead(changes) {
  return measureSection(simulatePlateBead({ ...PROCEDURE, ...changes }), COUPON_LENGTH_MM / 2);
}

// ER70S-6 beads measured by Ebika, Ramasamy, Lewandowski, Loparo and Ekeamadi (MIT licence): means of three.
const MEASURED_BEADS = [
  { volts: 18, amps: 117.9, depositionMm3PerS: 47.38, speedMmPerS: 2.917, expectedHeightMm: 2.77 },
  { volts: 24, amps: 208.2, depositionMm3PerS: 94.76, speedMmPerS: 5.833, expectedHeightMm: 2.46 },
  { volts: 20.8, amps: 311.7, depositionMm3PerS: 197.41, speedMmPerS: 10.417, expectedHeightMm: 3.57 },
];

test('the mean height error against measured beads is under 10%', () => {
  const errors = MEASURED_BEADS.map(({ expectedHeightMm, ...procedure }) =>
    Math.abs(measureBead({ ...procedure, thicknessMm: 6 }).heightMm / expectedHeightMm - 1),
  );
  expect(computeMean(errors)).toBeLessThan(0.1);
});

test.each([
  ['an ordinary bead', {}],
  ['a very wide bead', { volts: 40, amps: 600, depositionMm3PerS: 600, speedMmPerS: 2 }],
  ['a very fast bead', { speedMmPerS: 40 }],
])('the time-stepped model settles on the steady-state equations for %s', (_, changes) => {
  const source = { ...PROCEDURE, ...changes, travelDeg: 0 };
  const section = measureBead(changes);
  expect(section.widthMm / computePlateWidthMm(source, source.speedMmPerS)).toBeCloseTo(1, 1);
  expect(section.penetrationMm / computePlatePenetrationMm(source, source.speedMmPerS)).toBeCloseTo(1, 1);
});

test('preheat widens the bead', () => {
  expect(measureBead({ initialTemperatureC: 300 }).widthMm).toBeGreaterThan(1.05 * measureBead().widthMm);
});

test('a sound procedure does not melt through thin plate', () => {
  expect(measureBead({ thicknessMm: 2 }).penetrationMm).toBeLessThan(2);
});
