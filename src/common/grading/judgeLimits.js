// The three judges. Each table is a simplified model and is not official. docs/grading.md explains the rows.

import { MM_PER_INCH } from '../units/conversions.js';
import { isSheet } from '../welding/jointProfile.js';
import { THROAT_PER_LEG } from './sectionMeasurements.js';

/**
 * @typedef {object} Limit A defect type must meet every field that is present.
 * @property {number} [maxSizeMm] At its worst point.
 * @property {number} [maxLengthRatio] Total length of the defect, over the weld's length.
 * @property {number} [maxDiameterSumRatio] Sum of pore diameters, over the weld's length.
 * @property {number} [maxCountPer100Mm]
 */

const NOT_ALLOWED = { maxSizeMm: 0 };
const NEVER_FAILS = {};
const INCH = MM_PER_INCH;

const LIMITS_OF_ALL_JUDGES = {
  cold_lap: NOT_ALLOWED,
  overlap: NOT_ALLOWED,
  incomplete_pen: NOT_ALLOWED,
  burn_through: NOT_ALLOWED,
  missed_joint: NOT_ALLOWED,
  incomplete_length: NOT_ALLOWED,
};

/**
 * A bead with no code size is compared with the door chart's: at least 80% as wide, at most 130% as high.
 * On sheet it may be 145% as high, because its short puddle does not even out hand tremor.
 */
function getChartBeadLimits({ sizeRule, thicknessMm, widthMm, heightMm }) {
  if (sizeRule !== 'chart_bead') return {};
  const maxExcessHeightRatio = isSheet({ thicknessIn: thicknessMm / MM_PER_INCH }) ? 0.45 : 0.3;
  return {
    undersize: { maxSizeMm: 0.2 * widthMm },
    convexity: { maxSizeMm: maxExcessHeightRatio * heightMm },
    oversize: NEVER_FAILS,
  };
}

function getAwsLimits(requirements) {
  const { thicknessMm, legMm, widthMm } = requirements;
  return {
    ...LIMITS_OF_ALL_JUDGES,
    undercut: { maxSizeMm: Math.min(INCH / 32, thicknessMm / 4) },
    undersize: { maxSizeMm: Math.min(INCH / 16, legMm / 4), maxLengthRatio: 0.1 },
    porosity: { maxDiameterSumRatio: 0.06 },
    convexity: { maxSizeMm: widthMm <= (5 / 16) * INCH ? INCH / 16 : INCH / 8 },
    excess_reinforcement: { maxSizeMm: INCH / 8 },
    oversize: NEVER_FAILS,
    unequal_legs: { maxSizeMm: INCH / 8 },
    underfill: NOT_ALLOWED,
    crater: NOT_ALLOWED,
    ...getChartBeadLimits(requirements),
  };
}

/** ISO sizes a fillet by its throat. Defects record legs, so the throat limits are converted. */
function getIsoLimits(requirements) {
  const { thicknessMm, legMm, widthMm, fillsPlateEdge } = requirements;
  const throatMm = THROAT_PER_LEG * legMm;
  return {
    ...LIMITS_OF_ALL_JUDGES,
    undercut: { maxSizeMm: Math.min(0.1 * thicknessMm, 0.5) },
    undersize: { maxSizeMm: Math.min(0.3 + 0.1 * throatMm, 1) / THROAT_PER_LEG, maxLengthRatio: 0.25 },
    porosity: { maxCountPer100Mm: 3 },
    convexity: { maxSizeMm: Math.min(1 + 0.15 * widthMm, 4) },
    excess_reinforcement: { maxSizeMm: Math.min(1 + 0.15 * widthMm, 7) },
    oversize: fillsPlateEdge ? NEVER_FAILS : { maxSizeMm: Math.min(1 + 0.2 * throatMm, 4) / THROAT_PER_LEG },
    unequal_legs: { maxSizeMm: 2 + 0.15 * throatMm },
    underfill: { maxSizeMm: Math.min(0.1 * thicknessMm, 1), maxLengthRatio: 0.25 },
    // A weld with no fillet throat uses the plate's thickness.
    crater: { maxSizeMm: Math.min(0.1 * (throatMm || thicknessMm), 1) },
    ...getChartBeadLimits(requirements),
  };
}

function doubleLimit(limit) {
  return Object.fromEntries(Object.entries(limit).map(([name, value]) => [name, 2 * value]));
}

function getShopLimits(requirements) {
  const aws = getAwsLimits(requirements);
  return {
    ...LIMITS_OF_ALL_JUDGES,
    undercut: doubleLimit(aws.undercut),
    undersize: doubleLimit(aws.undersize),
    porosity: doubleLimit(aws.porosity),
    convexity: doubleLimit(aws.convexity),
    excess_reinforcement: doubleLimit(aws.excess_reinforcement),
    oversize: NEVER_FAILS,
    unequal_legs: doubleLimit(aws.unequal_legs),
    underfill: { maxSizeMm: INCH / 32 },
    crater: NEVER_FAILS,
  };
}

const LIMIT_TABLES = { aws: getAwsLimits, iso_c: getIsoLimits, shop: getShopLimits };

/**
 * Limits follow the required size and not the measured one, so a larger fault never earns a looser limit.
 *
 * @returns {Record<string, Limit>} By defect type.
 */
export function getJudgeLimits(judge, requirements) {
  return LIMIT_TABLES[judge](requirements);
}
