/** The hands take about this long to settle after the last dip or a tap on a button. */
export const SETTLING_S = 1.2;

/**
 * Decides when the torch sampler is re-centred. The sensors can be off when a button is pressed, so
 * each request takes effect from the next tracker state.
 */
export function createTipAnchor(sampler) {
  let hold = null;
  let isFirstStrikePending = false;

  /** Keeps the tip at `distanceMm` while the hands settle. */
  function holdTip(distanceMm) {
    hold = { distanceMm, endTimeS: null };
  }

  /** A strike ends the hold. A pass's first strike also puts the tip at the start of the joint. */
  function releaseTip({ isFirstStrike }) {
    if (hold) hold.endTimeS = -Infinity;
    isFirstStrikePending ||= isFirstStrike;
  }

  function addTrackerState(trackerState) {
    if (hold) {
      sampler.setStart(trackerState, hold.distanceMm);
      hold.endTimeS ??= trackerState.timeS + SETTLING_S;
      if (trackerState.timeS >= hold.endTimeS) hold = null;
    }
    if (isFirstStrikePending) sampler.setStartAtStrike(trackerState);
    isFirstStrikePending = false;
  }

  return { holdTip, releaseTip, addTrackerState };
}
