import type { HealthDocument, Records } from "../records";
import type { DocumentCreate, DocumentEdit } from "../schemas";
import { edited, found, idsOf, Refusal, withId, type Changes, type CommandContext, type WithId } from "./changes";

type DocumentRecords = Pick<Records, "documents" | "results" | "reminders">;

export function createDocument(
  { documents }: Pick<Records, "documents">,
  { id, profileId, type = null, title = "", eventDate = null, note = null }: WithId<DocumentCreate>,
  { now, wasDeleted }: CommandContext,
): Changes {
  if (withId(documents, id) || wasDeleted(id)) return {};
  const document: HealthDocument = {
    id,
    profileId,
    type,
    title,
    eventDate,
    note,
    uploadedAt: now,
    fileKeys: [],
    mimeType: null,
    pageCount: 0,
    sizeBytes: 0,
    pages: [],
    contentHash: null,
    locked: false,
    extractionStatus: "none",
    extractionError: null,
    pagesRead: 0,
    unreadPages: [],
    reportDate: null,
    reportDateDoubt: null,
    patientName: null,
    savedAt: null,
  };
  return { put: { documents: [document] } };
}

export function editDocument(
  { documents, results }: Pick<Records, "documents" | "results">,
  { id, moveResults, ...edit }: WithId<DocumentEdit>,
): Changes {
  const document = found(withId(documents, id), "document");
  const takenOn = moveResults ? edit.eventDate : undefined;
  // A cumulative report's earlier columns have dates of their own, and stay.
  const moved = takenOn
    ? results
        .filter((result) => result.documentId === id && result.takenOn === document.eventDate)
        .map((result) => ({ ...result, takenOn }))
    : [];
  return { put: { documents: [edited(document, edit)], results: moved } };
}

/** Ends a review without results. The rows stay, so that it can be opened again. */
export function discardReview({ documents }: Pick<Records, "documents">, { id }: { id: string }): Changes {
  const document = found(withId(documents, id), "document");
  if (document.extractionStatus !== "review") return {};
  return { put: { documents: [{ ...document, extractionStatus: "done" }] } };
}

const unlinkedReminders = ({ reminders }: DocumentRecords, documentId: string) =>
  reminders
    .filter((reminder) => reminder.linkedDocumentId === documentId)
    .map((reminder) => ({ ...reminder, linkedDocumentId: null }));

export function moveDocument(records: DocumentRecords, { id, profileId }: { id: string; profileId: string }): Changes {
  const document = found(withId(records.documents, id), "document");
  if (document.profileId === profileId) return {};
  if (records.results.some((result) => result.documentId === id)) {
    throw new Refusal("conflict", "This document has saved results, so it stays in its profile.");
  }
  return { put: { documents: [{ ...document, profileId }], reminders: unlinkedReminders(records, id) } };
}

export function deleteDocument(
  records: DocumentRecords,
  { id, keepResults }: { id: string; keepResults: boolean },
): Changes {
  const results = records.results.filter((result) => result.documentId === id);
  const kept = keepResults ? results.map((result) => ({ ...result, documentId: null, page: null, box: null })) : [];
  return {
    put: { results: kept, reminders: unlinkedReminders(records, id) },
    remove: { documents: [id], results: keepResults ? [] : idsOf(results) },
  };
}
