import { fireEvent } from '@testing-library/dom';

export const TRIGGER_SELECTOR = '[data-testid="weld-trigger"]';

/** Presses the Weld screen's trigger with synthetic mouse events. */
export function createSimulatedThumb() {
  let isPressed = false;

  // React Native Web tracks one mouse, so a real click on a switch would otherwise release the trigger.
  for (const eventType of ['mousedown', 'mousemove', 'mouseup']) {
    window.addEventListener(
      eventType,
      (event) => isPressed && event.isTrusted && event.stopPropagation(),
      true,
    );
  }

  /** Does nothing while the trigger is not on the screen. */
  function press() {
    const trigger = document.querySelector(TRIGGER_SELECTOR);
    if (isPressed || !trigger) return;
    isPressed = true;
    fireEvent.mouseDown(trigger, { buttons: 1 });
  }

  function release() {
    if (!isPressed) return;
    isPressed = false;
    fireEvent.mouseUp(document.querySelector(TRIGGER_SELECTOR) ?? document.body);
  }

  return { press, release };
}
