import * as fc from 'fast-check';
import { ShareError } from './shareError.js';
import { createAppLink, createWebLink, isCouponUrl, parseShareId } from './shareLink.js';

const SERVER_URL = 'https://share.hoodtime.example';
const SHARE_ID = '0123456789abcdef0123456789abcdef';
const WEB_LINK = createWebLink(SERVER_URL, SHARE_ID);

test.each([
  ['a web link', WEB_LINK],
  ['an app link', createAppLink(SHARE_ID)],
  ['spaces and a line break', `  ${WEB_LINK} \r\n`],
  ['a whole message', `My weld: T-joint, flat, grade B.\n${WEB_LINK}\nPractice aid.`],
  ['a message whose line breaks were removed', `My weld, grade B.${WEB_LINK}Practice aid.`],
  ['punctuation around it', `(see <${WEB_LINK}>).`],
  ['a trailing slash', `${WEB_LINK}/`],
  ['tracking parameters', `${WEB_LINK}?utm_source=chat&fbclid=abc#top`],
  ['no scheme', WEB_LINK.replace('https://', '')],
  ['capital letters', WEB_LINK.toUpperCase()],
  ['a redirect around it', `https://mail.example/redirect?url=${encodeURIComponent(WEB_LINK)}&id=1`],
  ['the file address', `${SERVER_URL}/coupons/${SHARE_ID}`],
])('finds the id in text with %s', (_, text) => {
  expect(parseShareId(text, SERVER_URL)).toBe(SHARE_ID);
});

test.each([
  ['', 'not_a_link'],
  [WEB_LINK.slice(0, -1), 'not_a_link'],
  [`${WEB_LINK}0`, 'not_a_link'],
  [`https://other.example/c/${SHARE_ID}`, 'other_server'],
  [`https://test.share.hoodtime.example/c/${SHARE_ID}`, 'other_server'],
  [`https://share.hoodtime.example.org/c/${SHARE_ID}`, 'other_server'],
])('rejects %p as %s', (text, kind) => {
  expect(() => parseShareId(text, SERVER_URL)).toThrow(new ShareError(kind));
});

test('finds the id whatever words surround the link', () => {
  const wordsArbitrary = fc.string({ unit: 'grapheme' });
  const property = fc.property(wordsArbitrary, wordsArbitrary, (prefix, suffix) => {
    expect(parseShareId(`${prefix} ${WEB_LINK} ${suffix}`, SERVER_URL)).toBe(SHARE_ID);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [WEB_LINK, true],
  ['hoodtime://c/cut-off', true],
  ['hoodtime://', false],
  ['hoodtime://expo-development-client/?url=http://localhost:8081/c/', false],
])('isCouponUrl(%p) is %p', (url, expected) => {
  expect(isCouponUrl(url)).toBe(expected);
});
