import { createScriptedWeld } from '../scripted-welder/scriptedWeld.js';

/** `switches` holds the new values by service name. The simulated phone's name is `phone`. */
export function setSwitches({ services, phone }, switches = {}) {
  const standIns = { ...services, phone };
  for (const [name, values] of Object.entries(switches)) standIns[name].switches.setValues(values);
}

/**
 * Returns a Scenario that opens `routeName`. Each step is optional, and they run in this order.
 *
 * @param {object} steps
 * @param {object} [steps.settings]
 * @param {object} [steps.switches] As for `setSwitches`.
 * @param {(preview: object) => *} [steps.prepareRoute] Stores what the screen needs, and returns its params.
 * @param {string | RegExp} [steps.control] The name of a button to press on the open screen.
 * @param {(preview: object) => *} [steps.runActions]
 * @param {string | RegExp} [steps.expectedText]
 * @param {string | RegExp} [steps.scrollText]
 */
export function createScreenScenario(routeName, steps = {}) {
  async function run(preview) {
    if (steps.settings) preview.updateSettings(steps.settings);
    setSwitches(preview, steps.switches);
    await preview.openScreen(routeName, await steps.prepareRoute?.(preview));
    if (steps.control) await preview.pressControl(steps.control);
    await steps.runActions?.(preview);
    if (steps.expectedText) await preview.findText(steps.expectedText);
    if (steps.scrollText) await preview.scrollToText(steps.scrollText);
  }
  return { run };
}

/**
 * Like `createScreenScenario`, on a stored weld. `params` are the route's params besides `couponId`.
 *
 * @param {object | (() => object)} weldSource Options of `createScriptedWeld`, or a function that returns a Weld.
 */
export function createStoredWeldScenario(routeName, weldSource, { params, ...steps } = {}) {
  async function prepareRoute({ services }) {
    const weld = typeof weldSource === 'function' ? weldSource() : createScriptedWeld(weldSource);
    // The save-failed scenarios make this reject.
    await Promise.allSettled([services.repository.saveWeld(weld)]);
    return { couponId: weld.coupon.id, ...params };
  }
  return createScreenScenario(routeName, { ...steps, prepareRoute });
}
