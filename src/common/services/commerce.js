// No ad network or store is connected. docs/ads-and-billing.md has the contract for real adapters.

export const emptyAdGate = {
  loadInterstitial: async () => false,
  show: async () => {},
};

async function rejectAsUnavailable() {
  throw Object.assign(new Error('No store is connected to this build'), { kind: 'unavailable' });
}

export const unavailableBilling = {
  getPurchase: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
