import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

import { type AnalyticsTracker, createAnalyticsTracker } from './analyticsTracker';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createProfilesStore, type ProfilesState } from './profilesStore';
import { createQuotaStore, type QuotaState } from './quotaStore';
import type { ScanDraftState } from './scanDraft/scanDraftState';
import { createScanDraftStore } from './scanDraft/scanDraftStore';
import type { ScansState } from './scans/scansState';
import { createScansStore } from './scans/scansStore';
import { createSettingsStore, type SettingsState } from './settingsStore';

export interface Stores extends AnalyticsTracker {
  settings: StoreApi<SettingsState>;
  profiles: StoreApi<ProfilesState>;
  quota: StoreApi<QuotaState>;
  entitlement: StoreApi<EntitlementState>;
  scans: StoreApi<ScansState>;
  scanDraft: StoreApi<ScanDraftState>;
}

export function createStores(services: Services): Stores {
  const settings = createSettingsStore(services);
  const { trackEvent, reportCrash } = createAnalyticsTracker(services.analyticsSink, settings);
  return {
    settings,
    profiles: createProfilesStore(services),
    quota: createQuotaStore(services),
    entitlement: createEntitlementStore(services),
    scans: createScansStore(services),
    scanDraft: createScanDraftStore(services, trackEvent),
    trackEvent,
    reportCrash,
  };
}

/** Loads what the first screen needs, which excludes the history. Rejects when a read fails. */
export async function loadStartupState(stores: Stores): Promise<void> {
  await Promise.all([
    stores.settings.getState().loadSettings(),
    stores.profiles.getState().loadProfiles(),
    stores.quota.getState().loadQuota(),
    stores.entitlement.getState().loadEntitlement(),
  ]);
}
