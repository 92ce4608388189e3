import { createDebouncer } from '../coaching/debouncer.js';

/** Digits that change faster than this cannot be read. */
export const DISPLAY_INTERVAL_S = 0.25;
const LOW_DETAIL_DELAY_S = 0.4;

/** Keeps an immutable copy of the per-frame values that are shown as text, for React to read. */
export function createDisplaySampler(initialFrame) {
  const lowDetailDebouncer = createDebouncer(LOW_DETAIL_DELAY_S);
  let nextSampleS = -Infinity;
  let display = {
    readings: { ...initialFrame.readings },
    cueName: null,
    featureCount: 0,
    touchOffProgress: 0,
    isDetailLow: false,
    isResting: false,
  };

  function addFrame({ timeS, source, isResting, featureCount, touchOffProgress }, { readings, cueName }) {
    const isDetailLow = lowDetailDebouncer.addValue(timeS, source === 'gyro');
    if (timeS >= nextSampleS) {
      nextSampleS = timeS + DISPLAY_INTERVAL_S;
      display = {
        readings: { ...readings },
        cueName,
        featureCount,
        touchOffProgress,
        isDetailLow,
        isResting,
      };
    } else if (cueName !== display.cueName) {
      display = { ...display, cueName };
    }
  }

  return { addFrame, getDisplay: () => display };
}
