// Drives a torch sampler with poses that are written out in room directions, independently of the
// simulated phone's mapping.

import { Matrix4, Quaternion, Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../../src/common/math/scalar.js';
import { createTorchSampler } from '../../src/common/tracking/torch/torchSampler.js';

const UPDATE_RATE_HZ = 30;
const SETTLING_S = 1.5;

/** As the welder sees them. */
const DIRECTIONS = {
  right: [1, 0, 0],
  left: [-1, 0, 0],
  forward: [0, 1, 0],
  back: [0, -1, 0],
  up: [0, 0, 1],
  down: [0, 0, -1],
};

/** `{ left: 3, up: 4 }` gives the world vector (-3, 0, 4). */
function createVector(components) {
  return Object.entries(components).reduce(
    (sum, [name, length]) => sum.addScaledVector(new Vector3(...DIRECTIONS[name]), length),
    new Vector3(),
  );
}

/** Returns the direction that is `angleDeg` from the direction named `from`, toward the one named `to`. */
export function turnDirection(from, angleDeg, to) {
  return { [from]: Math.cos(angleDeg * RADIANS_PER_DEGREE), [to]: Math.sin(angleDeg * RADIANS_PER_DEGREE) };
}

export const LEVEL_GRIP = { camera: { down: 1 }, topEdge: { forward: 1 } };
export const FILLET_GRIP = { camera: { down: 1, forward: 1 }, topEdge: { forward: 1, up: 1 } };
export const UPRIGHT_GRIP = { camera: { forward: 1 }, topEdge: { up: 1 } };

function createOrientation({ camera, topEdge }) {
  const yAxis = createVector(topEdge).normalize();
  const zAxis = createVector(camera).normalize().negate();
  return new Quaternion().setFromRotationMatrix(
    new Matrix4().makeBasis(yAxis.clone().cross(zAxis), yAxis, zAxis),
  );
}

const DEFAULT_SETUP = {
  joint: 'bead_on_plate',
  position: 'flat',
  hand: 'right',
  difficulty: 'hard',
  torch: { neckBendDeg: 40, neckLengthIn: 4 },
};

/** 12 in/min is 5.08 mm/s. */
const DEFAULT_TARGETS = {
  speedIpm: 12,
  workDeg: 90,
  weaveHalfWidthMm: 0,
  weaveFrequencyHz: 0,
  startDistanceMm: 0,
  endDistanceMm: 140,
};

/** Returns a sampler whose start is set with the phone in `grip`. */
export function createTorchRig({ grip: startGrip = LEVEL_GRIP, setup, targets, ...samplerOptions } = {}) {
  const sampler = createTorchSampler({
    setup: { ...DEFAULT_SETUP, ...setup },
    targets: { ...DEFAULT_TARGETS, ...targets },
    ...samplerOptions,
  });
  const state = {
    timeS: 0,
    position: new Vector3(),
    orientation: createOrientation(startGrip),
    surfaceNormal: createVector(setup?.position === 'vertical_up' ? { back: 1 } : { up: 1 }),
    source: 'camera',
    isResting: false,
    isScaleMeasured: true,
  };
  sampler.setStart(state);

  /**
   * Returns the TorchSamples of `durationS`. `getChanges(elapsedS)` gives `offsetMm` from the start, `grip`,
   * `isArcOn` and any tracker state fields.
   */
  function playMotion(durationS, getChanges) {
    return Array.from({ length: Math.round(durationS * UPDATE_RATE_HZ) }, (_, index) => {
      const { offsetMm, grip, isArcOn = false, ...stateChanges } = getChanges((index + 1) / UPDATE_RATE_HZ);
      Object.assign(state, { timeS: state.timeS + 1 / UPDATE_RATE_HZ }, stateChanges);
      if (offsetMm) state.position.copy(createVector(offsetMm));
      if (grip) state.orientation.copy(createOrientation(grip));
      return sampler.getSample(state, isArcOn);
    });
  }

  /** Returns the last TorchSample. */
  function holdPose(changes = {}, durationS = SETTLING_S) {
    return playMotion(durationS, () => changes).at(-1);
  }

  return { sampler, state, playMotion, holdPose };
}

/** Returns the difference between the largest and smallest value of `field`. */
export function measureRange(samples, field) {
  const values = samples.map((sample) => sample[field]);
  return Math.max(...values) - Math.min(...values);
}
