import { blendView, isViewSettled } from './orbitViews.js';

const EASING_TIME_CONSTANT_S = 0.09;

/** The first frame after an idle period reports the whole period, which would skip the animation. */
const MAX_FRAME_DURATION_S = 0.06;

/** Eases `view`, an OrbitView, toward `goal`. Both are mutated in place. */
export function createViewAnimation({ view, goal, isMotionReduced, requestDraw }) {
  let isAnimating = false;

  function jumpToGoal() {
    blendView(view, goal, 1);
    isAnimating = false;
    requestDraw();
  }

  function animateToGoal() {
    isAnimating = true;
    requestDraw();
  }

  function advanceAnimation(elapsedS) {
    if (!isAnimating) return;
    blendView(view, goal, 1 - Math.exp(-Math.min(elapsedS, MAX_FRAME_DURATION_S) / EASING_TIME_CONSTANT_S));
    if (isMotionReduced || isViewSettled(view, goal)) jumpToGoal();
    else requestDraw();
  }

  return { jumpToGoal, animateToGoal, advanceAnimation };
}
