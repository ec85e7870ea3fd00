import { useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { session } from "@/lib/session/store";
import type { Sync } from "@/lib/sync/engine";

function stageOf({ cache, state }: Sync) {
  const account = cache.client.getQueryData(cache.account.queryKey);
  if (!account || !cache.has("profiles")) return "connecting";
  return account.disclaimerAcceptedAt && state.getState().records.profiles.length > 0 ? "ready" : "onboarding";
}

const subscribeToNothing = () => () => {};

/** How far the user has come: it decides which routes exist. */
export function useStage() {
  const { status, sync } = useStore(session);
  return useSyncExternalStore(sync?.state.subscribe ?? subscribeToNothing, () =>
    sync ? stageOf(sync) : status === "loading" ? "loading" : "signedOut",
  );
}
