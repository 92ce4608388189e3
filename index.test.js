// Runs the production entry and its adapters as iOS and as Android. The native libraries are mocked, so this
// checks the app's side of each call, not the phone's.

import { nativeState } from './dev/testing/nativeModuleMocks.js';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { AppRegistry, Platform } from 'react-native';
import { pressControl } from './dev/testing/renderApp.js';
import { createDeviceServices } from './src/common/services/deviceServices.js';
import { importPickedFile } from './src/common/sharing/couponTransfer.js';

const FACE_UP_ACCELERATION_G = { ios: -1, android: 1 }[Platform.OS];

function renderProductionEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('./index.js');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  render(<Root />);
}

function emitRestingSensorEvents(durationS) {
  const { accelerometer, gyroscope } = nativeState.sensorListeners;
  for (let timestamp = 0; timestamp < durationS; timestamp += 0.01) {
    accelerometer({ x: 0, y: 0, z: FACE_UP_ACCELERATION_G, timestamp });
    gyroscope({ x: 0, y: 0, z: 0, timestamp });
  }
}

function listCachedFiles() {
  return [...nativeState.files.keys()].filter((path) => path.startsWith('/cache/'));
}

beforeEach(() => nativeState.files.clear());

test('a first launch reaches Home', async () => {
  renderProductionEntry();
  await pressControl('I understand');
  await pressControl('Continue');
  await act(async () => emitRestingSensorEvents(3));
  await pressControl('Set torch position');

  expect(await screen.findByText(/No welds yet/)).toBeOnTheScreen();
});

test('checking the connection sends no request', async () => {
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));

  await createDeviceServices().networkStatus.isOnline();

  expect(fetch).not.toHaveBeenCalled();
});

test("the picker's copy of a rejected file is deleted", async () => {
  nativeState.files.set('/cache/a video.mp4', btoa('not a coupon'));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/a%20video.mp4' }] });

  await expect(importPickedFile(createDeviceServices())).rejects.toMatchObject({ kind: 'not_a_coupon' });

  expect(listCachedFiles()).toEqual([]);
});

test('a sent file stays until the next start', async () => {
  await createDeviceServices().shareSheet.shareFile({ fileName: 'a.hoodtime', bytes: new Uint8Array(4) });
  expect(listCachedFiles()).toHaveLength(1);

  createDeviceServices();

  await waitFor(() => expect(listCachedFiles()).toEqual([]));
});
