/** Buys, restores and verifies Premium. A failed call never changes the entitlement. */
export function startPurchases({ adapters, store, dispatcher }) {
  const { billing } = adapters;
  let isPurchasing = false;

  /** Stores the billing response and returns `unlocked`, `pending` or `notOwned`. */
  function saveEntitlement({ isPending, ...entitlement }) {
    store.setState({ entitlement, isPurchasePending: isPending });
    if (entitlement.premium) {
      return 'unlocked';
    }
    return isPending ? 'pending' : 'notOwned';
  }

  /** Resolves like `saveEntitlement`, or to `cancelled` or `unavailable`. */
  async function requestEntitlement(sendRequest) {
    const wasPremium = store.getState().entitlement.premium;
    try {
      const response = await sendRequest();
      // A slow query must not revoke a purchase that completed in the meantime.
      const isOutdated = !wasPremium && store.getState().entitlement.premium;
      return isOutdated ? 'unlocked' : saveEntitlement(response);
    } catch (error) {
      return error.code === 'cancelled' ? 'cancelled' : 'unavailable';
    }
  }

  async function purchasePremium() {
    isPurchasing = true;
    const status = await requestEntitlement(() => billing.purchasePremium());
    isPurchasing = false;
    return status;
  }

  // The app also resumes when the purchase sheet closes.
  dispatcher.addEventHandler(['runtimeStarted', 'appResumed'], async () => {
    if (!isPurchasing) {
      await requestEntitlement(() => billing.getEntitlement());
    }
  });

  return {
    purchasePremium,
    restorePurchase: () => requestEntitlement(() => billing.restore()),
    /** Resolves to the formatted price, or null when billing is unavailable. */
    getPrice: () => billing.getPrice().catch(() => null),
  };
}
