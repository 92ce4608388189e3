import moment from 'moment';
import { formatJointTitle } from '../../common/couponLabels.js';
import { SHORT_DISCLAIMER } from '../../common/disclaimer.js';

export function createShareMessage(coupon, url) {
  const subject = coupon.received ? "Another welder's Hoodtime weld" : 'My Hoodtime weld';
  const gradeText = `grade ${coupon.grade}${coupon.isSpeedEstimated ? ' (speed estimated)' : ''}`;
  return `${subject}: ${formatJointTitle(coupon)}, ${gradeText}.\n${url}\n${SHORT_DISCLAIMER}`;
}

/** "t-joint-flat-2027-01-09.hoodtime", with the date in the phone's time zone. */
export function createFileName({ joint, position, createdAt }) {
  const date = moment(createdAt).format('YYYY-MM-DD');
  return `${joint}-${position}-${date}.hoodtime`.replaceAll('_', '-');
}
