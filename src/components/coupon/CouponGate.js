import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCoupon } from '../../hooks/useCoupon.js';
import { Button } from '../Button.js';
import { Screen } from '../Screen.js';
import { StateMessage } from '../StateMessage.js';
import { DeleteCouponSheet } from './DeleteCouponSheet.js';

function MissingCoupon({ title }) {
  const navigation = useNavigation();
  const backButton = <Button variant="primary" label="Go back" onPress={() => navigation.goBack()} />;
  return (
    <Screen title={title} footer={backButton}>
      <StateMessage
        icon="cube-off-outline"
        tone="textMuted"
        title="This coupon is gone"
        message="It was deleted from this phone."
      />
    </Screen>
  );
}

function UnreadableCoupon({ couponId, title, onRetry }) {
  const navigation = useNavigation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const buttons = (
    <>
      <Button icon="trash-can-outline" label="Delete" onPress={() => setIsConfirmingDelete(true)} />
      <Button variant="primary" label="Try again" onPress={onRetry} />
    </>
  );
  return (
    <Screen title={title} footer={buttons}>
      <StateMessage
        icon="file-alert-outline"
        tone="error"
        title="This coupon won't open"
        message="Its file on this phone is missing or damaged. Your other coupons are not affected."
      />
      <DeleteCouponSheet
        isVisible={isConfirmingDelete}
        couponId={couponId}
        onClose={() => setIsConfirmingDelete(false)}
        onDeleted={() => navigation.goBack()}
      />
    </Screen>
  );
}

/**
 * Renders `children(weld, { isSaved, retrySave })` once the coupon is open.
 * Until then, or if it is missing or unreadable, it renders a whole Screen named `title`.
 */
export function CouponGate({ couponId, title, children }) {
  const { status, weld, isSaved, retrySave, reload } = useCoupon(couponId);
  if (status === 'ready') return children(weld, { isSaved, retrySave });
  if (status === 'missing') return <MissingCoupon title={title} />;
  if (status === 'unreadable') return <UnreadableCoupon couponId={couponId} title={title} onRetry={reload} />;
  return (
    <Screen title={title}>
      <StateMessage title="Opening the coupon" />
    </Screen>
  );
}
