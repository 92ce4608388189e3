/** What the user reads for each `kind` of ShareError and CouponFileError. */
const FAILURE_CAUSES = {
  offline: 'This phone has no connection. Turn off airplane mode or join a network.',
  timeout: 'The connection is too slow: it timed out after 20 seconds.',
  unreachable: "The share server can't be reached. Check your connection.",
  not_configured: 'This version of Hoodtime has no share server. Coupon files still work.',
  refused: 'The share server turned the request down. Update Hoodtime and try again.',
  rate_limited: 'The share server is busy with this network. Wait a minute and try again.',
  server_error: 'The share server is having trouble. Try again in a few minutes.',
  not_found: 'There is no coupon at this link. Ask the welder to send it again.',
  not_a_link: "That isn't a whole Hoodtime link. Copy the entire message and paste it again.",
  other_server: 'That link is for a different share server. Ask the welder to use Send as file.',
  too_large: "That file is over 5 MB, so it can't be a coupon.",
  inflates_too_large: 'That file unpacks to far more than a coupon can hold.',
  not_a_coupon: "That isn't a Hoodtime coupon. A coupon's file name ends in .hoodtime.",
  newer_version: 'It was made with a newer Hoodtime. Update the app, then open it again.',
  damaged: 'The file is damaged or incomplete. Ask the welder to send it again.',
  file_unreadable: "That file couldn't be read. Save it to this phone and choose it again.",
  save_failed: "It couldn't be saved on this phone. Free up some storage and try again.",
};

const UNEXPECTED_CAUSE = 'Something unexpected went wrong. Try again.';

export function getFailureCause(error) {
  return FAILURE_CAUSES[error.kind] ?? UNEXPECTED_CAUSE;
}
