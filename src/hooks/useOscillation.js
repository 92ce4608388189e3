import { useEffect } from 'react';
import {
  cancelAnimation,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Returns a shared value that eases from 0 to 1 and back at `frequencyHz`. With reduced motion it stays 0. */
export function useOscillation(frequencyHz) {
  const phase = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (isMotionReduced) return undefined;
    const halfPeriodMs = 500 / frequencyHz;
    phase.set(withRepeat(withTiming(1, { duration: halfPeriodMs }), -1, true));
    return () => cancelAnimation(phase);
  }, [frequencyHz, isMotionReduced, phase]);
  return phase;
}
