import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs/index.js';
import logger from '@nozbe/watermelondb/utils/common/logger/index.js';
import { createRepository } from '../../src/common/storage/repository.js';
import { createSwitches } from '../switches.js';
import { createMemoryFileStore } from './memoryFileStore.js';

// The LokiJS adapter logs every step of its set-up.
logger.silence();

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

const NO_PERSISTENCE = {
  loadDatabase: (_name, callback) => callback(null),
  saveDatabase: (_name, _json, callback) => callback(),
  deleteDatabase: (_name, callback) => callback(),
};

/** The adapter methods through which the repository reads and writes rows. Each takes a callback last. */
const ROW_METHOD_NAMES = ['unsafeQueryRaw', 'batch'];

function createLokiAdapter(options, { isPersistent, switches }) {
  const adapter = new LokiJSAdapter({
    ...options,
    dbName: 'hoodtime',
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: isPersistent ? { autosaveInterval: 100 } : { autosave: false, adapter: NO_PERSISTENCE },
  });
  for (const methodName of ROW_METHOD_NAMES) {
    const callMethod = adapter[methodName].bind(adapter);
    adapter[methodName] = (argument, callback) => {
      const { behavior } = switches.getValues();
      if (behavior === 'work') callMethod(argument, callback);
      if (behavior === 'fail') callback({ error: new Error(`SQLITE_IOERR in ${methodName}`) });
    };
  }
  return adapter;
}

/**
 * The app's own repository on LokiJS. With `isPersistent`, a browser keeps the rows in IndexedDB.
 * `database.switches` has `behavior`: 'work', 'fail' or 'hang'.
 */
export function createStorageStandIns({ fileStore = createMemoryFileStore(), isPersistent = false } = {}) {
  const switches = createSwitches({ behavior: 'work' });
  const createAdapter = (options) => createLokiAdapter(options, { isPersistent, switches });
  return {
    repository: createRepository({ createAdapter, fileStore, createId: () => crypto.randomUUID() }),
    fileStore,
    database: { switches },
    viewCapture: { capturePng: async () => PNG_SIGNATURE },
  };
}
