import { useId } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../common/theme/theme.js';
import { useScrollOverflow } from '../hooks/useScrollOverflow.js';
import { Icon } from './Icon.js';

const CUE_HEIGHT = 36;

/** Fades the bottom of its parent and points down, to show that there is more to scroll to. */
function OverflowCue() {
  const gradientId = useId();
  return (
    <View testID="overflow-cue" style={styles.cue}>
      <Svg aria-hidden width="100%" height={CUE_HEIGHT} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.45" stopColor={colors.background} stopOpacity={0.8} />
            <Stop offset="0.7" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Icon name="chevron-down" size={20} />
    </View>
  );
}

/**
 * A vertical ScrollView on the screen's background, with an OverflowCue until its end is reached.
 * Pass `hasCue={false}` where it reaches the bottom of the screen, which the home indicator occupies.
 */
export function ScrollArea({ hasCue = true, style, contentStyle, children }) {
  const [hasOverflow, scrollProps] = useScrollOverflow();
  return (
    <View style={[styles.area, style]}>
      <ScrollView
        {...scrollProps}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
      {hasCue && hasOverflow && <OverflowCue />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexShrink: 1 },
  cue: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -4,
    height: CUE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
