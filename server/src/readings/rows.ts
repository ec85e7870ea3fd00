import { randomUUID } from "node:crypto";
import { createMatcher, type DocumentWithRows, type HealthDocument, type ReadRow } from "@lab-tracker/core";
import { eq, getTableColumns } from "drizzle-orm";
import { insertAll } from "../db/bulk";
import type { OwnerScope } from "../db/owners";
import { extractedRows } from "../db/schema";
import { listRecords } from "../records/queries";

const { ownerId, position, ...ROW_COLUMNS } = getTableColumns(extractedRows);
export { ROW_COLUMNS };

const ofDocument = (documentId: string) => eq(extractedRows.documentId, documentId);

/** One document's rows, or all of the account's, in the order in which they were printed. */
export const readRows = ({ db }: OwnerScope, documentId?: string) =>
  db
    .select(ROW_COLUMNS)
    .from(extractedRows)
    .where(documentId ? ofDocument(documentId) : undefined)
    .orderBy(ownerId, extractedRows.documentId, position);

export const hasRows = async ({ db }: OwnerScope, documentId: string) =>
  (await db.$count(extractedRows, ofDocument(documentId))) > 0;

export const removeRows = ({ db }: OwnerScope, documentId: string) =>
  db.delete(extractedRows).where(ofDocument(documentId));

export function addRows({ db }: OwnerScope, documentId: string, rows: ReadRow[]) {
  const placed = rows.map((row, index) => ({ ...row, id: randomUUID(), documentId, position: index }));
  return insertAll(db, extractedRows, [...Object.keys(ROW_COLUMNS), "position"], placed);
}

/** Rows are matched against the profile's biomarkers as they are now, after any move, merge or rename. */
export async function withRows(scope: OwnerScope, document: HealthDocument): Promise<DocumentWithRows> {
  const rows = await readRows(scope, document.id);
  if (rows.length === 0) return { ...document, rows: [] };
  const match = createMatcher(await listRecords(scope, "biomarkers", document.profileId));
  return {
    ...document,
    rows: rows.map((row) => ({
      ...row,
      matchedBiomarkerId: match({ name: row.rawName, unit: row.unit, specimen: row.specimen })?.id ?? null,
      include: true,
    })),
  };
}
