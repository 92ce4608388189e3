import { StyleSheet, View } from 'react-native';
import { spacing } from '../../common/theme/theme.js';
import { Card } from '../Card.js';
import { CouponScene } from '../coupon-scene/CouponScene.js';
import { Row } from '../Row.js';
import { Spotlight } from '../Spotlight.js';
import { Text } from '../Text.js';
import { CouponCaption, describeCoupon } from './CouponCaption.js';
import { CouponTags } from './CouponTags.js';

/** A spotlit area that spans a Card's width and takes its spare height. */
export function CardPicture({ children }) {
  return (
    <View style={styles.picture}>
      <Spotlight />
      {children}
    </View>
  );
}

/**
 * A coupon in 3D, with its marks, title and grade. It grows to fill a screen's spare height.
 *
 * @param {{ weld: { coupon: object, geometry?: object } }} props Without `geometry`, `placeholder` is drawn.
 */
export function CouponCard({ weld: { coupon, geometry }, caption, placeholder, onPress }) {
  return (
    <Card
      label={[caption, describeCoupon(coupon)].filter(Boolean).join(': ')}
      onPress={onPress}
      style={styles.card}
    >
      <Row justify="space-between" style={styles.heading}>
        {caption && (
          <Text variant="label" tone="textMuted">
            {caption}
          </Text>
        )}
        <CouponTags coupon={coupon} />
      </Row>
      <CardPicture>
        {geometry ? <CouponScene geometry={geometry} style={StyleSheet.absoluteFill} /> : placeholder}
      </CardPicture>
      <CouponCaption coupon={coupon} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  heading: { flexWrap: 'wrap' },
  picture: {
    flexGrow: 1,
    minHeight: 100,
    marginHorizontal: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
