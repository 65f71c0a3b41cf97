/** Does the work now, and answers as a native module would: by a promise, never by throwing. */
export function promised<Result>(work: () => Result): Promise<Result> {
  try {
    return Promise.resolve(work());
  } catch (cause) {
    // A native addon's errors come from outside Jest's sandbox, where they are no `Error`.
    return Promise.reject(new Error((cause as Error).message, { cause }));
  }
}
