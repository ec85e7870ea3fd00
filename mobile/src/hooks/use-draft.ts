import { useCallback } from "react";
import { useStore } from "zustand";
import { useSync } from "./use-sync";

/** A form in progress. Put its document's or profile's id in the key, and the draft is deleted with that record. */
export function useDraft<Draft>(key: string) {
  const { drafts } = useSync();
  const draft = useStore(drafts.state, (all) => all[key] as Draft | undefined);
  // A draft that cannot be stored is still in memory and on screen, so typing goes on.
  const saveDraft = useCallback((next: Draft | undefined) => drafts.set(key, next).catch(() => {}), [drafts, key]);
  const clearDraft = useCallback(() => saveDraft(undefined), [saveDraft]);
  return { draft, saveDraft, clearDraft };
}
