import { runInNewContext } from 'node:vm';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../../tracking/frameFormat.js';
import { reduceFrame } from './frameReduction.js';

const [TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT] = [40, 80, 120, 160];
const UPRIGHT_QUADRANTS = [TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT];
const PADDING = 255;

/** The scene's quadrants as they lie in the buffer, in reading order. */
const BUFFER_QUADRANTS = {
  up: UPRIGHT_QUADRANTS,
  left: [TOP_RIGHT, BOTTOM_RIGHT, TOP_LEFT, BOTTOM_LEFT],
  right: [BOTTOM_LEFT, TOP_LEFT, BOTTOM_RIGHT, TOP_RIGHT],
  down: [BOTTOM_RIGHT, BOTTOM_LEFT, TOP_RIGHT, TOP_LEFT],
};

function createLuminance({ width, height, rowStride, orientation }) {
  const bytes = new Uint8Array(rowStride * height).fill(PADDING);
  for (let row = 0; row < height; row++) {
    const [left, right] = BUFFER_QUADRANTS[orientation].slice(row < height / 2 ? 0 : 2);
    const start = row * rowStride;
    bytes.fill(left, start, start + width / 2).fill(right, start + width / 2, start + width);
  }
  return bytes;
}

function createIosFrame({ width = 640, height = 480, rowStride = width, orientation = 'left' } = {}) {
  const { buffer } = createLuminance({ width, height, rowStride, orientation });
  const plane = { width, height, bytesPerRow: rowStride, getPixelBuffer: () => buffer };
  const cameraIntrinsicMatrix = [500, 0, 0, 0, 500, 0, width / 2, height / 2, 1];
  return {
    width,
    height,
    orientation,
    bytesPerRow: 1.5 * rowStride,
    cameraIntrinsicMatrix,
    getPlanes: () => [plane],
  };
}

/** Android's last row has no padding, and its plane reports the stride as its width. */
function createAndroidFrame({ width = 640, height = 480, rowStride = width, orientation = 'left' } = {}) {
  const byteCount = rowStride * (height - 1) + width;
  const { buffer } = createLuminance({ width, height, rowStride, orientation }).slice(0, byteCount);
  const plane = { width: rowStride, bytesPerRow: rowStride, getPixelBuffer: () => buffer };
  return { width, height, orientation, bytesPerRow: 0, getPlanes: () => [plane] };
}

function getCorners(pixels) {
  return [pixels[0], pixels[FRAME_WIDTH - 1], pixels.at(-FRAME_WIDTH), pixels.at(-1)];
}

function countQuadrantPixels(pixels) {
  return UPRIGHT_QUADRANTS.map((value) => pixels.filter((pixel) => pixel === value).length);
}

const EQUAL_QUADRANTS = Array(4).fill((FRAME_WIDTH * FRAME_HEIGHT) / 4);

describe.each([
  ['iOS', createIosFrame],
  ['Android', createAndroidFrame],
])('on %s', (_platform, createFrame) => {
  test.each([
    { orientation: 'left', width: 640, height: 480 },
    { orientation: 'right', width: 640, height: 480 },
    { orientation: 'up', width: 480, height: 640 },
    { orientation: 'down', width: 480, height: 640 },
  ])('a frame with orientation $orientation becomes upright', (format) => {
    expect(getCorners(reduceFrame(createFrame(format)).pixels)).toEqual(UPRIGHT_QUADRANTS);
  });

  test('row padding never enters the picture', () => {
    const { pixels } = reduceFrame(createFrame({ rowStride: 768 }));
    expect(countQuadrantPixels(pixels)).toEqual(EQUAL_QUADRANTS);
  });

  test('a 16:9 frame is cropped about its centre', () => {
    const { pixels } = reduceFrame(createFrame({ width: 1280, height: 720 }));
    expect(countQuadrantPixels(pixels)).toEqual(EQUAL_QUADRANTS);
  });
});

test('the focal length from iOS is scaled with the picture', () => {
  expect(reduceFrame(createIosFrame()).focalLengthPx).toBe(125);
});

test('the focal length is unknown on Android', () => {
  expect(reduceFrame(createAndroidFrame()).focalLengthPx).toBeNull();
});

test('cropping an Android frame to three quarters lengthens the typical focal length by a third', () => {
  const typicalFocalLengthPx = 120.9;
  const { focalLengthPx } = reduceFrame(createAndroidFrame({ width: 1280, height: 720 }));
  expect(focalLengthPx).toBeCloseTo((4 / 3) * typicalFocalLengthPx, 0);
});

test('a frame smaller than the picture is rejected with its size', () => {
  expect(() => reduceFrame(createIosFrame({ width: 128, height: 96 }))).toThrow('96 x 128');
});

/** Rebuilds a worklet from the source and captures that Babel recorded, as the camera's runtime does. */
function unpackWorklet(value) {
  if (typeof value !== 'function') return value;
  const captures = Object.entries(value.__closure).map(([name, capture]) => [name, unpackWorklet(capture)]);
  return runInNewContext(`(${value.__initData.code})`).bind({ __closure: Object.fromEntries(captures) });
}

test('the worklet runs in an empty runtime with only its captures', () => {
  expect(getCorners(unpackWorklet(reduceFrame)(createAndroidFrame()).pixels)).toEqual(UPRIGHT_QUADRANTS);
});
