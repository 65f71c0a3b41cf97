type Enqueue = <Result>(task: () => Promise<Result> | Result) => Promise<Result>;

/** Runs tasks one at a time, in the order they came. A failure does not hold up the next. */
export function createQueue(): Enqueue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = Promise.allSettled([result]);
    return result;
  };
}
