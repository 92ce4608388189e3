import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { colors } from '../../../common/theme/theme.js';
import { getGripPitchDeg } from '../../../common/tracking/torch/grip.js';
import { AimedPhone, Surface } from '../../../components/grip-illustration/DiagramParts.js';
import { TravelArrow } from '../../../components/grip-illustration/Panel.js';
import { useOscillation } from '../../../hooks/useOscillation.js';

/** The rate that the tracker's scale fit is designed for. */
const DIP_FREQUENCY_HZ = 1.3;
const DIP_DEPTH = 14;
const VIEW_SIZE = 160;
const RING_WIDTH = 5;
const RING_RADIUS = (VIEW_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const SURFACE_OFFSET = 44;

/** By the grip's pitch. Each camera axis ends inside the surface, which is drawn over it. */
const PHONE_POSES = {
  0: { target: { x: -4, y: 54 }, distance: 88, elbow: { x: 84, y: 18 } },
  45: { target: { x: -72, y: 54 }, distance: 120, elbow: { x: 84, y: 18 } },
  90: { target: { x: -54, y: -2 }, distance: 88, elbow: { x: 66, y: 84 } },
};

function Layer({ children }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-VIEW_SIZE / 2} ${-VIEW_SIZE / 2} ${VIEW_SIZE} ${VIEW_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

function ProgressRing({ progress, tone }) {
  return (
    <G transform="rotate(-90)" fill="none" strokeWidth={RING_WIDTH}>
      <Circle r={RING_RADIUS} stroke={colors.outline} />
      <Circle
        r={RING_RADIUS}
        stroke={colors[tone]}
        strokeLinecap="round"
        strokeDasharray={`${progress * RING_LENGTH} ${RING_LENGTH}`}
      />
    </G>
  );
}

function useDipStyle(isWall, depthPx) {
  const dip = useOscillation(DIP_FREQUENCY_HZ);
  return useAnimatedStyle(() => ({
    transform: [isWall ? { translateX: -depthPx * dip.get() } : { translateY: depthPx * dip.get() }],
  }));
}

/** A phone that dips at the pace to copy, inside a ring that shows `progress` from 0 to 1. */
export function TouchOffDial({ setup, progress, tone, sizePx }) {
  const pitchDeg = getGripPitchDeg(setup);
  const isWall = setup.position === 'vertical_up';
  const dipStyle = useDipStyle(isWall, (sizePx * DIP_DEPTH) / VIEW_SIZE);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Touch-off"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * progress)}
      style={[styles.dial, { width: sizePx, height: sizePx, borderRadius: sizePx / 2 }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, dipStyle]}>
        <Layer>
          <AimedPhone {...PHONE_POSES[pitchDeg]} tiltDeg={pitchDeg} />
        </Layer>
      </Animated.View>
      <Layer>
        <G transform={`rotate(${isWall ? 90 : 0})`}>
          <Rect
            x={-VIEW_SIZE / 2}
            y={SURFACE_OFFSET}
            width={VIEW_SIZE}
            height={VIEW_SIZE}
            fill={colors.surface}
          />
          <Surface x={0} y={SURFACE_OFFSET} />
          <TravelArrow x={-46} y={-14} length={18} directionDeg={90} />
          <TravelArrow x={-46} y={-14} length={18} directionDeg={-90} />
        </G>
        <ProgressRing progress={progress} tone={tone} />
      </Layer>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { overflow: 'hidden', backgroundColor: colors.surface },
});
