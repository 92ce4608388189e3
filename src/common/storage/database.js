import { Database, Model } from '@nozbe/watermelondb';
import { migrations, schema, TABLES } from './schema.js';

/** An empty file that records that the database has been created. */
const MARKER_DIRECTORY = 'database';
const MARKER_PATH = `${MARKER_DIRECTORY}/created`;

const modelClasses = Object.keys(TABLES).map(
  (tableName) =>
    class extends Model {
      static table = tableName;
    },
);

/**
 * WatermelonDB erases and sets up again any database whose version is newer than the schema, has no
 * migration or, on iOS, cannot be read. It first passes the set-up SQL through the schema's `unsafeSql`
 * hook, which is the only point at which that can be stopped.
 */
function connectDatabase(createAdapter, maySetUp) {
  return new Promise((resolve, reject) => {
    function guardSetUp(sql) {
      if (maySetUp) return sql;
      const error = new Error(`The existing database cannot be opened with schema version ${schema.version}`);
      reject(error);
      throw error;
    }

    const adapter = createAdapter({
      schema: { ...schema, unsafeSql: guardSetUp },
      migrations,
      onSetUpError: reject,
    });
    // The SQLite adapter also reports a set-up error through this promise, which must not go unhandled.
    adapter.initializingPromise?.catch(reject);
    const database = new Database({ adapter, modelClasses });
    const firstQuery = database.get('joint_records').query().fetchCount();
    firstQuery.then(() => resolve(database), reject);
  });
}

/**
 * Resolves once the database has answered a query. An existing database that cannot be opened is left as it
 * is, unless `mayErase` is set.
 *
 * @param {{ createAdapter: (options: { schema, migrations, onSetUpError }) => object }} options
 */
export async function openDatabase({ createAdapter, fileStore, mayErase }) {
  const isCreated = (await fileStore.listFiles(MARKER_DIRECTORY)).includes(MARKER_PATH);
  const database = await connectDatabase(createAdapter, mayErase || !isCreated);
  if (!isCreated) await fileStore.writeFile(MARKER_PATH, new Uint8Array(0));
  return database;
}
