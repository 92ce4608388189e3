import { encodeCouponFile } from '../coupon-file/couponFile.js';
import { getCouponSummaries } from './couponQueries.js';
import { readWeld, writeWeld } from './weldStore.js';

function hasSameContent(firstWeld, secondWeld) {
  const [firstBytes, secondBytes] = [firstWeld, secondWeld].map(encodeCouponFile);
  return (
    firstBytes.length === secondBytes.length && firstBytes.every((byte, index) => byte === secondBytes[index])
  );
}

/** A damaged copy is no duplicate, so importing again gives the user a coupon that opens. */
async function findDuplicate(storage, weld) {
  const { createdAt, seed } = weld.coupon;
  const candidates = await getCouponSummaries(storage.database, { createdAt, seed, received: true });
  const reads = await Promise.allSettled(candidates.map(({ id }) => readWeld(storage, id)));
  return reads.find((read) => read.status === 'fulfilled' && hasSameContent(read.value, weld))?.value;
}

/** Stores `weld` under a new id, unless it was received before. Returns `{ storedWeld, isDuplicate }`. */
export async function writeReceivedWeld(storage, weld) {
  const duplicate = await findDuplicate(storage, weld);
  if (duplicate) return { storedWeld: duplicate, isDuplicate: true };
  const coupon = { ...weld.coupon, id: storage.createId(), received: true };
  return { storedWeld: await writeWeld(storage, { ...weld, coupon }), isDuplicate: false };
}
