import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Provider } from 'react-redux';
import { createSensingStandIns } from '../../dev/stand-ins/sensingStandIns.js';
import { createSystemStandIns } from '../../dev/stand-ins/systemStandIns.js';
import { createBenchPlayer } from '../../dev/testing/benchPlayer.js';
import { settingsSlice } from '../common/store/settingsSlice.js';
import { CameraPreview } from '../components/CameraPreview.js';
import { Text } from '../components/Text.js';
import { ServicesContext } from './useServices.js';
import { useTracker } from './useTracker.js';

function TrackerStatus({ isActive, onUpdate }) {
  const tracking = useTracker({ surface: 'bench', isActive });
  useEffect(() => tracking.feed.subscribe(onUpdate), [tracking.feed, onUpdate]);
  return (
    <>
      <CameraPreview tracking={tracking} />
      <Text testID="camera-status">{tracking.cameraStatus}</Text>
    </>
  );
}

async function renderTracker({ isActive = true, permissionStatus = 'granted' } = {}) {
  const services = { ...createSystemStandIns(), ...createSensingStandIns() };
  const { appState, camera, motionSensors } = services;
  const player = createBenchPlayer(services);
  const sources = [];
  camera.switches.setValues({ permissionStatus });
  render(
    <ServicesContext value={services}>
      <Provider store={configureStore({ reducer: { settings: settingsSlice.reducer } })}>
        <TrackerStatus isActive={isActive} onUpdate={({ source }) => sources.push(source)} />
      </Provider>
    </ServicesContext>,
  );
  await act(camera.getPermissionStatus);
  return {
    camera,
    sources,
    playMotion: (options) => act(async () => player.playMotion(options)),
    setForeground: (isForeground) => act(async () => appState.switches.setValues({ isActive: isForeground })),
    getRunningDevices: () =>
      Object.entries({ motionSensors, camera })
        .filter(([, device]) => device.switches.getValues().isRunning)
        .map(([name]) => name),
  };
}

/** Returns the tracking source of each update. */
async function trackThroughCameraError() {
  const { camera, playMotion, sources } = await renderTracker();
  await playMotion({ durationS: 1 });
  await act(async () => camera.emitError(new Error('The session was interrupted')));
  await playMotion({ durationS: 1, hasFrames: false });
  return sources;
}

function expectCameraStatus(status) {
  expect(screen.getByTestId('camera-status')).toHaveTextContent(status);
}

test.each([
  ['granted', 'camera'],
  ['denied', 'gyro'],
])('with the camera %s, updates come 30 times a second from the %s', async (permissionStatus, source) => {
  const { playMotion, sources } = await renderTracker({ permissionStatus });
  await playMotion({ durationS: 1.99 });
  expect(sources.slice(30)).toEqual(Array(30).fill(source));
});

describe('the sensors and the camera', () => {
  test('do not run while inactive', async () => {
    const { getRunningDevices } = await renderTracker({ isActive: false });
    expect(getRunningDevices()).toEqual([]);
  });

  test('stop in the background', async () => {
    const { getRunningDevices, setForeground } = await renderTracker();
    await setForeground(false);
    expect(getRunningDevices()).toEqual([]);
  });

  test('run again in the foreground', async () => {
    const { getRunningDevices, setForeground } = await renderTracker();
    await setForeground(false);
    await setForeground(true);
    expect(getRunningDevices()).toEqual(['motionSensors', 'camera']);
  });

  test('stop when the screen unmounts', async () => {
    const { getRunningDevices } = await renderTracker();
    screen.unmount();
    expect(getRunningDevices()).toEqual([]);
  });
});

test('the camera does not run without the permission', async () => {
  const { getRunningDevices } = await renderTracker({ permissionStatus: 'undetermined' });
  expect(getRunningDevices()).toEqual(['motionSensors']);
});

test('tracking falls back to the gyro after a camera error', async () => {
  const sources = await trackThroughCameraError();
  expect(sources.at(-1)).toBe('gyro');
});

describe('cameraStatus', () => {
  test('is "starting" until the first frame', async () => {
    await renderTracker();
    expectCameraStatus('starting');
  });

  test('is "error" after a camera error', async () => {
    await trackThroughCameraError();
    expectCameraStatus('error');
  });

  test('returns to "on" when frames follow an error', async () => {
    const { camera, playMotion } = await renderTracker();
    await act(async () => camera.emitError(new Error('The session was interrupted')));
    await playMotion({ durationS: 0.1 });
    expectCameraStatus('on');
  });

  test('is "denied" after the permission is revoked in the background', async () => {
    const { camera, setForeground } = await renderTracker();
    await setForeground(false);
    camera.switches.setValues({ permissionStatus: 'denied' });
    await setForeground(true);
    expectCameraStatus('denied');
  });
});
