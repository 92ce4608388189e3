import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { recordPurchase, REMOVE_ADS_PRODUCT_ID } from '../../common/store/settingsSlice.js';
import { useServices } from '../../hooks/useServices.js';

/** While a purchase is pending, asks the store again at launch and on each return to the foreground. */
export function usePendingPurchaseCheck() {
  const { appState, billing } = useServices();
  const dispatch = useDispatch();
  const isPending = useSelector((state) => state.settings.purchase.state === 'pending');

  useEffect(() => {
    if (!isPending) return undefined;
    async function checkPurchase() {
      const { state } = await billing.getPurchase(REMOVE_ADS_PRODUCT_ID).catch(() => ({ state: 'pending' }));
      if (state !== 'pending') dispatch(recordPurchase(state));
    }
    checkPurchase();
    return appState.subscribe((isActive) => isActive && checkPurchase());
  }, [appState, billing, dispatch, isPending]);
}
