import type { Log } from "../log";
import { LEASE_SECONDS, type Job, type JobQueue, type QueueName } from "./queue";

/** Resolves when there is nothing more to do for the job. Rejects to have it tried again later. */
export type Handler = (job: Job, signal: AbortSignal) => Promise<void>;

/** How soon a job that another process queued is noticed. */
const POLL_MS = 400;

/**
 * Runs a queue's jobs one at a time, and returns a function that stops it.
 * pg-boss's own worker cannot renew a lease or stop a job, and ends the process if the database is down as one finishes.
 */
export function startWorker(queue: JobQueue, name: QueueName, handle: Handler, log: Log) {
  let stopped = false;
  let woken = false;
  let running: AbortController | undefined;
  let endWait = () => {};
  const wake = () => {
    woken = true;
    endWait();
  };

  async function run(job: Job) {
    const controller = (running = new AbortController());
    const { signal } = controller;
    const renew = () =>
      queue.renew(job).then(
        (isOurs) => isOurs || controller.abort(),
        (err) => log.warn({ err, queue: name }, "A job's lease could not be renewed"),
      );
    const heartbeat = setInterval(renew, (LEASE_SECONDS * 1000) / 6);
    queue.events.on("cancelled", renew);
    try {
      if (stopped) controller.abort();
      log.info({ queue: name, job: job.id }, "Job started");
      await handle(job, signal);
      await queue.finish(job);
      log.info({ queue: name, job: job.id }, "Job finished");
    } catch (err) {
      if (!signal.aborted) log.warn({ err, queue: name, job: job.id }, "A job will be tried again");
      if (await queue.renew(job)) await queue.retryLater(job);
    } finally {
      clearInterval(heartbeat);
      queue.events.off("cancelled", renew);
    }
  }

  async function runNext() {
    woken = false;
    const job = await queue.take(name);
    if (job) return run(job);
    if (woken) return;
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, POLL_MS);
      endWait = () => resolve(clearTimeout(timer));
    });
  }

  async function loop() {
    while (!stopped) await runNext().catch((err) => log.warn({ err, queue: name }, "The queue is out of reach"));
  }

  queue.events.on(name, wake);
  const finished = loop();

  return async () => {
    stopped = true;
    running?.abort();
    wake();
    await finished;
  };
}
