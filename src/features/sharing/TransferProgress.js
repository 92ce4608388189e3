import { StyleSheet } from 'react-native';
import { spacing } from '../../common/theme/theme.js';
import { formatPercent } from '../../common/units/format.js';
import { Card } from '../../components/Card.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';

export function TransferProgress({ label, progress = 0 }) {
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <Text variant="title">{label}</Text>
        <Text variant="readoutSmall" tone="accent">
          {formatPercent(progress)}
        </Text>
      </Row>
      <ProgressBar label={label} progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
