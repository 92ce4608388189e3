// Compares detected defects with one judge's limits, and grades the weld.

import { computeSum } from '../math/statistics.js';
import { MM_PER_INCH } from '../units/conversions.js';
import { DEFECT_TYPES } from './defectTypes.js';
import { getJudgeLimits } from './judgeLimits.js';
import { getWeldRequirements } from './weldRequirements.js';

export const PASSING_GRADES = ['A', 'B', 'C'];
/** A defect above this share of its limit is "at the limit". */
const AT_LIMIT_RATIO = 0.75;

/** Between passes, only the bead just laid is inspected. */
export function getInspectedPasses({ coupon, passes }) {
  return coupon.isDraft ? passes.slice(-1) : passes;
}

/** Returns the share of `limit` that a defect type uses: above 1 it is out of limit. */
function computeLimitRatio(totals, limit) {
  const { sizeMm, lengthMm, sizeSumMm, count, weldLengthMm } = totals;
  const values = {
    maxSizeMm: sizeMm,
    maxLengthRatio: lengthMm / weldLengthMm,
    maxDiameterSumRatio: sizeSumMm / weldLengthMm,
    maxCountPer100Mm: (100 * count) / weldLengthMm,
  };
  const ratios = Object.entries(limit).map(([name, max]) => (max === 0 ? Infinity : values[name] / max));
  return Math.max(0, ...ratios);
}

function getVerdict(limitRatio) {
  if (limitRatio > 1) return 'out_of_limit';
  return limitRatio > AT_LIMIT_RATIO ? 'at_limit' : 'minor';
}

function getGrade(verdicts) {
  const outOfLimitCount = verdicts.filter((verdict) => verdict === 'out_of_limit').length;
  if (outOfLimitCount > 1) return 'F';
  if (outOfLimitCount === 1) return 'D';
  if (verdicts.includes('at_limit')) return 'C';
  return verdicts.length > 0 ? 'B' : 'A';
}

function sumDefects(weld, defects) {
  const passes = getInspectedPasses(weld);
  const poreCounts = passes.map(({ index }) => weld.geometry.layers[index].pores.length);
  const sizesMm = defects.map(({ severity }) => severity * MM_PER_INCH);
  return {
    sizeMm: Math.max(...sizesMm),
    sizeSumMm: computeSum(sizesMm),
    lengthMm: computeSum(defects.map(({ startIn, endIn }) => endIn - startIn)) * MM_PER_INCH,
    count: defects[0].type === 'porosity' ? computeSum(poreCounts) : defects.length,
    weldLengthMm: Math.max(...passes.map(({ lengthIn }) => lengthIn)) * MM_PER_INCH,
  };
}

function createFinding(weld, type, limit) {
  const defects = weld.defects.filter((defect) => defect.type === type);
  if (defects.length === 0) return null;
  const worstDefect = defects.reduce((worst, defect) => (defect.severity > worst.severity ? defect : worst));
  const totals = sumDefects(weld, defects);
  const limitRatio = computeLimitRatio(totals, limit);
  return { type, defects, worstDefect, totals, limit, limitRatio, verdict: getVerdict(limitRatio) };
}

/** The worst comes first: the nearest to its limit and, among those out of limit, the longest. */
function compareFindings(first, second) {
  const areBothOutOfLimit = first.limitRatio > 1 && second.limitRatio > 1;
  return areBothOutOfLimit
    ? second.totals.lengthMm - first.totals.lengthMm
    : second.limitRatio - first.limitRatio;
}

/** Returns `{ grade, passed, findings }`, with one finding for each defect type present, the worst first. */
export function judgeWeld(weld, judge) {
  const limits = getJudgeLimits(judge, getWeldRequirements(weld.coupon));
  const findings = Object.keys(DEFECT_TYPES)
    .map((type) => createFinding(weld, type, limits[type]))
    .filter(Boolean)
    .sort(compareFindings);
  const grade = getGrade(findings.map(({ verdict }) => verdict));
  return { grade, passed: PASSING_GRADES.includes(grade), findings };
}
