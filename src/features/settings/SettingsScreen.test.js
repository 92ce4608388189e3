import { act, screen, waitFor } from '@testing-library/react-native';
import { createStandInServices } from '../../../dev/stand-ins/standInServices.js';
import { pressControl, renderScreen, stepSlider } from '../../../dev/testing/renderApp.js';
import { createSampleWeld } from '../../../dev/testing/sampleWelds.js';

async function renderSettings(billingValues = {}) {
  const services = createStandInServices();
  services.billing.switches.setValues(billingValues);
  const { store } = await renderScreen('Settings', { services });
  return { services, getSettings: () => store.getState().settings };
}

test('choosing mm changes the units', async () => {
  const { getSettings } = await renderSettings();
  await pressControl('mm', 'radio');
  expect(getSettings().units).toBe('mm');
});

test('the coaching switch turns coaching off', async () => {
  const { getSettings } = await renderSettings();
  await pressControl('Coaching', 'switch');
  expect(getSettings().coachingOn).toBe(false);
});

test('a screen reader can raise the sensitivity', async () => {
  const { getSettings } = await renderSettings();
  await stepSlider('Sensitivity', 'increment');
  expect(getSettings().sensitivity).toBe(0.9);
});

describe('purchase', () => {
  test.each([
    ['owned', true],
    ['pending', false],
    ['cancelled', false],
    ['failed', false],
  ])('a purchase that ends %s sets adsRemoved to %p', async (buyOutcome, expected) => {
    const { getSettings } = await renderSettings({ buyOutcome });
    await pressControl('Remove ads');
    expect(getSettings().adsRemoved).toBe(expected);
  });

  test('a pending purchase completes when the app returns to the foreground', async () => {
    const { services, getSettings } = await renderSettings({ buyOutcome: 'pending' });
    await pressControl('Remove ads');
    services.billing.switches.setValues({ purchaseState: 'owned' });
    await act(async () => services.appState.switches.setValues({ isActive: true }));
    expect(getSettings().adsRemoved).toBe(true);
  });

  test('restoring without a purchase says so', async () => {
    await renderSettings();
    await pressControl('Restore purchase');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('an unreachable store never removes ownership', async () => {
    const { services, getSettings } = await renderSettings();
    await pressControl('Remove ads');
    services.billing.switches.setValues({ isAvailable: false });
    await pressControl('Restore purchase');
    expect(getSettings().adsRemoved).toBe(true);
  });

  test('an unavailable store is reported before the user tries to buy', async () => {
    await renderSettings({ isAvailable: false });
    expect(await screen.findByText('The store is unavailable')).toBeOnTheScreen();
  });
});

test('confirming "Delete all data" removes the coupons', async () => {
  const { services } = await renderSettings();
  const weld = createSampleWeld();
  await act(() => services.repository.saveWeld(weld));
  await pressControl('Delete all data');
  await pressControl('Delete everything');
  await waitFor(async () => expect(await services.repository.hasCoupon(weld.coupon.id)).toBe(false));
});
