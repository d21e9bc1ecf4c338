import { flushMicrotasks } from '../../../dev/flushMicrotasks';
import { suspendNextCall } from '../../../test/runtime/adapterControls';
import {
  restartTestRuntime,
  startTestRuntime,
} from '../../../test/startTestRuntime';

describe('buying', () => {
  it.each([
    [{ purchaseOutcome: 'purchased' }, 'unlocked', true],
    [{ purchaseOutcome: 'pending' }, 'pending', false],
    [{ purchaseOutcome: 'cancelled' }, 'cancelled', false],
    [{ purchaseOutcome: 'refused' }, 'unavailable', false],
    [{ isOnline: false }, 'unavailable', false],
  ])(
    'with %j resolves to %s',
    async (billingFields, expectedStatus, expectedPremium) => {
      const { adapters, services, store } = await startTestRuntime();
      Object.assign(adapters.billing, billingFields);

      expect(await services.purchases.purchasePremium()).toBe(expectedStatus);
      expect(store.getState().entitlement.premium).toBe(expectedPremium);
    },
  );

  it('unlocks on resume once a pending payment has completed', async () => {
    const { adapters, services, store } = await startTestRuntime();
    adapters.billing.purchaseOutcome = 'pending';
    await services.purchases.purchasePremium();

    adapters.billing.purchaseState = 'purchased';
    await adapters.appLifecycle.resumeApp();

    expect(store.getState()).toMatchObject({
      entitlement: { premium: true },
      isPurchasePending: false,
    });
  });

  it('is not undone by an earlier query that resolves later', async () => {
    const { adapters, services, store } = await startTestRuntime();
    const resolveQuery = suspendNextCall(adapters.billing, 'getEntitlement');
    await adapters.appLifecycle.resumeApp();
    await services.purchases.purchasePremium();

    adapters.billing.purchaseState = null;
    await resolveQuery();

    expect(store.getState().entitlement.premium).toBe(true);
  });
});

it.each([
  [{ purchaseState: 'purchased' }, 'unlocked'],
  [{ purchaseState: 'pending' }, 'pending'],
  [{ purchaseState: null }, 'notOwned'],
  [{ isOnline: false }, 'unavailable'],
])(
  'restoring with %j resolves to %s',
  async (billingFields, expectedStatus) => {
    const { adapters, services } = await startTestRuntime();
    Object.assign(adapters.billing, billingFields);

    expect(await services.purchases.restorePurchase()).toBe(expectedStatus);
  },
);

it('keeps a purchase across an offline restart', async () => {
  const { adapters, services } = await startTestRuntime();
  await services.purchases.purchasePremium();
  await flushMicrotasks();
  adapters.billing.isOnline = false;

  const { store } = await restartTestRuntime(adapters);

  expect(store.getState().entitlement.premium).toBe(true);
});

it('revokes a refunded purchase', async () => {
  const { adapters, store } = await startTestRuntime({ premium: true });
  adapters.billing.purchaseState = null;

  await adapters.appLifecycle.resumeApp();

  expect(store.getState().entitlement.premium).toBe(false);
});

it.each([
  [true, '$4.99'],
  [false, null],
])(
  'with isOnline %s resolves the price to %s',
  async (isOnline, expectedPrice) => {
    const { adapters, services } = await startTestRuntime();
    adapters.billing.isOnline = isOnline;

    expect(await services.purchases.getPrice()).toBe(expectedPrice);
  },
);
