import { Matrix3, Matrix4, Vector2, Vector3 } from 'three';
import { getReadoutDelayS, projectPoint, unprojectPixel } from './lens.js';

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
  const keyframeOrigin = new Vector3();
  const rate = new Vector3();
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

  /** Intersects the surface with the ray as it was when the shutter reached `keyframePixel`. */
  function locateSurfacePoint(keyframePixel) {
    const { lens, surfaceNormal } = pose;
    unprojectPixel(lens, keyframePixel, keyframeRay);
    const delayS = getReadoutDelayS(lens, keyframeRay);
    worldRay.copy(keyframeRay).applyMatrix3(keyframeToWorld);
    worldRay.addScaledVector(rate.crossVectors(pose.keyframeAngularVelocity, worldRay), delayS);
    keyframeOrigin.copy(pose.keyframeVelocity).multiplyScalar(delayS);
    projector.keyframeDepthMm =
      (pose.keyframeHeightMm + keyframeOrigin.dot(surfaceNormal)) / -worldRay.dot(surfaceNormal);
    surfacePoint.copy(keyframeOrigin).addScaledVector(worldRay, projector.keyframeDepthMm);
  }

  function viewSurfacePoint() {
    lineOfSight.subVectors(surfacePoint, pose.displacement);
    const delayS = getReadoutDelayS(pose.lens, devicePoint.copy(lineOfSight).applyMatrix3(worldToDevice));
    lineOfSight.addScaledVector(
      rate.crossVectors(pose.angularVelocity, lineOfSight).add(pose.velocity),
      -delayS,
    );
    devicePoint.copy(lineOfSight).applyMatrix3(worldToDevice);
  }

  /** Returns false when the point lies behind either camera. */
  function projectPixel(keyframePixel) {
    locateSurfacePoint(keyframePixel);
    viewSurfacePoint();
    projectPoint(pose.lens, devicePoint, warp.center);
    return projector.keyframeDepthMm > 0 && devicePoint.z < 0;
  }

  function computeWarpStep(keyframeAxis, target) {
    const { lens, surfaceNormal } = pose;
    neighborPoint
      .copy(keyframeAxis)
      .addScaledVector(worldRay, -keyframeAxis.dot(surfaceNormal) / worldRay.dot(surfaceNormal))
      .multiplyScalar(projector.keyframeDepthMm / lens.focalLengthPx)
      .applyMatrix3(worldToDevice)
      .add(devicePoint);
    return projectPoint(lens, neighborPoint, target).sub(warp.center);
  }

  /** Completes `warp` for the pixel last projected. */
  function computeWarpSteps() {
    computeWarpStep(keyframeAxisX, warp.stepX);
    computeWarpStep(keyframeAxisY, warp.stepY).negate();
  }

  return projector;
}
