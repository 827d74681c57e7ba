import type { StoreApi } from 'zustand/vanilla';

import type { AnalyticsEvent } from '@/domain/analytics/analyticsEvent';
import type { AnalyticsSink } from '@/services/analytics/analyticsSink';

import type { SettingsState } from './settingsStore';

export type TrackEvent = (event: AnalyticsEvent) => void;

/** The switch is on the last onboarding step, so its default is not consent before that. */
function hasAnalyticsConsent({ settings }: SettingsState): boolean {
  return settings.hasCompletedOnboarding && settings.analyticsEnabled;
}

export function createAnalyticsTracker(
  analyticsSink: AnalyticsSink,
  settingsStore: StoreApi<SettingsState>,
): TrackEvent {
  settingsStore.subscribe((state) => {
    if (!hasAnalyticsConsent(state)) {
      analyticsSink.discardQueuedEvents();
    }
  });

  return (event) => {
    if (hasAnalyticsConsent(settingsStore.getState())) {
      analyticsSink.enqueueEvent(event);
    }
  };
}
