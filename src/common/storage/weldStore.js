// Keeps rows and files consistent. A file is written before the row that names it, under a path never used
// before, and deleted after that row. A failure at any step therefore leaves at worst an orphan file.

import { decodeGeometryFile, encodeGeometryFile } from '../coupon-file/geometryFile.js';
import { getCoupon, getCouponSummaries, getReferencedPaths } from './couponQueries.js';
import {
  deleteAllRows,
  deleteWeldRows,
  getDefects,
  getPasses,
  writeCouponRow,
  writeWeldRows,
} from './weldRows.js';

/**
 * @typedef {object} FileStore All paths are relative to the store's root.
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} writeFile Creates the directory if needed.
 * @property {(path: string) => Promise<Uint8Array>} readFile
 * @property {(path: string) => Promise<void>} deleteFile
 * @property {(directory: string) => Promise<string[]>} listFiles Empty if the directory does not exist.
 * @property {(path: string) => string} getFileUri For an Image's `source`.
 *
 * @typedef {{ database: object, fileStore: FileStore, createId: () => string }} Storage
 *   The first argument of each function here. Calls must not overlap.
 */

const GEOMETRY_DIRECTORY = 'geometry';
const THUMBNAIL_DIRECTORY = 'thumbnails';

/** Never rejects: the rows are already committed, and the next start removes a file that is left. */
async function deleteUnreferencedFiles(fileStore, paths) {
  await Promise.allSettled(paths.filter(Boolean).map((path) => fileStore.deleteFile(path)));
}

export async function readGeometry({ fileStore }, coupon) {
  return decodeGeometryFile(await fileStore.readFile(coupon.geometryPath));
}

/** Returns null if there is no such coupon, and rejects if it is damaged. */
export async function readWeld(storage, couponId) {
  const coupon = await getCoupon(storage.database, couponId);
  if (!coupon) return null;
  const [passes, defects, geometry] = await Promise.all([
    getPasses(storage.database, couponId),
    getDefects(storage.database, couponId),
    readGeometry(storage, coupon),
  ]);
  if (passes.length !== geometry.layers.length) {
    throw new Error(`Coupon ${couponId} has ${passes.length} passes but ${geometry.layers.length} layers`);
  }
  return { coupon, passes, defects, geometry };
}

/** Returns the weld as stored, with its `geometryPath`. */
export async function writeWeld({ database, fileStore, createId }, weld) {
  const [replacedCoupon] = await getCouponSummaries(database, { couponId: weld.coupon.id });
  const geometryPath = `${GEOMETRY_DIRECTORY}/${createId()}.bin`;
  const storedWeld = { ...weld, coupon: { ...weld.coupon, geometryPath, thumbnailPath: null } };
  await fileStore.writeFile(geometryPath, encodeGeometryFile(weld.geometry));
  await writeWeldRows(database, storedWeld);
  await deleteUnreferencedFiles(fileStore, [replacedCoupon?.geometryPath, replacedCoupon?.thumbnailPath]);
  return storedWeld;
}

/** Returns the changed Coupon, or null if there is no such coupon. */
export async function updateCoupon({ database, fileStore }, couponId, changes) {
  const coupon = await getCoupon(database, couponId);
  if (!coupon) return null;
  const changedCoupon = { ...coupon, ...changes };
  await writeCouponRow(database, changedCoupon);
  if (changes.thumbnailPath) await deleteUnreferencedFiles(fileStore, [coupon.thumbnailPath]);
  return changedCoupon;
}

/** Returns the changed Coupon, or null if there is no such coupon. */
export async function writeThumbnail(storage, couponId, pngBytes) {
  if (!(await getCoupon(storage.database, couponId))) return null;
  const thumbnailPath = `${THUMBNAIL_DIRECTORY}/${storage.createId()}.png`;
  await storage.fileStore.writeFile(thumbnailPath, pngBytes);
  return updateCoupon(storage, couponId, { thumbnailPath });
}

export async function deleteWeld({ database, fileStore }, couponId) {
  const [coupon] = await getCouponSummaries(database, { couponId });
  if (!coupon) return;
  await deleteWeldRows(database, coupon);
  await deleteUnreferencedFiles(fileStore, [coupon.geometryPath, coupon.thumbnailPath]);
}

export async function deleteOrphanFiles({ database, fileStore }) {
  const [referencedPaths, geometryPaths, thumbnailPaths] = await Promise.all([
    getReferencedPaths(database),
    fileStore.listFiles(GEOMETRY_DIRECTORY),
    fileStore.listFiles(THUMBNAIL_DIRECTORY),
  ]);
  const orphanPaths = [...geometryPaths, ...thumbnailPaths].filter((path) => !referencedPaths.has(path));
  await deleteUnreferencedFiles(fileStore, orphanPaths);
}

export async function deleteAllWelds(storage) {
  await deleteAllRows(storage.database);
  await deleteOrphanFiles(storage);
}
