// `title` is what an instructor would say about the gun. `detail` is the same correction for the phone.

import { getJointAxes } from '../../../common/tracking/torch/grip.js';
import { JOINTS } from '../../../common/welding/options.js';

const COMMON_CUES = {
  speed_low: { icon: 'speedometer', title: 'Speed up' },
  speed_high: { icon: 'speedometer-slow', title: 'Slow down' },
  stickout_low: { icon: 'arrow-expand-up', title: 'Back off', detail: 'Stickout is too short' },
  stickout_high: { icon: 'arrow-collapse-down', title: 'Get in closer', detail: 'Stickout is too long' },
  burn_through: { icon: 'fire', tone: 'error', title: 'Burning through', detail: 'Keep moving' },
  shielding_loss: { icon: 'weather-windy', title: 'Losing gas cover', detail: 'Check your gas flow' },
  stubbing: { icon: 'tune-variant', title: 'Wire is stubbing', detail: 'More volts or less wire' },
  long_arc: { icon: 'tune-variant', title: 'Arc is too long', detail: 'Fewer volts or more wire' },
  weave: { icon: 'sine-wave', tone: 'info', title: 'Weave toe to toe', detail: 'Pause on each side' },
  fill_crater: { icon: 'pause', tone: 'info', title: 'Pause here', detail: 'Fill the crater' },
  release_trigger: { icon: 'check', tone: 'success', title: 'Now lift your thumb' },
};

/** Returns the screen side that `axis` points to, then the opposite side. */
function getSideNames(axis) {
  return axis.x > 0 ? ['right', 'left'] : ['left', 'right'];
}

function getFlatCues(setup) {
  const [leadingSide] = getSideNames(getJointAxes(setup).travel);
  const { isFillet } = JOINTS[setup.joint];
  return {
    travel_angle_low: { icon: 'angle-acute', title: 'More push', detail: `Raise the ${leadingSide} edge` },
    travel_angle_high: { icon: 'angle-acute', title: 'Less push', detail: `Lower the ${leadingSide} edge` },
    work_angle_low: {
      icon: 'angle-right',
      title: isFillet ? 'Stand the gun up' : 'Lean it away',
      detail: 'Lower the top edge',
    },
    work_angle_high: {
      icon: 'angle-right',
      title: isFillet ? 'Lay the gun down' : 'Lean it toward you',
      detail: 'Raise the top edge',
    },
    aim_low: { icon: 'arrow-down', title: 'Aim lower' },
    aim_high: { icon: 'arrow-up', title: 'Aim higher' },
  };
}

function getVerticalCues(setup) {
  const [positiveSide, negativeSide] = getSideNames(getJointAxes(setup).across);
  const createWorkCue = (side) => ({
    icon: 'angle-right',
    title: `Lean the gun ${side}`,
    detail: `Turn the ${side} edge away`,
  });
  const createAimCue = (side) => ({ icon: `arrow-${side}`, title: `Aim ${side}` });
  return {
    travel_angle_low: { icon: 'angle-acute', title: 'More push', detail: 'Tip the top edge toward you' },
    travel_angle_high: { icon: 'angle-acute', title: 'Less push', detail: 'Tip the top edge away' },
    work_angle_low: createWorkCue(negativeSide),
    work_angle_high: createWorkCue(positiveSide),
    aim_low: createAimCue(positiveSide),
    aim_high: createAimCue(negativeSide),
  };
}

/** Returns `{ icon, title, detail?, tone? }` by cue name, for the setup's joint, position and hand. */
export function getCueTexts(setup) {
  return { ...COMMON_CUES, ...(setup.position === 'flat' ? getFlatCues(setup) : getVerticalCues(setup)) };
}
