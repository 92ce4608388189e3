// A single camera sees motion only in multiples of its height. This module supplies the height: measured by
// the touch-off if possible, and otherwise assumed to be the last working height.

import { isInRange } from '../math/scalar.js';
import { createTouchOff } from './touchOff.js';

// The hand has settled in the grip when it stays within this fraction of its height for this long.
const SETTLING_TIME_S = 0.5;
const MAX_SETTLED_EXCURSION_RATIO = 0.06;
const WORKING_HEIGHT_RANGE_MM = { min: 80, max: 500 };

export function createScaleEstimator({ poseFilter, imuHistory, travelHistory }) {
  const { pose } = poseFilter;
  let touchOff = createTouchOff(imuHistory);
  let isTouchOffFinished = false;
  let workingHeightMm = pose.heightMm;
  /** Since when the height has been arbitrary, or null once it is assumed or measured. */
  let unscaledSinceS = -Infinity;

  const estimator = {
    isMeasured: false,
    progress: 0,
    addHeight,
    invalidateScale,
    restartTouchOff,
    finishTouchOff,
  };

  function listenForDips(frameTimeS, heightMm) {
    const fit = touchOff.addHeight(frameTimeS, heightMm, pose);
    if (fit) {
      poseFilter.applyTouchOff(fit);
      unscaledSinceS = null;
    }
    estimator.progress = Math.max(estimator.progress, touchOff.getProgress());
    estimator.isMeasured = estimator.progress === 1;
    if (estimator.isMeasured && isTouchOffFinished) touchOff = null;
  }

  function updateWorkingHeight() {
    if (travelHistory.getExcursionMm(SETTLING_TIME_S) > MAX_SETTLED_EXCURSION_RATIO * pose.heightMm) return;
    if (unscaledSinceS === null) {
      if (pose.isScaleFitted && isInRange(pose.heightMm, WORKING_HEIGHT_RANGE_MM))
        workingHeightMm = pose.heightMm;
    } else if (pose.timeS - unscaledSinceS > SETTLING_TIME_S) {
      const scaleFactor = workingHeightMm / pose.heightMm;
      poseFilter.multiplyScale(scaleFactor);
      touchOff?.multiplyScale(scaleFactor);
      unscaledSinceS = null;
    }
  }

  /** Call when the phone was moved while the camera saw nothing. Dips then measure the scale again. */
  function invalidateScale() {
    if (touchOff || estimator.isMeasured) touchOff = createTouchOff(imuHistory);
    estimator.isMeasured = false;
    estimator.progress = 0;
    unscaledSinceS = pose.timeS;
    poseFilter.assumeHeight(workingHeightMm);
  }

  function addHeight(frameTimeS, heightMm) {
    if (touchOff) listenForDips(frameTimeS, heightMm);
    updateWorkingHeight();
  }

  function restartTouchOff() {
    touchOff = createTouchOff(imuHistory);
    isTouchOffFinished = false;
    invalidateScale();
  }

  function finishTouchOff() {
    // After a skip, the assumed height is that of the grip that the phone is in now.
    if (!isTouchOffFinished && !pose.isScaleFitted) poseFilter.multiplyScale(workingHeightMm / pose.heightMm);
    isTouchOffFinished = true;
    touchOff = null;
  }

  return estimator;
}
