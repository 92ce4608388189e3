// Keeps one pass's live readings and its run log.

import { MM_PER_INCH, MS_PER_S } from '../../units/conversions.js';
import { TARGET_STICKOUT_IN } from './bands.js';
import {
  computeLiveAimIn,
  computeLiveSpeedIpm,
  copyTorchReadings,
  createRunSamples,
  measureSpeedIpm,
  UNSCORED_START_S,
} from './readings.js';
import { createTorchTrace } from './torchTrace.js';

/** Two minutes at ten samples a second. A longer pass is thinned evenly. */
export const MAX_RUN_SAMPLE_COUNT = 1200;
/** With the arc off nothing is scored, so speed follows the last second. */
const IDLE_POINT_COUNT = 10;
/** This close to the end the welder stops to fill the crater, so the speed gauge holds its value. */
const END_ZONE_MM = MM_PER_INCH / 8;

function createInitialReadings(targets) {
  return {
    tMs: 0,
    distIn: targets.startDistanceMm / MM_PER_INCH,
    speedIpm: 0,
    travelDeg: targets.travelDeg,
    workDeg: targets.workDeg,
    stickoutIn: TARGET_STICKOUT_IN,
    aimOffsetIn: 0,
    trackingSource: 'camera',
    isSpeedEstimated: false,
  };
}

export function createRunRecorder(targets) {
  const readings = createInitialReadings(targets);
  const idleTrace = createTorchTrace(IDLE_POINT_COUNT);
  const arcs = [];
  let currentArc = null;

  function addIdleSample(sample) {
    currentArc = null;
    readings.speedIpm = measureSpeedIpm(idleTrace.points);
    readings.aimOffsetIn = sample.aimOffsetMm / MM_PER_INCH;
  }

  function addArcSample(sample) {
    if (!currentArc) {
      currentArc = { startS: sample.timeS, trace: createTorchTrace(), hasReachedEnd: false };
      arcs.push(currentArc);
    }
    const { startS, trace } = currentArc;
    if (sample.timeS - startS >= UNSCORED_START_S) trace.addSample(sample);
    if (!currentArc.hasReachedEnd) readings.speedIpm = computeLiveSpeedIpm(trace.points, targets);
    if (sample.distanceMm >= targets.endDistanceMm - END_ZONE_MM) currentArc.hasReachedEnd = true;
    readings.aimOffsetIn = computeLiveAimIn(trace.points, targets);
    readings.tMs = Math.round(MS_PER_S * (sample.timeS - arcs[0].startS));
  }

  function addSample(sample, isArcOn) {
    copyTorchReadings(sample, readings);
    idleTrace.addSample(sample);
    if (isArcOn) addArcSample(sample);
    else addIdleSample(sample);
  }

  /** Returns the scored RunSamples: none if no press outlasted UNSCORED_START_S. */
  function getSamples() {
    const samples = arcs.flatMap(({ trace }) => createRunSamples(trace.points, targets, arcs[0].startS));
    const stride = Math.ceil(samples.length / MAX_RUN_SAMPLE_COUNT);
    return samples.filter((_, index) => index % stride === 0);
  }

  return { readings, addSample, getSamples };
}
