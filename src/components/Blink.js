import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useOscillation } from '../hooks/useOscillation.js';

const FREQUENCY_HZ = 1;
const FADE_DEPTH = 0.7;

/** Fades `children` out and in. With reduced motion they stay opaque. */
export function Blink({ style, children }) {
  const phase = useOscillation(FREQUENCY_HZ);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: 1 - FADE_DEPTH * phase.get() }));
  return <Animated.View style={[style, opacityStyle]}>{children}</Animated.View>;
}
