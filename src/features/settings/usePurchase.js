import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { recordPurchase, REMOVE_ADS_PRODUCT_ID } from '../../common/store/settingsSlice.js';
import { useServices } from '../../hooks/useServices.js';
import { useSettings } from '../../hooks/useSettings.js';

function getFailureOutcome(error) {
  return error.kind === 'unavailable' ? 'unavailable' : 'failed';
}

/**
 * Buys or restores "Remove ads". `outcome` is null, `unavailable`, `failed`, `restored` or
 * `nothing_to_restore`. The stored purchase changes only when the store answers.
 */
export function usePurchase() {
  const { billing } = useServices();
  const dispatch = useDispatch();
  const { purchase } = useSettings();
  const [activeRequest, setActiveRequest] = useState(null);
  const [outcome, setOutcome] = useState(null);

  // Shows that the store is unavailable before the user tries to buy.
  useEffect(() => {
    billing.getPurchase(REMOVE_ADS_PRODUCT_ID).catch(() => setOutcome('unavailable'));
  }, [billing]);

  async function runRequest(requestName, sendRequest, outcomesByState) {
    setActiveRequest(requestName);
    setOutcome(null);
    try {
      const { state } = await sendRequest();
      dispatch(recordPurchase(state));
      setOutcome(outcomesByState[state] ?? null);
    } catch (error) {
      setOutcome(getFailureOutcome(error));
    } finally {
      setActiveRequest(null);
    }
  }

  return {
    purchaseState: purchase.state,
    activeRequest,
    outcome,
    buyProduct: () => runRequest('buy', () => billing.buy(REMOVE_ADS_PRODUCT_ID), {}),
    restoreProduct: () =>
      runRequest('restore', () => billing.restore(), { owned: 'restored', none: 'nothing_to_restore' }),
  };
}
