import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl, runAction } from '../../../dev/testing/renderApp.js';
import { renderWithCoupons, renderWithUnreadableCoupon } from '../../../dev/testing/renderWithCoupons.js';
import { COUPONS_PAGE_SIZE } from '../../common/storage/screenQueries.js';

// Metro loads this module's source. Jest would load its compiled form, in which Babel finds no worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

const findRows = () => screen.findAllByLabelText(/^T-joint, flat, grade/);

test('says what will appear in an empty list', async () => {
  await renderWithCoupons('Coupons', []);
  expect(await screen.findByText('No coupons yet')).toBeOnTheScreen();
});

test('the first row opens the newest coupon', async () => {
  const { navigation } = await renderWithCoupons('Coupons', [{}, { id: 'newest' }]);
  const [firstRow] = await findRows();
  await runAction(() => fireEvent.press(firstRow));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'CouponDetail',
    params: { couponId: 'newest' },
  });
});

test('marks only received coupons as received', async () => {
  await renderWithCoupons('Coupons', [{}, { received: true }]);
  expect(await screen.findAllByText('Received')).toHaveLength(1);
});

test('lists an unreadable coupon with the others', async () => {
  await renderWithUnreadableCoupon('Coupons');
  await screen.findByText('Damaged file');
  expect(await findRows()).toHaveLength(4);
});

describe('a long list', () => {
  beforeEach(() => renderWithCoupons('Coupons', Array(COUPONS_PAGE_SIZE + 1).fill({})));

  test('mounts only the first rows', async () => {
    expect((await findRows()).length).toBeLessThan(COUPONS_PAGE_SIZE / 2);
  });

  test('loads the next page at its end', async () => {
    const list = await screen.findByTestId('coupon-list');
    expect(list.props.data).toHaveLength(COUPONS_PAGE_SIZE);
    await act(async () => fireEvent(list, 'endReached'));
    await waitFor(() => expect(list.props.data).toHaveLength(COUPONS_PAGE_SIZE + 1));
  });
});

describe('thumbnails', () => {
  const prepareServices = ({ repository }) => repository.saveThumbnail('a', Uint8Array.of(1));

  test('a bead is captured and stored when it is first listed', async () => {
    const { services } = await renderWithCoupons('Coupons', [{ id: 'a' }]);
    await waitFor(() =>
      expect(services.repository.getCachedWeld('a').coupon.thumbnailPath).toMatch(/\.png$/),
    );
  });

  test('a stored thumbnail that fails to load is drawn again', async () => {
    await renderWithCoupons('Coupons', [{ id: 'a' }], { prepareServices });
    fireEvent(await screen.findByTestId('coupon-thumbnail'), 'error');
    expect(await screen.findByTestId('bead-strip')).toBeOnTheScreen();
  });
});

describe('deleting without a swipe', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderWithCoupons('Coupons', [{ id: 'a' }]));
    await pressControl('Edit');
    await pressControl(/^Delete T-joint/);
  });

  test('confirming deletes the coupon', async () => {
    await pressControl('Delete coupon');
    expect(await screen.findByText('No coupons yet')).toBeOnTheScreen();
  });

  test('cancelling keeps the coupon', async () => {
    await pressControl('Keep it');
    expect(await services.repository.hasCoupon('a')).toBe(true);
  });

  test('a failure is shown', async () => {
    services.database.switches.setValues({ behavior: 'fail' });
    await pressControl('Delete coupon');
    expect(await screen.findByText("Couldn't delete it")).toBeOnTheScreen();
  });
});
