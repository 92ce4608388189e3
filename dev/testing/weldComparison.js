import { createHash } from 'node:crypto';

/**
 * Returns a copy of `value` in which each typed array is replaced by its hash.
 * Jest takes seconds to compare a geometry's grids element by element.
 */
export function hashTypedArrays(value) {
  if (ArrayBuffer.isView(value)) return createHash('sha256').update(value).digest('hex');
  if (Array.isArray(value)) return value.map(hashTypedArrays);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, hashTypedArrays(item)]));
}

/** Returns what storing or sharing a weld must preserve, in a form that is quick to compare. */
export function getWeldContent(weld) {
  const { id, received, geometryPath, thumbnailPath, shareUrl, ...coupon } = weld.coupon;
  return hashTypedArrays({ ...weld, coupon });
}
