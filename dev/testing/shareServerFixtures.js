// Real share servers on real PostgreSQL, for the server tests and the end-to-end tests.

import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { parseConfig } from '../../server/config.js';
import { createShareServer } from '../../server/shareServer.js';
import requireDatabaseUrl from './requireDatabaseUrl.cjs';

async function runSql(databaseUrl, sql) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty schema in the database at DATABASE_URL, so that tests never touch its other data. */
export async function createTestDatabase() {
  const baseUrl = requireDatabaseUrl();
  const schemaName = `hoodtime_test_${randomBytes(6).toString('hex')}`;
  await runSql(baseUrl, `CREATE SCHEMA ${schemaName}`);
  const url = new URL(baseUrl);
  url.searchParams.set('options', `--search_path=${schemaName}`);
  return {
    url: url.href,
    queryRows: (sql) => runSql(url.href, sql),
    dropSchema: () => runSql(baseUrl, `DROP SCHEMA ${schemaName} CASCADE`),
  };
}

/** Starts a server on a free loopback port. `environment` holds its variables. */
export async function startTestServer(environment) {
  const logLines = [];
  const server = await createShareServer(parseConfig(environment), { write: (line) => logLines.push(line) });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, logLines, injectRequest: (options) => server.inject(options), close: () => server.close() };
}
