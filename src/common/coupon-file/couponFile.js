// The `.hoodtime` file that one welder sends to another (docs/coupon-file.md).

import { decodeContainer, encodeContainer } from './container.js';
import { CouponFileError } from './couponFileError.js';
import { couponFileSchema } from './couponFileSchema.js';
import { packGeometry, unpackGeometry } from './packedGeometry.js';
import { packPass, unpackPass } from './packedPass.js';

export { CouponFileError };

export const MAX_COUPON_FILE_BYTES = 5 * 1024 * 1024;

export const COUPON_FILE_FORMAT = { signature: 'HOODTIME', version: 1, schema: couponFileSchema };

/** The Coupon fields that belong to one phone and are not in the file. */
const LOCAL_FIELDS = { id: null, received: true, geometryPath: null, thumbnailPath: null, shareUrl: null };

export function packWeld({ coupon, passes, defects, geometry }) {
  return { coupon, passes: passes.map(packPass), defects, geometry: packGeometry(geometry) };
}

/**
 * The same weld always gives the same bytes. A draft cannot be encoded.
 *
 * @returns {Uint8Array}
 */
export function encodeCouponFile(weld) {
  return encodeContainer(COUPON_FILE_FORMAT, packWeld(weld));
}

/**
 * Returns a Weld whose `coupon.id` is null.
 *
 * @param {Uint8Array} bytes Untrusted.
 * @throws {CouponFileError}
 */
export function decodeCouponFile(bytes) {
  if (bytes.length > MAX_COUPON_FILE_BYTES) {
    throw new CouponFileError(
      'too_large',
      `The file has ${bytes.length} bytes; the limit is ${MAX_COUPON_FILE_BYTES}`,
    );
  }
  const { coupon, passes, defects, geometry } = decodeContainer(COUPON_FILE_FORMAT, bytes);
  return {
    coupon: { ...coupon, ...LOCAL_FIELDS },
    passes: passes.map(unpackPass),
    defects,
    geometry: unpackGeometry(geometry),
  };
}
