import { analyse } from "./analyse";
import { loadPages } from "./pages";
import type { Reading, ReadOptions } from "./types";

/** Reads a report in this process, with no limit on time or memory. `createReader` runs it in one that has both. */
export async function readReport(
  files: Uint8Array[],
  { locale, onPage }: Omit<ReadOptions, "signal">,
): Promise<Reading> {
  const { pages, unreadPages } = await loadPages(files, { onPage });
  return { ...analyse(pages, { locale }), pageCount: pages.length + unreadPages.length, unreadPages };
}
