import { StyleSheet } from 'react-native';
import { Button as PaperButton, Icon as PaperIcon } from 'react-native-paper';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, textStyles } from '../common/theme/theme.js';

/** Paper would size the icon to the label's font. */
const ICON_SIZE = 24;

const VARIANTS = {
  primary: { mode: 'contained', buttonColor: colors.accent, textColor: colors.onAccent },
  secondary: { mode: 'contained', buttonColor: colors.surfaceRaised, textColor: colors.text },
  destructive: { mode: 'contained', buttonColor: colors.error, textColor: colors.onAccent },
  text: { mode: 'text', textColor: colors.accent },
};

/** A screen has at most one `primary` button. */
export function Button({ label, variant = 'secondary', icon, isDisabled, isLoading, onPress, style }) {
  return (
    <PaperButton
      {...VARIANTS[variant]}
      accessibilityLabel={label}
      icon={icon && (({ color }) => <PaperIcon source={icon} size={ICON_SIZE} color={color} />)}
      disabled={isDisabled}
      loading={isLoading}
      onPress={onPress}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.button, style]}
      contentStyle={{ minHeight: variant === 'text' ? sizes.touchTarget : sizes.button }}
      labelStyle={[styles.label, !icon && styles.labelWithoutIcon, variant === 'text' && styles.textLabel]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.card },
  label: { ...textStyles.bodyStrong, fontSize: 17 },
  textLabel: { fontSize: 15 },
  labelWithoutIcon: { marginHorizontal: spacing.sm },
});
