import { useSyncState } from "./use-sync";

/** Whether the server answers, and why it has asked to be tried later if it has. */
export function useConnection() {
  return { online: useSyncState(({ online }) => online), trouble: useSyncState(({ trouble }) => trouble) };
}
