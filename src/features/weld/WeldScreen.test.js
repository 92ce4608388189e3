import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createChartSetup, createScriptedWeld } from '../../../dev/scripted-welder/scriptedWeld.js';
import { createStandInServices } from '../../../dev/stand-ins/standInServices.js';
import { createConstantSamples } from '../../../dev/testing/imuSamples.js';
import { getRouteNames, pressControl, renderScreen, runAction } from '../../../dev/testing/renderApp.js';

const HAND_TREMOR = 0.1;
const TWO_PASSES = { joint: 't_joint', thicknessIn: 0.25, passCount: 2 };

/** With the camera denied, the tip travels at the target speed, so IMU samples alone make a weld. */
async function openWeld({
  permissionStatus = 'denied',
  storedWeld,
  settings,
  wrapper,
  ...setupOptions
} = {}) {
  const services = createStandInServices();
  services.camera.switches.setValues({ permissionStatus });
  if (storedWeld) await services.repository.saveWeld(storedWeld);
  const setup = createChartSetup({ joint: 'bead_on_plate', ...setupOptions });
  const params = storedWeld ? { couponId: storedWeld.coupon.id } : { setup };
  const app = await renderScreen('Weld', { params, settings, services, wrapper });
  let timeS = 0;

  async function advanceTime(durationS) {
    const samples = createConstantSamples({ startS: timeS, durationS, jitter: HAND_TREMOR });
    timeS += durationS;
    await act(async () => samples.forEach(services.motionSensors.emitSample));
  }

  async function runArc(durationS) {
    pressTrigger();
    await advanceTime(durationS);
    finalizeTrigger(State.END);
    await advanceTime(2.2);
  }

  return { ...app, advanceTime, runArc, getRoute: () => app.navigation.getCurrentRoute() };
}

function pressTrigger() {
  act(() => getByGestureTestId('weld-trigger').handlers.onBegin({ state: State.BEGAN }));
}

function finalizeTrigger(state) {
  act(() => getByGestureTestId('weld-trigger').handlers.onFinalize({ state }));
}

async function openReadyWeld(options) {
  const app = await openWeld(options);
  await pressControl(/^(Start welding|Skip)$/);
  return app;
}

async function strikeArc(options) {
  const app = await openReadyWeld(options);
  pressTrigger();
  await app.advanceTime(1);
  return app;
}

async function completePass(options) {
  const app = await openReadyWeld(options);
  await app.runArc(7);
  return app;
}

test('a touch-off without motion offers a retry', async () => {
  const { advanceTime, services } = await openWeld({ permissionStatus: 'granted' });
  await pressControl('Start touch-off');
  for (let timeS = 1; timeS <= 11; timeS++) {
    await advanceTime(1);
    act(() => services.camera.emitFrame({ pixels: new Uint8Array(120 * 160), timeS, focalLengthPx: null }));
  }
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('the touch-off button stays, disabled, so that a second tap cannot reach "Skip"', async () => {
  await openWeld({ permissionStatus: 'granted' });
  await pressControl('Start touch-off');
  expect(screen.getByRole('button', { name: 'Keep dipping' })).toBeDisabled();
});

test('a camera error before the weld offers gyro only', async () => {
  const { services } = await openWeld({ permissionStatus: 'granted' });
  await act(async () => services.camera.emitError(new Error('The camera is in use')));
  expect(screen.getByText("The camera isn't working")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start welding' })).toBeOnTheScreen();
});

describe('a camera error during the arc', () => {
  beforeEach(async () => {
    const { services } = await strikeArc({ permissionStatus: 'granted' });
    await act(async () => services.camera.emitError(new Error('The camera is in use')));
  });

  test('is announced', () => expect(screen.getByText('The camera stopped')).toBeOnTheScreen());

  test('leaves the arc on', () => expect(screen.getByText('Arc on')).toBeOnTheScreen());
});

test('without the camera the speed gauge is marked as estimated', async () => {
  await strikeArc();
  expect(screen.getByLabelText(/^Speed: .*estimated$/)).toBeOnTheScreen();
});

test('a touch that the system cancels interrupts the pass', async () => {
  await strikeArc();
  finalizeTrigger(State.CANCELLED);
  expect(screen.getByText('Weld interrupted')).toBeOnTheScreen();
});

test('60 frames of welding render the app at most 9 times', async () => {
  const onRender = jest.fn();
  const wrapper = ({ children }) => (
    <Profiler id="app" onRender={onRender}>
      {children}
    </Profiler>
  );
  const { advanceTime } = await strikeArc({ wrapper });
  onRender.mockClear();
  for (let stepIndex = 0; stepIndex < 100; stepIndex++) await advanceTime(0.02);
  expect(onRender.mock.calls.length).toBeGreaterThan(0);
  expect(onRender.mock.calls.length).toBeLessThanOrEqual(9);
});

test.each([
  [true, 1],
  [false, 0],
])('with coachingOn %s there are %d cues and speed gauges', async (coachingOn, expectedCount) => {
  await strikeArc({ settings: { coachingOn } });
  expect(screen.queryAllByText('More push')).toHaveLength(expectedCount);
  expect(screen.queryAllByLabelText(/^Speed: /)).toHaveLength(expectedCount);
});

test.each([true, false])('the arc is audible only when soundOn is true (%s)', async (soundOn) => {
  const { services } = await strikeArc({ settings: { soundOn } });
  expect(services.audio.getAudibleLoopNames().length > 0).toBe(soundOn);
});

test.each([true, false])('the strike vibrates only when hapticsOn is true (%s)', async (hapticsOn) => {
  const { services } = await strikeArc({ settings: { hapticsOn } });
  expect(services.haptics.playedCues.includes('arcStart')).toBe(hapticsOn);
});

test('the screen is kept awake', async () => {
  const { services } = await openWeld();
  expect(services.keepAwake.switches.getValues().isLocked).toBe(true);
});

test('closing releases the keep-awake lock, the sensors and the audio players', async () => {
  const { services } = await openReadyWeld();
  await pressControl('Close');
  expect(services.keepAwake.switches.getValues().isLocked).toBe(false);
  expect(services.motionSensors.switches.getValues().isRunning).toBe(false);
  expect(services.audio.loops.size).toBe(0);
});

test('a short bead gets its message', async () => {
  const { runArc } = await openReadyWeld();
  await runArc(1);
  expect(screen.getByText('Bead too short to inspect')).toBeOnTheScreen();
});

test.each([
  ['Continue pass', 'Hold to restart'],
  ['Discard pass', 'Hold to weld'],
])('after backgrounding, "%s" leads to "%s"', async (buttonName, expectedText) => {
  const { services } = await strikeArc();
  await act(async () => services.appState.switches.setValues({ isActive: false }));
  await pressControl(buttonName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Keep welding', 'Weld'],
  ['Discard weld', 'Home'],
])('going back with a bead asks first, and "%s" ends on %s', async (buttonName, expectedRouteName) => {
  const { navigation, getRoute } = await strikeArc();
  await runAction(() => navigation.goBack());
  await pressControl(buttonName);
  expect(getRoute().name).toBe(expectedRouteName);
});

test('"Finish later" returns to Home with the draft stored', async () => {
  const { services, getRoute } = await completePass(TWO_PASSES);
  await pressControl('Close');
  await pressControl('Finish later');
  expect(getRoute().name).toBe('Home');
  expect(await act(() => services.repository.getDrafts())).toHaveLength(1);
});

test('closing between passes goes to Home, not back to Setup', async () => {
  const storedWeld = createScriptedWeld({ ...TWO_PASSES, completedPassCount: 1 });
  const { navigation, services } = await renderScreen('Setup');
  await runAction(() => services.repository.saveWeld(storedWeld));
  await runAction(() => navigation.navigate('Weld', { couponId: storedWeld.coupon.id }));
  await pressControl('Close');
  expect(getRouteNames(navigation)).toEqual(['Home']);
});

test('a resumed weld uses the hand that is set now', async () => {
  const storedWeld = createScriptedWeld({ ...TWO_PASSES, hand: 'right', completedPassCount: 1 });
  const { store } = await openWeld({ storedWeld, settings: { hand: 'left' } });
  expect(store.getState().weld.setup.hand).toBe('left');
});

test('"Done" replaces the screen with the final inspection', async () => {
  const { navigation } = await completePass();
  await pressControl('Done');
  expect(getRouteNames(navigation)).toEqual(['Home', 'Inspection']);
});

test('"Done" stores the weld as finished', async () => {
  const { services, getRoute } = await completePass();
  await pressControl('Done');
  expect(services.repository.getCachedWeld(getRoute().params.couponId).coupon.isDraft).toBe(false);
});

test('"Next pass" on the inspection between passes starts the next pass', async () => {
  await completePass(TWO_PASSES);
  await pressControl('Inspect');
  await pressControl('Next pass');
  expect(screen.getByText('T-joint · Pass 2 of 2')).toBeOnTheScreen();
});

test('"Redo pass" on the inspection between passes removes that pass', async () => {
  const { services } = await completePass(TWO_PASSES);
  await pressControl('Inspect');
  await pressControl('Redo pass');
  expect(screen.getByText('Hold to weld')).toBeOnTheScreen();
  expect(await act(() => services.repository.getDrafts())).toHaveLength(0);
});

test('a pass that was redone from its inspection can be redone from there again', async () => {
  const { runArc } = await completePass(TWO_PASSES);
  await pressControl('Inspect');
  await pressControl('Redo pass');
  await runArc(7);
  await pressControl('Inspect');
  await pressControl('Redo pass');
  expect(screen.getByText('Hold to weld')).toBeOnTheScreen();
});

test('the grip guide explains the pace marker', async () => {
  await openWeld({ permissionStatus: 'granted' });
  expect(screen.getByText('Keep pace')).toBeOnTheScreen();
});

test('the machine sheet changes the settings of the coming pass', async () => {
  const { store } = await openReadyWeld({ machine: { volts: 15 } });
  await pressControl(/^Machine settings/);
  await pressControl('Door chart');
  await pressControl('Use these settings');
  expect(store.getState().weld.machine).toMatchObject({ volts: 24, fromDoorChart: true });
});

test('resuming a draft that has all its passes opens the final inspection', async () => {
  const weld = createScriptedWeld({ joint: 'bead_on_plate' });
  const { getRoute } = await openWeld({ storedWeld: { ...weld, coupon: { ...weld.coupon, isDraft: true } } });
  expect(getRoute()).toMatchObject({ name: 'Inspection', params: { isNewWeld: true } });
});
