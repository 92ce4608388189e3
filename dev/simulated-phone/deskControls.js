// Binds the keyboard and the mouse to the manual welder's input.

import { clampValue, roundToStep } from '../../src/common/math/scalar.js';
import { MANUAL_ADJUSTMENTS } from './manualWelder.js';
import { TRIGGER_SELECTOR } from './simulatedThumb.js';

// Many keyboards cannot report Space with two arrows, so W, A, S and D work too.
const DIRECTION_CODES = {
  left: ['ArrowLeft', 'KeyA'],
  right: ['ArrowRight', 'KeyD'],
  up: ['ArrowUp', 'KeyW'],
  down: ['ArrowDown', 'KeyS'],
};
const HOLD_CODES = ['Space', ...Object.values(DIRECTION_CODES).flat()];

/** Returns true if `code` is one of the sliders' keys. */
function applyAdjustmentKey(adjustments, code) {
  for (const [name, { keys, min, max, step }] of Object.entries(MANUAL_ADJUSTMENTS)) {
    const keyIndex = keys.findIndex((key) => code === `Key${key}`);
    if (keyIndex === -1) continue;
    const value = adjustments.getValues()[name] + (keyIndex === 0 ? -step : step);
    adjustments.setValues({ [name]: clampValue(roundToStep(value, step), min, max) });
    return true;
  }
  return false;
}

function bindKeyboard({ input, thumb, isEnabled, onInput }) {
  const heldCodes = new Set();
  const getHeldValue = (direction) => Number(DIRECTION_CODES[direction].some((code) => heldCodes.has(code)));

  function setKeyHeld(code, isHeld) {
    if (isHeld) heldCodes.add(code);
    else heldCodes.delete(code);
    input.keyDirection.set(
      getHeldValue('right') - getHeldValue('left'),
      getHeldValue('up') - getHeldValue('down'),
      0,
    );
    if (code === 'Space' && isHeld) thumb.press();
    if (code === 'Space' && !isHeld) thumb.release();
    onInput();
  }

  /** Keeps the key from also pressing whichever button or slider has the focus. */
  function consumeEvent(event) {
    event.preventDefault();
    event.stopPropagation();
  }

  function handleKeyDown(event) {
    if (!isEnabled() || event.ctrlKey || event.metaKey || event.altKey) return;
    const isHoldKey = HOLD_CODES.includes(event.code);
    if (isHoldKey && !event.repeat) setKeyHeld(event.code, true);
    if (isHoldKey || applyAdjustmentKey(input.adjustments, event.code)) consumeEvent(event);
  }

  function handleKeyUp(event) {
    if (!heldCodes.has(event.code)) return;
    setKeyHeld(event.code, false);
    consumeEvent(event);
  }

  window.addEventListener('keydown', handleKeyDown, true);
  window.addEventListener('keyup', handleKeyUp, true);
  window.addEventListener('blur', () => heldCodes.forEach((code) => setKeyHeld(code, false)));
}

/** A drag that starts on the trigger moves the phone. The press itself reaches the app unchanged. */
function bindMouse({ input, isEnabled, onInput }) {
  let previousEvent = null;

  window.addEventListener('pointerdown', (event) => {
    previousEvent = event.isTrusted && isEnabled() && event.target.closest(TRIGGER_SELECTOR) ? event : null;
  });
  window.addEventListener('pointermove', (event) => {
    if (!previousEvent || event.buttons === 0) return;
    input.dragPx.x += event.clientX - previousEvent.clientX;
    input.dragPx.y -= event.clientY - previousEvent.clientY;
    previousEvent = event;
    onInput();
  });
}

/** The controls act only while `isEnabled()`, and call `onInput` whenever they move the phone. */
export function bindDeskControls(options) {
  bindKeyboard(options);
  bindMouse(options);
}
