import { Vector3 } from 'three';
import { computeEasing, computeTravelMm, createTrackerRig } from '../../../dev/testing/trackerRig.js';
import { RADIANS_PER_DEGREE } from '../math/scalar.js';

const coverLens = () => ({ isCovered: true });
const getRestingMotion = () => ({ isHandHeld: false });

test.each([
  ['sees the bench', undefined],
  ['is covered', coverLens],
])('a resting phone whose camera %s does not drift', (_, getConditions) => {
  const rig = createTrackerRig({
    getMotion: getRestingMotion,
    getConditions,
    gyroBias: [0.002, -0.002, 0.002],
  });
  rig.advanceTo(1.5);
  const { start, end } = rig.advanceTo(5);

  expect(end.position).toEqual(start.position);
  expect(end.orientation.toArray()).toEqual(start.orientation.toArray());
});

test('a braced hand at 1 mm/s is not frozen while the camera sees the bench', () => {
  const rig = createTrackerRig({ getMotion: (timeS) => ({ isHandHeld: false, xMm: timeS }) });
  rig.advanceTo(1.5);

  expect(rig.advanceTo(4).hasRested).toBe(false);
});

test('travel resumes from the frozen position', () => {
  const getMotion = (timeS) => ({
    isHandHeld: timeS < 1.5 || timeS > 3,
    xMm: 10 * computeEasing(timeS, 0.5, 1.5) + computeTravelMm(timeS, 3.5, 5),
  });
  const { hasRested, displacement } = createTrackerRig({ getMotion }).advanceTo(4.5);

  expect(hasRested).toBe(true);
  expect(Math.abs(displacement.x - 15)).toBeLessThan(1);
});

test('a rest measures a gyro bias of 6°/s within 0.05°/s', () => {
  const gyroBias = [6 * RADIANS_PER_DEGREE, -0.02, 0.02];
  const { end } = createTrackerRig({
    getMotion: getRestingMotion,
    getConditions: coverLens,
    gyroBias,
  }).advanceTo(3);

  expect(new Vector3(...end.gyroBias).distanceTo(new Vector3(...gyroBias))).toBeLessThan(
    0.05 * RADIANS_PER_DEGREE,
  );
});

test('a slow, steady tilt is not taken for gyro bias', () => {
  const getMotion = (timeS) => ({ isHandHeld: false, pitchDeg: 0.5 * timeS });

  expect(createTrackerRig({ getMotion, getConditions: coverLens }).advanceTo(4).end.gyroBias).toEqual([
    0, 0, 0,
  ]);
});
