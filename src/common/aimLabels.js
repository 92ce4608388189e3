import { getJointAxes } from './tracking/torch/grip.js';

/** Returns the side of the aim line that `aimOffsetIn` lies on, as the welder saw it on the screen. */
export function getAimSideName(aimOffsetIn, setup) {
  const { across } = getJointAxes(setup);
  if (across.x === 0) return across.y * aimOffsetIn > 0 ? 'high' : 'low';
  return across.x * aimOffsetIn > 0 ? 'right' : 'left';
}
