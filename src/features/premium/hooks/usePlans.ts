import { useEffect, useState } from 'react';

import { checkIsOffline } from '@/device/connectivity';
import type { Plans } from '@/domain/billing/plan';
import { type Billing, StoreUnavailableError } from '@/services/billing/billing';
import { useServices } from '@/services/servicesContext';

export type PlansErrorReason = 'offline' | 'storeUnavailable' | 'failed';

export type PlansState =
  | { status: 'loading' }
  | { status: 'failed'; reason: PlansErrorReason }
  | { status: 'loaded'; plans: Plans };

async function loadPlans(billing: Billing): Promise<PlansState> {
  try {
    return (await checkIsOffline())
      ? { status: 'failed', reason: 'offline' }
      : { status: 'loaded', plans: await billing.getPlans() };
  } catch (error) {
    const reason = error instanceof StoreUnavailableError ? 'storeUnavailable' : 'failed';
    return { status: 'failed', reason };
  }
}

export function usePlans(): { plansState: PlansState; reloadPlans: () => void } {
  const { billing } = useServices();
  const [plansState, setPlansState] = useState<PlansState>({ status: 'loading' });
  const isLoading = plansState.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      void loadPlans(billing).then(setPlansState);
    }
  }, [billing, isLoading]);

  return { plansState, reloadPlans: () => setPlansState({ status: 'loading' }) };
}
