import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';
import { colors, fontFamilies } from './theme.js';

export const paperTheme = {
  ...MD3DarkTheme,
  // Each font file is one weight; on Android any other fontWeight falls back to the system font.
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.surfaceRaised,
    onPrimaryContainer: colors.text,
    secondary: colors.textMuted,
    onSecondary: colors.background,
    secondaryContainer: colors.surfaceRaised,
    onSecondaryContainer: colors.text,
    tertiary: colors.info,
    onTertiary: colors.background,
    tertiaryContainer: colors.surfaceRaised,
    onTertiaryContainer: colors.text,
    error: colors.error,
    onError: colors.onAccent,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.surfaceRaised,
    onSurfaceVariant: colors.textMuted,
    surfaceDisabled: colors.surface,
    onSurfaceDisabled: colors.steel,
    outline: colors.outline,
    outlineVariant: colors.outline,
    inverseSurface: colors.outline,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    backdrop: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surfaceRaised,
      level5: colors.surfaceRaised,
    },
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.outline,
  },
};
