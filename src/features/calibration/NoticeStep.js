import { Image, StyleSheet } from 'react-native';
import { DISCLAIMER_POINTS } from '../../common/disclaimer.js';
import { Button } from '../../components/Button.js';
import { IconList } from '../../components/IconList.js';
import { StepScreen } from './StepScreen.js';

const HERO_IMAGE = require('../../../assets/hero-coupon.png');

export function NoticeStep({ step, onAccept }) {
  return (
    <StepScreen
      step={step}
      picture={<Image aria-hidden source={HERO_IMAGE} resizeMode="contain" style={styles.picture} />}
      headline="Practice the motion."
      accentHeadline="Prove it in the booth."
      footer={<Button variant="primary" label="I understand" onPress={onAccept} />}
    >
      <IconList items={DISCLAIMER_POINTS} />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', height: '100%' },
});
