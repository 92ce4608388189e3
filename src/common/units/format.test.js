import * as fc from 'fast-check';
import {
  formatGasFlow,
  formatMeasurement,
  formatShopLength,
  formatThickness,
  formatTravelAngle,
  formatTravelSpeed,
  formatWireSpeed,
} from './format.js';

function parseFraction(text) {
  return text.split(' ').reduce((sum, part) => {
    const [numerator, denominator = 1] = part.split('/').map(Number);
    return sum + numerator / denominator;
  }, 0);
}

test.each([
  [0.4375, '7/16 in'],
  [0.5, '1/2 in'],
  [1.125, '1 1/8 in'],
  [0.999, '1 in'],
  [-0.09375, '-3/32 in'],
  [-0.001, '0 in'],
])('formats %p in as the shop fraction %s', (lengthIn, expected) => {
  expect(formatShopLength(lengthIn, 'in').text).toBe(expected);
});

test('a shop fraction is within 1/64 in of its length', () => {
  const property = fc.property(fc.double({ min: 0, max: 6, noNaN: true }), (lengthIn) => {
    const parsedIn = parseFraction(formatShopLength(lengthIn, 'in').value);
    expect(Math.abs(parsedIn - lengthIn)).toBeLessThanOrEqual(1 / 64);
  });
  fc.assert(property, { seed: 1 });
});

test('names sheet thickness by its gauge', () => {
  expect(formatThickness(0.0239, 'in').text).toBe('24 ga');
});

test.each([
  [formatThickness, 0.25, '6.4 mm'],
  [formatMeasurement, 0.27, '6.86 mm'],
  [formatTravelSpeed, 10, '254 mm/min'],
  [formatWireSpeed, 500, '12.7 m/min'],
  [formatGasFlow, 25, '11.8 L/min'],
])('%p converts %p to %s', (formatQuantity, value, expected) => {
  expect(formatQuantity(value, 'mm').text).toBe(expected);
});

test('a measurement that rounds to zero has no sign', () => {
  expect(formatMeasurement(-0.0001, 'in').value).toBe('0.000');
});

test('a negative travel angle is a drag', () => {
  expect(formatTravelAngle(-4.2).text).toBe('4° drag');
});
