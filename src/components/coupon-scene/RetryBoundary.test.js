import { render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { RetryBoundary } from './RetryBoundary.js';

function renderFailingChild(failureCount) {
  let mountCount = 0;
  function countMount() {
    mountCount++;
    if (mountCount <= failureCount) throw new Error('The GL context was destroyed');
  }
  function Child() {
    useEffect(() => countMount(), []);
    return <View testID="child" />;
  }
  render(<Child />, { wrapper: RetryBoundary });
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('a child that throws once is mounted again', () => {
  renderFailingChild(1);
  expect(screen.getByTestId('child')).toBeOnTheScreen();
});

test('the error of a child that always throws is passed on', () => {
  expect(() => renderFailingChild(Infinity)).toThrow('The GL context was destroyed');
});
