import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../dev/testing/renderApp.js';

test('opens with its title', async () => {
  await renderScreen('Settings');
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
