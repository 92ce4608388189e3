import { createWeldStage } from '../../src/features/weld/scene/weldStage.js';

export const FRAME_DURATION_S = 1 / 30;
const NULL_RENDERER = { render: () => {} };

/** Returns a function that does the Weld scene's CPU work for the current `frame`, without drawing it. */
export function createSceneUpdater(setup, { passRun, frame }) {
  const stage = createWeldStage(setup, passRun);
  stage.setSize({ width: 390, height: 844 });
  stage.setOptions({
    frame,
    shade: setup.machine.shade,
    insets: { top: 0, bottom: 0 },
    isCoachingOn: true,
    onTipPlacement: () => {},
    onTipModeChange: () => {},
  });
  return () => stage.renderFrame(NULL_RENDERER, FRAME_DURATION_S);
}
