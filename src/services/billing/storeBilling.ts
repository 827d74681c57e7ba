import { findPlayBillingModule } from '@modules/store-billing/playBillingModule';
import { findStoreKitModule } from '@modules/store-billing/storeKitModule';

import { type Billing, StoreUnavailableError } from './billing';
import { createPlayBilling } from './playBilling';
import type { ProductIds } from './products';
import { createStoreKitBilling } from './storeKitBilling';

async function rejectRequest(): Promise<never> {
  throw new StoreUnavailableError('This build has neither StoreKitBilling nor PlayBilling');
}

/** A build contains the native module of its own platform only. */
export function createStoreBilling(productIds: ProductIds): Billing {
  const storeKitModule = findStoreKitModule();
  if (storeKitModule !== null) {
    return createStoreKitBilling(storeKitModule, productIds);
  }
  const playBillingModule = findPlayBillingModule();
  if (playBillingModule !== null) {
    return createPlayBilling(playBillingModule, productIds);
  }
  return {
    getPlans: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    getEntitlement: rejectRequest,
  };
}
