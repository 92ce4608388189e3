import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations/index.js';

export const SCHEMA_VERSION = 1;

const STRING = { type: 'string' };
const OPTIONAL_STRING = { type: 'string', isOptional: true };
const INDEXED_STRING = { type: 'string', isIndexed: true };
const NUMBER = { type: 'number' };
const BOOLEAN = { type: 'boolean' };
const JSON_TEXT = { type: 'string', isJson: true };

export const RUN_SAMPLE_FIELDS = [
  'tMs',
  'distIn',
  'speedIpm',
  'travelDeg',
  'workDeg',
  'stickoutIn',
  'aimOffsetIn',
  'trackingSource',
  'isSpeedEstimated',
];

/** Each table's columns, named after the fields of the records in docs/architecture.md. */
export const TABLES = {
  coupons: {
    couponId: INDEXED_STRING,
    createdAt: INDEXED_STRING,
    joint: STRING,
    position: STRING,
    thicknessIn: NUMBER,
    passCount: NUMBER,
    judge: STRING,
    difficulty: STRING,
    hand: STRING,
    torch: JSON_TEXT,
    machine: JSON_TEXT,
    seed: NUMBER,
    isDraft: BOOLEAN,
    completedPassCount: NUMBER,
    arcTimeS: NUMBER,
    grade: STRING,
    passed: BOOLEAN,
    focusTip: STRING,
    timeInBand: NUMBER,
    isSpeedEstimated: BOOLEAN,
    received: BOOLEAN,
    geometryPath: STRING,
    thumbnailPath: OPTIONAL_STRING,
    shareUrl: OPTIONAL_STRING,
  },
  passes: {
    couponId: INDEXED_STRING,
    index: NUMBER,
    lengthIn: NUMBER,
    durationS: NUMBER,
    machine: JSON_TEXT,
    targets: JSON_TEXT,
  },
  // One row per pass, with an array per field. A row per sample would be thousands of rows for one weld.
  run_samples: {
    couponId: INDEXED_STRING,
    passIndex: NUMBER,
    ...Object.fromEntries(RUN_SAMPLE_FIELDS.map((field) => [field, JSON_TEXT])),
  },
  defects: {
    couponId: INDEXED_STRING,
    index: NUMBER,
    type: STRING,
    passIndex: NUMBER,
    startIn: NUMBER,
    endIn: NUMBER,
    worstAtIn: NUMBER,
    severity: NUMBER,
    estimated: BOOLEAN,
  },
  joint_records: {
    key: INDEXED_STRING,
    attempts: NUMBER,
    passes: NUMBER,
    bestGrade: STRING,
    bestCouponId: STRING,
    isBestEstimated: BOOLEAN,
    arcTimeS: NUMBER,
  },
};

export const schema = appSchema({
  version: SCHEMA_VERSION,
  tables: Object.entries(TABLES).map(([tableName, columns]) =>
    tableSchema({
      name: tableName,
      columns: Object.entries(columns).map(([name, column]) => ({ name, ...column })),
    }),
  ),
});

/** Every increase of SCHEMA_VERSION needs an entry here, or older databases no longer open. */
export const migrations = schemaMigrations({ migrations: [] });
