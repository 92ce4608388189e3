import { setupSchema } from '../common/welding/setupSchema.js';
import { useSettings } from './useSettings.js';

/** Returns the WeldSetup for "Run it again": the coupon's own, with this user's hand and difficulty. */
export function useRepeatSetup(coupon) {
  const { hand, difficulty } = useSettings();
  return setupSchema.parse({ ...coupon, hand, difficulty });
}
