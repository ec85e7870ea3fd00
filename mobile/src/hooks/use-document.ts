import type { DocumentWithRows, ExtractedRow } from "@lab-tracker/core";
import { useQuery } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { isUnconfirmed } from "@/lib/sync/entry";
import { useSync, useSyncState } from "./use-sync";

const NO_ROWS: ExtractedRow[] = [];

/** Any profile's document with its rows. It follows a reading by itself. */
export function useDocument(id: string) {
  const sync = useSync();
  const { cache, views } = sync;
  const listed = useSyncState(({ records }) => views.list(records, "documents").find((each) => each.id === id));
  const enabled = useSyncState(({ entries }) => Boolean(id) && !isUnconfirmed(entries, id));
  const query = useQuery({ ...cache.document(id), enabled }, cache.client);

  // Read in step with the list, since the query's observer is told a moment later.
  const fetched = useSyncState(() => cache.client.getQueryData(cache.document(id).queryKey));
  const rows = fetched?.rows ?? NO_ROWS;
  const document = useMemo((): DocumentWithRows | undefined => listed && { ...listed, rows }, [listed, rows]);

  const lacksRows = listed?.extractionStatus === "done" || listed?.extractionStatus === "review";
  const isMissing = fetched === undefined && (!listed || lacksRows);
  const refresh = useCallback(async () => {
    await Promise.all([sync.refresh(), enabled && cache.refetch(cache.document(id)).catch(() => {})]);
  }, [sync, cache, id, enabled]);
  return { document, isLoading: isMissing && query.isLoading, error: isMissing ? query.error : null, refresh };
}
