// When a section's size or profile counts as a defect. These thresholds are the same for every judge.

import { MM_PER_INCH } from '../../units/conversions.js';
import { applyThreshold } from './sectionSeries.js';

function createFilletChecks({ legMm, widthMm }) {
  const getSmallerLegMm = ({ leg1Mm, leg2Mm }) => Math.min(leg1Mm, leg2Mm);
  return {
    undersize: (section) => applyThreshold(legMm - getSmallerLegMm(section), 0.4),
    oversize: (section) => applyThreshold(getSmallerLegMm(section) - legMm, 0.4 * legMm),
    convexity: ({ convexityMm }) => applyThreshold(convexityMm, 0.25 * widthMm),
    unequal_legs: ({ leg1Mm, leg2Mm }) => applyThreshold(Math.abs(leg1Mm - leg2Mm), MM_PER_INCH / 16),
  };
}

function createGrooveChecks() {
  return {
    underfill: ({ underfillMm }) => applyThreshold(underfillMm, 0.25),
    excess_reinforcement: ({ heightMm }) => applyThreshold(heightMm, (3 / 32) * MM_PER_INCH),
  };
}

function createChartBeadChecks(chartBead) {
  return {
    undersize: ({ widthMm }) => applyThreshold(chartBead.widthMm - widthMm, 0.12 * chartBead.widthMm),
    oversize: ({ widthMm }) => applyThreshold(widthMm - chartBead.widthMm, 0.12 * chartBead.widthMm),
    convexity: ({ heightMm, convexityMm }) =>
      applyThreshold((heightMm ?? convexityMm) - chartBead.heightMm, 0.15 * chartBead.heightMm),
  };
}

const CHECKS_BY_SIZE_RULE = {
  fillet: createFilletChecks,
  groove: createGrooveChecks,
  chart_bead: createChartBeadChecks,
};

/** Returns, for each size defect that applies, a function from a section's measurements to the defect's size in mm, or 0. */
export function createSizeChecks(requirements) {
  return CHECKS_BY_SIZE_RULE[requirements.sizeRule](requirements);
}
