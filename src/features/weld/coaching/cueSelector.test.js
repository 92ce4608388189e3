import { openReadySession } from '../../../../dev/testing/weldSessionDriver.js';
import { MM_PER_INCH } from '../../../common/units/conversions.js';
import { getCueTexts } from './cueTexts.js';

/** Strikes, welds each `[durationS, hand]` step, and returns the cue names in the order that they showed. */
function collectCueNames(driver, ...steps) {
  const cueNames = [];
  driver.session.subscribe(({ cueName }) => {
    if (cueName !== (cueNames.at(-1) ?? null)) cueNames.push(cueName);
  });
  driver.weldLength(0.1);
  for (const [durationS, hand] of steps) driver.advanceTime(durationS, { speedRatio: 1, ...hand });
  return cueNames;
}

test('technique that is in band gets no cue', () => {
  expect(collectCueNames(openReadySession(), [4, {}])).toEqual([]);
});

test.each([
  [{ speedRatio: 1.6 }, 'Slow down'],
  [{ speedRatio: 0.5 }, 'Speed up'],
  [{ stickoutMm: 18 }, 'Get in closer'],
  [{ stickoutMm: 6 }, 'Back off'],
  [{ travelDeg: -5 }, 'More push'],
  [{ travelDeg: 22 }, 'Less push'],
  [{ workDeg: 58 }, 'Lay the gun down'],
  [{ workDeg: 32 }, 'Stand the gun up'],
  [{ aimOffsetMm: 5 }, 'Aim higher'],
  [{ aimOffsetMm: -5 }, 'Aim lower'],
])('%j is cued as "%s"', (hand, expectedTitle) => {
  const driver = openReadySession();
  const cueName = collectCueNames(driver, [3.5, hand]).at(-1);
  expect(getCueTexts(driver.session.setup)[cueName].title).toBe(expectedTitle);
});

test.each([
  [{ gasCfh: 10 }, 'shielding_loss'],
  [{ volts: 14 }, 'stubbing'],
  [{ volts: 30 }, 'long_arc'],
])('machine setting %j is cued as %s', (machine, expectedName) => {
  expect(collectCueNames(openReadySession({ machine }), [1, {}])).toEqual([expectedName]);
});

test('a fault of 0.2 s gets no cue', () => {
  expect(collectCueNames(openReadySession(), [0.2, { workDeg: 53 }], [1, {}])).toEqual([]);
});

test('a reading that hovers at the edge of its band keeps one steady cue', () => {
  const hoverSteps = Array.from({ length: 10 }, (_, index) => [0.3, { workDeg: index % 2 === 0 ? 48 : 52 }]);
  expect(collectCueNames(openReadySession(), [1, { workDeg: 52 }], ...hoverSteps)).toEqual([
    'work_angle_high',
  ]);
});

test('a cue clears after the correction', () => {
  expect(collectCueNames(openReadySession(), [2, { workDeg: 55 }], [1, {}])).toEqual([
    'work_angle_high',
    null,
  ]);
});

test('a more urgent fault waits until the current cue has been readable', () => {
  const steps = [
    [0.6, { travelDeg: 22 }],
    [0.8, { travelDeg: 22, stickoutMm: 18 }],
  ];
  expect(collectCueNames(openReadySession(), ...steps)).toEqual(['travel_angle_high']);
});

test('the speed cue clears on the correction, before the averaged reading is back in band', () => {
  const driver = openReadySession();
  const cueNames = collectCueNames(driver, [6, { speedRatio: 1.5 }], [1.7, { speedRatio: 0.85 }]);
  expect(driver.getFrame().readings.speedIpm).toBeGreaterThan(1.15 * driver.getWeld().targets.speedIpm);
  expect(cueNames).toEqual(['speed_high', null]);
});

test('a reading that the gyro cannot measure gets no cue', () => {
  const driver = openReadySession();
  collectCueNames(driver, [2, { stickoutMm: 18 }]);
  driver.tracker.state.source = 'gyro';
  driver.advanceTime(1);
  expect(driver.getFrame().cueName).toBeNull();
});

test('a weave pass starts with a reminder', () => {
  const driver = openReadySession({ position: 'vertical_up', thicknessIn: 0.25 });
  expect(collectCueNames(driver, [3, {}])).toEqual(['weave', null]);
});

describe('at the end of the joint', () => {
  function collectEndCueNames(lastStep) {
    const driver = openReadySession();
    const { startDistanceMm, endDistanceMm, speedIpm } = driver.getWeld().targets;
    const remainingIn = (endDistanceMm - startDistanceMm) / MM_PER_INCH - 0.1;
    return collectCueNames(driver, [(60 * remainingIn) / speedIpm, {}], lastStep);
  }

  test('a pause is cued, then the release', () => {
    expect(collectEndCueNames([1, { speedRatio: 0 }])).toEqual(['fill_crater', 'release_trigger']);
  });

  test('the pause is cued on the gyro alone too', () => {
    const driver = openReadySession();
    driver.tracker.state.source = 'gyro';
    expect(collectCueNames(driver, [40, {}])).toEqual(['fill_crater', 'release_trigger']);
  });

  test('the release is not cued while the hand keeps moving', () => {
    expect(collectEndCueNames([0.6, {}])).toEqual(['fill_crater']);
  });

  test('the release is cued once the wire has run off the coupon', () => {
    expect(collectEndCueNames([4, {}])).toEqual(['fill_crater', 'release_trigger']);
  });
});
