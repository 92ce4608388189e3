import { createTouchOff } from './touchOff.js';

export function createScaleEstimator({ poseFilter, imuHistory }) {
  const { pose } = poseFilter;
  let touchOff = createTouchOff(imuHistory);
  const estimator = {
    isMeasured: false,
    progress: 0,
    addHeight,
    handleKeyframeLoss() {},
    restartTouchOff,
    finishTouchOff,
  };

  function addHeight(frameTimeS, heightMm) {
    if (!touchOff) return;
    const fit = touchOff.addHeight(frameTimeS, heightMm, pose);
    if (fit) poseFilter.applyTouchOff(fit);
    estimator.progress = Math.max(estimator.progress, touchOff.getProgress());
    if (estimator.progress === 1) estimator.isMeasured = true;
  }

  function restartTouchOff() {
    touchOff = createTouchOff(imuHistory);
    estimator.progress = 0;
    estimator.isMeasured = false;
  }

  function finishTouchOff() {
    touchOff = null;
  }

  return estimator;
}
