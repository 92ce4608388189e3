// Reads the coupons table. Nothing here reads run samples or geometry.

import { Q } from '@nozbe/watermelondb';
import { getRowCount, getRows } from './rows.js';
import { TABLES } from './schema.js';

/** Lists parse no JSON, so that one damaged row cannot make a list fail. */
const SUMMARY_COLUMNS = Object.keys(TABLES.coupons).filter((name) => !TABLES.coupons[name].isJson);

const NEWEST_FIRST = [Q.sortBy('createdAt', Q.desc), Q.sortBy('couponId')];

function createClauses(filter) {
  return Object.entries(filter).map(([columnName, value]) => Q.where(columnName, value));
}

function convertRowToCoupon({ couponId, ...fields }) {
  return { id: couponId, ...fields };
}

/** Returns the complete Coupon, or null. */
export async function getCoupon(database, couponId) {
  const [row] = await getRows(database, 'coupons', createClauses({ couponId }));
  return row ? convertRowToCoupon(row) : null;
}

/**
 * Returns Coupons without their `torch` and `machine`, newest first.
 *
 * @param {object} filter The value that each named column must have.
 */
export async function getCouponSummaries(database, filter, limit) {
  const clauses = [...createClauses(filter), ...NEWEST_FIRST, ...(limit ? [Q.take(limit)] : [])];
  return (await getRows(database, 'coupons', clauses, SUMMARY_COLUMNS)).map(convertRowToCoupon);
}

export function getCouponCount(database, filter) {
  return getRowCount(database, 'coupons', createClauses(filter));
}

/** Returns the path of every file that a coupon refers to. */
export async function getReferencedPaths(database) {
  const rows = await getRows(database, 'coupons', [], ['geometryPath', 'thumbnailPath']);
  return new Set(rows.flatMap(Object.values));
}
