import { Buffer } from 'buffer';
import { decodeCouponFile, MAX_COUPON_FILE_BYTES } from '../src/common/coupon-file/couponFile.js';
import { ShareError } from '../src/common/sharing/shareError.js';
import { createWebLink } from '../src/common/sharing/shareLink.js';
import { createSwitches } from './switches.js';

const SERVER_URL = 'https://share.hoodtime.example';
const PROGRESS_INTERVAL_MS = 100;

function createShareId() {
  return Array.from({ length: 32 }, () => Math.floor(16 * Math.random()).toString(16)).join('');
}

function validateFile(bytes) {
  if (bytes.length > MAX_COUPON_FILE_BYTES) throw new ShareError('too_large');
  try {
    decodeCouponFile(bytes);
  } catch (error) {
    throw new ShareError('refused', error);
  }
}

/** A ShareClient that holds its files in memory. */
export function createFakeShareServer() {
  const switches = createSwitches({ delayMs: 0, isOffline: false, isRefusing: false });
  const filesById = new Map();

  async function simulateTransfer({ signal, onProgress } = {}) {
    const { delayMs, isOffline, isRefusing } = switches.getValues();
    if (isOffline) throw new ShareError('unreachable');
    for (let elapsedMs = 0; elapsedMs < delayMs && !signal?.aborted; elapsedMs += PROGRESS_INTERVAL_MS) {
      onProgress?.(elapsedMs / delayMs);
      await new Promise((resolve) => setTimeout(resolve, PROGRESS_INTERVAL_MS));
    }
    if (signal?.aborted) throw new ShareError('cancelled');
    if (isRefusing) throw new ShareError('server_error');
    onProgress?.(1);
  }

  async function uploadCoupon(bytes, options) {
    await simulateTransfer(options);
    validateFile(bytes);
    const file = Buffer.from(bytes);
    const id =
      [...filesById.keys()].find((storedId) => filesById.get(storedId).equals(file)) ?? createShareId();
    filesById.set(id, file);
    return { id, url: createWebLink(SERVER_URL, id) };
  }

  async function downloadCoupon(shareId, options) {
    await simulateTransfer(options);
    if (!filesById.has(shareId)) throw new ShareError('not_found');
    return new Uint8Array(filesById.get(shareId));
  }

  return { serverUrl: SERVER_URL, uploadCoupon, downloadCoupon, switches };
}
