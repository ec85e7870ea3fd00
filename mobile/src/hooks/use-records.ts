import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { isUnconfirmed } from "@/lib/sync/entry";
import type { ProfileCollection } from "@/lib/sync/views";
import { useActiveProfile } from "./use-active-profile";
import { useSync, useSyncState } from "./use-sync";

/** A profile's list, with unsent work laid over it. There is an error only while there is no list to show. */
export function useRecords<C extends ProfileCollection>(collection: C, profileId?: string) {
  const sync = useSync();
  const activeId = useActiveProfile().id;
  const id = profileId ?? activeId;
  const records = useSyncState((state) => sync.views.list(state.records, collection, id));
  const enabled = useSyncState(({ entries }) => !isUnconfirmed(entries, id));
  const { isPending, isLoadingError, error } = useQuery(
    { ...sync.cache.list(collection, id), enabled },
    sync.cache.client,
  );
  const refresh = useCallback(() => sync.refresh(), [sync]);
  return { records, isLoading: enabled && isPending, error: isLoadingError ? error : null, refresh };
}
