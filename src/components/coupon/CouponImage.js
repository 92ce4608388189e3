import { Image, StyleSheet } from 'react-native';

const COUPON_IMAGE = require('../../../assets/hero-coupon.png');

/** A good T-joint, for screens that have no weld of the user's to show. It fills its parent. */
export function CouponImage() {
  return <Image aria-hidden source={COUPON_IMAGE} resizeMode="contain" style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%' },
});
