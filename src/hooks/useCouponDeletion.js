import { useCallback, useState } from 'react';

/** Returns `[sheetProps, requestDeletion]` for a DeleteCouponSheet. The coupon stays while the sheet fades out. */
export function useCouponDeletion() {
  const [{ coupon, isVisible }, setRequest] = useState({ coupon: null, isVisible: false });
  const requestDeletion = useCallback(
    (requestedCoupon) => setRequest({ coupon: requestedCoupon, isVisible: true }),
    [],
  );
  const onClose = () => setRequest((request) => ({ ...request, isVisible: false }));
  return [{ isVisible, couponId: coupon?.id, coupon, onClose }, requestDeletion];
}
