import { useMemo } from 'react';
import { View } from 'react-native';
import { SceneCanvas } from './SceneCanvas.js';
import { createOrbitStage } from './stages/orbitStage.js';

/** A still three-quarter view of a coupon, on a transparent background. */
export function CouponScene({ geometry, style }) {
  const stage = useMemo(() => createOrbitStage(geometry), [geometry]);
  return (
    <View aria-hidden testID="coupon-scene" style={[style, { pointerEvents: 'none' }]}>
      <SceneCanvas stage={stage} />
    </View>
  );
}
