// World axes: x to the user's right, y away from the user, z up. The bench is the plane z = 0. The wall is
// the plane y = 0, seen from negative y.

import { Quaternion, Vector3 } from 'three';
import { createRandom } from '../../src/common/math/random.js';
import { RADIANS_PER_DEGREE } from '../../src/common/math/scalar.js';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../../src/common/tracking/frameFormat.js';
import { createSurfaceTexture, sampleLevels, sampleTexture } from './surfaceTexture.js';

/**
 * @typedef {{ position: Vector3, orientation: Quaternion }} Pose The camera's world position in mm, and
 *   the rotation from device to world.
 * @typedef {object} ViewConditions
 * @property {boolean} [isCovered] The frame is dark sensor noise.
 * @property {boolean} [isPlain] The surface has no texture.
 * @property {{ xPx: number, yPx: number, radiusPx: number }} [hand] A textured disc in front of the surface.
 */

const WORLD_TO_SURFACE = {
  bench: new Quaternion(),
  wall: new Quaternion().setFromAxisAngle(new Vector3(1, 0, 0), -Math.PI / 2),
};

const PIXEL_COUNT = FRAME_WIDTH * FRAME_HEIGHT;
const BLACK_LEVEL = 8;
const MEAN_LUMINANCE = 125;
/** Fraction of the light lost 45° off the optical axis. */
const VIGNETTING = 0.3;
/** Rays closer to the horizon than this see an untextured background. */
const MIN_RAY_DESCENT = 0.08;
const HAND_REFLECTANCE = 1.3;
const HAND_TEXELS_PER_PIXEL = 1.5;

function drawSurface(reflectance, levels, pose, worldToSurface, focalLengthPx) {
  const rotation = worldToSurface.clone().multiply(pose.orientation);
  const origin = pose.position.clone().applyQuaternion(worldToSurface);
  const columnStep = new Vector3(1 / focalLengthPx, 0, 0).applyQuaternion(rotation);
  const rowStart = new Vector3();
  for (let row = 0; row < FRAME_HEIGHT; row++) {
    rowStart.set(0.5 - FRAME_WIDTH / 2, FRAME_HEIGHT / 2 - row - 0.5, -focalLengthPx);
    rowStart.divideScalar(focalLengthPx).applyQuaternion(rotation);
    for (let column = 0; column < FRAME_WIDTH; column++) {
      const descent = -(rowStart.z + column * columnStep.z);
      if (descent < MIN_RAY_DESCENT) continue;
      const depthMm = origin.z / descent;
      const xMm = origin.x + depthMm * (rowStart.x + column * columnStep.x);
      const yMm = origin.y + depthMm * (rowStart.y + column * columnStep.y);
      reflectance[row * FRAME_WIDTH + column] = sampleLevels(
        levels,
        xMm,
        yMm,
        depthMm / (focalLengthPx * descent),
      );
    }
  }
}

function drawHand(reflectance, texels, { xPx, yPx, radiusPx }) {
  for (let index = 0; index < PIXEL_COUNT; index++) {
    const x = (index % FRAME_WIDTH) - xPx;
    const y = ((index / FRAME_WIDTH) | 0) - yPx;
    if (x * x + y * y > radiusPx * radiusPx) continue;
    reflectance[index] =
      HAND_REFLECTANCE * sampleTexture(texels, HAND_TEXELS_PER_PIXEL * y, HAND_TEXELS_PER_PIXEL * x);
  }
}

function createPixelGains(focalLengthPx) {
  return Float32Array.from({ length: PIXEL_COUNT }, (_, index) => {
    const x = ((index % FRAME_WIDTH) - FRAME_WIDTH / 2) / focalLengthPx;
    const y = (index / FRAME_WIDTH - FRAME_HEIGHT / 2) / focalLengthPx;
    return MEAN_LUMINANCE * (1 - VIGNETTING * (x * x + y * y));
  });
}

/** `fieldOfViewDeg` spans the frame's long side. `pixelNoise` is a standard deviation in grey levels. */
export function createFrameRenderer({
  surface = 'bench',
  seed = 1,
  fieldOfViewDeg = 67,
  pixelNoise = 1.5,
} = {}) {
  const random = createRandom(seed);
  const levels = createSurfaceTexture(seed);
  const focalLengthPx = FRAME_HEIGHT / 2 / Math.tan((fieldOfViewDeg * RADIANS_PER_DEGREE) / 2);
  const gains = createPixelGains(focalLengthPx);
  const noise = Float32Array.from({ length: 2 * PIXEL_COUNT }, () => pixelNoise * random.sampleGaussian());
  const reflectance = new Float32Array(PIXEL_COUNT);

  /**
   * @param {Pose} pose
   * @param {ViewConditions} [conditions]
   * @returns A CameraFrame with pixels of its own.
   */
  function renderFrame(timeS, pose, { isCovered = false, isPlain = false, hand = null } = {}) {
    reflectance.fill(isCovered ? 0 : 1);
    if (!isCovered && !isPlain) {
      drawSurface(reflectance, levels, pose, WORLD_TO_SURFACE[surface], focalLengthPx);
    }
    if (!isCovered && hand) drawHand(reflectance, levels[0], hand);
    const pixels = new Uint8ClampedArray(PIXEL_COUNT);
    const noiseOffset = Math.floor(random.sampleUniform() * PIXEL_COUNT);
    for (let index = 0; index < PIXEL_COUNT; index++) {
      pixels[index] = BLACK_LEVEL + gains[index] * reflectance[index] + noise[noiseOffset + index];
    }
    return { pixels: new Uint8Array(pixels.buffer), timeS, focalLengthPx };
  }

  return { renderFrame, focalLengthPx };
}
