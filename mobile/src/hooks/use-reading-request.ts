import { findUnsent } from "@/lib/sync/entry";
import { useSyncState } from "./use-sync";

export interface ReadingRequest {
  state: "waiting" | "refused";
  code?: string;
  message?: string;
}

/** A request to read the document that the server has not taken yet. */
export function useReadingRequest(documentId: string): ReadingRequest | undefined {
  const entry = useSyncState(({ entries }) => findUnsent(entries, "read", documentId));
  if (!entry) return undefined;
  return entry.failure ? { state: "refused", ...entry.failure } : { state: "waiting" };
}
