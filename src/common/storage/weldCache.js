/** Home's last coupon, a draft and the coupon that is open. An 8-pass weld takes about 2 MB. */
const MAX_STORED_WELD_COUNT = 3;

/**
 * Decoded welds by coupon id. A weld that is being saved, or whose save failed, is never evicted.
 *
 * @typedef {{ weld: object, status: 'saving' | 'failed' | 'stored' }} CacheEntry
 */
export function createWeldCache() {
  const entries = new Map();

  function getWelds(status) {
    return [...entries.values()].filter((entry) => entry.status === status).map((entry) => entry.weld);
  }

  function setEntry(weld, status) {
    // A Map iterates in insertion order, so the least recently used weld comes first.
    entries.delete(weld.coupon.id);
    entries.set(weld.coupon.id, { weld, status });
    const evictedWelds = getWelds('stored').slice(0, -MAX_STORED_WELD_COUNT);
    evictedWelds.forEach(({ coupon }) => entries.delete(coupon.id));
  }

  return {
    getWelds,
    setEntry,
    getEntry: (couponId) => entries.get(couponId),
    deleteEntry: (couponId) => entries.delete(couponId),
    clearEntries: () => entries.clear(),
  };
}
