import { StyleSheet, View } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '../../../common/theme/theme.js';
import { RUN_VARIABLES } from '../../../common/welding/run/bands.js';
import { useLayoutSize } from '../../../hooks/useLayoutSize.js';
import { useSharedReading } from '../session/useSessionValues.js';

const TRACK_HEIGHT = 4;
const NEEDLE_WIDTH = 4;
const NEEDLE_HEIGHT = 14;

/** A needle on a track whose middle third is the target band. */
export function BandMeter({ session, variable, band, tone }) {
  const reading = useSharedReading(session, RUN_VARIABLES[variable].field);
  const [size, handleLayout] = useLayoutSize();
  const travelPx = size ? size.widthPx - NEEDLE_WIDTH : 0;
  const trackMin = 2 * band.min - band.max;
  const trackMax = 2 * band.max - band.min;
  const needleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(reading.get(), [trackMin, trackMax], [0, travelPx], Extrapolation.CLAMP) },
    ],
  }));
  return (
    <View onLayout={handleLayout} style={styles.meter}>
      <View style={styles.track}>
        <View style={styles.band} />
      </View>
      <Animated.View
        testID={`needle-${variable}`}
        style={[styles.needle, { backgroundColor: colors[tone] }, needleStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: NEEDLE_HEIGHT, justifyContent: 'center' },
  track: { alignItems: 'center', borderRadius: TRACK_HEIGHT / 2, backgroundColor: colors.outline },
  band: { width: '33.3%', height: TRACK_HEIGHT, backgroundColor: colors.success },
  needle: {
    position: 'absolute',
    width: NEEDLE_WIDTH,
    height: NEEDLE_HEIGHT,
    borderRadius: NEEDLE_WIDTH / 2,
  },
});
