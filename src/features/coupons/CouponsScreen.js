import { Screen } from '../../components/Screen.js';

export function CouponsScreen() {
  return <Screen title="Coupons" />;
}
