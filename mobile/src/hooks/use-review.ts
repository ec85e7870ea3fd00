import {
  createReviewer,
  EMPTY_DRAFT,
  type Biomarker,
  type DocumentWithRows,
  type ExtractedRow,
  type HealthDocument,
  type Result,
  type ReviewDraft,
  type ReviewSource,
} from "@lab-tracker/core";
import { useCallback, useMemo } from "react";
import { decimalMark } from "@/lib/device/locale";
import { localDate, today } from "@/lib/format";
import { useDraftValue } from "./use-draft-value";
import { useRecords } from "./use-records";

// The list and the row editor are two screens, and share what the reviewer has worked out.
const reviewers = new WeakMap<Biomarker[], { results: Result[]; review: ReturnType<typeof createReviewer> }>();

function reviewerFor(biomarkers: Biomarker[], results: Result[]) {
  const known = reviewers.get(biomarkers);
  if (known?.results === results) return known.review;
  const review = createReviewer({ biomarkers, results }, decimalMark);
  reviewers.set(biomarkers, { results, review });
  return review;
}

function useRows(profileId: string, source: ReviewSource, draftKey: string) {
  const biomarkers = useRecords("biomarkers", profileId);
  const results = useRecords("results", profileId);
  const { value: draft, update, clear } = useDraftValue(draftKey, EMPTY_DRAFT);
  const rowsOf = useCallback(
    (draft: ReviewDraft) => reviewerFor(biomarkers.records, results.records)(source, draft),
    [biomarkers.records, results.records, source],
  );
  return {
    profileId,
    source,
    draft,
    update,
    clear,
    rowsOf,
    biomarkers: biomarkers.records,
    results: results.records,
    isLoading: biomarkers.isLoading || results.isLoading,
  };
}

export type Review = ReturnType<typeof useRows>;

const NO_ROWS: ExtractedRow[] = [];

function useSource(rows: ExtractedRow[], document: HealthDocument | undefined): ReviewSource {
  const { reportDate = null, reportDateDoubt = null } = document ?? {};
  const addedOn = document && localDate(document.uploadedAt);
  const eventDate = document?.eventDate ?? today();
  const isDatePreset = eventDate === addedOn && !document?.savedAt;
  return useMemo(
    () => ({ rows, reportDate, reportDateDoubt, eventDate, isDatePreset }),
    [rows, reportDate, reportDateDoubt, eventDate, isDatePreset],
  );
}

/** A report's rows with the user's draft over them. */
export function useReview(document: DocumentWithRows): Review {
  return useRows(document.profileId, useSource(document.rows, document), `review-${document.id}`);
}

/** Rows typed by hand, for a document or for none. */
export function useManualEntry(profileId: string, document?: HealthDocument): Review {
  // The date of a document with results has been chosen already.
  const dated = document?.savedAt ? { ...document, reportDate: null, reportDateDoubt: null } : document;
  return useRows(profileId, useSource(NO_ROWS, dated), `manual-${document?.id ?? profileId}`);
}
