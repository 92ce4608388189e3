import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { colors, sizes } from '../common/theme/theme.js';

export function IconButton({ icon, label, tone = 'text', isFilled, isDisabled, onPress, style }) {
  return (
    <PaperIconButton
      icon={icon}
      accessibilityLabel={label}
      size={26}
      iconColor={colors[tone]}
      containerColor={isFilled ? colors.surfaceRaised : undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    margin: 0,
  },
  disabled: { opacity: 0.5 },
});
