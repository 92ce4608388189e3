import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../common/theme/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A row of a ListCard. With `onPress` it is a button with a chevron; `children` is a trailing control. */
export function ListRow({ title, subtitle, value, icon, tone = 'text', onPress, children }) {
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone === 'text' ? 'textMuted' : tone} />}
      <View style={styles.titles}>
        <Text variant="bodyStrong" tone={tone}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" tone="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {value && (
        <Text variant="caption" tone="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={value ? `${title}, ${value}` : title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, paddingVertical: spacing.xs },
  value: { maxWidth: '62%' },
});
