import axios from 'axios';
import Constants from 'expo-constants';
import debounce from 'lodash.debounce';
import { Platform } from 'react-native';

import type { AnalyticsSink } from './analyticsSink';
import {
  createCrashRecord,
  createEventRecord,
  createExportRequest,
  type LogRecord,
} from './otlpLogs';

const BATCH_DELAY_MS = 10_000;
/** Short, because a fatal error ends the app only after its report has been sent. */
const REQUEST_TIMEOUT_MS = 3000;

/** Posts to an OpenTelemetry collector's `logsUrl`. Without one, nothing is sent. */
export function createOtlpAnalyticsSink(logsUrl: string | undefined): AnalyticsSink {
  const resource = {
    'service.name': 'label-mikke',
    'service.version': Constants.expoConfig?.version ?? 'unknown',
    'os.name': Platform.OS,
  };
  const queuedRecords: LogRecord[] = [];

  async function sendRecords(records: LogRecord[]): Promise<void> {
    if (logsUrl === undefined) {
      return;
    }
    try {
      await axios.post(logsUrl, createExportRequest(resource, records), {
        timeout: REQUEST_TIMEOUT_MS,
        withCredentials: false,
      });
    } catch {
      // The records are dropped: a failing collector must not affect the app.
    }
  }

  const scheduleBatch = debounce(() => sendRecords(queuedRecords.splice(0)), BATCH_DELAY_MS, {
    maxWait: BATCH_DELAY_MS,
  });

  return {
    enqueueEvent(event) {
      queuedRecords.push(createEventRecord(event));
      void scheduleBatch();
    },
    discardQueuedEvents() {
      scheduleBatch.cancel();
      queuedRecords.length = 0;
    },
    sendCrashReport: (report) => sendRecords([createCrashRecord(report)]),
  };
}
