import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../dev/testing/renderApp.js';
import { renderWithCoupons } from '../../../dev/testing/renderWithCoupons.js';

const PASSED = { grade: 'B', passed: true };
const FAILED = { grade: 'F', passed: false };

test('received coupons and drafts leave the records empty', async () => {
  await renderWithCoupons('Records', [{ received: true }, { isDraft: true }]);
  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
});

test('shows the best grade, attempts and pass rate of a joint and position', async () => {
  await renderWithCoupons('Records', [FAILED, PASSED, FAILED, { position: 'vertical_up', grade: 'A' }]);
  expect(await screen.findByLabelText('T-joint, flat: best grade B, 3 tries, 33% passed')).toBeOnTheScreen();
});

test('a record opens its best coupon', async () => {
  const { navigation } = await renderWithCoupons('Records', [{ ...PASSED, id: 'best' }, FAILED]);
  await pressControl(/^T-joint, flat: best/);
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'CouponDetail', params: { couponId: 'best' } });
});

test('marks a best grade whose speed was estimated', async () => {
  await renderWithCoupons('Records', [{ isSpeedEstimated: true }]);
  expect(await screen.findByText('Speed estimated')).toBeOnTheScreen();
});

test('shows progress to a welder who has only failed', async () => {
  await renderWithCoupons('Records', [
    { ...FAILED, timeInBand: 0.2 },
    { ...FAILED, timeInBand: 0.45 },
  ]);
  expect(await screen.findByText('Up 25 points')).toBeOnTheScreen();
});
