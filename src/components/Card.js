import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../common/theme/theme.js';
import { Touchable } from './Touchable.js';

/** With `onPress`, the whole card is a button named `label`. */
export function Card({ label, onPress, style, children }) {
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    padding: spacing.lg,
    overflow: 'hidden',
  },
});
