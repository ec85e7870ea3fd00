import type { TypedRow } from "./typed-row";

export interface RowEdit extends Partial<TypedRow> {
  include?: boolean;
  /** Keys of the concerns that the user has looked at and accepted. */
  confirmed?: string[];
}

/** Only what the user decided, so that it still applies when the history changes. Phones store it. */
export interface ReviewDraft {
  version: 1;
  edits: Record<string, RowEdit>;
  /** Rows that the user typed in. Their fields are in `edits`. */
  addedIds: string[];
  /** The date chosen for each of the report's dates: `MAIN_DATE`, or another as printed. */
  dates: Record<string, string>;
  patientConfirmed: boolean;
}

export const EMPTY_DRAFT: ReviewDraft = { version: 1, edits: {}, addedIds: [], dates: {}, patientConfirmed: false };

export function editRows(draft: ReviewDraft, edits: [id: string, edit: RowEdit][]): ReviewDraft {
  const merged = edits.map(([id, edit]) => [id, { ...draft.edits[id], ...edit }]);
  return { ...draft, edits: { ...draft.edits, ...Object.fromEntries(merged) } };
}

export const editRow = (draft: ReviewDraft, id: string, edit: RowEdit) => editRows(draft, [[id, edit]]);

export function addRow(draft: ReviewDraft, id: string): ReviewDraft {
  return draft.addedIds.includes(id) ? draft : { ...draft, addedIds: [...draft.addedIds, id] };
}

export function removeRow(draft: ReviewDraft, id: string): ReviewDraft {
  const { [id]: removed, ...edits } = draft.edits;
  return { ...draft, edits, addedIds: draft.addedIds.filter((added) => added !== id) };
}
