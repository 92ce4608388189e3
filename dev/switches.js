/** The observable state of a stand-in. Tests, scenarios and the control panel read and set it. */
export function createSwitches(initialValues) {
  let values = initialValues;
  const listeners = new Set();
  return {
    getValues: () => values,
    setValues(changes) {
      values = { ...values, ...changes };
      listeners.forEach((listener) => listener(values));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns a promise that never settles. */
export function hangForever() {
  return new Promise(() => {});
}
