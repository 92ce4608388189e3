import { Box2, Box3, Euler, Quaternion, Vector2, Vector3 } from 'three';
import { measureWeldBounds } from '../../../common/grading/cut/sectionView.js';
import { interpolateLinear, RADIANS_PER_DEGREE } from '../../../common/math/scalar.js';
import { COUPON_LENGTH_MM } from '../../../common/welding/beadGeometry.js';
import { JOINTS } from '../../../common/welding/options.js';
import { convertPlateToFaceFrame, getDrawnPlateOutlines } from '../model/couponShape.js';

/**
 * @typedef {object} OrbitView
 * @property {Quaternion} rotation Of the coupon about `target`.
 * @property {Vector3} target In model space.
 * @property {Box2} frameMm What must stay in view at a zoom of 1, measured at the target's depth.
 * @property {number} zoom
 */

export const ORBIT_DISTANCE_MM = 340;

/** Model space has a fillet's upper plate at negative y; this scale puts it up the screen. */
export const UPRIGHT_SCALE = new Vector3(1, -1, 1);

const OVERVIEW_AZIMUTH_DEG = 24;
const OVERVIEW_ELEVATIONS_DEG = { bead_on_plate: 46, lap: 38, t_joint: 30, v_groove: 48 };
const OVERVIEW_MARGIN_MM = 5;
const SECTION_AZIMUTH_DEG = 70;
const SECTION_ELEVATION_DEG = 13;
const SECTION_FRAME_PER_WELD_SIZE = 2.2;

const SETTLED_TOLERANCE = 0.005;

/** The camera rises `elevationDeg` above the bottom plate and moves `azimuthDeg` toward the bead's end. */
function createRotation(joint, elevationDeg, azimuthDeg) {
  const bisectorElevationDeg = JOINTS[joint].isFillet ? 45 : 90;
  const benchRotation = new Quaternion().setFromEuler(new Euler(-bisectorElevationDeg * RADIANS_PER_DEGREE));
  return new Quaternion()
    .setFromEuler(new Euler(elevationDeg * RADIANS_PER_DEGREE, -azimuthDeg * RADIANS_PER_DEGREE))
    .multiply(benchRotation);
}

function projectCorner(corner, target, rotation) {
  const { x, y, z } = corner.clone().sub(target).multiply(UPRIGHT_SCALE).applyQuaternion(rotation);
  return new Vector2(x, y).multiplyScalar(ORBIT_DISTANCE_MM / (ORBIT_DISTANCE_MM - z));
}

/** @returns {OrbitView} The whole coupon, from three quarters. */
export function createOverview(geometry) {
  const corners = getDrawnPlateOutlines(geometry)
    .flat()
    .flatMap((corner) => [new Vector3(0, ...corner), new Vector3(COUPON_LENGTH_MM, ...corner)]);
  const target = new Box3().setFromPoints(corners).getCenter(new Vector3());
  const rotation = createRotation(
    geometry.joint,
    OVERVIEW_ELEVATIONS_DEG[geometry.joint],
    OVERVIEW_AZIMUTH_DEG,
  );
  const frameMm = new Box2().setFromPoints(corners.map((corner) => projectCorner(corner, target, rotation)));
  return { rotation, target, frameMm: frameMm.expandByScalar(OVERVIEW_MARGIN_MM), zoom: 1 };
}

/** @returns {OrbitView} A close view of the face cut at `distanceMm`. */
export function createCutFaceView(geometry, distanceMm) {
  const { minXMm, maxXMm, minYMm, maxYMm } = measureWeldBounds(geometry);
  const center = convertPlateToFaceFrame(geometry.joint, [(minXMm + maxXMm) / 2, (minYMm + maxYMm) / 2]);
  const sizeMm = new Vector2(maxXMm - minXMm, maxYMm - minYMm).multiplyScalar(SECTION_FRAME_PER_WELD_SIZE);
  return {
    rotation: createRotation(geometry.joint, SECTION_ELEVATION_DEG, SECTION_AZIMUTH_DEG),
    target: new Vector3(distanceMm, ...center),
    frameMm: new Box2().setFromCenterAndSize(new Vector2(), sizeMm),
    zoom: 1,
  };
}

/** Moves `view` by `fraction` of the way to `goal`, in place. */
export function blendView(view, goal, fraction) {
  view.rotation.slerp(goal.rotation, fraction);
  view.target.lerp(goal.target, fraction);
  view.frameMm.min.lerp(goal.frameMm.min, fraction);
  view.frameMm.max.lerp(goal.frameMm.max, fraction);
  view.zoom = interpolateLinear(view.zoom, goal.zoom, fraction);
}

export function isViewSettled(view, goal) {
  const sizeMm = goal.frameMm.max.length();
  return [
    view.rotation.angleTo(goal.rotation),
    view.target.distanceTo(goal.target) / sizeMm,
    view.frameMm.max.distanceTo(goal.frameMm.max) / sizeMm,
    Math.abs(view.zoom / goal.zoom - 1),
  ].every((difference) => difference < SETTLED_TOLERANCE);
}
