import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { z } from 'zod';
import { createScriptedWeld } from '../../../dev/scripted-welder/scriptedWeld.js';
import { getWeldContent } from '../../../dev/testing/weldComparison.js';
import { createCutSection } from '../grading/cut/cutSection.js';
import { createInspectionReport } from '../grading/inspectionReport.js';
import { compressBlocks, decompressBlocks, MAX_INFLATED_BYTES } from './blockCompression.js';
import { encodeContainer } from './container.js';
import {
  COUPON_FILE_FORMAT,
  CouponFileError,
  decodeCouponFile,
  encodeCouponFile,
  MAX_COUPON_FILE_BYTES,
  packWeld,
} from './couponFile.js';

const HEADER_BYTES = 10;

const weld = createScriptedWeld({ thicknessIn: 0.125, technique: { speedRatio: 2, stickoutIn: 1 } });
const validBytes = encodeCouponFile(weld);

/** Returns the Weld, or the kind of the CouponFileError. Any other error fails the test. */
function tryDecoding(bytes) {
  try {
    return decodeCouponFile(bytes);
  } catch (error) {
    if (error instanceof CouponFileError) return error.kind;
    throw error;
  }
}

function prependHeader(...parts) {
  return Buffer.concat([validBytes.subarray(0, HEADER_BYTES), ...parts]);
}

function createBlock(content) {
  const member = gzipSync(content);
  return Buffer.concat([Uint8Array.of(member.length >> 8, member.length), member]);
}

function createJsonFile(json) {
  const jsonLength = Buffer.alloc(4);
  jsonLength.writeUInt32BE(json.length);
  return prependHeader(compressBlocks(Buffer.concat([jsonLength, Buffer.from(json)])));
}

/** Returns a well-formed file in which the value at the dotted `path` is replaced. */
function createEditedFile(path, value) {
  const document = packWeld({
    ...weld,
    coupon: { ...weld.coupon },
    defects: weld.defects.map((defect) => ({ ...defect })),
  });
  const keys = path.split('.');
  keys.slice(0, -1).reduce((parent, key) => parent[key], document)[keys.at(-1)] = value;
  return encodeContainer({ ...COUPON_FILE_FORMAT, schema: z.any() }, document);
}

function createMutationArbitrary(bytes) {
  const edit = fc.tuple(fc.noBias(fc.nat(bytes.length - 1)), fc.integer({ min: 1, max: 255 }));
  return fc.array(edit, { minLength: 1, maxLength: 2 }).map((edits) => {
    const mutatedBytes = Uint8Array.from(bytes);
    for (const [offset, mask] of edits) mutatedBytes[offset] ^= mask;
    return mutatedBytes;
  });
}

describe('limits', () => {
  test('a file over the size limit is too large', () => {
    expect(tryDecoding(new Uint8Array(MAX_COUPON_FILE_BYTES + 1))).toBe('too_large');
  });

  test('one block that inflates to megabytes is rejected', () => {
    expect(tryDecoding(prependHeader(createBlock(Buffer.alloc(2_000_000))))).toBe('inflates_too_large');
  });

  test('blocks that together exceed the inflated limit are rejected', () => {
    const blocks = Array(MAX_INFLATED_BYTES / 8192 + 1).fill(createBlock(Buffer.alloc(8192)));
    expect(tryDecoding(prependHeader(...blocks))).toBe('inflates_too_large');
  });

  test('a huge declared array is rejected before it is allocated', () => {
    expect(() => decodeCouponFile(createJsonFile('{"$integers":2000000000}'))).toThrow('total at most');
  });

  test('a megabyte of JSON is rejected before it is parsed', () => {
    expect(tryDecoding(createJsonFile('['.repeat(1_000_000)))).toBe('inflates_too_large');
  });

  test('deeply nested JSON is damaged', () => {
    expect(tryDecoding(createJsonFile('['.repeat(50_000) + ']'.repeat(50_000)))).toBe('damaged');
  });
});

describe('header', () => {
  test.each([
    ['an empty file', new Uint8Array(0)],
    ['a web page', Buffer.from('<!doctype html><title>Sign in</title>')],
    ['a gzip file', gzipSync('{"version":1}')],
  ])('%s is not a coupon', (_name, bytes) => {
    expect(tryDecoding(bytes)).toBe('not_a_coupon');
  });

  test('a later version is reported whatever its content', () => {
    expect(tryDecoding(Buffer.from('HOODTIME\x00\x02 unknown layout'))).toBe('newer_version');
  });
});

describe('schema', () => {
  test.each([
    ['coupon.joint', 'pipe', 'coupon.joint'],
    ['coupon.createdAt', 'yesterday', 'coupon.createdAt'],
    ['coupon.focusTip', 'x'.repeat(500), 'coupon.focusTip'],
    ['coupon.machine', { ...weld.coupon.machine, volts: 99 }, 'coupon.machine.volts'],
    ['coupon.passed', true, 'contradicts coupon.grade'],
    ['passes', [], 'Expected 1 to 8 items'],
    ['passes.0.index', 3, 'passes do not match'],
    ['passes.0.samples.tMs', new Int32Array(1), 'columns of one length'],
    ['passes.0.samples.tMs', null, 'samples.tMs'],
    ['defects.0.passIndex', 1, 'the passIndex of no pass'],
    ['defects.0.endIn', 40, 'defects.0.endIn'],
    ['defects', Array(3001).fill(null), 'Expected 0 to 3000 items'],
    ['geometry.joint', 'lap', 'geometry does not match'],
    ['geometry.layers.0.riseMm', new Int32Array(5), 'Expected 15617 values'],
    ['geometry.layers.0.riseMm', new Int32Array(15_617).fill(1e9), 'Expected values from'],
  ])('rejects an invalid %s (case %#)', (path, value, expectedMessage) => {
    expect(() => decodeCouponFile(createEditedFile(path, value))).toThrow(expectedMessage);
  });

  test('a file cannot choose a local path', () => {
    expect(decodeCouponFile(createEditedFile('coupon.geometryPath', '../a')).coupon.geometryPath).toBeNull();
  });
});

describe('properties', () => {
  test('a truncated file is damaged', () => {
    const property = fc.property(fc.integer({ min: HEADER_BYTES, max: validBytes.length - 1 }), (length) => {
      expect(tryDecoding(validBytes.subarray(0, length))).toBe('damaged');
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test('a file with bytes appended is rejected', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 2 * MAX_COUPON_FILE_BYTES }),
      fc.nat(255),
      (count, byte) => {
        expect(tryDecoding(Buffer.concat([validBytes, Buffer.alloc(count, byte)]))).toMatch(
          /damaged|too_large/,
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 20 });
  });

  test('a mutated file is rejected or still gives the original weld', () => {
    const property = fc.property(createMutationArbitrary(validBytes), (bytes) => {
      const result = tryDecoding(bytes);
      if (typeof result !== 'string') expect(getWeldContent(result)).toEqual(getWeldContent(weld));
    });
    fc.assert(property, { seed: 1, numRuns: 300, endOnFailure: true });
  });

  test('a mutated payload with valid checksums is rejected, or can be inspected and cut', () => {
    const payload = decompressBlocks(validBytes.subarray(HEADER_BYTES));
    const property = fc.property(createMutationArbitrary(payload), (mutatedPayload) => {
      const result = tryDecoding(prependHeader(compressBlocks(mutatedPayload)));
      if (typeof result === 'string') return;
      expect(createInspectionReport(result).grade).toMatch(/^[A-DF]$/);
      expect(createCutSection(result.geometry, 76).plates.flat(2).every(Number.isFinite)).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 100, endOnFailure: true });
  });
});
