import { fireEvent } from '@testing-library/dom';

export const TRIGGER_SELECTOR = '[data-testid="weld-trigger"]';

/** Gesture Handler captures the pointer, which throws unless its id is the real mouse's. */
const MOUSE_POINTER = {
  pointerId: navigator.userAgent.includes('Firefox') ? 0 : 1,
  pointerType: 'mouse',
  button: 0,
};

function createPointerInit(trigger, buttons) {
  const { x, y, width, height } = trigger.getBoundingClientRect();
  return { ...MOUSE_POINTER, buttons, clientX: x + width / 2, clientY: y + height / 2 };
}

/** Presses the Weld screen's trigger with synthetic pointer events. */
export function createSimulatedThumb() {
  let pressedTrigger = null;

  // The thumb shares its pointer id with the real mouse, which would otherwise release the trigger.
  function blockRealPointer(event) {
    if (event.isTrusted && pressedTrigger?.contains(event.target)) event.stopPropagation();
  }
  for (const eventType of ['pointerdown', 'pointermove', 'pointerup']) {
    window.addEventListener(eventType, blockRealPointer, true);
  }

  /** Does nothing while the trigger is not on the screen. */
  function press() {
    if (pressedTrigger) return;
    pressedTrigger = document.querySelector(TRIGGER_SELECTOR);
    if (pressedTrigger) fireEvent.pointerDown(pressedTrigger, createPointerInit(pressedTrigger, 1));
  }

  function release() {
    if (pressedTrigger) fireEvent.pointerUp(pressedTrigger, createPointerInit(pressedTrigger, 0));
    pressedTrigger = null;
  }

  return { press, release };
}
