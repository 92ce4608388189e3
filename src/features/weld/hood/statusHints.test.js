import { selectStatusHint } from './statusHints.js';

const NORMAL_STATUS = {
  phase: 'ready',
  cameraStatus: 'on',
  scaleStatus: 'measured',
  isDetailLow: false,
  isSetDown: false,
  isTipVisible: true,
  units: 'in',
};

test('normal tracking has no hint', () => {
  expect(selectStatusHint(NORMAL_STATUS)).toBeNull();
});

test.each([
  [{ isDetailLow: true }, { title: 'Low detail', isBlinking: true }],
  [{ isDetailLow: true, isSetDown: true }, { title: 'Phone set down' }],
  [{ isDetailLow: true, cameraStatus: 'denied' }, { title: 'Speed, stickout and aim estimated' }],
  [{ isTipVisible: false }, { title: 'Tip out of view' }],
  [{ scaleStatus: 'assumed' }, { title: 'Speed estimated', detail: null }],
  [{ scaleStatus: 'lost' }, { detail: 'Dip and lift to measure it again' }],
  [{ phase: 'too_short', units: 'mm' }, { detail: 'Run at least 25 mm. Try again.' }],
])('%j gives the hint %j', (changes, expectedHint) => {
  expect(selectStatusHint({ ...NORMAL_STATUS, ...changes })).toMatchObject(expectedHint);
});
