// The arc at one instant: its current, its gas cover and how much it spatters.

import { clampValue, evaluateRamp, interpolateLinear } from '../../math/scalar.js';
import { COUPON_LENGTH_MM } from '../beadGeometry.js';
import {
  computeAmpsAtStickout,
  computeLongArc,
  computeNetPowerW,
  computeStubbing,
  computeVoltageRatio,
} from '../electrical.js';
import { PLATE_EXTENT_MM } from '../jointPlates.js';

// Tracking can report a tip inside the plate or a gun turned over; the equations hold within these bounds.
const STICKOUT_RANGE_MM = { min: 3, max: 50 };
const MAX_ANGLE_DEG = 70;

// Each ramp runs from the value at which a fault starts to the value at which it is complete.
const LOW_GAS_RAMP_CFH = { start: 15, end: 8 };
const TURBULENT_GAS_RAMP_CFH = { start: 45, end: 62 };
const LONG_STICKOUT_RAMP_MM = { start: 19.05, end: 32 };
const STEEP_TRAVEL_RAMP_DEG = { start: 25, end: 55 };
/** Arc power over the procedure's. The door chart's own tolerance reaches 1.12. */
const OVERHEATING_RAMP = { start: 1.13, end: 1.6 };

/** Spatter of a well-set short-circuit arc, on the 0 to 1 scale of `spatterRate`. */
const BASE_SPATTER_RATE = 0.08;

/** Returns 0 to 1: the machine is set too hot for a vertical pool to hold against gravity. */
export function computeOverheating({ isVertical, volts, amps, procedurePowerW }) {
  return isVertical ? evaluateRamp(computeNetPowerW(volts, amps) / procedurePowerW, OVERHEATING_RAMP) : 0;
}

function computeShieldingLoss(gasCfh, stickoutMm, travelDeg) {
  const gasCover =
    (1 - evaluateRamp(gasCfh, LOW_GAS_RAMP_CFH)) *
    (1 - evaluateRamp(gasCfh, TURBULENT_GAS_RAMP_CFH)) *
    (1 - evaluateRamp(stickoutMm, LONG_STICKOUT_RAMP_MM)) *
    (1 - evaluateRamp(Math.abs(travelDeg), STEEP_TRAVEL_RAMP_DEG));
  return 1 - gasCover;
}

function computeSpatterRate(voltageRatio, amps, shieldingLoss) {
  const instability = Math.max(
    computeStubbing(voltageRatio, amps),
    computeLongArc(voltageRatio),
    shieldingLoss,
  );
  return interpolateLinear(BASE_SPATTER_RATE, 1, instability);
}

/** Returns the arc at `fraction` of the way from one TorchSample to the next. */
export function computeArcState(conditions, startSample, endSample, fraction) {
  const interpolateField = (name) => interpolateLinear(startSample[name], endSample[name], fraction);
  const stickoutMm = clampValue(interpolateField('stickoutMm'), STICKOUT_RANGE_MM.min, STICKOUT_RANGE_MM.max);
  const travelDeg = clampValue(interpolateField('travelDeg'), -MAX_ANGLE_DEG, MAX_ANGLE_DEG);
  const amps = computeAmpsAtStickout(conditions.amps, stickoutMm);
  const voltageRatio = computeVoltageRatio(conditions.volts, amps);
  const shieldingLoss = computeShieldingLoss(conditions.gasCfh, stickoutMm, travelDeg);
  return {
    distanceMm: interpolateField('distanceMm'),
    aimOffsetMm: interpolateField('aimOffsetMm'),
    travelDeg,
    workErrorDeg: clampValue(interpolateField('workDeg') - conditions.workDeg, -MAX_ANGLE_DEG, MAX_ANGLE_DEG),
    amps,
    voltageRatio,
    shieldingLoss,
    wireWander: evaluateRamp(stickoutMm, LONG_STICKOUT_RAMP_MM),
    spatterRate: computeSpatterRate(voltageRatio, amps, shieldingLoss),
    isTravelMeasured: startSample.trackingSource !== 'gyro',
  };
}

/** Off the coupon the wire touches nothing, so there is no arc. */
export function isOnCoupon(arc) {
  return (
    arc.distanceMm >= 0 && arc.distanceMm <= COUPON_LENGTH_MM && Math.abs(arc.aimOffsetMm) <= PLATE_EXTENT_MM
  );
}
