import { StyleSheet, View } from 'react-native';
import { computeRamp } from '../common/math/scalar.js';
import { colors } from '../common/theme/theme.js';

const TRACK_HEIGHT = 5;
const THUMB_SIZE = 18;

/** Draws a SliderArea's track and thumb. `band` is the `{ min, max }` that is marked as suggested. */
export function SliderTrack({ range, band, value }) {
  const getPercent = (rangeValue) => 100 * computeRamp(rangeValue, range.min, range.max);
  return (
    <View style={styles.track}>
      <View
        style={[styles.band, { left: `${getPercent(band.min)}%`, right: `${100 - getPercent(band.max)}%` }]}
      />
      <View style={[styles.thumb, { left: `${getPercent(value)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, backgroundColor: colors.outline },
  band: { position: 'absolute', height: TRACK_HEIGHT, backgroundColor: colors.success },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
});
