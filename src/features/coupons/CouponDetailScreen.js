import { Screen } from '../../components/Screen.js';

export function CouponDetailScreen() {
  return <Screen title="Coupon" />;
}
