import type { StoreApi } from 'zustand/vanilla';

import type { AnalyticsEvent } from '@/domain/analytics/analyticsEvent';
import { createCrashReport } from '@/domain/analytics/crashReport';
import type { AnalyticsSink } from '@/services/analytics/analyticsSink';

import type { SettingsState } from './settingsStore';

export type TrackEvent = (event: AnalyticsEvent) => void;

/** The only way to the analytics sink. Both functions do nothing without the user's consent. */
export interface AnalyticsTracker {
  trackEvent: TrackEvent;
  reportCrash: (thrownValue: unknown) => Promise<void>;
}

/** The switch is on the last onboarding step, so its default is not consent before that. */
function hasAnalyticsConsent({ settings }: SettingsState): boolean {
  return settings.hasCompletedOnboarding && settings.analyticsEnabled;
}

export function createAnalyticsTracker(
  analyticsSink: AnalyticsSink,
  settingsStore: StoreApi<SettingsState>,
): AnalyticsTracker {
  settingsStore.subscribe((state) => {
    if (!hasAnalyticsConsent(state)) {
      analyticsSink.discardQueuedEvents();
    }
  });

  return {
    trackEvent(event) {
      if (hasAnalyticsConsent(settingsStore.getState())) {
        analyticsSink.enqueueEvent(event);
      }
    },
    async reportCrash(thrownValue) {
      if (hasAnalyticsConsent(settingsStore.getState())) {
        await analyticsSink.sendCrashReport(createCrashReport(thrownValue));
      }
    },
  };
}
