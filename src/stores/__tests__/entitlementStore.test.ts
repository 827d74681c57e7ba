import { setImmediate as flushPromises } from 'node:timers/promises';

import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement';
import { createFakeBilling } from '@dev/billing/fakeBilling';
import { createDeferred } from '@dev/testing/deferred';
import { createMemoryStorage } from '@dev/testing/memoryStorage';

import { createEntitlementStore } from '../entitlementStore';

const YEARLY = { isPremium: true, plan: 'yearly', trialEndsAt: null, expiresAt: null };

let services;
let store;

beforeEach(() => {
  services = { keyValueStorage: createMemoryStorage(), billing: createFakeBilling() };
  store = createEntitlementStore(services);
});

afterEach(() => jest.useRealTimers());

/** Returns a function that resolves the refresh's request and waits for it to finish. */
function startSlowRefresh() {
  const response = createDeferred();
  jest.spyOn(services.billing, 'getEntitlement').mockReturnValueOnce(response.promise);
  const refresh = store.getState().refreshEntitlement();
  return (entitlement) => {
    response.resolve(entitlement);
    return refresh;
  };
}

it('records when the store last answered', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T00:41:00Z') });

  await store.getState().refreshEntitlement();

  expect(store.getState().entitlement.checkedAt).toBe('2027-01-09T00:41:00.000Z');
});

it('caches a purchase for the next launch', async () => {
  await store.getState().purchasePlan('monthly');
  await flushPromises();

  const relaunchedStore = createEntitlementStore(services);
  await relaunchedStore.getState().loadEntitlement();

  expect(relaunchedStore.getState().entitlement).toMatchObject({
    isPremium: true,
    plan: 'monthly',
  });
});

it('grants a purchase that cannot be cached', async () => {
  services.keyValueStorage.shouldFailWrite = () => true;

  await store.getState().purchasePlan('yearly');
  await flushPromises();

  expect(store.getState().entitlement.isPremium).toBe(true);
});

it.each(['refreshEntitlement', 'restorePurchases'])(
  'keeps the cached entitlement when %s fails',
  async (actionName) => {
    await store.getState().purchasePlan('yearly');
    services.billing.state.setState({ mode: 'failing' });

    await store.getState()[actionName]();

    expect(store.getState().entitlement.isPremium).toBe(true);
  },
);

it('stops waiting for a pending purchase after a day', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T00:41:00Z') });
  services.billing.state.setState({ purchaseOutcome: 'pending' });
  await store.getState().purchasePlan('yearly');

  jest.setSystemTime(new Date('2027-01-10T00:41:00Z'));
  await store.getState().refreshEntitlement();

  expect(store.getState().hasPendingPurchase).toBe(false);
});

describe('a slow refresh', () => {
  it('does not overwrite a later purchase', async () => {
    const resolveRefresh = startSlowRefresh();
    await store.getState().purchasePlan('yearly');

    await resolveRefresh(FREE_ENTITLEMENT);

    expect(store.getState().entitlement.isPremium).toBe(true);
  });

  it('does not overwrite the purchase during which it started', async () => {
    const purchase = store.getState().purchasePlan('yearly');
    const resolveRefresh = startSlowRefresh();
    await purchase;

    await resolveRefresh(FREE_ENTITLEMENT);

    expect(store.getState().entitlement.isPremium).toBe(true);
  });

  it('does not overwrite a later restore', async () => {
    services.billing.purchaseOnAnotherDevice('yearly');
    const resolveRefresh = startSlowRefresh();
    await store.getState().restorePurchases();

    await resolveRefresh(FREE_ENTITLEMENT);

    expect(store.getState().entitlement.isPremium).toBe(true);
  });

  it('does not overwrite a later refresh', async () => {
    const resolveFirstRefresh = startSlowRefresh();
    const resolveSecondRefresh = startSlowRefresh();
    await resolveSecondRefresh(YEARLY);

    await resolveFirstRefresh(FREE_ENTITLEMENT);

    expect(store.getState().entitlement.isPremium).toBe(true);
  });

  it('applies while a later refresh is still pending', async () => {
    const resolveFirstRefresh = startSlowRefresh();
    startSlowRefresh();

    await resolveFirstRefresh(YEARLY);

    expect(store.getState().entitlement.isPremium).toBe(true);
  });
});
