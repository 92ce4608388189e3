import * as fc from 'fast-check';
import { layOutPins } from './pinLayout.js';

const WIDTH_PX = 288;
const SPACING_PX = 48;

test('up to ten pins keep a whole touch target each, inside the picture', () => {
  const pinsArbitrary = fc.array(fc.record({ xPx: fc.integer({ min: 0, max: WIDTH_PX }) }), {
    maxLength: 10,
    size: 'max',
  });
  const property = fc.property(pinsArbitrary, (inputPins) => {
    const pins = layOutPins(inputPins, WIDTH_PX, SPACING_PX);
    const isInside = ({ headXPx }) => headXPx >= SPACING_PX / 2 && headXPx <= WIDTH_PX - SPACING_PX / 2;
    const countNeighbors = (pin) =>
      pins.filter(
        ({ isAbove, headXPx }) => isAbove === pin.isAbove && Math.abs(headXPx - pin.headXPx) < SPACING_PX,
      ).length - 1;
    return (
      pins.length === inputPins.length && pins.every((pin) => isInside(pin) && countNeighbors(pin) === 0)
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a pin with room stands straight above its defect', () => {
  expect(layOutPins([{ xPx: 100 }], WIDTH_PX, SPACING_PX)).toEqual([
    { xPx: 100, headXPx: 100, isAbove: true },
  ]);
});
