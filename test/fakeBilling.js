import { createNativeError } from '../dev/createNativeError';

const PURCHASE_ID = 'GPA.0000-0000-0000-00001';

export function createFakeBilling({ clock, systemUi }) {
  function assertOnline() {
    if (!billing.isOnline) {
      throw createNativeError('unavailable', 'The store is unreachable.');
    }
  }

  async function queryEntitlement() {
    assertOnline();
    const premium = billing.purchaseState === 'purchased';
    return {
      premium,
      purchaseId: premium ? PURCHASE_ID : null,
      verifiedAt: clock.getTime(),
      isPending: billing.purchaseState === 'pending',
    };
  }

  const billing = {
    isOnline: true,
    price: '$4.99',
    /** `purchased`, `cancelled`, `pending` or `refused`. */
    purchaseOutcome: 'purchased',
    /** What the store account owns: null, `pending` or `purchased`. */
    purchaseState: null,

    async getPrice() {
      assertOnline();
      return billing.price;
    },

    async purchasePremium() {
      assertOnline();
      if (billing.purchaseState === 'purchased') {
        return queryEntitlement();
      }
      const outcome =
        (await systemUi.openScreen('purchase', { price: billing.price })) ??
        billing.purchaseOutcome;
      if (outcome === 'cancelled') {
        throw createNativeError('cancelled', 'The user closed the sheet.');
      }
      if (outcome === 'refused') {
        throw createNativeError('unavailable', 'The payment was refused.');
      }
      billing.purchaseState = outcome;
      return queryEntitlement();
    },

    getEntitlement: queryEntitlement,

    restore: queryEntitlement,
  };
  return billing;
}
