import { forgetExpired } from "../auth/sessions";
import { makePictures } from "../documents/pictures-job";
import { readDocument } from "../readings/reading-job";
import type { Services } from "../services";
import { startWorker } from "./worker";

/** Starts the workers and the periodic upkeep, and returns a function that stops them. */
export async function startBackground(services: Services) {
  const { settings, database, queue, keeper, reader, pdfReader, log } = services;

  function every(seconds: number, task: () => Promise<unknown>) {
    let running: Promise<unknown> | undefined;
    const timer = setInterval(() => {
      running ??= task()
        .catch((err) => log.warn({ err }, "Upkeep failed and will run again"))
        .finally(() => (running = undefined));
    }, seconds * 1000);
    return async () => {
      clearInterval(timer);
      await running;
    };
  }

  const stops = [every(3, queue.reclaimExpired), every(10, keeper.sweep), every(600, () => forgetExpired(database))];
  if (database.embedded) {
    await queue.reclaimAll();
    await keeper.sweepAll();
    stops.push(every(300, database.embedded.maintain));
  }
  if (settings.runsJobs) {
    stops.push(
      startWorker(queue, "pdf-readings", (job, signal) => readDocument(services, pdfReader, job, signal), log),
      startWorker(queue, "photo-readings", (job, signal) => readDocument(services, reader, job, signal), log),
      startWorker(queue, "pictures", (job) => makePictures(services, job), log),
    );
  }
  return () => Promise.all(stops.map((stop) => stop()));
}
