import { fireEvent, screen } from '@testing-library/react-native';
import { createScriptedWeld } from '../../../dev/scripted-welder/scriptedWeld.js';
import { getRouteNames, pressControl, stepSlider } from '../../../dev/testing/renderApp.js';
import { renderCouponScreen } from '../../../dev/testing/renderWithCoupons.js';

const fastFillet = createScriptedWeld({ thicknessIn: 0.125, technique: { speedRatio: 2 } });
const shortBead = createScriptedWeld({
  joint: 'bead_on_plate',
  thicknessIn: 0.125,
  technique: { lengthRatio: 0.3 },
});

function renderCut(weld, distanceIn) {
  return renderCouponScreen('CutView', weld, { params: { distanceIn } });
}

function readSize(label) {
  return parseFloat(screen.getByLabelText(new RegExp(`^${label}: `)).props['aria-label'].split(': ')[1]);
}

function layOutPicture() {
  fireEvent(screen.getByLabelText('Etched cross section'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 340 } },
  });
}

test('the throat of a fillet is 0.707 times its smaller leg', async () => {
  await renderCut(fastFillet, 3);
  const expectedIn = 0.707 * Math.min(readSize('Leg 1'), readSize('Leg 2'));
  expect(Math.abs(readSize('Throat') - expectedIn)).toBeLessThan(0.001);
});

test('a bead on plate shows width, cap height and penetration, and opens on the bead', async () => {
  await renderCut(shortBead);
  for (const label of ['Width', 'Cap height', 'Penetration']) expect(readSize(label)).toBeGreaterThan(0);
});

test('a defect at the cut has a callout', async () => {
  await renderCut(fastFillet, 3);
  layOutPicture();
  expect(screen.getByText('Undercut (estimated)')).toBeOnTheScreen();
});

test('a cut off the bead says that there is no weld', async () => {
  await renderCut(shortBead, 5);
  layOutPicture();
  expect(screen.getByText('No weld here')).toBeOnTheScreen();
  expect(screen.getByLabelText('Width: – in')).toBeOnTheScreen();
});

test('the unit switch converts the sizes', async () => {
  await renderCut(fastFillet, 3);
  const legIn = readSize('Leg 1');
  await pressControl('mm', 'radio');
  expect(readSize('Leg 1')).toBeCloseTo(25.4 * legIn, 1);
});

test('the slider moves the cut', async () => {
  await renderCut(fastFillet, 3);
  await stepSlider('Cut position', 'increment');
  await stepSlider('Cut position', 'increment');
  expect(screen.getByText('Cut at 3.1 in')).toBeOnTheScreen();
});

describe('going to the run log and back', () => {
  let navigation;

  beforeEach(async () => {
    ({ navigation } = await renderCut(fastFillet, 4.2));
    await pressControl('Run log at this spot');
    await pressControl('Cut here');
  });

  test('keeps the position', () => expect(screen.getByText('Cut at 4.2 in')).toBeOnTheScreen());

  test('does not grow the stack', () => expect(getRouteNames(navigation)).toEqual(['Home', 'CutView']));
});
