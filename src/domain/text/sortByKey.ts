function compareKeys(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Sorts by the code units of each item's key, which it computes once. */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ item }) => item);
}
