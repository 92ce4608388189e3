// Sends and receives coupons through the app's services. Each function rejects with a ShareError or a
// CouponFileError, and then has changed nothing in the repository.

import { decodeCouponFile, encodeCouponFile, MAX_COUPON_FILE_BYTES } from '../coupon-file/couponFile.js';
import { ShareError } from './shareError.js';
import { parseShareId } from './shareLink.js';

const TRANSFER_TIMEOUT_MS = 20_000;

/** Returns a `catch` handler that rethrows any error as a ShareError of `kind`. */
function wrapErrorAs(kind) {
  return (error) => {
    throw new ShareError(kind, error);
  };
}

function assertServerConfigured({ shareClient }) {
  if (!shareClient.serverUrl) throw new ShareError('not_configured');
}

/** Calls `sendRequest(signal)` if the phone is online. The signal aborts on timeout or with `cancelSignal`. */
async function runRequest({ networkStatus }, cancelSignal, sendRequest) {
  if (!(await networkStatus.isOnline())) throw new ShareError('offline');
  if (cancelSignal?.aborted) throw new ShareError('cancelled');

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeoutId = setTimeout(abortRequest, TRANSFER_TIMEOUT_MS);
  cancelSignal?.addEventListener('abort', abortRequest);
  try {
    return await sendRequest(controller.signal);
  } catch (error) {
    const isTimeout = controller.signal.aborted && !cancelSignal?.aborted;
    throw isTimeout ? new ShareError('timeout', error) : error;
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Uploads `weld`, stores its link on the coupon and returns the link. */
export async function uploadWeld(services, weld, { signal, onProgress } = {}) {
  assertServerConfigured(services);
  const { url } = await runRequest(services, signal, (requestSignal) =>
    services.shareClient.uploadCoupon(encodeCouponFile(weld), { signal: requestSignal, onProgress }),
  );
  await services.repository.setShareUrl(weld.coupon.id, url).catch(wrapErrorAs('save_failed'));
  return url;
}

function saveCouponFile({ repository }, bytes) {
  return repository.saveReceivedWeld(decodeCouponFile(bytes)).catch(wrapErrorAs('save_failed'));
}

/** Downloads the coupon that `text` links to. Returns `{ couponId, isDuplicate }`. */
export async function importFromLink(services, text, { signal, onProgress } = {}) {
  assertServerConfigured(services);
  const shareId = parseShareId(text, services.shareClient.serverUrl);
  const bytes = await runRequest(services, signal, (requestSignal) =>
    services.shareClient.downloadCoupon(shareId, { signal: requestSignal, onProgress }),
  );
  return saveCouponFile(services, bytes);
}

/** Imports the file that the user picks. Returns `{ couponId, isDuplicate }`, or null if they pick none. */
export async function importPickedFile(services) {
  const file = await services.documentPicker.pickFile().catch(wrapErrorAs('file_unreadable'));
  if (!file) return null;
  try {
    if (file.sizeBytes > MAX_COUPON_FILE_BYTES) throw new ShareError('too_large');
    return saveCouponFile(services, await file.readBytes().catch(wrapErrorAs('file_unreadable')));
  } finally {
    await file.deleteCopy();
  }
}
