/**
 * Binary search for the first index below `length` at which `isBefore` is false, or `length` when
 * there is none. `isBefore` must be true at every earlier index and false at every later one.
 */
export function findPartitionIndex(length: number, isBefore: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
