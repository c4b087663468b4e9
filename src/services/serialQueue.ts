type Enqueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs each `task` after the previous one has resolved or rejected. */
export function createSerialQueue(): Enqueue {
  let previousResult: Promise<unknown> = Promise.resolve();
  return task => {
    const result = previousResult.then(task, task);
    previousResult = result;
    return result;
  };
}
