import { createSensorStream } from './sensorStream.js';
import { createSimulatedUser } from './simulatedUser.js';

/** In rad/s: about half a degree per second on each axis. */
export const GYRO_BIAS = [0.009, -0.012, 0.006];

/** Long enough for the hand, the tracker and the screen to catch up with any change. */
const SETTLING_S = 3;
/** Timestamps jump to the next multiple of this on a restart, so that they always increase. */
const EPOCH_S = 1024;

/** Connects the simulated user to the sensor services. Takes the options of `createSimulatedUser` too. */
export function createSimulation({ motionSensors, camera, ...userOptions }) {
  let epochS = 0;
  let settledTimeS = 0;
  let user = null;
  let stream = null;

  const getTimeS = () => epochS + stream.getTimeS();

  function captureFrame(timeS, pose) {
    const { hasCameraError, isCameraCovered, isSurfacePlain } = userOptions.switches.getValues();
    if (hasCameraError) {
      camera.emitError(new Error('Simulated camera failure'));
      return;
    }
    camera.captureFrame(epochS + timeS, pose, {
      surface: user.getSurface(),
      isCovered: isCameraCovered || user.isLensOnTable(),
      isPlain: isSurfacePlain,
    });
  }

  function markChange() {
    settledTimeS = getTimeS() + SETTLING_S;
  }

  /** Restarts the tremor and the noise from their seeds, so that a weld does not depend on what came before. */
  function restart() {
    if (stream) epochS = EPOCH_S * (Math.floor(getTimeS() / EPOCH_S) + 1);
    userOptions.thumb.release();
    camera.resetNoise();
    user = createSimulatedUser(userOptions);
    stream = createSensorStream({
      gyroBias: GYRO_BIAS,
      getPose: user.getPose,
      onSample: (sample) => motionSensors.emitSample({ ...sample, timeS: epochS + sample.timeS }),
      onExposure: captureFrame,
    });
    markChange();
  }

  function advanceStep() {
    stream.advanceOneSample();
    user.updateScript();
  }

  restart();
  return {
    restart,
    advanceStep,
    getTimeS,
    markChange,
    hasSettled: () => getTimeS() >= settledTimeS,
    startScript: (technique) => user.startScript(technique),
    getScript: () => user.getScript(),
  };
}
