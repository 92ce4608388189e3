import { computeTimeInBand } from './timeInBand.js';

const TARGETS = { speedIpm: 10, travelDeg: 10, workDeg: 45 };
const ON_TARGET = {
  ...TARGETS,
  stickoutIn: 0.44,
  aimOffsetIn: 0,
  trackingSource: 'camera',
  isSpeedEstimated: false,
};

function createPass(durationS, sampleOverrides) {
  return {
    durationS,
    targets: TARGETS,
    samples: sampleOverrides.map((overrides) => ({ ...ON_TARGET, ...overrides })),
  };
}

test('passes are weighted by their arc time', () => {
  const passes = [createPass(30, [{}]), createPass(10, [{ speedIpm: 12 }])];
  expect(computeTimeInBand(passes)).toMatchObject({ speed: 0.75, work_angle: 1, overall: 0.95 });
});

test("a reading on the band's edge is in band", () => {
  const edge = { speedIpm: 11.5, travelDeg: 5, workDeg: 50, stickoutIn: 0.375, aimOffsetIn: -0.094 };
  expect(computeTimeInBand([createPass(10, [edge])]).overall).toBe(1);
});

test('variables that the gyro cannot measure have no time in band', () => {
  const passes = [createPass(10, [{ trackingSource: 'gyro', isSpeedEstimated: true, workDeg: 60 }])];
  expect(computeTimeInBand(passes)).toEqual({
    overall: 0.5,
    speed: null,
    travel_angle: 1,
    work_angle: 0,
    stickout: null,
    aim: null,
  });
});
