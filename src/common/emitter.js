/** `subscribe(listener)` returns a function that unsubscribes. */
export function createEmitter() {
  const listeners = new Set();
  return {
    notifyListeners: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
