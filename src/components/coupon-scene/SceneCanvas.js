import { Canvas, useFrame, useThree } from '@react-three/fiber/native';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { createDrawThrottle } from './drawThrottle.js';
import { RetryBoundary } from './RetryBoundary.js';

/** The GL surface takes its new size some time after layout, with no event, and that clears it. */
const SURFACE_RESIZE_DELAY_MS = 200;

/** expo-gl always renders at the screen's density, so a lower one takes a smaller view, scaled up. */
function createCanvasStyle(scale) {
  const size = `${100 / scale}%`;
  return {
    position: 'absolute',
    top: 0,
    left: 0,
    width: size,
    height: size,
    transformOrigin: 'top left',
    transform: [{ scale }],
  };
}

function createThrottledRenderer(renderer) {
  const throttle = createDrawThrottle({
    // Only a context that has a GL thread has flushEXP.
    waitForGlThread: () => renderer.getContext().flushEXP?.(),
    getTimeMs: () => performance.now(),
  });
  return {
    isDrawAllowed: throttle.isDrawAllowed,
    render(scene, camera) {
      throttle.waitForPreviousDraw();
      renderer.render(scene, camera);
    },
  };
}

function StageRenderer({ stage, scale }) {
  const { appState } = useServices();
  const size = useThree((state) => state.size);
  const invalidate = useThree((state) => state.invalidate);

  const gl = useThree((state) => state.gl);
  const renderer = useMemo(() => createThrottledRenderer(gl), [gl]);
  const drawnStageRef = useRef(null);

  useEffect(() => () => drawnStageRef.current?.freeResources(), []);
  useEffect(() => stage.connectCanvas(invalidate), [stage, invalidate]);
  useEffect(() => {
    stage.setSize({ width: size.width * scale, height: size.height * scale });
    const timeoutId = setTimeout(stage.requestDraw, SURFACE_RESIZE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [stage, size, scale]);
  useEffect(() => appState.subscribe((isActive) => isActive && stage.requestDraw()), [appState, stage]);

  // A positive priority turns off fiber's own rendering, so the stage decides which frames are drawn.
  useFrame((_state, elapsedS) => {
    const hasDrawn = stage.renderFrame(renderer, elapsedS, renderer.isDrawAllowed());
    if (!hasDrawn || drawnStageRef.current === stage) return;
    // Freeing the previous stage only now lets this one take over its compiled shaders.
    drawnStageRef.current?.freeResources();
    drawnStageRef.current = stage;
  }, 1);
  return null;
}

/**
 * Fills its parent with a stage (stages/stage.js). Fiber mounts the canvas's children again for each
 * new GL context, which redraws the stage after a lost context or a re-created surface.
 *
 * @param {object} props
 * @param {boolean} [props.isPolling] Calls the stage's `onFrame` on every display frame.
 * @param {number} [props.maxPixelRatio] Limits the pixels drawn per point.
 */
export const SceneCanvas = memo(function SceneCanvas({ stage, isPolling = false, maxPixelRatio = Infinity }) {
  const scale = Math.max(1, PixelRatio.get() / maxPixelRatio);
  const [canvasKey, setCanvasKey] = useState(0);
  const contextRef = useRef(null);

  // Fiber destroys the previous context when it gets a new one. A restored context is both, so it is replaced.
  function handleCreated({ gl }) {
    if (gl.getContext() === contextRef.current) setCanvasKey((key) => key + 1);
    contextRef.current = gl.getContext();
  }

  // Android destroys a covered screen's context. If that happens before three has read it, three throws.
  return (
    <RetryBoundary>
      <Canvas
        key={canvasKey}
        onCreated={handleCreated}
        frameloop={isPolling ? 'always' : 'demand'}
        pointerEvents="none"
        style={createCanvasStyle(scale)}
      >
        <StageRenderer stage={stage} scale={scale} />
      </Canvas>
    </RetryBoundary>
  );
});
