import { formatPassCount } from '../../common/units/format.js';

export function hasPassesLeft({ completedPassCount, passCount }) {
  return completedPassCount < passCount;
}

/** "1 of 3 passes done" */
export function formatDraftProgress({ completedPassCount, passCount }) {
  return `${completedPassCount} of ${formatPassCount(passCount)} done`;
}
