/** A coupon file or geometry file that cannot be decoded. */
export class CouponFileError extends Error {
  /** @param {'too_large' | 'inflates_too_large' | 'not_a_coupon' | 'newer_version' | 'damaged'} kind */
  constructor(kind, message) {
    super(message);
    this.name = 'CouponFileError';
    this.kind = kind;
  }
}
