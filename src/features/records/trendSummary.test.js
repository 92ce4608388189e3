import { summarizeTrend } from './trendSummary.js';

test('one weld has nothing to be compared with', () => {
  expect(summarizeTrend([0.4])).toEqual({ recentFraction: 0.4, windowText: 'last weld', change: null });
});

test.each([
  [[0.8, 0.6], 'Down 20 points'],
  [[0.6, 0.61], 'Holding steady'],
  [[0.2, 0.4, 0.5, 0.7], 'Up 30 points'],
  [[1, 1, ...Array(5).fill(0.5), ...Array(5).fill(0.6)], 'Up 10 points'],
])('describes %j as "%s"', (trend, expectedLabel) => {
  expect(summarizeTrend(trend).change.label).toBe(expectedLabel);
});
