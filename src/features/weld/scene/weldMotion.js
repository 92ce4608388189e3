import { Vector3 } from 'three';
import { clampValue, interpolateLinear } from '../../../common/math/scalar.js';
import { START_STICKOUT_MM } from '../../../common/tracking/torch/grip.js';
import {
  COUPON_LENGTH_MM,
  getSectionIndex,
  getSectionSurfaceMm,
  ROOT_COLUMN_INDEX,
} from '../../../common/welding/beadGeometry.js';
import { getBaseHeightMm } from '../../../common/welding/jointProfile.js';
import { createFader } from './lens.js';
import { computeGunDirection } from './weldView.js';

/** The eye follows the gun with a lag, so that an unsteady hand moves the gun and not the coupon. */
const FOLLOW_TIME_CONSTANT_S = 0.4;
const ZOOM_TIME_CONSTANT_S = 0.18;

/** Hides the steps between grid cells as the wire moves over the bead. */
const HEIGHT_TIME_CONSTANT_S = 0.15;

const LENS_FADE = { riseS: 0.15, fallS: 1 };
const ARC_FADE = { riseS: 0.1, fallS: 0.15 };

function getSurfaceHeightMm(geometry, distanceMm, acrossMm) {
  const columnIndex = ROOT_COLUMN_INDEX + Math.round(acrossMm / geometry.columnSpacingMm);
  return (
    getSectionSurfaceMm(geometry, getSectionIndex(distanceMm))[columnIndex] ??
    getBaseHeightMm(geometry, acrossMm)
  );
}

function followValue(value, goal, elapsedS, timeConstantS) {
  return interpolateLinear(goal, value, Math.exp(-elapsedS / timeConstantS));
}

/**
 * Everything in the weld scene that eases over time. It advances on the samples' clock alone.
 * `state` is mutated in place; its `timeS` starts at 0, because a shader's floats cannot hold sensor time.
 */
export function createWeldMotion(setup, targets, geometry) {
  const lensFader = createFader(LENS_FADE);
  const arcFader = createFader(ARC_FADE);
  const startPoint = new Vector3(targets.startDistanceMm, targets.aimAcrossMm, targets.aimHeightMm);
  let sampleTimeS = null;

  const state = {
    timeS: 0,
    tip: startPoint.clone(),
    focus: startPoint.clone(),
    gunDirection: computeGunDirection(setup, targets, new Vector3()),
    stickoutMm: START_STICKOUT_MM,
    closeness: 0,
    lensLevel: 0,
    arcLevel: 0,
  };

  /** @param {import('./weldStage.js').WeldFrame} frame Its `torch` must not be null. */
  function addFrame({ torch, isArcOn, hasStruck }) {
    const elapsedS = Math.max(0, torch.timeS - (sampleTimeS ?? torch.timeS));
    // The first frame has nothing to ease from.
    const easingS = sampleTimeS === null ? Infinity : elapsedS;
    sampleTimeS = torch.timeS;
    state.timeS += elapsedS;

    const acrossMm = targets.aimAcrossMm + torch.aimOffsetMm;
    const heightMm = getSurfaceHeightMm(geometry, torch.distanceMm, acrossMm);
    state.tip.set(
      torch.distanceMm,
      acrossMm,
      followValue(state.tip.z, heightMm, easingS, HEIGHT_TIME_CONSTANT_S),
    );
    const focusDistanceMm = clampValue(torch.distanceMm, 0, COUPON_LENGTH_MM);
    state.focus.x = followValue(state.focus.x, focusDistanceMm, easingS, FOLLOW_TIME_CONSTANT_S);
    computeGunDirection(setup, torch, state.gunDirection);
    state.stickoutMm = torch.stickoutMm;

    state.lensLevel = lensFader.updateLevel(isArcOn, easingS);
    state.arcLevel = arcFader.updateLevel(isArcOn, easingS);
    state.closeness = followValue(state.closeness, hasStruck ? 1 : 0, easingS, ZOOM_TIME_CONSTANT_S);
  }

  return { state, addFrame };
}
