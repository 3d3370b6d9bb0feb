/** Caches the result of `createValue` for as long as its argument is reachable. */
export function memoizeByInstance<Key extends object, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      value = createValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
