import { createFileName } from './shareContent.js';

// Outside UTC, one of these hours has a different UTC date.
test.each([0, 23])('a weld at local hour %d is named after its local date', (hour) => {
  const createdAt = new Date(2027, 0, 9, hour, 30).toISOString();
  expect(createFileName({ joint: 't_joint', position: 'vertical_up', createdAt })).toBe(
    't-joint-vertical-up-2027-01-09.hoodtime',
  );
});
