import { createFileName, createShareMessage } from './shareContent.js';

const COUPON = { joint: 'lap', position: 'flat', grade: 'A', received: false, isSpeedEstimated: false };
const SHARE_URL = 'https://share.example/c/1';

test('the message marks a grade that rests on an estimated speed', () => {
  expect(createShareMessage({ ...COUPON, isSpeedEstimated: true }, SHARE_URL)).toContain(
    'grade A (speed estimated)',
  );
});

test("the message does not call a received weld the sender's own", () => {
  expect(createShareMessage({ ...COUPON, received: true }, SHARE_URL)).toMatch(/^Another welder's/);
});

// Outside UTC, one of these hours has a different UTC date.
test.each([0, 23])('a weld at local hour %d is named after its local date', (hour) => {
  const createdAt = new Date(2027, 0, 9, hour, 30).toISOString();
  expect(createFileName({ joint: 't_joint', position: 'vertical_up', createdAt })).toBe(
    't-joint-vertical-up-2027-01-09.hoodtime',
  );
});
