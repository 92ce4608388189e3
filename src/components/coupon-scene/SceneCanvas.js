import { Canvas, useFrame, useThree } from '@react-three/fiber/native';
import { memo, useEffect } from 'react';
import { useServices } from '../../hooks/useServices.js';

// Canvas spreads its style, so this must be a plain object.
const CANVAS_STYLE = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

function StageRenderer({ stage }) {
  const { appState } = useServices();
  const size = useThree((state) => state.size);
  const invalidate = useThree((state) => state.invalidate);

  useEffect(() => stage.connect(invalidate), [stage, invalidate]);
  useEffect(() => stage.setSize(size), [stage, size]);
  useEffect(() => appState.subscribe((isActive) => isActive && stage.requestDraw()), [appState, stage]);

  // A positive priority turns off fiber's own rendering, so the stage decides which frames are drawn.
  useFrame(({ gl }, elapsedS) => stage.renderFrame(gl, elapsedS), 1);
  return null;
}

/**
 * Fills its parent with a stage (stages/stage.js). Fiber mounts the canvas's children again for each
 * new GL context, which redraws the stage after a lost context or a re-created surface.
 *
 * @param {{ isPolling?: boolean }} props With `isPolling`, the stage is updated on every display frame.
 */
export const SceneCanvas = memo(function SceneCanvas({ stage, isPolling = false }) {
  return (
    <Canvas frameloop={isPolling ? 'always' : 'demand'} pointerEvents="none" style={CANVAS_STYLE}>
      <StageRenderer stage={stage} />
    </Canvas>
  );
});
