// A single camera sees motion only in multiples of its height. This module supplies the height: measured by
// the touch-off if possible, and otherwise assumed to be the last working height.

import { interpolateLinear, isInRange } from '../math/scalar.js';
import { multiplyScale, setHeight } from './fusion/poseEstimate.js';
import { createTouchOff } from './touchOff.js';

// The hand has settled in the grip when it stays within this fraction of its height for this long.
const SETTLING_TIME_S = 0.5;
const MAX_SETTLED_EXCURSION_RATIO = 0.06;
/** Averages the dips out over about 1.3 s at 30 frames a second. */
const MEAN_HEIGHT_FRAME_WEIGHT = 0.025;
/** Outside this range the phone is not in the grip, so its height is not remembered. */
const WORKING_HEIGHT_RANGE_MM = { min: 80, max: 500 };

export function createScaleEstimator({ poseFilter, imuHistory, travelHistory }) {
  const { pose } = poseFilter;
  let touchOff = createTouchOff(imuHistory);
  let isTouchOffFinished = false;
  let meanHeightMm = pose.heightMm;
  /** Since when the height has been arbitrary, or null once it is assumed or measured. */
  let unscaledSinceS = -Infinity;

  const estimator = {
    isMeasured: false,
    progress: 0,
    workingHeightMm: pose.heightMm,
    addHeight,
    assumeWorkingHeight,
    invalidateScale,
    restartTouchOff,
    finishTouchOff,
  };

  function setWorkingHeight(heightMm) {
    if (isInRange(heightMm, WORKING_HEIGHT_RANGE_MM)) estimator.workingHeightMm = heightMm;
  }

  function updateTouchOff(frameTimeS, heightMm) {
    meanHeightMm = interpolateLinear(meanHeightMm, heightMm, MEAN_HEIGHT_FRAME_WEIGHT);
    const fit = touchOff.addHeight(frameTimeS, heightMm, pose);
    if (fit) {
      poseFilter.applyTouchOff(fit);
      meanHeightMm *= fit.scaleFactor;
      setWorkingHeight(meanHeightMm);
      unscaledSinceS = null;
    }
    estimator.progress = Math.max(estimator.progress, touchOff.getProgress());
    estimator.isMeasured = estimator.progress === 1;
    if (estimator.isMeasured && isTouchOffFinished) touchOff = null;
  }

  function scaleToWorkingHeight() {
    const scaleFactor = estimator.workingHeightMm / pose.heightMm;
    multiplyScale(pose, scaleFactor);
    touchOff?.multiplyScale(scaleFactor);
    meanHeightMm = pose.heightMm;
  }

  /**
   * Call when the phone is certainly in the grip. It has no effect on a scale that dips have given.
   * Without a fix the height is dead-reckoned and can be 0 or negative, so the change waits for one.
   */
  function assumeWorkingHeight(hasFix) {
    if (pose.isScaleFitted) return;
    if (hasFix) scaleToWorkingHeight();
    else unscaledSinceS = pose.timeS;
  }

  function updateWorkingHeight() {
    if (travelHistory.getExcursionMm(SETTLING_TIME_S) > MAX_SETTLED_EXCURSION_RATIO * pose.heightMm) return;
    if (unscaledSinceS === null) {
      if (pose.isScaleFitted && !touchOff) setWorkingHeight(pose.heightMm);
    } else if (pose.timeS - unscaledSinceS > SETTLING_TIME_S) {
      scaleToWorkingHeight();
      unscaledSinceS = null;
    }
  }

  /** Call when the phone was moved while the camera saw nothing. Dips then measure the scale again. */
  function invalidateScale() {
    if (touchOff || estimator.isMeasured) touchOff = createTouchOff(imuHistory);
    estimator.isMeasured = false;
    estimator.progress = 0;
    unscaledSinceS = pose.timeS;
    pose.isScaleFitted = false;
    setHeight(pose, estimator.workingHeightMm);
    meanHeightMm = estimator.workingHeightMm;
  }

  function addHeight(frameTimeS, heightMm) {
    if (touchOff) updateTouchOff(frameTimeS, heightMm);
    updateWorkingHeight();
  }

  function restartTouchOff() {
    touchOff = createTouchOff(imuHistory);
    isTouchOffFinished = false;
    invalidateScale();
  }

  function finishTouchOff(hasFix) {
    if (!isTouchOffFinished) assumeWorkingHeight(hasFix);
    isTouchOffFinished = true;
    touchOff = null;
  }

  return estimator;
}
