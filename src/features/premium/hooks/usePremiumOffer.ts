import { useState } from 'react';

import { playHaptic } from '@/device/haptics';
import type { PlanId } from '@/domain/billing/entitlement';
import type { Plan } from '@/domain/billing/plan';
import { getFirstBillingDate } from '@/domain/billing/trial';
import { useCurrentMinute } from '@/hooks/useClock';

import { type BillingActions, useBillingActions } from './useBillingActions';
import { type PlansState, usePlans } from './usePlans';

interface PremiumOfferState extends BillingActions {
  plansState: PlansState;
  reloadPlans: () => void;
  /** Null until the plans have loaded. */
  selectedPlan: Plan | null;
  selectPlan: (planId: PlanId) => void;
  /** Null without a free trial. */
  firstBillingDate: Date | null;
}

export function usePremiumOffer(): PremiumOfferState {
  const billingActions = useBillingActions();
  const { plansState, reloadPlans } = usePlans();
  const now = useCurrentMinute();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const selectedPlan = plansState.status === 'loaded' ? plansState.plans[selectedPlanId] : null;
  const trialPeriod = selectedPlan?.trialPeriod ?? null;

  return {
    ...billingActions,
    plansState,
    reloadPlans,
    selectedPlan,
    firstBillingDate: trialPeriod && getFirstBillingDate(now, trialPeriod),
    selectPlan(planId) {
      playHaptic('selection');
      setSelectedPlanId(planId);
    },
  };
}
