import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../common/theme/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

export function Tag({ label, icon, tone = 'textMuted' }) {
  return (
    <Row gap="xs" style={styles.tag}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.tag,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
});
