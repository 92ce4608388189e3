import { readFileSync } from 'node:fs';
import { ARC_LOOP_SETTINGS, SAMPLE_RATE_HZ, synthesizeArcLoop } from './arcLoops.js';
import { encodeWaveFile } from './waveFile.js';

const { abs, cos, hypot, PI, sin } = Math;

const LOOPS = Object.entries(ARC_LOOP_SETTINGS).map(([name, settings]) => ({
  name,
  samples: synthesizeArcLoop(settings),
}));

/** Returns the magnitude of the loudness envelope's Fourier component at `frequencyHz`. */
function measureModulation(samples, frequencyHz) {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const phase = (2 * PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    real += abs(sample) * cos(phase);
    imaginary += abs(sample) * sin(phase);
  });
  return hypot(real, imaginary);
}

test.each(LOOPS)('assets/audio/$name.wav is the output of the generator', ({ name, samples }) => {
  expect(readFileSync(`assets/audio/${name}.wav`).equals(encodeWaveFile(samples, SAMPLE_RATE_HZ))).toBe(true);
});

test.each(LOOPS)('the step at the loop point of $name is no larger than steps within it', ({ samples }) => {
  const steps = samples.map((sample, index) => abs(sample - samples.at(index - 1)));
  const largerStepCount = steps.filter((step) => step > steps[0]).length;
  expect(largerStepCount / steps.length).toBeGreaterThan(0.01);
});

test('the crackle pulses at 100 Hz', () => {
  const { samples } = LOOPS.find(({ name }) => name === 'crackle');
  const otherModulations = [50, 80, 120].map((frequencyHz) => measureModulation(samples, frequencyHz));
  expect(measureModulation(samples, 100)).toBeGreaterThan(5 * Math.max(...otherModulations));
});
