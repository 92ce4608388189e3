import { computeMean } from '../../common/math/statistics.js';
import { formatCount } from '../../common/units/format.js';

/** A mean over a few welds keeps one lucky bead from reading as progress. */
const MAX_WINDOW_LENGTH = 5;
const MIN_CHANGE_POINTS = 2;

/**
 * Compares the latest welds' mean time in band with that of as many welds before them.
 *
 * @param {number[]} trend Fractions, oldest first; not empty.
 * @returns {{ recentFraction: number, windowText: string, change: { label: string, icon: string, tone: string } | null }}
 */
export function summarizeTrend(trend) {
  const windowLength = Math.max(1, Math.min(MAX_WINDOW_LENGTH, Math.floor(trend.length / 2)));
  const recentFraction = computeMean(trend.slice(-windowLength));
  const earlierFractions = trend.slice(-2 * windowLength, -windowLength);
  return {
    recentFraction,
    windowText: windowLength === 1 ? 'last weld' : `last ${windowLength} welds`,
    change:
      earlierFractions.length > 0 ? describeChange(recentFraction - computeMean(earlierFractions)) : null,
  };
}

function describeChange(fractionChange) {
  const points = Math.round(100 * Math.abs(fractionChange));
  if (points < MIN_CHANGE_POINTS) {
    return { label: 'Holding steady', icon: 'trending-neutral', tone: 'textMuted' };
  }
  return fractionChange > 0
    ? { label: `Up ${formatCount(points, 'point')}`, icon: 'trending-up', tone: 'success' }
    : { label: `Down ${formatCount(points, 'point')}`, icon: 'trending-down', tone: 'warning' };
}
