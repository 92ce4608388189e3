import moment from 'moment';
import { formatJointTitle } from '../../common/couponLabels.js';
import { SHORT_DISCLAIMER } from '../../common/disclaimer.js';

export function createShareMessage(coupon, url) {
  return `My Hoodtime weld: ${formatJointTitle(coupon)}, grade ${coupon.grade}.\n${url}\n${SHORT_DISCLAIMER}`;
}

/** "t-joint-flat-2027-01-09.hoodtime", with the date in the phone's time zone. */
export function createFileName({ joint, position, createdAt }) {
  const date = moment(createdAt).format('YYYY-MM-DD');
  return `${joint}-${position}-${date}.hoodtime`.replaceAll('_', '-');
}
