import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { applyOpacity, colors, spacing } from '../common/theme/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const EMBLEM_SIZE = 88;

function Emblem({ icon, tone, label }) {
  return (
    <View style={[styles.emblem, { backgroundColor: applyOpacity(colors[tone], 0.12) }]}>
      {icon ? <Icon name={icon} size={42} tone={tone} /> : <ActivityIndicator size={38} aria-label={label} />}
    </View>
  );
}

/** Fills a screen's body with an empty, loading or error state, under `picture`, `icon` or else a spinner. */
export function StateMessage({ picture, icon, tone = 'accent', title, message, children }) {
  return (
    <View style={styles.container}>
      {picture ? (
        <View style={styles.picture}>{picture}</View>
      ) : (
        <Emblem icon={icon} tone={tone} label={title} />
      )}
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
  picture: { width: '100%', aspectRatio: 1.5 },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    borderRadius: EMBLEM_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
});
