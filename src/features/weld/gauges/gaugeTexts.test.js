import { getTargetBands } from '../../../common/welding/run/bands.js';
import { describeGauge } from './gaugeTexts.js';

const TARGETS = { speedIpm: 12, travelDeg: 10, workDeg: 45 };
const READINGS = {
  ...TARGETS,
  stickoutIn: 0.44,
  aimOffsetIn: 0,
  trackingSource: 'camera',
  isSpeedEstimated: false,
};

function describeReading(
  variable,
  changes,
  { units = 'in', isArcOn = true, position = 'flat', hand = 'right' } = {},
) {
  const readings = { ...READINGS, ...changes };
  return describeGauge(variable, {
    readings,
    bands: getTargetBands(TARGETS),
    setup: { position, hand },
    units,
    isArcOn,
  });
}

test.each([
  ['speed', 'in', 'Speed: 12.0 in/min'],
  ['speed', 'mm', 'Speed: 305 mm/min'],
  ['stickout', 'in', 'Stickout: 7/16 in'],
  ['stickout', 'mm', 'Stickout: 11.2 mm'],
  ['travel_angle', 'in', 'Travel angle: 10° push'],
  ['aim', 'in', 'Aim: On line'],
])('%s in %s reads "%s"', (variable, units, expectedLabel) => {
  expect(describeReading(variable, {}, { units }).accessibilityLabel).toBe(expectedLabel);
});

test.each([
  [{ position: 'flat' }, 'in low'],
  [{ position: 'vertical_up', hand: 'right' }, 'in right'],
  [{ position: 'vertical_up', hand: 'left' }, 'in left'],
])('with %j a positive aim offset reads "%s"', (options, expectedUnit) => {
  expect(describeReading('aim', { aimOffsetIn: 0.125 }, options)).toMatchObject({
    value: '1/8',
    unit: expectedUnit,
  });
});

test('an out-of-band reading is marked in words as well as colour', () => {
  expect(describeReading('work_angle', { workDeg: 60 })).toMatchObject({
    tone: 'warning',
    accessibilityLabel: 'Work angle: 60°, out of band',
  });
});

test('an estimated reading has a tilde', () => {
  expect(describeReading('stickout', { trackingSource: 'gyro' }).value).toBe('~7/16');
});

test('angles are not estimated without the camera', () => {
  expect(describeReading('work_angle', { trackingSource: 'gyro' }).value).toBe('45°');
});

test('a still hand is not out of band before the strike', () => {
  expect(describeReading('speed', { speedIpm: 0 }, { isArcOn: false }).tone).toBe('text');
});
