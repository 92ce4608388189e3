import { StyleSheet, View } from 'react-native';
import { spacing } from '../common/theme/theme.js';

/** Lays its children out horizontally. `gap` is a key of the theme's `spacing`. */
export function Row({ gap = 'sm', align = 'center', justify, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, { gap: spacing[gap], alignItems: align, justifyContent: justify }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
