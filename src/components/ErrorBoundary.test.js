import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from './ErrorBoundary.js';
import { Text } from './Text.js';

let shouldThrow;

function UnreliableChild() {
  if (shouldThrow) throw new Error('Render failed');
  return <Text>Recovered</Text>;
}

beforeEach(() => {
  shouldThrow = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ErrorBoundary>
      <UnreliableChild />
    </ErrorBoundary>,
  );
});

test('shows a message in place of a child that throws', async () => {
  expect(await screen.findByText('Something went wrong')).toBeVisible();
});

test('"Start again" mounts the child again', async () => {
  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));
  expect(await screen.findByText('Recovered')).toBeVisible();
});
