import { ReadingProcess, type Limits } from "./process/reading-process";
import type { ReportReader } from "./types";

export { ReaderError, type ReaderErrorCode } from "./errors";
export type { PagePicture, Reading, ReadOptions, ReportFacts, ReportReader } from "./types";

export type ReaderOptions = Partial<Limits>;

export interface WarmableReader extends ReportReader {
  /** Starts the reading process ahead of a report. The OCR models are loaded too, unless `ocr` is false. */
  warm(options?: { ocr?: boolean }): Promise<void>;
}

/** Reads one report at a time, on up to two cores, in a child process with limits on its time and memory. */
export function createReader({
  timeLimitMs = 45_000,
  memoryLimitBytes = 1.2e9,
  idleMs = 120_000,
}: ReaderOptions = {}): WarmableReader {
  const limits = { timeLimitMs, memoryLimitBytes, idleMs };
  const [reading, checking] = [new ReadingProcess(limits), new ReadingProcess(limits)];
  return {
    inspect: (files) => checking.run({ task: "inspect", args: [files] }),
    unlock: (pdf, password) => checking.run({ task: "unlock", args: [pdf, password] }),
    pictures: (files) => reading.run({ task: "pictures", args: [files] }),
    read: (files, { locale, ...watching }) => reading.run({ task: "read", args: [files, locale] }, watching),
    warm: ({ ocr = true } = {}) => reading.run({ task: "warm", args: [ocr] }),
    close: async () => void (await Promise.all([reading.close(), checking.close()])),
  };
}
