import { useCallback, useLayoutEffect, useRef } from "react";
import { useDraft } from "./use-draft";

/** A stored draft that is changed by functions of its latest value, so that quick changes never undo each other. */
export function useDraftValue<Value>(key: string, empty: Value) {
  const { draft, saveDraft, clearDraft } = useDraft<Value>(key);
  const value = draft ?? empty;
  const latest = useRef({ value, saveDraft });
  useLayoutEffect(() => {
    latest.current = { value, saveDraft };
  }, [value, saveDraft]);

  const update = useCallback((change: (value: Value) => Value) => {
    latest.current.value = change(latest.current.value);
    void latest.current.saveDraft(latest.current.value);
    return latest.current.value;
  }, []);

  return { value, update, clear: clearDraft };
}
