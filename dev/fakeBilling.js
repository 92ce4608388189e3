import { createSwitches } from './switches.js';

function createBillingError(kind) {
  return Object.assign(new Error(`The fake store is set to "${kind}"`), { kind });
}

/**
 * A store account in memory. `purchaseState` is `none`, `pending` or `owned`, and `buyOutcome` is
 * `owned`, `pending`, `cancelled` or `failed`.
 */
export function createFakeBilling() {
  const switches = createSwitches({ purchaseState: 'none', buyOutcome: 'owned', isAvailable: true });

  async function getPurchase() {
    const { isAvailable, purchaseState } = switches.getValues();
    if (!isAvailable) throw createBillingError('unavailable');
    return { state: purchaseState };
  }

  async function buy() {
    const { isAvailable, buyOutcome } = switches.getValues();
    if (!isAvailable) throw createBillingError('unavailable');
    if (buyOutcome === 'failed') throw createBillingError('failed');
    if (buyOutcome !== 'cancelled') switches.setValues({ purchaseState: buyOutcome });
    return getPurchase();
  }

  return { getPurchase, buy, restore: getPurchase, switches };
}
