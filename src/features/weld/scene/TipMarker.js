import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { applyOpacity, colors } from '../../../common/theme/theme.js';
import { Blink } from '../../../components/Blink.js';
import { Icon } from '../../../components/Icon.js';
import { TIP_MARKER_RADIUS_PX } from './tipPlacement.js';

const RING_DIAMETER_PX = 30;

/**
 * A blinking ring around the wire's end until the first strike, and a blinking arrow at the view's edge
 * while the tip is out of view.
 *
 * @param {{ mode: 'aiming' | 'hidden' | 'out_of_view' }} props `placement` is a shared TipPlacement or null.
 */
export function TipMarker({ placement, mode }) {
  const placementStyle = useAnimatedStyle(() => {
    const current = placement.get();
    if (!current) return { opacity: 0 };
    const { xPx, yPx, angleRad } = current;
    return {
      opacity: 1,
      transform: [{ translateX: xPx }, { translateY: yPx }, { rotate: `${angleRad}rad` }],
    };
  });

  return (
    <Animated.View testID="tip-marker" style={[styles.marker, placementStyle]}>
      {mode === 'aiming' && (
        <Blink>
          <View style={styles.ring} />
        </Blink>
      )}
      {mode === 'out_of_view' && (
        <Blink style={styles.arrow}>
          <Icon name="arrow-right-bold" tone="onAccent" />
        </Blink>
      )}
    </Animated.View>
  );
}

const circleStyle = {
  width: 2 * TIP_MARKER_RADIUS_PX,
  height: 2 * TIP_MARKER_RADIUS_PX,
  borderRadius: TIP_MARKER_RADIUS_PX,
  alignItems: 'center',
  justifyContent: 'center',
};

const styles = StyleSheet.create({
  marker: { ...circleStyle, position: 'absolute', left: -TIP_MARKER_RADIUS_PX, top: -TIP_MARKER_RADIUS_PX },
  arrow: { ...circleStyle, backgroundColor: colors.accent },
  ring: {
    width: RING_DIAMETER_PX,
    height: RING_DIAMETER_PX,
    borderRadius: RING_DIAMETER_PX / 2,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.16),
  },
});
