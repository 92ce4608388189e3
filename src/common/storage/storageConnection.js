import { createTaskQueue } from '../taskQueue.js';
import { openDatabase } from './database.js';
import { deleteOrphanFiles } from './weldStore.js';

/** Opens the database at once, and again on the next use if that failed. */
export function createStorageConnection({ createAdapter, fileStore, createId }) {
  const enqueueSerially = createTaskQueue();
  let databasePromise = null;

  function getDatabase({ mayErase = false } = {}) {
    databasePromise ??= openDatabase({ createAdapter, fileStore, mayErase }).catch((error) => {
      databasePromise = null;
      throw error;
    });
    return databasePromise;
  }

  /** Calls `task(storage)` once every earlier task has settled. */
  function enqueueTask(task, openOptions) {
    return enqueueSerially(async () =>
      task({ database: await getDatabase(openOptions), fileStore, createId }),
    );
  }

  // Nothing waits for this. If it fails, the files stay until the next start.
  enqueueTask(deleteOrphanFiles);

  return { getDatabase, enqueueTask };
}
