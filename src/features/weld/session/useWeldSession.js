import { useEffect, useLayoutEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { PREPARATION_PHASES } from '../../../common/store/weldSlice.js';
import { getSurface } from '../../../common/tracking/torch/grip.js';
import { useServices } from '../../../hooks/useServices.js';
import { useTracker } from '../../../hooks/useTracker.js';
import { useWeldFeedback } from '../feedback/useWeldFeedback.js';
import { createWeldSession } from './weldSession.js';

function useKeepAwake(isActive) {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isActive) return undefined;
    const reportError = (error) => console.warn('Cannot change the keep-awake lock', error);
    keepAwake.acquireLock().catch(reportError);
    return () => {
      keepAwake.releaseLock().catch(reportError);
    };
  }, [isActive, keepAwake]);
}

/** Opens a weld session, and connects it to the phone's sensors, speaker and screen while `isActive`. */
export function useWeldSession({ setup, storedWeld, isActive }) {
  const store = useStore();
  const services = useServices();
  const isFocusLocked = useSelector(({ weld }) => !['closed', ...PREPARATION_PHASES].includes(weld.phase));
  const tracking = useTracker({ surface: getSurface(setup), isActive, isFocusLocked });
  const { tracker, feed } = tracking;

  const [session] = useState(() => createWeldSession({ store, services, tracker, setup, storedWeld }));
  useLayoutEffect(() => session.openSession(), [session]);
  useEffect(() => feed.subscribe(session.addTrackerState), [feed, session]);
  useWeldFeedback(session, isActive);
  useKeepAwake(isActive);
  return { session, tracking };
}
