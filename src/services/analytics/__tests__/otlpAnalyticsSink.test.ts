import axios from 'axios';

import { createOtlpAnalyticsSink } from '../otlpAnalyticsSink';

const LOGS_URL = 'https://collector.example/v1/logs';
const CRASH_REPORT = {
  errorClass: 'TypeError',
  stackFrames: [{ functionName: 'App', line: 1, column: 20 }],
};

const transport = jest.fn();

function getSentRecords(requestIndex = 0) {
  return JSON.parse(transport.mock.calls[requestIndex][0].data).resourceLogs[0].scopeLogs[0]
    .logRecords;
}

function waitForBatch() {
  return jest.advanceTimersByTimeAsync(10_000);
}

beforeEach(() => {
  jest.setSystemTime(1_800_000_000_000);
  axios.defaults.adapter = transport.mockResolvedValue({ status: 200 });
});

it('sends an event as an OTLP log record', async () => {
  createOtlpAnalyticsSink(LOGS_URL).enqueueEvent({
    name: 'scanAnalyzed',
    source: 'camera',
    photoCount: 2,
    usedAi: false,
  });
  await waitForBatch();

  expect(getSentRecords()).toEqual([
    {
      timeUnixNano: '1800000000000000000',
      severityNumber: 9,
      body: { stringValue: 'scanAnalyzed' },
      attributes: [
        { key: 'source', value: { stringValue: 'camera' } },
        { key: 'photoCount', value: { intValue: '2' } },
        { key: 'usedAi', value: { boolValue: false } },
      ],
    },
  ]);
});

it('sends the events of ten seconds in one request', async () => {
  const sink = createOtlpAnalyticsSink(LOGS_URL);

  sink.enqueueEvent({ name: 'premiumOpened' });
  sink.enqueueEvent({ name: 'dictionaryOpened' });
  await waitForBatch();

  expect(getSentRecords()).toHaveLength(2);
});

it('never sends a discarded event', async () => {
  const sink = createOtlpAnalyticsSink(LOGS_URL);

  sink.enqueueEvent({ name: 'premiumOpened' });
  sink.discardQueuedEvents();
  sink.enqueueEvent({ name: 'dictionaryOpened' });
  await waitForBatch();

  expect(getSentRecords().map(({ body }) => body.stringValue)).toEqual(['dictionaryOpened']);
});

it('sends a crash report at once', async () => {
  await createOtlpAnalyticsSink(LOGS_URL).sendCrashReport(CRASH_REPORT);

  expect(getSentRecords()[0].attributes).toEqual([
    { key: 'exception.type', value: { stringValue: 'TypeError' } },
    { key: 'exception.stacktrace', value: { stringValue: 'at App (bundle:1:20)' } },
  ]);
});

it('sends no cookie', async () => {
  await createOtlpAnalyticsSink(LOGS_URL).sendCrashReport(CRASH_REPORT);

  expect(transport.mock.calls[0][0].withCredentials).toBe(false);
});

it('sends nothing without a collector', async () => {
  const sink = createOtlpAnalyticsSink(undefined);

  sink.enqueueEvent({ name: 'premiumOpened' });
  await sink.sendCrashReport(CRASH_REPORT);
  await waitForBatch();

  expect(transport).not.toHaveBeenCalled();
});

it('resolves when the collector fails', async () => {
  transport.mockRejectedValue(new Error('Network Error'));

  await expect(
    createOtlpAnalyticsSink(LOGS_URL).sendCrashReport(CRASH_REPORT),
  ).resolves.toBeUndefined();
});
