// The five technique variables and the bands that they are scored against.

import { createRange, getRangeCenter } from '../../math/scalar.js';

/**
 * `field` is the variable's name in a RunSample and `step` its stored resolution.
 * `isEstimatedWithoutCamera` marks the variables that the gyro alone cannot measure.
 */
export const RUN_VARIABLES = {
  speed: { label: 'Speed', field: 'speedIpm', step: 0.01, isEstimatedWithoutCamera: true },
  travel_angle: { label: 'Travel angle', field: 'travelDeg', step: 0.1, isEstimatedWithoutCamera: false },
  work_angle: { label: 'Work angle', field: 'workDeg', step: 0.1, isEstimatedWithoutCamera: false },
  stickout: { label: 'Stickout', field: 'stickoutIn', step: 0.001, isEstimatedWithoutCamera: true },
  aim: { label: 'Aim', field: 'aimOffsetIn', step: 0.001, isEstimatedWithoutCamera: true },
};

export const SPEED_TOLERANCE_RATIO = 0.15;
export const ANGLE_TOLERANCE_DEG = 5;
export const AIM_TOLERANCE_IN = 3 / 32;
export const STICKOUT_BAND_IN = { min: 3 / 8, max: 1 / 2 };
export const TARGET_STICKOUT_IN = getRangeCenter(STICKOUT_BAND_IN);

/** Returns `{ [variable]: { min, max } }` in RunSample units, for one pass's PassTargets. */
export function getTargetBands(targets) {
  return {
    speed: createRange(targets.speedIpm, targets.speedIpm * SPEED_TOLERANCE_RATIO),
    travel_angle: createRange(targets.travelDeg, ANGLE_TOLERANCE_DEG),
    work_angle: createRange(targets.workDeg, ANGLE_TOLERANCE_DEG),
    stickout: STICKOUT_BAND_IN,
    aim: createRange(0, AIM_TOLERANCE_IN),
  };
}

/**
 * Returns 'low', 'high', or null when the sample's reading is in band.
 * The band is widened by one stored step, so that rounding cannot move a reading on its edge outside.
 */
export function getBandSide(sample, variable, bands) {
  const { field, step } = RUN_VARIABLES[variable];
  if (sample[field] < bands[variable].min - step) return 'low';
  return sample[field] > bands[variable].max + step ? 'high' : null;
}

export function isReadingEstimated(sample, variable) {
  if (variable === 'speed' && sample.isSpeedEstimated) return true;
  return sample.trackingSource === 'gyro' && RUN_VARIABLES[variable].isEstimatedWithoutCamera;
}
