import { StyleSheet, View } from 'react-native';
import { formatCouponSize, formatJointTitle } from '../../common/couponLabels.js';
import { spacing } from '../../common/theme/theme.js';
import { JUDGES } from '../../common/welding/options.js';
import { GradeBadge } from '../../components/GradeBadge.js';
import { Row } from '../../components/Row.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useUnits } from '../../hooks/useUnits.js';

const BADGE_SIZE = 76;
const SHORT_SCREEN_BADGE_SIZE = 64;

function getHeadline({ isDraft, completedPassCount }, { passed, rows }) {
  if (!isDraft) return passed ? 'Passed' : 'Failed';
  if (!passed) return `Pass ${completedPassCount} fails`;
  return `Pass ${completedPassCount} is ${rows.length === 0 ? 'clean' : 'sound'}`;
}

export function GradeSummary({ coupon, report, judge }) {
  const units = useUnits();
  const badgeSize = useIsShortScreen() ? SHORT_SCREEN_BADGE_SIZE : BADGE_SIZE;
  return (
    <Row gap="md">
      <GradeBadge grade={report.grade} size={badgeSize} />
      <View style={styles.texts}>
        <View style={styles.headline}>
          <Text role="heading" aria-live="polite" variant="display">
            {getHeadline(coupon, report)}
          </Text>
          {coupon.isSpeedEstimated && <Tag label="Speed estimated" tone="info" />}
          {coupon.received && <Tag label="Received" />}
        </View>
        <View style={styles.details}>
          <Text variant="caption" tone="textMuted">{`${formatJointTitle(coupon)} · `}</Text>
          <Text variant="caption" tone="textMuted">
            {formatCouponSize(coupon, units)}
          </Text>
        </View>
        <Text variant="caption" tone="textMuted">
          {JUDGES[judge].label} · Not&nbsp;official
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap' },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
