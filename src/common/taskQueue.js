/** Returns `enqueueTask(task)`, which calls `task` once every earlier task has settled and returns its result. */
export function createTaskQueue() {
  let queueTail = Promise.resolve();
  return function enqueueTask(task) {
    const result = queueTail.then(() => task());
    queueTail = Promise.allSettled([result]);
    return result;
  };
}
