import { StyleSheet } from 'react-native';
import { applyOpacity, colors } from '../../common/theme/theme.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';

export function FocusCard({ focus }) {
  return (
    <Card style={styles.card}>
      <Text variant="label" tone="accent">
        One thing to work on
      </Text>
      <Text role="heading" variant="title">
        {focus.title}
      </Text>
      <Text variant="caption" tone="textMuted">
        {focus.detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, borderWidth: 1, borderColor: applyOpacity(colors.accent, 0.35) },
});
