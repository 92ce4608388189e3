import { Image, StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { Hero } from '../../components/Hero.js';
import { IconList } from '../../components/IconList.js';
import { Screen } from '../../components/Screen.js';

const HOOD_IMAGE = require('../../../assets/adaptive-icon.png');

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
    text: 'Hoodtime only learns whether you paid to remove ads.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <Hero
        picture={<Image aria-hidden source={HOOD_IMAGE} resizeMode="contain" style={styles.picture} />}
        minPictureHeight={120}
        headline="Your practice stays"
        accentHeadline="under your hood."
      />
      <Card>
        <IconList items={PRIVACY_POINTS} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The scale offsets the transparent margin of an adaptive icon.
  picture: { width: '100%', height: '100%', transform: [{ scale: 1.4 }] },
});
