import { StyleSheet } from 'react-native';
import { spacing } from '../../common/theme/theme.js';
import { formatPassCount, formatPercent } from '../../common/units/format.js';
import { Card } from '../../components/Card.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';

/** What is left to weld, between passes. `fillFraction` is 1 when the joint has its required size. */
export function FillCard({ coupon: { passCount, completedPassCount }, fillFraction }) {
  const remainingPassCount = passCount - completedPassCount;
  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.heading}>
        <Text variant="title">
          {fillFraction < 1 ? `${formatPercent(1 - fillFraction)} left to fill` : 'Already at full size'}
        </Text>
        <Text variant="captionStrong" tone="textMuted">
          {formatPassCount(remainingPassCount)} to go
        </Text>
      </Row>
      <ProgressBar label="Joint filled" progress={fillFraction} />
      <Text variant="caption" tone="textMuted">
        This checks only the bead you just laid. Size, fill and the final grade come after pass {passCount}.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexWrap: 'wrap' },
});
