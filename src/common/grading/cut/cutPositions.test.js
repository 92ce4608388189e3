import { createScriptedWeld } from '../../../../dev/scripted-welder/scriptedWeld.js';
import { MM_PER_INCH } from '../../units/conversions.js';
import { COUPON_LENGTH_IN } from '../../welding/beadGeometry.js';
import { measureSection } from '../sectionMeasurements.js';
import { listWeldedDistancesIn, snapToBeadEnd } from './cutPositions.js';

test.each([
  { joint: 'bead_on_plate', thicknessIn: 0.0239 },
  { joint: 'lap', thicknessIn: 0.0598 },
  { joint: 't_joint', thicknessIn: 0.25, technique: { speedRatio: 2, fillsCrater: false } },
  { joint: 'v_groove', thicknessIn: 0.125 },
])('a cut at either edge of a full-length $joint lands on weld that can be measured', (options) => {
  const { geometry } = createScriptedWeld(options);
  for (const edgeIn of [0, COUPON_LENGTH_IN]) {
    const distanceIn = snapToBeadEnd(edgeIn, listWeldedDistancesIn(geometry));
    expect(measureSection(geometry, distanceIn * MM_PER_INCH).penetrationMm).toBeGreaterThan(0);
  }
});

test('a cut well past a short bead stays on bare plate', () => {
  expect(snapToBeadEnd(5, [0.3, 1, 2])).toBe(5);
});

test('a cut on the bead is not moved', () => {
  expect(snapToBeadEnd(1.5, [0.3, 1, 2])).toBe(1.5);
});
