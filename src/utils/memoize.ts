/** Calls `computeValue` once per key, and keeps every result. */
export function memoize<Key, Value extends object>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return key => {
    let value = values.get(key);
    if (value === undefined) {
      value = computeValue(key);
      values.set(key, value);
    }
    return value;
  };
}
