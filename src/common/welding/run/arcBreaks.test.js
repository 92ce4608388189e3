import { findStopsIn } from './arcBreaks.js';

/** Each sample's `distIn` is its index. */
const createSamples = (timesMs) => timesMs.map((tMs, index) => ({ tMs, distIn: index }));

test('a pass with a restart stops before the break and at its end', () => {
  expect(findStopsIn(createSamples([300, 400, 500, 1000, 1100, 1200]))).toEqual([2, 5]);
});

test('an unbroken pass whose log was thinned stops only at its end', () => {
  expect(findStopsIn(createSamples([300, 700, 1100, 1500]))).toEqual([3]);
});

test('a pass without samples has no stop', () => {
  expect(findStopsIn([])).toEqual([]);
});
