import { DISCLAIMER_HEADLINES, DISCLAIMER_POINTS, JUDGE_DISCLAIMER } from '../../common/disclaimer.js';
import { Card } from '../../components/Card.js';
import { CouponImage } from '../../components/coupon/CouponImage.js';
import { Hero } from '../../components/Hero.js';
import { IconList } from '../../components/IconList.js';
import { Screen } from '../../components/Screen.js';

const JUDGE_POINT = {
  icon: 'scale-balance',
  title: 'The judges are models',
  text: `${JUDGE_DISCLAIMER} Only a real test weld, checked by an inspector, shows what you can do on steel.`,
};

export function DisclaimerScreen() {
  return (
    <Screen title="Practice-aid notice">
      <Hero {...DISCLAIMER_HEADLINES} picture={<CouponImage />} minPictureHeight={120} />
      <Card>
        <IconList items={[...DISCLAIMER_POINTS, JUDGE_POINT]} />
      </Card>
    </Screen>
  );
}
