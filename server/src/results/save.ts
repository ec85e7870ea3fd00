import { differsFromReading, resultIdForRow, type Save, type SavedRow } from "@lab-tracker/core";
import type { OwnerScope } from "../db/owners";
import { readRows } from "../readings/rows";
import { standingEdit } from "../records/edits";
import { liveRecord, selectRecords, withIds } from "../records/queries";
import type { WriteScope } from "../records/writes";

/** The server knows what the reader found, so it says which rows the user changed, and where each stands on the page. */
async function withProvenance(scope: OwnerScope, documentId: string, rows: SavedRow[]) {
  const readById = new Map((await readRows(scope, documentId)).map((row) => [row.id, row]));
  return rows.map((row) => {
    const read = readById.get(row.id);
    if (!read) return row;
    return {
      ...row,
      editedByUser: differsFromReading(row, read),
      specimen: row.specimen ?? read.specimen,
      page: row.page ?? read.page,
      box: row.box ?? read.box,
    };
  });
}

export async function save(scope: WriteScope, { profileId, documentId, eventDate, rows }: Save) {
  await liveRecord(scope, "profiles", profileId);
  await scope.run("saveResults", {
    profileId,
    documentId,
    rows: documentId ? await withProvenance(scope, documentId, rows) : rows,
    ...(documentId && eventDate && (await standingEdit(scope, "documents", documentId, { eventDate }))),
  });
}

/** What the rows have become, in their order. */
export async function savedRecords(scope: OwnerScope, rows: SavedRow[]) {
  const ids = rows.map((row) => resultIdForRow(row.id));
  const stored = await selectRecords(scope, "results", withIds("results", ...ids));
  const byId = new Map(stored.map((result) => [result.id, result]));
  const biomarkerIds = new Set(stored.map((result) => result.biomarkerId));
  return {
    results: [...new Set(ids)].flatMap((id) => byId.get(id) ?? []),
    biomarkers: await selectRecords(scope, "biomarkers", withIds("biomarkers", ...biomarkerIds)),
  };
}
