import { advancePaceMarker, MAX_PACE_GAP_MM } from './paceMarker.js';

// 12 in/min is 5.08 mm/s.
const TARGETS = { speedIpm: 12, endDistanceMm: 144 };

function advanceOneSecond(paceDistanceMm, tipDistanceMm) {
  return advancePaceMarker({ paceDistanceMm, tipDistanceMm, stepS: 1, targets: TARGETS });
}

test('the marker moves at the target speed', () => {
  expect(advanceOneSecond(50, 52)).toBeCloseTo(55.08);
});

test('the marker waits for a slow welder', () => {
  expect(advanceOneSecond(50, 40)).toBe(40 + MAX_PACE_GAP_MM);
});

test('the marker keeps up with a fast welder', () => {
  expect(advanceOneSecond(50, 80)).toBe(80 - MAX_PACE_GAP_MM);
});

test('the marker stops at the end of the pass', () => {
  expect(advanceOneSecond(143, 144)).toBe(144);
});
