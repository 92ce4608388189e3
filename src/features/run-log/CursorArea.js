import { StyleSheet, View } from 'react-native';
import { colors } from '../../common/theme/theme.js';
import { BEAD_RANGE_IN } from '../../components/bead-slider/BeadSlider.js';
import { getBeadPercent } from '../../components/bead-slider/BeadTrack.js';
import { SliderArea } from '../../components/SliderArea.js';

const DOT_SIZE = 12;

/** Draws the cut's position over `children`, and moves it on a tap or a drag. */
export function CursorArea({ distanceIn, dotYPx = null, children, ...sliderProps }) {
  return (
    <SliderArea range={BEAD_RANGE_IN} value={distanceIn} {...sliderProps}>
      {children}
      <View style={[styles.cursor, { left: getBeadPercent(distanceIn) }]}>
        <View style={styles.line} />
        {dotYPx !== null && <View style={[styles.dot, { top: dotYPx - DOT_SIZE / 2 }]} />}
      </View>
    </SliderArea>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    alignItems: 'center',
  },
  line: { flex: 1, width: 2, backgroundColor: colors.accent },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
});
