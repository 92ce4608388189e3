// Packs Int32Arrays into bytes. Each value becomes its difference from the previous one, zigzag-coded as a
// base-128 varint. A run of zero differences becomes a 0 and the run's length.

const MAX_VARINT_BYTES = 5;
const CONTINUATION_BIT = 0x80;
const VALUE_BITS = 0x7f;

/** @param {Int32Array} values */
export function encodeIntegers(values) {
  const valueCount = values.length;
  const bytes = new Uint8Array(valueCount * MAX_VARINT_BYTES);
  let byteCount = 0;

  function writeVarint(unsignedValue) {
    let remainder = unsignedValue;
    for (; remainder > VALUE_BITS; remainder >>>= 7) {
      bytes[byteCount++] = (remainder & VALUE_BITS) | CONTINUATION_BIT;
    }
    bytes[byteCount++] = remainder;
  }

  let previousValue = 0;
  let index = 0;
  while (index < valueCount) {
    const difference = values[index] - previousValue;
    writeVarint(((difference << 1) ^ (difference >> 31)) >>> 0);
    if (difference === 0) {
      const runStartIndex = index;
      while (index < valueCount && values[index] === previousValue) index++;
      writeVarint(index - runStartIndex);
    } else {
      previousValue = values[index++];
    }
  }
  return bytes.subarray(0, byteCount);
}

/** Reads consecutive outputs of `encodeIntegers` from `bytes`. Malformed input throws a RangeError. */
export function createIntegerReader(bytes) {
  const byteCount = bytes.length;
  let offset = 0;

  function readVarint() {
    let unsignedValue = 0;
    for (let shift = 0; shift < 7 * MAX_VARINT_BYTES && offset < byteCount; shift += 7) {
      const byte = bytes[offset++];
      unsignedValue |= (byte & VALUE_BITS) << shift;
      if (byte < CONTINUATION_BIT) return unsignedValue >>> 0;
    }
    throw new RangeError(`Unterminated varint at offset ${offset}`);
  }

  function readIntegers(valueCount) {
    const values = new Int32Array(valueCount);
    let value = 0;
    let index = 0;
    while (index < valueCount) {
      const zigzagDifference = readVarint();
      if (zigzagDifference === 0) {
        const runEndIndex = index + readVarint();
        if (runEndIndex > valueCount) {
          throw new RangeError(`A run ends at ${runEndIndex} of ${valueCount} values`);
        }
        values.fill(value, index, runEndIndex);
        index = runEndIndex;
      } else {
        value += (zigzagDifference >>> 1) ^ -(zigzagDifference & 1);
        values[index++] = value;
      }
    }
    return values;
  }

  return { readIntegers, getUnreadByteCount: () => byteCount - offset };
}
