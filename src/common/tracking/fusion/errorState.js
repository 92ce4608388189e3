// Indices into the pose filter's error state. Vectors take three entries, in world axes unless noted.

// A constraint has derivatives for these.
export const DISPLACEMENT = 0;
export const ROTATION = 3;
export const SURFACE_ROTATION = 6;
export const FOCAL_LENGTH = 9;
export const DISTORTION = 10;
export const CONSTRAINT_STATE_COUNT = 11;

// A frame depends on these too; their derivatives follow from those above.
export const KEYFRAME_ROTATION = 11;
export const TIME_OFFSET = 14;
export const MEASURED_STATE_COUNT = 15;

export const VELOCITY = 15;
/** Both biases are in device axes. */
export const GYRO_BIAS = 18;
export const ACCELEROMETER_BIAS = 21;
export const STATE_COUNT = 24;

export const AXES = [0, 1, 2];
