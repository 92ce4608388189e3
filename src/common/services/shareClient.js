import { create as createHttpClient, isCancel } from 'axios';
import { z } from 'zod';
import { MAX_COUPON_FILE_BYTES } from '../coupon-file/couponFile.js';
import { ShareError } from '../sharing/shareError.js';
import { SHARE_ID_PATTERN } from '../sharing/shareLink.js';

const ERROR_KINDS_BY_STATUS = { 404: 'not_found', 413: 'too_large', 429: 'rate_limited' };
const uploadResponseSchema = z.object({ id: z.string().regex(SHARE_ID_PATTERN), url: z.string() });

function getErrorKind(error) {
  if (isCancel(error)) return 'cancelled';
  const status = error.response?.status;
  if (status >= 500) return 'server_error';
  if (status >= 400) return ERROR_KINDS_BY_STATUS[status] ?? 'refused';
  return 'unreachable';
}

/**
 * The ShareClient for a real server. Both calls take `{ signal, onProgress(fraction) }` and reject with a
 * ShareError.
 */
export function createShareClient(serverUrl) {
  const httpClient = createHttpClient({ baseURL: serverUrl });

  async function uploadCoupon(bytes, { signal, onProgress } = {}) {
    if (bytes.length > MAX_COUPON_FILE_BYTES) throw new ShareError('too_large');
    try {
      // axios sends a view's whole underlying buffer, so the bytes are copied to one of their own.
      const response = await httpClient.put('/coupons', new Uint8Array(bytes).buffer, {
        signal,
        headers: { 'Content-Type': 'application/octet-stream' },
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
      // A Wi-Fi sign-in page can answer 200 in the server's place.
      return uploadResponseSchema.parse(response.data);
    } catch (error) {
      throw new ShareError(getErrorKind(error), error);
    }
  }

  async function downloadCoupon(shareId, { signal, onProgress } = {}) {
    const controller = new AbortController();
    if (signal?.aborted) controller.abort();
    signal?.addEventListener('abort', () => controller.abort());
    let isTooLarge = false;

    function handleProgress({ loaded, total = 0, progress = 0 }) {
      isTooLarge = Math.max(loaded, total) > MAX_COUPON_FILE_BYTES;
      if (isTooLarge) controller.abort();
      else onProgress?.(progress);
    }

    try {
      const response = await httpClient.get(`/coupons/${shareId}`, {
        signal: controller.signal,
        responseType: 'arraybuffer',
        onDownloadProgress: handleProgress,
      });
      return new Uint8Array(response.data);
    } catch (error) {
      throw new ShareError(isTooLarge ? 'too_large' : getErrorKind(error), error);
    }
  }

  return { serverUrl, uploadCoupon, downloadCoupon };
}
