// The file in which the phone keeps one coupon's BeadGeometry.

import { decodeContainer, encodeContainer } from './container.js';
import { packedGeometrySchema, packGeometry, unpackGeometry } from './packedGeometry.js';

const GEOMETRY_FORMAT = { signature: 'HOODGEOM', version: 1, schema: packedGeometrySchema };

export function encodeGeometryFile(geometry) {
  return encodeContainer(GEOMETRY_FORMAT, packGeometry(geometry));
}

/** @throws {import('./couponFileError.js').CouponFileError} */
export function decodeGeometryFile(bytes) {
  return unpackGeometry(decodeContainer(GEOMETRY_FORMAT, bytes));
}
