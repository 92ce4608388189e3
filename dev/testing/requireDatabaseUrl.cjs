/** Returns DATABASE_URL. As Jest's global setup, it stops the server tests with one message. */
module.exports = function requireDatabaseUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  throw new Error(
    'These tests need PostgreSQL. Set DATABASE_URL, as in postgres://user:password@localhost/hoodtime',
  );
};
