import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStandInServices } from '../stand-ins/standInServices.js';
import { renderScreen } from './renderApp.js';

/** Stores `weld` and renders the app with `routeName` open on it. With `isWriteFailing`, the save fails. */
export async function renderCouponScreen(routeName, weld, { params, settings, isWriteFailing = false } = {}) {
  const services = createStandInServices();
  services.fileStore.switches.setValues({ isWriteFailing });
  await Promise.allSettled([services.repository.saveWeld(weld)]);
  return renderScreen(routeName, { params: { couponId: weld.coupon.id, ...params }, settings, services });
}

export function getRouteNames(navigation) {
  return navigation.getRootState().routes.map(({ name }) => name);
}

/** Moves a slider by one step, as a screen reader does. `actionName` is 'increment' or 'decrement'. */
export async function stepSlider(name, actionName) {
  const slider = await screen.findByRole('adjustable', { name });
  await act(async () => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }));
}
