interface Remembered<Key, Value> {
  (key: Key): Value;
  knows(key: Key): boolean;
}

/** Computes each answer once. */
export function remember<Key, Value>(compute: (key: Key) => Value): Remembered<Key, Value> {
  const known = new Map<Key, Value>();
  function answer(key: Key): Value {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key) as Value;
  }
  answer.knows = (key: Key) => known.has(key);
  return answer;
}
