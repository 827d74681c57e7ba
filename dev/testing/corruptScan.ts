import type { MemoryStorage } from './memoryStorage';

export const CORRUPT_SCAN_KEY = 'scan:2026-12-01T00:00:00.000Z:corrupt';
export const CORRUPT_SCAN_JSON = '{"formatVersion":1,"data":{"imageFileNames":["corrupt.jpg"],"raw';

export function addCorruptScan(storage: MemoryStorage): void {
  storage.entries.set(CORRUPT_SCAN_KEY, CORRUPT_SCAN_JSON);
}
