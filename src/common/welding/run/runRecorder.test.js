import { createScriptedWelder } from '../../../../dev/scripted-welder/scriptedWelder.js';
import { getBandSide, getTargetBands, RUN_VARIABLES } from './bands.js';
import { createRunRecorder, MAX_RUN_SAMPLE_COUNT } from './runRecorder.js';

const STRINGER = {
  speedIpm: 12,
  travelDeg: 10,
  workDeg: 45,
  weaveHalfWidthMm: 0,
  weaveFrequencyHz: 0,
  startDistanceMm: 5,
  endDistanceMm: 147,
};
const SLOW_WEAVE = { ...STRINGER, speedIpm: 4.8, weaveHalfWidthMm: 4, weaveFrequencyHz: 0.6 };

/** Returns the stored samples and a copy of the live readings after each torch sample. */
function recordRun({ targets = STRINGER, technique, seed, sampleRateHz = 30, alterSample }) {
  const { durationS, getSample } = createScriptedWelder({
    setup: { thicknessIn: 0.25 },
    targets,
    technique,
    seed,
  });
  const recorder = createRunRecorder(targets);
  const liveReadings = [];
  for (let index = 0; index <= durationS * sampleRateHz; index++) {
    const sample = getSample(index / sampleRateHz);
    recorder.addSample({ ...sample, ...alterSample?.(sample, durationS) }, true);
    liveReadings.push({ ...recorder.readings });
  }
  return { samples: recorder.getSamples(), liveReadings };
}

function getInBandFraction(samples, variable, targets = STRINGER) {
  const bands = getTargetBands(targets);
  return samples.filter((sample) => !getBandSide(sample, variable, bands)).length / samples.length;
}

test.each([20, 60])('a known motion sampled at %i Hz gives the five readings', (sampleRateHz) => {
  const technique = {
    speedRatio: 1.5,
    travelDeg: -8,
    workOffsetDeg: 7,
    stickoutIn: 0.6,
    aimOffsetIn: -0.1,
  };
  const { samples } = recordRun({ technique, sampleRateHz });
  expect(samples[40]).toMatchObject({
    speedIpm: 18,
    travelDeg: -8,
    workDeg: 52,
    stickoutIn: 0.6,
    aimOffsetIn: -0.1,
  });
});

test.each([20, 60])('a run sampled at %i Hz is logged ten times a second', (sampleRateHz) => {
  const { samples } = recordRun({ sampleRateHz });
  expect(samples[50].tMs - samples[40].tMs).toBe(1000);
});

test.each([1, 2, 3])(
  'tremor alone leaves each gauge green 90%% of the time on a slow weave (seed %i)',
  (seed) => {
    const { liveReadings } = recordRun({ targets: SLOW_WEAVE, technique: { tremorGain: 1 }, seed });
    for (const variable of Object.keys(RUN_VARIABLES)) {
      expect(getInBandFraction(liveReadings, variable, SLOW_WEAVE)).toBeGreaterThanOrEqual(0.9);
    }
  },
);

test.each([0.3, 0.45, 1, 2])(
  'a %f Hz weave on a stringer row is scored at its centre line',
  (weaveFrequencyHz) => {
    const { samples } = recordRun({ technique: { weaveHalfWidthIn: 0.16, weaveFrequencyHz } });
    expect(getInBandFraction(samples, 'aim')).toBe(1);
  },
);

test('a weave beside the aim line is out of band', () => {
  const { samples } = recordRun({ targets: SLOW_WEAVE, technique: { aimOffsetIn: 0.14 } });
  expect(getInBandFraction(samples, 'aim', SLOW_WEAVE)).toBe(0);
});

test('a whip back and forth along the joint is scored at its mean speed', () => {
  const alterSample = ({ timeS, distanceMm }) => ({
    distanceMm: distanceMm + 3 * Math.sin(2 * Math.PI * timeS),
  });
  expect(getInBandFraction(recordRun({ alterSample }).samples, 'speed')).toBe(1);
});

test('the first 0.3 s after a press is not scored', () => {
  const alterSample = ({ timeS }) => (timeS < 0.3 ? { travelDeg: 40 } : null);
  expect(getInBandFraction(recordRun({ alterSample }).samples, 'travel_angle')).toBe(1);
});

test.each([
  ['pause', 0],
  ['back-step', 12],
])('a crater-fill %s does not count against speed', (_, backSpeedMmPerS) => {
  const alterSample = ({ timeS, distanceMm }, durationS) => ({
    distanceMm: distanceMm - backSpeedMmPerS * Math.max(0, timeS - (durationS - 0.55)),
  });
  const { samples, liveReadings } = recordRun({ technique: { speedRatio: 0.86 }, alterSample });
  expect(getInBandFraction([...samples, ...liveReadings], 'speed')).toBe(1);
});

test('the run log shows a surge where it happened', () => {
  const { samples } = recordRun({ technique: { excursion: { startIn: 2.5, endIn: 3.5, speedRatio: 2 } } });
  const fastest = samples.reduce((best, sample) => (sample.speedIpm > best.speedIpm ? sample : best));
  expect(Math.abs(fastest.distIn - 3)).toBeLessThan(0.1);
});

test('samples keep the tracking source of their own stretch', () => {
  const { samples } = recordRun({
    technique: { excursion: { startIn: 2, endIn: 3, trackingSource: 'gyro' } },
  });
  const getSourceAt = (distanceIn) => samples.find(({ distIn }) => distIn >= distanceIn).trackingSource;
  expect([1.9, 2.1, 2.9, 3.1].map(getSourceAt)).toEqual(['camera', 'gyro', 'gyro', 'camera']);
});

test('a very long pass is thinned to the sample limit and still reaches its end', () => {
  const { samples } = recordRun({ technique: { speedRatio: 0.1 }, sampleRateHz: 10 });
  expect(samples.length).toBeLessThanOrEqual(MAX_RUN_SAMPLE_COUNT);
  expect(samples.at(-1).distIn).toBeGreaterThan(5.7);
});

describe('motion with the arc off', () => {
  const { getSample } = createScriptedWelder({ setup: { thicknessIn: 0.25 }, targets: STRINGER });
  const recorder = createRunRecorder(STRINGER);
  for (let index = 0; index < 60; index++) recorder.addSample(getSample(index / 30), false);

  test('moves the gauges', () => {
    expect(recorder.readings.speedIpm).toBeCloseTo(12, 1);
  });

  test('is not logged', () => {
    expect(recorder.getSamples()).toEqual([]);
  });
});
