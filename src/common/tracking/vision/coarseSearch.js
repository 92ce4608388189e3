// Finds the keyframe in a frame when the predicted pose is too far off for patch alignment.

import { Vector2, Vector3 } from 'three';
import { interpolatePeak } from '../../math/peak.js';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../frameFormat.js';
import { isPixelOnSurface } from './keyframe.js';
import { createPlaneProjector } from './planeProjector.js';

/** A cell is one pixel of the coarse image. `createCoarseImage` is unrolled for this size. */
const CELL_SIZE_PX = 4;
const CELL_CENTER_PX = (CELL_SIZE_PX - 1) / 2;
const COLUMN_COUNT = FRAME_WIDTH / CELL_SIZE_PX;
const ROW_COUNT = FRAME_HEIGHT / CELL_SIZE_PX;
const SEARCH_RADIUS_CELLS = 6;
const SEARCH_WIDTH = 2 * SEARCH_RADIUS_CELLS + 1;
/** Coarse images have a border of zeros, so that a shifted probe needs no bounds check. */
const STRIDE = COLUMN_COUNT + 2 * SEARCH_RADIUS_CELLS;
const CELL_COUNT = STRIDE * (ROW_COUNT + 2 * SEARCH_RADIUS_CELLS);
/** A probe is the keyframe's strongest cell in a square of this size. */
const PROBE_SPACING_CELLS = 3;
// With fewer probes in view, or a lower correlation, the best shift may be a chance match.
const MIN_PROBE_COUNT = 20;
const MIN_CORRELATION = 0.3;
/** On a repeating pattern, the match nearest to the prediction wins. */
const PENALTY_PER_CELL = 0.03;

const projector = createPlaneProjector();
const viewAxis = new Vector3();

const getCellIndex = (column, row) => (row + SEARCH_RADIUS_CELLS) * STRIDE + column + SEARCH_RADIUS_CELLS;
const getNearestCell = (coordinatePx) => Math.round((coordinatePx - CELL_CENTER_PX) / CELL_SIZE_PX);

/** Returns the Laplacian of the frame at a quarter of its size, which holds texture without lighting. */
function createCoarseImage(pixels) {
  const sums = new Int16Array(CELL_COUNT);
  for (let y = 0, offset = 0; y < FRAME_HEIGHT; y++) {
    const rowStart = getCellIndex(0, Math.floor(y / CELL_SIZE_PX));
    for (let index = rowStart; index < rowStart + COLUMN_COUNT; index++, offset += CELL_SIZE_PX) {
      sums[index] += pixels[offset] + pixels[offset + 1] + pixels[offset + 2] + pixels[offset + 3];
    }
  }
  const image = new Int16Array(CELL_COUNT);
  for (let row = 1; row < ROW_COUNT - 1; row++) {
    const rowStart = getCellIndex(0, row);
    for (let index = rowStart + 1; index < rowStart + COLUMN_COUNT - 1; index++) {
      const neighborSum = sums[index - 1] + sums[index + 1] + sums[index - STRIDE] + sums[index + STRIDE];
      image[index] = 4 * sums[index] - neighborSum;
    }
  }
  return image;
}

function findStrongestCell(image, firstColumn, firstRow) {
  const strongest = { pixel: new Vector2(), value: 0 };
  for (let row = firstRow; row < firstRow + PROBE_SPACING_CELLS; row++) {
    for (let column = firstColumn; column < firstColumn + PROBE_SPACING_CELLS; column++) {
      const value = image[getCellIndex(column, row)];
      if (value * value < strongest.value * strongest.value) continue;
      strongest.value = value;
      strongest.pixel.set(column, row);
    }
  }
  strongest.pixel.multiplyScalar(CELL_SIZE_PX).addScalar(CELL_CENTER_PX);
  return strongest;
}

/** Returns the keyframe's most distinct coarse cells, spread over the surface: `[{ pixel, value }]`. */
export function selectProbes(keyframePixels, { lens, keyframeOrientation, surfaceNormal }) {
  const image = createCoarseImage(keyframePixels);
  const probes = [];
  for (let row = 1; row + PROBE_SPACING_CELLS < ROW_COUNT; row += PROBE_SPACING_CELLS) {
    for (let column = 1; column + PROBE_SPACING_CELLS < COLUMN_COUNT; column += PROBE_SPACING_CELLS) {
      probes.push(findStrongestCell(image, column, row));
    }
  }
  return probes.filter(({ pixel }) => isPixelOnSurface(pixel, lens, keyframeOrientation, surfaceNormal));
}

function projectProbes(probes, pose) {
  const cellIndices = [];
  const values = [];
  projector.setPose(pose);
  for (const { pixel, value } of probes) {
    if (!projector.projectPixel(pixel)) continue;
    const column = getNearestCell(projector.warp.center.x);
    const row = getNearestCell(projector.warp.center.y);
    if (column < 0 || column >= COLUMN_COUNT || row < 0 || row >= ROW_COUNT) continue;
    cellIndices.push(getCellIndex(column, row));
    values.push(value);
  }
  return { cellIndices: Int16Array.from(cellIndices), values, norm: Math.hypot(...values) };
}

function correlateProbes({ cellIndices, values, norm }, image, indexShift) {
  let product = 0;
  let energy = 1;
  for (let index = values.length - 1; index >= 0; index--) {
    const value = image[cellIndices[index] + indexShift];
    product += value * values[index];
    energy += value * value;
  }
  return product / (norm * Math.sqrt(energy));
}

/** Returns the image shift in pixels that fits the probes best, or null. */
function findBestShift(projectedProbes, image) {
  const scores = [];
  for (let y = -SEARCH_RADIUS_CELLS; y <= SEARCH_RADIUS_CELLS; y++) {
    for (let x = -SEARCH_RADIUS_CELLS; x <= SEARCH_RADIUS_CELLS; x++) {
      const correlation = correlateProbes(projectedProbes, image, y * STRIDE + x);
      scores.push(correlation - PENALTY_PER_CELL * Math.hypot(x, y));
    }
  }
  const bestIndex = scores.indexOf(Math.max(...scores));
  if (!(scores[bestIndex] > MIN_CORRELATION)) return null;
  const x = (bestIndex % SEARCH_WIDTH) - SEARCH_RADIUS_CELLS;
  const y = Math.floor(bestIndex / SEARCH_WIDTH) - SEARCH_RADIUS_CELLS;
  if (Math.max(Math.abs(x), Math.abs(y)) === SEARCH_RADIUS_CELLS) return null;
  return new Vector2(
    x + interpolatePeak(scores[bestIndex - 1], scores[bestIndex], scores[bestIndex + 1]),
    y +
      interpolatePeak(scores[bestIndex - SEARCH_WIDTH], scores[bestIndex], scores[bestIndex + SEARCH_WIDTH]),
  ).multiplyScalar(CELL_SIZE_PX);
}

/** Returns the camera translation along the surface that shifts the image's centre by `shiftPx`. */
function convertShiftToTranslation(shiftPx, { lens, orientation, surfaceNormal, heightMm }) {
  viewAxis.set(0, 0, 1).applyQuaternion(orientation);
  const incidenceCosine = viewAxis.dot(surfaceNormal);
  const translation = new Vector3(-shiftPx.x, shiftPx.y, 0).applyQuaternion(orientation);
  translation.multiplyScalar(heightMm / incidenceCosine / lens.focalLengthPx);
  return translation.addScaledVector(viewAxis, -translation.dot(surfaceNormal) / incidenceCosine);
}

/** Returns the camera's offset from `pose` in world mm, or null when the frame does not show the probes. */
export function searchTranslation(pixels, probes, pose) {
  const projectedProbes = projectProbes(probes, pose);
  if (projectedProbes.values.length < MIN_PROBE_COUNT) return null;
  const shiftPx = findBestShift(projectedProbes, createCoarseImage(pixels));
  return shiftPx && convertShiftToTranslation(shiftPx, pose);
}
