import { screen } from '@testing-library/react-native';
import { pressControl, renderScreen } from '../../../dev/testing/renderApp.js';

test('editing a value removes the chart mark', async () => {
  await renderScreen('Setup');
  expect(screen.getByText('From chart')).toBeOnTheScreen();
  await pressControl('Increase volts');
  expect(screen.queryByText('From chart')).toBeNull();
});

test('sheet is disabled for the V-groove', async () => {
  await renderScreen('Setup');
  await pressControl('Backed V-groove', 'radio');
  expect(screen.getByRole('radio', { name: '16 ga' })).toBeDisabled();
});

test('a warning does not block welding', async () => {
  await renderScreen('Setup');
  await pressControl('24 ga', 'radio');
  await pressControl('Decrease lens shade');
  expect(screen.getByText('This lens is too light')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start welding' })).toBeEnabled();
});

test('too few passes for a groove cause a warning', async () => {
  await renderScreen('Setup');
  await pressControl('Backed V-groove', 'radio');
  await pressControl('Decrease passes');
  await pressControl('Decrease passes');
  expect(screen.getByText("1 pass won't fill this joint")).toBeOnTheScreen();
});

test('the estimated current follows the wire speed', async () => {
  await renderScreen('Setup');
  await pressControl('1/4', 'radio');
  expect(screen.getByLabelText('Approx. amps: 200 A')).toBeOnTheScreen();
});

test('a row of the whole door chart becomes the setup', async () => {
  const { store } = await renderScreen('DoorChart');
  await pressControl('Lap joint', 'radio');
  await pressControl(/^Metal 1\/8 in/);
  expect(store.getState().setup).toMatchObject({ joint: 'lap', thicknessIn: 0.125, machine: { volts: 19 } });
});
