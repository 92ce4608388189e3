import { StyleSheet, View } from 'react-native';
import { computeRamp } from '../common/math/scalar.js';
import { colors } from '../common/theme/theme.js';

const TRACK_HEIGHT = 6;
// A narrow thumb leaves the band visible on both sides of it.
const THUMB_WIDTH = 7;
const THUMB_HEIGHT = 22;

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
    top: (TRACK_HEIGHT - THUMB_HEIGHT) / 2,
    width: THUMB_WIDTH,
    height: THUMB_HEIGHT,
    marginLeft: -THUMB_WIDTH / 2,
    borderRadius: THUMB_WIDTH / 2,
    backgroundColor: colors.text,
  },
});
