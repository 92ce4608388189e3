// Maps a weld to the rows of every table. Each change to a weld is one transaction.

import { Q } from '@nozbe/watermelondb';
import { getCouponSummaries } from './couponQueries.js';
import { computeJointRecord, getJointRecordKey } from './jointRecord.js';
import { getRowCount, getRows, replaceRows } from './rows.js';
import { RUN_SAMPLE_FIELDS } from './schema.js';

export const WELD_TABLE_NAMES = ['coupons', 'passes', 'run_samples', 'defects'];

/** WatermelonDB reads a row in order to delete it, and all run samples together can be tens of megabytes. */
const DELETE_PAGE_SIZE = 200;

function createSamplesRow({ index, samples }) {
  const columns = RUN_SAMPLE_FIELDS.map((field) => [field, samples.map((sample) => sample[field])]);
  return { passIndex: index, ...Object.fromEntries(columns) };
}

function convertRowToSamples(row) {
  return row.tMs.map((_, sampleIndex) => {
    const sample = {};
    for (const field of RUN_SAMPLE_FIELDS) sample[field] = row[field][sampleIndex];
    return sample;
  });
}

function createReplacement(tableName, couponId, rows) {
  const insertRows = rows.map((row) => ({ ...row, couponId }));
  return { tableName, deleteWhere: Q.where('couponId', couponId), insertRows };
}

/** Recomputes the JointRecord as it will be once `coupon` has been replaced by `newCoupons`. */
async function createJointRecordReplacement(database, coupon, newCoupons) {
  const storedCoupons = await getCouponSummaries(database, {
    joint: coupon.joint,
    position: coupon.position,
  });
  const jointRecord = computeJointRecord([
    ...storedCoupons.filter(({ id }) => id !== coupon.id),
    ...newCoupons,
  ]);
  return {
    tableName: 'joint_records',
    deleteWhere: Q.where('key', getJointRecordKey(coupon)),
    insertRows: jointRecord ? [jointRecord] : [],
  };
}

/** Inserts a weld, or replaces the one with the same id, joint and position. */
export async function writeWeldRows(database, { coupon, passes, defects }) {
  const defectRows = defects.map((defect, index) => ({ ...defect, index }));
  await replaceRows(database, [
    createReplacement('coupons', coupon.id, [coupon]),
    createReplacement('passes', coupon.id, passes),
    createReplacement('run_samples', coupon.id, passes.map(createSamplesRow)),
    createReplacement('defects', coupon.id, defectRows),
    await createJointRecordReplacement(database, coupon, [coupon]),
  ]);
}

/** For changes that do not affect the JointRecord. */
export function writeCouponRow(database, coupon) {
  return replaceRows(database, [createReplacement('coupons', coupon.id, [coupon])]);
}

export async function deleteWeldRows(database, coupon) {
  await replaceRows(database, [
    ...WELD_TABLE_NAMES.map((tableName) => createReplacement(tableName, coupon.id, [])),
    await createJointRecordReplacement(database, coupon, []),
  ]);
}

/** Coupons and records go in one transaction. The rows that they leave unreachable follow in pages. */
export async function deleteAllRows(database) {
  const createDeletion = (tableName, deleteWhere) => ({ tableName, deleteWhere, insertRows: [] });
  await replaceRows(database, [createDeletion('coupons', []), createDeletion('joint_records', [])]);
  for (const tableName of WELD_TABLE_NAMES) {
    while ((await getRowCount(database, tableName, [])) > 0) {
      await replaceRows(database, [createDeletion(tableName, Q.take(DELETE_PAGE_SIZE))]);
    }
  }
}

export async function getPasses(database, couponId) {
  const ofCoupon = Q.where('couponId', couponId);
  const [passRows, sampleRows] = await Promise.all([
    getRows(database, 'passes', [ofCoupon, Q.sortBy('index')]),
    getRows(database, 'run_samples', [ofCoupon, Q.sortBy('passIndex')]),
  ]);
  return passRows.map(({ couponId: _couponId, ...pass }) => ({
    ...pass,
    samples: convertRowToSamples(sampleRows[pass.index]),
  }));
}

export async function getDefects(database, couponId) {
  const rows = await getRows(database, 'defects', [Q.where('couponId', couponId), Q.sortBy('index')]);
  return rows.map(({ couponId: _couponId, index: _index, ...defect }) => defect);
}

export function getJointRecords(database) {
  return getRows(database, 'joint_records', [Q.sortBy('key')]);
}
