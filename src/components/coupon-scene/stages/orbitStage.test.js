import { Vector3 } from 'three';
import { createScriptedWeld } from '../../../../dev/scripted-welder/scriptedWeld.js';
import { COUPON_LENGTH_MM, createBeadGeometry } from '../../../common/welding/beadGeometry.js';
import { JOINTS } from '../../../common/welding/options.js';
import { getDrawnPlateOutlines } from '../model/couponShape.js';
import { createOrbitStage, ZOOM_RANGE } from './orbitStage.js';

const RENDERER = { render: (scene) => scene.updateMatrixWorld() };
const MAX_FRAME_COUNT = 120;

const { geometry: weldedGeometry } = createScriptedWeld({ joint: 'bead_on_plate', thicknessIn: 0.0598 });

/** Returns the number of frames drawn before the stage came to rest. */
function drawUntilIdle(stage) {
  let frameCount = 0;
  while (frameCount < MAX_FRAME_COUNT && stage.renderFrame(RENDERER, 1 / 60)) frameCount++;
  return frameCount;
}

function createDrawnStage(geometry, options, size = { width: 358, height: 220 }) {
  const stage = createOrbitStage(geometry, options);
  stage.setSize(size);
  drawUntilIdle(stage);
  return stage;
}

function getModelMatrix(stage) {
  return stage.scene.getObjectByProperty('isMesh', true).matrixWorld;
}

function projectPoint(stage, modelPoint) {
  return new Vector3(...modelPoint).applyMatrix4(getModelMatrix(stage)).project(stage.camera);
}

/** Returns the cosine of the angle between a model-space direction and the direction to the camera. */
function getFacingCosine(stage, modelDirection) {
  return new Vector3(...modelDirection).transformDirection(getModelMatrix(stage)).z;
}

describe.each([
  { width: 288, height: 110 },
  { width: 358, height: 500 },
])('in a $width x $height view', (size) => {
  test.each(Object.keys(JOINTS))('a %s coupon fills the view without leaving it', (joint) => {
    const geometry = createBeadGeometry({ joint, thicknessIn: 0.25, rootOpeningMm: 4 });
    const stage = createDrawnStage(geometry, {}, size);

    const extents = getDrawnPlateOutlines(geometry)
      .flat()
      .flatMap((corner) =>
        [0, COUPON_LENGTH_MM].map((distanceMm) => projectPoint(stage, [distanceMm, ...corner])),
      )
      .flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]);

    expect(Math.max(...extents)).toBeGreaterThan(0.85);
    expect(Math.max(...extents)).toBeLessThan(1);
  });
});

test('a still coupon is not drawn again', () => {
  expect(drawUntilIdle(createDrawnStage(weldedGeometry))).toBe(0);
});

test('turning the coupon over shows its back', () => {
  const stage = createDrawnStage(weldedGeometry);

  stage.turnCouponOver();
  drawUntilIdle(stage);

  expect(getFacingCosine(stage, [0, 0, -1])).toBeGreaterThan(0.5);
});

test('an animation comes to rest within a second', () => {
  const stage = createDrawnStage(weldedGeometry);

  stage.setCut(50);

  expect(drawUntilIdle(stage)).toBeLessThanOrEqual(60);
});

test('with reduced motion a command takes one frame', () => {
  const stage = createDrawnStage(weldedGeometry, { isMotionReduced: true });

  stage.turnCouponOver();

  expect(drawUntilIdle(stage)).toBe(1);
});

test('cutting turns the cut face toward the camera', () => {
  const stage = createDrawnStage(weldedGeometry);

  stage.setCut(50);
  drawUntilIdle(stage);

  expect(getFacingCosine(stage, [1, 0, 0])).toBeGreaterThan(0.85);
});

test('the view follows a moving cut', () => {
  const stage = createDrawnStage(weldedGeometry);
  stage.setCut(50);
  drawUntilIdle(stage);

  stage.setCut(120);
  drawUntilIdle(stage);

  expect(projectPoint(stage, [120, 0, 0]).x).toBeCloseTo(0);
});

test('zoom stops at its limit', () => {
  const onZoomChange = jest.fn();

  createDrawnStage(weldedGeometry, { onZoomChange }).multiplyZoom(100);

  expect(onZoomChange).toHaveBeenLastCalledWith(ZOOM_RANGE.max);
});

test('a draw that is not allowed moves to the next frame', () => {
  const stage = createDrawnStage(weldedGeometry);
  stage.requestDraw();
  const results = [false, true].map((isDrawAllowed) => stage.renderFrame(RENDERER, 1 / 60, isDrawAllowed));
  expect(results).toEqual([false, true]);
});
