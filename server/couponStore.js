import { createHash, randomBytes } from 'node:crypto';
import { Pool } from 'pg';
import { HttpError } from './httpError.js';
import { migrateSchema } from './migrateSchema.js';

const SHARE_ID_BYTE_COUNT = 16;
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

// The update changes nothing, but makes RETURNING give the id of the row that is already there.
const INSERT_COUPON_SQL = `
  INSERT INTO coupons (id, content_hash, file, summary) VALUES ($1, $2, $3, $4)
  ON CONFLICT (content_hash) DO UPDATE SET content_hash = EXCLUDED.content_hash
  RETURNING id`;

/** Coupon files in PostgreSQL. While the database is down every call rejects with status 503. */
export function createCouponStore(databaseUrl, logger) {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', (error) => logger.warn(`An idle database connection closed: ${error.message}`));
  let isMigrated = false;

  async function queryFirstRow(sql, parameters) {
    try {
      if (!isMigrated) await migrateSchema(pool);
      isMigrated = true;
      return (await pool.query(sql, parameters)).rows[0];
    } catch (error) {
      logger.error(`Database query failed: ${error.message || error.code}`);
      throw new HttpError(503, 'database_unavailable', 'The database is unavailable. Try again shortly.');
    }
  }

  return {
    /** Returns the coupon's id. The same bytes always give the same id. */
    async saveCoupon(file, summary) {
      const newId = randomBytes(SHARE_ID_BYTE_COUNT).toString('hex');
      const contentHash = createHash('sha256').update(file).digest();
      return (await queryFirstRow(INSERT_COUPON_SQL, [newId, contentHash, file, summary])).id;
    },
    findFile: async (id) => (await queryFirstRow('SELECT file FROM coupons WHERE id = $1', [id]))?.file,
    findSummary: async (id) =>
      (await queryFirstRow('SELECT summary FROM coupons WHERE id = $1', [id]))?.summary,
    checkConnection: () => queryFirstRow('SELECT 1'),
    close: () => pool.end(),
  };
}
