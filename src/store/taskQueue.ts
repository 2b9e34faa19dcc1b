export type TaskQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in call order. A task must not await a later task of its own queue. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
