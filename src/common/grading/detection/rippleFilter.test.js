import { createRippleFilter } from './rippleFilter.js';
import { createSeries } from './sectionSeries.js';

/** Counts the sections that a check for less than 9 mm² keeps. */
function countSmallSections(getAreaMm2) {
  const measureSizesMm = createRippleFilter(
    createSeries((index) => ({ depositedAreaMm2: getAreaMm2(index) })),
  );
  return measureSizesMm(({ depositedAreaMm2 }) => Math.max(0, 9 - depositedAreaMm2)).filter(Boolean).length;
}

test('a ripple around a sound size is not a defect', () => {
  expect(countSmallSections((index) => 10 + 2 * Math.sin(index / 4))).toBe(0);
});

test('a stretch that is slightly small on average is a defect', () => {
  expect(countSmallSections((index) => (index >= 50 && index < 90 ? 8 : 10))).toBe(40);
});

test('a short, deep neck is a defect', () => {
  expect(countSmallSections((index) => (index >= 50 && index < 54 ? 5 : 10))).toBe(4);
});
