import { ShareError } from './shareError.js';

/** 128 random bits in hexadecimal, which messaging apps never trim as punctuation. */
export const SHARE_ID_PATTERN = /^[0-9a-f]{32}$/;

const APP_LINK_PREFIX = 'hoodtime://c/';

// Both patterns start with a literal, so that matching stays linear in the length of the pasted text.
const APP_LINK_PATTERN = /hoodtime:\/\/+c\/([0-9a-f]{32})(?![0-9a-f])/;
const WEB_PATH_PATTERN = /\/(?:c|coupons)\/([0-9a-f]{32})(?![0-9a-f])/g;

/** Characters that, directly before the server's address, make it part of another host name or path. */
const ADDRESS_CONTINUATION_PATTERN = /[0-9a-z][./@-]?$/;

function removeTrailingSlash(url) {
  return url.replace(/\/$/, '');
}

export function createAppLink(shareId) {
  return `${APP_LINK_PREFIX}${shareId}`;
}

export function createWebLink(serverUrl, shareId) {
  return `${removeTrailingSlash(serverUrl)}/c/${shareId}`;
}

/** Tells a coupon link, even a damaged one, from the other URLs that can launch the app. */
export function isCouponUrl(url) {
  return /^(hoodtime:\/|https?:\/\/[^?#]*)\/+c\//i.test(url);
}

function endsWithAddress(text, address) {
  return (
    text.endsWith(address) && !ADDRESS_CONTINUATION_PATTERN.test(text.slice(0, -address.length).slice(-2))
  );
}

/**
 * Finds the id of a shared coupon in `text`, which may be a whole message.
 * Throws a ShareError unless it holds an app link, or a web link to `serverUrl`.
 */
export function parseShareId(text, serverUrl) {
  // Mail clients wrap links in a redirect that percent-encodes them.
  const normalizedText = text.toLowerCase().replaceAll('%2f', '/').replaceAll('%3a', ':');
  const serverAddress = removeTrailingSlash(serverUrl.toLowerCase()).replace(/^https?:\/\//, '');
  const webMatches = [...normalizedText.matchAll(WEB_PATH_PATTERN)];
  const match =
    normalizedText.match(APP_LINK_PATTERN) ??
    webMatches.find(({ index }) => endsWithAddress(normalizedText.slice(0, index), serverAddress));
  if (match) return match[1];
  throw new ShareError(webMatches.length > 0 ? 'other_server' : 'not_a_link');
}
