/** Runs `task` after every earlier task has settled, and returns its result. */
export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): EnqueueTask {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = queueTail.then(task);
    // The caller receives a rejection through `result`; the queue only waits for it.
    queueTail = Promise.allSettled([result]);
    return result;
  };
}
