import { Card } from '../../components/Card.js';
import { IconList } from '../../components/IconList.js';
import { Screen } from '../../components/Screen.js';

const PRIVACY_POINTS = [
  {
    icon: 'account-off-outline',
    title: 'No account',
    text: 'Hoodtime never asks who you are. Your coupons, records and settings are stored on this phone.',
  },
  {
    icon: 'camera-outline',
    title: 'No pictures are kept',
    text: 'The camera and motion sensors only measure how the phone moves. No picture is saved or sent.',
  },
  {
    icon: 'link-variant',
    title: 'Sharing sends one weld',
    text: 'A shared coupon holds its shape, settings, date and run log, and nothing about you or your phone. Anyone with its link can open it, even after you delete your copy.',
  },
  {
    icon: 'credit-card-outline',
    title: 'The store handles payment',
    text: 'Hoodtime only learns whether Remove ads was bought.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <Card>
        <IconList items={PRIVACY_POINTS} />
      </Card>
    </Screen>
  );
}
