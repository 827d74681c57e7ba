import type * as z from 'zod/mini';

import type { KeyValueStorage } from './keyValueStorage';
import { decodeRecord, encodeRecord } from './recordFormat';

export interface CollectionItem {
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
  getKey: (record: CollectionItem) => string;
  /** Oldest first. */
  listKeys: () => Promise<string[]>;
  /** Returns the records in the order of `keys`. */
  readRecords: (keys: string[]) => Promise<ReadResult<Item>>;
  /** Oldest first. */
  readAllRecords: () => Promise<ReadResult<Item>>;
  writeRecords: (records: Item[]) => Promise<void>;
  deleteRecord: (record: CollectionItem) => Promise<void>;
  /** Moves each unreadable record out of the collection, to a key that keeps its content. */
  archiveUnreadableRecords: () => Promise<void>;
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

  /** Returns no element for an absent value, and null for an unreadable one. */
  function decodeValue(json: string | null): (Item | null)[] {
    return json === null ? [] : [decodeRecord(json, schema)];
  }

  /** AsyncStorage rejects a whole `multiGet` when one value cannot be read. */
  async function readEachKey(keys: string[], batchError: unknown): Promise<(Item | null)[]> {
    const results = await Promise.allSettled(keys.map((key) => storage.getItem(key)));
    if (results.every(({ status }) => status === 'rejected')) {
      throw batchError;
    }
    return results.flatMap((result) =>
      result.status === 'rejected' ? [null] : decodeValue(result.value),
    );
  }

  async function listKeys(): Promise<string[]> {
    const allKeys = await storage.getAllKeys();
    return allKeys.filter((key) => key.startsWith(keyPrefix)).sort();
  }

  async function readRecords(keys: string[]): Promise<ReadResult<Item>> {
    const decoded = await storage.multiGet(keys).then(
      (entries) => entries.flatMap((entry) => decodeValue(entry[1])),
      (error: unknown) => readEachKey(keys, error),
    );
    const records = decoded.filter((record) => record !== null);
    return { records, unreadableCount: decoded.length - records.length };
  }

  return {
    getKey,
    listKeys,
    readRecords,
    readAllRecords: async () => readRecords(await listKeys()),

    async writeRecords(records) {
      // AsyncStorage rejects an empty list.
      if (records.length > 0) {
        await storage.multiSet(records.map((record) => [getKey(record), encodeRecord(record)]));
      }
    },

    deleteRecord: (record) => storage.removeItem(getKey(record)),

    async archiveUnreadableRecords() {
      for (const [key, json] of await storage.multiGet(await listKeys())) {
        if (json !== null && decodeRecord(json, schema) === null) {
          await storage.setItem(`unreadable:${key}`, json);
          await storage.removeItem(key);
        }
      }
    },
  };
}
