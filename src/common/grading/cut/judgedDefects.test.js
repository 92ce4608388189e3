import { findDefectsAt } from './judgedDefects.js';

test('the defects at a cut are those that span it, each type once', () => {
  const defects = [
    { type: 'undercut', startIn: 1, endIn: 3 },
    { type: 'undercut', startIn: 1.5, endIn: 2.5 },
    { type: 'crater', startIn: 5, endIn: 5.5 },
  ];
  expect(findDefectsAt(defects, 2)).toEqual([defects[0]]);
});
