/** For the value of a context that has no sensible default. */
export function provided<Value>(value: Value | null): Value {
  if (value === null) throw new Error('A hook was used outside of its provider.');
  return value;
}
