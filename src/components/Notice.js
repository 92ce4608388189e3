import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../common/theme/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

const TONE_ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** An inline message. `children` is an optional action below the text. */
export function Notice({ tone = 'info', icon = TONE_ICONS[tone], title, message, style, children }) {
  return (
    <Row
      role="alert"
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: applyOpacity(colors[tone], 0.1) }, style]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.texts}>
        {title && (
          <Text variant="captionStrong" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption">{message}</Text>
        {children && <View style={styles.action}>{children}</View>}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.control, padding: spacing.md },
  texts: { flex: 1 },
  action: { marginTop: spacing.sm },
});
