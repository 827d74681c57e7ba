/** Defers `createValue` to the first call and caches its result, keeping work out of startup. */
export function createLazyGetter<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
