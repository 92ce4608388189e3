import { act, screen } from '@testing-library/react-native';
import { createStandInServices } from '../../../dev/stand-ins/standInServices.js';
import { createConstantSamples } from '../../../dev/testing/imuSamples.js';
import { pressControl, renderApp } from '../../../dev/testing/renderApp.js';
import { DISCLAIMER_POINTS } from '../../common/disclaimer.js';

let services;

beforeEach(() => {
  services = createStandInServices();
  services.camera.switches.setValues({ permissionStatus: 'undetermined', requestResult: 'granted' });
});

async function requestCamera() {
  const app = await renderApp(services);
  await pressControl('I understand');
  await pressControl('Continue');
  return app;
}

function emitSamples(options) {
  return act(async () => createConstantSamples(options).forEach(services.motionSensors.emitSample));
}

test('a new install opens on the whole disclaimer', async () => {
  await renderApp(services);
  for (const { title } of DISCLAIMER_POINTS) expect(screen.getByText(title)).toBeOnTheScreen();
});

test('Weld cannot be opened before first launch is complete', async () => {
  const { navigation } = await renderApp(services);
  expect(navigation.getRootState().routeNames).toEqual(['FirstLaunch']);
});

test('denying the camera warns that speed will be estimated', async () => {
  services.camera.switches.setValues({ requestResult: 'denied' });
  await requestCamera();
  expect(screen.getByText('Speed will be estimated')).toBeOnTheScreen();
});

test('a permission request that fails offers gyro only', async () => {
  jest.spyOn(services.camera, 'requestPermission').mockRejectedValue(new Error('No current activity'));
  await requestCamera();
  expect(screen.getByRole('button', { name: 'Use gyro only' })).toBeOnTheScreen();
});

test('allowing the camera in the system settings continues to calibration', async () => {
  services.camera.switches.setValues({ requestResult: 'denied' });
  await requestCamera();
  services.camera.switches.setValues({ permissionStatus: 'granted' });
  await act(async () => services.appState.switches.setValues({ isActive: true }));
  expect(screen.getByText(/Lay the phone flat/)).toBeOnTheScreen();
});

test('a phone without a gyroscope is told so', async () => {
  services.motionSensors.switches.setValues({ isAvailable: false });
  await requestCamera();
  expect(await screen.findByText('This phone has no gyroscope')).toBeOnTheScreen();
});

test('the torch position cannot be set while the phone is tilted', async () => {
  await requestCamera();
  await emitSamples({ durationS: 3 });
  await emitSamples({ startS: 3, durationS: 1, acceleration: [0, 3, 9.3] });
  expect(screen.getByRole('button', { name: 'Set torch position' })).toBeDisabled();
});

test('calibration stores the resting gyroscope bias', async () => {
  const { store } = await requestCamera();
  await emitSamples({ durationS: 3, gyro: [0.0625, 0, -0.03125] });
  await pressControl('Set torch position');
  expect(store.getState().settings.gyroBias).toEqual([0.0625, 0, -0.03125]);
});
