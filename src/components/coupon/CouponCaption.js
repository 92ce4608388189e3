import { StyleSheet, View } from 'react-native';
import { formatCouponSize, formatDateTime, formatJointTitle } from '../../common/couponLabels.js';
import { spacing } from '../../common/theme/theme.js';
import { NO_BREAK_SPACE } from '../../common/units/attachUnits.js';
import { useUnits } from '../../hooks/useUnits.js';
import { GradeBadge } from '../GradeBadge.js';
import { Row } from '../Row.js';
import { Text } from '../Text.js';
import { CouponTags, getCouponTags } from './CouponTags.js';

/** The accessible name of a control that stands for a finished coupon. */
export function describeCoupon(coupon) {
  const tagLabels = getCouponTags(coupon).map((tag) => tag.label);
  return [
    formatJointTitle(coupon),
    `grade ${coupon.grade}`,
    formatDateTime(coupon.createdAt),
    ...tagLabels,
  ].join(', ');
}

/** "Bead on plate, vertical up". The position wraps as a whole. */
export function formatCouponHeading(coupon) {
  const [jointLabel, positionLabel] = formatJointTitle(coupon).split(', ');
  return `${jointLabel}, ${positionLabel.replaceAll(' ', NO_BREAK_SPACE)}`;
}

/** "1/4 in · 1 pass · Today, 4:12 PM". The date wraps as a whole. */
export function CouponSubtitle({ coupon }) {
  const units = useUnits();
  return (
    <Text variant="caption" tone="textMuted">
      {formatCouponSize(coupon, units)} · {formatDateTime(coupon.createdAt).replaceAll(' ', NO_BREAK_SPACE)}
    </Text>
  );
}

/** A coupon's joint, size, date and grade. A draft has no grade yet. `children` is a trailing control. */
export function CouponCaption({ coupon, hasTags, style, children }) {
  return (
    <Row gap="md" style={style}>
      <View style={styles.texts}>
        <Text variant="title">{formatCouponHeading(coupon)}</Text>
        <CouponSubtitle coupon={coupon} />
        {hasTags && <CouponTags coupon={coupon} style={styles.tags} />}
      </View>
      {!coupon.isDraft && <GradeBadge grade={coupon.grade} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  tags: { flexWrap: 'wrap', marginTop: spacing.xs },
});
