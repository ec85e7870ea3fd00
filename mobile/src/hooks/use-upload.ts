import { findUnsent, heldEntries } from "@/lib/sync/entry";
import { useSyncState } from "./use-sync";

export interface Upload {
  state: "waiting" | "sending" | "refused";
  progress: number;
  message?: string;
}

/** How far the document's files have got. Undefined once the server has them. */
export function useUpload(documentId: string): Upload | undefined {
  const entry = useSyncState(({ entries }) => findUnsent(entries, "upload", documentId));
  const isHeld = useSyncState(({ entries }) => entry !== undefined && heldEntries(entries).includes(entry));
  const progress = useSyncState(({ upload, online }) =>
    online && upload?.documentId === documentId ? upload.progress : undefined,
  );
  const trouble = useSyncState((state) => state.trouble);

  if (!entry) return undefined;
  if (entry.failure) return { state: "refused", progress: 0, message: entry.failure.message };
  if (isHeld) return { state: "refused", progress: 0, message: "The server refused this document. See Unsent work." };
  return progress === undefined ? { state: "waiting", progress: 0, message: trouble } : { state: "sending", progress };
}
