import { createConstantSamples } from '../../../../dev/testing/imuSamples.js';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../frameFormat.js';
import { createTracker } from '../tracker.js';
import { createTrackerFeed } from './trackerFeed.js';

const BLANK_PIXELS = new Uint8Array(FRAME_WIDTH * FRAME_HEIGHT);

function createFeed() {
  return createTrackerFeed(createTracker({ surface: 'bench', gyroBias: [0, 0, 0], assumedHeightMm: null }));
}

test('listeners get 30 updates in a second of samples, without any frame', () => {
  const feed = createFeed();
  const listener = jest.fn();
  feed.subscribe(listener);
  createConstantSamples({ durationS: 1 }).forEach(feed.addImuSample);

  expect(listener).toHaveBeenCalledTimes(30);
});

test.each([
  [4.9, false],
  [5.1, true],
])('%f s after the last frame, hasFrameTimedOut is %s', (durationS, expected) => {
  const feed = createFeed();
  createConstantSamples({ durationS: 1 }).forEach(feed.addImuSample);
  feed.addFrame({ pixels: BLANK_PIXELS, timeS: 1, focalLengthPx: null });
  createConstantSamples({ startS: 1, durationS }).forEach(feed.addImuSample);

  expect(feed.hasFrameTimedOut()).toBe(expected);
});
