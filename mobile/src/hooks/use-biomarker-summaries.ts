import { searchBiomarkers, summarizeBiomarkers } from "@lab-tracker/core";
import { useMemo } from "react";
import type { ProfileRecords } from "./use-profile-records";

/** The biomarkers that a query finds, or all of them for a blank one, each with its latest result. */
export function useBiomarkerSummaries({ biomarkers, results }: ProfileRecords, query: string) {
  const all = useMemo(() => summarizeBiomarkers(biomarkers, results), [biomarkers, results]);
  return useMemo(() => {
    if (query.trim() === "") return all;
    const summaries = new Map(all.map((summary) => [summary.biomarker, summary]));
    return searchBiomarkers([...summaries.keys()], query).flatMap((biomarker) => summaries.get(biomarker) ?? []);
  }, [all, query]);
}
