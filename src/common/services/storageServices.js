import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite/index.js';
import { createRepository } from '../storage/repository.js';
import { fileStore } from './fileStore.js';
import { ids } from './ids.js';
import { viewCapture } from './viewCapture.js';

/** WatermelonDB's JSI module is not autolinked on Android, so both platforms use the asynchronous bridge. */
function createAdapter(options) {
  return new SQLiteAdapter({ ...options, dbName: 'hoodtime', jsi: false });
}

export function createStorageServices() {
  const repository = createRepository({ createAdapter, fileStore, createId: ids.createId });
  return { repository, fileStore, viewCapture };
}
