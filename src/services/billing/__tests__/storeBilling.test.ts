import { requireOptionalNativeModule } from 'expo';

import { StoreUnavailableError } from '../billing';
import { createStoreBilling } from '../storeBilling';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function createBilling(nativeModules) {
  jest
    .mocked(requireOptionalNativeModule)
    .mockImplementation((name) => nativeModules[name] ?? null);
  return createStoreBilling({ yearly: 'premium_yearly', monthly: 'premium_monthly' });
}

it('uses StoreKit in a build that has its module', async () => {
  const purchaseProduct = jest.fn(async () => ({ status: 'pending' }));

  await createBilling({ StoreKitBilling: { purchaseProduct } }).purchase('monthly');

  expect(purchaseProduct).toHaveBeenCalledWith('premium_monthly');
});

it('uses Play Billing in a build that has its module', async () => {
  const billing = createBilling({
    PlayBilling: { startConnection: async () => ({ responseCode: 6 }) },
  });

  await expect(billing.getPlans()).rejects.toThrow('Google Play returned responseCode=6');
});

it.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  'rejects %s in a build without a billing module',
  async (methodName) => {
    await expect(createBilling({})[methodName]('yearly')).rejects.toThrow(StoreUnavailableError);
  },
);
