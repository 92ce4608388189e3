// The app's repository on real SQLite and real files, for the storage tests and benchmarks.

import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, unlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sqliteAdapterModule from '@nozbe/watermelondb/adapters/sqlite/index.js';
import loggerModule from '@nozbe/watermelondb/utils/common/logger/index.js';
import { createRepository } from '../../src/common/storage/repository.js';

/** Babel unwraps the default export of a CommonJS module, and Node does not. */
const getDefaultExport = (importedValue) => importedValue.default ?? importedValue;

const SQLiteAdapter = getDefaultExport(sqliteAdapterModule);
getDefaultExport(loggerModule).silence();

export function getDatabasePath(directory) {
  return join(directory, 'hoodtime.db');
}

export function createNodeFileStore(rootDirectory) {
  return {
    async writeFile(path, bytes) {
      await mkdir(join(rootDirectory, dirname(path)), { recursive: true });
      await writeFile(join(rootDirectory, path), bytes);
    },
    readFile: (path) => readFile(join(rootDirectory, path)),
    deleteFile: (path) => unlink(join(rootDirectory, path)),
    async listFiles(directory) {
      if (!existsSync(join(rootDirectory, directory))) return [];
      return (await readdir(join(rootDirectory, directory))).map((fileName) => `${directory}/${fileName}`);
    },
  };
}

/** Opens a new connection to the data in `directory`, as a start of the app does. */
export function openNodeRepository(directory, fileStore = createNodeFileStore(directory)) {
  const createAdapter = (options) => new SQLiteAdapter({ ...options, dbName: getDatabasePath(directory) });
  return createRepository({ createAdapter, fileStore, createId: randomUUID });
}
