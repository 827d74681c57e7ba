import type { KeyValueStorage } from '@/storage/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** Replace these to inject failures. */
  shouldFailRead: () => boolean;
  shouldFailWrite: (key: string) => boolean;
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));

  function assertReadable(): void {
    if (storage.shouldFailRead()) {
      throw new Error('Injected read failure');
    }
  }

  function assertWritable(key: string): void {
    if (storage.shouldFailWrite(key)) {
      throw new Error(`Injected write failure for key=${key}`);
    }
  }

  const storage: MemoryStorage = {
    entries,
    shouldFailRead: () => false,
    shouldFailWrite: () => false,
    async getItem(key) {
      assertReadable();
      return entries.get(key) ?? null;
    },
    async getAllKeys() {
      assertReadable();
      return [...entries.keys()];
    },
    async multiGet(keys) {
      assertReadable();
      return keys.map((key) => [key, entries.get(key) ?? null] as const);
    },
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async multiSet(newEntries) {
      for (const [key, value] of newEntries) {
        assertWritable(key);
        entries.set(key, value);
      }
    },
    async removeItem(key) {
      assertWritable(key);
      entries.delete(key);
    },
  };
  return storage;
}
