// IMU samples and camera frames in, the phone's pose out. docs/tracking.md explains the method.

import { Quaternion, Vector3 } from 'three';
import { createAttitudeFilter } from './attitudeFilter.js';
import { FRAME_HEIGHT, FRAME_WIDTH } from './frameFormat.js';
import { createPoseFilter } from './fusion/poseFilter.js';
import { createHandlingDetector } from './handlingDetector.js';
import { createImuHistory } from './imuHistory.js';
import { createOdometry } from './odometry.js';
import { createReportedPose } from './reportedPose.js';
import { createRestMonitor } from './restMonitor.js';
import { createScaleEstimator } from './scaleEstimator.js';
import { createTravelHistory } from './travelHistory.js';

/** The middle of the 6 to 10 in that the grip pictures ask for. */
const DEFAULT_HEIGHT_MM = 200;
/** How far frames may lag the IMU before the camera counts as stopped. */
const FRAME_TIMEOUT_S = 0.35;
/** How long frames are used without IMU samples. */
const IMU_TIMEOUT_S = 2;

/**
 * A new tracker is already listening for the touch-off. Its `state` is mutated in place.
 *
 * @param {object} options
 * @param {'bench' | 'wall'} options.surface
 * @param {[number, number, number]} options.gyroBias In rad/s.
 * @param {?number} options.assumedHeightMm The camera's height until the touch-off has measured it.
 */
export function createTracker({ surface, gyroBias, assumedHeightMm }) {
  const attitude = createAttitudeFilter({ gyroBias });
  const imuHistory = createImuHistory();
  const travelHistory = createTravelHistory();
  const heightMm = assumedHeightMm ?? DEFAULT_HEIGHT_MM;
  const poseFilter = createPoseFilter({ surface, heightMm, attitude, imuHistory });
  const scaleEstimator = createScaleEstimator({ poseFilter, imuHistory, travelHistory });
  const handlingDetector = createHandlingDetector();
  const odometry = createOdometry({ poseFilter, scaleEstimator, travelHistory, handlingDetector });
  const restMonitor = createRestMonitor({ travelHistory, onBiasMeasured: replaceGyroBias });
  const reportedPose = createReportedPose();
  const estimate = { position: new Vector3(), orientation: new Quaternion() };
  const { pose } = poseFilter;
  let lastSampleTimeS = -Infinity;

  const state = {
    /** The instant that `position` and `orientation` describe: that of the newest input. */
    timeS: 0,
    /** The camera's, in world millimetres, with z up. */
    position: reportedPose.position,
    /** Device to world. */
    orientation: reportedPose.orientation,
    source: 'gyro',
    isResting: false,
    featureCount: 0,
    /** x, y pairs. The first `featureCount` are valid. */
    featurePointsPx: odometry.match.inlierPointsPx,
    surfaceNormal: pose.surfaceNormal,
    heightMm,
    /** `heightMm` without the dips: the value to assume when a later touch-off is skipped. */
    workingHeightMm: heightMm,
    isScaleMeasured: false,
    touchOffProgress: 0,
    gyroBias: attitude.gyroBias.toArray(),
  };

  function replaceGyroBias(measuredBias) {
    attitude.gyroBias.copy(measuredBias);
    poseFilter.clearGyroBias();
    state.gyroBias = measuredBias.toArray();
  }

  function updateStatus() {
    state.source = odometry.hasFix() ? 'camera' : 'gyro';
    state.featureCount = odometry.getFeatureCount();
    state.isResting = restMonitor.isResting();
    state.heightMm = pose.heightMm;
    state.workingHeightMm = scaleEstimator.workingHeightMm;
    state.isScaleMeasured = scaleEstimator.isMeasured;
    state.touchOffProgress = scaleEstimator.progress;
  }

  function updatePose(timeS) {
    const intervalS = timeS - state.timeS;
    poseFilter.predictPose(timeS, estimate);
    if (odometry.hasFix()) reportedPose.dropLargeCorrection();
    if (restMonitor.isResting()) {
      reportedPose.holdPose(estimate);
    } else if (odometry.isAcquiring()) {
      reportedPose.continueTravel(estimate, travelHistory.getMeanVelocity(), intervalS);
    } else {
      reportedPose.followEstimate(estimate, intervalS);
    }
    state.timeS = timeS;
  }

  /** Keeps a change of the estimate that no frame-to-frame match confirms out of the reported pose. */
  function absorbJump() {
    poseFilter.predictPose(state.timeS, estimate);
    reportedPose.absorbJump(estimate, travelHistory.getMeanVelocity());
  }

  function initializePose(timeS) {
    state.timeS = timeS;
    reportedPose.orientation.copy(attitude.orientation);
    pose.timeS = timeS - FRAME_TIMEOUT_S;
  }

  /** Ignores a sample that is out of order or has a value that is not finite. */
  function addImuSample(sample) {
    const { timeS, gyro, acceleration } = sample;
    if (![timeS, ...gyro, ...acceleration].every(Number.isFinite) || timeS <= lastSampleTimeS) return;
    attitude.addSample(sample);
    imuHistory.addSample(timeS, attitude);
    handlingDetector.addSample(timeS, attitude.specificForce);
    if (lastSampleTimeS === -Infinity) initializePose(timeS);
    lastSampleTimeS = timeS;
    if (timeS - FRAME_TIMEOUT_S >= pose.timeS) {
      odometry.advanceWithoutFrame(timeS - FRAME_TIMEOUT_S, timeS);
      absorbJump();
    }
    restMonitor.addSample(sample, odometry.hasFix(), reportedPose.heldMotion.length());
    if (restMonitor.isResting() && pose.isCoasting) pose.velocity.set(0, 0, 0);
    updatePose(Math.max(timeS, state.timeS));
    updateStatus();
  }

  /** Ignores a frame that is out of order or too far from the IMU samples in time. */
  function addFrame(frame) {
    if (frame.pixels.length !== FRAME_WIDTH * FRAME_HEIGHT) {
      throw new RangeError(
        `frame.pixels.length is ${frame.pixels.length}. Expected ${FRAME_WIDTH} x ${FRAME_HEIGHT}`,
      );
    }
    if (frame.timeS - lastSampleTimeS > IMU_TIMEOUT_S) return;
    const hadFix = odometry.hasFix();
    odometry.addFrame(frame);
    if (!hadFix || !odometry.hasFix()) absorbJump();
    updatePose(Math.max(pose.timeS, state.timeS));
    updateStatus();
  }

  /** Returns the pose when the newest frame was exposed, which is a little before `state.timeS`. */
  function getFramePose() {
    if (lastSampleTimeS === -Infinity || state.isResting) return reportedPose.convertEstimate(estimate);
    const frameEstimate = { position: new Vector3(), orientation: new Quaternion() };
    poseFilter.predictPose(pose.timeS, frameEstimate);
    return reportedPose.convertEstimate(frameEstimate);
  }

  function restartTouchOff() {
    odometry.discardKeyframe();
    scaleEstimator.restartTouchOff();
    updateStatus();
  }

  return {
    state,
    addImuSample,
    addFrame,
    getFramePose,
    restartTouchOff,
    finishTouchOff: () => scaleEstimator.finishTouchOff(odometry.hasFix()),
    assumeWorkingHeight: () => scaleEstimator.assumeWorkingHeight(odometry.hasFix()),
  };
}
