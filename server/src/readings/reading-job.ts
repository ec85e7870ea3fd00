import { ReaderError, type Reading, type ReportReader } from "@lab-tracker/reader";
import { and, eq, inArray } from "drizzle-orm";
import type { OwnerScope } from "../db/owners";
import { documents } from "../db/schema";
import { loadFiles, readableKeys, updateDocument } from "../documents/queries";
import type { Job } from "../jobs/queue";
import type { Services } from "../services";
import { BEING_READ, giveBackReadings } from "./quota";
import { addRows } from "./rows";

/** With the queue's growing delays, this rides out some minutes of a part being down. */
const MAX_TRIES = 8;

// A broken text layer can hold characters that PostgreSQL cannot store.
const storable = (reading: Reading): Reading =>
  JSON.parse(JSON.stringify(reading), (_, value) =>
    typeof value === "string" ? value.replace(/[\0\p{Cs}]/gu, "") : value,
  );

async function fail(scope: OwnerScope, documentId: string, extractionError: string) {
  await giveBackReadings(scope, [documentId]);
  await updateDocument(scope, documentId, { extractionStatus: "failed", extractionError });
}

async function finish(scope: OwnerScope, documentId: string, reading: Reading) {
  const { rows, date, dateDoubt, patientName, pageCount, unreadPages } = reading;
  const found = { reportDate: date, reportDateDoubt: dateDoubt, patientName, pagesRead: pageCount, unreadPages };
  if (rows.length === 0) await fail(scope, documentId, "No lab results were found in this document.");
  await addRows(scope, documentId, rows);
  await updateDocument(scope, documentId, { ...found, extractionStatus: rows.length > 0 ? "review" : "failed" });
}

/** Holds no transaction while it reads. */
export async function readDocument(
  { owners, store, log }: Services,
  reader: ReportReader,
  job: Job,
  signal: AbortSignal,
) {
  const { ownerId, documentId, attempt } = job.data;
  const isCurrent = and(
    eq(documents.id, documentId),
    eq(documents.readingAttempt, attempt),
    inArray(documents.extractionStatus, BEING_READ),
  );

  /** Does nothing once the document is deleted, has new files, or was finished by another worker. */
  const whileCurrent = <Outcome>(work: (scope: OwnerScope, locale: string) => Promise<Outcome>) =>
    owners.write(ownerId, async (scope) => {
      const [current] = await scope.db.select({ locale: documents.readingLocale }).from(documents).where(isCurrent);
      return current && work(scope, current.locale);
    });

  if (job.retryCount >= MAX_TRIES) {
    return whileCurrent((scope) => fail(scope, documentId, "The server could not finish reading this report."));
  }
  const started = await whileCurrent(async (scope, locale) => {
    await updateDocument(scope, documentId, { extractionStatus: "processing", pagesRead: 0 });
    return { locale, keys: await readableKeys(scope, documentId) };
  });
  if (!started) return;

  let progress: Promise<unknown> = Promise.resolve();
  function onPage(pagesRead: number, pageCount: number) {
    if (pagesRead === pageCount) return;
    progress = progress
      .then(() => whileCurrent((scope) => updateDocument(scope, documentId, { pagesRead })))
      .catch((err) => log.warn({ err }, "A reading's progress could not be stored"));
  }

  try {
    const files = await loadFiles(store, started.keys);
    const reading = await reader.read(files, { locale: started.locale, signal, onPage });
    await whileCurrent((scope) => finish(scope, documentId, storable(reading)));
  } catch (error) {
    if (signal.aborted || !(error instanceof ReaderError)) throw error;
    log.warn({ code: error.code, job: job.id }, "A report could not be read");
    await whileCurrent((scope) => fail(scope, documentId, error.message));
  } finally {
    await progress;
  }
}
