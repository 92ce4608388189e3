import { clampValue } from '../../math/scalar.js';
import { MM_PER_INCH } from '../../units/conversions.js';
import { getSurface, START_STICKOUT_MM } from './grip.js';
import { createJointFrame } from './jointFrame.js';
import { createRestLatch, createThumbPressFilter } from './joltRejection.js';
import { createLowPassFilter } from './lowPassFilter.js';
import { createEstimatedMotion, createMeasuredMotion, createSpeedEstimator } from './tipMotion.js';

/** Each is above deliberate motion and below physiological tremor (8 to 12 Hz). */
const SMOOTHING_CUTOFFS_HZ = { easy: 1.5, normal: 2.5, hard: 4 };
/** At every difficulty. A lower cutoff rounds off the pauses at the toes, which would cause undercut. */
const WEAVE_CUTOFF_HZ = 4;

/** From the contact tip almost touching the work, to far beyond any stable arc. */
const MIN_STICKOUT_MM = MM_PER_INCH / 16;
const MAX_STICKOUT_MM = 2 * MM_PER_INCH;

/** A longer gap between samples is an interruption, across which estimated travel does not continue. */
const MAX_STEP_S = 0.25;

function createReadingsFilter(difficulty, initialReadings) {
  const thumbPressFilter = createThumbPressFilter(initialReadings);
  const lowPassFilters = Object.entries(initialReadings).map(([field, value]) => ({
    field,
    filter: createLowPassFilter(
      field === 'weaveMm' ? WEAVE_CUTOFF_HZ : SMOOTHING_CUTOFFS_HZ[difficulty],
      value,
    ),
  }));
  const readings = { ...initialReadings };

  function addReadings(rawReadings, stepS, isArcOn) {
    const input = thumbPressFilter.filterReadings(rawReadings, stepS, isArcOn);
    for (const { field, filter } of lowPassFilters) readings[field] = filter.filterValue(input[field], stepS);
  }

  return { readings, addReadings };
}

/**
 * Turns the tracker's state into the TorchSamples of one pass.
 *
 * @param {object} options
 * @param {number} options.sensitivity Scales the aim's centre line and the change in stickout.
 * @param {[number, number]} options.gripOffsetDeg The phone's rotation about its x and y axes when the
 *   user holds it square.
 */
export function createTorchSampler({ setup, targets, sensitivity = 1, gripOffsetDeg = [0, 0] }) {
  const jointFrame = createJointFrame({ setup, targets, gripOffsetDeg });
  const speedEstimator = createSpeedEstimator(targets);
  const restLatch = createRestLatch();
  let tip = null;
  let motion = null;
  let filter = null;
  let previousTimeS = 0;

  function startMotion(state) {
    const createMotion = state.source === 'camera' ? createMeasuredMotion : createEstimatedMotion;
    motion = createMotion({ startTip: tip, startState: state, jointFrame, speedEstimator, targets });
  }

  function getRawReadings(state) {
    return {
      distanceMm: tip.distanceMm,
      centerMm: sensitivity * tip.centerMm,
      weaveMm: tip.weaveMm,
      stickoutMm: START_STICKOUT_MM + sensitivity * tip.extensionMm,
      ...jointFrame.measureAngles(state),
    };
  }

  function anchorTip(state, distanceMm) {
    tip = { distanceMm, centerMm: 0, weaveMm: 0, extensionMm: 0 };
    startMotion(state);
    filter = createReadingsFilter(setup.difficulty, getRawReadings(state));
    previousTimeS = state.timeS;
  }

  /** Squares the joint to the phone, and puts the tip on the aim line at `distanceMm` and 7/16 in stickout. */
  function setStart(state, distanceMm = targets.startDistanceMm) {
    jointFrame.alignHeading(state);
    anchorTip(state, distanceMm);
  }

  /** Like `setStart`, but keeps the work angle that the welder has set up on a vertical joint. */
  function setStartAtStrike(state) {
    if (tip && getSurface(setup) === 'wall') anchorTip(state, targets.startDistanceMm);
    else setStart(state);
  }

  function advanceReadings(state, stepS, isArcOn) {
    if (state.source !== motion.source) {
      // Nothing measures the step in which the camera is found, so the estimate covers it.
      if (state.source === 'camera') tip = motion.advanceTip(state, stepS, isArcOn);
      startMotion(state);
    }
    tip = motion.advanceTip(state, stepS, isArcOn);
    filter.addReadings(getRawReadings(state), stepS, isArcOn);
  }

  /** Returns a new TorchSample. Call it once per tracker update; the first call sets the start if needed. */
  function getSample(state, isArcOn) {
    if (!tip) setStart(state);
    const stepS = Math.min(state.timeS - previousTimeS, MAX_STEP_S);
    const isResting = restLatch.updateRest(state);
    if (stepS > 0 && !isResting) advanceReadings(state, stepS, isArcOn);
    previousTimeS = Math.max(previousTimeS, state.timeS);
    const { distanceMm, centerMm, weaveMm, stickoutMm, travelDeg, workDeg } = filter.readings;
    return {
      timeS: previousTimeS,
      distanceMm,
      aimOffsetMm: centerMm + weaveMm,
      stickoutMm: clampValue(stickoutMm, MIN_STICKOUT_MM, MAX_STICKOUT_MM),
      travelDeg,
      workDeg,
      trackingSource: state.source,
      isSpeedEstimated: state.source === 'gyro' || !state.isScaleMeasured,
    };
  }

  return { setStart, setStartAtStrike, getSample };
}
