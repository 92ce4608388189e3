import { act, screen } from '@testing-library/react-native';
import { pressControl, renderScreen } from '../../../dev/testing/renderApp.js';
import { createStandInServices } from '../../../dev/stand-ins/standInServices.js';
import { createBenchPlayer } from '../../../dev/testing/benchPlayer.js';

let services;

async function openSensorCheck({ permissionStatus = 'granted', isAvailable = true, settings } = {}) {
  services = createStandInServices();
  services.camera.switches.setValues({ permissionStatus });
  services.motionSensors.switches.setValues({ isAvailable });
  await renderScreen('SensorCheck', { services, settings });
  const player = createBenchPlayer(services);
  return (options) => act(async () => player.playMotion(options));
}

test('shows the measured sample rate and frame rate', async () => {
  const playMotion = await openSensorCheck();
  await playMotion({ durationS: 2 });
  expect(screen.getByLabelText('Sample rate: 100 Hz')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Frame rate: (29|30|31) fps/)).toBeOnTheScreen();
});

test('shows the speed in the chosen units, marked as an estimate before the touch-off', async () => {
  const playMotion = await openSensorCheck({ settings: { units: 'mm' } });
  await playMotion({ durationS: 4, leftMmPerS: 5.8 });
  expect(screen.getByLabelText(/^Speed: ~3\d\d mm\/min/)).toBeOnTheScreen();
});

test('"Set start" zeroes the distance', async () => {
  const playMotion = await openSensorCheck();
  await playMotion({ durationS: 2, leftMmPerS: 10 });
  await pressControl('Set start');
  await playMotion({ durationS: 0.5 });
  expect(screen.getByLabelText('Distance: ~0.0 in')).toBeOnTheScreen();
});

test('"Set start" does not read as backward travel', async () => {
  const playMotion = await openSensorCheck({ settings: { units: 'mm' } });
  await playMotion({ durationS: 4, leftMmPerS: 5.8 });
  await pressControl('Set start');
  await playMotion({ durationS: 1, leftMmPerS: 5.8 });
  expect(screen.getByLabelText(/^Speed: ~\d+ mm\/min/)).toBeOnTheScreen();
});

test('time in the background does not lower the sample rate', async () => {
  const playMotion = await openSensorCheck();
  await playMotion({ durationS: 1 });
  await act(async () => services.appState.switches.setValues({ isActive: false }));
  await playMotion({ durationS: 3 });
  await act(async () => services.appState.switches.setValues({ isActive: true }));
  await playMotion({ durationS: 0.5 });
  expect(screen.getByLabelText('Sample rate: 100 Hz')).toBeOnTheScreen();
});

test('says what to do when the surface has no detail', async () => {
  const playMotion = await openSensorCheck();
  await playMotion({ durationS: 1, isPlain: true });
  expect(screen.getByText('Too little detail in view')).toBeOnTheScreen();
});

test('says so when the camera fails', async () => {
  const playMotion = await openSensorCheck();
  await playMotion({ durationS: 6, hasFrames: false });
  expect(screen.getByText("The camera isn't working")).toBeOnTheScreen();
});

test('"Allow the camera" starts tracking with it', async () => {
  const playMotion = await openSensorCheck({ permissionStatus: 'undetermined' });
  await pressControl('Allow the camera');
  await playMotion({ durationS: 1 });
  expect(screen.getByText('Ready to weld')).toBeOnTheScreen();
});

test('explains a phone without a gyroscope', async () => {
  await openSensorCheck({ isAvailable: false });
  expect(screen.getByText('This phone has no gyroscope')).toBeOnTheScreen();
});
