/** The JSON encoding of OTLP logs: https://opentelemetry.io/docs/specs/otlp/#json-protobuf-encoding */
import type { AnalyticsEvent } from '@/domain/analytics/analyticsEvent';
import type { CrashReport } from '@/domain/analytics/crashReport';

type AttributeValues = Record<string, string | number | boolean>;

type AnyValue = { stringValue: string } | { intValue: string } | { boolValue: boolean };

interface KeyValue {
  key: string;
  value: AnyValue;
}

export interface LogRecord {
  timeUnixNano: string;
  severityNumber: number;
  body: AnyValue;
  attributes: KeyValue[];
}

interface ExportLogsRequest {
  resourceLogs: {
    resource: { attributes: KeyValue[] };
    scopeLogs: { logRecords: LogRecord[] }[];
  }[];
}

const SEVERITY_INFO = 9;
const SEVERITY_ERROR = 17;

function toAnyValue(value: string | number | boolean): AnyValue {
  switch (typeof value) {
    case 'string':
      return { stringValue: value };
    case 'number':
      return { intValue: String(value) };
    case 'boolean':
      return { boolValue: value };
  }
}

function toKeyValues(values: AttributeValues): KeyValue[] {
  return Object.entries(values).map(([key, value]) => ({ key, value: toAnyValue(value) }));
}

function createLogRecord(name: string, severityNumber: number, values: AttributeValues): LogRecord {
  return {
    timeUnixNano: `${Date.now()}000000`,
    severityNumber,
    body: toAnyValue(name),
    attributes: toKeyValues(values),
  };
}

export function createEventRecord({ name, ...fields }: AnalyticsEvent): LogRecord {
  return createLogRecord(name, SEVERITY_INFO, fields);
}

export function createCrashRecord({ errorClass, stackFrames }: CrashReport): LogRecord {
  return createLogRecord('crash', SEVERITY_ERROR, {
    'exception.type': errorClass,
    'exception.stacktrace': stackFrames
      .map(({ functionName, line, column }) => `at ${functionName} (bundle:${line}:${column})`)
      .join('\n'),
  });
}

export function createExportRequest(
  resource: AttributeValues,
  logRecords: LogRecord[],
): ExportLogsRequest {
  return {
    resourceLogs: [
      { resource: { attributes: toKeyValues(resource) }, scopeLogs: [{ logRecords }] },
    ],
  };
}
