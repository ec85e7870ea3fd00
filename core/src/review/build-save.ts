import { differsFromReading } from "../measurement";
import type { HealthDocument } from "../records";
import type { Save } from "../schemas";
import type { ReviewRow } from "./rows";

export interface SaveTarget {
  profileId: string;
  document?: Pick<HealthDocument, "id" | "savedAt">;
  /** A date that the user chose for the document. */
  eventDate?: string;
}

export function buildSave(
  rows: ReviewRow[],
  { profileId, document, eventDate }: SaveTarget,
  newId: () => string,
): Save {
  const freshIds = new Map<string, string>();
  function freshIdFor(seriesKey: string) {
    if (!freshIds.has(seriesKey)) freshIds.set(seriesKey, newId());
    return freshIds.get(seriesKey);
  }

  // A corrected match is remembered as an alias at once. Last in line, it cannot refile a row that showed another.
  const isCorrected = (row: ReviewRow) => Number(row.typed.biomarkerId !== null && row.read !== null);

  return {
    profileId,
    documentId: document?.id ?? null,
    eventDate,
    rows: rows
      .filter((row) => row.include)
      .sort((a, b) => isCorrected(a) - isCorrected(b))
      .map(({ id, read, typed, test, measurement, takenOn, biomarker, seriesKey }) => {
        const saved = { ...measurement, name: test.name, takenOn };
        return {
          ...saved,
          // A result's id derives from its row's and never comes back once deleted, so a reopened row needs another.
          id: read && document?.savedAt ? newId() : id,
          specimen: test.specimen,
          biomarkerId: biomarker?.id ?? freshIdFor(seriesKey),
          asNew: !biomarker && typed.asNew,
          editedByUser: !read || differsFromReading(saved, read),
          page: read?.page ?? null,
          box: read?.box ?? null,
        };
      }),
  };
}
