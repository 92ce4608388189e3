import { Button } from '../../components/Button.js';
import { CouponCard } from '../../components/coupon/CouponCard.js';
import { CouponGate } from '../../components/coupon/CouponGate.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ShortDisclaimer } from '../../components/ShortDisclaimer.js';

const SAVED_NOTICE = {
  tone: 'success',
  title: 'Saved to your coupons',
  message: 'Turn it over, cut it and read its run log.',
};
const DUPLICATE_NOTICE = { title: 'Already received', message: 'You have this coupon, so no copy was made.' };

export function ImportResult({ title, couponId, isDuplicate, onOpen }) {
  return (
    <CouponGate couponId={couponId} title={title}>
      {(weld) => (
        <Screen title={title} footer={<Button variant="primary" label="Open coupon" onPress={onOpen} />}>
          <Notice {...(isDuplicate ? DUPLICATE_NOTICE : SAVED_NOTICE)} />
          <CouponCard weld={weld} />
          <ShortDisclaimer />
        </Screen>
      )}
    </CouponGate>
  );
}
