// Steady-state size of a bead on flat plate: Rosenthal's moving point source, with power laws fitted to
// measured beads. docs/weld-model.md gives the equations and the data.

import { convertIpmToMmPerS } from '../units/conversions.js';
import { computeBeadHeightMm } from './beadWetting.js';
import {
  computeDepositionMm3PerS,
  computeNetPowerW,
  computeVoltageRatio,
  estimateAmps,
} from './electrical.js';

/**
 * @typedef {object} HeatSource
 * @property {number} volts
 * @property {number} amps
 * @property {number} depositionMm3PerS
 * @property {number} initialTemperatureC
 * @property {number} travelDeg Positive is push.
 */

// Mild steel, averaged from room temperature to melting.
const CONDUCTIVITY_W_PER_MM_K = 0.035;
const DIFFUSIVITY_MM2_PER_S = 6;
export const MELTING_POINT_C = 1500;
const ROOM_TEMPERATURE_C = 20;

/** The fixed-point iteration contracts by at least 4 each time, so the error ends below 0.1%. */
const ROSENTHAL_ITERATION_COUNT = 5;
// Fitted to the measured beads in docs/weld-model.md, with lengths in mm and areas in mm².
const WIDTH_FIT = { factor: 1.576, diameterExponent: 0.678, areaExponent: 0.161, voltageExponent: 0.138 };
const PENETRATION_FIT = { factor: 0.499, referenceAmps: 200, ampsExponent: 0.651, voltageExponent: -0.6 };
/** Width of a uniform distribution over its standard deviation. */
const WEAVE_WIDTH_PER_SPREAD = Math.sqrt(12);
// Estimates: each 10° of push adds 4% of width and removes 6% of penetration.
const WIDTH_GAIN_PER_PUSH_DEG = 0.004;
const PENETRATION_LOSS_PER_PUSH_DEG = 0.006;

/** @returns {HeatSource} A square gun at a normal stickout, on work at room temperature. */
export function createMachineHeatSource({ volts, wireSpeedIpm }) {
  return {
    volts,
    amps: estimateAmps(wireSpeedIpm),
    depositionMm3PerS: computeDepositionMm3PerS(wireSpeedIpm),
    initialTemperatureC: ROOM_TEMPERATURE_C,
    travelDeg: 0,
  };
}

/** Distance from the arc back to the freezing point. In Rosenthal's solution, speed does not change it. */
export function computeTailLengthMm(source) {
  const temperatureRiseK = MELTING_POINT_C - source.initialTemperatureC;
  return (
    computeNetPowerW(source.volts, source.amps) / (2 * Math.PI * CONDUCTIVITY_W_PER_MM_K * temperatureRiseK)
  );
}

/** Largest radius of the melting isotherm. `speedMmPerS` must be positive, here and below. */
function computeMeltRadiusMm(source, speedMmPerS) {
  const diffusionLengthMm = (2 * DIFFUSIVITY_MM2_PER_S) / speedMmPerS;
  const operatingParameter = computeTailLengthMm(source) / diffusionLengthMm;
  let scaledRadius = operatingParameter;
  for (let iteration = 0; iteration < ROSENTHAL_ITERATION_COUNT; iteration++) {
    scaledRadius = operatingParameter * Math.exp(-scaledRadius / (1 + scaledRadius));
  }
  return (diffusionLengthMm * scaledRadius * Math.sqrt(1 + 2 * scaledRadius)) / (1 + scaledRadius);
}

export function computePlateWidthMm(source, speedMmPerS) {
  return (
    WIDTH_FIT.factor *
    (2 * computeMeltRadiusMm(source, speedMmPerS)) ** WIDTH_FIT.diameterExponent *
    (source.depositionMm3PerS / speedMmPerS) ** WIDTH_FIT.areaExponent *
    computeVoltageRatio(source.volts, source.amps) ** WIDTH_FIT.voltageExponent *
    (1 + WIDTH_GAIN_PER_PUSH_DEG * source.travelDeg)
  );
}

/** `weaveSpreadMm` is the standard deviation of the arc's position across the joint. */
export function computeWeaveWidthMm(stringerWidthMm, weaveSpreadMm) {
  return Math.hypot(stringerWidthMm, WEAVE_WIDTH_PER_SPREAD * weaveSpreadMm);
}

/** Penetration into a plate that is thick compared with the puddle. */
export function computePlatePenetrationMm(source, speedMmPerS) {
  return (
    PENETRATION_FIT.factor *
    computeMeltRadiusMm(source, speedMmPerS) *
    (source.amps / PENETRATION_FIT.referenceAmps) ** PENETRATION_FIT.ampsExponent *
    computeVoltageRatio(source.volts, source.amps) ** PENETRATION_FIT.voltageExponent *
    (1 - PENETRATION_LOSS_PER_PUSH_DEG * source.travelDeg)
  );
}

/** Returns the steady `{ widthMm, heightMm }` of a sound stringer bead on plate at room temperature. */
export function computePlateBeadSize({ volts, wireSpeedIpm, speedIpm, travelDeg = 0 }) {
  const speedMmPerS = convertIpmToMmPerS(speedIpm);
  const source = { ...createMachineHeatSource({ volts, wireSpeedIpm }), travelDeg };
  const widthMm = computePlateWidthMm(source, speedMmPerS);
  return { widthMm, heightMm: computeBeadHeightMm(source.depositionMm3PerS / speedMmPerS, widthMm) };
}
