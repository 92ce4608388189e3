// The binary layout that the coupon file and the geometry file share (docs/coupon-file.md).
// A document is JSON data in which any value may also be an Int32Array.

import { Buffer } from 'buffer/index.js';
import { compressBlocks, decompressBlocks } from './blockCompression.js';
import { CouponFileError } from './couponFileError.js';
import { createIntegerReader, encodeIntegers } from './integerStream.js';

/** @typedef {{ signature: string, version: number, schema: import('zod').ZodType }} FileFormat */

const SIGNATURE_BYTES = 8;
const HEADER_BYTES = SIGNATURE_BYTES + 2;
const JSON_LENGTH_BYTES = 4;
const MAX_JSON_BYTES = 512 * 1024;
/** A few bytes can declare a long run, so the total is bounded. The largest valid coupon has 470,000. */
const MAX_INTEGER_COUNT = 600_000;

function serializeDocument(document) {
  const integerParts = [];
  const json = JSON.stringify(document, (_key, value) => {
    if (!(value instanceof Int32Array)) return value;
    integerParts.push(encodeIntegers(value));
    return { $integers: value.length };
  });
  const jsonBytes = Buffer.from(json);
  const jsonLength = Buffer.alloc(JSON_LENGTH_BYTES);
  jsonLength.writeUInt32BE(jsonBytes.length);
  return Buffer.concat([jsonLength, jsonBytes, ...integerParts]);
}

function deserializeDocument(payload) {
  const jsonByteCount = payload.readUInt32BE(0);
  if (jsonByteCount > MAX_JSON_BYTES) {
    throw new CouponFileError('inflates_too_large', `The JSON exceeds ${MAX_JSON_BYTES} bytes`);
  }
  const jsonEndOffset = JSON_LENGTH_BYTES + jsonByteCount;
  const reader = createIntegerReader(payload.slice(jsonEndOffset));
  let totalCount = 0;
  const document = JSON.parse(payload.toString('utf8', JSON_LENGTH_BYTES, jsonEndOffset), (_key, value) => {
    const count = value?.$integers;
    if (count === undefined) return value;
    totalCount += count;
    if (!Number.isInteger(count) || count < 0 || totalCount > MAX_INTEGER_COUNT) {
      throw new RangeError(`$integers must be counts that total at most ${MAX_INTEGER_COUNT}`);
    }
    return reader.readIntegers(count);
  });
  const unreadByteCount = reader.getUnreadByteCount();
  if (unreadByteCount > 0) throw new RangeError(`${unreadByteCount} bytes follow the last integer array`);
  return document;
}

function readDocument(compressedBytes) {
  try {
    return deserializeDocument(decompressBlocks(compressedBytes));
  } catch (error) {
    throw error instanceof CouponFileError ? error : new CouponFileError('damaged', error.message);
  }
}

function validateHeader({ signature, version }, bytes) {
  const header = Buffer.from(bytes.subarray(0, HEADER_BYTES));
  if (header.length < HEADER_BYTES || header.toString('latin1', 0, SIGNATURE_BYTES) !== signature) {
    throw new CouponFileError('not_a_coupon', `The file does not start with a ${signature} header`);
  }
  const fileVersion = header.readUInt16BE(SIGNATURE_BYTES);
  if (fileVersion !== version) {
    const kind = fileVersion > version ? 'newer_version' : 'damaged';
    throw new CouponFileError(kind, `The file has version ${fileVersion}; expected ${version}`);
  }
}

function validateDocument({ schema }, document) {
  const result = schema.safeParse(document);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new CouponFileError('damaged', `${issue.path.join('.') || 'document'}: ${issue.message}`);
}

/**
 * Writes the fields that the schema names, in the schema's order, so equal documents give equal bytes.
 *
 * @param {FileFormat} format
 * @throws {CouponFileError} If `decodeContainer` would reject the document.
 */
export function encodeContainer(format, document) {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write(format.signature, 'latin1');
  header.writeUInt16BE(format.version, SIGNATURE_BYTES);
  const payload = serializeDocument(validateDocument(format, document));
  return new Uint8Array(Buffer.concat([header, compressBlocks(payload)]));
}

/**
 * @param {FileFormat} format
 * @throws {CouponFileError}
 */
export function decodeContainer(format, bytes) {
  validateHeader(format, bytes);
  return validateDocument(format, readDocument(bytes.subarray(HEADER_BYTES)));
}
