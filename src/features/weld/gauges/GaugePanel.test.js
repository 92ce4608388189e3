import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Provider } from 'react-redux';
import { openReadySession } from '../../../../dev/testing/weldSessionDriver.js';
import { GaugePanel } from './GaugePanel.js';

function getNeedleOffsetPx() {
  return getAnimatedStyle(screen.getByTestId('needle-work_angle')).transform[0].translateX;
}

test('a needle moves without a React render', async () => {
  const { session, store, advanceTime } = openReadySession();
  const onRender = jest.fn();
  advanceTime(1 / 30);
  render(
    <Provider store={store}>
      <Profiler id="gauges" onRender={onRender}>
        <GaugePanel session={session} />
      </Profiler>
    </Provider>,
  );
  fireEvent(screen.getByTestId('needle-work_angle'), 'layout', {
    nativeEvent: { layout: { width: 104, height: 14 } },
  });
  await waitFor(() => expect(getNeedleOffsetPx()).toBeCloseTo(50));
  onRender.mockClear();

  act(() => advanceTime(0.1, { workDeg: 54 }));

  await waitFor(() => expect(getNeedleOffsetPx()).toBeCloseTo(80, 0));
  expect(onRender).not.toHaveBeenCalled();
});
