import { useCallback } from 'react';
import { useRepositoryQuery } from './useRepositoryQuery.js';
import { useServices } from './useServices.js';

function createState(status, weld = null, isSaved = true) {
  return { status, weld, isSaved };
}

function createReadyState(repository, weld) {
  return createState('ready', weld, !repository.getUnsavedWelds().includes(weld));
}

/**
 * Opens a coupon, draft or not, and follows its changes.
 *
 * @returns {{ status: 'loading' | 'ready' | 'missing' | 'unreadable', weld: object | null, isSaved: boolean,
 *   retrySave: () => Promise<boolean>, reload: () => void }}
 *   `isSaved` is false after a failed save. `retrySave` resolves to whether it succeeded, and never rejects.
 */
export function useCoupon(couponId) {
  const { repository } = useServices();
  const queryState = useCallback(async () => {
    const weld = await repository.getWeld(couponId);
    return weld ? createReadyState(repository, weld) : createState('missing');
  }, [couponId, repository]);
  const { status, data, isStale, reload } = useRepositoryQuery(queryState);

  function getState() {
    if (status !== 'loading' && !isStale) return data ?? createState('unreadable');
    // A weld that is already in memory shows on the first render.
    const cachedWeld = repository.getCachedWeld(couponId);
    return cachedWeld ? createReadyState(repository, cachedWeld) : createState('loading');
  }

  const state = getState();

  async function retrySave() {
    const [outcome] = await Promise.allSettled([repository.saveWeld(state.weld)]);
    return outcome.status === 'fulfilled';
  }

  return { ...state, retrySave, reload };
}
