import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';

/** An arbitrary key. Instances that start together take this advisory lock in turn. */
const MIGRATION_LOCK_KEY = 7_301_001;

/** Applies the pending files in server/migrations, all in one transaction. */
export async function migrateSchema(pool) {
  const client = await pool.connect();
  // The query in progress rejects with the same error; without a listener it would end the process.
  client.on('error', () => {});
  try {
    await client.query('BEGIN');
    await client.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK_KEY]);
    await new Postgrator({
      migrationPattern: fileURLToPath(new URL('migrations/*.sql', import.meta.url)),
      driver: 'pg',
      database: client.database,
      newline: 'LF',
      execQuery: (query) => client.query(query),
    }).migrate();
    await client.query('COMMIT');
  } finally {
    // Destroying the connection rolls back a transaction that did not commit.
    client.release(true);
  }
}
