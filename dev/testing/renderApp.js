import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App.js';
import { updateSettings } from '../../src/common/store/settingsSlice.js';
import { createStandInServices } from '../stand-ins/standInServices.js';

const CALIBRATION_TIME = '2027-01-01T00:00:00.000Z';

/** The stack opens a card two frames after it mounts, and checks it again one frame later. */
const TRANSITION_FRAME_COUNT = 3;

/** Runs `action` in act(), and waits for the promises and the screen transition that it starts. */
export async function runAction(action) {
  await act(async () => action());
  await waitForTransition();
}

async function waitForTransition() {
  for (let frameIndex = 0; frameIndex < TRANSITION_FRAME_COUNT; frameIndex++) {
    await act(() => new Promise(requestAnimationFrame));
  }
}

/** Renders the whole app as a new install. Returns `{ services, store, navigation }`. */
export async function renderApp(services = createStandInServices(), wrapper) {
  let app = null;
  render(<App services={services} onReady={(readyApp) => (app = readyApp)} />, { wrapper });
  await waitFor(() => {
    if (!app) throw new Error('The app did not call onReady');
  });
  await waitForTransition();
  return { services, ...app };
}

/** Renders the whole app past first launch, with `routeName` open. */
export async function renderScreen(routeName, { params, settings, services, wrapper } = {}) {
  const app = await renderApp(services, wrapper);
  const calibration = { disclaimerAcceptedAt: CALIBRATION_TIME, calibratedAt: CALIBRATION_TIME };
  await runAction(() => app.store.dispatch(updateSettings({ ...calibration, ...settings })));
  await runAction(() => app.navigation.navigate(routeName, params));
  return app;
}

/** Waits for the control named `name`, and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await runAction(() => fireEvent.press(control));
}

export function getRouteNames(navigation) {
  return navigation.getRootState().routes.map(({ name }) => name);
}

/** Moves a slider by one step, as a screen reader does. `actionName` is 'increment' or 'decrement'. */
export async function stepSlider(name, actionName) {
  const slider = await screen.findByRole('adjustable', { name });
  await act(async () => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }));
}
