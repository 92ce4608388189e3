import { Euler, Quaternion, Vector2, Vector3 } from 'three';
import { createPoseEstimate } from '../fusion/poseEstimate.js';
import { createConstraint, setConstraintDerivatives } from './constraint.js';
import { createPlaneProjector } from './planeProjector.js';

const KEYFRAME_PIXEL = new Vector2(95, 30);
const PATCH_AXIS = new Vector2(0.6, 0.8);
const DIRECTION = new Vector3(2, -3, 6).normalize();
const STEP = 1e-6;
const STEP_ROTATION = new Quaternion().setFromAxisAngle(DIRECTION, STEP);

function createMovingPose() {
  const pose = createPoseEstimate(200);
  pose.keyframeOrientation.setFromEuler(new Euler(0.2, 0.1, 0));
  pose.orientation.setFromEuler(new Euler(0.3, -0.05, 0.2));
  pose.displacement.set(25, -10, 15);
  pose.velocity.set(40, 10, -20);
  pose.angularVelocity.set(0.2, 0.1, -0.3);
  pose.keyframeVelocity.set(-10, 30, 5);
  pose.keyframeAngularVelocity.set(-0.1, 0.3, 0.1);
  return pose;
}

function projectPatch(pose) {
  const projector = createPlaneProjector();
  projector.setPose(pose);
  projector.projectPixel(KEYFRAME_PIXEL);
  projector.computeWarpSteps();
  return projector;
}

/** Returns the patch's shift along PATCH_AXIS, in template pixels, per unit of STEP. */
function differentiateNumerically(applyStep) {
  const pose = createMovingPose();
  const { center, stepX, stepY } = projectPatch(pose).warp;
  applyStep(pose);
  const shift = projectPatch(pose).warp.center.sub(center);
  return new Vector2(shift.cross(stepY), stepX.cross(shift)).dot(PATCH_AXIS) / stepX.cross(stepY) / STEP;
}

test.each([
  ['byDisplacement', (pose) => pose.displacement.addScaledVector(DIRECTION, STEP)],
  ['byRotation', (pose) => pose.orientation.premultiply(STEP_ROTATION)],
  ['bySurfaceRotation', (pose) => pose.surfaceNormal.applyQuaternion(STEP_ROTATION)],
  ['byFocalLength', ({ lens }) => (lens.focalLengthPx *= 1 + STEP)],
  ['byDistortion', ({ lens }) => (lens.distortion += STEP)],
  ['byReadoutX', ({ lens }) => (lens.readoutXS += STEP)],
  ['byReadoutY', ({ lens }) => (lens.readoutYS += STEP)],
])('%s is within 2%% of the numerical derivative', (field, applyStep) => {
  const pose = createMovingPose();
  const constraint = createConstraint();
  setConstraintDerivatives(constraint, PATCH_AXIS, projectPatch(pose), pose);
  const derivative = constraint[field].isVector3 ? constraint[field].dot(DIRECTION) : constraint[field];

  expect(Math.abs(derivative / differentiateNumerically(applyStep) - 1)).toBeLessThan(0.02);
});
