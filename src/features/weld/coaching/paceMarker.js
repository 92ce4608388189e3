import { clampValue } from '../../../common/math/scalar.js';
import { convertIpmToMmPerS } from '../../../common/units/conversions.js';

/** A marker that ran further would teach the welder to race after it, or to stop and wait. */
export const MAX_PACE_GAP_MM = 8;

/** Returns the pace marker's next distance: it moves at the target speed, and stays near the tip. */
export function advancePaceMarker({ paceDistanceMm, tipDistanceMm, stepS, targets }) {
  const nextMm = paceDistanceMm + convertIpmToMmPerS(targets.speedIpm) * stepS;
  const nearTipMm = clampValue(nextMm, tipDistanceMm - MAX_PACE_GAP_MM, tipDistanceMm + MAX_PACE_GAP_MM);
  return Math.min(nearTipMm, targets.endDistanceMm);
}
