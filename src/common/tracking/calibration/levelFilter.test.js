import { createLevelFilter } from './levelFilter.js';

test.each([
  ['top edge raised', [0, 1, 1], [45, 0]],
  ['right edge lowered', [-1, 0, 1], [0, 45]],
  ['face down', [0, 0, -1], [180, 0]],
])('reads the tilt of a phone with its %s', (_, acceleration, expectedDeg) => {
  const { tiltDeg } = createLevelFilter().addSample({ timeS: 0, acceleration });
  expect(tiltDeg).toEqual(expectedDeg.map((value) => expect.closeTo(value)));
});
