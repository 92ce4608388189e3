// A constraint is one scalar measurement: how far a patch lies from its predicted position along one of its
// axes (`residualPx`), and how that prediction changes with each unknown. docs/tracking.md has the equations.

import { Vector3 } from 'three';

const surfaceGradient = new Vector3();
const pointGradient = new Vector3();
const pointVelocity = new Vector3();

export const createConstraint = () => ({
  patchIndex: 0,
  residualPx: 0,
  variancePx2: 0,
  /** Inverse variance after outlier rejection; set by `fitTranslation`. */
  weight: 0,
  /** px per mm, world axes. */
  byDisplacement: new Vector3(),
  /** px per radian, about world axes. */
  byRotation: new Vector3(),
  bySurfaceRotation: new Vector3(),
  /** px per relative change. */
  byFocalLength: 0,
  byDistortion: 0,
  /** px per second. */
  byReadoutX: 0,
  byReadoutY: 0,
});

/** Sets `target` to the patch's shift along `axis` per mm that its point moves, in device axes. */
function computeDeviceGradient(axis, { warp, devicePoint }, lens, target) {
  const { stepX, stepY } = warp;
  const scale = lens.focalLengthPx / -devicePoint.z / stepX.cross(stepY);
  const x = scale * (axis.x * stepY.y - axis.y * stepX.y);
  const y = scale * (axis.x * stepY.x - axis.y * stepX.x);
  return target.set(x, y, (x * devicePoint.x + y * devicePoint.y) / -devicePoint.z);
}

const getRadiusSquared = ({ x, y, z }) => (x * x + y * y) / (z * z);

function setReadoutDerivatives(constraint, { surfacePoint, devicePoint, keyframeRay }, pose) {
  const byFrameTime =
    constraint.byDisplacement.dot(pose.velocity) + constraint.byRotation.dot(pose.angularVelocity);
  pointVelocity.crossVectors(pose.keyframeAngularVelocity, surfacePoint).add(pose.keyframeVelocity);
  const byKeyframeTime = surfaceGradient.dot(pointVelocity);
  constraint.byReadoutX = (byFrameTime * devicePoint.x) / -devicePoint.z + byKeyframeTime * keyframeRay.x;
  constraint.byReadoutY = (byFrameTime * devicePoint.y) / -devicePoint.z + byKeyframeTime * keyframeRay.y;
}

/** Fills in the derivatives for the pixel that `projector` projected last. */
export function setConstraintDerivatives(constraint, axis, projector, pose) {
  const { surfacePoint, devicePoint, keyframeRay } = projector;
  computeDeviceGradient(axis, projector, pose.lens, pointGradient);
  const byFrameZoom = pointGradient.z * -devicePoint.z;
  pointGradient.applyMatrix3(projector.deviceToWorld);
  const byKeyframeHeight = pointGradient.dot(surfacePoint) / pose.keyframeHeightMm;
  surfaceGradient.copy(pointGradient).addScaledVector(pose.surfaceNormal, byKeyframeHeight);
  const byKeyframeZoom = projector.keyframeDepthMm * surfaceGradient.dot(projector.keyframeAxisZ);

  constraint.byDisplacement.copy(pointGradient).negate();
  constraint.byRotation.crossVectors(pointGradient, projector.lineOfSight);
  constraint.bySurfaceRotation
    .crossVectors(pose.surfaceNormal, surfacePoint)
    .multiplyScalar(byKeyframeHeight);
  constraint.byFocalLength = byFrameZoom - byKeyframeZoom;
  constraint.byDistortion =
    byFrameZoom * getRadiusSquared(devicePoint) - byKeyframeZoom * getRadiusSquared(keyframeRay);
  setReadoutDerivatives(constraint, projector, pose);
}
