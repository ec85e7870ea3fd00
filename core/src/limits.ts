export const MAX_PAGES = 10;
export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;
export const MAX_ROWS_PER_SAVE = 2000;
export const FREE_READINGS_PER_MONTH = 5;

/** Why a report of this size is refused, or null when it fits. */
export function uploadRefusal({ sizeBytes = 0, pageCount = 0 }: { sizeBytes?: number; pageCount?: number }) {
  if (sizeBytes > MAX_UPLOAD_BYTES) return `A report can be at most ${MAX_UPLOAD_BYTES / 1024 / 1024} MB.`;
  if (pageCount > MAX_PAGES) return `A report can have at most ${MAX_PAGES} pages. This one has ${pageCount}.`;
  return null;
}
