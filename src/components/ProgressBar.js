import { StyleSheet, View } from 'react-native';
import { clampValue } from '../common/math/scalar.js';
import { colors } from '../common/theme/theme.js';

const HEIGHT = 6;

/** `progress` is from 0 to 1. */
export function ProgressBar({ label, progress, tone = 'accent' }) {
  const percent = Math.round(100 * clampValue(progress, 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: HEIGHT / 2, backgroundColor: colors.outline },
  fill: { height: HEIGHT, borderRadius: HEIGHT / 2 },
});
