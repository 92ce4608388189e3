// When a section's size or profile counts as a defect. These thresholds are the same for every judge.

import { MM_PER_INCH } from '../../units/conversions.js';
import { computeBeadHeightMm } from '../../welding/beadWetting.js';
import { computeChartBead } from '../chartBead.js';
import { getWeldRequirements } from '../weldRequirements.js';
import { applyThreshold } from './sectionSeries.js';

/** The finest step of a weld gauge. */
export const GAUGE_RESOLUTION_MM = MM_PER_INCH / 64;
/** The speed band's edges, widened by what the other bands and the chart's ranges add to a bead's size. */
const SLOWEST_SOUND_SPEED_RATIO = 0.8;
const FASTEST_SOUND_SPEED_RATIO = 1.25;
/** A fillet's crown is a small difference between two areas, so it varies more than its legs do. */
const CROWN_MARGIN_RATIO = 0.5;
// Both are inside the aws limits of 1/8 in, so that a fault is reported before it fails.
const MAX_SOUND_CAP_MM = (3 / 32) * MM_PER_INCH;
const MAX_SOUND_LEG_DIFFERENCE_MM = MM_PER_INCH / 16;

function createFilletChecks({ legMm }, setup) {
  const slowBead = computeChartBead(setup, SLOWEST_SOUND_SPEED_RATIO);
  const crownMarginMm = Math.min(GAUGE_RESOLUTION_MM, CROWN_MARGIN_RATIO * slowBead.crownMm);
  // A lap's second leg cannot outgrow the top plate's edge. The metal then wraps over the corner, and
  // the distance from the root to that toe is what shows whether the weld is too large or lopsided.
  const getWrappedLeg2Mm = ({ toeMinMm }) => Math.max(0, -Math.SQRT2 * toeMinMm);
  return {
    undersize: ({ leg1Mm, leg2Mm }) => applyThreshold(legMm - Math.min(leg1Mm, leg2Mm), GAUGE_RESOLUTION_MM),
    oversize: (section) =>
      applyThreshold(Math.min(section.leg1Mm, getWrappedLeg2Mm(section)) - legMm, slowBead.legMm - legMm),
    convexity: ({ convexityMm }) => applyThreshold(convexityMm, slowBead.crownMm + crownMarginMm),
    unequal_legs: (section) => {
      const differenceMm = Math.max(
        section.leg1Mm - getWrappedLeg2Mm(section),
        section.leg2Mm - section.leg1Mm,
      );
      return applyThreshold(differenceMm, MAX_SOUND_LEG_DIFFERENCE_MM);
    },
  };
}

function createGrooveChecks() {
  return {
    underfill: ({ underfillMm }) => applyThreshold(underfillMm, GAUGE_RESOLUTION_MM),
    excess_reinforcement: ({ heightMm }) => applyThreshold(heightMm, MAX_SOUND_CAP_MM),
  };
}

function createChartBeadChecks(required, setup) {
  const slowBead = computeChartBead(setup, SLOWEST_SOUND_SPEED_RATIO);
  const fastBead = computeChartBead(setup, FASTEST_SOUND_SPEED_RATIO);
  return {
    undersize: ({ widthMm }) =>
      applyThreshold(required.widthMm - widthMm, required.widthMm - fastBead.widthMm),
    oversize: ({ widthMm }) =>
      applyThreshold(widthMm - required.widthMm, slowBead.widthMm - required.widthMm),
    convexity: (section) => {
      // A bead on a sheet lap lies over a step, so its height is taken from its area.
      const heightMm = section.heightMm ?? computeBeadHeightMm(section.depositedAreaMm2, section.widthMm);
      return applyThreshold(heightMm - required.heightMm, slowBead.heightMm - required.heightMm);
    },
  };
}

const CHECKS_BY_SIZE_RULE = {
  fillet: createFilletChecks,
  groove: createGrooveChecks,
  chart_bead: createChartBeadChecks,
};

/**
 * Returns a function for each size defect that applies to the joint. It takes a section's
 * measurements and returns the defect's size in millimetres, or 0 if there is none.
 */
export function createSizeChecks(setup) {
  const requirements = getWeldRequirements(setup);
  return CHECKS_BY_SIZE_RULE[requirements.sizeRule](requirements, setup);
}
