import { useEffect, useEffectEvent, useState } from 'react';
import { encodeCouponFile } from '../../common/coupon-file/couponFile.js';
import { uploadWeld } from '../../common/sharing/couponTransfer.js';
import { useServices } from '../../hooks/useServices.js';
import { createFileName, createShareMessage } from './shareContent.js';
import { useTransfer } from './useTransfer.js';

/** Also rejects if `weld` cannot be encoded. */
async function shareCouponFile(shareSheet, weld) {
  await shareSheet.shareFile({ fileName: createFileName(weld.coupon), bytes: encodeCouponFile(weld) });
}

/** Uploads `weld` on mount, unless it has a link already, and opens the share sheet with the new link. */
export function useShare(weld) {
  const services = useServices();
  const { transfer, startTransfer } = useTransfer();
  const [hasSheetFailed, setHasSheetFailed] = useState(false);
  const { coupon } = weld;
  const url = transfer.result ?? coupon.shareUrl;

  function reportSheetOutcome(sheetPromise) {
    sheetPromise.then(
      () => setHasSheetFailed(false),
      () => setHasSheetFailed(true),
    );
  }

  function startUpload() {
    startTransfer((options) => uploadWeld(services, weld, options));
  }

  function sendLink() {
    reportSheetOutcome(services.shareSheet.shareText(createShareMessage(coupon, url)));
  }

  function sendFile() {
    reportSheetOutcome(shareCouponFile(services.shareSheet, weld));
  }

  const handleStatusChange = useEffectEvent((status) => {
    if (status === 'idle' && !url) startUpload();
    if (status === 'complete') sendLink();
  });
  useEffect(() => handleStatusChange(transfer.status), [transfer.status]);

  return {
    url,
    progress: transfer.progress,
    error: transfer.error,
    hasSheetFailed,
    startUpload,
    sendLink,
    sendFile,
  };
}
