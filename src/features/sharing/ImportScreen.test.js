import { StackActions } from '@react-navigation/native';
import { screen, waitFor } from '@testing-library/react-native';
import { createStandInServices } from '../../../dev/stand-ins/standInServices.js';
import { pressControl, renderApp, renderScreen, runAction } from '../../../dev/testing/renderApp.js';
import { createSampleWeld } from '../../../dev/testing/sampleWelds.js';
import { encodeCouponFile, MAX_COUPON_FILE_BYTES } from '../../common/coupon-file/couponFile.js';
import { updateSettings } from '../../common/store/settingsSlice.js';
import { setupSchema } from '../../common/welding/setupSchema.js';

const WELD = createSampleWeld();
const COUPON_FILE = encodeCouponFile(WELD);
const SAVED_TEXT = 'Saved to your coupons';
const NEW_WELD_PARAMS = { couponId: WELD.coupon.id, isNewWeld: true };

let services;
let url;

beforeEach(async () => {
  services = createStandInServices();
  ({ url } = await services.shareClient.uploadCoupon(COUPON_FILE));
});

const openLink = () => runAction(() => services.linking.switches.setValues({ url }));

async function chooseFile(bytes) {
  services.documentPicker.switches.setValues({ bytes });
  await renderScreen('Import', { services });
  await pressControl('Choose a file');
}

test('a link opened while the app runs is imported', async () => {
  await renderScreen('Home', { services });
  await openLink();
  expect(await screen.findByText(SAVED_TEXT)).toBeOnTheScreen();
});

test('a sheet that is open when a link arrives does not cover Import', async () => {
  await renderScreen('Settings', { services });
  await pressControl('Delete all data');
  await openLink();
  await waitFor(() => expect(screen.queryByText('Delete all data?')).not.toBeOnTheScreen());
});

test('opening a link twice keeps one coupon', async () => {
  await renderScreen('Home', { services });
  await openLink();
  await screen.findByText(SAVED_TEXT);
  await openLink();
  expect(await screen.findByText('Already received')).toBeOnTheScreen();
});

test('a link that starts a new install is imported once first launch ends', async () => {
  services.linking.switches.setValues({ url });
  const { store } = await renderApp(services);
  await pressControl('I understand');
  await runAction(() => store.dispatch(updateSettings({ calibratedAt: WELD.coupon.createdAt })));
  expect(await screen.findByText(SAVED_TEXT)).toBeOnTheScreen();
});

test('"Start again" after a render error does not open the launch link again', async () => {
  services.linking.switches.setValues({ url });
  const { store, navigation } = await renderApp(services);
  await runAction(() => store.dispatch(updateSettings({ calibratedAt: WELD.coupon.createdAt })));
  await screen.findByText(SAVED_TEXT);
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  // Share throws while rendering when it has no route parameters.
  await runAction(() => navigation.navigate('Share'));
  logError.mockRestore();
  await pressControl('Start again');
  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('a link does not interrupt a weld', async () => {
  const { navigation } = await renderScreen('Weld', {
    services,
    params: { setup: setupSchema.parse(WELD.coupon) },
  });
  await openLink();
  expect(navigation.getCurrentRoute().name).toBe('Weld');
});

test('a link that waited for a weld does not cover its grade', async () => {
  await services.repository.saveWeld(WELD);
  const { navigation } = await renderScreen('Weld', {
    services,
    params: { setup: setupSchema.parse(WELD.coupon) },
  });
  await openLink();
  await runAction(() => navigation.dispatch(StackActions.replace('Inspection', NEW_WELD_PARAMS)));
  expect(navigation.getCurrentRoute().name).toBe('Inspection');
});

test('a link opened while a new grade is showing is imported at once', async () => {
  await services.repository.saveWeld(WELD);
  await renderScreen('Inspection', { services, params: NEW_WELD_PARAMS });
  await openLink();
  expect(await screen.findByText(SAVED_TEXT)).toBeOnTheScreen();
});

test('a pasted message is imported', async () => {
  await services.clipboard.setText(`Look at this ${url}/?utm_source=chat  `);
  await renderScreen('Import', { services });
  await pressControl('Paste');
  await pressControl('Open link');
  expect(await screen.findByText(SAVED_TEXT)).toBeOnTheScreen();
});

test('a file is imported in airplane mode', async () => {
  services.networkStatus.switches.setValues({ isAirplaneMode: true });
  await chooseFile(COUPON_FILE);
  expect(await screen.findByText(SAVED_TEXT)).toBeOnTheScreen();
});

test.each([
  [/damaged or incomplete/, COUPON_FILE.subarray(0, -20)],
  [/isn't a Hoodtime coupon/, new Uint8Array(100)],
  [/over 5 MB/, new Uint8Array(MAX_COUPON_FILE_BYTES + 1)],
])('a bad file is explained by %p', async (expectedCause, bytes) => {
  await chooseFile(bytes);
  expect(await screen.findByText(expectedCause)).toBeOnTheScreen();
});
