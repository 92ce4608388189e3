// The app's only way to stored coupons (docs/storage.md).

import { createEmitter } from '../emitter.js';
import { getCoupon, getCouponCount, getCouponSummaries } from './couponQueries.js';
import { writeReceivedWeld } from './receivedWelds.js';
import { createStorageConnection } from './storageConnection.js';
import { createWeldCache } from './weldCache.js';
import { getJointRecords } from './weldRows.js';
import {
  deleteAllWelds,
  deleteWeld,
  readGeometry,
  readWeld,
  updateCoupon,
  writeThumbnail,
  writeWeld,
} from './weldStore.js';

const FINISHED = { isDraft: false };
const ATTEMPTS = { isDraft: false, received: false };
const DRAFTS = { isDraft: true };

/** Each of these is one query, so it bypasses the task queue. Lists are newest first. */
function createCouponReaders({ getDatabase }) {
  return {
    /** Finished coupons, received ones included. */
    getCoupons: async (limit) => getCouponSummaries(await getDatabase(), FINISHED, limit),
    getCouponCount: async () => getCouponCount(await getDatabase(), FINISHED),
    /** The finished coupons that this user welded. */
    getAttempts: async (limit) => getCouponSummaries(await getDatabase(), ATTEMPTS, limit),
    getDrafts: async () => getCouponSummaries(await getDatabase(), DRAFTS),
    getJointRecords: async () => getJointRecords(await getDatabase()),
    getCoupon: async (couponId) => getCoupon(await getDatabase(), couponId),
    hasCoupon: async (couponId) => (await getCouponCount(await getDatabase(), { couponId })) > 0,
  };
}

function createWeldReaders({ enqueueTask }, cache) {
  /** Also marks the weld as the most recently used. */
  function readCachedWeld(couponId) {
    const entry = cache.getEntry(couponId);
    if (entry) cache.setEntry(entry.weld, entry.status);
    return entry?.weld;
  }

  async function loadWeld(storage, couponId) {
    // Another load or a save can fill the cache while this task is queued, and while it reads.
    const weld = readCachedWeld(couponId) ?? (await readWeld(storage, couponId));
    if (weld && !cache.getEntry(couponId)) cache.setEntry(weld, 'stored');
    return readCachedWeld(couponId) ?? null;
  }

  return {
    /** Resolves to null if there is no such coupon, and rejects if it is unreadable. */
    getWeld: async (couponId) =>
      readCachedWeld(couponId) ?? enqueueTask((storage) => loadWeld(storage, couponId)),
    /** Returns the weld if it is in memory, or null. */
    getCachedWeld: (couponId) => cache.getEntry(couponId)?.weld ?? null,
    /** Reads no rows and evicts no cached weld. */
    getGeometry: async (coupon) =>
      cache.getEntry(coupon.id)?.weld.geometry ?? enqueueTask((storage) => readGeometry(storage, coupon)),
    /** Returns the welds whose last save failed. They last until the app exits. */
    getUnsavedWelds: () => cache.getWelds('failed'),
  };
}

function createWriters({ enqueueTask }, cache, notifyListeners) {
  const runWrite = (task, openOptions) => enqueueTask(task, openOptions).finally(notifyListeners);

  function cacheCoupon(coupon) {
    const entry = coupon && cache.getEntry(coupon.id);
    if (entry?.status === 'stored') cache.setEntry({ ...entry.weld, coupon }, 'stored');
  }

  /** Inserts or replaces by `coupon.id`. The weld opens by id at once, and still does if this rejects. */
  async function saveWeld(weld) {
    const isLatest = () => cache.getEntry(weld.coupon.id)?.weld === weld;
    if (!isLatest()) cache.setEntry(weld, 'saving');
    try {
      const storedWeld = await enqueueTask((storage) => writeWeld(storage, weld));
      if (isLatest()) cache.setEntry(storedWeld, 'stored');
    } catch (error) {
      if (isLatest()) cache.setEntry(weld, 'failed');
      throw error;
    } finally {
      notifyListeners();
    }
  }

  return {
    saveWeld,
    /** Resolves to `{ couponId, isDuplicate }`. If it rejects, nothing is kept. */
    saveReceivedWeld: (weld) =>
      runWrite(async (storage) => {
        const { storedWeld, isDuplicate } = await writeReceivedWeld(storage, weld);
        cache.setEntry(storedWeld, 'stored');
        return { couponId: storedWeld.coupon.id, isDuplicate };
      }),
    setShareUrl: (couponId, shareUrl) =>
      runWrite(async (storage) => cacheCoupon(await updateCoupon(storage, couponId, { shareUrl }))),
    saveThumbnail: (couponId, pngBytes) =>
      runWrite(async (storage) => cacheCoupon(await writeThumbnail(storage, couponId, pngBytes))),
    deleteCoupon: (couponId) =>
      runWrite(async (storage) => {
        await deleteWeld(storage, couponId);
        const isSaveQueued = cache.getEntry(couponId)?.status === 'saving';
        if (!isSaveQueued) cache.deleteEntry(couponId);
      }),
    /** Also replaces a database that cannot be opened. */
    deleteAllCoupons: () =>
      runWrite((storage) => deleteAllWelds(storage).finally(cache.clearEntries), { mayErase: true }),
  };
}

/** @param {{ createAdapter: Function, fileStore: import('./weldStore.js').FileStore, createId: () => string }} dependencies */
export function createRepository(dependencies) {
  const connection = createStorageConnection(dependencies);
  const cache = createWeldCache();
  const { notifyListeners, subscribe } = createEmitter();
  return {
    ...createCouponReaders(connection),
    ...createWeldReaders(connection, cache),
    ...createWriters(connection, cache, notifyListeners),
    /** Listeners are called after every write, failed or not. */
    subscribe,
  };
}
