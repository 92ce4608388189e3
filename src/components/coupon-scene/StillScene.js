import { useMemo } from 'react';
import { View } from 'react-native';
import { SceneCanvas } from './SceneCanvas.js';

/** A picture of `geometry` on a transparent background. It takes no touches. */
export function StillScene({ createStage, geometry, testID, style }) {
  const stage = useMemo(() => createStage(geometry), [createStage, geometry]);
  return (
    <View aria-hidden testID={testID} style={[style, { pointerEvents: 'none' }]}>
      <SceneCanvas stage={stage} />
    </View>
  );
}
