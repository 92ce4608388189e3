import { invertFunction } from './bisection.js';

const SEARCH = { min: 0, max: 10, iterationCount: 8 };
const computeSquare = (value) => value * value;

test('the solution is finer than the last interval', () => {
  expect(invertFunction(computeSquare, 2, SEARCH)).toBeCloseTo(Math.SQRT2, 3);
});

test('a target out of reach gives the nearer bound', () => {
  expect([-1, 101].map((target) => invertFunction(computeSquare, target, SEARCH))).toEqual([0, 10]);
});
