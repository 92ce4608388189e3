// The size that a joint calls for. It depends on the joint alone, never on the judge or the run.

import { MM_PER_INCH } from '../units/conversions.js';
import { getDoorChartRow } from '../welding/doorChart.js';
import { getGrooveOpeningMm, isSheet } from '../welding/jointProfile.js';
import { computeChartBead } from './chartBead.js';

/**
 * @typedef {object} WeldRequirements
 * @property {'fillet' | 'groove' | 'chart_bead'} sizeRule A bead on plate and a lap on sheet have no
 *   code size, and are compared with the door chart's own bead.
 * @property {number} thicknessMm
 * @property {?number} legMm Of a fillet.
 * @property {number} widthMm Of the face.
 * @property {?number} heightMm Of the chart's bead.
 * @property {boolean} [fillsPlateEdge] The leg takes a lap's whole top edge, so the throat cannot be too large.
 * @property {number} minPenetrationMm
 */

// The root must be fused this deep or, where that is less, to this fraction of the thickness.
const MIN_PENETRATION_MM = 0.5;
const SHEET_PENETRATION_RATIO = 0.2;

function getRequiredSize(setup) {
  const { joint, thicknessIn } = setup;
  const row = getDoorChartRow(setup);
  if (joint === 'v_groove') {
    const widthMm = getGrooveOpeningMm({ thicknessIn, rootOpeningMm: row.rootOpeningIn * MM_PER_INCH });
    return { sizeRule: 'groove', legMm: null, widthMm, heightMm: null };
  }
  if (joint === 'bead_on_plate' || (joint === 'lap' && isSheet(setup))) {
    const { widthMm, heightMm } = computeChartBead(setup, 1);
    return { sizeRule: 'chart_bead', legMm: null, widthMm, heightMm };
  }
  const legMm = row.requiredLegIn * MM_PER_INCH;
  const fillsPlateEdge = joint === 'lap' && row.requiredLegIn >= thicknessIn;
  return { sizeRule: 'fillet', legMm, widthMm: Math.SQRT2 * legMm, heightMm: null, fillsPlateEdge };
}

/** @returns {WeldRequirements} For a WeldSetup or a Coupon. */
export function getWeldRequirements(setup) {
  const thicknessMm = setup.thicknessIn * MM_PER_INCH;
  const minPenetrationMm = Math.min(MIN_PENETRATION_MM, SHEET_PENETRATION_RATIO * thicknessMm);
  return { ...getRequiredSize(setup), thicknessMm, minPenetrationMm };
}
