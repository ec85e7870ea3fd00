import { useStore } from "zustand";
import { session } from "@/lib/session/store";

export function useSession() {
  const { status, account, serverUrl, expiredEmail, failure } = useStore(session);
  return { status, user: account?.user, serverUrl, expiredEmail, failure };
}
