import { DISCLAIMER_HEADLINES, DISCLAIMER_POINTS } from '../../common/disclaimer.js';
import { Button } from '../../components/Button.js';
import { CouponImage } from '../../components/coupon/CouponImage.js';
import { IconList } from '../../components/IconList.js';
import { StepScreen } from './StepScreen.js';

export function NoticeStep({ step, onAccept }) {
  return (
    <StepScreen
      {...DISCLAIMER_HEADLINES}
      step={step}
      picture={<CouponImage />}
      footer={<Button variant="primary" label="I understand" onPress={onAccept} />}
    >
      <IconList items={DISCLAIMER_POINTS} />
    </StepScreen>
  );
}
