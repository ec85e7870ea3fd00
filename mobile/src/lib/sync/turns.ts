import type { Tabs } from "./ports";

/** Gives a function that runs its tasks one after another. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Value>(task: () => Promise<Value>) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}

/** Runs the task one at a time. Calls made during a run share the next one, so each sees a run that began after it. */
export function coalesce(task: () => Promise<void>) {
  const inTurn = createQueue();
  let next: Promise<void> | undefined;
  return () =>
    (next ??= inTurn(() => {
      next = undefined;
      return task();
    }));
}

/** The tabs of an app that is open only once. */
export function createSingleTab(): Tabs {
  const queues: Record<string, ReturnType<typeof createQueue>> = {};
  return {
    exclusively: (name, task) => (queues[name] ??= createQueue())(task),
    announce() {},
    listen: () => () => {},
  };
}
