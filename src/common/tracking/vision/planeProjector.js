import { Matrix3, Matrix4, Vector2, Vector3 } from 'three';
import { projectPoint, unprojectPixel } from './lens.js';

/**
 * Carries keyframe pixels over the surface plane into the current frame. Call `setPose` with the pose
 * filter's estimate, then `projectPixel`, which leaves its results in the projector's fields.
 */
export function createPlaneProjector() {
  const rotation = new Matrix4();
  const keyframeToWorld = new Matrix3();
  const worldToDevice = new Matrix3();
  const keyframeAxisX = new Vector3();
  const keyframeAxisY = new Vector3();
  const worldRay = new Vector3();
  const neighborPoint = new Vector3();
  let pose = null;

  const projector = {
    deviceToWorld: new Matrix3(),
    keyframeAxisZ: new Vector3(),
    /** Keyframe device axes, z = -1. */
    keyframeRay: new Vector3(),
    keyframeDepthMm: 0,
    /** The surface point from the keyframe's camera, in world axes. */
    surfacePoint: new Vector3(),
    /** The same point from the current camera, in world axes and in device axes. */
    lineOfSight: new Vector3(),
    devicePoint: new Vector3(),
    warp: { center: new Vector2(), stepX: new Vector2(), stepY: new Vector2() },
    setPose,
    projectPixel,
    computeWarpSteps,
  };
  const { keyframeRay, surfacePoint, lineOfSight, devicePoint, warp } = projector;

  function setPose(newPose) {
    pose = newPose;
    keyframeToWorld.setFromMatrix4(rotation.makeRotationFromQuaternion(pose.keyframeOrientation));
    keyframeToWorld.extractBasis(keyframeAxisX, keyframeAxisY, projector.keyframeAxisZ);
    projector.deviceToWorld.setFromMatrix4(rotation.makeRotationFromQuaternion(pose.orientation));
    worldToDevice.copy(projector.deviceToWorld).transpose();
  }

  const getDepthMm = (ray) => pose.keyframeHeightMm / -ray.dot(pose.surfaceNormal);

  /** Returns false when the point lies behind either camera. */
  function projectPixel(keyframePixel) {
    unprojectPixel(pose.lens, keyframePixel, keyframeRay);
    worldRay.copy(keyframeRay).applyMatrix3(keyframeToWorld);
    projector.keyframeDepthMm = getDepthMm(worldRay);
    surfacePoint.copy(worldRay).multiplyScalar(projector.keyframeDepthMm);
    lineOfSight.subVectors(surfacePoint, pose.displacement);
    devicePoint.copy(lineOfSight).applyMatrix3(worldToDevice);
    projectPoint(pose.lens, devicePoint, warp.center);
    return projector.keyframeDepthMm > 0 && devicePoint.z < 0;
  }

  function computeWarpStep(keyframeAxis, target) {
    neighborPoint.copy(worldRay).addScaledVector(keyframeAxis, 1 / pose.lens.focalLengthPx);
    neighborPoint.multiplyScalar(getDepthMm(neighborPoint)).sub(pose.displacement);
    return projectPoint(pose.lens, neighborPoint.applyMatrix3(worldToDevice), target).sub(warp.center);
  }

  /** Completes `warp` for the pixel last projected. */
  function computeWarpSteps() {
    computeWarpStep(keyframeAxisX, warp.stepX);
    computeWarpStep(keyframeAxisY, warp.stepY).negate();
  }

  return projector;
}
