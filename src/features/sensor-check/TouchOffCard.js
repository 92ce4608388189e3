import { StyleSheet } from 'react-native';
import { spacing } from '../../common/theme/theme.js';
import { MM_PER_INCH } from '../../common/units/conversions.js';
import { formatDistance } from '../../common/units/format.js';
import { Card } from '../../components/Card.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useUnits } from '../../hooks/useUnits.js';

export function TouchOffCard({ report: { isScaleMeasured, touchOffProgress, heightMm } }) {
  const height = formatDistance(heightMm / MM_PER_INCH, useUnits());
  const tone = isScaleMeasured ? 'success' : 'info';
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <Text variant="label" tone="textMuted">
          Touch-off
        </Text>
        <Text variant="captionStrong" tone={tone}>
          {isScaleMeasured ? `${height.text} high` : 'Not done'}
        </Text>
      </Row>
      <ProgressBar label="Touch-off" progress={isScaleMeasured ? 1 : touchOffProgress} tone={tone} />
      <Text variant="caption" tone="textMuted">
        {isScaleMeasured
          ? 'Tap Set start, slide the phone along a ruler and compare the distance.'
          : 'Dip the phone toward the bench and back to fill the bar. Until then, speed and lengths are estimates.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
