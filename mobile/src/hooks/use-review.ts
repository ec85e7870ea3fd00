import {
  createReviewer,
  EMPTY_DRAFT,
  type Biomarker,
  type DocumentWithRows,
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

/** A report's rows with the user's draft over them. */
export function useReview(document: DocumentWithRows): Review {
  const { id, profileId, rows, reportDate, reportDateDoubt } = document;
  const addedOn = localDate(document.uploadedAt);
  const eventDate = document.eventDate ?? addedOn;
  const source = useMemo(
    () => ({ rows, reportDate, reportDateDoubt, eventDate, isDatePreset: eventDate === addedOn }),
    [rows, reportDate, reportDateDoubt, eventDate, addedOn],
  );
  return useRows(profileId, source, `review-${id}`);
}

/** Rows typed by hand, for a document or for none. */
export function useManualEntry(profileId: string, document?: DocumentWithRows): Review {
  const eventDate = document?.eventDate ?? today();
  const source = useMemo(
    () => ({ rows: [], reportDate: null, reportDateDoubt: null, eventDate, isDatePreset: false }),
    [eventDate],
  );
  return useRows(profileId, source, `manual-${document?.id ?? profileId}`);
}
