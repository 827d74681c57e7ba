import { StoreUnavailableError } from '../billing';
import { createPlayBilling } from '../playBilling';

const OK = { responseCode: 0 };
const USER_CANCELED = { responseCode: 1, purchases: [] };
const ITEM_ALREADY_OWNED = { responseCode: 7, purchases: [] };
const NETWORK_ERROR = { responseCode: 12, purchases: [] };

const RECURRING_PHASE = {
  formattedPrice: '￥3,800',
  priceAmountMicros: 3_800_000_000,
  priceCurrencyCode: 'JPY',
  billingPeriod: 'P1Y',
};
const FREE_PHASE = {
  ...RECURRING_PHASE,
  formattedPrice: '無料',
  priceAmountMicros: 0,
  billingPeriod: 'P1W',
};
const DISCOUNT_PHASE = { ...RECURRING_PHASE, priceAmountMicros: 1_000_000_000 };
const BASE_PLAN = { offerId: null, offerToken: 'base-token', pricingPhases: [RECURRING_PHASE] };

const PURCHASE = {
  productIds: ['premium_yearly'],
  purchaseToken: 'purchase-token',
  purchaseState: 1,
  purchaseTimeMs: Date.UTC(2027, 0, 9),
  isAcknowledged: false,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 2 };

let play;
let billing;

function setOffer(...introductoryPhases) {
  const pricingPhases = [...introductoryPhases, RECURRING_PHASE];
  const offers = [BASE_PLAN, { offerId: 'offer', offerToken: 'offer-token', pricingPhases }];
  play.queryProducts.mockImplementation(async (productIds) => ({
    ...OK,
    products: productIds.map((productId) => ({ productId, offers })),
  }));
}

function setOwnedPurchases(...purchases) {
  play.queryPurchases.mockResolvedValue({ ...OK, purchases });
}

beforeEach(() => {
  play = {
    startConnection: jest.fn(async () => OK),
    queryProducts: jest.fn(),
    launchPurchaseFlow: jest.fn(async () => ({ ...OK, purchases: [PURCHASE] })),
    queryPurchases: jest.fn(),
    acknowledgePurchase: jest.fn(async () => OK),
  };
  setOffer(FREE_PHASE);
  setOwnedPurchases();
  billing = createPlayBilling(play, { yearly: 'premium_yearly', monthly: 'premium_monthly' });
});

describe('getPlans', () => {
  it('takes the price from the recurring phase', async () => {
    expect((await billing.getPlans()).yearly).toMatchObject({
      displayPrice: '￥3,800',
      priceAmount: 3800,
      currencyCode: 'JPY',
    });
  });

  it.each([
    ['P3D', 3, 'day'],
    ['P1W', 7, 'day'],
    ['P4W2D', 30, 'day'],
    ['P1M', 1, 'month'],
    ['P1Y', 12, 'month'],
  ])('reads a trial of %s as %d %s', async (billingPeriod, count, unit) => {
    setOffer({ ...FREE_PHASE, billingPeriod });

    expect((await billing.getPlans()).yearly.trialPeriod).toEqual({ unit, count });
  });

  it('skips a trial whose length it cannot state', async () => {
    setOffer({ ...FREE_PHASE, billingPeriod: 'P1M3D' });

    expect((await billing.getPlans()).yearly.trialPeriod).toBeNull();
  });

  it.each([3, -2])(
    'reports the store as unavailable for response code %d',
    async (responseCode) => {
      play.startConnection.mockResolvedValue({ responseCode });

      await expect(billing.getPlans()).rejects.toThrow(StoreUnavailableError);
    },
  );
});

describe('purchase', () => {
  it.each([
    ['a free trial', 'offer-token', [FREE_PHASE]],
    ['a discount', 'base-token', [DISCOUNT_PHASE]],
    ['a free trial and then a discount', 'base-token', [FREE_PHASE, DISCOUNT_PHASE]],
  ])('with an offer of %s, buys %s', async (_description, expectedToken, phases) => {
    setOffer(...phases);

    await billing.purchase('yearly');

    expect(play.launchPurchaseFlow).toHaveBeenCalledWith('premium_yearly', expectedToken);
  });

  it('estimates the trial end from the purchase time', async () => {
    expect(await billing.purchase('yearly')).toEqual({
      status: 'purchased',
      entitlement: {
        isPremium: true,
        plan: 'yearly',
        trialEndsAt: '2027-01-16T00:00:00.000Z',
        expiresAt: null,
      },
    });
  });

  it('acknowledges the purchase', async () => {
    await billing.purchase('yearly');

    expect(play.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
  });

  it('grants a purchase whose acknowledgement fails', async () => {
    play.acknowledgePurchase.mockResolvedValue(NETWORK_ERROR);

    expect((await billing.purchase('yearly')).status).toBe('purchased');
  });

  it.each([
    ['canceled', USER_CANCELED],
    ['pending', { ...OK, purchases: [PENDING_PURCHASE] }],
  ])('reports a %s purchase', async (status, response) => {
    play.launchPurchaseFlow.mockResolvedValue(response);

    expect(await billing.purchase('yearly')).toEqual({ status });
  });

  it.each([
    ['responseCode=12', NETWORK_ERROR],
    ['no purchase', { ...OK, purchases: [] }],
  ])('rejects when the flow returns %s', async (expectedMessage, response) => {
    play.launchPurchaseFlow.mockResolvedValue(response);

    await expect(billing.purchase('yearly')).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['an active', PURCHASE],
    ['a pending', PENDING_PURCHASE],
  ])('does not sell a second plan beside %s one', async (_description, purchase) => {
    setOwnedPurchases(purchase);

    await billing.purchase('monthly');

    expect(play.launchPurchaseFlow).not.toHaveBeenCalled();
  });

  it('grants a subscription that the flow finds already owned', async () => {
    play.launchPurchaseFlow.mockImplementation(async () => {
      setOwnedPurchases(PURCHASE);
      return ITEM_ALREADY_OWNED;
    });

    expect((await billing.purchase('yearly')).status).toBe('purchased');
  });
});

describe.each(['getEntitlement', 'restore'])('%s', (methodName) => {
  it('reports the plan without dates', async () => {
    setOwnedPurchases({ ...PURCHASE, productIds: ['premium_monthly'] });

    expect(await billing[methodName]()).toEqual({
      isPremium: true,
      plan: 'monthly',
      trialEndsAt: null,
      expiresAt: null,
    });
  });

  it.each([
    ['a pending purchase', PENDING_PURCHASE],
    ['another product', { ...PURCHASE, productIds: ['other'] }],
  ])('grants nothing for %s', async (_description, purchase) => {
    setOwnedPurchases(purchase);

    expect((await billing[methodName]()).isPremium).toBe(false);
  });

  it('acknowledges only a completed purchase that is not yet acknowledged', async () => {
    setOwnedPurchases(
      { ...PENDING_PURCHASE, purchaseToken: 'pending' },
      { ...PURCHASE, purchaseToken: 'acknowledged', isAcknowledged: true },
      { ...PURCHASE, purchaseToken: 'completed' },
    );

    await billing[methodName]();

    expect(play.acknowledgePurchase.mock.calls).toEqual([['completed']]);
  });

  it('rejects after a failed query instead of reporting no purchase', async () => {
    play.queryPurchases.mockResolvedValue(NETWORK_ERROR);

    await expect(billing[methodName]()).rejects.toThrow('responseCode=12');
  });
});
