import { StyleSheet, View } from 'react-native';
import { spacing } from '../common/theme/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/** @param {{ items: { icon: string, title: string, text: string }[] }} props */
export function IconList({ items }) {
  return (
    <View style={styles.list}>
      {items.map(({ icon, title, text }) => (
        <Row key={title} gap="lg" align="flex-start">
          <Icon name={icon} size={26} tone="accent" />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" tone="textMuted">
              {text}
            </Text>
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  texts: { flex: 1 },
});
