import { openDatabase } from './database.js';
import { deleteOrphanFiles } from './weldStore.js';

/** Opens the database at once, and again on the next use if that failed. */
export function createStorageConnection({ createAdapter, fileStore, createId }) {
  let databasePromise = null;
  let queueTail = Promise.resolve();

  function getDatabase() {
    databasePromise ??= openDatabase(createAdapter, fileStore).catch((error) => {
      databasePromise = null;
      throw error;
    });
    return databasePromise;
  }

  /** Calls `task(storage)` once every earlier task has settled. */
  function enqueueTask(task) {
    const result = queueTail.then(getDatabase).then((database) => task({ database, fileStore, createId }));
    queueTail = Promise.allSettled([result]);
    return result;
  }

  // Nothing waits for this. If it fails, the files stay until the next start.
  enqueueTask(deleteOrphanFiles);

  return { getDatabase, enqueueTask };
}
