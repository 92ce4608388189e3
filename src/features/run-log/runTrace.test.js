import {
  computeValueRange,
  createTracePaths,
  findGyroStretches,
  findSampleAt,
  getBandRectangle,
} from './runTrace.js';
import { createAxisTicks, TICK_HEIGHT_PX } from './valueAxis.js';

const BAND = { min: 8, max: 12 };
/** 100 px an inch across, and 5 px per in/min down from 20 in/min at 6 px. */
const GRAPH = {
  variable: 'speed',
  bands: { speed: BAND },
  range: { top: 20, bottom: 0 },
  size: { widthPx: 600, heightPx: 112 },
};

function createSamples(changes) {
  return changes.map((change, index) => ({
    tMs: 100 * index,
    distIn: index,
    speedIpm: 10,
    trackingSource: 'camera',
    ...change,
  }));
}

test('the line is split into in-band, out-of-band and estimated parts that join up', () => {
  const samples = createSamples([{}, {}, { speedIpm: 16 }, { trackingSource: 'gyro' }]);
  expect(createTracePaths(samples, GRAPH)).toEqual({
    inBand: 'M0 56L0 56L100 56',
    outOfBand: 'M100 56L200 26',
    estimated: 'M200 26L300 56',
  });
});

test('a back-step is drawn in time order', () => {
  const samples = createSamples([1, 3, 2, 4].map((distIn) => ({ distIn })));
  expect(createTracePaths(samples, GRAPH).inBand).toMatch(/L300 56L200 56L400 56$/);
});

test('a restart of the arc leaves a gap in the line', () => {
  const samples = createSamples([{}, {}, {}, { tMs: 3000 }, { tMs: 3100 }]);
  expect(createTracePaths(samples, GRAPH).inBand).toContain('L200 56M300 56');
});

test('a very long run needs no more points than the graph has pixels', () => {
  const samples = createSamples(Array.from({ length: 1200 }, (_, index) => ({ distIn: index / 200 })));
  expect(createTracePaths(samples, GRAPH).inBand.match(/L/g).length).toBeLessThanOrEqual(GRAPH.size.widthPx);
});

test('one spike does not flatten the graph', () => {
  const samples = createSamples([...Array(99).fill({}), { speedIpm: 900 }]);
  expect(computeValueRange(samples, 'speed', BAND).top).toBeLessThan(20);
});

test('the axis holds the band when every reading is far from it', () => {
  const range = computeValueRange(createSamples([{ speedIpm: 40 }, { speedIpm: 42 }]), 'speed', BAND);
  expect(range).toEqual({ top: 42, bottom: expect.closeTo(5.6) });
});

test.each([
  { top: 20, bottom: 0 },
  { top: 0, bottom: 20 },
])('the band is shaded on an axis from $top to $bottom', (range) => {
  expect(getBandRectangle(BAND, range, GRAPH.size.heightPx)).toEqual({ y: 46, height: 20 });
});

test('the labels of a thin band do not overlap', () => {
  const [upper, lower] = createAxisTicks({
    variable: 'speed',
    band: BAND,
    range: { top: 200, bottom: 0 },
    heightPx: 58,
    units: 'in',
  });
  expect(lower.yPx - upper.yPx).toBeCloseTo(TICK_HEIGHT_PX);
});

test('each run of gyro samples is one stretch', () => {
  const sources = ['camera', 'gyro', 'gyro', 'camera', 'gyro'];
  expect(findGyroStretches(createSamples(sources.map((trackingSource) => ({ trackingSource }))))).toEqual([
    { startIn: 1, endIn: 2 },
    { startIn: 4, endIn: 4 },
  ]);
});

test('where the arc passed more than once, the reading is from the last time', () => {
  const samples = createSamples([1.9, 2, 2.1, 1.9, 2.02, 2.2].map((distIn) => ({ distIn })));
  expect(findSampleAt(samples, 2)).toBe(samples[4]);
});

test('there is no reading where the arc never was', () => {
  expect(findSampleAt(createSamples([{}, {}]), 5)).toBeNull();
});
