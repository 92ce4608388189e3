import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { applyOpacity, colors, spacing } from '../common/theme/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const EMBLEM_SIZE = 88;

/** Fills a screen's body with an empty, loading or error state. Without `icon` it shows a spinner. */
export function StateMessage({ icon, tone = 'accent', title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={[styles.emblem, { backgroundColor: applyOpacity(colors[tone], 0.12) }]}>
        {icon ? (
          <Icon name={icon} size={42} tone={tone} />
        ) : (
          <ActivityIndicator size={38} aria-label={title} />
        )}
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message && (
        <Text tone="textMuted" align="center">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    borderRadius: EMBLEM_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
});
