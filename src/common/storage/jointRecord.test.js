import { computeJointRecord } from './jointRecord.js';

function createCoupon(id, changes) {
  const flags = { passed: true, isDraft: false, received: false, isSpeedEstimated: false };
  const results = { grade: 'B', timeInBand: 0.8, arcTimeS: 30, createdAt: '2026-01-02T00:00:00.000Z' };
  return { id, joint: 'lap', position: 'flat', ...flags, ...results, ...changes };
}

test('counts attempts, passing attempts and arc time', () => {
  const coupons = [createCoupon('a'), createCoupon('b', { grade: 'F', passed: false })];
  expect(computeJointRecord(coupons)).toMatchObject({
    key: 'lap+flat',
    attempts: 2,
    passes: 1,
    arcTimeS: 60,
  });
});

test.each([
  ['a better grade', { grade: 'A', timeInBand: 0.1 }, {}],
  ['measured speed, even with a worse grade', { grade: 'C' }, { isSpeedEstimated: true }],
  ['more time in band at the same grade', { timeInBand: 0.9 }, {}],
  ['the earlier date when all else is equal', { createdAt: '2026-01-01T00:00:00.000Z' }, {}],
])('the best coupon has %s', (_reason, bestChanges, otherChanges) => {
  const coupons = [
    createCoupon('a', otherChanges),
    createCoupon('best', bestChanges),
    createCoupon('b', otherChanges),
  ];
  expect(computeJointRecord(coupons).bestCouponId).toBe('best');
});

test('marks a best grade whose speed was estimated', () => {
  expect(computeJointRecord([createCoupon('a', { isSpeedEstimated: true })]).isBestEstimated).toBe(true);
});

test.each(['received', 'isDraft'])('a coupon with %s set does not count', (flag) => {
  expect(computeJointRecord([createCoupon('a', { [flag]: true })])).toBeNull();
});
