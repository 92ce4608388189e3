// A welder's hand as a smooth function of time, for tests, commands and the simulated phone.

import { createRandom } from '../../src/common/math/random.js';
import { computeRamp, interpolateLinear } from '../../src/common/math/scalar.js';
import { convertIpmToMmPerS, MM_PER_INCH } from '../../src/common/units/conversions.js';
import { TARGET_STICKOUT_IN } from '../../src/common/welding/run/bands.js';
import { getCraterPauseS } from '../../src/common/welding/simulation/craters.js';
import { createTremorAxis, TREMOR_DEG_PER_MM } from './handTremor.js';

/** Duration of each change of speed. */
const RAMP_S = 0.16;
const EXCURSION_BLEND_S = 0.6;
/** Share of a weave cycle spent on each toe: 0.4 s at 0.6 Hz. */
const TOE_PAUSE_FRACTION = 0.22;
const DEFAULT_WEAVE_FREQUENCY_HZ = 0.6;
/** 1 is a triangle wave, whose turns would need infinite acceleration. */
const ZIGZAG_SHARPNESS = 0.98;

/**
 * Ideal technique. `tremorGain` 1 is an ordinary hand.
 * `excursion` is `{ startIn, endIn }` with any of the first five fields, or `trackingSource`, for that stretch.
 */
function getDefaultTechnique(targets) {
  return {
    speedRatio: 1,
    travelDeg: targets.travelDeg,
    workOffsetDeg: 0,
    stickoutIn: TARGET_STICKOUT_IN,
    aimOffsetIn: 0,
    lengthRatio: 1,
    fillsCrater: true,
    weaveHalfWidthIn: targets.weaveHalfWidthMm / MM_PER_INCH,
    weaveFrequencyHz: targets.weaveFrequencyHz || DEFAULT_WEAVE_FREQUENCY_HZ,
    pausesAtToes: true,
    tremorGain: 0,
    trackingSource: 'camera',
    excursion: { startIn: 0, endIn: 0 },
  };
}

/** Unlike in three's `smoothstep`, `start` may exceed `end`. */
function computeSmoothStep(value, start, end) {
  const fraction = computeRamp(value, start, end);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Distance covered by `timeS` at a unit speed that ramps up from time 0: the smooth step's integral. */
function integrateSpeedRamp(timeS) {
  const fraction = computeRamp(timeS, 0, RAMP_S);
  return RAMP_S * (fraction ** 3 - fraction ** 4 / 2) + Math.max(0, timeS - RAMP_S);
}

/** Splits the travel into the stretches before, in and after the excursion. */
function planStretches(targets, { speedRatio, lengthRatio, excursion }) {
  const { startDistanceMm, endDistanceMm, speedIpm } = targets;
  const stopMm = interpolateLinear(startDistanceMm, endDistanceMm, lengthRatio);
  let distanceMm = startDistanceMm;
  let timeS = 0;
  return [
    [excursion.startIn * MM_PER_INCH, speedRatio],
    [excursion.endIn * MM_PER_INCH, excursion.speedRatio ?? speedRatio],
    [stopMm, speedRatio],
  ].map(([untilMm, ratio]) => {
    const lengthMm = Math.max(0, Math.min(untilMm, stopMm) - distanceMm);
    const speedMmPerS = ratio * convertIpmToMmPerS(speedIpm);
    const startS = timeS;
    distanceMm += lengthMm;
    timeS += lengthMm / speedMmPerS;
    return { startS, endS: timeS, speedMmPerS };
  });
}

function getTravelMm(stretches, timeS) {
  let travelMm = 0;
  for (const { startS, endS, speedMmPerS } of stretches) {
    travelMm += speedMmPerS * (integrateSpeedRamp(timeS - startS) - integrateSpeedRamp(timeS - endS));
  }
  return travelMm;
}

/** Returns the weave's position from -1 to 1. Without toe pauses it is a zigzag with rounded turns. */
function getWeavePosition({ weaveFrequencyHz, pausesAtToes }, timeS) {
  const sine = Math.sin(2 * Math.PI * weaveFrequencyHz * timeS);
  if (!pausesAtToes) return Math.asin(ZIGZAG_SHARPNESS * sine) / Math.asin(ZIGZAG_SHARPNESS);
  const crossingRad = Math.PI * (0.5 - TOE_PAUSE_FRACTION);
  return 2 * computeSmoothStep(Math.asin(sine), -crossingRad, crossingRad) - 1;
}

/** The arc is on from 0 to `durationS`. `getSample` returns a TorchSample for any time, also outside that. */
export function createScriptedWelder({ setup, targets, technique: overrides = {}, seed = 1 }) {
  const technique = { ...getDefaultTechnique(targets), ...overrides };
  const excursion = { ...technique, ...technique.excursion };
  const stretches = planStretches(targets, technique);
  const [, excursionStretch, lastStretch] = stretches;
  const stopS = lastStretch.endS;
  const random = createRandom(seed);
  const getDistanceTremor = createTremorAxis(random, technique.tremorGain);
  const getAimTremor = createTremorAxis(random, technique.tremorGain);
  const getStickoutTremor = createTremorAxis(random, technique.tremorGain);
  const getTravelTremor = createTremorAxis(random, TREMOR_DEG_PER_MM * technique.tremorGain);
  const getWorkTremor = createTremorAxis(random, TREMOR_DEG_PER_MM * technique.tremorGain);

  function getExcursionWeight(timeS) {
    const computeBlend = (edgeS) =>
      computeSmoothStep(timeS - edgeS, -EXCURSION_BLEND_S / 2, EXCURSION_BLEND_S / 2);
    return computeBlend(excursionStretch.startS) - computeBlend(excursionStretch.endS);
  }

  function getWeaveMm(timeS) {
    const envelope =
      computeSmoothStep(timeS, 0, 2 * RAMP_S) * computeSmoothStep(timeS, stopS + RAMP_S, stopS - RAMP_S);
    return envelope * technique.weaveHalfWidthIn * MM_PER_INCH * getWeavePosition(technique, timeS);
  }

  function getSample(timeS) {
    const weight = getExcursionWeight(timeS);
    const getValue = (name) => interpolateLinear(technique[name], excursion[name], weight);
    const { trackingSource } = weight > 0.5 ? excursion : technique;
    return {
      timeS,
      distanceMm: targets.startDistanceMm + getTravelMm(stretches, timeS) + getDistanceTremor(timeS),
      aimOffsetMm: getValue('aimOffsetIn') * MM_PER_INCH + getWeaveMm(timeS) + getAimTremor(timeS),
      stickoutMm: getValue('stickoutIn') * MM_PER_INCH + getStickoutTremor(timeS),
      travelDeg: getValue('travelDeg') + getTravelTremor(timeS),
      workDeg: targets.workDeg + getValue('workOffsetDeg') + getWorkTremor(timeS),
      trackingSource,
      isSpeedEstimated: trackingSource === 'gyro',
    };
  }

  const durationS = technique.fillsCrater ? stopS + RAMP_S + getCraterPauseS(setup) : stopS;
  return { durationS, getSample };
}
