export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Each task starts in a microtask after the previous one settles. */
export function createSerialQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    return result;
  };
}
