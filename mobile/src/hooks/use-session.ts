import { useStore } from "zustand";
import { session } from "@/lib/session/store";

export function useSession() {
  const { status, account, sessionId, serverUrl, expiredEmail, failure } = useStore(session);
  return { status, user: account?.user, sessionId, serverUrl, expiredEmail, failure };
}
