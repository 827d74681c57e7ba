import { type Entitlement, FREE_ENTITLEMENT, type PlanId } from '@/domain/billing/entitlement';
import { getFirstBillingDate, type TrialPeriod } from '@/domain/billing/trial';
import {
  PLAY_PURCHASE_STATES,
  PLAY_RESPONSE_CODES,
  type PlayBillingModule,
  type PlayPurchase,
  type PlayResponse,
} from '@modules/store-billing/playBillingModule';

import { type Billing, type PurchaseResult, StoreUnavailableError } from './billing';
import { type PlanOffer, selectPlanOffer } from './playOffers';
import { findPlanId, getProduct, type ProductIds } from './products';

const UNAVAILABLE_RESPONSE_CODES = [
  PLAY_RESPONSE_CODES.billingUnavailable,
  PLAY_RESPONSE_CODES.featureNotSupported,
];

function requireSuccess<Response extends PlayResponse>(response: Response): Response {
  const { responseCode } = response;
  if (responseCode === PLAY_RESPONSE_CODES.ok) {
    return response;
  }
  const message = `Google Play returned responseCode=${responseCode}`;
  throw UNAVAILABLE_RESPONSE_CODES.includes(responseCode)
    ? new StoreUnavailableError(message)
    : new Error(message);
}

function isPurchased({ purchaseState }: PlayPurchase): boolean {
  return purchaseState === PLAY_PURCHASE_STATES.purchased;
}

function isPending({ purchaseState }: PlayPurchase): boolean {
  return purchaseState === PLAY_PURCHASE_STATES.pending;
}

export function createPlayBilling(play: PlayBillingModule, productIds: ProductIds): Billing {
  /** The connection drops whenever the Play Store updates or is stopped, so each request renews it. */
  async function sendRequest<Response extends PlayResponse>(
    request: () => Promise<Response>,
  ): Promise<Response> {
    requireSuccess(await play.startConnection());
    return requireSuccess(await request());
  }

  async function queryPlanOffers(): Promise<Record<PlanId, PlanOffer>> {
    const { products } = await sendRequest(() => play.queryProducts(Object.values(productIds)));
    return {
      yearly: selectPlanOffer('yearly', getProduct(products, productIds.yearly)),
      monthly: selectPlanOffer('monthly', getProduct(products, productIds.monthly)),
    };
  }

  /** Google refunds a purchase that is not acknowledged in 3 days. Each query retries a failure. */
  async function acknowledgePurchases(purchases: PlayPurchase[]): Promise<void> {
    await Promise.allSettled(
      purchases
        .filter((purchase) => isPurchased(purchase) && !purchase.isAcknowledged)
        .map(({ purchaseToken }) => sendRequest(() => play.acknowledgePurchase(purchaseToken))),
    );
  }

  /**
   * Returns null when `purchases` has no subscription to a plan. A purchase carries neither its offer
   * nor its expiry, so `trialEndsAt` is estimated from `trialPeriod`, known only in the purchase flow.
   */
  async function processPurchases(
    purchases: PlayPurchase[],
    trialPeriod: TrialPeriod | null,
  ): Promise<PurchaseResult | null> {
    const subscriptions = purchases.flatMap((purchase) => {
      const plan = findPlanId(productIds, purchase.productIds);
      return plan === undefined ? [] : [{ ...purchase, plan }];
    });
    await acknowledgePurchases(subscriptions);

    const activeSubscription = subscriptions.find(isPurchased);
    if (activeSubscription === undefined) {
      return subscriptions.some(isPending) ? { status: 'pending' } : null;
    }
    const { plan, purchaseTimeMs } = activeSubscription;
    const trialEndsAt =
      trialPeriod && getFirstBillingDate(new Date(purchaseTimeMs), trialPeriod).toISOString();
    return {
      status: 'purchased',
      entitlement: { isPremium: true, plan, trialEndsAt, expiresAt: null },
    };
  }

  async function findExistingPurchase(): Promise<PurchaseResult | null> {
    const { purchases } = await sendRequest(() => play.queryPurchases());
    return processPurchases(purchases, null);
  }

  async function launchPurchaseFlow(planId: PlanId): Promise<PurchaseResult | null> {
    // Queried again, because stale product details make the flow fail.
    const { plan, offerToken } = (await queryPlanOffers())[planId];
    const response = await play.launchPurchaseFlow(productIds[planId], offerToken);
    switch (response.responseCode) {
      case PLAY_RESPONSE_CODES.userCanceled:
        return { status: 'canceled' };
      case PLAY_RESPONSE_CODES.itemAlreadyOwned:
        return findExistingPurchase();
      default:
        return processPurchases(requireSuccess(response).purchases, plan.trialPeriod);
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    const result = await findExistingPurchase();
    return result?.status === 'purchased' ? result.entitlement : FREE_ENTITLEMENT;
  }

  return {
    getEntitlement,
    restore: getEntitlement,

    async getPlans() {
      const { yearly, monthly } = await queryPlanOffers();
      return { yearly: yearly.plan, monthly: monthly.plan };
    },

    async purchase(planId) {
      // The plans are separate products, so Google Play would sell the second beside the first.
      const result = (await findExistingPurchase()) ?? (await launchPurchaseFlow(planId));
      if (result === null) {
        throw new Error(`Google Play returned no purchase for planId=${planId}`);
      }
      return result;
    },
  };
}
