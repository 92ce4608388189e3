import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { clampValue } from '../../../common/math/scalar.js';
import { colors, spacing } from '../../../common/theme/theme.js';
import { getJointAxes } from '../../../common/tracking/torch/grip.js';
import { formatDistance } from '../../../common/units/format.js';
import { COUPON_LENGTH_IN } from '../../../common/welding/beadGeometry.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useLayoutSize } from '../../../hooks/useLayoutSize.js';
import { useUnits } from '../../../hooks/useUnits.js';
import { useDisplayValue, useSharedReading } from '../session/useSessionValues.js';

const TRACK_HEIGHT = 6;

/** The tip's position along the joint. On a flat weld the bar fills in the direction of travel. */
export function JointProgress({ session }) {
  const units = useUnits();
  const { distIn } = useDisplayValue(session, 'readings');
  const distanceText = formatDistance(clampValue(distIn, 0, COUPON_LENGTH_IN), units).text;
  const isLeftward = getJointAxes(session.setup).travel.x < 0;

  const sharedDistanceIn = useSharedReading(session, 'distIn');
  const [size, handleLayout] = useLayoutSize();
  const widthPx = size?.widthPx ?? 0;
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: widthPx * clamp(sharedDistanceIn.get() / COUPON_LENGTH_IN, 0, 1) }],
  }));

  return (
    <View accessible aria-label={`Along the joint: ${distanceText}`} style={styles.progress}>
      <View onLayout={handleLayout} style={[styles.track, isLeftward && styles.mirrored]}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <Row justify="space-between" style={isLeftward && styles.reversed}>
        <Text variant="small" tone="textMuted">
          Start
        </Text>
        <Text variant="small">{distanceText}</Text>
        <Text variant="small" tone="textMuted">
          {formatDistance(COUPON_LENGTH_IN, units).text}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  track: { borderRadius: TRACK_HEIGHT / 2, overflow: 'hidden', backgroundColor: colors.outline },
  fill: {
    left: '-100%',
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.accent,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  reversed: { flexDirection: 'row-reverse' },
});
