// Node holds a timer without a delay back for a millisecond. RxDB sets some twenty in a row to close
// a database, and those waits would be a fifth of the tests' time.

const { setTimeout: setDelayed, clearTimeout: clearDelayed } = globalThis;
const prompt = new WeakSet();

globalThis.setTimeout = (callback, delayMs, ...args) => {
  if (delayMs) return setDelayed(callback, delayMs, ...args);
  const timer = setImmediate(callback, ...args);
  prompt.add(timer);
  return timer;
};

globalThis.clearTimeout = (timer) => (prompt.has(timer) ? clearImmediate : clearDelayed)(timer);
