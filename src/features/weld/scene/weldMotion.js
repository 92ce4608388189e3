import { Vector3 } from 'three';
import { clampValue, interpolateLinear } from '../../../common/math/scalar.js';
import { START_STICKOUT_MM } from '../../../common/tracking/torch/grip.js';
import {
  COUPON_LENGTH_MM,
  getSectionIndex,
  getSectionSurfaceMm,
} from '../../../common/welding/beadGeometry.js';
import { getNearestColumnIndex } from '../../../common/welding/columnLookup.js';
import { createFader } from './lens.js';
import { computeGunDirection } from './weldView.js';

/** The eye follows the gun with a lag, so that an unsteady hand moves the gun and not the coupon. */
const FOLLOW_TIME_CONSTANT_S = 0.4;

/** Hides the steps between grid cells as the wire moves over the bead. */
const HEIGHT_TIME_CONSTANT_S = 0.15;

/** A tip this far off the coupon is out of view. Further off, it could pass behind the camera. */
const MAX_TIP_OFFSET_MM = 150;

/** A shorter step is rest. A longer one than the maximum is a new start, which the eye follows at once. */
const MIN_STEP_MM = 0.01;
const MAX_EASED_STEP_MM = 5;

const LENS_FADE = { riseS: 0.15, fallS: 1 };
const ARC_FADE = { riseS: 0.1, fallS: 0 };

/** Beside the height field, the gun stays at the height of its edge. */
function getSurfaceHeightMm(geometry, distanceMm, acrossMm) {
  return getSectionSurfaceMm(geometry, getSectionIndex(distanceMm))[
    getNearestColumnIndex(geometry, acrossMm)
  ];
}

function followValue(value, goal, elapsedS, timeConstantS) {
  return interpolateLinear(goal, value, Math.exp(-elapsedS / timeConstantS));
}

/**
 * The gun's pose, the eye's position and the light. They advance on the samples' clock alone.
 * `state` is mutated in place; its `timeS` starts at 0, because a shader's floats cannot hold sensor time.
 */
export function createWeldMotion(setup, targets, geometry) {
  const lensFader = createFader(LENS_FADE);
  const arcFader = createFader(ARC_FADE);

  let sampleTimeS = null;

  const state = {
    timeS: 0,
    tip: new Vector3(targets.startDistanceMm, targets.aimAcrossMm, targets.aimHeightMm),
    followedDistanceMm: targets.startDistanceMm,
    gunDirection: computeGunDirection(setup, targets, new Vector3()),
    stickoutMm: START_STICKOUT_MM,

    lensLevel: 0,
    arcLevel: 0,
  };

  /** A resting gun holds the picture still: it neither climbs its own pile nor drifts to the view's centre. */
  function moveTip(torch, elapsedS) {
    const distanceMm = clampValue(torch.distanceMm, -MAX_TIP_OFFSET_MM, COUPON_LENGTH_MM + MAX_TIP_OFFSET_MM);
    const acrossMm = clampValue(
      targets.aimAcrossMm + torch.aimOffsetMm,
      -MAX_TIP_OFFSET_MM,
      MAX_TIP_OFFSET_MM,
    );
    const stepMm = Math.hypot(distanceMm - state.tip.x, acrossMm - state.tip.y);
    if (stepMm < MIN_STEP_MM) return;

    const easingS = stepMm > MAX_EASED_STEP_MM ? Infinity : elapsedS;
    const heightMm = getSurfaceHeightMm(geometry, distanceMm, acrossMm);
    state.tip.set(distanceMm, acrossMm, followValue(state.tip.z, heightMm, easingS, HEIGHT_TIME_CONSTANT_S));
    const onCouponMm = clampValue(distanceMm, 0, COUPON_LENGTH_MM);
    state.followedDistanceMm = followValue(
      state.followedDistanceMm,
      onCouponMm,
      easingS,
      FOLLOW_TIME_CONSTANT_S,
    );
  }

  function addSample(torch, isArcOn) {
    const elapsedS = Math.max(0, torch.timeS - (sampleTimeS ?? torch.timeS));
    // The first sample has nothing to ease from.
    const easingS = sampleTimeS === null ? Infinity : elapsedS;
    sampleTimeS = torch.timeS;
    state.timeS += elapsedS;

    moveTip(torch, easingS);
    computeGunDirection(setup, torch, state.gunDirection);
    state.stickoutMm = torch.stickoutMm;

    state.lensLevel = lensFader.updateLevel(isArcOn, easingS);
    state.arcLevel = arcFader.updateLevel(isArcOn, easingS);
  }

  return { state, addSample };
}
