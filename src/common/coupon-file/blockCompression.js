// react-zlib-js cannot stop inflating at an output limit, so the payload is compressed in small independent
// blocks. Deflate expands at most 1032 times, which bounds the work that any one block can cause.

// The explicit path selects the npm package in Node too. react-zlib-js rejects Node's own Buffer.
import { Buffer } from 'buffer/index.js';
import zlib from 'react-zlib-js';
import { CouponFileError } from './couponFileError.js';

export const MAX_INFLATED_BYTES = 2 * 1024 * 1024;

const BLOCK_BYTES = 8192;
/** Incompressible input grows by gzip's header, its trailer and a few deflate block headers. */
const MAX_COMPRESSED_BLOCK_BYTES = BLOCK_BYTES + 64;
const LENGTH_PREFIX_BYTES = 2;
/** The window and the hash table are sized for one block. Higher levels gain little on delta-coded integers. */
const GZIP_OPTIONS = { level: 1, windowBits: 13, memLevel: 7 };

/** Returns a sequence of gzip members, each preceded by its length. */
export function compressBlocks(payload) {
  const parts = [];
  for (let offset = 0; offset < payload.length; offset += BLOCK_BYTES) {
    const member = zlib.gzipSync(Buffer.from(payload.subarray(offset, offset + BLOCK_BYTES)), GZIP_OPTIONS);
    const lengthPrefix = Buffer.alloc(LENGTH_PREFIX_BYTES);
    lengthPrefix.writeUInt16BE(member.length);
    parts.push(lengthPrefix, member);
  }
  return Buffer.concat(parts);
}

function splitMembers(buffer) {
  const members = [];
  let offset = 0;
  while (offset < buffer.length) {
    if (members.length * BLOCK_BYTES >= MAX_INFLATED_BYTES) {
      throw new CouponFileError('inflates_too_large', `The payload exceeds ${MAX_INFLATED_BYTES} bytes`);
    }
    const byteCount = buffer.readUInt16BE(offset);
    const startOffset = offset + LENGTH_PREFIX_BYTES;
    offset = startOffset + byteCount;
    if (byteCount > MAX_COMPRESSED_BLOCK_BYTES || offset > buffer.length) {
      throw new RangeError(`Block ${members.length} has an invalid length of ${byteCount} bytes`);
    }
    members.push(buffer.slice(startOffset, offset));
  }
  return members;
}

function inflateMember(member, blockIndex) {
  const block = zlib.gunzipSync(member);
  if (block.length > BLOCK_BYTES) {
    throw new CouponFileError(
      'inflates_too_large',
      `Block ${blockIndex} inflates to ${block.length} bytes; the limit is ${BLOCK_BYTES}`,
    );
  }
  return block;
}

/** The inverse of `compressBlocks`. */
export function decompressBlocks(bytes) {
  return Buffer.concat(splitMembers(Buffer.from(bytes)).map(inflateMember));
}
