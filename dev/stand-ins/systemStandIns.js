import { createSwitches } from '../switches.js';

export function createMemorySettingsStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
  };
}

function createAppStateStandIn() {
  const switches = createSwitches({ isActive: true });
  return { subscribe: (onChange) => switches.subscribe(({ isActive }) => onChange(isActive)), switches };
}

/** Setting `url` before the app mounts is a cold start; setting it afterwards is a warm start. */
function createLinkingStandIn() {
  const switches = createSwitches({ url: null });
  return {
    getInitialUrl: async () => switches.getValues().url,
    subscribe: (onUrl) => switches.subscribe(({ url }) => onUrl(url)),
    openAppSettings: async () => {},
    switches,
  };
}

function createKeepAwakeStandIn() {
  const switches = createSwitches({ isLocked: false });
  return {
    acquireLock: async () => switches.setValues({ isLocked: true }),
    releaseLock: async () => switches.setValues({ isLocked: false }),
    switches,
  };
}

function createHapticsStandIn() {
  const playedCues = [];
  return { playCue: (cueName) => playedCues.push(cueName), playedCues };
}

export function createSystemStandIns() {
  return {
    settingsStorage: createMemorySettingsStorage(),
    splashScreen: { hide: () => {} },
    appState: createAppStateStandIn(),
    linking: createLinkingStandIn(),
    keepAwake: createKeepAwakeStandIn(),
    haptics: createHapticsStandIn(),
    // A constant seed makes the same motion give the same coupon.
    ids: { createId: () => crypto.randomUUID(), createSeed: () => 1 },
  };
}
