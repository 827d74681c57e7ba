import type { AnalyticsEvent } from '@/domain/analytics/analyticsEvent';
import type { CrashReport } from '@/domain/analytics/crashReport';

/** Delivers usage and crash data. No method throws or rejects. */
export interface AnalyticsSink {
  enqueueEvent: (event: AnalyticsEvent) => void;
  discardQueuedEvents: () => void;
  /** Sends at once, and resolves within seconds whether or not the report arrived. */
  sendCrashReport: (report: CrashReport) => Promise<void>;
}
