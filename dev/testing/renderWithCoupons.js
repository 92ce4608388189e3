import { createStandInServices } from '../stand-ins/standInServices.js';
import { renderScreen } from './renderApp.js';
import { saveSampleWelds } from './sampleWelds.js';

/** Like `renderScreen`, after `saveSampleWelds`. `prepareServices(services)` runs between the two. */
export async function renderWithCoupons(routeName, couponChanges, { prepareServices, ...options } = {}) {
  const services = createStandInServices();
  await saveSampleWelds(services.repository, couponChanges);
  await prepareServices?.(services);
  return renderScreen(routeName, { ...options, services });
}

/** Renders with four coupons. The oldest, "coupon-0", is out of the repository's cache and has no geometry file. */
export function renderWithUnreadableCoupon(routeName) {
  async function prepareServices({ repository, fileStore }) {
    await fileStore.deleteFile((await repository.getCoupon('coupon-0')).geometryPath);
  }
  return renderWithCoupons(routeName, [{}, {}, {}, {}], {
    prepareServices,
    params: { couponId: 'coupon-0' },
  });
}

/** Stores `weld` and renders the app with `routeName` open on it. With `isWriteFailing`, the save fails. */
export async function renderCouponScreen(routeName, weld, { params, settings, isWriteFailing = false } = {}) {
  const services = createStandInServices();
  services.fileStore.switches.setValues({ isWriteFailing });
  await Promise.allSettled([services.repository.saveWeld(weld)]);
  return renderScreen(routeName, { params: { couponId: weld.coupon.id, ...params }, settings, services });
}
