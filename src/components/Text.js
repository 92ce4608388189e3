import { Children } from 'react';
import { Text as NativeText } from 'react-native';
import { colors, MAX_FONT_SCALE, textStyles } from '../common/theme/theme.js';
import { attachUnits } from '../common/units/attachUnits.js';

/** `variant` is a key of the theme's `textStyles`, and `tone` a key of its `colors`. */
export function Text({ variant = 'body', tone = 'text', align, style, children, ...textProps }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[tone], textAlign: align }, style]}
      {...textProps}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? attachUnits(child) : child))}
    </NativeText>
  );
}
