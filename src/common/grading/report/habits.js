// Recognises the causes of a defect that no gauge or machine setting shows.

import { computeMean } from '../../math/statistics.js';
import { MM_PER_INCH } from '../../units/conversions.js';
import { COUPON_LENGTH_IN, getSectionIndex } from '../../welding/beadGeometry.js';
import { getDoorChartRow } from '../../welding/doorChart.js';
import { predictFillFraction } from '../../welding/jointFill.js';
import { findStopsIn } from '../../welding/run/arcBreaks.js';

const SHORTFALL_TYPES = ['undersize', 'underfill'];
const EXCESS_TYPES = ['oversize', 'convexity', 'excess_reinforcement'];
const DWELL_TYPES = ['burn_through', 'overlap', 'cold_lap'];
/** Target speeds make up for a pass count that changes the deposit by less than this. */
const FILL_TOLERANCE_RATIO = 0.05;
/** Root mean square of the sideways motion. Tremor stays below it. */
const MIN_WEAVE_SPREAD_MM = 1;
const STOP_ZONE_IN = 0.4;
/** The run log ends about this far before the arc does. */
const UNLOGGED_END_IN = 0.1;

/** Returns the metal that the chosen pass count deposits, over what the door chart's count would. */
function computePassCountFillRatio(coupon) {
  const { passCount } = getDoorChartRow(coupon);
  return predictFillFraction(coupon) / predictFillFraction({ ...coupon, passCount });
}

function isWeaving({ passes, geometry }, { passIndex, startIn, endIn }) {
  const offsetsMm = geometry.layers[passIndex].sections.weaveOffsetMm.subarray(
    getSectionIndex(startIn * MM_PER_INCH),
    getSectionIndex(endIn * MM_PER_INCH) + 1,
  );
  const spreadMm = Math.sqrt(computeMean(offsetsMm.map((offsetMm) => offsetMm ** 2)));
  return passes[passIndex].targets.weaveHalfWidthMm > 0 || spreadMm > MIN_WEAVE_SPREAD_MM;
}

/** Returns the habit that causes this defect whatever the readings were, or null. */
export function findCertainHabit({ coupon, passes }, { type, passIndex, endIn }) {
  if (type === 'incomplete_length') return 'unwelded_stretch';
  if (type === 'crater') {
    const hasLeftCoupon = passes[passIndex].samples.some(
      ({ distIn }) => distIn > COUPON_LENGTH_IN - UNLOGGED_END_IN,
    );
    return hasLeftCoupon && endIn > COUPON_LENGTH_IN - STOP_ZONE_IN ? 'ran_off_end' : 'no_crater_pause';
  }
  const fillRatio = computePassCountFillRatio(coupon);
  if (SHORTFALL_TYPES.includes(type) && fillRatio < 1 - FILL_TOLERANCE_RATIO) return 'too_few_passes';
  if (EXCESS_TYPES.includes(type) && fillRatio > 1 + FILL_TOLERANCE_RATIO) return 'too_many_passes';
  return null;
}

/** Returns the habit that explains this defect when no reading or setting does, or null. */
export function findLikelyHabit(weld, defect) {
  const { type, passIndex, worstAtIn } = defect;
  if (type === 'undercut') return isWeaving(weld, defect) ? 'no_toe_pause' : null;
  const stopsIn = findStopsIn(weld.passes[passIndex].samples);
  if (!stopsIn.some((stopIn) => Math.abs(stopIn - worstAtIn) < STOP_ZONE_IN)) return null;
  if (DWELL_TYPES.includes(type)) return 'long_dwell';
  return stopsIn.length > 1 && type !== 'porosity' ? 'poor_restart' : null;
}
