import { configureStore } from '@reduxjs/toolkit';
import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { GripIllustration } from './GripIllustration.js';

test.each([
  ['v_groove', 'flat', 'in', /Phone level\. 6–10 in from a bench/],
  ['lap', 'flat', 'in', /Top edge raised 45°/],
  ['t_joint', 'vertical_up', 'mm', /Phone upright\. 15–25 cm from a door or wall/],
])('the picture of a %s, %s, in %s is described as %s', (joint, position, units, expectedLabel) => {
  const store = configureStore({ reducer: () => ({ settings: { units } }) });
  render(
    <Provider store={store}>
      <GripIllustration joint={joint} position={position} hand="right" />
    </Provider>,
  );
  expect(screen.getByRole('img', { name: expectedLabel })).toBeOnTheScreen();
});
