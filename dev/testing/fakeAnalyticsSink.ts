import type { AnalyticsEvent } from '@/domain/analytics/analyticsEvent';
import type { AnalyticsSink } from '@/services/analytics/analyticsSink';

export interface FakeAnalyticsSink extends AnalyticsSink {
  queuedEvents: AnalyticsEvent[];
}

export function createFakeAnalyticsSink(): FakeAnalyticsSink {
  const sink: FakeAnalyticsSink = {
    queuedEvents: [],
    enqueueEvent(event) {
      sink.queuedEvents.push(event);
    },
    sendCrashReport: async () => undefined,
    discardQueuedEvents() {
      sink.queuedEvents = [];
    },
  };
  return sink;
}
