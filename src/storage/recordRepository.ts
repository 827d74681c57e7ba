import type * as z from 'zod/mini';

import type { KeyValueStorage } from './keyValueStorage';
import { decodeRecord, encodeRecord } from './recordFormat';

/** One record under a fixed key. Both methods reject when the storage fails. */
export interface RecordRepository<Data> {
  /** Resolves to null when the record is absent or unreadable. */
  readRecord: () => Promise<Data | null>;
  /** First copies an unreadable record to a key of its own, so that its content is never lost. */
  writeRecord: (data: Data) => Promise<void>;
}

export function createRecordRepository<Data>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodMiniType<Data>,
): RecordRepository<Data> {
  return {
    async readRecord() {
      const json = await storage.getItem(key);
      return json === null ? null : decodeRecord(json, schema);
    },

    async writeRecord(data) {
      const previousJson = await storage.getItem(key);
      if (previousJson !== null && decodeRecord(previousJson, schema) === null) {
        await storage.setItem(`unreadable:${key}:${new Date().toISOString()}`, previousJson);
      }
      await storage.setItem(key, encodeRecord(data));
    },
  };
}
