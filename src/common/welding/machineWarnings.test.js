import { getDoorChartMachine } from './doorChart.js';
import { getMachineWarnings } from './machineWarnings.js';

const SETUP = { joint: 't_joint', position: 'flat', thicknessIn: 0.25 };

function getWarnings(changes, setup = SETUP) {
  return getMachineWarnings(setup, { ...getDoorChartMachine(setup), ...changes });
}

test('chart values cause no warning', () => {
  expect(getWarnings({})).toEqual([]);
});

test('a wire speed exactly 20% above the chart range causes no warning', () => {
  expect(getWarnings({ wireSpeedIpm: 660 })).toEqual([]);
});

test.each([
  ['wireSpeedIpm', 665, 'high'],
  ['wireSpeedIpm', 355, 'low'],
  ['volts', 18, 'low'],
  ['gasCfh', 15, 'low'],
  ['gasCfh', 37, 'high'],
])('%s of %p is more than 20%% too %s', (setting, value, deviation) => {
  expect(getWarnings({ [setting]: value })).toEqual([{ setting, deviation }]);
});

test('shade 9 warns even where the chart suggests shade 10', () => {
  const sheetSetup = { ...SETUP, thicknessIn: 0.0239 };
  expect(getWarnings({ shade: 9 }, sheetSetup)).toEqual([{ setting: 'shade', deviation: 'low' }]);
});
