/**
 * A failure to send or receive a coupon. `kind` is one of: offline, timeout, cancelled, unreachable,
 * not_configured, refused, rate_limited, server_error, not_found, too_large, not_a_link, other_server,
 * file_unreadable, save_failed.
 */
export class ShareError extends Error {
  constructor(kind, cause) {
    super(`Coupon transfer failed with kind "${kind}"`, { cause });
    this.kind = kind;
  }
}
