import { Vector3 } from 'three';
import { createAttitudeFilter } from './attitudeFilter.js';
import { createRestDetector } from './restDetector.js';

const DEFAULT_HEIGHT_MM = 200;

/** Gyro-only tracker: frames are not used yet. */
export function createTracker({ surface, gyroBias, assumedHeightMm }) {
  const attitude = createAttitudeFilter({ gyroBias });
  const restDetector = createRestDetector();
  const state = {
    timeS: 0,
    position: new Vector3(),
    orientation: attitude.orientation,
    source: 'gyro',
    isResting: false,
    featureCount: 0,
    featurePointsPx: new Float32Array(96),
    surfaceNormal: surface === 'wall' ? new Vector3(0, -1, 0) : new Vector3(0, 0, 1),
    heightMm: assumedHeightMm ?? DEFAULT_HEIGHT_MM,
    isScaleMeasured: false,
    touchOffProgress: 0,
    gyroBias,
  };

  function addImuSample(sample) {
    attitude.addSample(sample);
    restDetector.addSample(sample);
    state.timeS = sample.timeS;
    state.isResting = restDetector.isQuiet();
  }

  return { state, addImuSample, addFrame() {}, restartTouchOff() {}, finishTouchOff() {} };
}
