import { JOINTS } from '../../common/welding/options.js';

export const CAMERA_DISTANCE_TEXTS = { in: '6–10 in', mm: '15–25 cm' };

function getHoldInstruction({ joint, position }, distanceText) {
  if (position === 'vertical_up') {
    return { title: 'Phone upright', text: `${distanceText} from a door or wall with visible detail.` };
  }
  return {
    title: JOINTS[joint].isFillet ? 'Top edge raised 45°' : 'Phone level',
    text: `${distanceText} from a bench with grain or scratches.`,
  };
}

function getTravelInstruction({ position, hand }) {
  if (position === 'vertical_up') {
    return { icon: 'arrow-up', title: 'Travel upward', text: 'Tip the top edge a little toward you.' };
  }
  const leadingSide = hand === 'right' ? 'left' : 'right';
  return {
    icon: `arrow-${leadingSide}`,
    title: `Push ${hand} to ${leadingSide}`,
    text: `Raise the ${leadingSide} edge a little and slide your forearm.`,
  };
}

/** Returns the items of an IconList: how to hold the phone, then how to move it. */
export function getGripInstructions(setup, units) {
  return [
    { icon: 'cellphone', ...getHoldInstruction(setup, CAMERA_DISTANCE_TEXTS[units]) },
    getTravelInstruction(setup),
  ];
}
