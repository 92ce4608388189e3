import { Database, Model } from '@nozbe/watermelondb';
import { migrations, schema, SCHEMA_VERSION, TABLES } from './schema.js';

/** Holds one empty file per schema version that the database has had, named after that version. */
const VERSIONS_DIRECTORY = 'schema-versions';

const modelClasses = Object.keys(TABLES).map(
  (tableName) =>
    class extends Model {
      static table = tableName;
    },
);

async function getStoredVersion(fileStore) {
  const paths = await fileStore.listFiles(VERSIONS_DIRECTORY);
  const versions = paths.map((path) => Number(path.split('/').pop())).filter(Number.isInteger);
  return Math.max(0, ...versions);
}

/** WatermelonDB erases a database that is newer than its schema, so a downgraded app must not open one. */
async function claimSchemaVersion(fileStore) {
  const storedVersion = await getStoredVersion(fileStore);
  if (storedVersion > SCHEMA_VERSION) {
    throw new Error(`The database has schema version ${storedVersion}; this app supports ${SCHEMA_VERSION}`);
  }
  if (storedVersion < SCHEMA_VERSION) {
    await fileStore.writeFile(`${VERSIONS_DIRECTORY}/${SCHEMA_VERSION}`, new Uint8Array(0));
  }
}

/**
 * Resolves once the database has answered a query. A database that cannot be opened is left as it is.
 *
 * @param {(options: { schema, migrations, onSetUpError }) => object} createAdapter Builds a WatermelonDB adapter.
 */
export async function openDatabase(createAdapter, fileStore) {
  await claimSchemaVersion(fileStore);
  return new Promise((resolve, reject) => {
    const adapter = createAdapter({ schema, migrations, onSetUpError: reject });
    // The SQLite adapter also reports a set-up error through this promise, which must not go unhandled.
    adapter.initializingPromise?.catch(reject);
    const database = new Database({ adapter, modelClasses });
    const firstQuery = database.get('joint_records').query().fetchCount();
    firstQuery.then(() => resolve(database), reject);
  });
}
