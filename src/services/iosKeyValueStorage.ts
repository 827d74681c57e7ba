import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/storage/keyValueStorage';

/** `RCTInlineValueThreshold` in AsyncStorage's iOS module. */
const MAX_INLINE_VALUE_LENGTH = 1024;

/** JSON parsers ignore the trailing spaces. */
function padJson(json: string): string {
  return json.padEnd(MAX_INLINE_VALUE_LENGTH + 1);
}

/**
 * On iOS, AsyncStorage keeps every short value in one manifest file, which it parses at startup and
 * rewrites at each write: 10 MB with 10,000 scans. A padded value gets a file of its own.
 */
export const iosKeyValueStorage: KeyValueStorage = {
  ...AsyncStorage,
  setItem: (key, json) => AsyncStorage.setItem(key, padJson(json)),
  multiSet: (entries) => AsyncStorage.multiSet(entries.map(([key, json]) => [key, padJson(json)])),
};
