import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Tracks retries of a failed save. With `shouldConfirmLeave`, an attempt to leave the screen while the weld
 * is not stored is held back, and `isConfirmingLeave` becomes true.
 */
export function useSaveRetry({ isSaved, retrySave }, shouldConfirmLeave) {
  const navigation = useNavigation();
  const [retryStatus, setRetryStatus] = useState('idle');
  const [leaveAction, setLeaveAction] = useState(null);
  // `isSaved` follows a successful retry only after the next render.
  const hasRetrySucceededRef = useRef(false);

  usePreventRemove(shouldConfirmLeave && !isSaved, ({ data: { action } }) => {
    if (hasRetrySucceededRef.current) navigation.dispatch(action);
    else setLeaveAction(action);
  });

  /** Resolves to whether the weld is stored. */
  async function ensureSaved() {
    if (isSaved) return true;
    setRetryStatus('saving');
    hasRetrySucceededRef.current = await retrySave();
    setRetryStatus(hasRetrySucceededRef.current ? 'idle' : 'failed');
    return hasRetrySucceededRef.current;
  }

  return {
    retryStatus,
    ensureSaved,
    isConfirmingLeave: leaveAction !== null,
    confirmLeave() {
      setLeaveAction(null);
      navigation.dispatch(leaveAction);
    },
    cancelLeave: () => setLeaveAction(null),
  };
}
