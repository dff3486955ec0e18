type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A failed task rejects only its own promise. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/**
 * Runs one `task` at a time. Calls that arrive during a run share the next one, which takes the
 * `context` of the first of them, starts after all of them and therefore sees their changes.
 */
export function coalesceCalls<Context>(
  task: (context: Context) => Promise<void>
): (context: Context) => Promise<void> {
  const enqueueTask = createTaskQueue();
  let nextRun: Promise<void> | null = null;
  return (context) => {
    nextRun ??= enqueueTask(() => {
      nextRun = null;
      return task(context);
    });
    return nextRun;
  };
}
