import { computeArcFlicker, computeLensExposure, createFader } from './lens.js';

test('a darker shade passes less light', () => {
  expect(computeLensExposure(13, 150)).toBeLessThan(computeLensExposure(11, 150) / 2);
});

test('arc flicker stays under 10% from trough to peak', () => {
  const levels = Array.from({ length: 5000 }, (_, index) => computeArcFlicker(index / 500));

  expect(Math.max(...levels) / Math.min(...levels)).toBeLessThan(1.1);
});

test.each([2, 4, 6, 8, 9, 10, 12])(
  'a trigger tapped every %s frames flashes at most 3 times a second',
  (frameCount) => {
    const durationS = 10;
    const fader = createFader({ riseS: 0.1, fallS: 0 });

    const levels = Array.from({ length: 30 * durationS }, (_, index) =>
      fader.updateLevel(index % frameCount === 0, 1 / 30),
    );

    const flashCount = levels.filter((level, index) => level < levels[index - 1]).length;
    expect(flashCount / durationS).toBeLessThanOrEqual(3);
  },
);

test('a fader clears over its fall time', () => {
  const fader = createFader({ riseS: 0.1, fallS: 1 });
  fader.updateLevel(true, 2);

  expect(fader.updateLevel(false, 0.25)).toBeCloseTo(0.75);
});
