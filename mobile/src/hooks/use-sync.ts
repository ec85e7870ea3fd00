import { useState } from "react";
import { useStore } from "zustand";
import { currentSync } from "@/lib/session/store";
import type { Sync, SyncState } from "@/lib/sync/engine";

/** The signed-in account's data, for the other hooks. Each session mounts its screens anew. */
export const useSync = () => useState(currentSync)[0];

export function useSyncState<Selected>(select: (state: SyncState, sync: Sync) => Selected) {
  const sync = useSync();
  return useStore(sync.state, (state) => select(state, sync));
}
