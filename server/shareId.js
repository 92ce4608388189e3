import { SHARE_ID_PATTERN } from '../src/common/sharing/shareLink.js';
import { HttpError } from './httpError.js';

/** Returns `findValue(id)` for the request's `:id` parameter, or rejects with status 404. */
export async function findByShareId(request, findValue) {
  const id = request.params.id.toLowerCase();
  const value = SHARE_ID_PATTERN.test(id) ? await findValue(id) : undefined;
  if (!value) throw new HttpError(404, 'not_found', 'No coupon has this id.');
  return value;
}
