import { Euler, Group, Quaternion, Vector2, Vector3 } from 'three';
import { clampValue } from '../../../common/math/scalar.js';
import { COUPON_LENGTH_MM } from '../../../common/welding/beadGeometry.js';
import { createCouponModel } from '../model/couponModel.js';
import { STUDIO_LIGHTING } from '../shaders/studioLighting.js';
import { createCutFaceView, createOverview, ORBIT_DISTANCE_MM, UPRIGHT_SCALE } from './orbitViews.js';
import { createStage } from './stage.js';
import { createViewAnimation } from './viewAnimation.js';

export const ZOOM_RANGE = { min: 1, max: 6 };

const RADIANS_PER_DRAG_PX = 0.011;

const HALF_TURN_ABOUT_JOINT = new Quaternion(1, 0, 0, 0);
const ROTATION_STEP = new Quaternion().setFromEuler(new Euler(0, Math.PI / 4));

/** Fits the view's frame into an area at the top left of the canvas, then applies its zoom. */
function computeFraming({ frameMm, zoom }, widthPx, heightPx) {
  const sizeMm = frameMm.getSize(new Vector2());
  const fittedMmPerPx = Math.max(sizeMm.x / widthPx, sizeMm.y / heightPx);
  const centerPx = frameMm.getCenter(new Vector2()).divideScalar(fittedMmPerPx);
  return {
    mmPerPx: fittedMmPerPx / zoom,
    originXPx: widthPx / 2 - centerPx.x,
    originYPx: heightPx / 2 + centerPx.y,
  };
}

/**
 * The coupon in three dimensions, with the commands that turn, zoom and cut it.
 *
 * @param {{ bottomInsetPx?: number, isMotionReduced?: boolean, onZoomChange?: (zoom: number) => void }} options
 */
export function createOrbitStage(
  geometry,
  { bottomInsetPx = 0, isMotionReduced = false, onZoomChange } = {},
) {
  const model = createCouponModel(geometry, STUDIO_LIGHTING);
  const pivot = new Group().add(model.object);
  pivot.scale.copy(UPRIGHT_SCALE);
  const view = createOverview(geometry);
  const goal = createOverview(geometry);
  const { jumpToGoal, animateToGoal, advanceAnimation } = createViewAnimation({
    view,
    goal,
    isMotionReduced,
    requestDraw: () => stage.requestDraw(),
  });
  let cutDistanceMm = null;
  let mmPerPx = 1;

  function applyView({ width, height }) {
    pivot.quaternion.copy(view.rotation);
    model.object.position.copy(view.target).negate();
    const framing = computeFraming(view, width, Math.max(1, height - bottomInsetPx));
    mmPerPx = framing.mmPerPx;
    stage.setFraming(mmPerPx, framing.originXPx, framing.originYPx);
  }

  const stage = createStage({
    cameraDistanceMm: ORBIT_DISTANCE_MM,
    depthMm: 170,
    onFrame: advanceAnimation,
    onDraw: applyView,
  });
  stage.scene.add(pivot);

  function resetView() {
    const defaultView =
      cutDistanceMm === null ? createOverview(geometry) : createCutFaceView(geometry, cutDistanceMm);
    Object.assign(goal, defaultView);
    onZoomChange?.(goal.zoom);
    animateToGoal();
  }

  return {
    ...stage,
    resetView,

    rotateView(rightPx, downPx) {
      const dragAngles = new Euler(downPx * RADIANS_PER_DRAG_PX, rightPx * RADIANS_PER_DRAG_PX);
      goal.rotation.premultiply(new Quaternion().setFromEuler(dragAngles)).normalize();
      jumpToGoal();
    },

    /** Slides the coupon along its joint, by the part of the drag that lies in that direction. */
    slideView(rightPx, downPx) {
      const jointDirection = new Vector3(1, 0, 0).applyQuaternion(goal.rotation);
      const slideMm = (rightPx * jointDirection.x - downPx * jointDirection.y) * mmPerPx;
      goal.target.x = clampValue(goal.target.x - slideMm, 0, cutDistanceMm ?? COUPON_LENGTH_MM);
      animateToGoal();
    },

    multiplyZoom(factor) {
      goal.zoom = clampValue(goal.zoom * factor, ZOOM_RANGE.min, ZOOM_RANGE.max);
      onZoomChange?.(goal.zoom);
      animateToGoal();
    },

    rotateOneStep() {
      goal.rotation.premultiply(ROTATION_STEP);
      animateToGoal();
    },

    turnCouponOver() {
      goal.rotation.multiply(HALF_TURN_ABOUT_JOINT);
      animateToGoal();
    },

    /** Removes the coupon beyond `distanceMm`; null restores it. Moving a cut keeps the user's view of it. */
    setCut(distanceMm) {
      if (distanceMm === cutDistanceMm) return;
      const isCutMoving = distanceMm !== null && cutDistanceMm !== null;
      cutDistanceMm = distanceMm;
      model.setCut(distanceMm);
      if (isCutMoving) {
        view.target.x = goal.target.x = distanceMm;
        stage.requestDraw();
      } else {
        resetView();
      }
    },
  };
}
