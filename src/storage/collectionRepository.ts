import type * as z from 'zod/mini';

import type { KeyValueStorage } from './keyValueStorage';
import { decodeRecord, encodeRecord } from './recordFormat';

interface CollectionItem {
  id: string;
  createdAt: string;
}

interface ReadResult<Item> {
  records: Item[];
  /** Unreadable records stay in the storage untouched. */
  unreadableCount: number;
}

/** Records with one key each, so that a corrupt one hides no other. Methods reject when the storage fails. */
export interface CollectionRepository<Item extends CollectionItem> {
  /** Oldest first. */
  listKeys: () => Promise<string[]>;
  /** Returns the records in the order of `keys`. */
  readRecords: (keys: string[]) => Promise<ReadResult<Item>>;
  writeRecords: (records: Item[]) => Promise<void>;
  deleteRecord: (record: CollectionItem) => Promise<void>;
}

export function createCollectionRepository<Item extends CollectionItem>(
  storage: KeyValueStorage,
  collectionName: string,
  schema: z.ZodMiniType<Item>,
): CollectionRepository<Item> {
  const keyPrefix = `${collectionName}:`;

  function getKey({ createdAt, id }: CollectionItem): string {
    return `${keyPrefix}${createdAt}:${id}`;
  }

  return {
    async listKeys() {
      const allKeys = await storage.getAllKeys();
      return allKeys.filter((key) => key.startsWith(keyPrefix)).sort();
    },

    async readRecords(keys) {
      const entries = await storage.multiGet(keys);
      const decoded = entries.flatMap(([, json]) =>
        json === null ? [] : [decodeRecord(json, schema)],
      );
      const records = decoded.filter((record) => record !== null);
      return { records, unreadableCount: decoded.length - records.length };
    },

    async writeRecords(records) {
      // AsyncStorage rejects an empty list.
      if (records.length > 0) {
        await storage.multiSet(records.map((record) => [getKey(record), encodeRecord(record)]));
      }
    },

    deleteRecord: (record) => storage.removeItem(getKey(record)),
  };
}
