import { screen } from '@testing-library/react-native';
import { createStandInServices } from '../../../dev/stand-ins/standInServices.js';
import { pressControl, renderScreen } from '../../../dev/testing/renderApp.js';
import { createSampleWeld } from '../../../dev/testing/sampleWelds.js';
import { decodeCouponFile } from '../../common/coupon-file/couponFile.js';
import { SHORT_DISCLAIMER } from '../../common/disclaimer.js';

const WELD = createSampleWeld();
const couponId = WELD.coupon.id;

let services;

beforeEach(async () => {
  services = createStandInServices();
  await services.repository.saveWeld(WELD);
});

const renderShare = () => renderScreen('Share', { services, params: { couponId } });
const getStoredShareUrl = async () => (await services.repository.getWeld(couponId)).coupon.shareUrl;

describe('after an upload', () => {
  beforeEach(async () => {
    await renderShare();
    await screen.findByText('Your link is ready');
  });

  test('the link on screen is stored on the coupon', async () => {
    expect(screen.getByText(await getStoredShareUrl())).toBeOnTheScreen();
  });

  test('the share sheet gets the link, followed by the disclaimer', async () => {
    const expected = `${await getStoredShareUrl()}\n${SHORT_DISCLAIMER}`;
    expect(services.shareSheet.switches.getValues().message).toContain(expected);
  });
});

describe.each([
  ['networkStatus', { isAirplaneMode: true }, /no connection/],
  ['shareClient', { isOffline: true }, /can't be reached/],
  ['shareClient', { isRefusing: true }, /having trouble/],
])('with %s set to %j', (serviceName, values, expectedCause) => {
  beforeEach(async () => {
    services[serviceName].switches.setValues(values);
    await renderShare();
    await screen.findByText("Can't send offline");
  });

  test('the cause is named', () => {
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  test('the coupon is kept without a link', async () => {
    expect(await getStoredShareUrl()).toBeNull();
  });
});

test('"Send as file" works in airplane mode', async () => {
  services.networkStatus.switches.setValues({ isAirplaneMode: true });
  await renderShare();
  await pressControl('Send as file');
  const { bytes } = services.shareSheet.switches.getValues().file;
  expect(decodeCouponFile(bytes).coupon.joint).toBe(WELD.coupon.joint);
});

test('"Send as file" shows a failure when the weld cannot be encoded', async () => {
  await services.repository.saveWeld({ ...WELD, coupon: { ...WELD.coupon, focusTip: 'x'.repeat(500) } });
  await renderShare();
  await pressControl('Send as file');
  expect(await screen.findByText("The share sheet didn't open")).toBeOnTheScreen();
});
