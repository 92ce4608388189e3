import { createTorchSampler } from '../../common/tracking/torch/torchSampler.js';
import { convertMmPerSToIpm } from '../../common/units/conversions.js';

const REPORT_INTERVAL_S = 0.25;
/** Rates and speed are averaged over this many report intervals. */
const WINDOW_INTERVAL_COUNT = 6;
/** After a longer gap the sensors were off, which must not count as a low rate. */
const MAX_GAP_S = 2;

/** A level phone over an endless flat plate. */
const PLATE = { joint: 'bead_on_plate', position: 'flat' };
const PLATE_TARGETS = {
  speedIpm: 0,
  workDeg: 90,
  weaveHalfWidthMm: 0,
  weaveFrequencyHz: 0,
  startDistanceMm: 0,
  endDistanceMm: 0,
};

/** Measures the sensors' rates and the torch readings, at sensitivity 1 so that a ruler can check them. */
export function createSensorMonitor({ setup, gripOffsetDeg }) {
  const sampler = createTorchSampler({
    setup: { ...setup, ...PLATE },
    targets: PLATE_TARGETS,
    gripOffsetDeg,
  });
  let checkpoints = [];

  function getRate(field) {
    const [first, last] = [checkpoints[0], checkpoints.at(-1)];
    return (last[field] - first[field]) / (last.timeS - first.timeS);
  }

  /** Returns a new report four times a second, and otherwise null. `counts` is the tracker feed's. */
  function addTrackerState(state, counts) {
    const torch = sampler.getSample(state, false);
    const elapsedS = torch.timeS - (checkpoints.at(-1)?.timeS ?? -Infinity);
    if (elapsedS < REPORT_INTERVAL_S) return null;
    if (elapsedS > MAX_GAP_S) checkpoints = [];
    checkpoints.push({ ...counts, timeS: torch.timeS, distanceMm: torch.distanceMm });
    if (checkpoints.length === 1) return null;
    if (checkpoints.length > WINDOW_INTERVAL_COUNT + 1) checkpoints.shift();

    const { featureCount, isResting, isScaleMeasured, touchOffProgress, heightMm } = state;
    return {
      sampleRateHz: getRate('sampleCount'),
      frameRateHz: getRate('frameCount'),
      speedIpm: convertMmPerSToIpm(getRate('distanceMm')),
      torch,
      featureCount,
      isResting,
      isScaleMeasured,
      touchOffProgress,
      heightMm,
    };
  }

  /** Also restarts the averages, in which the jump of the distance to 0 would read as speed. */
  function setStart(state) {
    sampler.setStart(state);
    checkpoints = [];
  }

  return { addTrackerState, setStart };
}
