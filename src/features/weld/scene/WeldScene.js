import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { colors } from '../../../common/theme/theme.js';
import { SceneCanvas } from '../../../components/coupon-scene/SceneCanvas.js';
import { TipMarker } from './TipMarker.js';
import { createWeldStage } from './weldStage.js';

/** The scene fills the screen 30 times a second. On a 3x screen this leaves 44% of the pixels to shade. */
const MAX_PIXEL_RATIO = 2;

/**
 * The view through the hood. It polls `frame` and draws only when that has changed.
 *
 * @param {object} props
 * @param {import('../session/passAttempt.js').WeldFrame} props.frame
 * @param {{ top: number, bottom: number }} props.insets The pixels that other views cover.
 */
export function WeldScene({
  setup,
  machine,
  passRun,
  frame,
  isCoachingOn,
  isActive,
  isReviewing = false,
  insets: { top, bottom },
  onTipVisibilityChange,
  style,
}) {
  const isMotionReduced = useReducedMotion();
  const tipPlacement = useSharedValue(null);
  const [tipMode, setTipMode] = useState('aiming');
  const stage = useMemo(() => createWeldStage(setup, passRun), [setup, passRun]);

  useEffect(() => {
    stage.setOptions({
      frame,
      shade: machine.shade,
      insets: { top, bottom },
      isCoachingOn,
      isReviewing,
      isMotionReduced,
      onTipPlacement: (placement) => tipPlacement.set(placement),
      onTipModeChange: setTipMode,
    });
  }, [stage, frame, machine.shade, top, bottom, isCoachingOn, isReviewing, isMotionReduced, tipPlacement]);

  const isTipVisible = tipMode !== 'out_of_view';
  useEffect(() => {
    onTipVisibilityChange?.(isTipVisible);
  }, [isTipVisible, onTipVisibilityChange]);

  return (
    <View aria-hidden style={[styles.scene, style]}>
      <SceneCanvas stage={stage} isPolling={isActive} maxPixelRatio={MAX_PIXEL_RATIO} />
      <TipMarker placement={tipPlacement} mode={tipMode} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: colors.background, overflow: 'hidden', pointerEvents: 'none' },
});
