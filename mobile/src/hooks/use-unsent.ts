import { useMemo } from "react";
import { unsentWork } from "@/lib/sync/unsent";
import { useSyncState } from "./use-sync";

/** What exists only on this device: pending, held and refused work. */
export function useUnsent() {
  const entries = useSyncState((state) => state.entries);
  return useMemo(() => unsentWork(entries), [entries]);
}
