import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../common/theme/theme.js';

const RING_RADIUS = 92;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const BUBBLE_RADIUS = 15;
const TARGET_RADIUS = 34;
const MAX_BUBBLE_OFFSET = 64;

/** A round spirit level. The bubble fits inside the target while the tilt is within `toleranceDeg`. */
export function BubbleLevel({ tiltDeg, toleranceDeg, progress = 0 }) {
  const totalTiltDeg = Math.hypot(...tiltDeg);
  const isLevel = totalTiltDeg <= toleranceDeg;
  const offsetPerDeg = Math.min(
    (TARGET_RADIUS - BUBBLE_RADIUS) / toleranceDeg,
    MAX_BUBBLE_OFFSET / totalTiltDeg,
  );
  // The bubble moves to the high side: up for a raised top edge, left for a lowered right edge.
  const [bubbleY, bubbleX] = tiltDeg.map((angleDeg) => -angleDeg * offsetPerDeg);
  const bubbleColor = isLevel ? colors.success : colors.warning;
  return (
    <View
      accessible
      role="img"
      aria-label={isLevel ? 'The phone is level' : `The phone is tilted ${Math.round(totalTiltDeg)} degrees`}
      style={styles.container}
    >
      <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
        <Circle r={RING_RADIUS} fill={colors.surface} stroke={colors.outline} strokeWidth={7} />
        {progress > 0 && (
          <Circle
            r={RING_RADIUS}
            fill="none"
            stroke={colors.accent}
            strokeWidth={7}
            strokeLinecap="round"
            strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
            transform="rotate(-90)"
          />
        )}
        <Circle r={60} fill="none" stroke={colors.outline} />
        <Path d="M-80 0h46M34 0h46M0-80v46M0 34v46" stroke={colors.outline} strokeWidth={1.5} />
        <Circle
          r={TARGET_RADIUS}
          fill="none"
          stroke={isLevel ? colors.success : colors.steel}
          strokeWidth={2}
        />
        <Circle cx={bubbleX} cy={bubbleY} r={BUBBLE_RADIUS + 6} fill={bubbleColor} opacity={0.18} />
        <Circle cx={bubbleX} cy={bubbleY} r={BUBBLE_RADIUS} fill={bubbleColor} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 260 },
});
