import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/stores/storesContext';

import { ActiveSubscription } from '../components/ActiveSubscription';
import { PremiumOffer } from '../components/PremiumOffer';
import { useEntitlementRefreshOnMount } from '../hooks/useEntitlementRefresh';

export function PremiumScreen(): ReactElement {
  const stores = useStores();
  const entitlement = useStore(stores.entitlement, (state) => state.entitlement);
  useEntitlementRefreshOnMount();
  useEffect(() => stores.trackEvent({ name: 'premiumOpened' }), [stores]);

  return entitlement.isPremium ? (
    <ActiveSubscription entitlement={entitlement} />
  ) : (
    <PremiumOffer />
  );
}
