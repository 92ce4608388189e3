// Injects a failure at each step of a save and a delete. SQLite triggers fail single statements inside the
// real transaction.

import { readFileSync, writeFileSync } from 'node:fs';
import { createScriptedWeld } from '../../../dev/scripted-welder/scriptedWeld.js';
import { getDatabasePath, openNodeRepository } from '../../../dev/testing/nodeStorage.js';
import { createSampleWeld, SAMPLE_WELD_OPTIONS } from '../../../dev/testing/sampleWelds.js';
import { createTemporaryStorage } from '../../../dev/testing/temporaryStorage.js';
import { getWeldContent } from '../../../dev/testing/weldComparison.js';
import { computeJointRecord } from './jointRecord.js';
import { SCHEMA_VERSION, TABLES } from './schema.js';
import { queryHome } from './screenQueries.js';
import { WELD_TABLE_NAMES } from './weldRows.js';

const TWO_PASSES = { ...SAMPLE_WELD_OPTIONS, id: 'b', passCount: 2 };
const otherWeld = createSampleWeld({ id: 'a', createdAt: '2026-01-01T00:00:00.000Z' });
const draft = createScriptedWeld({ ...TWO_PASSES, completedPassCount: 1 });
const finishedWeld = createScriptedWeld(TWO_PASSES);

let storage;
let repository;

beforeEach(async () => {
  storage = createTemporaryStorage();
  repository = await storage.openRepository();
  await repository.saveWeld(otherWeld);
});
afterEach(() => storage.removeDirectory());

function failFileWrite(writtenFraction) {
  const { writeFile } = storage.fileStore;
  jest.spyOn(storage.fileStore, 'writeFile').mockImplementation(async (path, bytes) => {
    await writeFile(path, bytes.subarray(0, bytes.length * writtenFraction));
    throw new Error('Injected failure');
  });
}

function failFileDelete() {
  jest.spyOn(storage.fileStore, 'deleteFile').mockRejectedValue(new Error('Injected failure'));
}

function listStatementFailures(operation) {
  return Object.keys(TABLES).map((tableName) => [
    `${operation} on ${tableName}`,
    () =>
      storage.runSql(
        `CREATE TRIGGER failure AFTER ${operation} ON ${tableName} BEGIN SELECT RAISE(FAIL, 'Injected failure'); END`,
      ),
  ]);
}

function removeFailure() {
  jest.restoreAllMocks();
  storage.runSql('DROP TRIGGER IF EXISTS failure');
}

async function expectInjectedFailure(promise) {
  await expect(promise).rejects.toMatchObject({ message: 'Injected failure' });
}

/** Restarts, then checks that exactly `expectedWelds` exist, whole, with their record and no other row or file. */
async function expectAfterRestart(expectedWelds) {
  removeFailure();
  const reopenedRepository = await storage.openRepository();
  const idQueries = WELD_TABLE_NAMES.map((name) => `SELECT couponId FROM ${name}`);
  const rows = storage.runSql(`${idQueries.join(' UNION ')} ORDER BY couponId`);
  const welds = await Promise.all(rows.map(({ couponId }) => reopenedRepository.getWeld(couponId)));
  expect(welds.map(getWeldContent)).toEqual(expectedWelds.map(getWeldContent));
  expect(await reopenedRepository.getJointRecords()).toEqual([
    computeJointRecord(expectedWelds.map(({ coupon }) => coupon)),
  ]);
  expect(await storage.listCouponFiles()).toEqual(welds.map(({ coupon }) => coupon.geometryPath).sort());
}

const INSERT_FAILURES = [
  ['the start of the file write', () => failFileWrite(0)],
  ['the middle of the file write', () => failFileWrite(0.5)],
  ['the end of the file write', () => failFileWrite(1)],
  ...listStatementFailures('INSERT'),
];
const DELETE_FAILURES = listStatementFailures('DELETE');

describe.each(INSERT_FAILURES)('a first save that fails at %s', (_step, injectFailure) => {
  beforeEach(() => {
    injectFailure();
    return expectInjectedFailure(repository.saveWeld(finishedWeld));
  });

  test('stores nothing', () => expectAfterRestart([otherWeld]));

  test('keeps the weld for a retry', async () => {
    removeFailure();
    await repository.saveWeld(repository.getUnsavedWelds()[0]);
    await expectAfterRestart([otherWeld, finishedWeld]);
  });
});

describe('replacing a draft', () => {
  beforeEach(() => repository.saveWeld(draft));

  test.each([...INSERT_FAILURES, ...DELETE_FAILURES])(
    'a failure at %s keeps the draft',
    async (_step, injectFailure) => {
      injectFailure();
      await expectInjectedFailure(repository.saveWeld(finishedWeld));
      await expectAfterRestart([otherWeld, draft]);
    },
  );

  test("succeeds even if the draft's file cannot be removed", async () => {
    failFileDelete();
    await repository.saveWeld(finishedWeld);
    await expectAfterRestart([otherWeld, finishedWeld]);
  });
});

describe('deleting', () => {
  beforeEach(() => repository.saveWeld(finishedWeld));

  describe.each(DELETE_FAILURES)('with a failure at %s', (_step, injectFailure) => {
    beforeEach(async () => {
      injectFailure();
      await expectInjectedFailure(repository.deleteCoupon('b'));
      removeFailure();
    });

    test('keeps the coupon', () => expectAfterRestart([otherWeld, finishedWeld]));

    test('keeps the coupon through a later change', async () => {
      await repository.setShareUrl('b', 'https://example.com/c/1');
      await expectAfterRestart([otherWeld, finishedWeld]);
    });

    test('can be retried', async () => {
      await repository.deleteCoupon('b');
      await expectAfterRestart([otherWeld]);
    });
  });

  test('succeeds even if the file cannot be removed', async () => {
    failFileDelete();
    await repository.deleteCoupon('b');
    await expectAfterRestart([otherWeld]);
  });
});

test('a received weld whose save fails is not kept', async () => {
  failFileWrite(0.5);
  await expectInjectedFailure(repository.saveReceivedWeld(finishedWeld));
  expect(repository.getUnsavedWelds()).toEqual([]);
});

describe.each([
  ['a missing geometry file', (path) => storage.fileStore.deleteFile(path)],
  ['a damaged geometry file', (path) => storage.fileStore.writeFile(path, Uint8Array.of(1, 2, 3))],
  ['a damaged coupon row', () => storage.runSql("UPDATE coupons SET machine = '{' WHERE couponId = 'b'")],
  ['a missing pass row', () => storage.runSql(`DELETE FROM passes WHERE couponId = 'b' AND "index" = 1`)],
])('a coupon with %s', (_damage, damageCoupon) => {
  beforeEach(async () => {
    await repository.saveWeld(finishedWeld);
    await damageCoupon((await repository.getCoupon('b')).geometryPath);
    repository = await storage.openRepository();
  });

  test('does not open', () => expect(repository.getWeld('b')).rejects.toHaveProperty('message'));

  test('is still listed', async () => expect(await repository.getCoupons()).toHaveLength(2));

  test('does not break Home', async () => expect((await queryHome(repository)).lastCoupon.id).toBe('b'));

  test('can be deleted', async () => {
    await repository.deleteCoupon('b');
    await expectAfterRestart([otherWeld]);
  });
});

describe('a database that fails to open', () => {
  const DAMAGED_CONTENT = 'This is not a SQLite file.';
  let databasePath;
  let validBytes;

  beforeEach(async () => {
    databasePath = getDatabasePath(storage.directory);
    validBytes = readFileSync(databasePath);
    writeFileSync(databasePath, DAMAGED_CONTENT);
    repository = openNodeRepository(storage.directory);
    await expect(repository.getCoupons()).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
  });

  test('is not reset', () => expect(readFileSync(databasePath, 'utf8')).toBe(DAMAGED_CONTENT));

  test('loses no geometry file', async () => expect(await storage.listCouponFiles()).toHaveLength(1));

  test('is opened again on the next use', async () => {
    writeFileSync(databasePath, validBytes);
    expect(await repository.getCouponCount()).toBe(1);
  });
});

describe.each([
  ['is newer than the app', SCHEMA_VERSION + 1],
  ['reads as 0, as it does on iOS after a read error', 0],
])('a database whose version %s', (_description, version) => {
  beforeEach(async () => {
    storage.runSql(`PRAGMA user_version = ${version}`);
    repository = openNodeRepository(storage.directory);
    await expect(repository.getCoupons()).rejects.toThrow('cannot be opened');
  });

  test('is not erased', () => {
    expect(storage.runSql('SELECT couponId FROM coupons')).toEqual([{ couponId: 'a' }]);
  });

  test('is replaced when the user deletes all data', async () => {
    await repository.deleteAllCoupons();
    await repository.saveWeld(finishedWeld);
    await expectAfterRestart([finishedWeld]);
  });
});
