// Indices into the pose filter's error state. Vectors take three entries, in world axes unless noted.

// A constraint has derivatives for these.
export const DISPLACEMENT = 0;
export const ROTATION = 3;
export const SURFACE_ROTATION = 6;
export const FOCAL_LENGTH = 9;
export const DISTORTION = 10;
export const READOUT_X = 11;
export const READOUT_Y = 12;
export const CONSTRAINT_STATE_COUNT = 13;

// A frame depends on these too; their derivatives follow from those above.
export const KEYFRAME_ROTATION = 13;
export const TIME_OFFSET = 16;
export const MEASURED_STATE_COUNT = 17;

export const VELOCITY = 17;
/** Both biases are in device axes. */
export const GYRO_BIAS = 20;
export const ACCELEROMETER_BIAS = 23;
export const STATE_COUNT = 26;

export const AXES = [0, 1, 2];
