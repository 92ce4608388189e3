// Runs the tracker on a rendered motion, and summarizes what it reports.

import { Euler, MathUtils, Quaternion, Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../../src/common/math/scalar.js';
import { createTracker } from '../../src/common/tracking/tracker.js';
import { createRenderedSensorStream } from '../simulated-phone/sensorStream.js';
import { createSimulatedHand } from '../simulated-phone/simulatedHand.js';

const SURFACE_TO_WORLD = {
  bench: new Quaternion(),
  wall: new Quaternion().setFromAxisAngle(new Vector3(1, 0, 0), Math.PI / 2),
};

/** Rises smoothly from 0 at `startS` to 1 at `endS`. */
export const computeEasing = (timeS, startS, endS) => MathUtils.smootherstep(timeS, startS, endS);

/** Returns the distance at `timeS` of a travel that eases in during the half second after `startS`. */
export function computeTravelMm(timeS, startS, speedMmPerS) {
  return speedMmPerS * (timeS - startS) * computeEasing(timeS, startS, startS + 0.5);
}

/**
 * Returns the `getPose` of a sensor stream. `getMotion(timeS)` returns any of `xMm`, `yMm` and `heightMm`
 * (the surface's axes), `pitchDeg`, `yawDeg` (about the phone's x and y), `isHandHeld` and `isTouchingOff`.
 */
export function createPoseSource(surface, getMotion) {
  const hand = createSimulatedHand();
  return (timeS) => {
    const { xMm = 0, yMm = 0, heightMm = 200, pitchDeg = 0, yawDeg = 0, ...oscillations } = getMotion(timeS);
    const grip = new Euler(pitchDeg * RADIANS_PER_DEGREE, yawDeg * RADIANS_PER_DEGREE, 0);
    const pose = {
      position: new Vector3(xMm, yMm, heightMm).applyQuaternion(SURFACE_TO_WORLD[surface]),
      orientation: new Quaternion().setFromEuler(grip).premultiply(SURFACE_TO_WORLD[surface]),
    };
    return hand.getPose(timeS, { posture: getMotion, pose, isHandHeld: true, ...oscillations });
  };
}

function copyState(state) {
  return { ...state, position: state.position.clone(), orientation: state.orientation.clone() };
}

/**
 * @param {object} options Also takes the options of `createRenderedSensorStream`.
 * @param {number} [options.latencyS] How long after its exposure a frame reaches the tracker.
 * @param {Function} [options.mapFrame] Returns the frame to deliver, or null to drop it.
 * @param {Function} [options.mapSample] The same for IMU samples.
 */
export function createTrackerRig({
  surface = 'bench',
  assumedHeightMm = null,
  getMotion,
  latencyS = 0,
  mapFrame = (frame) => frame,
  mapSample = (sample) => sample,
  ...streamOptions
}) {
  const tracker = createTracker({ surface, gyroBias: [0, 0, 0], assumedHeightMm });
  const pendingFrames = [];
  const states = [];

  function deliverSample(sample) {
    const deliveredSample = mapSample(sample);
    if (deliveredSample) tracker.addImuSample(deliveredSample);
    while (pendingFrames.length > 0 && pendingFrames[0].timeS + latencyS <= sample.timeS) {
      const frame = mapFrame(pendingFrames.shift());
      if (frame) tracker.addFrame(frame);
    }
    states.push(copyState(tracker.state));
  }

  const stream = createRenderedSensorStream({
    ...streamOptions,
    surface,
    getPose: createPoseSource(surface, getMotion),
    onSample: deliverSample,
    onFrame: (frame) => pendingFrames.push(frame),
  });

  /** Returns what the tracker reported between the previous call and `timeS`. */
  function advanceTo(timeS) {
    const startIndex = Math.max(0, states.length - 1);
    stream.advanceTo(timeS);
    const span = states.slice(startIndex);
    return {
      start: span[0],
      end: span.at(-1),
      displacement: span.at(-1).position.clone().sub(span[0].position),
      maxStepMm: Math.max(
        ...span.slice(1).map(({ position }, index) => position.distanceTo(span[index].position)),
      ),
      sources: [...new Set(span.map(({ source }) => source))],
      hasRested: span.some(({ isResting }) => isResting),
    };
  }

  return { tracker, advanceTo };
}
