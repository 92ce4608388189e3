// Turns a desk user's keys, mouse and sliders into the gun's motion.

import { Vector3 } from 'three';
import { getJointAxes, START_STICKOUT_MM } from '../../src/common/tracking/torch/grip.js';
import { createLowPassFilter } from '../../src/common/tracking/torch/lowPassFilter.js';
import { convertIpmToMmPerS, MM_PER_INCH } from '../../src/common/units/conversions.js';
import { TARGET_STICKOUT_IN } from '../../src/common/welding/run/bands.js';
import { createSwitches } from '../switches.js';

/** The sliders. Their defaults are ideal technique, and `keys` lower and raise each by one step. */
export const MANUAL_ADJUSTMENTS = {
  speedRatio: { initialValue: 1, min: 0.4, max: 2.5, step: 0.05, keys: ['C', 'V'] },
  travelOffsetDeg: { initialValue: 0, min: -25, max: 25, step: 1, keys: ['Q', 'E'] },
  workOffsetDeg: { initialValue: 0, min: -25, max: 25, step: 1, keys: ['Z', 'X'] },
  stickoutIn: { initialValue: TARGET_STICKOUT_IN, min: 1 / 8, max: 1.25, step: 1 / 16, keys: ['F', 'R'] },
};

/** How fast the hand follows a key or the mouse. */
const HAND_BANDWIDTH_HZ = 1.6;
/** How far a sideways key moves the tip on a pass that has no toe lines. */
const STRINGER_SIDE_STEP_MM = 3;

export function getIdealAdjustments() {
  return Object.fromEntries(
    Object.entries(MANUAL_ADJUSTMENTS).map(([name, { initialValue }]) => [name, initialValue]),
  );
}

/** `keyDirection` and `dragPx` are in screen axes with y up. `dragPx` is the total of all drags. */
export function createManualInput() {
  return {
    adjustments: createSwitches(getIdealAdjustments()),
    keyDirection: new Vector3(),
    dragPx: new Vector3(),
  };
}

/** A whole joint fits in half the phone's width and a little more; sideways is finer, to make aiming easy. */
const DRAG_MM_PER_PX = { travel: 0.6, across: 0.15 };

/**
 * A key along the joint travels at a steady speed. A sideways key moves to that toe for as long as it is
 * held, so that alternating two keys makes a weave.
 */
export function createManualWelder({ setup, targets, input, handDistanceMm }) {
  const { travel, across } = getJointAxes(setup);
  const sideStepMm = targets.weaveHalfWidthMm || STRINGER_SIDE_STEP_MM;
  const startDragPx = input.dragPx.clone();
  const filters = {};
  let keyTravelMm = 0;

  function getIntendedGun({ phase, hasStruck }) {
    const { travelOffsetDeg, workOffsetDeg, stickoutIn } = input.adjustments.getValues();
    const dragPx = input.dragPx.clone().sub(startDragPx);
    // The app zeroes the stickout at the strike, and a vertical joint's work angle when a pass starts.
    const isWelding = hasStruck && phase !== 'pass_complete';
    const isOnJoint = isWelding || ['closed', 'ready', 'too_short'].includes(phase);
    return {
      distanceMm: handDistanceMm + keyTravelMm + DRAG_MM_PER_PX.travel * dragPx.dot(travel),
      aimOffsetMm: sideStepMm * input.keyDirection.dot(across) + DRAG_MM_PER_PX.across * dragPx.dot(across),
      stickoutMm: isWelding ? stickoutIn * MM_PER_INCH : START_STICKOUT_MM,
      travelDeg: targets.travelDeg + travelOffsetDeg,
      workDeg: targets.workDeg + (isOnJoint ? workOffsetDeg : 0),
    };
  }

  /** Returns the Gun after `stepS`. `weld` is the Weld screen's state. */
  function advanceGun(stepS, weld) {
    const speedMmPerS = input.adjustments.getValues().speedRatio * convertIpmToMmPerS(targets.speedIpm);
    keyTravelMm += input.keyDirection.dot(travel) * speedMmPerS * stepS;
    const gun = getIntendedGun(weld);
    for (const [field, value] of Object.entries(gun)) {
      filters[field] ??= createLowPassFilter(HAND_BANDWIDTH_HZ, value);
      gun[field] = filters[field].filterValue(value, stepS);
    }
    return gun;
  }

  return { advanceGun };
}
