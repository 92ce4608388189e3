import { StyleSheet } from 'react-native';
import { spacing } from '../../common/theme/theme.js';
import { Card } from '../Card.js';
import { Row } from '../Row.js';
import { Text } from '../Text.js';

const MAX_SUMMARY_LENGTH = 22;

function summarizeDefects(defects) {
  if (defects.length === 0) return 'No defect here';
  const allLabels = defects.map(({ label }) => label).join(', ');
  const isShort = defects.length === 1 || allLabels.length <= MAX_SUMMARY_LENGTH;
  return isShort ? allLabels : `${defects[0].label} +${defects.length - 1} more`;
}

/**
 * Holds a BeadSlider, and names the `defects` at its position.
 * The heading keeps to one line, so that nothing moves during a drag.
 */
export function BeadPositionCard({ heading, defects, children }) {
  return (
    <Card style={styles.card}>
      <Row>
        <Text variant="label" tone="textMuted">
          {heading}
        </Text>
        <Text
          variant="small"
          tone={defects[0]?.tone ?? 'textMuted'}
          align="right"
          numberOfLines={1}
          style={styles.defects}
        >
          {summarizeDefects(defects)}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  defects: { flex: 1 },
});
