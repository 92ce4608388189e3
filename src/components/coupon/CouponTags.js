import { Row } from '../Row.js';
import { Tag } from '../Tag.js';

/** Returns the marks that qualify a coupon's grade. */
export function getCouponTags({ received, isSpeedEstimated }) {
  return [
    received && { label: 'Received', icon: 'tray-arrow-down', tone: 'text' },
    isSpeedEstimated && { label: 'Speed estimated', icon: 'approximately-equal', tone: 'info' },
  ].filter(Boolean);
}

export function CouponTags({ coupon, style }) {
  const tags = getCouponTags(coupon);
  if (tags.length === 0) return null;
  return (
    <Row gap="xs" style={[{ pointerEvents: 'none' }, style]}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}
