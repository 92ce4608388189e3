import { useState } from 'react';
import { formatDateTime, formatJointTitle } from '../../common/couponLabels.js';
import { formatCount } from '../../common/units/format.js';
import { useServices } from '../../hooks/useServices.js';
import { ConfirmSheet } from '../ConfirmSheet.js';

const FAILURE_TEXTS = {
  title: "Couldn't delete it",
  message: "Your phone's storage didn't respond, so nothing was changed.",
  confirmLabel: 'Try again',
};

function describeDeletion(coupon) {
  if (!coupon) return 'It will be removed from this phone and from your records.';
  const summary = `${formatJointTitle(coupon)} · Grade ${coupon.grade} · ${formatDateTime(coupon.createdAt)}`;
  const effect = coupon.received
    ? 'The sender keeps their copy.'
    : 'It will no longer count toward your records.';
  return `${summary}\n${effect}`;
}

function getConfirmationTexts(coupon) {
  if (coupon?.isDraft) {
    const passes = formatCount(coupon.completedPassCount, 'finished pass', 'finished passes');
    return {
      title: 'Discard this weld?',
      message: `Its ${passes} will be lost. This can't be undone.`,
      confirmLabel: 'Discard weld',
    };
  }
  return {
    title: 'Delete this coupon?',
    message: `${describeDeletion(coupon)} This can't be undone.`,
    confirmLabel: 'Delete coupon',
  };
}

/** Confirms and performs the deletion of a coupon or draft. `coupon` is absent when it cannot be read. */
export function DeleteCouponSheet({ isVisible, couponId, coupon, onClose, onDeleted }) {
  const { repository } = useServices();
  const [isDeleting, setIsDeleting] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function closeSheet() {
    setHasFailed(false);
    onClose();
  }

  async function deleteCoupon() {
    // The button still takes taps while the sheet fades out.
    if (isDeleting || !isVisible) return;
    setIsDeleting(true);
    try {
      await repository.deleteCoupon(couponId);
      closeSheet();
      onDeleted?.();
    } catch {
      setHasFailed(true);
    } finally {
      setIsDeleting(false);
    }
  }

  return (
    <ConfirmSheet
      {...(hasFailed ? FAILURE_TEXTS : getConfirmationTexts(coupon))}
      isVisible={isVisible}
      cancelLabel="Keep it"
      onConfirm={deleteCoupon}
      onCancel={closeSheet}
    />
  );
}
