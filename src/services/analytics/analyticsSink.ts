import type { AnalyticsEvent } from '@/domain/analytics/analyticsEvent';

/** Delivers events. Neither method throws. */
export interface AnalyticsSink {
  enqueueEvent: (event: AnalyticsEvent) => void;
  discardQueuedEvents: () => void;
}
