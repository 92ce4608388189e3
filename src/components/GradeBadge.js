import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, GRADE_TONES } from '../common/theme/theme.js';
import { Text } from './Text.js';

/** A null `grade` draws an empty dashed outline. */
export function GradeBadge({ grade, size = 46 }) {
  const frameStyle = [styles.frame, { width: size, height: size, borderRadius: size * 0.24 }];
  if (!grade) return <View accessible role="img" aria-label="No grade" style={[frameStyle, styles.empty]} />;

  const tone = GRADE_TONES[grade];
  return (
    <View
      accessible
      role="img"
      aria-label={`Grade ${grade}`}
      style={[frameStyle, { borderColor: colors[tone], backgroundColor: applyOpacity(colors[tone], 0.1) }]}
    >
      <Text
        variant="display"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.66, lineHeight: size * 0.8 }}
      >
        {grade}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  empty: { borderColor: colors.outline, borderStyle: 'dashed' },
});
