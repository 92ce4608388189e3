/** Indices into the pose filter's error state. Vectors take three entries, in world axes unless noted. */
export const STATE_INDEX = {
  // A constraint has derivatives for these.
  displacement: 0,
  rotation: 3,
  surfaceRotation: 6,
  focalLength: 9,
  distortion: 10,
  readoutX: 11,
  readoutY: 12,
  // A frame depends on these too; their derivatives follow from those above.
  keyframeRotation: 13,
  timeOffset: 16,
  // These show only in how the others change. Both biases are in device axes.
  velocity: 17,
  gyroBias: 20,
  accelerometerBias: 23,
};

export const CONSTRAINT_STATE_COUNT = 13;
export const MEASURED_STATE_COUNT = 17;
export const STATE_COUNT = 26;
