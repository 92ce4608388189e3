import { createEmitter } from '../src/common/emitter.js';

/** The observable state of a stand-in. Tests, scenarios and the control panel read and set it. */
export function createSwitches(initialValues) {
  let values = initialValues;
  const { notifyListeners, subscribe } = createEmitter();
  return {
    getValues: () => values,
    setValues(changes) {
      values = { ...values, ...changes };
      notifyListeners(values);
    },
    subscribe,
  };
}
