// Chooses the one thing to work on next.

import { computeSum } from '../../math/statistics.js';
import { formatPercent } from '../../units/format.js';
import { getBandSide, getTargetBands, isReadingEstimated, RUN_VARIABLES } from '../../welding/run/bands.js';
import { getInspectedPasses } from '../judgement.js';
import { measureBandTimesS } from '../timeInBand.js';
import { summarizeConditions } from './conditions.js';
import { explainDefect } from './defectCauses.js';
import { getDeviationAdvice } from './deviationAdvice.js';

/** Tremor alone can take a reading out of band for this share of a run. */
const TREMOR_TIME_FRACTION = 0.1;
const MIN_SHOWN_FRACTION = 0.01;

const CLEAN_RUN_TIP = {
  variable: null,
  title: 'Do it again, just like that',
  detail:
    'Every reading stayed in its band. Repeat it until it is habit, then try a harder joint or position.',
};
const ESTIMATED_RUN_TIP = {
  variable: null,
  title: 'Let the camera measure your travel',
  detail:
    'Your angles held, but speed was estimated. Keep the camera on a textured surface and do the touch-off.',
};

function findMaxBy(items, getValue) {
  return items.reduce((best, item) => (getValue(item) > getValue(best) ? item : best));
}

/** Returns the variable with the most time out of band, and the pass and side where most of that time was. */
function findLongestLapse(passes) {
  const lapses = Object.keys(RUN_VARIABLES).map((variable) => {
    const parts = passes.flatMap((pass) => {
      const timesS = measureBandTimesS(pass, variable);
      return ['low', 'high'].map((side) => ({ pass, side, timeS: timesS[side] }));
    });
    const { pass, side } = findMaxBy(parts, ({ timeS }) => timeS);
    return { variable, pass, side, timeS: computeSum(parts.map(({ timeS }) => timeS)) };
  });
  return findMaxBy(lapses, ({ timeS }) => timeS);
}

function createLapseTip(coupon, { variable, pass, side }, timeFraction, units) {
  const bands = getTargetBands(pass.targets);
  const samples = pass.samples.filter(
    (sample) => !isReadingEstimated(sample, variable) && getBandSide(sample, variable, bands) === side,
  );
  const condition = summarizeConditions(coupon, pass, samples)[variable];
  const { title, causeText, correctionText } = getDeviationAdvice(variable, condition, {
    coupon,
    pass,
    units,
  });
  const shareText = formatPercent(Math.max(MIN_SHOWN_FRACTION, timeFraction));
  const lapseText = `${RUN_VARIABLES[variable].label} was out of band ${shareText} of the time.`;
  return { variable, title, detail: `${lapseText} ${causeText} ${correctionText}` };
}

/**
 * Returns `{ variable, title, detail }`. `variable` is null when the tip is not a reading that left its band.
 *
 * @param {object[]} findings From `judgeWeld`, the worst first.
 */
export function createFocusTip(weld, findings, units) {
  const passes = getInspectedPasses(weld);
  const lapse = findLongestLapse(passes);
  const timeFraction = lapse.timeS / computeSum(passes.map(({ durationS }) => durationS));
  const cause = findings
    .map(({ worstDefect }) => explainDefect(weld, worstDefect, units))
    .find(({ isEstimated }) => !isEstimated);
  const isSettingOrHabit = cause && !(cause.name in RUN_VARIABLES) && cause.name !== 'uneven_hand';
  if (timeFraction > (isSettingOrHabit ? TREMOR_TIME_FRACTION : 0)) {
    return createLapseTip(weld.coupon, lapse, timeFraction, units);
  }
  if (cause)
    return { variable: null, title: cause.title, detail: `${cause.causeText} ${cause.correctionText}` };
  return weld.coupon.isSpeedEstimated ? ESTIMATED_RUN_TIP : CLEAN_RUN_TIP;
}
