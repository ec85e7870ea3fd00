import { useRecords } from "./use-records";

export interface Loadable {
  isLoading: boolean;
  error?: { message: string } | null;
  refresh: () => Promise<unknown>;
}

/** All of a profile's records, the active one's unless another is named. Most screens join several kinds. */
export function useProfileRecords(profileId?: string) {
  const documents = useRecords("documents", profileId);
  const biomarkers = useRecords("biomarkers", profileId);
  const results = useRecords("results", profileId);
  const reminders = useRecords("reminders", profileId);
  const all = [documents, biomarkers, results, reminders];
  return {
    documents: documents.records,
    biomarkers: biomarkers.records,
    results: results.records,
    reminders: reminders.records,
    isLoading: all.some(({ isLoading }) => isLoading),
    error: all.find(({ error }) => error)?.error,
    // Any list's refresh renews them all.
    refresh: documents.refresh,
  };
}

export type ProfileRecords = ReturnType<typeof useProfileRecords>;
