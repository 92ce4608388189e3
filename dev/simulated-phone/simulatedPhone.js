// The browser's stand-in for the phone's sensors and for the person who holds it. It produces only IMU
// samples, camera frames and presses, so the app's real tracker runs in the preview and in e2e.

import { createMotionSensorsStandIn } from '../stand-ins/sensingStandIns.js';
import { createSwitches } from '../switches.js';
import { bindDeskControls } from './deskControls.js';
import { createManualInput } from './manualWelder.js';
import { createSimulatedCamera } from './simulatedCamera.js';
import { createSimulatedThumb } from './simulatedThumb.js';
import { createSimulation, GYRO_BIAS } from './simulation.js';
import { createVirtualClock } from './virtualClock.js';
import { createWeldCommands } from './weldCommands.js';

const INITIAL_SWITCHES = {
  // 'manual', or a key of WELDER_PROFILES, whose welder then strikes whenever a pass is ready.
  welder: 'manual',
  isCameraCovered: false,
  isCameraDenied: false,
  hasCameraError: false,
  isSurfacePlain: false,
  isSetDown: false,
  isShaking: false,
  // The touch-off motion, which is otherwise made only when the Weld screen asks for it.
  isDipping: false,
  isTouchOffSuppressed: false,
  hasGyroscope: true,
  isClockHeld: false,
};

/** In these phases the Weld screen waits for the user, so the clock can stop once everything has settled. */
const WAITING_PHASES = ['grip', 'touch_off_failed', 'ready', 'too_short', 'interrupted', 'pass_complete'];

/** Calls `onChange(value, previousValue)` when `getValue()` differs after a notification from `source`. */
function watchValue(source, getValue, onChange) {
  let value = getValue();
  source.subscribe(() => {
    const previousValue = value;
    value = getValue();
    if (value !== previousValue) onChange(value, previousValue);
  });
}

/** The permission is undetermined until the app asks or first launch is over. Then the switch decides. */
function connectPermission({ camera, switches, store }) {
  function updatePermission() {
    const requestResult = switches.getValues().isCameraDenied ? 'denied' : 'granted';
    const previousStatus = camera.switches.getValues().permissionStatus;
    const isDetermined = previousStatus !== 'undetermined' || store.getState().settings.calibratedAt !== null;
    camera.switches.setValues({
      requestResult,
      permissionStatus: isDetermined ? requestResult : previousStatus,
    });
    if (requestResult === 'denied') camera.emitError(new Error('The camera permission was revoked'));
  }
  watchValue(switches, () => switches.getValues().isCameraDenied, updatePermission);
  watchValue(store, () => store.getState().settings.calibratedAt, updatePermission);
  updatePermission();
}

export function createSimulatedPhone() {
  const switches = createSwitches(INITIAL_SWITCHES);
  const motionSensors = createMotionSensorsStandIn();
  const camera = createSimulatedCamera();
  const manualInput = createManualInput();
  const thumb = createSimulatedThumb();
  let appStore = null;

  const getWeldState = () => appStore?.getState().weld ?? { phase: 'closed' };
  const getPhase = () => getWeldState().phase;
  const isAskedToLayFlat = () => document.querySelector('[data-testid="lay-flat-step"]') !== null;
  const simulation = createSimulation({
    motionSensors,
    camera,
    switches,
    manualInput,
    thumb,
    getWeldState,
    isAskedToLayFlat,
  });

  function areSensorsReady() {
    const { isRunning, permissionStatus } = camera.switches.getValues();
    return motionSensors.switches.getValues().isRunning && (isRunning || permissionStatus !== 'granted');
  }

  function advanceStep() {
    const { isShaking, isDipping } = switches.getValues();
    if (isShaking || isDipping || manualInput.keyDirection.lengthSq() > 0) simulation.markChange();
    simulation.advanceStep();
  }

  function isIdle() {
    if (switches.getValues().isClockHeld) return true;
    return WAITING_PHASES.includes(getPhase()) && (simulation.hasSettled() || !areSensorsReady());
  }

  function connectApp({ store }) {
    appStore = store;
    connectPermission({ camera, switches, store });
    watchValue(store, () => getPhase() === 'closed', simulation.restart);
    watchValue(store, getWeldState, simulation.markChange);
  }

  const clock = createVirtualClock({ advanceStep, isIdle, getScreenState: getPhase });
  camera.switches.setValues({ permissionStatus: 'undetermined' });
  motionSensors.switches.subscribe(({ isRunning }) => clock.setRealTime(isRunning));
  switches.subscribe(({ hasGyroscope }) => motionSensors.switches.setValues({ isAvailable: hasGyroscope }));
  watchValue(switches, () => JSON.stringify(switches.getValues()), simulation.markChange);
  watchValue(camera.switches, () => camera.switches.getValues().isRunning, simulation.markChange);
  manualInput.adjustments.subscribe(simulation.markChange);
  window.addEventListener('pointerup', simulation.markChange);
  bindDeskControls({
    input: manualInput,
    thumb,
    isEnabled: () => motionSensors.switches.getValues().isRunning && !simulation.getScript(),
    onInput: simulation.markChange,
  });

  return {
    services: { motionSensors, camera },
    gyroBias: GYRO_BIAS,
    switches,
    adjustments: manualInput.adjustments,
    connectApp,
    ...createWeldCommands({ clock, switches, simulation, getPhase, areSensorsReady }),
  };
}
