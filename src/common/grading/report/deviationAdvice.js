// The words for a reading or machine setting that was too low or too high.

import { roundToStep } from '../../math/scalar.js';
import { SECONDS_PER_MINUTE } from '../../units/conversions.js';
import {
  formatDistance,
  formatGasFlow,
  formatShopLength,
  formatTravelAngle,
  formatTravelSpeed,
  formatVolts,
  formatWireSpeed,
} from '../../units/format.js';
import { JOINTS } from '../../welding/options.js';

/**
 * @typedef {object} Advice
 * @property {string} title What to work on. It has no units, because the coupon stores it.
 * @property {string} causeText What happened in this run.
 * @property {string} correctionText What to do next time.
 */

const PACE_STEP_S = 0.5;

function formatBand({ min, max }, formatValue, units) {
  return `${formatValue(min, units).value}–${formatValue(max, units).text}`;
}

/** A pace that can be counted: "an inch every 7 seconds". */
function formatPace(speedIpm, units) {
  const inchText = units === 'in' ? 'an inch' : formatDistance(1, units).text;
  return `${inchText} every ${roundToStep(SECONDS_PER_MINUTE / speedIpm, PACE_STEP_S)} seconds`;
}

function adviseOnSpeed({ value, band, target, deviation }, { units }) {
  const speedText = `${formatTravelSpeed(value, units).text} against a target of ${formatBand(band, formatTravelSpeed, units)}`;
  const paceText = formatPace(target, units);
  return deviation > 0
    ? {
        title: 'Slow down',
        causeText: `You ran fast: ${speedText}.`,
        correctionText: `Slow down to ${paceText}.`,
      }
    : {
        title: 'Keep the gun moving',
        causeText: `You ran slow: ${speedText}.`,
        correctionText: `Speed up to ${paceText}.`,
      };
}

function adviseOnTravelAngle({ value, band, deviation }) {
  const causeText = `Your travel angle was ${formatTravelAngle(value).text}.`;
  const bandText = `${Math.round(band.min)}–${Math.round(band.max)}°`;
  return deviation > 0
    ? { title: 'Use less push', causeText, correctionText: `Stand the gun up to a ${bandText} push.` }
    : {
        title: 'Push the puddle',
        causeText,
        correctionText: `Point the wire ${bandText} ahead, the way you are going.`,
      };
}

function adviseOnWorkAngle({ value, target }) {
  return {
    title: 'Hold your work angle',
    causeText: `Your work angle was ${Math.round(value)}°, which puts the heat on one side.`,
    correctionText: `Lock your wrist at ${Math.round(target)}° and slide your forearm.`,
  };
}

function adviseOnStickout({ value, band, deviation }, { units }) {
  const stickoutText = formatShopLength(value, units).text;
  const bandText = formatBand(band, formatShopLength, units);
  return deviation > 0
    ? {
        title: 'Shorten your stickout',
        causeText: `Your stickout was ${stickoutText}. That much costs you heat and gas cover.`,
        correctionText: `Bring the gun in to ${bandText}.`,
      }
    : {
        title: 'Back the gun off a little',
        causeText: `Your stickout was only ${stickoutText}, which runs hot.`,
        correctionText: `Hold the tip ${bandText} off the work.`,
      };
}

function describeAimSide({ joint, position }, offsetIn) {
  if (!JOINTS[joint].isFillet || position !== 'flat') return 'to one side of the line';
  return offsetIn > 0 ? 'low, toward the bottom plate' : 'high, toward the top plate';
}

function adviseOnAim({ value }, { coupon, pass, units }) {
  return {
    title: 'Stay on the line',
    causeText: `The wire ran ${formatShopLength(Math.abs(value), units).text} ${describeAimSide(coupon, value)}.`,
    correctionText:
      pass.targets.weaveHalfWidthMm > 0
        ? 'Weave the same distance to each side of the line.'
        : 'Look ahead and steer the wire down the line.',
  };
}

/** Voltage and wire speed are set as a pair, so each names the other as `pairedName`. */
const SETTINGS = {
  volts: {
    label: 'voltage',
    formatValue: formatVolts,
    lowEffect: 'too cold to wet the toes in',
    highEffect: 'too hot for this joint',
    pairedName: 'wireSpeedIpm',
  },
  wireSpeedIpm: {
    label: 'wire speed',
    formatValue: formatWireSpeed,
    lowEffect: 'too little current and metal for this joint',
    highEffect: 'more current and metal than this joint takes',
    pairedName: 'volts',
  },
  gasCfh: {
    label: 'gas',
    formatValue: formatGasFlow,
    lowEffect: 'too little to keep air off the puddle',
    highEffect: 'enough to swirl air into the puddle',
  },
};

function adviseOnSetting(name, { conditions, units }) {
  const { label, formatValue, lowEffect, highEffect, pairedName } = SETTINGS[name];
  const { value, deviation } = conditions[name];
  const [direction, effect] = deviation > 0 ? ['down', highEffect] : ['up', lowEffect];
  const formatTarget = (settingName) =>
    SETTINGS[settingName].formatValue(conditions[settingName].target, units).text;
  const isPairOff = pairedName && Math.abs(conditions[pairedName].deviation) > 1;
  const pairText = isPairOff
    ? `, and set the ${SETTINGS[pairedName].label} to ${formatTarget(pairedName)}`
    : '';
  return {
    title: `Turn the ${label} ${direction}`,
    causeText: `You set the ${label} to ${formatValue(value, units).text}, ${effect}.`,
    correctionText: `Turn the ${label} ${direction} to the door chart's ${formatTarget(name)}${pairText}.`,
  };
}

const READING_ADVISERS = {
  speed: adviseOnSpeed,
  travel_angle: adviseOnTravelAngle,
  work_angle: adviseOnWorkAngle,
  stickout: adviseOnStickout,
  aim: adviseOnAim,
};

/**
 * @param {string} name A run variable or machine setting.
 * @param {{ conditions: object, coupon: object, pass: object, units: string }} context
 * @returns {Advice}
 */
export function getDeviationAdvice(name, context) {
  return name in SETTINGS
    ? adviseOnSetting(name, context)
    : READING_ADVISERS[name](context.conditions[name], context);
}
