import moment from 'moment';
import { formatPassCount, formatShopLength, formatThickness } from './units/format.js';
import { JOINTS, POSITIONS } from './welding/options.js';

const CALENDAR_FORMATS = {
  sameDay: '[Today], LT',
  lastDay: '[Yesterday], LT',
  lastWeek: 'ddd, LT',
  nextDay: 'll',
  nextWeek: 'll',
  sameElse: 'll',
};

/** "T-joint, flat" */
export function formatJointTitle({ joint, position }) {
  return `${JOINTS[joint].label}, ${POSITIONS[position].label.toLowerCase()}`;
}

/** "1/4 in · 1 pass" */
export function formatCouponSize({ thicknessIn, passCount }, units) {
  return `${formatThickness(thicknessIn, units).text} · ${formatPassCount(passCount)}`;
}

/** "40° neck · 4 in" */
export function formatTorch({ neckBendDeg, neckLengthIn }, units) {
  return `${neckBendDeg}° neck · ${formatShopLength(neckLengthIn, units).text}`;
}

/** "Today, 4:12 PM" */
export function formatDateTime(isoDate) {
  return moment(isoDate).calendar(null, CALENDAR_FORMATS);
}
