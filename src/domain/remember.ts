interface Memory<Key, Value> {
  has: (key: Key) => boolean;
  get: (key: Key) => Value | undefined;
  set: (key: Key, value: Value) => unknown;
}

/** Computes each answer once. */
export function remember<Key, Value>(
  compute: (key: Key) => Value,
  known: Memory<Key, Value> = new Map(),
): (key: Key) => Value {
  return (key) => {
    let value = known.get(key);
    if (value === undefined && !known.has(key)) known.set(key, (value = compute(key)));
    return value as Value;
  };
}

/** The same, but an answer goes when nothing else holds its key. */
export function rememberWhileKept<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  return remember(compute, new WeakMap<Key, Value>());
}
