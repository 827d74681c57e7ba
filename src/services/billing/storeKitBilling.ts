import { type Entitlement, FREE_ENTITLEMENT, type PlanId } from '@/domain/billing/entitlement';
import type { Plan } from '@/domain/billing/plan';
import { createTrialPeriod, type TrialPeriod } from '@/domain/billing/trial';
import type {
  StoreKitModule,
  StoreKitProduct,
  StoreKitTransaction,
} from '@modules/store-billing/storeKitModule';

import { type Billing, StoreUnavailableError } from './billing';
import { findPlanId, getProduct, type ProductIds } from './products';

function getTrialPeriod(product: StoreKitProduct): TrialPeriod | null {
  const offer = product.introductoryOffer;
  return product.isEligibleForIntroOffer && offer?.isFreeTrial && offer.periodUnit !== null
    ? createTrialPeriod(offer.periodUnit, offer.periodValue)
    : null;
}

function buildPlan(id: PlanId, product: StoreKitProduct): Plan {
  return {
    id,
    displayPrice: product.displayPrice,
    priceAmount: product.price,
    currencyCode: product.currencyCode,
    trialPeriod: getTrialPeriod(product),
  };
}

/** A past expiration does not end access: StoreKit reports one during the billing grace period. */
function buildEntitlement(
  transactions: StoreKitTransaction[],
  productIds: ProductIds,
): Entitlement {
  for (const { productId, isVerified, isFreeTrial, expirationTimeMs } of transactions) {
    const plan = findPlanId(productIds, [productId]);
    if (isVerified && plan !== undefined) {
      const expiresAt = expirationTimeMs === null ? null : new Date(expirationTimeMs).toISOString();
      return { isPremium: true, plan, trialEndsAt: isFreeTrial ? expiresAt : null, expiresAt };
    }
  }
  return FREE_ENTITLEMENT;
}

export function createStoreKitBilling(storeKit: StoreKitModule, productIds: ProductIds): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    const transactions = await storeKit.getCurrentEntitlements();
    const entitlement = buildEntitlement(transactions, productIds);
    // Verification can fail for a genuine purchase, so a failure neither grants nor revokes access.
    if (!entitlement.isPremium && transactions.some(({ isVerified }) => !isVerified)) {
      throw new Error('StoreKit returned a current entitlement with isVerified=false');
    }
    return entitlement;
  }

  return {
    getEntitlement,

    async getPlans() {
      if (!storeKit.canMakePayments()) {
        throw new StoreUnavailableError('StoreKit reported canMakePayments=false');
      }
      const products = await storeKit.getProducts(Object.values(productIds));
      return {
        yearly: buildPlan('yearly', getProduct(products, productIds.yearly)),
        monthly: buildPlan('monthly', getProduct(products, productIds.monthly)),
      };
    },

    async purchase(planId) {
      const result = await storeKit.purchaseProduct(productIds[planId]);
      if (result.status !== 'success') {
        return { status: result.status === 'pending' ? 'pending' : 'canceled' };
      }
      const entitlement = buildEntitlement([result.transaction], productIds);
      if (!entitlement.isPremium) {
        throw new Error(`StoreKit did not verify the purchase of planId=${planId}`);
      }
      return { status: 'purchased', entitlement };
    },

    async restore() {
      // StoreKit usually has the purchase already, which spares the user the sign-in prompt.
      const entitlement = buildEntitlement(await storeKit.getCurrentEntitlements(), productIds);
      if (entitlement.isPremium) {
        return entitlement;
      }
      await storeKit.syncTransactions();
      return getEntitlement();
    },
  };
}
