import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampValue, computeRamp, interpolateLinear, roundToStep } from '../common/math/scalar.js';
import { sizes } from '../common/theme/theme.js';

const DRAG_THRESHOLD_PX = 6;
const SCROLL_THRESHOLD_PX = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Maps taps and horizontal drags across `children` to a value. Vertical drags still scroll the screen.
 *
 * @param {{ range: { min: number, max: number, step: number } }} props
 */
export function SliderArea({ label, range, value, valueText, onChange, style, children }) {
  const [widthPx, setWidthPx] = useState(1);

  function changeValue(rawValue) {
    const nextValue = clampValue(roundToStep(rawValue, range.step), range.min, range.max);
    if (nextValue !== value) onChange(nextValue);
  }

  function handleTouch({ x }) {
    changeValue(interpolateLinear(range.min, range.max, computeRamp(x, 0, widthPx)));
  }

  function handleAccessibilityAction({ nativeEvent }) {
    changeValue(value + (nativeEvent.actionName === 'increment' ? range.step : -range.step));
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
    .failOffsetY([-SCROLL_THRESHOLD_PX, SCROLL_THRESHOLD_PX])
    .onUpdate(handleTouch)
    .onEnd(handleTouch);
  const tapGesture = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD_PX).onStart(handleTouch);

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
      <View
        accessible
        // On iOS, role="slider" sets no trait, so VoiceOver could not change the value.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidthPx(nativeEvent.layout.width)}
        style={[styles.area, style]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
