import { limitGripOffset } from './grip.js';

test.each([
  { tiltDeg: [0, 0], expectedDeg: [0, 0] },
  { tiltDeg: [1, -2], expectedDeg: [1, -2] },
  { tiltDeg: [3, -4], expectedDeg: [1.8, -2.4] },
])('limits a grip offset of $tiltDeg to $expectedDeg', ({ tiltDeg, expectedDeg }) => {
  expect(limitGripOffset(tiltDeg)).toEqual(expectedDeg.map((value) => expect.closeTo(value)));
});
