// The words for causes that no gauge or machine setting shows.

import { formatCount, formatDistance } from '../../units/format.js';
import { COUPON_LENGTH_IN } from '../../welding/beadGeometry.js';
import { getDoorChartRow } from '../../welding/doorChart.js';
import { isSheet } from '../../welding/jointProfile.js';

const RESTART_CORRECTION = 'Restart in the crater, and move on when the puddle is as wide as the bead.';

function adviseOnLength({ defect, units }) {
  const [startText, endText] = [defect.startIn, defect.endIn].map(
    (valueIn) => formatDistance(valueIn, units).text,
  );
  if (defect.endIn === COUPON_LENGTH_IN) {
    return {
      title: 'Weld the whole joint',
      causeText: `The bead stops at ${startText}.`,
      correctionText: 'Keep the arc on to the far end. Dry-run the reach first.',
    };
  }
  if (defect.startIn === 0) {
    return {
      title: 'Weld the whole joint',
      causeText: `The bead does not start until ${endText}.`,
      correctionText: 'Strike at the start of the joint, then move.',
    };
  }
  return {
    title: 'Restart in the crater',
    causeText: `The bead stops at ${startText}, and picks up too far ahead.`,
    correctionText: RESTART_CORRECTION,
  };
}

const formatPassCount = (passCount) => formatCount(passCount, 'pass', 'passes');

const ADVISERS = {
  unwelded_stretch: adviseOnLength,
  no_crater_pause: ({ coupon }) => ({
    title: 'Fill the crater',
    causeText: 'You let go of the trigger before the crater had filled.',
    correctionText: `Hold still for ${isSheet(coupon) ? 'a beat' : 'half a second'}, or step back, before you let go.`,
  }),
  ran_off_end: () => ({
    title: 'Stop short of the edge',
    causeText: 'You ran off the end of the coupon, so the crater never filled.',
    correctionText: 'Stop just short of the edge and hold still before you let go.',
  }),
  long_dwell: () => ({
    title: 'Keep your stops short',
    causeText: 'You held the arc in one spot too long where you stopped.',
    correctionText: 'Let go, or move on, as soon as the crater is full.',
  }),
  poor_restart: () => ({
    title: 'Restart in the crater',
    causeText: 'The arc stopped here, and the restart does not match the rest of the bead.',
    correctionText: RESTART_CORRECTION,
  }),
  no_toe_pause: () => ({
    title: 'Pause at the toes',
    causeText: 'Your weave turned back before the toes had filled.',
    correctionText: 'Hold each toe for about half a second and cross the middle quickly.',
  }),
  too_few_passes: ({ coupon }) => ({
    title: 'Use more passes',
    causeText: `${formatPassCount(coupon.passCount)} did not put in enough metal for this joint.`,
    correctionText: `Weld it in ${formatPassCount(getDoorChartRow(coupon).passCount)}, as the door chart says.`,
  }),
  too_many_passes: ({ coupon }) => ({
    title: 'Use fewer passes',
    causeText: `${formatPassCount(coupon.passCount)} put in more metal than this joint holds.`,
    correctionText: `Weld it in ${formatPassCount(getDoorChartRow(coupon).passCount)}, as the door chart says.`,
  }),
  uneven_hand: () => ({
    title: 'Steady your hand',
    causeText: 'No one reading was far off here. Small wobbles added up.',
    correctionText: 'Brace with both hands and keep each gauge near the middle of its band.',
  }),
};

/**
 * @param {{ coupon: object, defect: object, units: string }} context
 * @returns {import('./deviationAdvice.js').Advice}
 */
export function getHabitAdvice(name, context) {
  return ADVISERS[name](context);
}
