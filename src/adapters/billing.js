import { NativeModules } from 'react-native';

const { ThrumBilling } = NativeModules;

/** `purchase` is `{ purchaseId, isPending }`, or null when the product is not owned. */
function createEntitlement(purchase) {
  const premium = purchase !== null && !purchase.isPending;
  return {
    premium,
    purchaseId: premium ? purchase.purchaseId : null,
    verifiedAt: Date.now(),
    isPending: purchase?.isPending ?? false,
  };
}

async function queryEntitlement() {
  return createEntitlement(await ThrumBilling.queryPurchase());
}

/** A rejection has `code` `cancelled` when the user closed the sheet, else `unavailable`. */
export const billing = {
  /** Resolves to the store's formatted price. */
  getPrice: () => ThrumBilling.getPrice(),

  purchasePremium: async () =>
    createEntitlement(await ThrumBilling.purchasePremium()),

  getEntitlement: queryEntitlement,

  // Google Play has no restore call: the query covers the signed-in account.
  restore: queryEntitlement,
};
