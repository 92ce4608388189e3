import { formatLocations } from './defectLocations.js';

test('a short defect is a point and a long one is a range', () => {
  const locations = [
    { startIn: 1.68, endIn: 1.72 },
    { startIn: 3.5, endIn: 4.3 },
  ];
  expect(formatLocations(locations, 'in')).toBe('1.7, 3.5–4.3 in');
});

test('a long list says how many locations it leaves out', () => {
  const locations = [1, 2, 3, 4, 5].map((startIn) => ({ startIn, endIn: startIn }));
  expect(formatLocations(locations, 'mm')).toBe('25, 51, 76 mm and 2 more');
});
