import { StoreUnavailableError } from '../billing';
import { createStoreKitBilling } from '../storeKitBilling';

const FREE_WEEK = { isFreeTrial: true, periodUnit: 'week', periodValue: 1 };
const YEARLY_PRODUCT = {
  productId: 'premium_yearly',
  displayPrice: '¥3,800',
  price: 3800,
  currencyCode: 'JPY',
  introductoryOffer: FREE_WEEK,
  isEligibleForIntroOffer: true,
};
const MONTHLY_PRODUCT = {
  ...YEARLY_PRODUCT,
  productId: 'premium_monthly',
  displayPrice: '¥480',
  price: 480,
};
const TRANSACTION = {
  productId: 'premium_yearly',
  isVerified: true,
  isFreeTrial: false,
  expirationTimeMs: Date.UTC(2027, 0, 16),
};

let storeKit;
let billing;

beforeEach(() => {
  storeKit = {
    canMakePayments: jest.fn(() => true),
    getProducts: jest.fn(async () => [MONTHLY_PRODUCT, YEARLY_PRODUCT]),
    purchaseProduct: jest.fn(),
    getCurrentEntitlements: jest.fn(async () => []),
    syncTransactions: jest.fn(async () => undefined),
  };
  billing = createStoreKitBilling(storeKit, {
    yearly: 'premium_yearly',
    monthly: 'premium_monthly',
  });
});

describe('getPlans', () => {
  it('matches products to plans by id', async () => {
    const trialPeriod = { unit: 'day', count: 7 };

    expect(await billing.getPlans()).toEqual({
      yearly: {
        id: 'yearly',
        displayPrice: '¥3,800',
        priceAmount: 3800,
        currencyCode: 'JPY',
        trialPeriod,
      },
      monthly: {
        id: 'monthly',
        displayPrice: '¥480',
        priceAmount: 480,
        currencyCode: 'JPY',
        trialPeriod,
      },
    });
  });

  it.each([
    ['the user is not eligible', { isEligibleForIntroOffer: false }],
    ['the product has no offer', { introductoryOffer: null }],
    ['the offer is a discount', { introductoryOffer: { ...FREE_WEEK, isFreeTrial: false } }],
    ['the unit is unknown', { introductoryOffer: { ...FREE_WEEK, periodUnit: null } }],
  ])('promises no trial when %s', async (_description, changes) => {
    storeKit.getProducts.mockResolvedValue([MONTHLY_PRODUCT, { ...YEARLY_PRODUCT, ...changes }]);

    expect((await billing.getPlans()).yearly.trialPeriod).toBeNull();
  });

  it('names a product that the store omits', async () => {
    storeKit.getProducts.mockResolvedValue([YEARLY_PRODUCT]);

    await expect(billing.getPlans()).rejects.toThrow('productId=premium_monthly');
  });

  it('reports the store as unavailable when purchases are restricted', async () => {
    storeKit.canMakePayments.mockReturnValue(false);

    await expect(billing.getPlans()).rejects.toThrow(StoreUnavailableError);
  });
});

describe('purchase', () => {
  it('ends a free trial at the expiration of its transaction', async () => {
    const transaction = { ...TRANSACTION, isFreeTrial: true };
    storeKit.purchaseProduct.mockResolvedValue({ status: 'success', transaction });

    expect(await billing.purchase('yearly')).toEqual({
      status: 'purchased',
      entitlement: {
        isPremium: true,
        plan: 'yearly',
        trialEndsAt: '2027-01-16T00:00:00.000Z',
        expiresAt: '2027-01-16T00:00:00.000Z',
      },
    });
  });

  it.each([
    ['pending', 'pending'],
    ['userCancelled', 'canceled'],
  ])('reports %s as %s', async (storeKitStatus, status) => {
    storeKit.purchaseProduct.mockResolvedValue({ status: storeKitStatus });

    expect(await billing.purchase('yearly')).toEqual({ status });
  });

  it('rejects an unverified transaction', async () => {
    const transaction = { ...TRANSACTION, isVerified: false };
    storeKit.purchaseProduct.mockResolvedValue({ status: 'success', transaction });

    await expect(billing.purchase('yearly')).rejects.toThrow('did not verify');
  });
});

describe('getEntitlement', () => {
  it('keeps access past the expiration, during the grace period', async () => {
    storeKit.getCurrentEntitlements.mockResolvedValue([
      { ...TRANSACTION, expirationTimeMs: Date.UTC(2020, 0, 1) },
    ]);

    expect(await billing.getEntitlement()).toEqual({
      isPremium: true,
      plan: 'yearly',
      trialEndsAt: null,
      expiresAt: '2020-01-01T00:00:00.000Z',
    });
  });

  it.each([
    ['no transaction', []],
    ['another product', [{ ...TRANSACTION, productId: 'other' }]],
  ])('grants nothing for %s', async (_description, transactions) => {
    storeKit.getCurrentEntitlements.mockResolvedValue(transactions);

    expect((await billing.getEntitlement()).isPremium).toBe(false);
  });

  it('rejects for an unverified transaction instead of reporting no purchase', async () => {
    storeKit.getCurrentEntitlements.mockResolvedValue([{ ...TRANSACTION, isVerified: false }]);

    await expect(billing.getEntitlement()).rejects.toThrow('isVerified=false');
  });
});

describe('restore', () => {
  it.each([
    ['absent', []],
    ['unverified', [{ ...TRANSACTION, isVerified: false }]],
  ])('finds a purchase that is %s before the sync', async (_description, transactions) => {
    storeKit.getCurrentEntitlements.mockResolvedValue(transactions);
    storeKit.syncTransactions.mockImplementation(async () => {
      storeKit.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);
    });

    expect((await billing.restore()).isPremium).toBe(true);
  });

  it('does not ask for a sign-in when the device has the purchase', async () => {
    storeKit.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);

    await billing.restore();

    expect(storeKit.syncTransactions).not.toHaveBeenCalled();
  });

  it('rejects after a failed sync instead of reporting no purchase', async () => {
    storeKit.syncTransactions.mockRejectedValue(new Error('userCancelled'));

    await expect(billing.restore()).rejects.toThrow('userCancelled');
  });
});
