import * as fc from 'fast-check';
import {
  computeAmpsAtStickout,
  computeVoltageRatio,
  estimateAmps,
} from '../../../common/welding/electrical.js';
import { MACHINE_RANGES } from '../../../common/welding/options.js';
import { computeArcSoundMix } from './arcSoundMix.js';

function computeMix({ volts = 19, wireSpeedIpm = 290, stickoutMm = 11 }) {
  const amps = computeAmpsAtStickout(estimateAmps(wireSpeedIpm), stickoutMm);
  return computeArcSoundMix({ volts, amps, voltageRatio: computeVoltageRatio(volts, amps) }, stickoutMm);
}

function getLoudestLoopName({ volumes }) {
  return Object.keys(volumes).sort((first, second) => volumes[second] - volumes[first])[0];
}

test.each([
  [{ volts: 15, wireSpeedIpm: 100 }, 'crackle'],
  [{ volts: 21, wireSpeedIpm: 400 }, 'crackle'],
  [{ volts: 26, wireSpeedIpm: 600 }, 'pops'],
  [{ volts: 15, wireSpeedIpm: 450 }, 'stubbing'],
  [{ volts: 26, wireSpeedIpm: 180 }, 'hiss'],
  [{ stickoutMm: 24 }, 'pops'],
])('at %j the loudest loop is %s', (settings, expectedName) => {
  expect(getLoudestLoopName(computeMix(settings))).toBe(expectedName);
});

test('more wire speed gives a faster crackle', () => {
  expect(computeMix({ wireSpeedIpm: 340 }).rate).toBeGreaterThan(computeMix({ wireSpeedIpm: 240 }).rate);
});

test('a longer stickout gives a slower crackle', () => {
  expect(computeMix({ stickoutMm: 24 }).rate).toBeLessThan(computeMix({ stickoutMm: 11 }).rate);
});

test('every setting gives an audible mix with volumes from 0 to 1', () => {
  const settingsArbitrary = fc.record({
    volts: fc.integer(MACHINE_RANGES.volts),
    wireSpeedIpm: fc.integer(MACHINE_RANGES.wireSpeedIpm),
    stickoutMm: fc.integer({ min: 2, max: 50 }),
  });
  const property = fc.property(settingsArbitrary, (settings) => {
    const volumes = Object.values(computeMix(settings).volumes);
    return volumes.every((volume) => volume >= 0 && volume <= 1) && Math.hypot(...volumes) > 0.5;
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
