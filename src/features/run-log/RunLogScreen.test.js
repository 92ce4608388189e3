import { screen } from '@testing-library/react-native';
import { createScriptedWeld } from '../../../dev/scripted-welder/scriptedWeld.js';
import { pressControl, stepSlider } from '../../../dev/testing/renderApp.js';
import { renderCouponScreen } from '../../../dev/testing/renderWithCoupons.js';
import { attachUnits } from '../../common/units/attachUnits.js';

const coveredWeld = createScriptedWeld({
  thicknessIn: 0.125,
  technique: { aimOffsetIn: 1 / 16, excursion: { startIn: 2, endIn: 3, trackingSource: 'gyro' } },
});
const rushedRootWeld = createScriptedWeld({
  thicknessIn: 0.375,
  technique: (passIndex) => ({ speedRatio: passIndex === 0 ? 2 : 1 }),
});

function renderRunLog(weld, distanceIn, settings) {
  return renderCouponScreen('RunLog', weld, { params: { distanceIn }, settings });
}

function getGraph(label) {
  return screen.getByRole('adjustable', { name: `${label} graph` });
}

test('each of the five variables has a graph with its time in band', async () => {
  await renderRunLog(coveredWeld, 4);
  expect(screen.getAllByRole('adjustable', { name: / graph$/ })).toHaveLength(5);
  expect(screen.getAllByText('100% in band')).toHaveLength(5);
});

test('a gyro stretch is named with its position', async () => {
  await renderRunLog(coveredWeld, 4);
  expect(screen.getByText(attachUnits('Gyro only, 2.0–3.0 in'))).toBeOnTheScreen();
});

test('in a gyro stretch speed is estimated and the angles are measured', async () => {
  await renderRunLog(coveredWeld, 2.5);
  expect(getGraph('Speed')).toHaveAccessibilityValue({ text: /estimated$/ });
  expect(getGraph('Work angle')).toHaveAccessibilityValue({ text: 'At 2.5 in: 45°, in band' });
});

test('aim names its side, in the chosen units', async () => {
  await renderRunLog(coveredWeld, 4, { units: 'mm' });
  expect(getGraph('Aim')).toHaveAccessibilityValue({ text: 'At 102 mm: 1.6 mm low, in band' });
});

test('the pass selector shows that pass', async () => {
  await renderRunLog(rushedRootWeld, 3);
  expect(getGraph('Speed')).toHaveAccessibilityValue({ text: /, in band$/ });
  await pressControl('Pass 1', 'radio');
  expect(getGraph('Speed')).toHaveAccessibilityValue({ text: /out of band$/ });
});

test('a point chosen on a graph is where the cut opens', async () => {
  await renderRunLog(coveredWeld, 4);
  await stepSlider('Stickout graph', 'decrement');
  await stepSlider('Stickout graph', 'decrement');
  await pressControl('Cut here');
  expect(screen.getByText('Cut at 3.9 in')).toBeOnTheScreen();
});

test('a pass without samples says why', async () => {
  await renderRunLog({ ...coveredWeld, passes: [{ ...coveredWeld.passes[0], samples: [] }] });
  expect(screen.getByText('Nothing logged for this pass')).toBeOnTheScreen();
});
