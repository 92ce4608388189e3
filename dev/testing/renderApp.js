import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App.js';
import { updateSettings } from '../../src/common/store/settingsSlice.js';
import { createStandInServices } from '../stand-ins/standInServices.js';

const CALIBRATION_TIME = '2027-01-01T00:00:00.000Z';

/** Renders the whole app as a new install. Returns `{ services, store, navigation }`. */
export async function renderApp(services = createStandInServices(), wrapper) {
  let app = null;
  render(<App services={services} onReady={(readyApp) => (app = readyApp)} />, { wrapper });
  await waitFor(() => {
    if (!app) throw new Error('The app did not call onReady');
  });
  return { services, ...app };
}

/** Renders the whole app past first launch, with `routeName` open. */
export async function renderScreen(routeName, { params, settings, services, wrapper } = {}) {
  const app = await renderApp(services, wrapper);
  const calibration = { disclaimerAcceptedAt: CALIBRATION_TIME, calibratedAt: CALIBRATION_TIME };
  await act(async () => app.store.dispatch(updateSettings({ ...calibration, ...settings })));
  await act(async () => app.navigation.navigate(routeName, params));
  return app;
}

/** Waits for the control named `name`, presses it, and lets the promises that it starts settle. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
