// A view of the coupon: `{ rotation, target, zoom, sectionFraction, cutDistanceMm }`. The coupon turns by
// `rotation` about `target`, a point in model space. `sectionFraction` runs from 0, which frames the whole
// coupon, to 1, which frames the cut face.

import { Box3, Euler, Quaternion, Vector3 } from 'three';
import { interpolateLinear, RADIANS_PER_DEGREE } from '../../../common/math/scalar.js';
import { COUPON_LENGTH_MM } from '../../../common/welding/beadGeometry.js';
import { JOINTS } from '../../../common/welding/options.js';
import { UNCUT_DISTANCE_MM } from '../model/couponModel.js';
import { getBeadFaceHeightMm, getDrawnPlateOutlines } from '../model/couponShape.js';

const OVERVIEW_AZIMUTH_DEG = 20;
const OVERVIEW_ELEVATIONS_DEG = { bead_on_plate: 48, lap: 38, t_joint: 30, v_groove: 50 };
const SECTION_AZIMUTH_DEG = 68;
const SECTION_ELEVATION_DEG = 14;

const SETTLED_TOLERANCE = 0.002;

/** The camera rises `elevationDeg` above the bottom plate and moves `azimuthDeg` toward the bead's end. */
function createRotation(joint, elevationDeg, azimuthDeg) {
  const bisectorElevationDeg = JOINTS[joint].isFillet ? 45 : 90;
  const benchRotation = new Quaternion().setFromEuler(new Euler(-bisectorElevationDeg * RADIANS_PER_DEGREE));
  return new Quaternion()
    .setFromEuler(new Euler(elevationDeg * RADIANS_PER_DEGREE, -azimuthDeg * RADIANS_PER_DEGREE))
    .multiply(benchRotation);
}

/** Returns the plates' corners in model space. */
export function getCouponCorners(geometry) {
  return getDrawnPlateOutlines(geometry)
    .flat()
    .flatMap((corner) => [new Vector3(0, ...corner), new Vector3(COUPON_LENGTH_MM, ...corner)]);
}

export function createOverview(geometry) {
  return {
    rotation: createRotation(geometry.joint, OVERVIEW_ELEVATIONS_DEG[geometry.joint], OVERVIEW_AZIMUTH_DEG),
    target: new Box3().setFromPoints(getCouponCorners(geometry)).getCenter(new Vector3()),
    zoom: 1,
    sectionFraction: 0,
    cutDistanceMm: UNCUT_DISTANCE_MM,
  };
}

export function createSectionView(geometry, cutDistanceMm) {
  return {
    rotation: createRotation(geometry.joint, SECTION_ELEVATION_DEG, SECTION_AZIMUTH_DEG),
    target: new Vector3(cutDistanceMm, 0, getBeadFaceHeightMm(geometry) / 3),
    zoom: 1,
    sectionFraction: 1,
    cutDistanceMm,
  };
}

/** Moves `view` by `fraction` of the way to `goal`, in place. */
export function blendView(view, goal, fraction) {
  view.rotation.slerp(goal.rotation, fraction);
  view.target.lerp(goal.target, fraction);
  for (const key of ['zoom', 'sectionFraction', 'cutDistanceMm']) {
    view[key] = interpolateLinear(view[key], goal[key], fraction);
  }
}

export function isViewSettled(view, goal) {
  return [
    view.rotation.angleTo(goal.rotation),
    view.target.distanceTo(goal.target) / COUPON_LENGTH_MM,
    view.zoom / goal.zoom - 1,
    view.sectionFraction - goal.sectionFraction,
    view.cutDistanceMm - goal.cutDistanceMm,
  ].every((difference) => Math.abs(difference) < SETTLED_TOLERANCE);
}
