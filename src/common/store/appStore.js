import { configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import { settingsSchema, settingsSlice } from './settingsSlice.js';
import { setupSlice, storedSetupSchema } from './setupSlice.js';
import { weldSlice } from './weldSlice.js';

const SETTINGS_VERSION = 1;

/** The state is small, so a check that takes longer than `warnAfter` would only mean a busy machine. */
const DEVELOPMENT_CHECKS = {
  immutableCheck: { warnAfter: Infinity },
  serializableCheck: { warnAfter: Infinity, ignoredActions: [FLUSH, PERSIST, REHYDRATE] },
};

function createPersistedReducer(slice, schema, storage) {
  const config = {
    key: slice.name,
    version: SETTINGS_VERSION,
    storage,
    // With a timeout, a slow read would start from the defaults and overwrite the stored values.
    timeout: 0,
    migrate: async (storedState) => storedState && schema.parse(storedState),
  };
  return persistReducer(config, slice.reducer);
}

/** @param settingsStorage AsyncStorage, or an object with its `getItem`, `setItem` and `removeItem`. */
export function createAppStore(settingsStorage) {
  const store = configureStore({
    reducer: {
      settings: createPersistedReducer(settingsSlice, settingsSchema, settingsStorage),
      setup: createPersistedReducer(setupSlice, storedSetupSchema, settingsStorage),
      weld: weldSlice.reducer,
    },
    middleware: (getDefaultMiddleware) => getDefaultMiddleware(DEVELOPMENT_CHECKS),
  });
  return { store, persistor: persistStore(store) };
}
