// Pinhole camera with one radial distortion term and a rolling shutter:
// `lens` is `{ focalLengthPx, distortion, readoutXS, readoutYS }`.
// Pixel centres lie at integers, with y down. Rays are in device axes, so the camera looks along -z.

import { RADIANS_PER_DEGREE } from '../../math/scalar.js';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../frameFormat.js';

/** A typical main camera, on the frame's long side. */
const ASSUMED_FIELD_OF_VIEW_RAD = 67 * RADIANS_PER_DEGREE;
const UNDISTORT_ITERATION_COUNT = 3;

export const ASSUMED_FOCAL_LENGTH_PX = FRAME_HEIGHT / 2 / Math.tan(ASSUMED_FIELD_OF_VIEW_RAD / 2);
const CENTER_X_PX = (FRAME_WIDTH - 1) / 2;
const CENTER_Y_PX = (FRAME_HEIGHT - 1) / 2;

/** Returns how long after the frame's centre the shutter exposes `point`. */
export function getReadoutDelayS(lens, point) {
  return (lens.readoutXS * point.x + lens.readoutYS * point.y) / -point.z;
}

/** Sets the Vector2 `target` to the pixel that sees `point`, whose z must be negative. */
export function projectPoint(lens, point, target) {
  const x = point.x / -point.z;
  const y = point.y / -point.z;
  const scale = lens.focalLengthPx * (1 + lens.distortion * (x * x + y * y));
  return target.set(CENTER_X_PX + scale * x, CENTER_Y_PX - scale * y);
}

/** Sets the Vector3 `target` to the ray through `pixel`, with z = -1. */
export function unprojectPixel(lens, pixel, target) {
  const x = (pixel.x - CENTER_X_PX) / lens.focalLengthPx;
  const y = (CENTER_Y_PX - pixel.y) / lens.focalLengthPx;
  const distortion = lens.distortion * (x * x + y * y);
  let scale = 1;
  for (let iteration = 0; iteration < UNDISTORT_ITERATION_COUNT; iteration++) {
    scale = 1 / (1 + distortion * scale * scale);
  }
  return target.set(scale * x, scale * y, -1);
}
