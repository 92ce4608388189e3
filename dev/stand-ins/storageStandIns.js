import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs/index.js';
import logger from '@nozbe/watermelondb/utils/common/logger/index.js';
import { createRepository } from '../../src/common/storage/repository.js';
import { createMemoryFileStore } from './memoryFileStore.js';

// The LokiJS adapter logs every step of its set-up.
logger.silence();

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

/** The app's own repository on LokiJS. With `isPersistent`, the browser keeps the rows in IndexedDB. */
export function createLokiRepository({ fileStore, isPersistent }) {
  const createAdapter = (options) =>
    new LokiJSAdapter({
      ...options,
      dbName: isPersistent ? 'hoodtime' : 'hoodtime-temporary',
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosave: isPersistent, autosaveInterval: 100 },
    });
  return createRepository({ createAdapter, fileStore, createId: () => crypto.randomUUID() });
}

export function createStorageStandIns() {
  const fileStore = createMemoryFileStore();
  return {
    repository: createLokiRepository({ fileStore, isPersistent: false }),
    fileStore,
    viewCapture: { capturePng: async () => PNG_SIGNATURE },
  };
}
