// Measured values are stored as integer counts of a fixed step.

import { z } from 'zod';
import { clampValue } from '../math/scalar.js';

/** @typedef {{ min: number, max: number, stepsPerUnit: number }} NumberFormat */

export function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value, key)]));
}

/** Returns an Int32Array of step counts. Values outside the format's range are clamped, and NaN becomes 0. */
export function packValues(values, { min, max, stepsPerUnit }) {
  return Int32Array.from(values, (value) => Math.round(clampValue(value, min, max) * stepsPerUnit));
}

export function unpackValues(steps, { stepsPerUnit }) {
  return Float32Array.from(steps, (stepCount) => stepCount / stepsPerUnit);
}

/** Keeps the first record, the last one and evenly spaced ones between them. */
function downsampleRecords(records, maxCount) {
  if (records.length <= maxCount) return records;
  const stride = (records.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => records[Math.round(index * stride)]);
}

/**
 * Converts a list of records to one Int32Array per field. A list longer than `maxCount` is downsampled.
 *
 * @typedef {{ fields: Record<string, NumberFormat>, maxCount: number }} TableFormat
 * @param {TableFormat} format
 */
export function packTable(records, { fields, maxCount }) {
  const keptRecords = downsampleRecords(records, maxCount);
  return mapValues(fields, (numberFormat, name) => {
    const values = keptRecords.map((record) => record[name]);
    return packValues(values, numberFormat);
  });
}

export function unpackTable(columns, { fields }) {
  const records = Array.from(Object.values(columns)[0], () => ({}));
  for (const [name, { stepsPerUnit }] of Object.entries(fields)) {
    const steps = columns[name];
    for (let index = 0; index < records.length; index++) records[index][name] = steps[index] / stepsPerUnit;
  }
  return records;
}

function areStepsInRange(steps, { min, max, stepsPerUnit }) {
  const minSteps = min * stepsPerUnit;
  const maxSteps = max * stepsPerUnit;
  for (let index = steps.length - 1; index >= 0; index--) {
    const stepCount = steps[index];
    if (stepCount < minSteps || stepCount > maxSteps) return false;
  }
  return true;
}

function createStepsSchema(format) {
  return z
    .instanceof(Int32Array)
    .refine((steps) => areStepsInRange(steps, format), `Expected values from ${format.min} to ${format.max}`);
}

/** Validates the output of `packValues`. */
export function createValuesSchema(format, valueCount) {
  return createStepsSchema(format).refine(
    (steps) => steps.length === valueCount,
    `Expected ${valueCount} values`,
  );
}

/** Validates the output of `packTable`. */
export function createTableSchema({ fields, maxCount }) {
  function hasValidLengths(columns) {
    const lengths = Object.values(columns).map((steps) => steps.length);
    return lengths.every((length) => length === lengths[0] && length <= maxCount);
  }
  return z
    .object(mapValues(fields, createStepsSchema))
    .refine(hasValidLengths, `Expected columns of one length, at most ${maxCount}`);
}

/** Unlike `z.array().max()`, rejects an oversized array before it validates any item. */
export function createListSchema(itemSchema, minCount, maxCount) {
  const hasValidLength = (items) =>
    Array.isArray(items) && items.length >= minCount && items.length <= maxCount;
  return z.custom(hasValidLength, `Expected ${minCount} to ${maxCount} items`).pipe(z.array(itemSchema));
}
