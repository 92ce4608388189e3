import { screen } from '@testing-library/react-native';
import { pressControl, stepSlider } from '../../../dev/testing/renderApp.js';
import { renderWithCoupons, renderWithUnreadableCoupon } from '../../../dev/testing/renderWithCoupons.js';

function renderDetail(couponChanges, settings) {
  return renderWithCoupons('CouponDetail', [{ id: 'a', ...couponChanges }], {
    params: { couponId: 'a' },
    settings,
  });
}

test.each([
  ['Cut', 'CutView'],
  ['Run log', 'RunLog'],
  ['Share', 'Share'],
  ['Inspection', 'Inspection'],
])('"%s" opens %s on this coupon', async (controlName, routeName) => {
  const { navigation } = await renderDetail();
  await pressControl(controlName);
  expect(navigation.getCurrentRoute()).toMatchObject({ name: routeName, params: { couponId: 'a' } });
});

test('moving the slider cuts the coupon open', async () => {
  await renderDetail();
  await stepSlider('Cut position', 'increment');
  expect(await screen.findByLabelText('3D coupon, cut open')).toBeOnTheScreen();
});

test('Cut View starts where the coupon is cut open', async () => {
  const { navigation } = await renderDetail();
  await pressControl('Cut open');
  await pressControl('Cut');
  expect(navigation.getCurrentRoute().params.distanceIn).toBe(3);
});

test('marks estimated speed', async () => {
  await renderDetail({ isSpeedEstimated: true });
  expect(await screen.findByText('Speed estimated')).toBeOnTheScreen();
});

test('shows the machine settings in the chosen units', async () => {
  await renderDetail({}, { units: 'mm' });
  await pressControl('Weld settings');
  expect(await screen.findByLabelText('Gas: 11.8 L/min')).toBeOnTheScreen();
});

test('deleting the coupon leaves the screen', async () => {
  const { navigation } = await renderDetail();
  await pressControl('Delete');
  await pressControl('Delete coupon');
  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('says so when the coupon does not exist', async () => {
  await renderDetail({ id: 'other' });
  expect(await screen.findByText('This coupon is gone')).toBeOnTheScreen();
});

test('an unreadable coupon can be deleted', async () => {
  const { services } = await renderWithUnreadableCoupon('CouponDetail');
  await screen.findByText("This coupon won't open");
  await pressControl('Delete');
  await pressControl('Delete coupon');
  expect(await services.repository.hasCoupon('coupon-0')).toBe(false);
});
