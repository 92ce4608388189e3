import { createDebouncer } from '../coaching/debouncer.js';

/** Digits that change faster than this cannot be read. */
const DISPLAY_INTERVAL_S = 0.25;
const LOW_DETAIL_DELAY_S = 0.4;

/** A measured scale is lost when the phone is moved while the camera sees nothing. */
function getScaleStatus(isScaleMeasured, previousStatus) {
  if (isScaleMeasured) return 'measured';
  return previousStatus === 'assumed' ? 'assumed' : 'lost';
}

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
    isSetDown: false,
    scaleStatus: 'assumed',
  };

  function addFrame(trackerState, { readings, cueName }) {
    const { timeS, source, isResting, isScaleMeasured, featureCount, touchOffProgress } = trackerState;
    const scaleStatus = getScaleStatus(isScaleMeasured, display.scaleStatus);
    const isDetailLow = lowDetailDebouncer.addValue(timeS, source === 'gyro');
    if (timeS >= nextSampleS) {
      nextSampleS = timeS + DISPLAY_INTERVAL_S;
      const isSetDown = isResting && isDetailLow;
      display = {
        readings: { ...readings },
        cueName,
        featureCount,
        touchOffProgress,
        isDetailLow,
        isSetDown,
        scaleStatus,
      };
    } else if (cueName !== display.cueName || scaleStatus !== display.scaleStatus) {
      display = { ...display, cueName, scaleStatus };
    }
  }

  return { addFrame, getDisplay: () => display };
}
