import { Quaternion, Vector3 } from 'three';
import { IMU_INTERVAL_S } from '../simulated-phone/imuSynthesizer.js';
import { createRenderedSensorStream } from '../simulated-phone/sensorStream.js';

const HEIGHT_MM = 200;

/** Sends the sensing stand-ins what a level phone senses over a bench. */
export function createBenchPlayer({ motionSensors, camera }) {
  const position = new Vector3(0, 0, HEIGHT_MM);
  let motion = { leftMmPerS: 0 };

  const stream = createRenderedSensorStream({
    getPose() {
      position.x -= motion.leftMmPerS * IMU_INTERVAL_S;
      return { position: position.clone(), orientation: new Quaternion() };
    },
    getConditions: () => motion.conditions,
    onSample: motionSensors.emitSample,
    onFrame: (frame) => motion.hasFrames && camera.emitFrame(frame),
  });

  /** The remaining options are the frames' ViewConditions. */
  function playMotion({ durationS, leftMmPerS = 0, hasFrames = true, ...conditions }) {
    motion = { leftMmPerS, hasFrames, conditions };
    stream.advanceTo(stream.getTimeS() + durationS);
  }

  return { playMotion };
}
