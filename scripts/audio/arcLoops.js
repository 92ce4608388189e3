// An arc's sound is a train of pressure pulses, one for each metal transfer, over the plasma's noise.
// Pulses and filters wrap around the end of the buffer, so each loop is exactly periodic.

import { createRandom } from '../../src/common/math/random.js';
import { computeMean } from '../../src/common/math/statistics.js';

export const SAMPLE_RATE_HZ = 24_000;
const LOOP_DURATION_S = 3;
const SAMPLE_COUNT = SAMPLE_RATE_HZ * LOOP_DURATION_S;
const PULSE_LENGTH_TIME_CONSTANTS = 8;
const PEAK_LEVEL = 0.95;

/**
 * @typedef {object} PulseTrain
 * @property {number} rateHz
 * @property {number} jitter Standard deviation of a pulse's start, as a fraction of the period.
 * @property {number} decayS Time constant of a pulse's envelope.
 * @property {number} resonanceHz Mean frequency at which a pulse rings.
 * @property {number} gain
 */
const SPATTER_TRAIN = { rateHz: 23, jitter: 1, decayS: 0.0005, resonanceHz: 5200, gain: 1.1 };

export const ARC_LOOP_SETTINGS = {
  // Short-circuit transfer.
  crackle: {
    seed: 1,
    rmsLevel: 0.17,
    noise: { minHz: 2000, maxHz: 8000, gain: 0.12 },
    pulseTrains: [{ rateHz: 100, jitter: 0.1, decayS: 0.0013, resonanceHz: 1900, gain: 1 }, SPATTER_TRAIN],
  },
  // Globular transfer.
  pops: {
    seed: 2,
    rmsLevel: 0.17,
    noise: { minHz: 500, maxHz: 5000, gain: 0.3 },
    pulseTrains: [{ rateHz: 24, jitter: 0.6, decayS: 0.0035, resonanceHz: 850, gain: 1.4 }, SPATTER_TRAIN],
  },
  // The wire hits the plate, and the arc goes out between hits.
  stubbing: {
    seed: 3,
    rmsLevel: 0.19,
    noise: { minHz: 300, maxHz: 2000, gain: 0.03 },
    pulseTrains: [
      { rateHz: 11, jitter: 0.2, decayS: 0.009, resonanceHz: 380, gain: 1.6 },
      { rateHz: 17, jitter: 0.8, decayS: 0.0015, resonanceHz: 1500, gain: 0.7 },
    ],
  },
  // A long arc, with the wire burning back toward the tip.
  hiss: {
    seed: 4,
    rmsLevel: 0.13,
    noise: { minHz: 3000, maxHz: 9000, gain: 1 },
    pulseTrains: [{ rateHz: 3, jitter: 0.4, decayS: 0.02, resonanceHz: 2600, gain: 0.5 }],
  },
};

/** One-pole low-pass filter. The first cycle only brings the filter to its periodic state. */
function applyCircularLowPass(samples, cutoffHz) {
  const smoothing = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  let output = 0;
  const filterSample = (sample) => (output += smoothing * (sample - output));
  samples.forEach(filterSample);
  return samples.map(filterSample);
}

function createBandNoise({ minHz, maxHz, gain }, random) {
  const whiteNoise = Float64Array.from({ length: SAMPLE_COUNT }, random.sampleGaussian);
  const lowBand = applyCircularLowPass(whiteNoise, minHz);
  return applyCircularLowPass(whiteNoise, maxHz).map((sample, index) => gain * (sample - lowBand[index]));
}

function addPulse(samples, startS, { decayS, resonanceHz, gain }, random) {
  const amplitude = gain * Math.exp(0.35 * random.sampleGaussian());
  const frequencyHz = resonanceHz * Math.exp(0.25 * random.sampleGaussian());
  const startIndex = Math.round(startS * SAMPLE_RATE_HZ) + SAMPLE_COUNT;
  for (let offset = 0; offset < PULSE_LENGTH_TIME_CONSTANTS * decayS * SAMPLE_RATE_HZ; offset++) {
    const timeS = offset / SAMPLE_RATE_HZ;
    const carrier = Math.sin(2 * Math.PI * frequencyHz * timeS) + 0.6 * random.sampleGaussian();
    samples[(startIndex + offset) % SAMPLE_COUNT] += amplitude * Math.exp(-timeS / decayS) * carrier;
  }
}

/** @param {PulseTrain} train */
function addPulseTrain(samples, train, random) {
  for (let pulseIndex = 0; pulseIndex < train.rateHz * LOOP_DURATION_S; pulseIndex++) {
    addPulse(samples, (pulseIndex + train.jitter * random.sampleGaussian()) / train.rateHz, train, random);
  }
}

/** Returns the samples, from -1 to 1, of one entry of ARC_LOOP_SETTINGS. */
export function synthesizeArcLoop({ seed, rmsLevel, noise, pulseTrains }) {
  const random = createRandom(seed);
  const samples = createBandNoise(noise, random);
  for (const train of pulseTrains) addPulseTrain(samples, train, random);
  const gain = rmsLevel / Math.sqrt(computeMean(samples.map((sample) => sample * sample)));
  return samples.map((sample) => PEAK_LEVEL * Math.tanh(gain * sample));
}
