export function getOrCreate<Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  createValue: (key: Key) => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = createValue(key);
    cache.set(key, value);
  }
  return value;
}
