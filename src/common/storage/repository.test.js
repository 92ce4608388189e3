import { cpSync } from 'node:fs';
import { createScriptedWeld } from '../../../dev/scripted-welder/scriptedWeld.js';
import { createSampleWeld, SAMPLE_WELD_OPTIONS, saveSampleWelds } from '../../../dev/testing/sampleWelds.js';
import { createTemporaryStorage } from '../../../dev/testing/temporaryStorage.js';
import { getWeldContent } from '../../../dev/testing/weldComparison.js';
import { TABLES } from './schema.js';
import { queryCoupons, queryHome, queryRecords } from './screenQueries.js';

const PNG_BYTES = Uint8Array.of(1, 2, 3);
const weld = createSampleWeld({ id: 'a' });

let storage;
let repository;

beforeEach(async () => {
  storage = createTemporaryStorage();
  repository = await storage.openRepository();
});
afterEach(() => storage.removeDirectory());

async function restartApp() {
  repository = await storage.openRepository();
}

function listAllRows() {
  return Object.keys(TABLES).flatMap((tableName) => storage.runSql(`SELECT * FROM ${tableName}`));
}

describe('saving', () => {
  test('a multipass weld is unchanged after a restart', async () => {
    const groove = createScriptedWeld({
      ...SAMPLE_WELD_OPTIONS,
      id: 'a',
      joint: 'v_groove',
      seed: 2 ** 32 - 1,
    });
    await repository.saveWeld(groove);
    await restartApp();
    expect(getWeldContent(await repository.getWeld('a'))).toEqual(getWeldContent(groove));
  });

  test('a weld opens before its save has finished', async () => {
    const saving = repository.saveWeld(weld);
    expect(await repository.getWeld('a')).toBe(weld);
    await saving;
  });

  test('of two overlapping saves, the later one is stored', async () => {
    await Promise.all([
      repository.saveWeld(createSampleWeld({ id: 'a', isDraft: true })),
      repository.saveWeld(weld),
    ]);
    expect(storage.runSql('SELECT isDraft FROM coupons')).toEqual([{ isDraft: 0 }]);
  });

  test('replacing a draft removes its geometry file', async () => {
    await saveSampleWelds(repository, [{ id: 'a', isDraft: true }, { id: 'a' }]);
    expect(await storage.listCouponFiles()).toEqual([(await repository.getCoupon('a')).geometryPath]);
  });

  test("a weld opens after the app's directory has moved", async () => {
    await repository.saveWeld(weld);
    const oldStorage = storage;
    storage = createTemporaryStorage();
    cpSync(oldStorage.directory, storage.directory, { recursive: true });
    oldStorage.removeDirectory();
    await restartApp();
    expect(getWeldContent(await repository.getWeld('a'))).toEqual(getWeldContent(weld));
  });

  test('a share link survives a restart', async () => {
    await repository.saveWeld(weld);
    await repository.setShareUrl('a', 'https://example.com/c/1');
    await restartApp();
    expect((await repository.getWeld('a')).coupon.shareUrl).toBe('https://example.com/c/1');
  });

  test('a thumbnail for a deleted coupon is not stored', async () => {
    await repository.saveThumbnail('deleted', PNG_BYTES);
    expect(await storage.listCouponFiles()).toEqual([]);
  });
});

describe('reading', () => {
  test('an unknown id gives null', async () => {
    expect(await repository.getWeld("unknown ' id")).toBeNull();
  });

  test('opening a weld three times reads its file once', async () => {
    await repository.saveWeld(weld);
    await restartApp();
    const readFile = jest.spyOn(storage.fileStore, 'readFile');
    await Promise.all([repository.getWeld('a'), repository.getWeld('a')]);
    await repository.getWeld('a');
    expect(readFile).toHaveBeenCalledTimes(1);
  });

  test('the least recently used weld leaves memory first', async () => {
    await saveSampleWelds(repository, [{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
    await repository.getWeld('a');
    await saveSampleWelds(repository, [{ id: 'd' }]);
    expect(['a', 'b', 'c', 'd'].filter(repository.getCachedWeld)).toEqual(['a', 'c', 'd']);
  });

  test('a page has the newest finished coupons', async () => {
    await saveSampleWelds(repository, [{ id: 'a' }, { id: 'b' }, { id: 'c' }, { isDraft: true }]);
    expect((await repository.getCoupons(2)).map(({ id }) => id)).toEqual(['c', 'b']);
  });

  test('Home, Coupons and Records read no run samples and no files', async () => {
    await repository.saveWeld(weld);
    storage.runSql('DROP TABLE run_samples');
    repository = await storage.openRepository({ ...storage.fileStore, readFile: undefined });
    const results = await Promise.all([
      queryHome(repository),
      queryCoupons(repository, 1),
      queryRecords(repository),
    ]);
    expect(results).toMatchObject([
      { repeatableCoupon: { id: 'a' } },
      { couponCount: 1 },
      { jointRecords: [{ attempts: 1 }] },
    ]);
  });
});

describe('deleting', () => {
  beforeEach(async () => {
    await saveSampleWelds(repository, [{ id: 'a', grade: 'B', passed: true }]);
    await repository.saveThumbnail('a', PNG_BYTES);
  });

  describe.each([
    ['deleteCoupon', () => repository.deleteCoupon('a')],
    ['deleteAllCoupons', () => repository.deleteAllCoupons()],
  ])('%s', (_name, runDeletion) => {
    beforeEach(runDeletion);

    test('removes every row', () => expect(listAllRows()).toEqual([]));

    test('removes every file', async () => expect(await storage.listCouponFiles()).toEqual([]));

    test('removes the weld from memory', async () => expect(await repository.getWeld('a')).toBeNull());

    test('leaves the repository able to save', async () => {
      await repository.saveWeld(weld);
      expect(await repository.getCouponCount()).toBe(1);
    });
  });

  test('deleteAllCoupons removes more rows than fit in one page', async () => {
    await repository.saveWeld({ ...weld, defects: Array(450).fill(weld.defects[0]) });
    await repository.deleteAllCoupons();
    expect(listAllRows()).toEqual([]);
  });

  test('the next best coupon takes the record', async () => {
    await saveSampleWelds(repository, [{ id: 'b', grade: 'D', passed: false }]);
    await repository.deleteCoupon('a');
    expect(await repository.getJointRecords()).toMatchObject([
      { attempts: 1, passes: 0, bestGrade: 'D', bestCouponId: 'b' },
    ]);
  });

  test('a weld whose save is still in progress stays deleted', async () => {
    await Promise.all([repository.saveWeld(createSampleWeld({ id: 'b' })), repository.deleteCoupon('b')]);
    expect(await repository.getWeld('b')).toBeNull();
  });
});

describe('receiving', () => {
  test('the coupon is marked as received', async () => {
    const { couponId } = await repository.saveReceivedWeld(weld);
    expect((await repository.getCoupon(couponId)).received).toBe(true);
  });

  test('it counts toward neither the records nor the trend', async () => {
    await repository.saveReceivedWeld(weld);
    expect(await queryRecords(repository)).toEqual({ jointRecords: [], trend: [] });
  });

  test('it never overwrites a local coupon', async () => {
    await repository.saveWeld(weld);
    await repository.saveReceivedWeld(weld);
    expect((await repository.getCoupon('a')).received).toBe(false);
  });

  test('receiving it twice at once keeps one copy', async () => {
    const [first, second] = await Promise.all([
      repository.saveReceivedWeld(weld),
      repository.saveReceivedWeld(weld),
    ]);
    expect(second).toEqual({ couponId: first.couponId, isDuplicate: true });
  });

  test('a different weld with the same date and seed is no duplicate', async () => {
    await repository.saveReceivedWeld(weld);
    expect(await repository.saveReceivedWeld(createSampleWeld({ hand: 'left' }))).toMatchObject({
      isDuplicate: false,
    });
  });
});
