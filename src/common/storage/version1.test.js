// The fixture was written by version 1 of the schema. Never regenerate it.

import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryStorage } from '../../../dev/testing/temporaryStorage.js';
import { getWeldContent } from '../../../dev/testing/weldComparison.js';
import { decodeCouponFile } from '../coupon-file/couponFile.js';

const COUPON_ID = '00000000-0000-4000-8000-000000000001';

/** The coupon file fixture holds the same weld. */
const expectedWeld = decodeCouponFile(
  readFileSync(join(__dirname, '../coupon-file/fixtures/coupon-v1.hoodtime')),
);

let storage;
let repository;

beforeEach(async () => {
  storage = createTemporaryStorage();
  cpSync(join(__dirname, 'fixtures/storage-v1'), storage.directory, { recursive: true });
  repository = await storage.openRepository();
});
afterEach(() => storage.removeDirectory());

test('a version 1 database opens with its weld', async () => {
  expect(getWeldContent(await repository.getWeld(COUPON_ID))).toEqual(getWeldContent(expectedWeld));
});

test('a version 1 database opens with its record', async () => {
  expect(await repository.getJointRecords()).toMatchObject([
    { key: 'v_groove+flat', attempts: 1, bestGrade: 'D', bestCouponId: COUPON_ID },
  ]);
});

test('a version 1 database accepts new coupons', async () => {
  await repository.saveReceivedWeld(expectedWeld);
  expect(await repository.getCouponCount()).toBe(2);
});
