// Input reading and error reporting for the commands that take one path.

import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

/** A fault in the command's input. Its message is printed without a stack trace. */
export class InputError extends Error {}

/** A CSV cell that holds a finite decimal number. An empty cell is an error, not zero. */
export const numericCellSchema = z
  .string('The first line must be a header that names this column')
  .regex(/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i, 'Expected a number such as 12.5')
  .transform(Number)
  .pipe(z.number());

export function readInputFile(path) {
  try {
    return readFileSync(path);
  } catch (error) {
    throw new InputError(`Cannot read ${path}: ${error.code}`);
  }
}

function parseInputFile(path, parseText) {
  const text = new TextDecoder().decode(readInputFile(path));
  try {
    return parseText(text);
  } catch (error) {
    throw new InputError(`${path}: ${error.message}`);
  }
}

/** Returns `input` parsed by `schema`, or throws an InputError that names the field and its value. */
export function validateInput(input, schema, location) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldName = z.core.toDotPath(issue.path) || 'top level';
  const valueText = String(JSON.stringify(issue.input)).slice(0, 80);
  throw new InputError(`${location}: ${fieldName} is ${valueText}. ${issue.message}`);
}

export function readJsonFile(path, schema) {
  return validateInput(parseInputFile(path, JSON.parse), schema, path);
}

/** Reads a CSV file with a header row and validates each row with `rowSchema`. */
export function readCsvFile(path, rowSchema) {
  const rows = parseInputFile(path, (text) =>
    parse(text, {
      columns: (names) => names.map((name) => name.toLowerCase()),
      delimiter: [',', ';', '\t'],
      record_delimiter: ['\r\n', '\n', '\r'],
      info: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
    }),
  );
  if (rows.length === 0) throw new InputError(`${path}: expected a header row and at least one data row`);
  return rows.map(({ record, info }) => validateInput(record, rowSchema, `${path} line ${info.lines}`));
}

/** Calls `createOutput` with the one path argument and writes its result to stdout. */
export function runCommand(usage, createOutput) {
  try {
    const paths = process.argv.slice(2);
    if (paths.length !== 1) throw new InputError(`Usage: ${usage}`);
    // npm runs scripts in the package root; INIT_CWD is the directory that the user ran npm in.
    console.log(createOutput(resolve(process.env.INIT_CWD ?? '.', paths[0])));
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
