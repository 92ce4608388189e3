// Chooses the one thing to work on next.

import { clampValue } from '../../math/scalar.js';
import { computeSum } from '../../math/statistics.js';
import { formatDistance, formatPercent } from '../../units/format.js';
import { COUPON_LENGTH_IN } from '../../welding/beadGeometry.js';
import { getBandSide, getTargetBands, isReadingEstimated, RUN_VARIABLES } from '../../welding/run/bands.js';
import { getInspectedPasses } from '../judgement.js';
import { measureBandTimesS } from '../timeInBand.js';
import { summarizeConditions } from './conditions.js';
import { explainDefect } from './defectCauses.js';
import { getDeviationAdvice } from './deviationAdvice.js';

/** Tremor alone can take a reading out of band for this share of a run. */
const TREMOR_TIME_FRACTION = 0.1;
/** Keeps a brief excursion from reading "0% of the time". */
const MIN_SHOWN_FRACTION = 0.01;
/** An excursion ties with the longest one from this fraction of its duration. */
const TIE_RATIO = 0.95;
/** With this share of its out-of-band time on each side, a variable is unsteady and not off to one side. */
const UNSTEADY_SIDE_FRACTION = 0.3;
/** An excursion that spans more of the bead is not tied to one location. */
const MAX_LOCATED_SPAN_IN = 3;

const UNSTEADY_TITLES = {
  speed: 'Hold a steady speed',
  travel_angle: 'Hold your travel angle',
  work_angle: 'Hold your work angle',
  stickout: 'Hold a steady stickout',
  aim: 'Stay on the line',
};
const CLEAN_RUN_TIP = {
  variable: null,
  title: 'Do it again, just like that',
  detail: 'Every reading stayed in its band. Repeat it until it is habit.',
};
const CLEAN_PASS_TIP = {
  variable: null,
  title: 'Run the next pass the same way',
  detail: 'Every reading stayed in its band.',
};
const ESTIMATED_RUN_TIP = {
  variable: null,
  title: 'Let the camera see your travel',
  detail: 'Your angles held. Travel speed matters most, and this run did not test it.',
};

function findLongest(items) {
  return items.reduce((longest, item) => (item.timeS > longest.timeS ? item : longest));
}

/** Returns a variable's time out of band, and the pass and side where most of it was. */
function measureExcursion(passes, variable) {
  const parts = passes.flatMap((pass) => {
    const timesS = measureBandTimesS(pass, variable);
    return ['low', 'high'].map((side) => ({ pass, side, timeS: timesS[side] }));
  });
  const { pass, side } = findLongest(parts);
  const timeS = computeSum(parts.map((part) => part.timeS));
  const otherSideTimeS = computeSum(parts.map((part) => (part.side === side ? 0 : part.timeS)));
  return {
    variable,
    pass,
    side,
    timeS,
    timeFraction: timeS / computeSum(passes.map(({ durationS }) => durationS)),
    isUnsteady: otherSideTimeS > UNSTEADY_SIDE_FRACTION * timeS,
  };
}

/** A tie goes to `preferredVariable`. */
function findLongestExcursion(passes, preferredVariable) {
  const excursions = Object.keys(RUN_VARIABLES).map((variable) => measureExcursion(passes, variable));
  const longest = findLongest(excursions);
  const preferred = excursions.find(({ variable }) => variable === preferredVariable);
  return preferred?.timeS >= TIE_RATIO * longest.timeS ? preferred : longest;
}

function getAllInBandTip({ isSpeedEstimated, isDraft }, hasEstimatedCause) {
  if (isSpeedEstimated || hasEstimatedCause) return ESTIMATED_RUN_TIP;
  return isDraft ? CLEAN_PASS_TIP : CLEAN_RUN_TIP;
}

function formatLocation(samples, units) {
  const distancesIn = samples.map(({ distIn }) => clampValue(distIn, 0, COUPON_LENGTH_IN));
  const [startIn, endIn] = [Math.min(...distancesIn), Math.max(...distancesIn)];
  if (endIn - startIn > MAX_LOCATED_SPAN_IN) return '';
  const [start, end] = [formatDistance(startIn, units), formatDistance(endIn, units)];
  return start.value === end.value ? `, at ${end.text}` : `, from ${start.value} to ${end.text}`;
}

function createExcursionTip(coupon, { variable, pass, side, timeFraction, isUnsteady }, units) {
  const shareText = `${formatPercent(Math.max(MIN_SHOWN_FRACTION, timeFraction))} of the time`;
  if (isUnsteady) {
    const detail = `${RUN_VARIABLES[variable].label} swung out of band both ways, ${shareText}. Brace with both hands and slide your forearm.`;
    return { variable, title: UNSTEADY_TITLES[variable], detail };
  }
  const bands = getTargetBands(pass.targets);
  const samples = pass.samples.filter(
    (sample) => !isReadingEstimated(sample, variable) && getBandSide(sample, variable, bands) === side,
  );
  const conditions = summarizeConditions(coupon, pass, samples);
  const { title, causeText, correctionText } = getDeviationAdvice(variable, {
    conditions,
    coupon,
    pass,
    units,
  });
  const detail = `Out of band ${shareText}${formatLocation(samples, units)}. ${causeText} ${correctionText}`;
  return { variable, title, detail };
}

/**
 * Returns `{ variable, title, detail }`. `variable` is null when the tip is not a reading that left its band.
 *
 * @param {object[]} findings From `judgeWeld`, the worst first.
 */
export function createFocusTip(weld, findings, units) {
  const cause = findings
    .map(({ worstDefect }) => explainDefect(weld, worstDefect, units))
    .find(({ isEstimated }) => !isEstimated);
  const excursion = findLongestExcursion(getInspectedPasses(weld), cause?.name);
  const isSettingOrHabit = cause && !(cause.name in RUN_VARIABLES) && cause.name !== 'uneven_hand';
  if (excursion.timeFraction > (isSettingOrHabit ? TREMOR_TIME_FRACTION : 0)) {
    return createExcursionTip(weld.coupon, excursion, units);
  }
  if (cause) {
    return { variable: null, title: cause.title, detail: `${cause.causeText} ${cause.correctionText}` };
  }
  return getAllInBandTip(weld.coupon, findings.length > 0);
}
