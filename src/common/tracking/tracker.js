// IMU samples and camera frames in, the phone's pose out. docs/tracking.md explains the method.

import { Quaternion, Vector3 } from 'three';
import { createAttitudeFilter } from './attitudeFilter.js';
import { createPoseFilter } from './fusion/poseFilter.js';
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

export function createTracker({ surface, gyroBias, assumedHeightMm }) {
  const attitude = createAttitudeFilter({ gyroBias });
  const imuHistory = createImuHistory();
  const travelHistory = createTravelHistory();
  const heightMm = assumedHeightMm ?? DEFAULT_HEIGHT_MM;
  const poseFilter = createPoseFilter({ surface, heightMm, attitude, imuHistory });
  const scaleEstimator = createScaleEstimator({ poseFilter, imuHistory, travelHistory });
  const odometry = createOdometry({ poseFilter, scaleEstimator, travelHistory });
  const restMonitor = createRestMonitor({ travelHistory, onBiasMeasured: replaceGyroBias });
  const reportedPose = createReportedPose();
  const estimate = { position: new Vector3(), orientation: new Quaternion() };
  const { pose } = poseFilter;
  let lastSampleTimeS = -Infinity;

  const state = {
    timeS: 0,
    position: reportedPose.position,
    orientation: reportedPose.orientation,
    source: 'gyro',
    isResting: false,
    featureCount: 0,
    featurePointsPx: odometry.match.inlierPointsPx,
    surfaceNormal: pose.surfaceNormal,
    heightMm,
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
    state.featureCount = odometry.hasFix() ? odometry.match.inlierCount : 0;
    state.isResting = restMonitor.isResting();
    state.heightMm = pose.heightMm;
    state.isScaleMeasured = scaleEstimator.isMeasured;
    state.touchOffProgress = scaleEstimator.progress;
  }

  function updatePose(timeS) {
    poseFilter.predictPose(timeS, estimate);
    if (restMonitor.isResting()) reportedPose.holdPose(estimate);
    else reportedPose.followEstimate(estimate, timeS - state.timeS);
    state.timeS = timeS;
  }

  function addImuSample(sample) {
    const { timeS } = sample;
    if (!(timeS > lastSampleTimeS)) return;
    attitude.addSample(sample);
    imuHistory.addSample(timeS, attitude);
    if (lastSampleTimeS === -Infinity) {
      pose.timeS = timeS - FRAME_TIMEOUT_S;
      state.timeS = timeS;
    }
    lastSampleTimeS = timeS;
    if (timeS - FRAME_TIMEOUT_S >= pose.timeS) odometry.advanceWithoutFrame(timeS - FRAME_TIMEOUT_S);
    restMonitor.addSample(sample, odometry.hasFix(), estimate.position);
    updatePose(Math.max(timeS, state.timeS));
    updateStatus();
  }

  function addFrame(frame) {
    if (lastSampleTimeS === -Infinity) return;
    const hadFix = odometry.hasFix();
    odometry.addFrame(frame);
    if (!hadFix) {
      poseFilter.predictPose(state.timeS, estimate);
      reportedPose.absorbJump(estimate, travelHistory.getMeanVelocity());
    }
    updatePose(Math.max(pose.timeS, state.timeS));
    updateStatus();
  }

  /** Returns the pose when the newest frame was exposed, which is a little before `state.timeS`. */
  function getFramePose() {
    const frameEstimate = { position: new Vector3(), orientation: new Quaternion() };
    poseFilter.predictPose(state.isResting ? state.timeS : pose.timeS, frameEstimate);
    return reportedPose.convertEstimate(frameEstimate);
  }

  function restartTouchOff() {
    scaleEstimator.restartTouchOff();
    updateStatus();
  }

  return {
    state,
    addImuSample,
    addFrame,
    getFramePose,
    restartTouchOff,
    finishTouchOff: scaleEstimator.finishTouchOff,
    pose,
    odometry,
  };
}
