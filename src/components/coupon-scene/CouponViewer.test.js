import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createBeadGeometry } from '../../common/welding/beadGeometry.js';
import { CouponViewer } from './CouponViewer.js';

async function renderViewer() {
  render(
    <CouponViewer geometry={createBeadGeometry({ joint: 'lap', thicknessIn: 0.25, rootOpeningMm: 0 })} />,
  );
  await screen.findByRole('img', { name: '3D coupon' });
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

test('a pinch zooms in, which offers the buttons that look along the bead', async () => {
  await renderViewer();

  act(() =>
    fireGestureHandler(getByGestureTestId('coupon-pinch'), [{ scale: 1 }, { scale: 1.5 }, { scale: 2 }]),
  );

  expect(queryButton('Look left')).toBeOnTheScreen();
});

test('Reset view undoes the zoom', async () => {
  await renderViewer();
  fireEvent.press(queryButton('Zoom in'));
  expect(queryButton('Zoom out')).toBeEnabled();

  fireEvent.press(queryButton('Reset view'));

  expect(queryButton('Zoom out')).toBeDisabled();
});
