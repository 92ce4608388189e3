import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { sizes, spacing } from '../../common/theme/theme.js';
import { MM_PER_INCH } from '../../common/units/conversions.js';
import { IconButton } from '../IconButton.js';
import { Row } from '../Row.js';
import { SceneCanvas } from './SceneCanvas.js';
import { createOrbitStage, ZOOM_RANGE } from './stages/orbitStage.js';

const BUTTON_ZOOM_FACTOR = 2;
const BUTTON_SLIDE_PX = 160;
const BUTTON_ROW_HEIGHT_PX = sizes.touchTarget + spacing.sm;

function createOrbitGesture(stage) {
  const panGesture = Gesture.Pan()

    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) =>
      numberOfPointers > 1 ? stage.slideView(changeX, changeY) : stage.rotateView(changeX, changeY),
    );
  const pinchGesture = Gesture.Pinch()
    .withTestId('coupon-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => stage.multiplyZoom(scaleChange));
  return Gesture.Simultaneous(panGesture, pinchGesture);
}

function SlideButtons({ stage }) {
  return (
    <Row justify="space-between" style={[styles.overlay, styles.slideButtons]}>
      <IconButton
        isFilled
        icon="chevron-left"
        label="Look left"
        onPress={() => stage.slideView(BUTTON_SLIDE_PX, 0)}
      />
      <IconButton
        isFilled
        icon="chevron-right"
        label="Look right"
        onPress={() => stage.slideView(-BUTTON_SLIDE_PX, 0)}
      />
    </Row>
  );
}

function ViewButtons({ stage, zoom }) {
  return (
    <Row justify="center" style={[styles.overlay, styles.viewButtons]}>
      <IconButton isFilled icon="flip-vertical" label="Turn over" onPress={stage.turnCouponOver} />
      <IconButton isFilled icon="rotate-360" label="Rotate" onPress={stage.rotateOneStep} />
      <IconButton
        isFilled
        icon="magnify-minus-outline"
        label="Zoom out"
        isDisabled={zoom <= ZOOM_RANGE.min}
        onPress={() => stage.multiplyZoom(1 / BUTTON_ZOOM_FACTOR)}
      />
      <IconButton
        isFilled
        icon="magnify-plus-outline"
        label="Zoom in"
        isDisabled={zoom >= ZOOM_RANGE.max}
        onPress={() => stage.multiplyZoom(BUTTON_ZOOM_FACTOR)}
      />
      <IconButton isFilled icon="fit-to-screen-outline" label="Reset view" onPress={stage.resetView} />
    </Row>
  );
}

/**
 * The coupon in the hand: one finger turns it, two fingers zoom and slide it.
 *
 * @param {{ cutAtIn?: number | null }} props Where the coupon is cut open; null leaves it whole.
 */
export function CouponViewer({ geometry, cutAtIn = null, style }) {
  const isMotionReduced = useReducedMotion();
  const [zoom, setZoom] = useState(ZOOM_RANGE.min);
  const stage = useMemo(
    () =>
      createOrbitStage(geometry, {
        bottomInsetPx: BUTTON_ROW_HEIGHT_PX,
        isMotionReduced,
        onZoomChange: setZoom,
      }),
    [geometry, isMotionReduced],
  );
  const gesture = useMemo(() => createOrbitGesture(stage), [stage]);

  useEffect(() => stage.setCut(cutAtIn === null ? null : cutAtIn * MM_PER_INCH), [stage, cutAtIn]);

  return (
    <View style={style}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={cutAtIn === null ? '3D coupon' : '3D coupon, cut open'}
          testID="coupon-viewer"
          style={StyleSheet.absoluteFill}
        >
          <SceneCanvas stage={stage} />
        </View>
      </GestureDetector>
      {zoom > ZOOM_RANGE.min && cutAtIn === null && <SlideButtons stage={stage} />}
      <ViewButtons stage={stage} zoom={zoom} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: spacing.sm, right: spacing.sm, pointerEvents: 'box-none' },
  slideButtons: { top: spacing.sm },
  viewButtons: { bottom: spacing.sm },
});
