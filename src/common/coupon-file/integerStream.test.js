import * as fc from 'fast-check';
import { createIntegerReader, encodeIntegers } from './integerStream.js';

test('any Int32Array survives a round trip', () => {
  const value = fc.oneof(fc.integer(), fc.integer({ min: -1, max: 1 }));
  const property = fc.property(fc.array(value, { maxLength: 100, size: 'max' }), (values) => {
    const reader = createIntegerReader(encodeIntegers(Int32Array.from(values)));
    expect([...reader.readIntegers(values.length)]).toEqual(values);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a run of equal values takes a few bytes', () => {
  expect(encodeIntegers(new Int32Array(10_000).fill(7))).toHaveLength(4);
});

test('rejects a stream that ends early', () => {
  const reader = createIntegerReader(encodeIntegers(Int32Array.of(1, 2)));
  expect(() => reader.readIntegers(3)).toThrow('Unterminated varint');
});

test('rejects a run that is longer than the array', () => {
  const reader = createIntegerReader(encodeIntegers(new Int32Array(10)));
  expect(() => reader.readIntegers(9)).toThrow('A run ends at 10 of 9 values');
});
