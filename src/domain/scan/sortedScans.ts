import { findPartitionIndex } from '@/domain/findPartitionIndex';

import type { Scan } from './scan';

function isNewer(first: Scan, second: Scan): boolean {
  return first.createdAt === second.createdAt
    ? first.id > second.id
    : first.createdAt > second.createdAt;
}

/** Returns the index that `scan` has, or would have, in `scans`. */
function findSortedIndex(scans: readonly Scan[], scan: Scan): number {
  return findPartitionIndex(scans.length, (index) => {
    const other = scans[index];
    return other !== undefined && isNewer(other, scan);
  });
}

/** Returns `scans`, which is sorted newest first, with each of `newScans` inserted or replaced. */
export function upsertScans(scans: readonly Scan[], newScans: readonly Scan[]): Scan[] {
  const result = scans.slice();
  for (const scan of newScans) {
    const index = findSortedIndex(result, scan);
    result.splice(index, result[index]?.id === scan.id ? 1 : 0, scan);
  }
  return result;
}
