import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { createNodeFileStore, getDatabasePath, openNodeRepository } from './nodeStorage.js';

/** One phone's storage, in a temporary directory. */
export function createTemporaryStorage() {
  const directory = mkdtempSync(join(tmpdir(), 'hoodtime-'));
  const fileStore = createNodeFileStore(directory);
  return {
    directory,
    fileStore,

    /** Opens a new repository, as a start of the app does, and waits for its start-up work. */
    async openRepository(repositoryFileStore = fileStore) {
      const repository = openNodeRepository(directory, repositoryFileStore);
      await repository.getWeld('no-such-coupon');
      return repository;
    },

    /** Runs one statement on a connection of its own, and returns its rows if it has any. */
    runSql(sql) {
      const connection = new Sqlite(getDatabasePath(directory));
      const statement = connection.prepare(sql);
      const result = statement.reader ? statement.all() : statement.run();
      connection.close();
      return result;
    },

    async listCouponFiles() {
      return [
        ...(await fileStore.listFiles('geometry')),
        ...(await fileStore.listFiles('thumbnails')),
      ].sort();
    },

    removeDirectory: () => rmSync(directory, { recursive: true }),
  };
}
