// Reads and writes table rows as plain objects.
//
// Rows are inserted and deleted, never updated. WatermelonDB changes a cached model as soon as an operation
// is prepared and does not restore it when the batch fails, so a later update would store the failed change.

import { TABLES } from './schema.js';

function parseColumn(rawValue, { type, isJson }) {
  if (isJson) return JSON.parse(rawValue);
  // SQLite has no boolean type.
  return type === 'boolean' ? Boolean(rawValue) : rawValue;
}

/** Returns the rows that match `clauses`, with only the columns in `columnNames`. */
export async function getRows(database, tableName, clauses, columnNames = Object.keys(TABLES[tableName])) {
  // Unlike `fetch`, this builds no models, which WatermelonDB would cache until the app exits.
  const rawRows = await database.get(tableName).query(clauses).unsafeFetchRaw();
  const columns = TABLES[tableName];
  return rawRows.map((rawRow) =>
    Object.fromEntries(columnNames.map((name) => [name, parseColumn(rawRow[name], columns[name])])),
  );
}

export function getRowCount(database, tableName, clauses) {
  return database.get(tableName).query(clauses).fetchCount();
}

/** Returns a batch operation. Fields of `row` that are not columns are ignored. */
function prepareInsert(database, tableName, row) {
  const rawEntries = Object.entries(TABLES[tableName]).map(([name, { isJson }]) => [
    name,
    isJson ? JSON.stringify(row[name]) : row[name],
  ]);
  return database.get(tableName).prepareCreateFromDirtyRaw(Object.fromEntries(rawEntries));
}

/**
 * Deletes and inserts rows in one transaction.
 *
 * @typedef {{ tableName: string, deleteWhere: object, insertRows: object[] }} RowReplacement
 * @param {RowReplacement[]} replacements
 */
export function replaceRows(database, replacements) {
  return database.write(async () => {
    // Every read comes first: a model that was prepared but never batched cannot be prepared again.
    const obsoleteModels = await Promise.all(
      replacements.map(({ tableName, deleteWhere }) => database.get(tableName).query(deleteWhere).fetch()),
    );
    const inserts = replacements.flatMap(({ tableName, insertRows }) =>
      insertRows.map((row) => prepareInsert(database, tableName, row)),
    );
    const deletes = obsoleteModels.flat().map((model) => model.prepareDestroyPermanently());
    await database.batch([...deletes, ...inserts]);
  });
}
