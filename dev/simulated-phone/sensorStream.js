import { createFrameRenderer } from './frameRenderer.js';
import { createImuSynthesizer, IMU_INTERVAL_S } from './imuSynthesizer.js';

const FRAME_RATE_HZ = 30;

export function interpolatePose(start, end, fraction) {
  return {
    position: start.position.clone().lerp(end.position, fraction),
    orientation: start.orientation.clone().slerp(end.orientation, fraction),
  };
}

/**
 * Samples a motion as a phone would: the IMU at 100 Hz and the camera's exposures at 30 Hz, in time order.
 *
 * @param {object} options Also takes the options of `createImuSynthesizer`.
 * @param {(timeS: number) => Pose} options.getPose Returns a new Pose. It is called once per IMU interval,
 *   in time order, one interval ahead of the samples.
 * @param {(sample: ImuSample) => void} options.onSample
 * @param {(timeS: number, pose: Pose) => void} options.onExposure
 */
export function createSensorStream({ getPose, onSample, onExposure, ...imuOptions }) {
  const imu = createImuSynthesizer(imuOptions);
  let sampleCount = 0;
  let frameCount = 0;
  let current = getPose(0);
  let next = getPose(IMU_INTERVAL_S);

  const getTimeS = () => sampleCount * IMU_INTERVAL_S;

  function advanceOneSample() {
    sampleCount++;
    const timeS = getTimeS();
    const previous = current;
    current = next;
    next = getPose(timeS + IMU_INTERVAL_S);
    onSample(imu.createSample(timeS, previous, current, next));

    const frameTimeS = (frameCount + 1) / FRAME_RATE_HZ;
    if (frameTimeS > timeS) return;
    frameCount++;
    onExposure(frameTimeS, interpolatePose(current, previous, (timeS - frameTimeS) / IMU_INTERVAL_S));
  }

  function advanceTo(endTimeS) {
    while (getTimeS() + IMU_INTERVAL_S / 2 < endTimeS) advanceOneSample();
  }

  return { getTimeS, advanceOneSample, advanceTo };
}

/**
 * Like `createSensorStream`, with each exposure rendered and passed to `onFrame(frame, pose)`.
 * `getConditions(timeS)` returns that frame's ViewConditions.
 */
export function createRenderedSensorStream({ surface, seed, getConditions, onFrame, ...streamOptions }) {
  const { renderFrame } = createFrameRenderer({ surface, seed });
  return createSensorStream({
    ...streamOptions,
    seed,
    onExposure: (timeS, pose) => onFrame(renderFrame(timeS, pose, getConditions?.(timeS)), pose),
  });
}
