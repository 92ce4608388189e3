import { createChartSetup, createFirstPassRun } from '../../../../dev/scripted-welder/scriptedWeld.js';
import { createTorchSample } from '../../../../dev/testing/simulatedBead.js';
import { MM_PER_INCH } from '../../units/conversions.js';

/** Returns the Pass of an arc with one sample at each `[timeS, distanceIn]`. */
function weldPoints(...points) {
  const passRun = createFirstPassRun(createChartSetup());
  for (const [timeS, distanceIn] of points) {
    const distanceMm = distanceIn * MM_PER_INCH;
    passRun.addSample(createTorchSample(passRun.targets, { timeS, distanceMm }), true);
  }
  return passRun.getResult().pass;
}

test('a pass records its arc time and length', () => {
  expect(weldPoints([0, 1.5], [0.5, 1.8], [1, 2.1])).toMatchObject({ durationS: 1, lengthIn: 0.6 });
});

test('a gap in the samples, where no metal is deposited, adds neither arc time nor length', () => {
  expect(weldPoints([0, 1.5], [0.5, 1.8], [600, 4.5])).toMatchObject({ durationS: 0.5, lengthIn: 0.3 });
});
