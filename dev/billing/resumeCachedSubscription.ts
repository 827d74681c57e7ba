import { createEntitlementRepository } from '@/storage/entitlementRepository';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

import type { FakeBilling } from './fakeBilling';

/**
 * The fake's state is in memory. Without this call before launch, the first refresh would revoke a
 * subscription that was seeded, or purchased before a reload.
 */
export async function resumeCachedSubscription(
  billing: FakeBilling,
  storage: KeyValueStorage,
): Promise<void> {
  const entitlement = await createEntitlementRepository(storage).readRecord();
  if (entitlement?.isPremium) {
    billing.state.setState({ entitlement, trial: 'none' });
  }
}
