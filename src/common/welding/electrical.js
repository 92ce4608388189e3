// The machine's settings as current, power, deposited metal and arc stability.

import { clampValue, evaluateRamp } from '../math/scalar.js';
import { convertIpmToMmPerS, MM_PER_INCH, SECONDS_PER_MINUTE } from '../units/conversions.js';
import { STICKOUT_BAND_IN } from './run/bands.js';

const WIRE_DIAMETER_MM = 0.03 * MM_PER_INCH;
const WIRE_AREA_MM2 = (Math.PI / 4) * WIRE_DIAMETER_MM ** 2;
/** Fraction of the wire that reaches the bead; the rest is spatter and fume. */
const DEPOSITION_EFFICIENCY = 0.95;
/** Fraction of the electrical power that enters the work; the usual figure for gas metal arc welding. */
const ARC_EFFICIENCY = 0.8;
/** A rule of thumb for the current that melts this wire at a given feed. */
const AMPS_LINE = { intercept: 50, perIpm: 0.3 };
const MIN_NORMAL_STICKOUT_MM = STICKOUT_BAND_IN.min * MM_PER_INCH;
const MAX_NORMAL_STICKOUT_MM = STICKOUT_BAND_IN.max * MM_PER_INCH;
/** A longer wire preheats by resistance, so less current melts it at the same feed. */
const STICKOUT_CURRENT_EXPONENT = -0.2;
/** The conventional load voltage by which gas metal arc machines are rated. */
const LOAD_VOLTS = { intercept: 14, perAmp: 0.05 };
const JOULES_PER_KJ = 1000;

/** Voltage over the least that keeps the arc lit. */
const STUBBING_RAMP = { start: 1, end: 0.76 };
/** Voltage over the load voltage. */
const LONG_ARC_RAMP = { start: 1.15, end: 1.4 };
/** The least voltage for a steady arc: a line just below the door chart's lowest settings. */
const MIN_STEADY_VOLTS = { intercept: 8.9, perAmp: 0.06 };

/** Welding current at a normal stickout. */
export function estimateAmps(wireSpeedIpm) {
  return AMPS_LINE.perIpm * wireSpeedIpm + AMPS_LINE.intercept;
}

/** Returns the current at `stickoutMm`, which must be positive, given the current at a normal stickout. */
export function computeAmpsAtStickout(normalAmps, stickoutMm) {
  const normalStickoutMm = clampValue(stickoutMm, MIN_NORMAL_STICKOUT_MM, MAX_NORMAL_STICKOUT_MM);
  return normalAmps * (stickoutMm / normalStickoutMm) ** STICKOUT_CURRENT_EXPONENT;
}

/** Returns `volts` over the conventional load voltage for `amps`. Below 1 the arc is short. */
export function computeVoltageRatio(volts, amps) {
  return volts / (LOAD_VOLTS.intercept + LOAD_VOLTS.perAmp * amps);
}

/** Returns 0 to 1: the voltage is too low for the wire speed, so the wire stubs into the plate. */
export function computeStubbing(voltageRatio, amps) {
  const minVolts = MIN_STEADY_VOLTS.intercept + MIN_STEADY_VOLTS.perAmp * amps;
  return evaluateRamp(voltageRatio / computeVoltageRatio(minVolts, amps), STUBBING_RAMP);
}

/** Returns 0 to 1: the voltage is too high for the wire speed, so the arc is long and wanders. */
export function computeLongArc(voltageRatio) {
  return evaluateRamp(voltageRatio, LONG_ARC_RAMP);
}

export function computeNetPowerW(volts, amps) {
  return ARC_EFFICIENCY * volts * amps;
}

export function computeDepositionMm3PerS(wireSpeedIpm) {
  return DEPOSITION_EFFICIENCY * WIRE_AREA_MM2 * convertIpmToMmPerS(wireSpeedIpm);
}

export function computeHeatInputKjPerIn({ volts, amps, speedIpm }) {
  return (volts * amps * SECONDS_PER_MINUTE) / (JOULES_PER_KJ * speedIpm);
}
